import { meanBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { GRADES } from '../../src/domain/enums.ts';
import { WEATHER_MODEL_IDS } from '../../src/domain/forecast/weather-models.ts';
import { DAY_MS } from '../../src/domain/time.ts';
import { computeGradedDays } from '../../test/forecast-builders.ts';
import { createSampleWeatherClient } from './sample-weather-client.ts';

const NOW = '2027-07-10T00:00Z';
const TORBOLE = {
  lat: 45.87,
  lon: 10.87,
  waterType: 'lake',
  seawardBearingDeg: 200,
  thermal: true,
};
const MALCESINE = { lat: 45.78, lon: 10.82, waterType: 'lake' };
const ST_PETER_ORDING = { lat: 54.33, lon: 8.59, waterType: 'sea', seawardBearingDeg: 290 };

async function fetchWeek({ location = TORBOLE, now = NOW, start = now } = {}) {
  const client = createSampleWeatherClient({ clock: { getTime: () => new Date(now) } });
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

describe.each([
  ['Torbole', '2027-01-08', TORBOLE],
  ['Torbole', '2027-07-15', TORBOLE],
  ['St. Peter-Ording', '2027-01-08', ST_PETER_ORDING],
  ['St. Peter-Ording', '2027-07-15', ST_PETER_ORDING],
])('the week at %s from %s', (_, now, location) => {
  async function computeOverviews() {
    const hours = await fetchWeek({ location, now });
    const days = computeGradedDays(hours, { site: location, nowMs: Date.parse(now) });
    return days.map(({ overview }) => overview);
  }

  it('has every grade and a day without a window', async () => {
    const grades = (await computeOverviews()).map(({ bestGrade }) => bestGrade);

    expect(new Set(grades)).toEqual(new Set([...GRADES, null]));
  });

  it('has a storm and a thunderstorm', async () => {
    const types = (await computeOverviews()).flatMap(({ warningTypes }) => warningTypes);

    expect(types).toEqual(expect.arrayContaining(['strong_gusts', 'thunderstorm']));
  });
});
