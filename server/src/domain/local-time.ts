import { DateTime } from 'luxon';

const DATE_FORMAT = 'yyyy-MM-dd';

/** Half-open interval `[startMs, endMs)` in epoch milliseconds. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export function getEnclosingRange(ranges: readonly TimeRange[]): TimeRange {
  return {
    startMs: Math.min(...ranges.map(({ startMs }) => startMs)),
    endMs: Math.max(...ranges.map(({ endMs }) => endMs)),
  };
}

/** Returns the calendar date in `timeZone` as `YYYY-MM-DD`. */
export function getLocalDate(timeMs: number, timeZone: string): string {
  return DateTime.fromMillis(timeMs, { zone: timeZone }).toFormat(DATE_FORMAT);
}

export function getLocalHour(timeMs: number, timeZone: string): number {
  return DateTime.fromMillis(timeMs, { zone: timeZone }).hour;
}

/** The range is 23 or 25 hours long on a day with a daylight-saving transition. */
export function getLocalDayRange(date: string, timeZone: string): TimeRange {
  const start = DateTime.fromISO(date, { zone: timeZone });
  return { startMs: start.toMillis(), endMs: start.plus({ days: 1 }).startOf('day').toMillis() };
}

export function addDays(date: string, dayCount: number): string {
  return DateTime.fromISO(date, { zone: 'utc' }).plus({ days: dayCount }).toFormat(DATE_FORMAT);
}
