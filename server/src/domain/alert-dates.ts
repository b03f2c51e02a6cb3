import { addDays, getLocalDate, getLocalHour } from './local-time.ts';

const QUIET_START_HOUR = 22;
const QUIET_END_HOUR = 7;

/** The local dates that may be alerted now: today and tomorrow, or none during quiet hours. */
export function listAlertDates(nowMs: number, timeZone: string): string[] {
  const hour = getLocalHour(nowMs, timeZone);
  if (hour >= QUIET_START_HOUR || hour < QUIET_END_HOUR) return [];
  const today = getLocalDate(nowMs, timeZone);
  return [today, addDays(today, 1)];
}
