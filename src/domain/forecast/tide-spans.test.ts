import { describe, expect, it } from 'vitest';

import { HOUR_MS } from '../time/time';
import { findUsableTideSpans } from './tide-spans';

function findUsableHours(hourlyHeightsM, range) {
  const points = hourlyHeightsM.map((heightM, hour) => ({ timeMs: hour * HOUR_MS, heightM }));
  const spans = findUsableTideSpans(points, { minM: null, maxM: null, ...range });
  return spans.map(({ startMs, endMs }) => `${startMs / HOUR_MS}-${endMs / HOUR_MS}`);
}

describe('findUsableTideSpans', () => {
  it('interpolates the times at which the tide passes the minimum', () => {
    expect(findUsableHours([1, 2, 3, 2, 1], { minM: 1.5 })).toEqual(['0.5-3.5']);
  });

  it('splits the span around a high water above the maximum', () => {
    expect(findUsableHours([1, 2, 3, 2, 1], { minM: 1.5, maxM: 2.5 })).toEqual([
      '0.5-1.5',
      '2.5-3.5',
    ]);
  });

  it('finds nothing when the tide stays below the minimum', () => {
    expect(findUsableHours([1, 2, 1], { minM: 2.5 })).toEqual([]);
  });

  it('finds nothing without heights', () => {
    expect(findUsableHours([], { minM: 1 })).toEqual([]);
  });
});
