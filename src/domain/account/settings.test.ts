import { expect, it } from 'vitest';

import { getDefaultSettings, parseBodyWeightKg } from './settings';

it.each([
  { regionCode: 'DE', temperatureUnit: 'celsius', expected: { windUnit: 'kt', tempUnit: 'c' } },
  { regionCode: 'DK', temperatureUnit: 'celsius', expected: { windUnit: 'ms', tempUnit: 'c' } },
  { regionCode: 'US', temperatureUnit: 'fahrenheit', expected: { windUnit: 'kt', tempUnit: 'f' } },
  { regionCode: null, temperatureUnit: null, expected: { windUnit: 'kt', tempUnit: 'c' } },
] as const)('defaults to $expected in region $regionCode', ({ expected, ...locale }) => {
  expect(getDefaultSettings(locale)).toMatchObject(expected);
});

it.each([
  ['72,5', 72.5],
  [' 80 KG ', 80],
  ['24', null],
  ['151', null],
  ['140 lb', null],
  ['', null],
])('parses the body weight "%s" as %s', (text, expected) => {
  expect(parseBodyWeightKg(text)).toBe(expected);
});
