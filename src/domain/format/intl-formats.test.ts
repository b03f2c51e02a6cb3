import { expect, it } from 'vitest';

import { getDateTimeFormat, getNumberFormat } from './intl-formats';

it('reuses the format for equal arguments', () => {
  const format = getDateTimeFormat('de-DE', { weekday: 'long' });

  expect(getDateTimeFormat('de-DE', { weekday: 'long' })).toBe(format);
});

it.each([
  ['en-GB', 1, '1.2'],
  ['en-GB', 2, '1.23'],
  ['de-DE', 2, '1,23'],
])('formats 1.234 in %s with %i decimals as %s', (languageTag, maximumFractionDigits, expected) => {
  expect(getNumberFormat(languageTag, { maximumFractionDigits }).format(1.234)).toBe(expected);
});
