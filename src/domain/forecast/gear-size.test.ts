import { describe, expect, it } from 'vitest';

import { suggestGearSize } from './gear-size';

function buildWindow(sport, minWindKt, maxWindKt = minWindKt) {
  return { sport, minWindKt, maxWindKt, isSafe: true };
}

describe('suggestGearSize', () => {
  it.each([
    ['windsurf', 16, 21, 4.8, 6.3],
    ['kitesurf', 14, 20, 8, 12],
    ['wingfoil', 12, 15, 5, 6],
    ['wingfoil', 18, 22, 4, 4.5],
  ])('gives a 75 kg %s user in %i to %i kt %d to %d m²', (sport, minKt, maxKt, minM2, maxM2) => {
    expect(suggestGearSize(buildWindow(sport, minKt, maxKt), 75)).toEqual({ minM2, maxM2 });
  });

  it('scales a wing with the body weight', () => {
    expect(suggestGearSize(buildWindow('wingfoil', 15), 90)).toEqual({ minM2: 6, maxM2: 6 });
  });

  it('clamps to the largest size that exists', () => {
    expect(suggestGearSize(buildWindow('kitesurf', 12), 140)).toEqual({ minM2: 17, maxM2: 17 });
  });

  it('clamps to the smallest size that exists', () => {
    expect(suggestGearSize(buildWindow('windsurf', 35), 40)).toEqual({ minM2: 2.5, maxM2: 2.5 });
  });

  it('suggests nothing for an unsafe window', () => {
    expect(suggestGearSize({ ...buildWindow('windsurf', 20), isSafe: false }, 75)).toBeNull();
  });

  it('suggests nothing without a body weight', () => {
    expect(suggestGearSize(buildWindow('windsurf', 20), null)).toBeNull();
  });
});
