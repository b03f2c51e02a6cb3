import { getEpochMs, MINUTE_MS, type Instant } from './time';

interface Age {
  unit: 'now' | 'minutes' | 'hours' | 'days' | 'weeks' | 'months' | 'years';
  count: number;
}

/** Weeks, months and years start at 2. A future time, from a skewed device clock, counts as now. */
export function getAge(instant: Instant, nowMs: number): Age {
  const minuteCount = Math.round((nowMs - getEpochMs(instant)) / MINUTE_MS);
  const hourCount = Math.floor(minuteCount / 60);
  const dayCount = Math.floor(hourCount / 24);
  if (minuteCount < 1) return { unit: 'now', count: 0 };
  if (hourCount < 1) return { unit: 'minutes', count: minuteCount };
  if (hourCount < 24) return { unit: 'hours', count: hourCount };
  if (dayCount < 14) return { unit: 'days', count: dayCount };
  if (dayCount < 61) return { unit: 'weeks', count: Math.floor(dayCount / 7) };
  if (dayCount < 730) return { unit: 'months', count: Math.floor(dayCount / 30.5) };
  return { unit: 'years', count: Math.floor(dayCount / 365) };
}
