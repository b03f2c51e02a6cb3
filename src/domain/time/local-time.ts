import { getDateTimeFormat } from '../format/intl-formats';
import { DAY_MS, getEpochMs, MINUTE_MS, type Instant } from './time';

interface LocalTime {
  /** `YYYY-MM-DD` */
  date: string;
  hour: number;
  minute: number;
}

/** Names the device's zone without Intl. Accepted wherever this module takes a `timeZone`. */
export const SYSTEM_TIME_ZONE = 'system';

function getNumericFormat(timeZone: string): Intl.DateTimeFormat {
  return getDateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  });
}

export function isSupportedTimeZone(timeZone: string): boolean {
  try {
    getNumericFormat(timeZone);
    return true;
  } catch {
    return false;
  }
}

function getSystemWallClock(instant: Instant): Date {
  const epochMinutes = Math.floor(getEpochMs(instant) / MINUTE_MS);
  return new Date((epochMinutes - new Date(instant).getTimezoneOffset()) * MINUTE_MS);
}

/** Returns a Date whose UTC fields hold the wall-clock time in `timeZone`, to the minute. */
function getWallClock(instant: Instant, timeZone: string): Date {
  if (timeZone === SYSTEM_TIME_ZONE) return getSystemWallClock(instant);
  const text = getNumericFormat(timeZone).format(new Date(instant));
  const [month = NaN, day, year = NaN, hour = NaN, minute] = text.split(/\D+/).map(Number);
  // With `hour12: false`, some engines write midnight as 24.
  return new Date(Date.UTC(year, month - 1, day, hour % 24, minute));
}

function formatIsoDate(date: Date): string {
  return date.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function getLocalTime(instant: Instant, timeZone: string): LocalTime {
  const wallClock = getWallClock(instant, timeZone);
  return {
    date: formatIsoDate(wallClock),
    hour: wallClock.getUTCHours(),
    minute: wallClock.getUTCMinutes(),
  };
}

export function getLocalDate(instant: Instant, timeZone: string): string {
  return getLocalTime(instant, timeZone).date;
}

export function getUtcOffsetMinutes(instant: Instant, timeZone: string): number {
  return Math.ceil((getWallClock(instant, timeZone).getTime() - getEpochMs(instant)) / MINUTE_MS);
}

export function addDays(date: string, dayCount: number): string {
  return formatIsoDate(new Date(Date.parse(date) + dayCount * DAY_MS));
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function isWeekend(date: string): boolean {
  const weekdayIndex = new Date(date).getUTCDay();
  return weekdayIndex === 0 || weekdayIndex === 6;
}
