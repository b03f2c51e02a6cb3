import { describe, expect, it } from 'vitest';

import { buildReports, fitReports } from '../../../test/learning-builders.ts';

describe('the wind correction', () => {
  const missedWindReports = buildReports(60, () => ({ models: { icon: 6 }, windKt: 16 }));

  it('learns wind that every model misses', () => {
    expect(fitReports(missedWindReports).predictWind({ icon: 6 }).windKt).toBeCloseTo(16, 0);
  });

  it('grows with the number of reports', () => {
    const predictWindKt = (reportCount) =>
      fitReports(missedWindReports.slice(0, reportCount)).predictWind({ icon: 6 }).windKt;

    expect(predictWindKt(6)).toBeGreaterThan(6);
    expect(predictWindKt(60)).toBeGreaterThan(predictWindKt(6) + 1);
  });

  it('fades out in wind far above the training range', () => {
    expect(fitReports(missedWindReports).predictWind({ icon: 30 })).toEqual({
      windKt: 30,
      gustKt: 36,
    });
  });

  it('fades out at night when all reports are from the afternoon', () => {
    expect(fitReports(missedWindReports).predictWind({ icon: 6 }, 2).windKt).toBe(6);
  });

  it('still applies after a regional model has ended', () => {
    const reports = buildReports(60, () => ({ models: { global: 6, regional: 6 }, windKt: 16 }));

    expect(fitReports(reports).predictWind({ global: 6 }).windKt).toBeCloseTo(16, 0);
  });

  it('does not count terrain twice', () => {
    const reports = buildReports(60, () => ({
      models: { icon: 20 },
      windKt: 14,
      source: 'voluntary',
    }));

    const fit = fitReports(reports, {
      terrainFactors: Array(36).fill(0.7),
      currentVariantId: 'linear',
    });

    expect(0.7 * fit.predictWind({ icon: 20 }).windKt).toBeCloseTo(14);
  });

  it('fits the wind after terrain to the reports', () => {
    const reports = buildReports(100, () => ({ models: { icon: 10 }, windKt: 14 }));

    const fit = fitReports(reports, { terrainFactors: Array(36).fill(0.7) });

    expect(0.7 * fit.predictWind({ icon: 10 }).windKt).toBeCloseTo(14, 0);
  });

  it('forecasts less wind from voluntary reports than from equal prompted ones', () => {
    const predictWindKt = (source) => {
      const reports = buildReports(63, (index) => ({
        models: { icon: 4 },
        windKt: 8 + 1.5 * (index % 7),
        source,
      }));
      return fitReports(reports).predictWind({ icon: 4 }).windKt;
    };

    expect(predictWindKt('voluntary')).toBeLessThan(predictWindKt('prompted') - 1);
  });

  it('never forecasts negative wind', () => {
    const reports = buildReports(60, () => ({ models: { icon: 10 }, windKt: 0 }));

    expect(fitReports(reports).predictWind({ icon: 7 }).windKt).toBe(0);
  });
});

describe('the gust correction', () => {
  it('learns 16 gusting 21 where the model gives 6 gusting 18', () => {
    const models = { icon: { windKt: 6, gustKt: 18 } };
    const reports = buildReports(100, () => ({ models, windKt: 16, gustKt: 21 }));

    expect(fitReports(reports).predictWind(models).gustKt).toBeCloseTo(21, 0);
  });

  it('lowers inflated gusts where the model wind is right', () => {
    const models = { icon: { windKt: 16, gustKt: 30 } };
    const reports = buildReports(60, () => ({ models, windKt: 16, gustKt: 21 }));

    expect(fitReports(reports).predictWind(models).gustKt).toBeCloseTo(21, 0);
  });

  it('keeps the gust factor of the model when reports without gusts lower the wind', () => {
    const models = { icon: { windKt: 20, gustKt: 26 } };
    const reports = buildReports(60, () => ({ models, windKt: 15 }));

    const { windKt, gustKt } = fitReports(reports).predictWind(models);

    expect(gustKt / windKt).toBeCloseTo(1.3);
  });
});
