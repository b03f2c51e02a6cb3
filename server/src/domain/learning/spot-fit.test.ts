import { mean } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { buildReports, fitReports } from '../../../test/learning-builders.ts';
import { selectVariant } from './variant-selection.ts';

const MISSED_WIND = { models: { icon: 6 }, windKt: 16 };

describe('variant selection', () => {
  it('keeps the prior without evidence', () => {
    expect(fitReports([])).toMatchObject({ variantId: 'prior', modelMix: {}, correction: null });
  });

  it('keeps the prior while all reports are from one day', () => {
    const reports = buildReports(30, () => ({ ...MISSED_WIND, daysAgo: 1 }));

    expect(fitReports(reports).variantId).toBe('prior');
  });

  it('keeps the prior when the blend matches the reports', () => {
    const reports = buildReports(30, () => ({ models: { icon: 14.1, gfs: 18.3 }, windKt: 16.2 }));

    expect(fitReports(reports).variantId).toBe('prior');
  });

  it('ignores reports without archived model values', () => {
    expect(
      fitReports(
        buildReports(30, () => MISSED_WIND),
        { modelHours: [] },
      ).variantId,
    ).toBe('prior');
  });

  it('scores the weighted blend above the prior when one model has random errors', () => {
    const reports = buildReports(40, (index) => {
      const windKt = 10 + (index % 21);
      return { windKt, models: { accurate: windKt, noisy: windKt + 8 * Math.sin(index * 2.4) } };
    });

    const { variantScores } = fitReports(reports);

    expect(variantScores.weighted).toBeLessThan(variantScores.prior / 2);
  });

  it('selects the linear correction for a constant bias', () => {
    expect(fitReports(buildReports(30, () => MISSED_WIND)).variantId).toBe('linear');
  });

  it('selects the non-linear correction for a thermal that only blows in moderate model wind', () => {
    const reports = buildReports(200, (index) => {
      const modelWindKt = index % 19;
      const thermalKt = modelWindKt >= 6 && modelWindKt <= 12 ? 8 : 0;
      return { models: { icon: modelWindKt }, windKt: modelWindKt + thermalKt, source: 'station' };
    });

    expect(fitReports(reports).variantId).toBe('nonlinear');
  });

  it.each([
    { gain: 'a consistent gain', dailyLossesKt: [1.8, 1.7, 1.9, 1.8], expected: 'linear' },
    { gain: 'a gain within the noise', dailyLossesKt: [0.2, 3.4, 0.4, 3.2], expected: 'prior' },
    { gain: 'a gain below 0.02 kt', dailyLossesKt: [1.99, 1.99, 1.99, 1.99], expected: 'prior' },
  ])('runs $expected after $gain of the linear correction', ({ dailyLossesKt, expected }) => {
    const current = { variantId: 'prior', meanLossKt: 2, dailyLossesKt: [2, 2, 2, 2] };
    const candidate = { variantId: 'linear', meanLossKt: mean(dailyLossesKt), dailyLossesKt };

    expect(selectVariant(current, [candidate]).variantId).toBe(expected);
  });
});

describe('accuracy', () => {
  it('is not quoted below 20 reports', () => {
    expect(fitReports(buildReports(19, () => MISSED_WIND)).accuracy).toBeNull();
  });

  it('is quoted beside the error of the plain blend from 20 reports', () => {
    const { accuracy } = fitReports(buildReports(20, () => MISSED_WIND));

    expect(accuracy.blendMaeKt).toBe(10);
    expect(accuracy.maeKt).toBeLessThan(2);
  });

  it('excludes the reports of the same day from the fit that it measures', () => {
    const windsKt = [8, 20, 8, 20, 8, 20];
    const reports = buildReports(180, (index) => ({
      daysAgo: 1 + (index % 6),
      models: { icon: { windKt: 14, dirDeg: 60 * (index % 6) } },
      windKt: windsKt[index % 6],
      source: 'station',
    }));

    expect(fitReports(reports).accuracy.maeKt).toBeGreaterThanOrEqual(6);
  });
});
