import { orderBy } from 'es-toolkit';

import { computeRankScore } from './recommendation.ts';
import { DAY_MS } from './time.ts';

/** A great window today outranks an epic one in two days; a fair one does not. */
const DISCOUNT_PER_DAY = 0.85;

interface CandidateWindow {
  start: string;
  end: string;
  score: number;
  isSafe: boolean;
  tideFit: number | null;
}

function computePriority(window: CandidateWindow, nowMs: number): number {
  const leadDays = Math.max(0, Date.parse(window.start) - nowMs) / DAY_MS;
  return computeRankScore(window) * DISCOUNT_PER_DAY ** leadDays;
}

/**
 * Returns the window to promote now, followed by the successor of each for when it has ended, so
 * that a client can show the right one while it is offline.
 */
export function rankPromotedWindows<Window extends CandidateWindow>(
  windows: Window[],
  nowMs: number,
): Window[] {
  const rideableWindows = windows.filter(({ isSafe, tideFit }) => isSafe && tideFit !== 0);
  const promotedWindows: Window[] = [];
  let latestEndMs = nowMs;
  for (const window of orderBy(
    rideableWindows,
    [(each) => computePriority(each, nowMs)],
    ['desc'],
  )) {
    const endMs = Date.parse(window.end);
    if (endMs <= latestEndMs) continue;
    promotedWindows.push(window);
    latestEndMs = endMs;
  }
  return promotedWindows;
}
