import { QueryClient } from '@tanstack/react-query';
import { expect, it } from 'vitest';

import { storeOccupancy } from './use-occupancy';

function buildOccupancy(revision: number, checkInCount: number) {
  const countsBySport = { windsurf: checkInCount, kitesurf: 0, wingfoil: 0 };
  return { spotId: 'torbole', revision, checkInCount, countsBySport };
}

it.each([
  ['ignores a count with a lower revision', 8, 3],
  ['accepts a count with the same revision, as after an expiry', 9, 2],
])('%s', (_description, revision, expectedCount) => {
  const queryClient = new QueryClient();
  storeOccupancy(queryClient, buildOccupancy(9, 3));

  const { checkInCount } = storeOccupancy(queryClient, buildOccupancy(revision, 2));

  expect(checkInCount).toBe(expectedCount);
});
