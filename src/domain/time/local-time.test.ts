import { expect, it } from 'vitest';

import { addDays, getLocalDate, getLocalTime, getUtcOffsetMinutes, isWeekend } from './local-time';
import { HOUR_MS } from './time';

it('places 21:30 UTC on the next day in Athens', () => {
  expect(getLocalTime('2027-07-10T21:30Z', 'Europe/Athens')).toEqual({
    date: '2027-07-11',
    hour: 0,
    minute: 30,
  });
});

it.each([
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('finds that %s has %d hours in Berlin', (date, expectedCount) => {
  const timesMs = Array.from(
    { length: 48 },
    (_, index) => Date.parse(date) + (index - 12) * HOUR_MS,
  );

  expect(timesMs.filter((timeMs) => getLocalDate(timeMs, 'Europe/Berlin') === date)).toHaveLength(
    expectedCount,
  );
});

it('returns a whole offset for a time with seconds', () => {
  expect(getUtcOffsetMinutes('2027-07-10T12:00:59Z', 'Europe/Athens')).toBe(180);
});

it('adds days across the end of a month', () => {
  expect(addDays('2027-10-30', 2)).toBe('2027-11-01');
});

it('counts Saturday and Sunday as the weekend', () => {
  const fridayToMonday = ['2027-07-09', '2027-07-10', '2027-07-11', '2027-07-12'];

  expect(fridayToMonday.map(isWeekend)).toEqual([false, true, true, false]);
});
