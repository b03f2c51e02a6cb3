import type { Clock } from '../src/domain/time.ts';

export interface ControllableClock extends Clock {
  setTime: (isoTime: string) => void;
  advanceTime: (durationMs: number) => void;
}

/** The clock stands still between calls unless `getElapsedMs` makes it run. */
export function createControllableClock(
  startIsoTime: string,
  getElapsedMs: () => number = () => 0,
): ControllableClock {
  let offsetMs = Date.parse(startIsoTime) - getElapsedMs();
  return {
    getTime: () => new Date(offsetMs + getElapsedMs()),
    setTime(isoTime) {
      offsetMs = Date.parse(isoTime) - getElapsedMs();
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}
