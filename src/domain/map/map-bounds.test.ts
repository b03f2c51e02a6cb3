import { expect, it } from 'vitest';

import { createBounds, getBoundsCenter, getCircleBounds, getEnclosingBounds } from './map-bounds';

it('encloses positions with a margin of a quarter of their span', () => {
  const bounds = getEnclosingBounds([
    { lat: 44, lon: 8 },
    { lat: 48, lon: 16 },
  ]);

  expect(bounds).toEqual({ south: 43, west: 6, north: 49, east: 18 });
});

it('shows the surroundings of a single position', () => {
  expect(getEnclosingBounds([{ lat: 46, lon: 11 }])).toEqual({
    south: 45.9,
    west: 10.9,
    north: 46.1,
    east: 11.1,
  });
});

it('has no bounds for no positions', () => {
  expect(getEnclosingBounds([])).toBeNull();
});

it('spans twice as many degrees of longitude as of latitude for a circle at 60° north', () => {
  const { north, east } = getCircleBounds({ lat: 60, lon: 10 }, 111.2);

  expect([north, east]).toEqual([61, expect.closeTo(12)]);
});

it('wraps an area that crosses the antimeridian', () => {
  expect(createBounds({ lat: 0, lon: 175 }, 2, 20)).toMatchObject({ west: 165, east: -175 });
});

it('finds the centre of an area that crosses the antimeridian', () => {
  expect(getBoundsCenter({ south: -1, west: 165, north: 1, east: -175 })).toEqual({
    lat: 0,
    lon: 175,
  });
});

it('limits an area that is larger than the world', () => {
  expect(createBounds({ lat: 10, lon: 10 }, 220, 400)).toEqual({
    south: -90,
    west: -180,
    north: 90,
    east: 180,
  });
});
