import got, { type RequestError } from 'got';
import { z } from 'zod';

import { WATER_TYPES, type WaterType } from '../domain/enums.ts';
import { filterHoursByRange } from '../domain/forecast/hour-series.ts';
import type { ModelHour } from '../domain/forecast/model-hour.ts';
import { WEATHER_MODEL_IDS } from '../domain/forecast/weather-models.ts';
import type { TimeRange } from '../domain/local-time.ts';
import { type Clock, DAY_MS, SECOND_MS } from '../domain/time.ts';
import { HOURLY_VARIABLES, parseForecastResponse } from './open-meteo-response.ts';
import type {
  WeatherClient,
  WeatherLocation,
  WeatherRequest,
  WeatherSource,
} from './weather-client.ts';

export interface OpenMeteoOptions {
  /** Origin of the operator's Open-Meteo server. */
  baseUrl: string;
  clock: Clock;
  /** Limit for one attempt, including the response body. */
  timeoutMs?: number;
  /** Upper bound of the exponential backoff between attempts. */
  maxRetryDelayMs?: number;
}

const OPEN_METEO_SOURCE: WeatherSource = {
  name: 'Open-Meteo.com',
  url: 'https://open-meteo.com/',
  license: { name: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
};

const RETRY_COUNT = 2;

/** The default selection, `land`, would move a coastal spot to an inland cell with less wind. */
const CELL_SELECTIONS: Record<WaterType, string> = { sea: 'sea', lake: 'nearest' };

/** Covers the label `range.endMs` too, because it holds the gusts of the last hour. */
function buildDayParameters(range: TimeRange, nowMs: number): Record<string, number> {
  const todayIndex = Math.floor(nowMs / DAY_MS);
  return {
    past_days: Math.max(0, todayIndex - Math.floor(range.startMs / DAY_MS)),
    forecast_days: Math.max(0, Math.floor(range.endMs / DAY_MS) - todayIndex + 1),
  };
}

const errorBodySchema = z.object({ reason: z.string() });

function appendServerReason(error: RequestError): RequestError {
  const errorBody = errorBodySchema.safeParse(error.response?.body);
  if (errorBody.success) error.message += ` (reason: ${errorBody.data.reason})`;
  return error;
}

export function createOpenMeteoClient({
  baseUrl,
  clock,
  timeoutMs = 30 * SECOND_MS,
  maxRetryDelayMs = 10 * SECOND_MS,
}: OpenMeteoOptions): WeatherClient {
  const httpClient = got.extend({
    prefixUrl: baseUrl,
    responseType: 'json',
    timeout: { request: timeoutMs },
    hooks: { beforeError: [appendServerReason] },
    retry: {
      limit: RETRY_COUNT,
      backoffLimit: maxRetryDelayMs,
      maxRetryAfter: maxRetryDelayMs,
      // A read failure in Open-Meteo produces status 200 with a truncated body.
      errorCodes: [...(got.defaults.options.retry.errorCodes ?? []), 'ERR_BODY_PARSE_FAILURE'],
    },
  });

  async function fetchCells(
    { locations, range, signal }: WeatherRequest,
    cellSelection: string,
  ): Promise<ModelHour[][]> {
    if (locations.length === 0) return [];
    const response = await httpClient.get<unknown>('v1/forecast', {
      signal,
      searchParams: {
        latitude: locations.map(({ lat }) => lat).join(),
        longitude: locations.map(({ lon }) => lon).join(),
        models: WEATHER_MODEL_IDS.join(),
        hourly: Object.values(HOURLY_VARIABLES).join(),
        cell_selection: cellSelection,
        wind_speed_unit: 'kn',
        timeformat: 'unixtime',
        timezone: 'GMT',
        ...buildDayParameters(range, clock.getTime().getTime()),
      },
    });
    return parseForecastResponse(response.body, locations.length).map((hours) =>
      filterHoursByRange(hours, range),
    );
  }

  /** `cell_selection` applies to a whole request, so each water type needs its own. */
  async function fetchModelHours(request: WeatherRequest): Promise<ModelHour[][]> {
    const hoursByLocation = new Map<WeatherLocation, ModelHour[] | undefined>();
    for (const waterType of WATER_TYPES) {
      const locations = request.locations.filter((location) => location.waterType === waterType);
      const series = await fetchCells({ ...request, locations }, CELL_SELECTIONS[waterType]);
      locations.forEach((location, index) => hoursByLocation.set(location, series[index]));
    }
    return request.locations.map((location) => hoursByLocation.get(location) ?? []);
  }

  return { source: OPEN_METEO_SOURCE, fetchModelHours };
}
