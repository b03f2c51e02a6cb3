import { mapValues, maxBy, mean, round, zip } from 'es-toolkit';

import type { Sport } from '../../domain/enums.ts';
import { normalizeModelMix } from '../../domain/forecast/blend.ts';
import type { GradedDay, WeatherDay } from '../../domain/forecast/engine.ts';
import { getHorizonRange } from '../../domain/forecast/horizon.ts';
import { SPORT_PROFILES } from '../../domain/forecast/sport-profiles.ts';
import { WEATHER_MODEL_NAMES } from '../../domain/forecast/weather-models.ts';
import { getExclusionReason } from '../../domain/forecast/windows.ts';
import { predictTideExtremes, predictTideHeightsM } from '../../domain/tide/prediction.ts';
import { tideStationSchema } from '../tides/schemas.ts';
import type { ForecastInputs } from './inputs.ts';
import type { ComputedForecast } from './queries.ts';
import type { StoredModelRun } from './run-queries.ts';
import { convertToSessionWindow } from './window-queries.ts';

type SportFields = Pick<ComputedForecast, 'sport' | 'thresholdKt' | 'hours' | 'days' | 'windows'>;

function formatTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

function summarizeCorrection(days: readonly WeatherDay[]): {
  meanCorrectionKt: number;
  peakCorrectionKt: number;
} {
  const daylightHours = days.flatMap(({ hours }) => hours).filter(({ isDaylight }) => isDaylight);
  const correctionsKt = daylightHours.map(({ correctionKt }) => correctionKt);
  return {
    meanCorrectionKt: correctionsKt.length > 0 ? round(mean(correctionsKt), 1) : 0,
    peakCorrectionKt: round(maxBy(correctionsKt, Math.abs) ?? 0, 1),
  };
}

function formatTide({ tide, spot }: ForecastInputs, nowMs: number): ComputedForecast['tide'] {
  if (!tide) return null;
  const extremes = predictTideExtremes(tide.station, getHorizonRange(nowMs, spot.timeZone));
  return {
    // Parsing strips the harmonic constituents.
    station: tideStationSchema.parse(tide.station),
    usableRange: tide.usableRange,
    extremes: extremes.map(({ timeMs, type, heightM }) => ({
      time: formatTime(timeMs),
      type,
      heightM: round(heightM, 2),
    })),
  };
}

/** Returns the height at the start of each hour by time; empty at a spot without tides. */
export function predictHourlyTidesM(
  { tide }: ForecastInputs,
  days: readonly WeatherDay[],
): Map<number, number> {
  if (!tide) return new Map();
  const timesMs = days.flatMap(({ hours }) => hours.map(({ timeMs }) => timeMs));
  const heightsM = predictTideHeightsM(tide.station, timesMs).map((heightM) => round(heightM, 2));
  return new Map(zip(timesMs, heightsM));
}

/** Returns the fields of the response that are the same for every sport. */
export function formatSharedFields(
  inputs: ForecastInputs,
  run: StoredModelRun,
  days: readonly WeatherDay[],
  nowMs: number,
): Omit<ComputedForecast, keyof SportFields> {
  const modelMix = normalizeModelMix(inputs.spotModel.modelMix, run.hours);
  return {
    updatedAt: formatTime(run.fetchedAtMs),
    warnings: days.flatMap(({ date, warnings }) =>
      warnings.map(({ type, startMs, endMs, peakKt }) => ({
        date,
        type,
        start: formatTime(startMs),
        end: formatTime(endMs),
        peakKt,
      })),
    ),
    variantId: inputs.variantId,
    modelMix,
    modelNames: mapValues(modelMix, (_, modelId) => WEATHER_MODEL_NAMES[modelId] ?? modelId),
    learning: { ...inputs.fitStatistics, ...summarizeCorrection(days) },
    terrain: inputs.terrain,
    tide: formatTide(inputs, nowMs),
    source: run.source,
  };
}

export function formatSportFields(
  spotId: string,
  sport: Sport,
  days: readonly GradedDay[],
  tidesM: ReadonlyMap<number, number>,
): SportFields {
  return {
    sport,
    thresholdKt: SPORT_PROFILES[sport].thresholdKt,
    hours: days.flatMap(({ hours, windows }) =>
      hours.map((hour) => ({
        time: formatTime(hour.timeMs),
        windKt: hour.windKt,
        gustKt: hour.gustKt,
        dirDeg: hour.dirDeg,
        tempC: hour.tempC,
        adjWindKt: hour.adjWindKt,
        tideM: tidesM.get(hour.timeMs) ?? null,
        exclusionReason: getExclusionReason(hour, sport, windows),
      })),
    ),
    days: days.map(({ overview }) => overview),
    windows: days.flatMap(({ windows }) =>
      windows.map((window) => convertToSessionWindow({ ...window, spotId })),
    ),
  };
}
