import { meanBy } from 'es-toolkit';
import { expect, it } from 'vitest';

import { WEATHER_MODEL_IDS } from '../../src/domain/forecast/weather-models.ts';
import { DAY_MS } from '../../src/domain/time.ts';
import { createSampleWeatherClient } from './sample-weather-client.ts';

const NOW = '2027-07-10T00:00Z';
const TORBOLE = { lat: 45.87, lon: 10.87, waterType: 'lake' };
const MALCESINE = { lat: 45.78, lon: 10.82, waterType: 'lake' };

async function fetchWeek({ location = TORBOLE, start = NOW } = {}) {
  const client = createSampleWeatherClient({ clock: { getTime: () => new Date(NOW) } });
  const startMs = Date.parse(start);
  const range = { startMs, endMs: startMs + 7 * DAY_MS };
  const [hours] = await client.fetchModelHours({ locations: [location], range });
  return hours;
}

it('returns the same values for the same request', async () => {
  expect(await fetchWeek()).toEqual(await fetchWeek());
});

it('uses the model ids of the production client', async () => {
  const [hour] = await fetchWeek();

  expect(WEATHER_MODEL_IDS).toEqual(expect.arrayContaining(Object.keys(hour.valuesByModel)));
});

it('ends a regional model at its horizon', async () => {
  const hours = await fetchWeek();

  expect(hours.filter(({ valuesByModel }) => valuesByModel.dwd_icon_d2)).toHaveLength(48);
});

it('has regional values for every past hour', async () => {
  const hours = await fetchWeek({ start: '2026-08-01T00:00Z' });

  expect(hours.filter(({ valuesByModel }) => valuesByModel.dwd_icon_d2)).toHaveLength(168);
});

it('gives neighbouring spots winds within 1 kt of each other on average', async () => {
  const torbole = await fetchWeek({ location: TORBOLE });
  const malcesine = await fetchWeek({ location: MALCESINE });

  const differencesKt = torbole.map(
    (hour, index) =>
      hour.valuesByModel.ecmwf_ifs.windKt - malcesine[index].valuesByModel.ecmwf_ifs.windKt,
  );

  expect(meanBy(differencesKt, Math.abs)).toBeLessThan(1);
});
