export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface AppLocale {
  language: Language;
  /** The BCP 47 tag that orders and punctuates dates and numbers, such as "en-US" or "de-CH". */
  languageTag: string;
}

/** Picks the first of the device's preferred locales whose language the app has. */
export function selectAppLocale(
  deviceLocales: readonly { languageCode: string | null; languageTag: string }[],
): AppLocale {
  for (const { languageCode, languageTag } of deviceLocales) {
    const language = LANGUAGES.find((candidate) => candidate === languageCode);
    if (language) return { language, languageTag };
  }
  return { language: 'en', languageTag: 'en-GB' };
}
