import { expect, it } from 'vitest';

import { parseDecimalInput } from './decimal-input';

it.each([
  ['7,5', 7.5],
  ['7.5', 7.5],
  [' 12 ', 12],
  ['0', 0],
  [',5', 0.5],
  ['7,', 7],
  ['−0,3', -0.3],
])('parses "%s" as %d', (text, expected) => {
  expect(parseDecimalInput(text)).toBe(expected);
});

it.each(['', ' ', ',', 'abc', '1e2', '0x10', '7,5,1', '15-20', '1 5', '1,000'])(
  'rejects "%s"',
  (text) => {
    expect(parseDecimalInput(text)).toBeNull();
  },
);
