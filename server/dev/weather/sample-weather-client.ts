import { clamp, range, round } from 'es-toolkit';

import type { WeatherClient, WeatherLocation } from '../../src/clients/weather-client.ts';
import { normalizeDegrees } from '../../src/domain/angles.ts';
import type { ModelHour, ModelValues } from '../../src/domain/forecast/model-hour.ts';
import type { TimeRange } from '../../src/domain/local-time.ts';
import { type Clock, HOUR_MS } from '../../src/domain/time.ts';
import { computeNoise } from './noise.ts';
import { computeSampleConditions, type SampleConditions } from './sample-conditions.ts';

export interface SampleModel {
  id: string;
  horizonHours: number;
  /** Multiplicative error of the wind speed. */
  windBias: number;
  /** Share of a thermal that the grid resolves. */
  thermalShare: number;
  /** Absent for a model that covers every spot. */
  bounds?: [south: number, west: number, north: number, east: number];
}

// prettier-ignore
export const SAMPLE_MODELS: readonly SampleModel[] = [
  { id: 'ecmwf_ifs', horizonHours: 360, windBias: 0.95, thermalShare: 0.68 },
  { id: 'ncep_gfs_global', horizonHours: 384, windBias: 1.08, thermalShare: 0.55 },
  { id: 'dwd_icon_global', horizonHours: 180, windBias: 0.97, thermalShare: 0.65 },
  { id: 'dwd_icon_eu', horizonHours: 120, windBias: 0.99, thermalShare: 0.75, bounds: [29.5, -23.5, 70.5, 62.5] },
  { id: 'dwd_icon_d2', horizonHours: 48, windBias: 1.01, thermalShare: 0.88, bounds: [43.2, -3.9, 58.1, 20.3] },
  { id: 'meteoswiss_icon_ch2', horizonHours: 120, windBias: 1, thermalShare: 0.9, bounds: [42.6, 0.1, 49.9, 16.8] },
  { id: 'italia_meteo_arpae_icon_2i', horizonHours: 72, windBias: 0.98, thermalShare: 0.85, bounds: [33.7, 3, 48.9, 22] },
  { id: 'dmi_harmonie_arome_europe', horizonHours: 60, windBias: 1.04, thermalShare: 0.8, bounds: [41, -12, 69.9, 20] },
];

const RUN_INTERVAL_MS = 6 * HOUR_MS;
const WMO_CODES = { clear: 0, partlyCloudy: 2, overcast: 3, rain: 61, thunderstorm: 95 };

function isCovered({ bounds }: SampleModel, { lat, lon }: WeatherLocation): boolean {
  if (!bounds) return true;
  const [south, west, north, east] = bounds;
  return lat >= south && lat <= north && lon >= west && lon <= east;
}

function getWeatherCode(conditions: SampleConditions): number {
  if (conditions.hasThunderstorm) return WMO_CODES.thunderstorm;
  if (conditions.precipitationMm >= 0.1) return WMO_CODES.rain;
  if (conditions.cloudCoverPct >= 80) return WMO_CODES.overcast;
  return conditions.cloudCoverPct >= 30 ? WMO_CODES.partlyCloudy : WMO_CODES.clear;
}

/** `error` is a signed relative error that perturbs every variable. */
function buildModelValues(
  model: SampleModel,
  conditions: SampleConditions,
  error: number,
): ModelValues {
  const resolvedWindKt = conditions.windKt - (1 - model.thermalShare) * conditions.thermalKt;
  const windKt = Math.max(0, resolvedWindKt * model.windBias * (1 + error));
  return {
    windKt: round(windKt, 1),
    gustKt: round(windKt * conditions.gustFactor, 1),
    dirDeg: normalizeDegrees(Math.round(conditions.dirDeg + 80 * error)),
    tempC: round(conditions.tempC + 8 * error, 1),
    cloudCoverPct: Math.round(clamp(conditions.cloudCoverPct - 60 * error, 0, 100)),
    shortwaveWm2: Math.round(conditions.shortwaveWm2),
    precipitationMm: round(conditions.precipitationMm * (1 - error), 1),
    weatherCode: getWeatherCode(conditions),
  };
}

export function generateModelHours(
  location: WeatherLocation,
  { startMs, endMs }: TimeRange,
  runStartMs: number,
  availableModels = SAMPLE_MODELS,
): ModelHour[] {
  const models = availableModels.filter((model) => isCovered(model, location));
  return range(Math.ceil(startMs / HOUR_MS) * HOUR_MS, endMs, HOUR_MS).flatMap((timeMs) => {
    const conditions = computeSampleConditions(location, timeMs);
    const leadHours = Math.max(0, (timeMs - runStartMs) / HOUR_MS);
    const errorAmplitude = 0.1 + leadHours / 1000;
    const entries = models.flatMap((model, index) => {
      if (leadHours >= model.horizonHours) return [];
      const error = errorAmplitude * computeNoise(location, timeMs, 10 + index);
      return [[model.id, buildModelValues(model, conditions, error)] as const];
    });
    return entries.length > 0 ? [{ timeMs, valuesByModel: Object.fromEntries(entries) }] : [];
  });
}

/** Generates the same weather for the same location, time and model run, with no network. */
export function createSampleWeatherClient({ clock }: { clock: Clock }): WeatherClient {
  return {
    source: { name: 'Sample data', url: null, license: null },
    fetchModelHours: (request) => {
      const runStartMs = Math.floor(clock.getTime().getTime() / RUN_INTERVAL_MS) * RUN_INTERVAL_MS;
      return Promise.resolve(
        request.locations.map((location) =>
          generateModelHours(location, request.range, runStartMs),
        ),
      );
    },
  };
}
