import type { WeatherSource } from '../../clients/weather-client.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Language, Sport } from '../../domain/enums.ts';
import { SPORT_PROFILES } from '../../domain/forecast/sport-profiles.ts';
import { REQUIRED_REPORT_COUNT } from '../../domain/learning/spot-status.ts';
import { SerializedJson } from '../../http/serialized-json.ts';
import { countSpotReports } from '../reports/queries.ts';
import { requireSpot } from '../spots/queries.ts';
import type { Spot } from '../spots/schemas.ts';
import { listSummaries } from '../summaries/service.ts';
import { type ComputedForecast, selectComputedForecast } from './queries.ts';
import type { SpotForecast } from './schemas.ts';

interface ForecastQuery {
  spotId: string;
  sport: Sport;
  language: Language;
}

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
): Promise<SpotForecast> {
  const spot = await requireSpot(database, query.spotId);
  const forecast =
    (await selectComputedForecast(database, spot.id, query.sport)) ??
    buildEmptyForecast(spot, query.sport, weather.source);
  const [summaries, reportCount] = await Promise.all([
    listSummaries(database, query),
    countSpotReports(database, spot.id),
  ]);
  return {
    spot,
    ...forecast,
    summaries,
    learning: { ...forecast.learning, reportCount, requiredReportCount: REQUIRED_REPORT_COUNT },
  };
}

export async function getForecastResponse(
  dependencies: Dependencies,
  query: ForecastQuery,
): Promise<SerializedJson<SpotForecast>> {
  const { loadRevision, responses } = dependencies.forecastCache;
  // The revision is read first, so a cached response is never older than its key.
  const revision = await loadRevision(query.spotId);
  const key = JSON.stringify([query, revision]);
  const cachedResponse = responses.get(key);
  if (cachedResponse) return cachedResponse;

  const forecast = await buildSpotForecast(dependencies, query);
  const response = new SerializedJson(forecast);
  responses.set(key, response);
  return response;
}
