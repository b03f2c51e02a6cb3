import { range } from 'es-toolkit';
import { getTimes } from 'suncalc';

import { addDays, getLocalDate, getLocalDayRange, type TimeRange } from '../local-time.ts';
import type { ForecastSite } from './forecast-site.ts';

const HORIZON_DAY_COUNT = 7;

export interface LocalDay extends TimeRange {
  date: string;
  /** From civil dawn to civil dusk. */
  daylight: TimeRange;
}

/** From today's local midnight to the end of the last local day. */
export function getHorizonRange(nowMs: number, timeZone: string): TimeRange {
  const today = getLocalDate(nowMs, timeZone);
  return {
    startMs: getLocalDayRange(today, timeZone).startMs,
    endMs: getLocalDayRange(addDays(today, HORIZON_DAY_COUNT - 1), timeZone).endMs,
  };
}

export function listHorizonDays(nowMs: number, { lat, lon, timeZone }: ForecastSite): LocalDay[] {
  const today = getLocalDate(nowMs, timeZone);
  return range(HORIZON_DAY_COUNT).map((dayIndex) => {
    const date = addDays(today, dayIndex);
    const { startMs, endMs } = getLocalDayRange(date, timeZone);
    const { dawn, dusk } = getTimes(new Date((startMs + endMs) / 2), lat, lon);
    // North of 60.5°, civil twilight lasts all night around midsummer.
    const daylight = { startMs: dawn?.getTime() ?? startMs, endMs: dusk?.getTime() ?? endMs };
    return { date, startMs, endMs, daylight };
  });
}
