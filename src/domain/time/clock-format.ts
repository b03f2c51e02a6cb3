import { getLocalDate, getLocalTime, getUtcOffsetMinutes } from './local-time';
import type { Instant } from './time';

interface ClockOptions {
  timeZone: string;
  is24Hour: boolean;
  hasMinutes: boolean;
}

interface ClockParts {
  digits: string;
  /** " AM", " PM", or empty on a 24 h clock. */
  suffix: string;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function getClockParts(instant: Instant, options: ClockOptions): ClockParts {
  const { hour, minute } = getLocalTime(instant, options.timeZone);
  const minuteText = options.hasMinutes ? `:${padTwoDigits(minute)}` : '';
  if (options.is24Hour) return { digits: padTwoDigits(hour) + minuteText, suffix: '' };
  return { digits: `${hour % 12 || 12}${minuteText}`, suffix: hour < 12 ? ' AM' : ' PM' };
}

/** "13:30" or "1:30 PM"; without minutes "13" or "1 PM". */
export function formatClockTime(instant: Instant, options: ClockOptions): string {
  const { digits, suffix } = getClockParts(instant, options);
  return digits + suffix;
}

/** "13–17", "1–5 PM" or "11 AM–2 PM". On a 24 h clock, a range that ends at midnight ends at 24. */
export function formatClockRange(start: Instant, end: Instant, options: ClockOptions): string {
  const startParts = getClockParts(start, options);
  const endParts = getClockParts(end, options);
  const isSameDate = getLocalDate(start, options.timeZone) === getLocalDate(end, options.timeZone);
  const startSuffix = isSameDate && startParts.suffix === endParts.suffix ? '' : startParts.suffix;
  const endDigits = endParts.digits.replace(/^00(?=$|:00)/, '24');
  return `${startParts.digits}${startSuffix}–${endDigits}${endParts.suffix}`;
}

/** Returns "UTC+3" for `timeZone`, or null when the device's clock shows the same time. */
export function formatDifferingUtcOffset(
  instant: Instant,
  timeZone: string,
  deviceTimeZone: string,
): string | null {
  const offsetMinutes = getUtcOffsetMinutes(instant, timeZone);
  if (offsetMinutes === getUtcOffsetMinutes(instant, deviceTimeZone)) return null;
  if (offsetMinutes === 0) return 'UTC';
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${offsetMinutes > 0 ? '+' : '−'}${hours}${minutes ? `:${padTwoDigits(minutes)}` : ''}`;
}
