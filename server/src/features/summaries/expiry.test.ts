import { expect, it } from 'vitest';

import { createDailyWind, createForecast, fetchForecast } from '../../../test/fake-weather.ts';
import { createSpot } from '../../../test/spot-factory.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { expireSummariesJob } from './jobs.ts';

const server = setUpTestServer();

it.each([
  ['16:00', 'A steady southerly brings a good session in the afternoon.'],
  ['17:00', 'There is no session for the rest of the day.'],
])('summarises a window from 13:00 to 17:00 at %s as "%s"', async (localTime, expected) => {
  const spot = await createSpot(server);
  await createForecast(server, spot, createDailyWind(13, 17, { windKt: 16 }));
  server.clock.setTime(`2027-07-15T${localTime}+02:00`);

  await server.runJob(expireSummariesJob);

  expect((await fetchForecast(server, spot)).summaries[0].text).toBe(expected);
});

it('leaves a forecast unchanged in a second run', async () => {
  const spot = await createSpot(server);
  await createForecast(server, spot, createDailyWind(13, 17, { windKt: 16 }));
  server.clock.setTime('2027-07-15T17:00+02:00');
  await server.runJob(expireSummariesJob);
  const revision = await server.forecastCache.loadRevision(spot.id);

  await server.runJob(expireSummariesJob);

  expect(await server.forecastCache.loadRevision(spot.id)).toEqual(revision);
});
