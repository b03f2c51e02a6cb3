import { getEpochMs } from '../time/time';
import { type ForecastStatus, getForecastStatus } from './forecast-status';

/** What the card at the top of Home says. */
export type HomeOutlook<Follow, Window> =
  | { kind: 'empty' | 'pending' | 'expired' | 'ungraded' }
  | { kind: 'noWindow'; follow: Follow }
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
  const getStatus = ({ updatedAt }: Follow): ForecastStatus => getForecastStatus(updatedAt, nowMs);
  const currentFollows = follows.filter((follow) => getStatus(follow) === 'current');
  for (const window of promotedWindows.filter(({ end }) => getEpochMs(end) > nowMs)) {
    const follow = currentFollows.find(({ spotId }) => spotId === window.spotId);
    if (follow) return { kind: 'window', follow, window };
  }
  const [firstFollow] = currentFollows;
  if (firstFollow && isUngraded) return { kind: 'ungraded' };
  if (firstFollow) return { kind: 'noWindow', follow: firstFollow };
  if (follows.some((follow) => getStatus(follow) === 'expired')) return { kind: 'expired' };
  return { kind: follows.length > 0 ? 'pending' : 'empty' };
}
