import { expect, it } from 'vitest';

import { tideRangeSchema } from './schemas.ts';

it.each([
  { fault: 'reversed bounds', range: { minM: 3, maxM: 2 }, expectedField: 'maxM' },
  { fault: 'a height in centimetres', range: { minM: 250, maxM: null }, expectedField: 'minM' },
])('rejects $fault and names $expectedField', ({ range, expectedField }) => {
  expect(tideRangeSchema.safeParse(range).error.issues).toMatchObject([{ path: [expectedField] }]);
});
