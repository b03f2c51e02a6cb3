import { range } from 'es-toolkit';
import { beforeEach, expect, it } from 'vitest';

import { createFakeWeather } from '../../../test/fake-weather.ts';
import { createSpot } from '../../../test/spot-factory.ts';
import { setUpTestServer, TEST_START_TIME } from '../../../test/test-server.ts';
import { addMilliseconds, MINUTE_MS } from '../../domain/time.ts';
import { refreshForecastsJob } from './jobs.ts';
import { refreshSpots } from './refresh.ts';

const calmWeather = createFakeWeather(() => ({ ecmwf_ifs: {} }));
let requestedSlugs, isWeatherFailing;

const server = setUpTestServer(() => ({
  weather: {
    source: calmWeather.source,
    async fetchModelHours(request) {
      requestedSlugs.push(...request.locations.map(({ slug }) => slug));
      if (isWeatherFailing) throw new Error('503');
      return calmWeather.fetchModelHours(request);
    },
  },
}));

beforeEach(() => {
  isWeatherFailing = false;
});

/** Runs the job `minuteCount` after 10:00 in Berlin and returns the slugs that it requested. */
async function runJobAfter(minuteCount) {
  requestedSlugs = [];
  server.clock.setTime(
    addMilliseconds(new Date(TEST_START_TIME), minuteCount * MINUTE_MS).toISOString(),
  );
  await server.runJob(refreshForecastsJob);
  return requestedSlugs;
}

it.each([
  ['ready', 60],
  ['estimating', 60],
  ['catalogue', 360],
])('refreshes a %s spot after %i minutes', async (status, minuteCount) => {
  await createSpot(server, { slug: 'beach', status });
  await runJobAfter(0);

  expect(await runJobAfter(minuteCount - 1)).toEqual([]);
  expect(await runJobAfter(minuteCount)).toEqual(['beach']);
});

it('refreshes a spot at its local midnight', async () => {
  await createSpot(server, { slug: 'athens', timeZone: 'Europe/Athens' });
  await createSpot(server, { slug: 'berlin', timeZone: 'Europe/Berlin' });
  await runJobAfter(12.5 * 60);

  expect(await runJobAfter(13 * 60)).toEqual(['athens']);
});

it('refreshes spots without a forecast first and catalogue spots last', async () => {
  await createSpot(server, { slug: 'catalogue', status: 'catalogue' });
  await createSpot(server, { slug: 'ready' });
  await runJobAfter(0);
  await createSpot(server, { slug: 'without-forecast' });

  expect(await runJobAfter(360)).toEqual(['without-forecast', 'ready', 'catalogue']);
});

it('refreshes a forecast from another weather source at once', async () => {
  const spot = await createSpot(server, { slug: 'beach' });
  const weather = { ...calmWeather, source: { name: 'Other', url: null, license: null } };
  await refreshSpots({ ...server, weather }, [spot]);

  expect(await runJobAfter(1)).toEqual(['beach']);
});

it('doubles the retry delay up to 16 minutes', async () => {
  await createSpot(server);
  isWeatherFailing = true;

  const attemptMinutes = [];
  for (const minute of range(50)) {
    if ((await runJobAfter(minute)).length > 0) attemptMinutes.push(minute);
  }

  expect(attemptMinutes).toEqual([0, 1, 3, 7, 15, 31, 47]);
});

it('resets the retry delay after a successful refresh', async () => {
  await createSpot(server, { slug: 'beach' });
  isWeatherFailing = true;
  await runJobAfter(0);
  isWeatherFailing = false;
  await runJobAfter(1);
  isWeatherFailing = true;
  await runJobAfter(61);

  expect(await runJobAfter(62)).toEqual(['beach']);
});
