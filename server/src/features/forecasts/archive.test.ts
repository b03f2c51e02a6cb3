import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { insertRow } from '../../../test/factories.ts';
import { createDailyWind, createForecast } from '../../../test/fake-weather.ts';
import { buildModelValues, getBerlinTimeMs } from '../../../test/forecast-builders.ts';
import { createSpot } from '../../../test/spot-factory.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { insertArchivedModelHours, selectArchivedModelHours } from './archive-queries.ts';
import { pruneForecastsJob } from './jobs.ts';
import { selectSessionWindows } from './window-queries.ts';

const server = setUpTestServer();

async function refreshAt(time, spot, windKt) {
  server.clock.setTime(time);
  await createForecast(server, spot, () => ({ windKt }));
}

async function selectArchivedWindKt(spot, time) {
  const [hour] = await selectArchivedModelHours(server.database, spot.id, [Date.parse(time)]);
  return hour?.valuesByModel.ecmwf_ifs.windKt;
}

describe('archiving', () => {
  it('keeps the values that were forecast a day ahead', async () => {
    const spot = await createSpot(server);

    await refreshAt('2027-07-15T12:00:00Z', spot, 10);
    await refreshAt('2027-07-16T12:00:00Z', spot, 11);
    await refreshAt('2027-07-17T11:00:00Z', spot, 12);

    expect(await selectArchivedWindKt(spot, '2027-07-17T12:00:00Z')).toBe(11);
  });

  it('keeps the earliest values of an hour that is less than a day ahead', async () => {
    const spot = await createSpot(server);

    await refreshAt('2027-07-15T09:00:00Z', spot, 10);
    await refreshAt('2027-07-15T10:00:00Z', spot, 11);

    expect(await selectArchivedWindKt(spot, '2027-07-15T12:00:00Z')).toBe(10);
  });

  it('leaves out an hour that began before its first forecast', async () => {
    const spot = await createSpot(server);

    await refreshAt('2027-07-15T12:10:00Z', spot, 10);

    expect(await selectArchivedWindKt(spot, '2027-07-15T12:00:00Z')).toBeUndefined();
  });

  it('fills an outage with the values that were served during it', async () => {
    const spot = await createSpot(server);

    await refreshAt('2027-07-15T08:00:00Z', spot, 10);
    await refreshAt('2027-07-18T08:00:00Z', spot, 11);

    expect(await selectArchivedWindKt(spot, '2027-07-17T12:00:00Z')).toBe(10);
  });

  it('adds a missing model to an hour without replacing the others', async () => {
    const spot = await createSpot(server);
    const timeMs = getBerlinTimeMs(12);
    const [first, second] = [10, 20].map((windKt) => buildModelValues({ windKt }));
    await insertArchivedModelHours(server.database, spot.id, [
      { timeMs, valuesByModel: { a: first } },
    ]);

    await insertArchivedModelHours(server.database, spot.id, [
      { timeMs, valuesByModel: { a: second, b: second } },
    ]);

    const [hour] = await selectArchivedModelHours(server.database, spot.id, [timeMs]);
    expect(hour.valuesByModel).toEqual({ a: first, b: second });
  });
});

describe('pruning', () => {
  const WINDOW_START = new Date('2027-07-15T11:00:00Z');

  async function createSpotWithHistory() {
    const spot = await createSpot(server);
    await createForecast(server, spot, createDailyWind(13, 15, { windKt: 16 }));
    return spot;
  }

  function insertRating({ id: spotId }) {
    const rating = {
      sport: 'kitesurf',
      windowStart: WINDOW_START,
      stars: 5,
      ratedAt: WINDOW_START,
    };
    return insertRow(server, 'forecast_ratings', { id: randomUUID(), spotId, ...rating });
  }

  /** Returns what remains of 15 July: the UTC hours in the archive and the windows. */
  async function pruneAt(time, spot) {
    server.clock.setTime(time);
    await server.runJob(pruneForecastsJob);
    const hours = await selectArchivedModelHours(
      server.database,
      spot.id,
      range(24).map((hour) => getBerlinTimeMs(hour)),
    );
    return {
      utcHours: hours.map(({ timeMs }) => new Date(timeMs).getUTCHours()),
      windows: await selectSessionWindows(server.database, {
        spotIds: [spot.id],
        date: '2027-07-15',
      }),
    };
  }

  it('keeps everything for 14 days', async () => {
    const { utcHours, windows } = await pruneAt(
      '2027-07-29T08:00:00Z',
      await createSpotWithHistory(),
    );

    expect([utcHours.length, windows.length]).toEqual([14, 3]);
  });

  it('deletes older hours and windows that nothing refers to', async () => {
    const spot = await createSpotWithHistory();
    await insertRating(await createSpotWithHistory());

    expect(await pruneAt('2027-09-01T00:00:00Z', spot)).toEqual({ utcHours: [], windows: [] });
  });

  it('keeps the hour of a wind report', async () => {
    const spot = await createSpotWithHistory();
    const time = new Date('2027-07-15T14:59:59.500Z');
    await insertRow(server, 'wind_reports', {
      id: randomUUID(),
      spotId: spot.id,
      time,
      windKt: 12,
      createdAt: time,
    });

    expect((await pruneAt('2027-09-01T00:00:00Z', spot)).utcHours).toEqual([14]);
  });

  it('keeps the hour of a station observation', async () => {
    const spot = await createSpotWithHistory();
    const time = new Date('2027-07-15T16:00:00Z');
    await insertRow(server, 'station_observations', { spotId: spot.id, time, windKt: 12 });

    expect((await pruneAt('2027-09-01T00:00:00Z', spot)).utcHours).toEqual([16]);
  });

  it('keeps a rated window and its hours', async () => {
    const spot = await createSpotWithHistory();
    await insertRating(spot);

    expect(await pruneAt('2027-09-01T00:00:00Z', spot)).toMatchObject({
      utcHours: [11, 12],
      windows: [{ sport: 'kitesurf' }],
    });
  });
});
