import type { ReactElement, ReactNode } from 'react';

import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';

import type { Language } from '@/assets/locales';
import type { Device } from '@/device';
import type { Preferences } from '@/store';

import { createI18n, LANGUAGES } from '@/assets/locales';
import { FloatingMessageProvider } from '@/components';

import { ThemeProvider, useTheme } from './ThemeContext';

interface PresentationProviderProps {
  children: ReactNode;
  device: Device;
  preferences: Preferences;
}

function getSystemLanguage({ locale }: Device): Language {
  const languages = locale
    .getLanguageCodes()
    .flatMap((code) => LANGUAGES.filter((language) => language === code));
  return languages[0] ?? 'en';
}

function ThemedStatusBar(): ReactElement {
  return <StatusBar barStyle={useTheme().scheme === 'dark' ? 'light-content' : 'dark-content'} />;
}

/** Provides the language, the theme and the floating messages. */
export function PresentationProvider({
  children,
  device,
  preferences,
}: PresentationProviderProps): ReactElement {
  const { appearance, language } = preferences;
  const i18n = useMemo(
    () => createI18n(language === 'system' ? getSystemLanguage(device) : language),
    [device, language],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider appearance={appearance}>
        <ThemedStatusBar />
        <FloatingMessageProvider>{children}</FloatingMessageProvider>
      </ThemeProvider>
    </I18nextProvider>
  );
}
