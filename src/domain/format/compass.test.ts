import { expect, it } from 'vitest';

import { getCompassPoint } from './compass';

it.each([
  [0, 'n'],
  [11, 'n'],
  [12, 'nne'],
  [270, 'w'],
  [349, 'n'],
  [360, 'n'],
  [-90, 'w'],
])('maps %d° to %s', (directionDeg, expected) => {
  expect(getCompassPoint(directionDeg)).toBe(expected);
});
