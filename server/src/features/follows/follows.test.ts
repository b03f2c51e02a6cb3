import { randomUUID } from 'node:crypto';

import { countBy, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { createGuest, createUser, insertRow } from '../../../test/factories.ts';
import { createDailyWind, createForecast } from '../../../test/fake-weather.ts';
import { createSpot } from '../../../test/spot-factory.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { mergeGuestFollows } from './queries.ts';

const server = setUpTestServer();

function putFollow(caller, spot, body = {}) {
  return server.api.put(`/follows/${spot.id}`).set(caller.headers).send(body);
}

async function followNewSpots(caller, names) {
  const spots = [];
  for (const name of names) {
    spots.push(await createSpot(server, { name }));
    await putFollow(caller, spots.at(-1)).expect(204);
  }
  return spots;
}

async function getFollowList(caller) {
  const response = await server.api.get('/follows?sport=windsurf').set(caller.headers).expect(200);
  return response.body;
}

async function getFollowedNames(caller) {
  return (await getFollowList(caller)).follows.map(({ spot }) => spot.name);
}

describe.each([
  ['guest', () => createGuest()],
  ['free user', () => createUser(server)],
])('the follow limit of a %s', (_name, createCaller) => {
  it('refuses and does not store a fourth follow', async () => {
    const caller = await createCaller();
    await followNewSpots(caller, ['A', 'B', 'C']);

    const response = await putFollow(caller, await createSpot(server, { name: 'D' }));

    expect(response.body).toMatchObject({ status: 403, code: 'follow_limit_reached' });
    expect(await getFollowedNames(caller)).toEqual(['A', 'B', 'C']);
  });

  it('accepts a repeated follow at the limit', async () => {
    const caller = await createCaller();
    const [spot] = await followNewSpots(caller, ['A', 'B', 'C']);

    expect((await putFollow(caller, spot)).status).toBe(204);
  });

  it('holds under 20 concurrent requests', async () => {
    const caller = await createCaller();
    const spots = await Promise.all(range(20).map(() => createSpot(server)));

    const responses = await Promise.all(spots.map((spot) => putFollow(caller, spot)));

    expect(countBy(responses, ({ status }) => status)).toEqual({ 204: 3, 403: 17 });
  });
});

describe('PUT /follows/{spotId}', () => {
  it('lets a Pro user follow a fourth spot', async () => {
    const user = await createUser(server, { isPro: true });

    await followNewSpots(user, ['A', 'B', 'C', 'D']);

    expect(await getFollowedNames(user)).toEqual(['A', 'B', 'C', 'D']);
  });

  it('refuses a caller without a token or device id', async () => {
    expect((await putFollow({ headers: {} }, await createSpot(server))).status).toBe(401);
  });

  it('refuses an unknown spot', async () => {
    expect((await putFollow(createGuest(), { id: randomUUID() })).body.code).toBe('spot_not_found');
  });

  it('refuses an alert grade from a guest', async () => {
    const response = await putFollow(createGuest(), await createSpot(server), {
      alertMinGrade: 'good',
    });

    expect(response.status).toBe(401);
  });

  it.each([
    [{}, 'great'],
    [{ alertMinGrade: null }, null],
  ])('with the body %j changes the alert grade from great to %s', async (body, expectedGrade) => {
    const [user, spot] = [await createUser(server), await createSpot(server)];
    await putFollow(user, spot, { alertMinGrade: 'great' });

    await putFollow(user, spot, body);

    expect((await getFollowList(user)).follows[0].alertMinGrade).toBe(expectedGrade);
  });
});

describe('DELETE /follows/{spotId}', () => {
  it('removes the follow', async () => {
    const guest = createGuest();
    const [spot] = await followNewSpots(guest, ['A', 'B']);

    await server.api.delete(`/follows/${spot.id}`).set(guest.headers);

    expect(await getFollowedNames(guest)).toEqual(['B']);
  });

  it("keeps another user's follow", async () => {
    const [user, otherUser] = [await createUser(server), await createUser(server)];
    const [spot] = await followNewSpots(user, ['A']);

    await server.api.delete(`/follows/${spot.id}`).set(otherUser.headers);

    expect(await getFollowedNames(user)).toEqual(['A']);
  });
});

describe('GET /follows', () => {
  it('returns seven days with grade and peak wind', async () => {
    const guest = createGuest();
    const [spot] = await followNewSpots(guest, ['A']);
    await createForecast(server, spot, createDailyWind(13, 17, { windKt: 16, gustKt: 20 }));

    const [{ days }] = (await getFollowList(guest)).follows;

    expect(days).toMatchObject(Array(7).fill({ bestGrade: 'good', peakWindKt: 16 }));
  });

  it('promotes the best window across the spots', async () => {
    const guest = createGuest();
    const [goodSpot, epicSpot] = await followNewSpots(guest, ['A', 'B']);
    await createForecast(server, goodSpot, createDailyWind(13, 17, { windKt: 16, gustKt: 20 }));
    await createForecast(server, epicSpot, createDailyWind(13, 17, { windKt: 23, gustKt: 27 }));

    const { promotedWindows } = await getFollowList(guest);

    expect(promotedWindows[0]).toMatchObject({ spotId: epicSpot.id, date: '2027-07-15' });
  });

  it.each([
    ['before', '2027-07-15T13:00:00Z'],
    ['after', '2027-07-15T11:00:00Z'],
  ])('does not promote a window whose usable tide ended %s the refresh', async (_, refreshTime) => {
    const guest = createGuest();
    const spot = await createSpot(server, { slug: 'cuxhaven-sahlenburg', isTidal: true });
    const revision = { field: 'tide', value: '{"minM":2.8,"maxM":null}', editedAt: new Date(0) };
    await insertRow(server, 'spot_detail_revisions', { spotId: spot.id, ...revision });
    await putFollow(guest, spot);
    server.clock.setTime(refreshTime);
    await createForecast(server, spot, ({ date, hour }) => ({
      windKt: date === '2027-07-15' && hour < 16 ? 22 : 5,
    }));

    server.clock.setTime('2027-07-15T13:00:00Z');

    expect((await getFollowList(guest)).promotedWindows).toEqual([]);
  });

  it('counts open check-ins', async () => {
    const user = await createUser(server);
    const [spot] = await followNewSpots(user, ['A']);

    await server.api
      .put('/me/check-in')
      .set(user.headers)
      .send({ spotId: spot.id, sport: 'wingfoil' });

    expect((await getFollowList(user)).follows[0].checkInCount).toBe(1);
  });
});

describe('mergeGuestFollows', () => {
  it('keeps the three oldest follows active and locks the rest', async () => {
    const [guest, user] = [createGuest(), await createUser(server)];
    await followNewSpots(guest, ['A']);
    await followNewSpots(user, ['B', 'C', 'D']);

    await mergeGuestFollows(server.database, { deviceId: guest.deviceId, userId: user.id });

    const { follows } = await getFollowList(user);
    const isLockedByName = Object.fromEntries(
      follows.map(({ spot, isLocked }) => [spot.name, isLocked]),
    );
    expect(isLockedByName).toEqual({ A: false, B: false, C: false, D: true });
  });

  it("keeps the account's alert grade for a spot that both follow", async () => {
    const [guest, user] = [createGuest(), await createUser(server)];
    const [spot] = await followNewSpots(guest, ['A']);
    await putFollow(user, spot, { alertMinGrade: 'epic' });

    await mergeGuestFollows(server.database, { deviceId: guest.deviceId, userId: user.id });

    expect((await getFollowList(user)).follows).toMatchObject([{ alertMinGrade: 'epic' }]);
  });
});
