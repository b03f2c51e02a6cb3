import { findUsableTideSpans, type TideRange } from '../../domain/tide/usable-range.ts';
import type { SessionWindow } from '../forecasts/schemas.ts';
import type { TideStation } from '../tides/stations.ts';
import type { RecommendationReason } from './schemas.ts';

interface SpotTide {
  station: TideStation | undefined;
  usableRange: TideRange | undefined;
}

/** Names the tide at a spot with a usable range, and the character of the wind elsewhere. */
export function buildReason(
  { start, end, tideFit, isSteady, shoreAngle }: SessionWindow,
  { station, usableRange }: SpotTide,
  now: Date,
): RecommendationReason {
  if (tideFit === null || !station || !usableRange) return { type: 'wind', isSteady, shoreAngle };
  if (tideFit === 1) return { type: 'tide_usable' };
  if (tideFit === 0) return { type: 'tide_unusable' };

  const timeRange = { startMs: Date.parse(start), endMs: Date.parse(end) };
  const usableSpans = findUsableTideSpans(station, timeRange, usableRange)
    .filter(({ endMs }) => endMs > now.getTime())
    .map(({ startMs, endMs }) => ({ start: new Date(startMs), end: new Date(endMs) }));
  return usableSpans.length > 0 ? { type: 'tide_partial', usableSpans } : { type: 'tide_unusable' };
}
