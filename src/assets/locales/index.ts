// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import type { i18n } from 'i18next';

import { createInstance } from 'i18next';

import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Returns an initialised instance for `I18nextProvider`; it shares no state with another. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    defaultNS: 'common',
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders no HTML. `skipOnVariables` keeps "{{x}}" and "$t(x)" in values literal.
    interpolation: { escapeValue: false, skipOnVariables: true },
    lng: language,
    ns: Object.keys(en),
    resources: { en, es },
  });
  return instance;
}
