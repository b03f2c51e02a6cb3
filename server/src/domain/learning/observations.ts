import { groupBy, meanBy, partition, sortBy } from 'es-toolkit';

import { floorToHourMs } from '../time.ts';

export const OBSERVATION_SOURCES = ['station', 'voluntary', 'prompted'] as const;
export type ObservationSource = (typeof OBSERVATION_SOURCES)[number];

/** Wind at the spot, after terrain: a station measurement or a user's report. */
export interface Observation {
  timeMs: number;
  windKt: number;
  gustKt: number | null;
  source: ObservationSource;
  /** `null` for stations and for anonymised reports, which count as one user. */
  userId: string | null;
}

export function isStationObservation({ source }: Observation): boolean {
  return source === 'station';
}

/** Merges each hour's station readings into their mean wind and highest gust. Sorts by time. */
export function aggregateStationHours(observations: Observation[]): Observation[] {
  const [readings, reports] = partition(observations, isStationObservation);
  const readingsByHour = groupBy(readings, ({ timeMs }) => floorToHourMs(timeMs));
  const stationHours = Object.entries(readingsByHour).map(([timeMs, hourReadings]): Observation => {
    const gustsKt = hourReadings.map(({ gustKt }) => gustKt).filter((gustKt) => gustKt !== null);
    return {
      timeMs: Number(timeMs),
      windKt: meanBy(hourReadings, ({ windKt }) => windKt),
      gustKt: gustsKt.length === 0 ? null : Math.max(...gustsKt),
      source: 'station',
      userId: null,
    };
  });
  return sortBy([...stationHours, ...reports], ['timeMs']);
}
