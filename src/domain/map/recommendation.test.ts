import { expect, it } from 'vitest';

import { getCircleBounds } from './map-bounds';
import { findMatchingRadiusKm, isRecommendationCurrent } from './recommendation';

it.each([
  [2, 25],
  [115, 100],
  [200, 250],
  [3000, 500],
])('matches a map that shows %d km around its centre to %d km', (visibleKm, expectedKm) => {
  expect(findMatchingRadiusKm(getCircleBounds({ lat: 46, lon: 11 }, visibleKm))).toBe(expectedKm);
});

it.each([
  ['a running window', '2027-07-15T15:00Z', '2027-07-15T12:00Z', true],
  ['an ended window', '2027-07-15T14:00Z', '2027-07-15T12:00Z', false],
  ['an expired forecast', '2027-07-15T15:00Z', '2027-07-13T13:00Z', false],
])('tells at 14:00 whether %s is current', (_case, end, updatedAt, expected) => {
  const nowMs = Date.parse('2027-07-15T14:00Z');

  expect(isRecommendationCurrent({ window: { end }, updatedAt }, nowMs)).toBe(expected);
});
