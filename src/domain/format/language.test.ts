import { expect, it } from 'vitest';

import { selectAppLocale } from './language';

const ITALIAN = { languageCode: 'it', languageTag: 'it-CH' };

it('selects the first preferred language that the app has', () => {
  expect(selectAppLocale([ITALIAN, { languageCode: 'de', languageTag: 'de-CH' }])).toEqual({
    language: 'de',
    languageTag: 'de-CH',
  });
});

it('falls back to English', () => {
  expect(selectAppLocale([ITALIAN]).language).toBe('en');
});
