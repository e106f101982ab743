import type { ReactElement } from 'react';

import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '@/assets/locales';
import { OptionSheet, RowGroup, SettingsRow, SwitchRow } from '@/components';
import { useBiometricAvailability } from '@/hooks/session';
import { usePreferences } from '@/hooks/settings';

const APPEARANCES = ['dark', 'light', 'system'] as const;
const APPEARANCE_ICONS = { dark: Moon, light: Sun, system: Smartphone };
const LANGUAGE_OPTIONS = [...LANGUAGES, 'system'] as const;

export function PreferenceRows(): ReactElement {
  const { t } = useTranslation('settings');
  const [{ appearance, isBiometricUnlockEnabled, language }, updatePreferences] = usePreferences();
  const lacksBiometrics = useBiometricAvailability() === false;
  const [openSheet, setOpenSheet] = useState<'appearance' | 'language' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isBiometricUnlockOn = isBiometricUnlockEnabled && !lacksBiometrics;

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={Fingerprint}
          isDisabled={lacksBiometrics}
          onChange={(isEnabled) => updatePreferences({ isBiometricUnlockEnabled: isEnabled })}
          subtitle={
            !isBiometricUnlockOn &&
            t(lacksBiometrics ? 'biometrics.unavailable' : 'biometrics.disabled')
          }
          title={t('biometrics.title')}
          value={isBiometricUnlockOn}
        />
        <SettingsRow
          hasChevron
          icon={APPEARANCE_ICONS[appearance]}
          onPress={() => setOpenSheet('appearance')}
          title={t('appearance.title')}
          trailing={t(`appearance.${appearance}`)}
        />
        <SettingsRow
          hasChevron
          icon={Languages}
          onPress={() => setOpenSheet('language')}
          title={t('language.title')}
          trailing={t(`language.${language}`)}
        />
      </RowGroup>
      <OptionSheet
        isVisible={openSheet === 'appearance'}
        onClose={closeSheet}
        onSelect={(value) => updatePreferences({ appearance: value })}
        options={APPEARANCES.map((value) => ({
          icon: APPEARANCE_ICONS[value],
          label: t(`appearance.${value}`),
          value,
        }))}
        title={t('appearance.title')}
        value={appearance}
      />
      <OptionSheet
        isVisible={openSheet === 'language'}
        onClose={closeSheet}
        onSelect={(value) => updatePreferences({ language: value })}
        options={LANGUAGE_OPTIONS.map((value) => ({ label: t(`language.${value}`), value }))}
        title={t('language.title')}
        value={language}
      />
    </>
  );
}
