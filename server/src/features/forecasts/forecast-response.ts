import { LRUCache } from 'lru-cache';

import type { WeatherSource } from '../../clients/weather-client.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Language, Sport } from '../../domain/enums.ts';
import { SPORT_PROFILES } from '../../domain/forecast/sport-profiles.ts';
import { REQUIRED_REPORT_COUNT } from '../../domain/learning/spot-status.ts';
import { SerializedJson } from '../../http/serialized-json.ts';
import { requireSpot } from '../spots/queries.ts';
import type { Spot } from '../spots/schemas.ts';
import { listSummaries } from '../summaries/service.ts';
import { type ComputedForecast, selectComputedForecast } from './queries.ts';
import type { SpotForecast } from './schemas.ts';
import { selectForecastRevision } from './state-queries.ts';

interface ForecastQuery {
  spotId: string;
  sport: Sport;
  language: Language;
}

const CACHE_SIZE_BYTES = 64 * 1024 * 1024;

const cache = new LRUCache<string, SerializedJson<SpotForecast>>({
  maxSize: CACHE_SIZE_BYTES,
  sizeCalculation: ({ bytes, gzipBytes }) => bytes.length + gzipBytes.length,
});

function buildEmptyForecast(spot: Spot, sport: Sport, source: WeatherSource): ComputedForecast {
  return {
    sport,
    thresholdKt: SPORT_PROFILES[sport].thresholdKt,
    updatedAt: null,
    hours: [],
    days: [],
    windows: [],
    warnings: [],
    variantId: spot.variantId,
    modelMix: {},
    modelNames: {},
    learning: { stationHourCount: 0, meanCorrectionKt: 0, peakCorrectionKt: 0, accuracy: null },
    terrain: null,
    tide: null,
    source,
  };
}

async function buildSpotForecast(
  { database, weather }: Dependencies,
  query: ForecastQuery,
  reportCount: number,
): Promise<SpotForecast> {
  const spot = await requireSpot(database, query.spotId);
  const forecast =
    (await selectComputedForecast(database, spot.id, query.sport)) ??
    buildEmptyForecast(spot, query.sport, weather.source);
  return {
    spot,
    ...forecast,
    summaries: await listSummaries(database, query),
    learning: { ...forecast.learning, reportCount, requiredReportCount: REQUIRED_REPORT_COUNT },
  };
}

export async function getForecastResponse(
  dependencies: Dependencies,
  query: ForecastQuery,
): Promise<SerializedJson<SpotForecast>> {
  const revision = await selectForecastRevision(dependencies.database, query.spotId);
  const key = JSON.stringify([query, revision]);
  const cachedResponse = cache.get(key);
  if (cachedResponse) return cachedResponse;

  const forecast = await buildSpotForecast(dependencies, query, revision?.reportCount ?? 0);
  const response = new SerializedJson(forecast);
  cache.set(key, response);
  return response;
}
