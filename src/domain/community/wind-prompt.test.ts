import { describe, expect, it } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '../time/time';
import { dismissPrompt, findNearbySpot, openPrompt } from './wind-prompt';

describe('prompt schedule', () => {
  it('closes an unanswered prompt after 30 minutes', () => {
    expect(openPrompt(0, 0.5).openUntilMs).toBe(30 * MINUTE_MS);
  });

  it.each([
    [0, 6],
    [0.5, 18],
    [1, 30],
  ])('with the random fraction %d asks again after %i hours', (fraction, expectedHours) => {
    expect(openPrompt(0, fraction).nextPromptMs).toBe(expectedHours * HOUR_MS);
  });

  it('waits 3 days longer after a dismissal', () => {
    const schedule = { openUntilMs: HOUR_MS, nextPromptMs: 10 * HOUR_MS };

    expect(dismissPrompt(schedule)).toEqual({ openUntilMs: 0, nextPromptMs: 82 * HOUR_MS });
  });
});

describe('findNearbySpot', () => {
  const riva = { lat: 45.88, lon: 10.85 };
  const torbole = { lat: 45.87, lon: 10.87 };

  it('returns the nearer of two spots in range', () => {
    expect(findNearbySpot([riva, torbole], { lat: 45.87, lon: 10.865 })).toBe(torbole);
  });

  it.each([
    [2.7, 10.905, torbole],
    [3.5, 10.915, undefined],
  ])('applies the 3 km radius at %d km to the east', (_distanceKm, lon, expectedSpot) => {
    expect(findNearbySpot([torbole], { lat: 45.87, lon })).toBe(expectedSpot);
  });
});
