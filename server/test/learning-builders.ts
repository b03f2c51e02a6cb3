import { mapValues, range } from 'es-toolkit';

import { blendModelHour } from '../src/domain/forecast/blend.ts';
import { correctHour } from '../src/domain/learning/correction.ts';
import { fitSpot } from '../src/domain/learning/spot-fit.ts';
import { DAY_MS } from '../src/domain/time.ts';
import { loadThermalPrior } from '../src/features/learning/thermal-prior-file.ts';
import { buildModelValues, buildSite, getBerlinTimeMs } from './forecast-builders.ts';

/** `models` maps each model id to its wind speed or its partial values. */
export function buildModelHour({ models, daysAgo = 0, hour = 14 }) {
  return {
    timeMs: getBerlinTimeMs(hour) - daysAgo * DAY_MS,
    valuesByModel: mapValues(models, (values) =>
      buildModelValues(typeof values === 'number' ? { windKt: values } : values),
    ),
  };
}

/**
 * Returns `count` reports with their model hours: by default prompted, one a day at 14:00, from six
 * users in turn. `getFields(index)` returns at least `models` and the reported `windKt`.
 */
export function buildReports(count, getFields) {
  return range(count).map((index) => {
    const { models, hour, daysAgo = index + 1, ...fields } = getFields(index);
    const modelHour = buildModelHour({ models, hour, daysAgo });
    const defaults = { gustKt: null, source: 'prompted', userId: `user-${index % 6}` };
    return { ...defaults, timeMs: modelHour.timeMs, modelHour, ...fields };
  });
}

/** Fits a non-thermal spot. `predictWind(models, hour)` returns its wind and gust before terrain. */
export function fitReports(reports, overrides = {}) {
  const input = {
    site: buildSite(),
    terrainFactors: null,
    thermalPrior: loadThermalPrior(),
    observations: reports,
    ratings: [],
    modelHours: reports.map(({ modelHour }) => modelHour),
    currentVariantId: 'prior',
    ...overrides,
  };
  // The round trip is the one through the database.
  const fit = JSON.parse(JSON.stringify(fitSpot(input)));
  const predictWind = (models, hour) => {
    const blendedHour = blendModelHour(buildModelHour({ models, hour }), fit.modelMix);
    return correctHour(blendedHour, input.site, fit.correction, input.thermalPrior);
  };
  return { ...fit, predictWind };
}
