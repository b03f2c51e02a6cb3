import { orderBy } from 'es-toolkit';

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

function computePriority({ start, score, tideFit }: CandidateWindow, nowMs: number): number {
  const leadDays = Math.max(0, Date.parse(start) - nowMs) / DAY_MS;
  return score * (tideFit ?? 1) * DISCOUNT_PER_DAY ** leadDays;
}

/**
 * Returns the window to promote now, followed by the successor of each for when it has ended, so
 * that a client can show the right one while it is offline.
 */
export function rankPromotedWindows<Window extends CandidateWindow>(
  windows: Window[],
  nowMs: number,
): Window[] {
  const safeWindows = windows.filter(({ isSafe }) => isSafe);
  const promotedWindows: Window[] = [];
  let latestEndMs = nowMs;
  for (const window of orderBy(safeWindows, [(each) => computePriority(each, nowMs)], ['desc'])) {
    const endMs = Date.parse(window.end);
    if (endMs <= latestEndMs) continue;
    promotedWindows.push(window);
    latestEndMs = endMs;
  }
  return promotedWindows;
}
