// i18next needs the plural rules API, which Hermes lacks.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { selectAppLocale } from '@/domain/format/language';
import { de } from '@/locales/de';
import { en } from '@/locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, de: { translation: de } },
  lng: selectAppLocale(getLocales()).language,
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show its entities.
  interpolation: { escapeValue: false },
});
