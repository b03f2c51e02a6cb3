import { describe, expect, it } from 'vitest';

import { buildModelHour } from '../../../test/learning-builders.ts';
import { loadThermalPrior } from '../../features/learning/thermal-prior-file.ts';
import { blendModelHour } from '../forecast/blend.ts';
import { correctHour } from './correction.ts';
import { computePriorKt, fitThermalPrior } from './thermal-prior.ts';

const THERMAL_SITE = { lat: 45.87, lon: 10.87, thermal: true };

function buildBlendedHour(values, hour = 15) {
  const models = { icon: { shortwaveWm2: 750, ...values } };
  return blendModelHour(buildModelHour({ models, hour }), {});
}

function correctUnfittedHour(hour, site = THERMAL_SITE) {
  return correctHour(hour, site, null, loadThermalPrior());
}

describe('an unfitted spot', () => {
  it('keeps the wind and gust of the blend when it is not thermal', () => {
    const hour = buildBlendedHour({ windKt: 6, gustKt: 7 });

    expect(correctUnfittedHour(hour, { ...THERMAL_SITE, thermal: false })).toEqual({
      windKt: 6,
      gustKt: 7,
    });
  });

  it('uses a gust factor of 1.4 when no model has gusts', () => {
    expect(correctUnfittedHour(buildBlendedHour({ windKt: 20, gustKt: null })).gustKt).toBe(28);
  });

  it('adds more than 5 kt to 6 gusting 18 on a sunny afternoon', () => {
    expect(correctUnfittedHour(buildBlendedHour({ windKt: 6, gustKt: 18 })).windKt).toBeGreaterThan(
      11,
    );
  });

  it('adds less under an overcast sky', () => {
    const sunny = correctUnfittedHour(buildBlendedHour({ windKt: 6, shortwaveWm2: 750 }));
    const overcast = correctUnfittedHour(buildBlendedHour({ windKt: 6, shortwaveWm2: 80 }));

    expect(overcast.windKt).toBeLessThan(sunny.windKt - 1);
  });

  it('adds less than 1 kt when the models already show the thermal', () => {
    expect(correctUnfittedHour(buildBlendedHour({ windKt: 15, gustKt: 20 })).windKt).toBeLessThan(
      16,
    );
  });

  it('adds nothing in a gale', () => {
    expect(correctUnfittedHour(buildBlendedHour({ windKt: 35, gustKt: 44 }))).toEqual({
      windKt: 35,
      gustKt: 44,
    });
  });

  it('adds nothing at night', () => {
    expect(correctUnfittedHour(buildBlendedHour({ windKt: 6, gustKt: 18 }, 2)).windKt).toBe(6);
  });
});

describe('fitThermalPrior', () => {
  it('recovers the coefficients that generated the observations', () => {
    const truePrior = { heatingKt: 4, gustExcessFraction: 0.3 };
    const samples = [9, 12, 15, 18].map((localHour) => {
      const hour = buildBlendedHour({ windKt: 5, gustKt: localHour }, localHour);
      return { hour, windKt: 5 + computePriorKt(hour, THERMAL_SITE, truePrior) };
    });

    expect(fitThermalPrior([{ site: THERMAL_SITE, samples }])).toEqual({
      heatingKt: expect.closeTo(4),
      gustExcessFraction: expect.closeTo(0.3),
    });
  });
});
