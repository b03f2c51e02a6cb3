import { describe, expect, it } from 'vitest';

import { getLocalTime } from '../time/local-time';
import { buildTimeAxis, getHourRange } from './time-axis';

const BERLIN = 'Europe/Berlin';

describe('getHourRange', () => {
  it('is 06:00 to 21:00 without windows', () => {
    expect(getHourRange([], BERLIN)).toEqual({ startHour: 6, endHour: 21 });
  });

  it('extends to windows that start at 04:00 and end at midnight', () => {
    const windows = [
      { start: '2027-06-20T04:00+02:00', end: '2027-06-20T07:00+02:00' },
      { start: '2027-06-21T20:00+02:00', end: '2027-06-22T00:00+02:00' },
    ];

    expect(getHourRange(windows, BERLIN)).toEqual({ startHour: 4, endHour: 24 });
  });
});

describe('buildTimeAxis', () => {
  it.each([
    ['2027-03-28', 23],
    ['2027-07-15', 24],
    ['2027-10-31', 25],
  ])('spans the whole of %s in %i hours', (date, hourCount) => {
    const axis = buildTimeAxis(date, { startHour: 0, endHour: 24 }, BERLIN);

    expect(axis.hoursMs).toHaveLength(hourCount + 1);
  });

  it.each([
    ['2027-03-28', BERLIN, '2027-03-28T04:00Z'],
    ['2027-10-31', BERLIN, '2027-10-31T05:00Z'],
    ['2027-07-15', 'Europe/Athens', '2027-07-15T03:00Z'],
  ])('puts 06:00 on %s in %s at %s', (date, timeZone, expected) => {
    expect(buildTimeAxis(date, { startHour: 6, endHour: 21 }, timeZone).startMs).toBe(
      Date.parse(expected),
    );
  });

  it('has ticks on multiples of three hours when it starts between them', () => {
    const { ticksMs } = buildTimeAxis('2027-07-15', { startHour: 5, endHour: 22 }, BERLIN);

    expect(ticksMs.map((timeMs) => getLocalTime(timeMs, BERLIN).hour)).toEqual([
      6, 9, 12, 15, 18, 21,
    ]);
  });
});
