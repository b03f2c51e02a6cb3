import { expect, it } from 'vitest';

import { isForecastExpired } from './age';

it.each([
  ['2027-07-10T09:00Z', false],
  ['2027-07-10T09:01Z', true],
])('at %s, a forecast fetched at 2027-07-08T09:00Z is expired: %s', (now, expected) => {
  expect(isForecastExpired('2027-07-08T09:00Z', Date.parse(now))).toBe(expected);
});
