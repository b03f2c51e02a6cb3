import { addDays, getLocalDate } from './local-time';

const FORECAST_DAY_COUNT = 7;

/** Today in `timeZone` and the six dates that follow. */
export function listWeekDates(nowMs: number, timeZone: string): string[] {
  const today = getLocalDate(nowMs, timeZone);
  return Array.from({ length: FORECAST_DAY_COUNT }, (_, index) => addDays(today, index));
}
