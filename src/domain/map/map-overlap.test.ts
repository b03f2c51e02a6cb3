import { expect, it } from 'vitest';

import { removeOverlappingBoxes } from './map-overlap';

function buildBox(x, y = 0) {
  return { x, y, width: 30, height: 30 };
}

it('keeps the earlier of two overlapping boxes', () => {
  expect(removeOverlappingBoxes([buildBox(29), buildBox(0)])).toEqual([buildBox(29)]);
});

it('keeps boxes that only touch', () => {
  expect(removeOverlappingBoxes([buildBox(0), buildBox(30), buildBox(0, 30)])).toHaveLength(3);
});

it('keeps a box that overlaps only a removed one', () => {
  expect(removeOverlappingBoxes([buildBox(0), buildBox(20), buildBox(40)])).toEqual([
    buildBox(0),
    buildBox(40),
  ]);
});
