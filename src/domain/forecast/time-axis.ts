import { getLocalTime, getUtcOffsetMinutes } from '../time/local-time';
import { HOUR_MS, MINUTE_MS, type Instant } from '../time/time';

const DEFAULT_START_HOUR = 6;
const DEFAULT_END_HOUR = 21;
const TICK_INTERVAL_HOURS = 3;

/** Hours on the spot's clock. An `endHour` of 24 is the following midnight. */
interface HourRange {
  startHour: number;
  endHour: number;
}

export interface TimeSpan {
  startMs: number;
  endMs: number;
}

export interface TimeAxis extends TimeSpan {
  /** Every full hour, both ends included. */
  hoursMs: number[];
  ticksMs: number[];
}

/** Returns 06:00 to 21:00, extended to contain every window. */
export function getHourRange(
  windows: readonly { start: Instant; end: Instant }[],
  timeZone: string,
): HourRange {
  const startHours = windows.map(({ start }) => getLocalTime(start, timeZone).hour);
  const endHours = windows.map(({ end }) => getLocalTime(end, timeZone).hour || 24);

  return {
    startHour: Math.min(DEFAULT_START_HOUR, ...startHours),
    endHour: Math.max(DEFAULT_END_HOUR, ...endHours),
  };
}

/** The second pass corrects an estimate that fell on the other side of a clock change. */
function convertLocalHourToMs(date: string, hour: number, timeZone: string): number {
  const wallClockMs = Date.parse(date) + hour * HOUR_MS;
  const estimateMs = wallClockMs - getUtcOffsetMinutes(wallClockMs, timeZone) * MINUTE_MS;
  return wallClockMs - getUtcOffsetMinutes(estimateMs, timeZone) * MINUTE_MS;
}

export function buildTimeAxis(
  date: string,
  { startHour, endHour }: HourRange,
  timeZone: string,
): TimeAxis {
  const startMs = convertLocalHourToMs(date, startHour, timeZone);
  const endMs = convertLocalHourToMs(date, endHour, timeZone);
  const hoursMs = Array.from(
    { length: (endMs - startMs) / HOUR_MS + 1 },
    (_, index) => startMs + index * HOUR_MS,
  );
  const ticksMs = hoursMs.filter(
    (timeMs) => getLocalTime(timeMs, timeZone).hour % TICK_INTERVAL_HOURS === 0,
  );

  return { startMs, endMs, hoursMs, ticksMs };
}

export function isOnAxis(timeMs: number, axis: TimeSpan): boolean {
  return timeMs >= axis.startMs && timeMs <= axis.endMs;
}
