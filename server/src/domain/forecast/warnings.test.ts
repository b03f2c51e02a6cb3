import { describe, expect, it } from 'vitest';

import {
  buildModelHours,
  computeFirstDay,
  computeGradedDays,
  formatLocalRange,
} from '../../../test/forecast-builders.ts';

function formatWarnings({ warnings }) {
  return warnings.map((warning) => `${warning.type} ${formatLocalRange(warning)}`);
}

function findWarningTypes(items, options) {
  return computeFirstDay(items, options).overview.warningTypes;
}

describe('strong gusts', () => {
  it.each([
    [30, []],
    [30.1, ['strong_gusts']],
  ])('at %d kt set %j', (gustKt, expected) => {
    expect(findWarningTypes([{ windKt: 20, gustKt }])).toEqual(expected);
  });

  it('are taken before terrain', () => {
    const terrainFactors = Array(36).fill(0.5);

    expect(findWarningTypes([{ windKt: 20, gustKt: 32 }], { terrainFactors })).toEqual([
      'strong_gusts',
    ]);
  });

  it('carry the highest gust of consecutive hours', () => {
    const { warnings } = computeFirstDay([32, 34, 31].map((gustKt) => ({ windKt: 22, gustKt })));

    expect(warnings).toMatchObject([{ peakKt: 34 }]);
  });

  it('are split at local midnight', () => {
    const modelHours = buildModelHours(Array(4).fill({ windKt: 22, gustKt: 32 }), {
      startHour: 22,
    });

    const [today, tomorrow] = computeGradedDays(modelHours);

    expect(formatWarnings(today)).toEqual(['strong_gusts 22:00-00:00']);
    expect(formatWarnings(tomorrow)).toEqual(['strong_gusts 00:00-02:00']);
  });
});

describe('offshore wind at a seaward bearing of 270°', () => {
  it.each([
    [12, 151, []],
    [12, 150, ['offshore']],
    [12, 145, ['offshore']],
    [12, 30, ['offshore']],
    [6.9, 90, []],
    [7, 90, ['offshore']],
  ])('of %d kt from %i° sets %j', (windKt, dirDeg, expected) => {
    expect(findWarningTypes([{ windKt, dirDeg }])).toEqual(expected);
  });

  it('warns on a lake too', () => {
    const site = { waterType: 'lake' };

    expect(findWarningTypes([{ windKt: 18, dirDeg: 90 }], { site })).toEqual(['offshore']);
  });

  it('does not count after dark', () => {
    expect(findWarningTypes([{ windKt: 18, dirDeg: 90 }], { startHour: 1 })).toEqual([]);
  });
});

describe('rapid rise', () => {
  it.each([
    [[6.1, 11, 16.1], []],
    [[5, 10, 15.1], ['rapid_rise 13:00-15:00']],
    [[5, 17, 17, 17], ['rapid_rise 12:00-15:00']],
    [[5, 9, 13, 17], []],
    [[5, null, null, 20], []],
    [[20, 5], []],
  ])('in %j kt from noon gives %j', (windsKt, expected) => {
    expect(formatWarnings(computeFirstDay(windsKt, { startHour: 12 }))).toEqual(expected);
  });

  it('can begin on the previous day', () => {
    const [, tomorrow] = computeGradedDays(buildModelHours([5, 20], { startHour: 23 }));

    expect(formatWarnings(tomorrow)).toEqual(['rapid_rise 00:00-01:00']);
  });

  it('includes a wind that turns out of a sheltered sector', () => {
    const terrainFactors = Array(36).fill(1).with(18, 0.4);
    const items = [
      { windKt: 20, dirDeg: 180 },
      { windKt: 20, dirDeg: 220 },
    ];

    expect(findWarningTypes(items, { terrainFactors })).toEqual(['rapid_rise']);
  });
});

it('lists every warning type of a day, the most dangerous first', () => {
  const squall = { windKt: 25, gustKt: 40, dirDeg: 90, weatherCode: 95 };

  expect(findWarningTypes([5, squall])).toEqual([
    'thunderstorm',
    'strong_gusts',
    'offshore',
    'rapid_rise',
  ]);
});
