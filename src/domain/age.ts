import { getEpochMs, HOUR_MS, type Instant, MINUTE_MS } from './time';

const FORECAST_MAX_AGE_MS = 48 * HOUR_MS;

export interface Age {
  unit: 'now' | 'minutes' | 'hours' | 'days';
  count: number;
}

/** A time in the future, which a skewed device clock produces, counts as now. */
export function getAge(instant: Instant, nowMs: number): Age {
  const minuteCount = Math.round((nowMs - getEpochMs(instant)) / MINUTE_MS);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return { unit: 'now', count: 0 };
  if (hourCount < 1) return { unit: 'minutes', count: minuteCount };
  if (hourCount < 24) return { unit: 'hours', count: hourCount };
  return { unit: 'days', count: Math.floor(hourCount / 24) };
}

export function isForecastExpired(fetchedAt: Instant, nowMs: number): boolean {
  return nowMs - getEpochMs(fetchedAt) > FORECAST_MAX_AGE_MS;
}
