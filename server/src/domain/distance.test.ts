import { expect, it } from 'vitest';

import { computeDistanceKm } from './distance.ts';

it.each([
  ['one degree of latitude', { lat: 54, lon: 11 }, { lat: 55, lon: 11 }, 111.2],
  ['one degree of longitude at 60° N', { lat: 60, lon: 11 }, { lat: 60, lon: 12 }, 55.6],
  ['one degree across the antimeridian', { lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }, 111.2],
  ['the antipode', { lat: 12, lon: 0 }, { lat: -12, lon: 180 }, 20_015.1],
])('computes the distance for %s', (_title, from, to, expectedKm) => {
  expect(computeDistanceKm(from, to)).toBeCloseTo(expectedKm, 1);
});
