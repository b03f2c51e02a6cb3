import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createUser } from '../../../test/factories.ts';
import {
  createDailyWind,
  createFakeWeather,
  createForecast,
  fetchForecast,
} from '../../../test/fake-weather.ts';
import { createSpot } from '../../../test/spot-factory.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { executeStatement } from '../../db/database.ts';
import { refreshSpots } from './refresh.ts';

const server = setUpTestServer();

const requestForecast = (spot) => server.api.get(`/spots/${spot.id}/forecast?sport=windsurf`);

async function createSpotWithWind(getValues, overrides) {
  const spot = await createSpot(server, overrides);
  await createForecast(server, spot, getValues);
  return spot;
}

describe('content', () => {
  it('has one window a day for 16 kt from 13:00 to 17:00', async () => {
    const spot = await createSpotWithWind(createDailyWind(13, 17, { windKt: 16 }));

    const { windows } = await fetchForecast(server, spot);

    expect(windows).toHaveLength(7);
    expect(windows[0]).toMatchObject({
      date: '2027-07-15',
      start: '2027-07-15T11:00:00.000Z',
      end: '2027-07-15T15:00:00.000Z',
      grade: 'good',
    });
  });

  it('applies the threshold of the requested sport', async () => {
    const spot = await createSpotWithWind(createDailyWind(13, 17, { windKt: 13 }));

    const windsurf = await fetchForecast(server, spot, { sport: 'windsurf' });
    const kitesurf = await fetchForecast(server, spot, { sport: 'kitesurf' });

    expect([windsurf.windows.length, kitesurf.windows.length]).toEqual([0, 7]);
  });

  it("covers seven days from the spot's local midnight", async () => {
    const spot = await createSpotWithWind(() => ({ windKt: 10 }), { timeZone: 'Europe/Athens' });

    const { hours } = await fetchForecast(server, spot);

    expect(hours).toHaveLength(168);
    expect(hours[0].time).toBe('2027-07-14T21:00:00.000Z');
  });

  it('lists gusts of 32 kt as a warning', async () => {
    const spot = await createSpotWithWind(createDailyWind(14, 16, { windKt: 18, gustKt: 32 }));

    const { warnings } = await fetchForecast(server, spot);

    expect(warnings[0]).toEqual({
      date: '2027-07-15',
      type: 'strong_gusts',
      start: '2027-07-15T12:00:00.000Z',
      end: '2027-07-15T14:00:00.000Z',
      peakKt: 32,
    });
  });

  it('names the variant and the weights of the models that cover the spot', async () => {
    const spot = await createSpot(server);
    const weather = createFakeWeather(() => ({ ecmwf_ifs: {}, dwd_icon_d2: {} }));
    await refreshSpots({ ...server, weather }, [spot]);

    expect(await fetchForecast(server, spot)).toMatchObject({
      variantId: 'prior',
      modelMix: { ecmwf_ifs: 0.5, dwd_icon_d2: 0.5 },
      modelNames: { ecmwf_ifs: 'ECMWF IFS', dwd_icon_d2: 'ICON-D2' },
    });
  });

  it('has heights and about four extremes a day at a tidal spot', async () => {
    const overrides = { slug: 'st-peter-ording', isTidal: true };
    const spot = await createSpotWithWind(() => ({ windKt: 20 }), overrides);

    const { hours, tide } = await fetchForecast(server, spot);

    expect(hours.filter(({ tideM }) => tideM === null)).toEqual([]);
    expect(tide.extremes).toHaveLength(27);
  });

  it('is empty before the first refresh', async () => {
    const spot = await createSpot(server);

    expect(await fetchForecast(server, spot)).toMatchObject({
      updatedAt: null,
      hours: [],
      summaries: [],
    });
  });

  it('stays below 10 KB compressed at a tidal spot with varied weather', async () => {
    const spot = await createSpot(server, { slug: 'st-peter-ording', isTidal: true });
    await refreshSpots(server, [spot]);

    const response = await requestForecast(spot).expect('Content-Encoding', 'gzip');

    expect(Number(response.headers['content-length'])).toBeLessThan(10_000);
  });

  it('is sent uncompressed to a client that does not accept gzip', async () => {
    const spot = await createSpotWithWind(() => ({ windKt: 10 }));
    const expectedBody = await fetchForecast(server, spot);

    const response = await requestForecast(spot).set('Accept-Encoding', 'identity');

    expect(response.headers['content-encoding']).toBeUndefined();
    expect(response.body).toEqual(expectedBody);
  });
});

describe('errors', () => {
  it('answers 404 for an unknown spot', async () => {
    const response = await requestForecast({ id: randomUUID() });

    expect(response.body).toMatchObject({ status: 404, code: 'spot_not_found' });
  });

  it('answers 400 and names the parameter for an unknown sport', async () => {
    const response = await server.api.get(`/spots/${randomUUID()}/forecast?sport=sailing`);

    expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'sport' }] });
  });
});

describe('caching', () => {
  it('answers 304 while the forecast is unchanged', async () => {
    const spot = await createSpotWithWind(() => ({ windKt: 10 }));
    const { headers } = await requestForecast(spot);

    const response = await requestForecast(spot).set('If-None-Match', headers.etag);

    expect(response.status).toBe(304);
  });

  it('serves the refresh of another instance at once', async () => {
    const spot = await createSpotWithWind(() => ({ windKt: 10 }));
    await fetchForecast(server, spot);

    await createForecast(await server.addInstance(), spot, () => ({ windKt: 20 }));

    const { hours } = await fetchForecast(server, spot);
    expect(hours.at(-1).windKt).toBe(20);
  });

  it("serves a change of the spot's status at once", async () => {
    const spot = await createSpotWithWind(() => ({ windKt: 10 }), { status: 'estimating' });
    await fetchForecast(server, spot);

    await executeStatement(server.database, "UPDATE spots SET status = 'learning'");

    expect((await fetchForecast(server, spot)).spot.status).toBe('learning');
  });

  it('counts a new report at once', async () => {
    const spot = await createSpotWithWind(() => ({ windKt: 10 }));
    await fetchForecast(server, spot);
    const { headers } = await createUser(server);
    const report = { id: randomUUID(), time: server.clock.getTime(), windKt: 12 };

    await server.api.post(`/spots/${spot.id}/reports`).set(headers).send(report);

    expect((await fetchForecast(server, spot)).learning.reportCount).toBe(1);
  });

  it('answers concurrent requests for different spots with their own forecasts', async () => {
    const spots = await Promise.all(
      [10, 20, 30].map((windKt) => createSpotWithWind(() => ({ windKt }))),
    );

    const forecasts = await Promise.all(spots.map((spot) => fetchForecast(server, spot)));

    expect(forecasts.map(({ hours }) => hours[0].windKt)).toEqual([10, 20, 30]);
  });
});
