// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { english } from './en';
import { registerNamespaces as englishRegisterNamespaces } from './en/timetable/registerWording';
import { french } from './fr';
import { registerNamespaces as frenchRegisterNamespaces } from './fr/timetable/registerWording';

export type Language = 'en' | 'fr';

/** Each name is in its own language, so it is not translated. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', fr: 'Français' };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: {
    en: { translation: english, ...englishRegisterNamespaces },
    fr: { translation: french, ...frenchRegisterNamespaces },
  },
  defaultNS: 'translation',
  fallbackNS: 'translation',
  initAsync: false,
  // Only an enum value from a newer server has no key. It is shown as the server names it.
  parseMissingKeyHandler: (key) => key.slice(key.lastIndexOf('.') + 1).replaceAll('_', ' '),
  // React Native renders strings as text. Printed HTML escapes its own values.
  interpolation: { escapeValue: false },
});
