import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { expect, it, vi } from 'vitest';

import { createUser } from '../../../test/factories.ts';
import { createSpot } from '../../../test/spot-factory.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { selectRow } from '../../db/database.ts';

const server = setUpTestServer();

function postActivation(spot, user) {
  return server.api.post(`/spots/${spot.id}/activation`).set(user.headers);
}

async function getForecast(spot) {
  const response = await server.api.get(`/spots/${spot.id}/forecast?sport=windsurf`).expect(200);
  return response.body;
}

it('records who added the spot and when', async () => {
  const spot = await createSpot(server, { status: 'catalogue' });
  const user = await createUser(server);

  await postActivation(spot, user).expect(200);

  expect(await selectRow(server.database, 'SELECT created_by, added_at FROM spots')).toEqual({
    created_by: user.id,
    added_at: server.clock.getTime(),
  });
});

it('computes the first forecast without a job run', async () => {
  const spot = await createSpot(server, { status: 'catalogue' });

  await postActivation(spot, await createUser(server)).expect(200);
  await server.backgroundTasks.waitForTasks();

  expect((await getForecast(spot)).days).toHaveLength(7);
});

it('reports the spot as estimating while the weather server stalls', async () => {
  vi.spyOn(server.weather, 'fetchModelHours').mockImplementation(({ signal }) =>
    once(signal, 'abort'),
  );
  const spot = await createSpot(server, { status: 'catalogue' });
  await getForecast(spot);

  const response = await postActivation(spot, await createUser(server)).expect(200);

  expect(response.body.status).toBe('estimating');
  expect((await getForecast(spot)).spot.status).toBe('estimating');
});

it('starts one computation for concurrent requests', async () => {
  const fetchModelHours = vi.spyOn(server.weather, 'fetchModelHours');
  const spot = await createSpot(server, { status: 'catalogue' });
  const user = await createUser(server);

  await Promise.all(Array.from({ length: 8 }, () => postActivation(spot, user).expect(200)));
  await server.backgroundTasks.waitForTasks();

  expect(fetchModelHours).toHaveBeenCalledOnce();
});

it.each(['estimating', 'learning', 'ready'])(
  'leaves a spot with status %s unchanged',
  async (status) => {
    const spot = await createSpot(server, { status });

    const response = await postActivation(spot, await createUser(server)).expect(200);

    expect(response.body).toEqual(spot);
  },
);

it('refuses a guest', async () => {
  const spot = await createSpot(server, { status: 'catalogue' });

  const response = await server.api.post(`/spots/${spot.id}/activation`);

  expect(response.status).toBe(401);
});

it('answers 404 for an unknown spot', async () => {
  const response = await postActivation({ id: randomUUID() }, await createUser(server));

  expect(response.body).toMatchObject({ status: 404, code: 'spot_not_found' });
});
