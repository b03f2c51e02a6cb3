import { describe, expect, it } from 'vitest';

import { rankPromotedWindows } from './promotion.ts';

const NOW_MS = Date.parse('2027-07-15T08:00:00Z');

function buildWindow({ day, ...values }) {
  const times = { start: `2027-07-${day}T11:00:00Z`, end: `2027-07-${day}T15:00:00Z` };
  return { ...times, isSafe: true, tideFit: null, ...values };
}

function rankScores(...windows) {
  return rankPromotedWindows(windows.map(buildWindow), NOW_MS).map(({ score }) => score);
}

describe('rankPromotedWindows', () => {
  it('promotes a great window today before an epic one in two days', () => {
    expect(rankScores({ day: 17, score: 90 }, { day: 15, score: 75 })).toEqual([75, 90]);
  });

  it('promotes an epic window in two days instead of a fair one today', () => {
    expect(rankScores({ day: 17, score: 90 }, { day: 15, score: 30 })).toEqual([90]);
  });

  it('omits an unsafe window', () => {
    expect(rankScores({ day: 15, score: 39, isSafe: false })).toEqual([]);
  });

  it('omits a window that is wholly outside the usable tide range', () => {
    expect(rankScores({ day: 15, score: 90, tideFit: 0 })).toEqual([]);
  });

  it('omits a window that has ended', () => {
    expect(rankScores({ day: 14, score: 90 })).toEqual([]);
  });

  it('prefers a window inside the usable tide range', () => {
    expect(rankScores({ day: 15, score: 80, tideFit: 0.25 }, { day: 15, score: 60 })).toEqual([60]);
  });
});
