/** One weather model's values for one hour. `null` is a missing value, never zero. */
export interface ModelValues {
  windKt: number | null;
  gustKt: number | null;
  dirDeg: number | null;
  tempC: number | null;
  cloudCoverPct: number | null;
  shortwaveWm2: number | null;
  precipitationMm: number | null;
  /** WMO weather interpretation code. */
  weatherCode: number | null;
}

/** Every available model's values for `[timeMs, timeMs + 1 h)`. */
export interface ModelHour {
  timeMs: number;
  valuesByModel: Record<string, ModelValues>;
}

/** Weight by model id. An empty mix gives every model the same weight. */
export type ModelMix = Record<string, number>;
