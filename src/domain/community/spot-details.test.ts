import { expect, it } from 'vitest';

import { findDetailErrors, parseDetailInput } from './spot-details';

it.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  [' 1,25 m ', 1.25],
  ['0', 0],
  ['', null],
])('reads the height "%s" as %s', (text, expectedM) => {
  const input = { minM: text, maxM: '3' };

  expect(findDetailErrors(input)).toBeNull();
  expect(parseDetailInput(input)).toEqual({ minM: expectedM, maxM: 3 });
});

it.each(['150', '-2', 'high', '1,2,3', '5 cm', 'm'])('rejects the height "%s"', (text) => {
  expect(findDetailErrors({ minM: text, maxM: '' })).toEqual({ minM: 'invalidHeight' });
});

it('rejects an upper bound that equals the lower one', () => {
  expect(findDetailErrors({ minM: '2', maxM: '2,0' })).toEqual({ maxM: 'invertedRange' });
});

it.each([
  [500, null],
  [501, { text: 'tooLong' }],
])('checks a text of %d characters against the limit', (length, expectedErrors) => {
  expect(findDetailErrors('x'.repeat(length))).toEqual(expectedErrors);
});
