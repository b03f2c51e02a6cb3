import type { WaterType } from '../domain/enums.ts';
import type { ModelHour } from '../domain/forecast/model-hour.ts';
import type { TimeRange } from '../domain/local-time.ts';

/** The credit that is displayed beside every forecast. */
export interface WeatherSource {
  name: string;
  url: string | null;
  license: { name: string; url: string } | null;
}

export interface WeatherLocation {
  lat: number;
  lon: number;
  waterType: WaterType;
}

export interface WeatherRequest {
  locations: readonly WeatherLocation[];
  /** May lie in the past. */
  range: TimeRange;
  signal?: AbortSignal;
}

export interface WeatherClient {
  source: WeatherSource;
  /**
   * Resolves with one series per location, in request order. A series holds the hours of `range`
   * for which at least one model has a wind speed, in ascending order, and may be empty.
   */
  fetchModelHours: (request: WeatherRequest) => Promise<ModelHour[][]>;
}
