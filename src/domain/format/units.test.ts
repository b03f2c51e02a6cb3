import { expect, it } from 'vitest';

import { convertFromCelsius, convertFromKnots, convertToKnots } from './units';

it.each([
  [0.4, 0],
  [1, 1],
  [16.4, 4],
  [16.6, 5],
  [18, 5],
  [63.4, 11],
  [90, 12],
])('converts %d kt to Beaufort force %d', (speedKt, expectedForce) => {
  expect(convertFromKnots(speedKt, 'bft')).toBe(expectedForce);
});

it.each([
  [7.5, 'ms', 14.6],
  [37, 'kmh', 20],
  [5, 'bft', 19],
  [0, 'bft', 0],
  [12, 'bft', 64],
] as const)('converts %d %s to %d kt', (speed, unit, expectedKt) => {
  expect(convertToKnots(speed, unit)).toBeCloseTo(expectedKt, 1);
});

it('converts every Beaufort force to a speed of the same force', () => {
  const forces = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

  expect(forces.map((force) => convertFromKnots(convertToKnots(force, 'bft'), 'bft'))).toEqual(
    forces,
  );
});

it('converts 20 °C to 68 °F', () => {
  expect(convertFromCelsius(20, 'f')).toBe(68);
});
