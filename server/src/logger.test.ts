import { describe, expect, it } from 'vitest';

import { createLogger } from './logger.ts';

function logError(error) {
  const lines = [];
  createLogger('info', { write: (line) => lines.push(line) }).error({ err: error }, 'Failed');
  return lines.join();
}

describe('createLogger', () => {
  it('redacts an e-mail address in the message of a cause', () => {
    const cause = new Error('550 <nina@example.com> rejected');

    expect(logError(new Error('Mail failed', { cause }))).toContain('550 <[redacted]> rejected');
  });

  it('omits the statement of a database error', () => {
    const error = Object.assign(new Error('Query failed'), { sql: "SELECT 'private text'" });

    expect(logError(error)).not.toContain('private text');
  });
});
