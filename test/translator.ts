import { createInstance } from 'i18next';

import { de } from '../src/locales/de';
import { en } from '../src/locales/en';

/** The app's `t` function, for tests that run outside the app. */
export function createTranslator(languageTag: string) {
  const i18n = createInstance();
  void i18n.init({
    resources: { en: { translation: en }, de: { translation: de } },
    lng: languageTag,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}
