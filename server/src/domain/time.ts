export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Source of the current time. Tests and the dev entry pass a controllable one. */
export interface Clock {
  getTime: () => Date;
}

export function floorToHourMs(timeMs: number): number {
  return Math.floor(timeMs / HOUR_MS) * HOUR_MS;
}

export function addMilliseconds(time: Date, durationMs: number): Date {
  return new Date(time.getTime() + durationMs);
}

export const systemClock: Clock = { getTime: () => new Date() };
