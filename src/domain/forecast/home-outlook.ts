import { getEpochMs } from '../time/time';
import { getForecastStatus } from './forecast-status';

/** What the card at the top of Home says. */
export type HomeOutlook<Follow, Window> =
  | { kind: 'empty' | 'pending' | 'expired' | 'noWindow' | 'ungraded' }
  | { kind: 'window'; follow: Follow; window: Window };

export function getHomeOutlook<
  Follow extends { spotId: string; updatedAt: string | null },
  Window extends { spotId: string; end: string },
>(
  {
    follows,
    promotedWindows,
    isUngraded,
  }: { follows: Follow[]; promotedWindows: Window[]; isUngraded: boolean },
  nowMs: number,
): HomeOutlook<Follow, Window> {
  for (const window of promotedWindows.filter(({ end }) => getEpochMs(end) > nowMs)) {
    const follow = follows.find(({ spotId }) => spotId === window.spotId);
    if (follow && getForecastStatus(follow.updatedAt, nowMs) === 'current') {
      return { kind: 'window', follow, window };
    }
  }
  const statuses = follows.map(({ updatedAt }) => getForecastStatus(updatedAt, nowMs));
  if (statuses.includes('current')) return { kind: isUngraded ? 'ungraded' : 'noWindow' };
  if (statuses.includes('expired')) return { kind: 'expired' };
  return { kind: follows.length > 0 ? 'pending' : 'empty' };
}
