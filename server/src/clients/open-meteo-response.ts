import { z } from 'zod';

import type { ModelHour, ModelValues } from '../domain/forecast/model-hour.ts';
import { WEATHER_MODEL_IDS } from '../domain/forecast/weather-models.ts';
import { SECOND_MS } from '../domain/time.ts';

export const HOURLY_VARIABLES: Record<keyof ModelValues, string> = {
  windKt: 'wind_speed_10m',
  gustKt: 'wind_gusts_10m',
  dirDeg: 'wind_direction_10m',
  tempC: 'temperature_2m',
  cloudCoverPct: 'cloud_cover',
  shortwaveWm2: 'shortwave_radiation',
  precipitationMm: 'precipitation',
  weatherCode: 'weather_code',
};

/** A location has about 20,000 values, for each of which `z.array` would allocate a result. */
const columnSchema = z.custom<(number | null)[]>(
  (column) =>
    Array.isArray(column) && column.every((value) => value === null || Number.isFinite(value)),
  'Expected an array of numbers and nulls',
);
const hourlySchema = z.object({ time: z.array(z.number()) }).catchall(columnSchema);
const locationsSchema = z.array(z.object({ hourly: hourlySchema }));

type HourlyColumns = z.infer<typeof hourlySchema>;

function readModelValues(hourly: HourlyColumns, modelId: string): ModelValues[] {
  const getColumn = (variable: keyof ModelValues): (number | null)[] =>
    hourly[`${HOURLY_VARIABLES[variable]}_${modelId}`] ?? [];
  const gustKt = getColumn('gustKt');
  const dirDeg = getColumn('dirDeg');
  const tempC = getColumn('tempC');
  const cloudCoverPct = getColumn('cloudCoverPct');
  const shortwaveWm2 = getColumn('shortwaveWm2');
  const precipitationMm = getColumn('precipitationMm');
  const weatherCode = getColumn('weatherCode');

  return getColumn('windKt').map((windKt, index) => ({
    windKt,
    dirDeg: dirDeg[index] ?? null,
    tempC: tempC[index] ?? null,
    cloudCoverPct: cloudCoverPct[index] ?? null,
    weatherCode: weatherCode[index] ?? null,
    // Open-Meteo labels these aggregates by the end of their hour.
    gustKt: gustKt[index + 1] ?? null,
    shortwaveWm2: shortwaveWm2[index + 1] ?? null,
    precipitationMm: precipitationMm[index + 1] ?? null,
  }));
}

function convertToModelHours(hourly: HourlyColumns): ModelHour[] {
  const series = WEATHER_MODEL_IDS.map((modelId) => ({
    modelId,
    rows: readModelValues(hourly, modelId),
  }));
  return hourly.time.flatMap((timeSeconds, index) => {
    const valuesByModel: Record<string, ModelValues> = {};
    for (const { modelId, rows } of series) {
      const values = rows[index];
      if (values && values.windKt !== null) valuesByModel[modelId] = values;
    }
    const hasWind = Object.keys(valuesByModel).length > 0;
    return hasWind ? [{ timeMs: timeSeconds * SECOND_MS, valuesByModel }] : [];
  });
}

/** `body` is an object for one location and an array, in request order, for several. */
export function parseForecastResponse(body: unknown, locationCount: number): ModelHour[][] {
  const result = locationsSchema.safeParse([body].flat());
  if (!result.success) {
    const issue = result.error.issues[0];
    throw new Error(
      `Invalid weather response at ${String(issue?.path.join('.'))}: ${String(issue?.message)}`,
    );
  }
  if (result.data.length !== locationCount) {
    throw new Error(
      `Invalid weather response: expected ${locationCount} locations, received ${result.data.length}`,
    );
  }
  return result.data.map(({ hourly }) => convertToModelHours(hourly));
}
