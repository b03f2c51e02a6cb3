import { range, sum } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildModelHour, buildReports, fitReports } from '../../../test/learning-builders.ts';
import { HOUR_MS } from '../time.ts';
import { computeRatingLossKt } from './ratings.ts';

function fitRatedMix(ratings) {
  const modelHour = buildModelHour({ models: { leading: 20, other: 16 }, daysAgo: 1 });
  const window = {
    startMs: modelHour.timeMs,
    endMs: modelHour.timeMs + HOUR_MS,
    leadingModelId: 'leading',
    meanWindKt: 18,
  };
  return fitReports([], {
    ratings: ratings.map((rating) => ({ ...window, userId: 'user-0', ...rating })),
    modelHours: [modelHour],
  }).modelMix;
}

describe('the model mix', () => {
  it('favours the model that matches the reports', () => {
    const reports = buildReports(60, (index) => {
      const windKt = 10 + (index % 11);
      return { windKt, models: { accurate: windKt, constant: 15 } };
    });

    expect(fitReports(reports).modelMix.accurate).toBeGreaterThan(0.7);
  });

  it('has positive weights that sum to 1 for any reports', () => {
    const speed = fc.integer({ min: 0, max: 70 });
    const models = fc.record(
      { first: speed, second: speed, third: speed },
      { requiredKeys: ['first'] },
    );
    fc.assert(
      fc.property(
        fc.array(fc.record({ windKt: speed, models }), { minLength: 1, maxLength: 30 }),
        (rows) => {
          const weights = Object.values(
            fitReports(buildReports(rows.length, (index) => rows[index])).modelMix,
          );

          expect(Math.min(...weights)).toBeGreaterThan(0);
          expect(sum(weights)).toBeCloseTo(1, 9);
        },
      ),
    );
  });
});

describe('ratings', () => {
  it.each([4, 5])('strengthen the leading model at %i stars', (stars) => {
    expect(fitRatedMix([{ stars }]).leading).toBeGreaterThan(0.5);
  });

  it.each([1, 2, 3])('leave the weights at %i stars', (stars) => {
    expect(fitRatedMix([{ stars }])).toEqual({ leading: 0.5, other: 0.5 });
  });

  it('raise a weight by less than half, however many there are', () => {
    const mix = fitRatedMix(range(500).map((index) => ({ stars: 5, userId: `user-${index}` })));

    expect(mix.leading / mix.other).toBeLessThan(1.5);
  });

  it('count at most five times for one user', () => {
    const getWeight = (ratingCount) => fitRatedMix(Array(ratingCount).fill({ stars: 5 })).leading;

    expect(getWeight(50)).toBeCloseTo(getWeight(5), 9);
  });

  it.each([
    { stars: 5, predictedKt: 18, expectedLossKt: 0 },
    { stars: 5, predictedKt: 14, expectedLossKt: 4 },
    { stars: 1, predictedKt: 18, expectedLossKt: 6 },
    { stars: 1, predictedKt: 9, expectedLossKt: 0 },
  ])(
    'of $stars stars for 18 kt cost a prediction of $predictedKt kt a loss of $expectedLossKt kt',
    ({ stars, predictedKt, expectedLossKt }) => {
      expect(computeRatingLossKt({ stars, meanWindKt: 18 }, predictedKt)).toBe(expectedLossKt);
    },
  );
});
