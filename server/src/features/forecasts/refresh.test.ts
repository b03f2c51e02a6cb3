import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import {
  createDailyWind,
  createFakeWeather,
  createForecast,
  fetchForecast,
} from '../../../test/fake-weather.ts';
import { createSpot } from '../../../test/spot-factory.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { executeStatement } from '../../db/database.ts';
import { selectForecastOverviews } from './queries.ts';
import { recomputeForecast } from './recompute.ts';
import { refreshSpots } from './refresh.ts';
import { selectSessionWindows } from './window-queries.ts';

const server = setUpTestServer();

const windyWeather = createFakeWeather(() => ({ ecmwf_ifs: { windKt: 20 } }));
const twoModelWeather = createFakeWeather(() => ({
  ecmwf_ifs: { windKt: 10 },
  dwd_icon_d2: { windKt: 20 },
}));

const refreshWith = (weather, spots, signal) => refreshSpots({ ...server, weather }, spots, signal);
const createSpots = (count) => Promise.all(range(count).map(() => createSpot(server)));

async function countForecasts(spots) {
  const overviews = await selectForecastOverviews(
    server.database,
    spots.map(({ id }) => id),
    'windsurf',
  );
  return overviews.length;
}

async function fetchLastHour(spot) {
  const { hours } = await fetchForecast(server, spot);
  return hours.at(-1);
}

describe('failures', () => {
  it.each([
    [
      'the request fails',
      { ...windyWeather, fetchModelHours: () => Promise.reject(new Error('503')) },
    ],
    ['every value is null', createFakeWeather(() => null)],
  ])('keeps the previous forecast and its age when %s', async (_, weather) => {
    const spot = await createSpot(server);
    await refreshWith(windyWeather, [spot]);
    const expected = await fetchForecast(server, spot);
    server.clock.setTime('2027-07-15T09:00:00Z');

    await refreshWith(weather, [spot]);

    expect(await fetchForecast(server, spot)).toEqual(expected);
  });

  it('blends the remaining model when one is missing', async () => {
    const spot = await createSpot(server);
    await refreshWith(twoModelWeather, [spot]);

    await createForecast(server, spot, () => ({ windKt: 18 }));

    expect((await fetchLastHour(spot)).windKt).toBe(18);
  });

  it('keeps the previous values of the hours that no model covers', async () => {
    const spot = await createSpot(server);
    await refreshWith(windyWeather, [spot]);
    const weather = createFakeWeather(({ date }) =>
      date === '2027-07-15' ? { ecmwf_ifs: { windKt: 12 } } : null,
    );

    await refreshWith(weather, [spot]);

    const { hours } = await fetchForecast(server, spot);
    expect([hours[23].windKt, hours[24].windKt]).toEqual([12, 20]);
  });

  it('continues with the other batches when one request fails', async () => {
    const spots = await createSpots(8);
    const fetchModelHours = (request) =>
      request.locations.includes(spots[0])
        ? Promise.reject(new Error('400'))
        : windyWeather.fetchModelHours(request);

    await refreshWith({ ...windyWeather, fetchModelHours }, spots);

    expect(await countForecasts(spots)).toBe(3);
  });

  it('continues with the other spots of a batch when one has no data', async () => {
    const spots = await createSpots(3);
    const weather = createFakeWeather(({ spot }) => (spot === spots[0] ? null : { ecmwf_ifs: {} }));

    await refreshWith(weather, spots);

    expect(await countForecasts(spots)).toBe(2);
  });

  it('stores nothing after the signal aborts', async () => {
    const spots = await createSpots(3);
    const controller = new AbortController();

    const refresh = refreshWith(windyWeather, spots, controller.signal);
    controller.abort();
    await refresh;

    expect(await countForecasts(spots)).toBe(0);
  });
});

