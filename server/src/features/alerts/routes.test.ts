import { describe, expect, it } from 'vitest';

import { createFollowedSpot, createSubscriber } from '../../../test/alert-factory.ts';
import { createGuest, createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { selectRows } from '../../db/database.ts';

const DEVICE_TOKEN = '6f1c2f0e-4b7a-4c55-9a53-0d8f6f6f1a01';

const server = setUpTestServer();

const selectDevices = () => selectRows(server.database, 'SELECT token FROM alert_devices');
const registerDevice = ({ headers }, token = DEVICE_TOKEN) =>
  server.api.put('/me/alerts/device').set(headers).send({ token });

describe('device registration', () => {
  it('stores a repeated registration once', async () => {
    const user = await createUser(server);

    await registerDevice(user).expect(204);
    await registerDevice(user).expect(204);

    expect(await selectDevices()).toEqual([{ token: DEVICE_TOKEN }]);
  });

  it('refuses a guest', async () => {
    const response = await registerDevice(createGuest());

    expect(response.status).toBe(401);
  });

  it('refuses a token that is not a UUID', async () => {
    const response = await registerDevice(await createUser(server), 'my-phone');

    expect(response.body.errors).toMatchObject([{ field: 'token' }]);
  });

  it('refuses the claim of a device that is not registered', async () => {
    const user = await createUser(server);

    const response = await server.api.post('/me/alerts/claims').set(user.headers).expect(409);

    expect(response.body.code).toBe('device_not_registered');
  });

  it.each([
    ['unregistration', 'delete', '/me/alerts/device'],
    ['sign-out', 'post', '/auth/sign-out'],
    ['data deletion', 'delete', '/me'],
  ])('ends at %s', async (_name, method, path) => {
    const { device } = await createSubscriber(server);

    await server.api[method](path).set(device.headers).expect(204);

    expect(await selectDevices()).toEqual([]);
  });
});

describe('PUT /me/alerts/grade', () => {
  it("changes only the caller's follows that have alerts", async () => {
    const user = await createUser(server);
    await createFollowedSpot(server, user, { alertMinGrade: 'good' });
    await createFollowedSpot(server, user, { alertMinGrade: null });
    await createFollowedSpot(server, await createUser(server), { alertMinGrade: 'fair' });

    await server.api.put('/me/alerts/grade').set(user.headers).send({ alertMinGrade: 'epic' });

    const sql = 'SELECT alert_min_grade AS grade FROM follows ORDER BY id';
    const rows = await selectRows(server.database, sql);
    expect(rows.map(({ grade }) => grade)).toEqual(['epic', null, 'fair']);
  });
});
