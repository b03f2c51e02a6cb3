import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import { createGuest, createUser } from '../../../test/factories.ts';
import { createDailyWind, createForecast } from '../../../test/fake-weather.ts';
import { createSpot } from '../../../test/spot-factory.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { selectRows } from '../../db/database.ts';

const WINDOW_START = '2027-07-15T11:00:00.000Z';
const WINDOW_END = '2027-07-15T15:00:00.000Z';

const server = setUpTestServer();
let spot, user;

beforeEach(async () => {
  spot = await createSpot(server);
  user = await createUser(server);
  await createForecast(server, spot, createDailyWind(13, 17, { windKt: 22 }));
  server.clock.setTime(WINDOW_END);
});

const putRating = (body = {}, caller = user) =>
  server.api
    .put(`/spots/${spot.id}/ratings`)
    .set(caller.headers)
    .send({ sport: 'windsurf', windowStart: WINDOW_START, stars: 4, ...body });

async function fetchRatingList(caller = user) {
  const request = server.api.get(`/spots/${spot.id}/ratings?sport=windsurf`);
  return (await request.set(caller.headers).expect(200)).body;
}

describe('listing', () => {
  it('returns the windows that ended in the last 3 days, newest first', async () => {
    server.clock.setTime('2027-07-19T08:00:00Z');

    const { ratings } = await fetchRatingList();

    expect(ratings.map(({ window }) => window.date)).toEqual([
      '2027-07-18',
      '2027-07-17',
      '2027-07-16',
    ]);
  });

  it('returns a window that has not ended as the running one', async () => {
    server.clock.setTime('2027-07-15T14:59:00Z');

    expect(await fetchRatingList()).toMatchObject({
      ratings: [],
      runningWindow: { end: WINDOW_END },
    });
  });

  it('keeps a window as it was forecast after a refresh with other values', async () => {
    await createForecast(server, spot, createDailyWind(13, 17, { windKt: 16 }));

    expect((await fetchRatingList()).ratings).toMatchObject([{ window: { maxWindKt: 22 } }]);
  });

  it("returns the caller's stars", async () => {
    await putRating({ stars: 5 }).expect(200);

    expect((await fetchRatingList()).ratings).toMatchObject([{ stars: 5 }]);
  });

  it.each([
    ['a guest', createGuest],
    ['another user', () => createUser(server)],
  ])('returns no stars to %s', async (_name, createCaller) => {
    await putRating().expect(200);

    expect((await fetchRatingList(await createCaller())).ratings).toMatchObject([{ stars: null }]);
  });
});

describe('rating', () => {
  const selectStars = () => selectRows(server.database, 'SELECT stars FROM forecast_ratings');

  it('replaces the first rating with the second', async () => {
    await putRating({ stars: 2 }).expect(200);
    await putRating({ stars: 5 }).expect(200);

    expect(await selectStars()).toEqual([{ stars: 5 }]);
  });

  it('stores one of 20 concurrent ratings', async () => {
    await Promise.all(range(20).map(() => putRating({ stars: 3 }).expect(200)));

    expect(await selectStars()).toEqual([{ stars: 3 }]);
  });

  it("does not replace another user's rating", async () => {
    await putRating({ stars: 2 }).expect(200);
    await putRating({ stars: 5 }, await createUser(server)).expect(200);

    expect((await fetchRatingList()).ratings).toMatchObject([{ stars: 2 }]);
  });

  it('refuses a window that has not ended', async () => {
    server.clock.advanceTime(-1);

    expect((await putRating().expect(422)).body.code).toBe('window_not_ended');
  });

  it('refuses a time at which no window starts', async () => {
    const { body } = await putRating({ windowStart: '2027-07-15T12:00:00Z' }).expect(404);

    expect(body.code).toBe('window_not_found');
  });

  it.each(['0000-01-01T00:00:00+02:00', '9999-12-31T23:59:59-02:00'])(
    'rejects windowStart=%s and names the field',
    async (windowStart) => {
      const { body } = await putRating({ windowStart }).expect(400);

      expect(body.errors).toMatchObject([{ field: 'windowStart' }]);
    },
  );

  it.each([0, 6, 3.5, '4'])('rejects stars=%j and names the field', async (stars) => {
    const { body } = await putRating({ stars }).expect(400);

    expect(body.errors).toMatchObject([{ field: 'stars' }]);
  });

  it('refuses a guest', async () => {
    expect((await putRating({}, createGuest())).status).toBe(401);
  });
});
