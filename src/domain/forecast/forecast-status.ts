import { getEpochMs, HOUR_MS } from '../time/time';

const FORECAST_MAX_AGE_MS = 48 * HOUR_MS;

/** `pending` is a spot whose first forecast has not been computed yet. */
export type ForecastStatus = 'pending' | 'expired' | 'current';

export function getForecastStatus(updatedAt: string | null, nowMs: number): ForecastStatus {
  if (updatedAt === null) return 'pending';
  return nowMs - getEpochMs(updatedAt) > FORECAST_MAX_AGE_MS ? 'expired' : 'current';
}
