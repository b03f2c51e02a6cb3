import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createUser } from '../../../test/factories.ts';
import { createSpot } from '../../../test/spot-factory.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { upsertAlertDevice } from '../alerts/device-queries.ts';

/** The order of two concurrent requests varies, so the test repeats them. */
const ATTEMPT_COUNT = 10;

const server = setUpTestServer();

it('answers an activation during the deletion of its user with 200 or 401', async () => {
  for (let attempt = 0; attempt < ATTEMPT_COUNT; attempt++) {
    const { headers } = await createUser(server);
    const spot = await createSpot(server, { status: 'catalogue' });

    const [, activation] = await Promise.all([
      server.api.delete('/me').set(headers),
      server.api
        .get('/health')
        .then(() => server.api.post(`/spots/${spot.id}/activation`).set(headers)),
    ]);

    expect([200, 401]).toContain(activation.status);
  }
});

it('skips the alert device of a session that was deleted after authentication', async () => {
  const registration = upsertAlertDevice(server.database, randomUUID(), randomUUID());

  await expect(registration).resolves.toBeUndefined();
});
