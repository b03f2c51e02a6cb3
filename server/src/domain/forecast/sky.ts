import { isNotNil, mean } from 'es-toolkit';

import type { SkyType } from './enums.ts';
import type { ForecastHour } from './forecast-hour.ts';

const MIN_RAIN_MM_PER_HOUR = 0.15;
const MIN_CLOUDY_COVER_PCT = 70;
const MIN_PARTLY_CLOUDY_COVER_PCT = 30;

/** Returns `null` when no model describes the sky of `hours`. */
export function classifySky(hours: readonly ForecastHour[]): SkyType | null {
  if (hours.some(({ hasThunderstorm }) => hasThunderstorm)) return 'thunderstorm';

  const rainfallsMm = hours.map(({ precipitationMm }) => precipitationMm).filter(isNotNil);
  if (rainfallsMm.length > 0 && mean(rainfallsMm) >= MIN_RAIN_MM_PER_HOUR) return 'rain';

  const cloudCoversPct = hours.map(({ cloudCoverPct }) => cloudCoverPct).filter(isNotNil);
  if (cloudCoversPct.length === 0) return null;
  const cloudCoverPct = mean(cloudCoversPct);
  if (cloudCoverPct >= MIN_CLOUDY_COVER_PCT) return 'cloudy';
  return cloudCoverPct >= MIN_PARTLY_CLOUDY_COVER_PCT ? 'partly_cloudy' : 'clear';
}
