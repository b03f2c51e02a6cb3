import { isForecastExpired } from './age';

/** `pending` is a spot whose first forecast has not been computed yet. */
export type ForecastStatus = 'pending' | 'expired' | 'current';

export function getForecastStatus(updatedAt: string | null, nowMs: number): ForecastStatus {
  if (updatedAt === null) return 'pending';
  return isForecastExpired(updatedAt, nowMs) ? 'expired' : 'current';
}
