import { describe, expect, it } from 'vitest';

import { createFakeWeather, fetchForecast } from '../../../test/fake-weather.ts';
import { buildModelHour, buildReports } from '../../../test/learning-builders.ts';
import { createSpot } from '../../../test/spot-factory.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { selectRows } from '../../db/database.ts';
import {
  insertArchivedModelHours,
  selectArchivedModelHours,
} from '../forecasts/archive-queries.ts';
import { refreshSpots } from '../forecasts/refresh.ts';
import { refitSpotsJob } from './jobs.ts';
import { importStationHours } from './station-import.ts';

const MODEL_VALUES = { ecmwf_ifs: { windKt: 6 } };

const server = setUpTestServer(() => ({ weather: createFakeWeather(() => MODEL_VALUES) }));

/** Returns one hour of 16 kt at 14:00 for each past day, in ascending order. */
function buildStationHours(dayCount, overrides = {}) {
  return buildReports(dayCount, () => ({
    models: {},
    windKt: 16,
    source: 'station',
    ...overrides,
  })).toReversed();
}

async function selectImportedRows() {
  return [
    ...(await selectRows(server.database, 'SELECT * FROM station_observations ORDER BY time')),
    ...(await selectRows(server.database, 'SELECT * FROM archived_model_hours ORDER BY time')),
  ];
}

describe('importStationHours', () => {
  it('changes the variant and the forecast after the re-fit job', async () => {
    const spot = await createSpot(server);
    await refreshSpots(server, [spot]);

    await importStationHours(server, spot, buildStationHours(60));
    await server.runJob(refitSpotsJob);

    const forecast = await fetchForecast(server, spot);
    const afternoonHour = forecast.hours.find(({ time }) => time === '2027-07-15T12:00:00.000Z');
    expect(forecast).toMatchObject({ variantId: 'linear', learning: { stationHourCount: 60 } });
    expect(afternoonHour.adjWindKt).toBeCloseTo(16, 0);
  });

  it('changes nothing the second time', async () => {
    const spot = await createSpot(server);
    await importStationHours(server, spot, buildStationHours(3));
    const expectedRows = await selectImportedRows();

    await importStationHours(server, spot, buildStationHours(3));

    expect(await selectImportedRows()).toEqual(expectedRows);
  });

  it('keeps the day-ahead values that are already archived', async () => {
    const spot = await createSpot(server);
    const dayAheadHour = buildModelHour({ models: { ecmwf_ifs: 10 }, daysAgo: 2 });
    await insertArchivedModelHours(server.database, spot.id, [dayAheadHour]);

    await importStationHours(server, spot, buildStationHours(3));

    expect(await selectArchivedModelHours(server.database, spot.id, [dayAheadHour.timeMs])).toEqual(
      [dayAheadHour],
    );
  });

  it('omits the hours that the weather server does not have', async () => {
    const spot = await createSpot(server);
    const weather = createFakeWeather(({ date }) => (date >= '2027-07-13' ? MODEL_VALUES : null));

    expect(await importStationHours({ ...server, weather }, spot, buildStationHours(5))).toBe(2);
  });

  it('stores nothing when the weather server fails', async () => {
    const spot = await createSpot(server);
    const weather = { fetchModelHours: () => Promise.reject(new Error('Status 503')) };

    await expect(
      importStationHours({ ...server, weather }, spot, buildStationHours(3)),
    ).rejects.toThrow('Status 503');
    expect(await selectImportedRows()).toEqual([]);
  });

  it.each([
    ['an empty file', [], 'No row has a windKt value'],
    ['a future hour', buildStationHours(1, { daysAgo: -1 }), 'time=2027-07-16T12:00:00.000Z'],
    ["a user's report", buildStationHours(1, { source: 'voluntary' }), 'source=voluntary'],
  ])('rejects %s', async (_title, stationHours, expectedMessage) => {
    const spot = await createSpot(server);

    await expect(importStationHours(server, spot, stationHours)).rejects.toThrow(expectedMessage);
  });
});
