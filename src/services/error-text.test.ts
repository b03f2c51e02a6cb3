import { expect, it } from 'vitest';

import { createTranslator } from '../../test/translator';
import { createNetworkError, createResponseError } from './api/api-error';
import { getErrorText } from './error-text';

it.each([
  ['no response', 'can’t be reached', createNetworkError(new TypeError('Network request failed'))],
  ['status 429', 'Slow down', createResponseError(429, { code: 'rate_limited' })],
  ['status 503', 'Our server has a problem', createResponseError(503, '')],
  ['a programming error', 'Something went wrong', new TypeError('spot is undefined')],
])('describes %s with "%s"', (_description, expectedText, error) => {
  expect(getErrorText(error, createTranslator('en'))).toContain(expectedText);
});
