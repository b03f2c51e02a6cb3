import { mapValues, range } from 'es-toolkit';
import { DateTime } from 'luxon';

import { HOUR_MS } from '../src/domain/time.ts';
import { refreshSpots } from '../src/features/forecasts/refresh.ts';
import { buildModelValues } from './forecast-builders.ts';

/**
 * `getValuesByModel({ spot, date, hour })` receives the spot's local date and hour. It returns
 * partial model values by model id, or `null` for an hour without data.
 */
export function createFakeWeather(getValuesByModel) {
  const buildSeries = (spot, { startMs, endMs }) =>
    range(startMs, endMs, HOUR_MS).flatMap((timeMs) => {
      const localTime = DateTime.fromMillis(timeMs, { zone: spot.timeZone });
      const values = getValuesByModel({ spot, date: localTime.toISODate(), hour: localTime.hour });
      return values ? [{ timeMs, valuesByModel: mapValues(values, buildModelValues) }] : [];
    });
  return {
    source: { name: 'Test weather', url: null, license: null },
    fetchModelHours: async (request) =>
      request.locations.map((spot) => buildSeries(spot, request.range)),
  };
}

/**
 * Publishes a forecast of `spot` from one model, whose partial values `getValues({ date, hour })`
 * returns. The default direction is side-shore at the default test spot.
 */
export async function createForecast(dependencies, spot, getValues) {
  const weather = createFakeWeather((localTime) => ({ ecmwf_ifs: getValues(localTime) }));
  await refreshSpots({ ...dependencies, weather }, [spot]);
}

/** Returns a `getValues` with `values` from `startHour` to `endHour` and 10 kt at other times. */
export function createDailyWind(startHour, endHour, values) {
  return ({ hour }) => (hour >= startHour && hour < endHour ? values : { windKt: 10 });
}

export async function fetchForecast({ api }, spot, query = {}) {
  const response = await api
    .get(`/spots/${spot.id}/forecast`)
    .query({ sport: 'windsurf', ...query })
    .expect(200);
  return response.body;
}
