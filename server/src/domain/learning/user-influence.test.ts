import { describe, expect, it } from 'vitest';

import { buildReports, fitReports } from '../../../test/learning-builders.ts';

const models = { icon: 6 };

function predictWindKt(reports) {
  return fitReports(reports).predictWind(models).windKt;
}

describe('the influence of one user', () => {
  const honestReports = buildReports(60, () => ({ models, windKt: 12 }));

  it('is zero when the user contradicts all others', () => {
    const falseReports = buildReports(30, () => ({ models, windKt: 40, userId: 'outlier' }));

    expect(predictWindKt([...honestReports, ...falseReports])).toBe(predictWindKt(honestReports));
  });

  it('stays small when many reports exaggerate slightly', () => {
    const falseReports = buildReports(300, (index) => ({
      models,
      windKt: 16,
      userId: 'outlier',
      daysAgo: 1 + (index % 60),
    }));

    expect(predictWindKt([...honestReports, ...falseReports])).toBeLessThan(13);
  });

  it('is at most 6 kt when nobody else reports', () => {
    const reports = buildReports(100, () => ({ models, windKt: 40, userId: 'outlier' }));

    expect(predictWindKt(reports)).toBe(12);
  });

  it('is shared by all anonymised reports', () => {
    const reports = buildReports(100, () => ({ models, windKt: 40, userId: null }));

    expect(predictWindKt(reports)).toBe(12);
  });

  it('remains when the user is alone in reporting the afternoon thermal', () => {
    const morningReports = buildReports(30, () => ({ models, windKt: 5, hour: 8 }));
    const afternoonReports = buildReports(30, () => ({ models, windKt: 18, userId: 'regular' }));

    expect(predictWindKt([...morningReports, ...afternoonReports])).toBeGreaterThan(12);
  });

  it('remains when the users split into two equal groups', () => {
    const reports = buildReports(60, (index) => ({ models, windKt: index % 2 === 0 ? 6 : 30 }));

    expect(fitReports(reports).accuracy.blendMaeKt).toBe(12);
  });

  it('does not bound a station', () => {
    const stationHours = buildReports(100, () => ({
      models,
      windKt: 18,
      source: 'station',
      userId: null,
    }));

    expect(predictWindKt(stationHours)).toBeCloseTo(18, 0);
  });
});