describe('history', () => {
  async function refreshTwice({ secondTime, secondWind }) {
    const spot = await createSpot(server);
    await createForecast(server, spot, createDailyWind(13, 17, { windKt: 16 }));
    server.clock.setTime(secondTime);
    await createForecast(server, spot, secondWind);
    return selectSessionWindows(server.database, {
      spotIds: [spot.id],
      sport: 'windsurf',
      date: '2027-07-15',
    });
  }

  it('removes a window that has not ended when the wind is gone', async () => {
    const windows = await refreshTwice({
      secondTime: '2027-07-15T09:00:00Z',
      secondWind: () => ({ windKt: 5 }),
    });

    expect(windows).toEqual([]);
  });

  it('keeps the start of a running window', async () => {
    const windows = await refreshTwice({
      secondTime: '2027-07-15T13:30:00Z',
      secondWind: createDailyWind(15, 19, { windKt: 16 }),
    });

    expect(windows).toMatchObject([
      { start: '2027-07-15T11:00:00.000Z', end: '2027-07-15T17:00:00.000Z' },
    ]);
  });

  it.each(['2027-07-15T15:00:00Z', '2027-07-16T08:00:00Z'])(
    'keeps an ended window at %s',
    async (secondTime) => {
      const windows = await refreshTwice({
        secondTime,
        secondWind: createDailyWind(10, 18, { windKt: 22 }),
      });

      expect(windows).toMatchObject([
        { start: '2027-07-15T11:00:00.000Z', end: '2027-07-15T15:00:00.000Z', grade: 'good' },
      ]);
    },
  );

  it('discards the ended hours of another weather source', async () => {
    const spot = await createSpot(server);
    await refreshWith({ ...windyWeather, source: { name: 'Other', url: null, license: null } }, [
      spot,
    ]);

    await createForecast(server, spot, () => ({ windKt: 5 }));

    expect((await fetchForecast(server, spot)).hours[0].windKt).toBe(5);
  });
});

describe('recomputeForecast', () => {
  async function applyModelMix(spot, modelMix) {
    await executeStatement(server.database, 'UPDATE spots SET model_mix = ?', [
      JSON.stringify(modelMix),
    ]);
    await recomputeForecast(server, spot.id);
  }

  it('applies a new model mix to the stored run', async () => {
    const spot = await createSpot(server);
    await refreshWith(twoModelWeather, [spot]);

    await applyModelMix(spot, { ecmwf_ifs: 0.2, dwd_icon_d2: 0.8 });

    expect((await fetchLastHour(spot)).windKt).toBe(18);
  });

  it('keeps the time at which the weather was fetched', async () => {
    const spot = await createSpot(server);
    await refreshWith(twoModelWeather, [spot]);
    server.clock.setTime('2027-07-15T08:30:00Z');

    await recomputeForecast(server, spot.id);

    expect((await fetchForecast(server, spot)).updatedAt).toBe('2027-07-15T08:00:00.000Z');
  });

  it('serves an ended window unchanged', async () => {
    const spot = await createSpot(server);
    await refreshWith(twoModelWeather, [spot]);
    const [expected] = (await fetchForecast(server, spot)).windows;
    server.clock.setTime(expected.end);

    await applyModelMix(spot, { ecmwf_ifs: 0.9, dwd_icon_d2: 0.1 });

    expect((await fetchForecast(server, spot)).windows[0]).toEqual(expected);
  });

  it('combines a new mix with the run of a concurrent refresh', async () => {
    const spot = await createSpot(server);
    await refreshWith(windyWeather, [spot]);

    await Promise.all([
      refreshWith(twoModelWeather, [spot]),
      applyModelMix(spot, { ecmwf_ifs: 0.2, dwd_icon_d2: 0.8 }),
    ]);

    expect((await fetchLastHour(spot)).windKt).toBe(18);
  });

  it('publishes nothing before the first refresh', async () => {
    const spot = await createSpot(server);

    await recomputeForecast(server, spot.id);

    expect(await countForecasts([spot])).toBe(0);
  });
});
