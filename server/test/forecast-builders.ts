import { DateTime } from 'luxon';

import { computeWeatherDays, gradeDay } from '../src/domain/forecast/engine.ts';
import { HOUR_MS } from '../src/domain/time.ts';
import { loadThermalPrior } from '../src/features/learning/thermal-prior-file.ts';

export const TEST_DATE = '2027-07-15';

/** A non-thermal sea spot that faces west, so that wind from 180° is side-shore. */
export function buildSite(overrides = {}) {
  return {
    lat: 54.4,
    lon: 11,
    timeZone: 'Europe/Berlin',
    seawardBearingDeg: 270,
    waterType: 'sea',
    thermal: false,
    ...overrides,
  };
}

export function buildModelValues({ windKt = 5, ...overrides } = {}) {
  return {
    windKt,
    gustKt: windKt && windKt * 1.2,
    dirDeg: 180,
    tempC: 20,
    cloudCoverPct: 10,
    shortwaveWm2: 0,
    precipitationMm: 0,
    weatherCode: 0,
    ...overrides,
  };
}

export function getBerlinTimeMs(hour, date = TEST_DATE) {
  return DateTime.fromISO(date, { zone: 'Europe/Berlin' }).toMillis() + hour * HOUR_MS;
}

export function formatLocalRange({ startMs, endMs }) {
  return [startMs, endMs]
    .map((timeMs) => DateTime.fromMillis(timeMs, { zone: 'Europe/Berlin' }).toFormat('HH:mm'))
    .join('-');
}

/** Builds consecutive hours of one model. An item is a wind speed, model values, or `null`. */
export function buildModelHours(items, { startHour = 13, date = TEST_DATE } = {}) {
  return items.map((item, index) => {
    const values = item === null || typeof item === 'number' ? { windKt: item } : item;
    return {
      timeMs: getBerlinTimeMs(startHour + index, date),
      valuesByModel: { ecmwf_ifs: buildModelValues(values) },
    };
  });
}

/** Runs the whole engine and returns its seven graded days. */
export function computeGradedDays(modelHours, options = {}) {
  const {
    sport = 'windsurf',
    nowMs = getBerlinTimeMs(0),
    modelMix = {},
    terrainFactors = null,
  } = options;
  const { tide = null, frozenWindows = [] } = options;
  const site = buildSite(options.site);
  const spotModel = {
    site,
    modelMix,
    terrainFactors,
    correction: null,
    thermalPrior: loadThermalPrior(),
  };
  return computeWeatherDays(modelHours, spotModel, nowMs).map((day) =>
    gradeDay(day, { sport, site, fetchedAtMs: nowMs, tide, frozenWindows }),
  );
}

/** Returns the first day for `items`, which start at 13:00 unless `options.startHour` is set. */
export function computeFirstDay(items, options = {}) {
  const nowMs = getBerlinTimeMs(0, options.date);
  return computeGradedDays(buildModelHours(items, options), { nowMs, ...options })[0];
}
