import { randomUUID } from 'node:crypto';

import { countBy, range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import { createGuest, createUser } from '../../../test/factories.ts';
import { fetchForecast } from '../../../test/fake-weather.ts';
import { createReports } from '../../../test/report-factory.ts';
import { createSpot } from '../../../test/spot-factory.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { HOUR_MS } from '../../domain/time.ts';
import { countSpotReports } from './queries.ts';

const server = setUpTestServer();
let spot, user;

beforeEach(async () => {
  spot = await createSpot(server);
  user = await createUser(server);
});

const postReport = (body = {}, caller = user) =>
  server.api
    .post(`/spots/${spot.id}/reports`)
    .set(caller.headers)
    .send({ id: randomUUID(), time: server.clock.getTime(), windKt: 18, ...body });

describe('input', () => {
  it('stores every field', async () => {
    const fields = { windKt: 14.6, gustKt: 20, dirDeg: 180, note: "<b>'Ora'</b> 🏄" };
    await postReport({ ...fields, source: 'prompted' }).expect(201);

    const { body } = await server.api.get(`/spots/${spot.id}/reports`);

    expect(body.reports).toMatchObject([{ ...fields, source: 'prompted' }]);
  });

  it.each([
    [{}, { gustKt: null, dirDeg: null, note: '', source: 'voluntary' }],
    [{ windKt: 0 }, { windKt: 0 }],
    [{ windKt: 70, gustKt: 100 }, { windKt: 70 }],
    [{ dirDeg: 360 }, { dirDeg: 0 }],
    [{ note: ' Choppy\n' }, { note: 'Choppy' }],
    [{ time: '2027-07-15T10:30:00+02:00' }, { time: '2027-07-15T08:30:00.000Z' }],
  ])('accepts %j as %j', async (input, expected) => {
    expect((await postReport(input).expect(201)).body).toMatchObject(expected);
  });

  it.each([
    ['id', '1'],
    ['time', 'yesterday'],
    ['windKt', null],
    ['windKt', ''],
    ['windKt', -1],
    ['windKt', 70.1],
    ['gustKt', 17.9],
    ['gustKt', 100.1],
    ['dirDeg', 361],
    ['source', 'station'],
  ])('rejects %s=%j and names the field', async (field, value) => {
    const { body } = await postReport({ windKt: 18, [field]: value }).expect(400);

    expect(body.errors).toMatchObject([{ field }]);
  });

  it('rejects a note of 281 characters', async () => {
    const { body } = await postReport({ note: 'a'.repeat(281) }).expect(400);

    expect(body.errors).toMatchObject([{ field: 'note' }]);
  });

  it('refuses a guest', async () => {
    expect((await postReport({}, createGuest())).status).toBe(401);
  });

  it('refuses an unknown spot', async () => {
    spot = { id: randomUUID() };

    expect((await postReport().expect(404)).body.code).toBe('spot_not_found');
  });
});

describe('time limit at 08:00 UTC', () => {
  it.each(['2027-07-15T05:00:00Z', '2027-07-15T11:00:00Z'])('accepts %s', async (time) => {
    expect((await postReport({ time })).status).toBe(201);
  });

  it.each([
    ['2027-07-15T04:59:59.999Z', 'report_too_old'],
    ['2027-07-15T11:00:00.001Z', 'report_in_future'],
  ])('rejects %s as %s', async (time, expectedCode) => {
    expect((await postReport({ time }).expect(422)).body.code).toBe(expectedCode);
  });
});

describe('daily limit', () => {
  it('accepts 10 of 20 concurrent reports', async () => {
    const responses = await Promise.all(range(20).map(() => postReport()));

    expect(countBy(responses, ({ body, status }) => body.code ?? status)).toEqual({
      201: 10,
      report_limit_reached: 10,
    });
  });

  it.each([
    ['2027-07-15T20:59:00Z', 429],
    ['2027-07-15T21:00:00Z', 201],
  ])('ends at midnight in Athens: a report of %s gets %i', async (time, expectedStatus) => {
    spot = await createSpot(server, { timeZone: 'Europe/Athens' });
    await createReports(server, 10, { spotId: spot.id, userId: user.id });
    server.clock.setTime('2027-07-15T21:30:00Z');

    expect((await postReport({ time })).status).toBe(expectedStatus);
  });

  it('does not count reports at another spot', async () => {
    await createReports(server, 10, { spotId: (await createSpot(server)).id, userId: user.id });

    expect((await postReport()).status).toBe(201);
  });

  it("does not count another user's reports", async () => {
    await createReports(server, 10, { spotId: spot.id, userId: (await createUser(server)).id });

    expect((await postReport()).status).toBe(201);
  });
});

describe('retry', () => {
  const report = { id: randomUUID(), time: '2027-07-15T08:00:00.000Z' };

  it('stores 20 concurrent copies once', async () => {
    await Promise.all(range(20).map(() => postReport(report).expect(201)));

    expect(await countSpotReports(server.database, spot.id)).toBe(1);
  });

  it('returns the stored report after 4 hours', async () => {
    await postReport(report).expect(201);
    server.clock.advanceTime(4 * HOUR_MS);

    expect((await postReport(report).expect(201)).body).toMatchObject(report);
  });

  it('returns the stored report at the daily limit', async () => {
    const [id] = await createReports(server, 10, { spotId: spot.id, userId: user.id });

    expect((await postReport({ id })).status).toBe(201);
  });

  it("refuses the id of another user's report", async () => {
    await postReport(report, await createUser(server)).expect(201);

    expect((await postReport(report).expect(409)).body.code).toBe('report_id_conflict');
  });

  it('refuses the id of a report at another spot', async () => {
    await postReport(report).expect(201);
    spot = await createSpot(server);

    expect((await postReport(report)).status).toBe(409);
  });
});

describe('spot status', () => {
  it.each([
    ['estimating', 19, 'estimating'],
    ['estimating', 20, 'learning'],
    ['ready', 20, 'ready'],
    ['catalogue', 20, 'catalogue'],
  ])('%s after report %i is %s in the forecast', async (status, reportCount, expectedStatus) => {
    spot = await createSpot(server, { status });
    await createReports(server, reportCount - 1, { spotId: spot.id });
    await fetchForecast(server, spot);

    await postReport().expect(201);

    expect(await fetchForecast(server, spot)).toMatchObject({
      spot: { status: expectedStatus },
      learning: { reportCount },
    });
  });

  it('becomes learning when 20 users report concurrently', async () => {
    spot = await createSpot(server, { status: 'estimating' });
    const users = await Promise.all(range(20).map(() => createUser(server)));

    await Promise.all(users.map((caller) => postReport({}, caller).expect(201)));

    expect((await fetchForecast(server, spot)).spot.status).toBe('learning');
  });
});
