import { expect, it } from 'vitest';

import { buildSeriesPaths } from './chart-layout';

it('interrupts a series at a missing value instead of drawing it as zero', () => {
  const points = [5, 5, null, 7, 7].map((y, x) => ({ x, y }));

  expect(buildSeriesPaths(points, 100).linePath).toBe('M0,5L1,5M3,7L4,7');
});
