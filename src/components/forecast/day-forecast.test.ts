import { describe, expect, it } from 'vitest';

import { findAlternativeWindow, findSelectedDay, listUpcomingDays } from './day-forecast';

const MORNING_MS = Date.parse('2027-07-10T08:00+03:00');

function formatTime(hour, date = '2027-07-10') {
  return `${date}T${String(hour).padStart(2, '0')}:00+03:00`;
}

function buildWindow(startHour, endHour, { date = '2027-07-10', ...overrides } = {}) {
  return {
    date,
    start: formatTime(startHour, date),
    end: formatTime(endHour, date),
    score: 50,
    isSafe: true,
    ...overrides,
  };
}

function listDays(overrides, nowMs = MORNING_MS) {
  const days = ['2027-07-10', '2027-07-11', '2027-07-12'].map((date) => ({ date }));
  const forecast = {
    spot: { timeZone: 'Europe/Athens' },
    days,
    hours: [],
    windows: [],
    warnings: [],
    summaries: [],
  };
  return listUpcomingDays({ ...forecast, ...overrides }, nowMs);
}

describe('listUpcomingDays', () => {
  it('starts with the current date in the time zone of the spot', () => {
    const days = listDays({}, Date.parse('2027-07-10T21:30Z'));

    expect(days.map(({ date }) => date)).toEqual(['2027-07-11', '2027-07-12']);
  });

  it('leaves a missing hour empty', () => {
    const hours = [6, 8].map((hour) => ({ time: formatTime(hour), adjWindKt: 12 }));

    const [{ slots }] = listDays({ hours });

    expect(slots.slice(0, 3).map(({ hour }) => hour?.adjWindKt)).toEqual([12, undefined, 12]);
  });

  it('does not put the hour at the end of a window into it', () => {
    const [{ slots }] = listDays({ windows: [buildWindow(6, 8)] });

    expect(slots.slice(0, 3).map(({ window }) => window !== undefined)).toEqual([
      true,
      true,
      false,
    ]);
  });

  it('features the window with the highest score', () => {
    const windows = [buildWindow(9, 11, { score: 45 }), buildWindow(13, 17, { score: 80 })];

    expect(listDays({ windows })[0].featuredWindow.score).toBe(80);
  });

  it('features a safe window before an unsafe one with a higher score', () => {
    const windows = [
      buildWindow(9, 11, { score: 39, isSafe: false }),
      buildWindow(13, 17, { score: 20 }),
    ];

    expect(listDays({ windows })[0].featuredWindow.score).toBe(20);
  });

  it('features a window with a usable tide before a better one without', () => {
    const windows = [
      buildWindow(9, 11, { score: 90, tideFit: 0 }),
      buildWindow(13, 17, { score: 45, tideFit: 1 }),
    ];

    expect(listDays({ windows })[0].featuredWindow.score).toBe(45);
  });

  it('features a remaining window before a better one that has ended', () => {
    const windows = [buildWindow(6, 8, { score: 90 }), buildWindow(13, 17, { score: 45 })];

    expect(listDays({ windows })[0].featuredWindow.score).toBe(45);
  });
});

describe('findSelectedDay', () => {
  it.each([
    ['2027-07-12', 8, '2027-07-12'],
    [undefined, 8, '2027-07-10'],
    ['2027-07-01', 8, '2027-07-10'],
    ['not a date', 8, '2027-07-10'],
    [undefined, 22, '2027-07-11'],
    ['2027-07-10', 22, '2027-07-10'],
  ])('resolves the date %s at %i:00 to %s', (date, hour, expected) => {
    expect(findSelectedDay(listDays({}), date, Date.parse(formatTime(hour))).date).toBe(expected);
  });
});

describe('findAlternativeWindow', () => {
  it.each([{ isSafe: false }, { tideFit: 0 }])('skips a window with %j', (overrides) => {
    const windows = [
      buildWindow(13, 17, { date: '2027-07-11', ...overrides }),
      buildWindow(13, 17, { date: '2027-07-12' }),
    ];

    expect(findAlternativeWindow(listDays({ windows }), '2027-07-10', MORNING_MS).date).toBe(
      '2027-07-12',
    );
  });

  it('does not offer a window that has ended', () => {
    const days = listDays({ windows: [buildWindow(6, 8)] });

    expect(findAlternativeWindow(days, '2027-07-11', MORNING_MS)).toBeUndefined();
  });
});
