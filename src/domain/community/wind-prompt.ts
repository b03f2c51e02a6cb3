import { findNearestPosition, type Position } from '../map/map-bounds';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/time';

/** A prompt that stayed open could be answered once the wind arrives, which would bias it. */
const OPEN_DURATION_MS = 30 * MINUTE_MS;
const MIN_INTERVAL_MS = 6 * HOUR_MS;
const DISMISSAL_DELAY_MS = 3 * DAY_MS;
/** The app only asks for the approximate location, which is accurate to a few kilometres. */
const NEARBY_RADIUS_KM = 3;

/** Depends on the clock and a random number only, never on the wind or the forecast. */
export interface PromptSchedule {
  openUntilMs: number;
  nextPromptMs: number;
}

/** `randomFraction`, from 0 to 1, spreads the next prompt evenly over the hours of the day. */
export function openPrompt(nowMs: number, randomFraction: number): PromptSchedule {
  return {
    openUntilMs: nowMs + OPEN_DURATION_MS,
    nextPromptMs: nowMs + MIN_INTERVAL_MS + randomFraction * DAY_MS,
  };
}

export function closePrompt({ nextPromptMs }: PromptSchedule): PromptSchedule {
  return { openUntilMs: 0, nextPromptMs };
}

export function dismissPrompt({ nextPromptMs }: PromptSchedule): PromptSchedule {
  return { openUntilMs: 0, nextPromptMs: nextPromptMs + DISMISSAL_DELAY_MS };
}

/** Returns the nearest of `spots` at which a user at `position` can be. */
export function findNearbySpot<Spot extends Position>(
  spots: Spot[],
  position: Position,
): Spot | undefined {
  return findNearestPosition(spots, position, NEARBY_RADIUS_KM);
}
