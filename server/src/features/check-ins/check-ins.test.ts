import { randomUUID } from 'node:crypto';

import { maxBy, range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import { connectEventClient } from '../../../test/event-client.ts';
import { createGuest, createUser } from '../../../test/factories.ts';
import { createSpot } from '../../../test/spot-factory.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { selectRows } from '../../db/database.ts';
import { HOUR_MS } from '../../domain/time.ts';
import { expireCheckInsJob } from './jobs.ts';
import { selectCheckInCounts } from './queries.ts';

const server = setUpTestServer();
let spot, user, client;

beforeEach(async () => {
  spot = await createSpot(server, { name: 'Torbole' });
  user = await createUser(server);
  client = await connectEventClient(server);
  await client.subscribeToSpots('occupancy', spot.id);
});

const putCheckIn = (caller, body = {}) =>
  server.api
    .put('/me/check-in')
    .set(caller.headers)
    .send({ spotId: spot.id, sport: 'windsurf', ...body });
const deleteCheckIn = (caller) => server.api.delete('/me/check-in').set(caller.headers);
const fetchCheckIn = (caller) => server.api.get('/me/check-in').set(caller.headers);
const fetchOccupancy = async () => (await server.api.get(`/spots/${spot.id}/occupancy`)).body;
const collectPublishedCounts = async () =>
  (await client.collectEvents('occupancy')).map(({ checkInCount }) => checkInCount);

describe('checking in', () => {
  it('shows counts by sport and no user to a guest', async () => {
    await putCheckIn(user, { sport: 'windsurf' }).expect(200);
    await putCheckIn(await createUser(server), { sport: 'wingfoil' }).expect(200);

    expect(await fetchOccupancy()).toEqual({
      spotId: spot.id,
      checkInCount: 2,
      countsBySport: { windsurf: 1, kitesurf: 0, wingfoil: 1 },
      revision: 2,
    });
  });

  it('returns the current check-in with its expiry time', async () => {
    await putCheckIn(user).expect(200);

    expect((await fetchCheckIn(user)).body.checkIn).toMatchObject({
      spotName: 'Torbole',
      startedAt: '2027-07-15T08:00:00.000Z',
      expiresAt: '2027-07-15T12:00:00.000Z',
    });
  });

  it('lowers the count of the previous spot', async () => {
    await putCheckIn(user).expect(200);

    await putCheckIn(user, { spotId: (await createSpot(server)).id }).expect(200);

    expect(await collectPublishedCounts()).toEqual([1, 0]);
  });

  it('leaves one open check-in after 20 concurrent requests for two spots', async () => {
    const spotIds = [spot.id, (await createSpot(server)).id];

    await Promise.all(
      range(20).map((index) => putCheckIn(user, { spotId: spotIds[index % 2] }).expect(200)),
    );

    const counts = await selectCheckInCounts(server.database, spotIds, server.clock.getTime());
    expect([...counts.values()]).toEqual([1]);
  });

  it('publishes the final count with the highest revision when 20 users arrive', async () => {
    const users = await Promise.all(range(20).map(() => createUser(server)));

    await Promise.all(users.map((caller) => putCheckIn(caller).expect(200)));

    const events = await client.collectEvents('occupancy');
    expect(maxBy(events, ({ revision }) => revision).checkInCount).toBe(20);
  });

  it('rejects an unknown sport and names the field', async () => {
    const { body } = await putCheckIn(user, { sport: 'sailing' }).expect(400);

    expect(body.errors).toMatchObject([{ field: 'sport' }]);
  });

  it('keeps the current check-in when the new spot is unknown', async () => {
    await putCheckIn(user).expect(200);

    await putCheckIn(user, { spotId: randomUUID() }).expect(404);

    expect((await fetchOccupancy()).checkInCount).toBe(1);
  });

  it.each(Object.entries({ putCheckIn, deleteCheckIn, fetchCheckIn }))(
    'refuses %s to a guest',
    async (_name, callRoute) => {
      expect((await callRoute(createGuest())).status).toBe(401);
    },
  );
});

describe('checking out', () => {
  beforeEach(async () => {
    await putCheckIn(user).expect(200);
  });

  it('publishes the lower count once for a repeated request', async () => {
    await deleteCheckIn(user).expect(204);
    await deleteCheckIn(user).expect(204);

    expect(await collectPublishedCounts()).toEqual([1, 0]);
  });

  it("does not end another user's check-in", async () => {
    await deleteCheckIn(await createUser(server)).expect(204);

    expect((await fetchOccupancy()).checkInCount).toBe(1);
  });
});

describe('expiry', () => {
  beforeEach(async () => {
    await putCheckIn(user).expect(200);
  });

  it.each([
    [4 * HOUR_MS - 1, 1],
    [4 * HOUR_MS, 0],
  ])('after %i ms counts %i before the job has run', async (elapsedMs, expectedCount) => {
    server.clock.advanceTime(elapsedMs);

    expect((await fetchOccupancy()).checkInCount).toBe(expectedCount);
  });

  it('returns no current check-in after 4 hours', async () => {
    server.clock.advanceTime(4 * HOUR_MS);

    expect((await fetchCheckIn(user)).body).toEqual({ checkIn: null });
  });

  it('restarts the 4 hours with a new check-in at the same spot', async () => {
    server.clock.advanceTime(3 * HOUR_MS);
    await putCheckIn(user).expect(200);
    server.clock.advanceTime(3 * HOUR_MS);

    await server.runJob(expireCheckInsJob);

    expect((await fetchOccupancy()).checkInCount).toBe(1);
  });

  it('publishes the lower count once when the job runs twice', async () => {
    server.clock.advanceTime(4 * HOUR_MS);

    await server.runJob(expireCheckInsJob);
    await server.runJob(expireCheckInsJob);

    expect(await collectPublishedCounts()).toEqual([1, 0]);
  });

  it('deletes a check-in a day after its end', async () => {
    server.clock.advanceTime(28 * HOUR_MS + 1);

    await server.runJob(expireCheckInsJob);

    expect(await selectRows(server.database, 'SELECT id FROM check_ins')).toEqual([]);
  });
});
