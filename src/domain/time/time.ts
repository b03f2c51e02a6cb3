export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An ISO 8601 time, as the API sends it, or epoch milliseconds. */
export type Instant = string | number;

export function getEpochMs(instant: Instant): number {
  return new Date(instant).getTime();
}
