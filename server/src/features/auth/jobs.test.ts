import { describe, expect, it } from 'vitest';

import { createUser } from '../../../test/factories.ts';
import { createSilentMailClient, requestCode } from '../../../test/sign-in.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { selectRow } from '../../db/database.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time.ts';
import { pruneSignInDataJob } from './jobs.ts';

const server = setUpTestServer(() => ({ mail: createSilentMailClient() }));

function countRows() {
  return selectRow(
    server.database,
    `SELECT
       (SELECT COUNT(*) FROM sign_in_codes) AS codes,
       (SELECT COUNT(*) FROM sign_in_nonces) AS nonces,
       (SELECT COUNT(*) FROM rate_limits) AS rateLimits,
       (SELECT COUNT(*) FROM sessions) AS sessions`,
  );
}

describe('pruneSignInDataJob', () => {
  it.each([
    ['9 minutes', 9 * MINUTE_MS, { codes: 1, nonces: 1, rateLimits: 4, sessions: 1 }],
    ['1 hour', HOUR_MS, { codes: 0, nonces: 0, rateLimits: 1, sessions: 1 }],
    ['180 days', 180 * DAY_MS, { codes: 0, nonces: 0, rateLimits: 0, sessions: 0 }],
  ])('keeps only the unexpired rows after %s', async (_title, elapsedMs, expectedRowCounts) => {
    await createUser(server);
    await requestCode(server, 'nina@example.com');
    await server.api.post('/auth/nonce');
    server.clock.advanceTime(elapsedMs);

    await server.runJob(pruneSignInDataJob);

    expect(await countRows()).toEqual(expectedRowCounts);
  });
});
