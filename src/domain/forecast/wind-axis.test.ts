import { describe, expect, it } from 'vitest';

import { convertFromKnots } from '../format/units';
import { buildWindAxis } from './wind-axis';

describe('buildWindAxis', () => {
  it.each([
    [0, 30],
    [30, 30],
    [30.1, 40],
    [57, 60],
  ])('contains a peak of %d kt with a top of %i kt', (peakKt, expectedKt) => {
    expect(buildWindAxis(peakKt, 'kt').topKt).toBe(expectedKt);
  });

  it.each([
    ['kt', [0, 10, 20, 30]],
    ['kmh', [0, 20, 40]],
    ['ms', [0, 5, 10, 15]],
    ['bft', [0, 2, 4, 6]],
  ])('has ticks in %s at %j', (unit, expected) => {
    const { ticksKt } = buildWindAxis(25, unit);

    expect(ticksKt.map((tickKt) => Math.round(convertFromKnots(tickKt, unit)))).toEqual(expected);
  });
});
