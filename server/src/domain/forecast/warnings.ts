import { round } from 'es-toolkit';

import type { TimeRange } from '../local-time.ts';
import { HOUR_MS } from '../time.ts';
import type { WarningType } from './enums.ts';
import type { ForecastHour } from './forecast-hour.ts';
import type { ForecastSite } from './forecast-site.ts';
import { filterHoursByRange, groupConsecutiveHours } from './hour-series.ts';
import { classifyShoreAngle } from './shore.ts';

export interface Warning extends TimeRange {
  type: WarningType;
  /** Highest gust for `strong_gusts` and highest wind for `rapid_rise`. */
  peakKt: number | null;
}

const GUST_LIMIT_KT = 30;
const MIN_OFFSHORE_WIND_KT = 7;
const RISE_LIMIT_KT = 10;
const RISE_INTERVAL_MS = 2 * HOUR_MS;

/** Uses the wind before terrain, because the shelter of the land ends where a drift begins. */
function isOffshoreHour(hour: ForecastHour, site: ForecastSite): boolean {
  const shoreAngle = classifyShoreAngle(hour.dirDeg, site);
  const isFromLand = shoreAngle === 'side_offshore' || shoreAngle === 'offshore';
  return isFromLand && hour.isDaylight && hour.windKt >= MIN_OFFSHORE_WIND_KT;
}

/** A wind that turns out of a sheltered sector rises only after terrain, so both stages count. */
function isEndOfRapidRise(hour: ForecastHour, allHours: readonly ForecastHour[]): boolean {
  const interval = { startMs: hour.timeMs - RISE_INTERVAL_MS, endMs: hour.timeMs };
  return filterHoursByRange(allHours, interval).some((earlier) => {
    const riseKt = Math.max(hour.windKt - earlier.windKt, hour.adjWindKt - earlier.adjWindKt);
    return round(riseKt, 1) > RISE_LIMIT_KT;
  });
}

function groupWarnings(
  type: WarningType,
  affectedHours: readonly ForecastHour[],
  peakField?: 'windKt' | 'gustKt',
): Warning[] {
  return groupConsecutiveHours(affectedHours).map(({ startMs, endMs, hours }) => ({
    type,
    startMs,
    endMs,
    peakKt: peakField ? Math.max(...hours.map((hour) => hour[peakField])) : null,
  }));
}

/**
 * Returns the warnings of one local `day`, the most dangerous type first. `allHours` includes the
 * previous day, in which a rise can begin.
 */
export function findWarnings(
  allHours: readonly ForecastHour[],
  day: TimeRange,
  site: ForecastSite,
): Warning[] {
  const hours = filterHoursByRange(allHours, day);
  const thunderstormHours = hours.filter(({ hasThunderstorm }) => hasThunderstorm);
  const gustHours = hours.filter(({ gustKt }) => gustKt > GUST_LIMIT_KT);
  const offshoreHours = hours.filter((hour) => isOffshoreHour(hour, site));
  const riseHours = hours.filter((hour) => isEndOfRapidRise(hour, allHours));

  return [
    ...groupWarnings('thunderstorm', thunderstormHours),
    ...groupWarnings('strong_gusts', gustHours, 'gustKt'),
    ...groupWarnings('offshore', offshoreHours),
    // The wind rises during the hour before the first one that shows the result.
    ...groupWarnings('rapid_rise', riseHours, 'windKt').map((warning) => ({
      ...warning,
      startMs: Math.max(day.startMs, warning.startMs - HOUR_MS),
    })),
  ];
}
