import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import {
  buildModelHours,
  buildModelValues,
  computeFirstDay,
  computeGradedDays,
  formatLocalRange,
  getBerlinTimeMs,
} from '../../../test/forecast-builders.ts';

const buildConstantHours = (date, hourCount) =>
  buildModelHours(Array(hourCount).fill(10), { date, startHour: 0 });

describe('hours', () => {
  it('multiplies the wind by the terrain factor of its sector', () => {
    const terrainFactors = Array(36).fill(1).with(18, 0.7);

    const { hours } = computeFirstDay(
      [
        { windKt: 20, dirDeg: 189 },
        { windKt: 20, dirDeg: 190 },
      ],
      { terrainFactors },
    );

    expect(hours).toMatchObject([
      { windKt: 20, adjWindKt: 14 },
      { windKt: 20, adjWindKt: 20 },
    ]);
  });

  it('reads 360° as sector 0', () => {
    const terrainFactors = Array(36).fill(1).with(0, 0.5);

    const { hours } = computeFirstDay([{ windKt: 20, dirDeg: 360 }], { terrainFactors });

    expect(hours[0]).toMatchObject({ dirDeg: 0, adjWindKt: 10 });
  });

  it('never lets the gust fall below the wind', () => {
    const { hours } = computeFirstDay([{ windKt: 20, gustKt: 15 }]);

    expect(hours[0].gustKt).toBe(20);
  });

  it('adds the thermal correction to the wind and not on top of the model gust', () => {
    const values = { windKt: 6, gustKt: 18, shortwaveWm2: 850 };

    const [hour] = computeFirstDay([values], { startHour: 15, site: { thermal: true } }).hours;

    expect(hour.windKt).toBeGreaterThan(8);
    expect(hour.gustKt - 18).toBeLessThan((hour.windKt - 6) / 2);
  });
});

describe('local days', () => {
  it("starts with today in the spot's time zone and covers seven days", () => {
    const days = computeGradedDays([], {
      nowMs: Date.parse('2027-07-10T21:30Z'),
      site: { timeZone: 'Europe/Athens' },
    });

    expect(days.map(({ date }) => date)).toEqual(range(11, 18).map((day) => `2027-07-${day}`));
  });

  it.each([
    ['2027-03-28', 23],
    ['2027-07-15', 24],
    ['2027-10-31', 25],
  ])('gives %s in Berlin %i hours', (date, hourCount) => {
    const [day] = computeGradedDays(buildConstantHours(date, 48), {
      nowMs: getBerlinTimeMs(0, date),
    });

    expect(day.hours).toHaveLength(hourCount);
  });
});

describe('overview', () => {
  it('takes the peak wind from daylight hours', () => {
    const { overview } = computeFirstDay([12, 15, 13, 25], { startHour: 20 });

    expect(overview.peakWindKt).toBe(15);
  });

  it('takes the grade of the best window', () => {
    const { overview } = computeFirstDay([16, 16, 5, 22, 22]);

    expect(overview.bestGrade).toBe('epic');
  });

  it.each([
    [{ cloudCoverPct: 10 }, 'clear'],
    [{ cloudCoverPct: 50 }, 'partly_cloudy'],
    [{ cloudCoverPct: 90 }, 'cloudy'],
    [{ precipitationMm: 1 }, 'rain'],
    [{ weatherCode: 95 }, 'thunderstorm'],
    [{ cloudCoverPct: null, precipitationMm: null }, null],
  ])('classifies the sky of %j as %s', (values, expected) => {
    expect(computeFirstDay([values]).overview.sky).toBe(expected);
  });

  it('has no temperature when no model has one', () => {
    expect(computeFirstDay([{ tempC: null }]).overview.maxTempC).toBeNull();
  });

  it.each([
    [[19, 21], 0, 'high'],
    [[19, 21], 5, 'medium'],
    [[15, 25], 0, 'medium'],
    [[15, 25], 5, 'low'],
    [[10, 30], 0, 'low'],
    [[20], 0, 'medium'],
  ])(
    'rates model winds of %j kt at a lead of %i days as %s confidence',
    (windsKt, leadDays, expected) => {
      const valuesByModel = Object.fromEntries(
        windsKt.map((windKt, index) => [`model${index}`, buildModelValues({ windKt })]),
      );

      const days = computeGradedDays([
        { timeMs: getBerlinTimeMs(24 * leadDays + 12), valuesByModel },
      ]);

      expect(days[leadDays].overview.confidence).toBe(expected);
    },
  );
});

describe('frozen windows', () => {
  const { windows: frozenWindows } = computeFirstDay([16, 16]);

  it('keeps a frozen window that the new values do not show', () => {
    expect(computeFirstDay([5, 5], { frozenWindows }).windows).toEqual(frozenWindows);
  });

  it('starts a new window where the wind outlasts a frozen one', () => {
    const { windows } = computeFirstDay([22, 22, 22, 22], { frozenWindows });

    expect(windows.map(formatLocalRange)).toEqual(['13:00-15:00', '15:00-17:00']);
  });

  it('ignores the frozen windows of another sport', () => {
    expect(computeFirstDay([5, 5], { frozenWindows, sport: 'kitesurf' }).windows).toEqual([]);
  });
});

describe('strong wind', () => {
  it.each([
    [47, false],
    [48, true],
  ])('with a gust of %i kt in the only window gives isUnsafe=%s', (gustKt, expected) => {
    const { overview } = computeFirstDay([24, 24, { windKt: 32, gustKt }]);

    expect(overview.isUnsafe).toBe(expected);
  });

  it('lowers the grade of a window whose highest gust is just below the unsafe limit', () => {
    const steadyHour = { windKt: 24, gustKt: 28 };

    const { windows } = computeFirstDay([steadyHour, steadyHour, { windKt: 32, gustKt: 47 }]);

    expect(windows[0].grade).toBe('good');
  });
});

describe('tide fit', () => {
  const station = { meanSeaLevelM: 2, constituents: [{ name: 'M2', amplitude: 1, phase: 0 }] };

  it.each([
    [{ minM: 0.5, maxM: null }, 1],
    [{ minM: 3.5, maxM: null }, 0],
    [null, null],
  ])('for the range %j and a tide between 1 and 3 m is %s', (usableRange, expected) => {
    const { windows } = computeFirstDay([16, 16], { tide: { station, usableRange } });

    expect(windows[0].tideFit).toBe(expected);
  });
});
