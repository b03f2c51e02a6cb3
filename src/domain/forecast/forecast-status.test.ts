import { expect, it } from 'vitest';

import { getForecastStatus } from './forecast-status';

it.each([
  ['2027-07-10T09:00Z', 'current'],
  ['2027-07-10T09:01Z', 'expired'],
])('at %s, a forecast fetched at 2027-07-08T09:00Z is %s', (now, expected) => {
  expect(getForecastStatus('2027-07-08T09:00Z', Date.parse(now))).toBe(expected);
});
