import { expect, it } from 'vitest';

import { fitCamera, getVisibleBounds, panCamera, zoomCamera } from './camera';

const size = { width: 400, height: 400 };
const camera = fitCamera({ south: 45, west: 8, north: 46, east: 12 }, size);

it('fits the longer side of the bounds', () => {
  expect(getVisibleBounds(camera, size)).toMatchObject({
    west: expect.closeTo(8),
    east: expect.closeTo(12),
  });
});

it('moves west when the map is dragged to the right', () => {
  expect(panCamera(camera, { x: 100, y: 0 }).center.lon).toBeCloseTo(9);
});

it('halves the visible width when zoomed in by 2', () => {
  expect(getVisibleBounds(zoomCamera(camera, 2), size)).toMatchObject({
    west: expect.closeTo(9),
    east: expect.closeTo(11),
  });
});
