import { findUsableTideSpans, type TideRange } from '../../domain/tide/usable-range.ts';
import type { StoredWindow } from '../forecasts/window-queries.ts';
import type { TideStation } from '../tides/stations.ts';
import type { RecommendationReason } from './schemas.ts';

interface SpotTide {
  station: TideStation | undefined;
  usableRange: TideRange | undefined;
}

/** Names the tide at a spot with a usable range, and the character of the wind elsewhere. */
export function buildReason(
  { startMs, endMs, tideFit, isSteady, shoreAngle }: StoredWindow,
  { station, usableRange }: SpotTide,
  now: Date,
): RecommendationReason {
  if (tideFit === null || !station || !usableRange) return { type: 'wind', isSteady, shoreAngle };
  if (tideFit === 1) return { type: 'tide_usable' };
  if (tideFit === 0) return { type: 'tide_unusable' };

  const usableSpans = findUsableTideSpans(station, { startMs, endMs }, usableRange)
    .filter((span) => span.endMs > now.getTime())
    .map((span) => ({ start: new Date(span.startMs), end: new Date(span.endMs) }));
  return usableSpans.length > 0 ? { type: 'tide_partial', usableSpans } : { type: 'tide_unusable' };
}
