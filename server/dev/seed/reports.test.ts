import { beforeEach, expect, it } from 'vitest';

import { prepareDatabase } from '../../src/prepare-database.ts';
import { setUpTestServer } from '../../test/test-server.ts';
import { requireSpotBySlug } from './lookups.ts';
import { seedEndedWindows, seedRecentReports } from './reports.ts';
import { seedUsers } from './users.ts';

const server = setUpTestServer();
let spot;

beforeEach(async () => {
  await prepareDatabase(server);
  await seedUsers(server);
  spot = await requireSpotBySlug(server, 'torbole');
});

it("leaves four of today's reports at Torbole after two starts", async () => {
  await seedRecentReports(server);
  await seedRecentReports(server);

  const { body } = await server.api.get(`/spots/${spot.id}/reports`);

  expect(body.reports.map(({ time }) => time.slice(0, 10))).toEqual(Array(4).fill('2027-07-15'));
});

it('leaves a window of the previous two days to rate at Torbole', async () => {
  await seedEndedWindows(server);

  const { body } = await server.api.get(`/spots/${spot.id}/ratings?sport=windsurf`);

  expect(body.ratings.at(-1).window.date).toBeOneOf(['2027-07-13', '2027-07-14']);
});
