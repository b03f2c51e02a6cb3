import { describe, expect, it } from 'vitest';

import { predictTideExtremes, predictTideHeightsM } from './prediction.ts';
import { computeUsableTideShare } from './usable-range.ts';

/** S2 has a period of exactly 12 h: 3 m at 00:00 and 12:00 UTC, 1 m at 06:00 and 18:00. */
const harmonics = { meanSeaLevelM: 2, constituents: [{ name: 'S2', amplitude: 1, phase: 0 }] };

const parseTimeMs = (time) => Date.parse(`2027-07-15T${time}Z`);
const parseRange = (start, end) => ({ startMs: parseTimeMs(start), endMs: parseTimeMs(end) });

describe('predictTideHeightsM', () => {
  it('returns heights above chart datum in the order of the given times', () => {
    const heightsM = predictTideHeightsM(harmonics, ['12:00', '06:00', '09:00'].map(parseTimeMs));

    expect(heightsM).toEqual([expect.closeTo(3), expect.closeTo(1), expect.closeTo(2)]);
  });

  it('predicts a single time between two steps', () => {
    expect(predictTideHeightsM(harmonics, [parseTimeMs('12:03')])).toEqual([expect.closeTo(3)]);
  });

  it('returns no heights for no times', () => {
    expect(predictTideHeightsM(harmonics, [])).toEqual([]);
  });
});

describe('predictTideExtremes', () => {
  it('returns only the high and low waters inside the range', () => {
    const extremes = predictTideExtremes(harmonics, parseRange('05:00', '17:00'));

    expect(extremes).toEqual([
      { type: 'low', timeMs: expect.closeTo(parseTimeMs('06:00'), -4), heightM: expect.closeTo(1) },
      {
        type: 'high',
        timeMs: expect.closeTo(parseTimeMs('12:00'), -4),
        heightM: expect.closeTo(3),
      },
    ]);
  });
});

describe('computeUsableTideShare from 06:00 (1 m) to 12:00 (3 m)', () => {
  it.each([
    { usableRange: { minM: 2.5, maxM: null }, expectedShare: 0.33 },
    { usableRange: { minM: null, maxM: 2.5 }, expectedShare: 0.67 },
    { usableRange: { minM: 1.5, maxM: 2 }, expectedShare: 0.17 },
    { usableRange: { minM: 3.5, maxM: null }, expectedShare: 0 },
    { usableRange: { minM: null, maxM: null }, expectedShare: 1 },
    { usableRange: null, expectedShare: 1 },
  ])('is $expectedShare for $usableRange', ({ usableRange, expectedShare }) => {
    const share = computeUsableTideShare(harmonics, parseRange('06:00', '12:00'), usableRange);

    expect(share).toBeCloseTo(expectedShare, 1);
  });
});
