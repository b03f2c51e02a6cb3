import { describe, expect, it } from 'vitest';

import { HOUR_MS } from '../time/time';
import { findOverlappingWindow, updateCheckInRecords } from './rating-prompt';

const formatHour = (hour) => new Date(hour * HOUR_MS).toISOString();

describe('updateCheckInRecords after a check-in at Torbole from 13 to 17', () => {
  function updateRecords(records, { hour, spotId, userId = 'nina' }) {
    const period = { startedAt: formatHour(hour), expiresAt: formatHour(hour + 4) };
    const checkIn = spotId ? { spotId, sport: 'windsurf', ...period } : null;
    return updateCheckInRecords(records, { userId, checkIn, nowMs: hour * HOUR_MS });
  }
  const records = updateRecords([], { hour: 13, spotId: 'torbole' });

  it.each([
    [15, 15],
    [20, 17],
  ])('without a check-in at %i ends the record at %i', (hour, expectedEndHour) => {
    expect(updateRecords(records, { hour })).toMatchObject([
      { isOpen: false, endMs: expectedEndHour * HOUR_MS },
    ]);
  });

  it('ends the record on a check-in at another spot', () => {
    expect(updateRecords(records, { hour: 15, spotId: 'malcesine' })).toMatchObject([
      { spotId: 'malcesine', isOpen: true },
      { spotId: 'torbole', isOpen: false },
    ]);
  });

  it('replaces the record on a check-in at the same spot', () => {
    expect(updateRecords(records, { hour: 15, spotId: 'torbole' })).toMatchObject([
      { startMs: 15 * HOUR_MS },
    ]);
  });

  it("leaves another user's record open", () => {
    expect(updateRecords(records, { hour: 15, userId: 'paolo' })).toEqual(records);
  });

  it('drops the record 2 days after its end', () => {
    expect(updateRecords(records, { hour: 17 + 48 })).toEqual([]);
  });
});

describe('findOverlappingWindow', () => {
  const morning = { start: formatHour(7), end: formatHour(11) };
  const afternoon = { start: formatHour(12), end: formatHour(17) };

  it('returns the window with the longest overlap', () => {
    const period = { startMs: 10 * HOUR_MS, endMs: 14 * HOUR_MS };

    expect(findOverlappingWindow([morning, afternoon], period)).toBe(afternoon);
  });

  it('returns none for a check-in between two windows', () => {
    const period = { startMs: 11 * HOUR_MS, endMs: 12 * HOUR_MS };

    expect(findOverlappingWindow([morning, afternoon], period)).toBeUndefined();
  });
});
