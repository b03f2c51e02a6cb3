import { range } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { getTimes } from 'suncalc';

import {
  addDays,
  getEnclosingRange,
  getLocalDate,
  getLocalDayRange,
  type TimeRange,
} from '../local-time.ts';
import type { ForecastSite } from './forecast-site.ts';

const HORIZON_DAY_COUNT = 7;

export interface LocalDay extends TimeRange {
  date: string;
  /** From civil dawn to civil dusk. */
  daylight: TimeRange;
}

type DatedRange = Readonly<Omit<LocalDay, 'daylight'>>;

/** Time zone arithmetic is slow, and the spots of a time zone share its result for a whole day. */
const dayRangesByZoneAndDate = new LRUCache<string, readonly DatedRange[]>({ max: 100 });

function listDayRanges(nowMs: number, timeZone: string): readonly DatedRange[] {
  const today = getLocalDate(nowMs, timeZone);
  const key = `${timeZone} ${today}`;
  const dayRanges =
    dayRangesByZoneAndDate.get(key) ??
    range(HORIZON_DAY_COUNT)
      .map((dayIndex) => addDays(today, dayIndex))
      .map((date) => ({ date, ...getLocalDayRange(date, timeZone) }));
  dayRangesByZoneAndDate.set(key, dayRanges);
  return dayRanges;
}

/** From today's local midnight to the end of the last local day. */
export function getHorizonRange(nowMs: number, timeZone: string): TimeRange {
  return getEnclosingRange(listDayRanges(nowMs, timeZone));
}

export function listHorizonDays(nowMs: number, { lat, lon, timeZone }: ForecastSite): LocalDay[] {
  return listDayRanges(nowMs, timeZone).map(({ date, startMs, endMs }) => {
    const { dawn, dusk } = getTimes(new Date((startMs + endMs) / 2), lat, lon);
    // North of 60.5°, civil twilight lasts all night around midsummer.
    const daylight = { startMs: dawn?.getTime() ?? startMs, endMs: dusk?.getTime() ?? endMs };
    return { date, startMs, endMs, daylight };
  });
}
