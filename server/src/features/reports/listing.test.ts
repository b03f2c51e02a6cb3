import { randomUUID } from 'node:crypto';

import { beforeEach, expect, it } from 'vitest';

import { createUser } from '../../../test/factories.ts';
import { createReports } from '../../../test/report-factory.ts';
import { createSpot } from '../../../test/spot-factory.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = setUpTestServer();
let spotId, author;

beforeEach(async () => {
  spotId = (await createSpot(server)).id;
  author = await createUser(server, { displayName: 'Giulia' });
});

const fetchPage = (query = {}) => server.api.get(`/spots/${spotId}/reports`).query(query);

it('orders reports by the time of observation, newest first', async () => {
  await createReports(server, 1, { spotId, windKt: 12, time: new Date('2027-07-15T06:00Z') });
  await createReports(server, 1, { spotId, windKt: 20, time: new Date('2027-07-15T07:00Z') });
  await createReports(server, 1, { spotId, windKt: 5, time: new Date('2027-07-15T05:00Z') });

  const { body } = await fetchPage();

  expect(body.reports.map(({ windKt }) => windKt)).toEqual([20, 12, 5]);
});

it('pages through reports of the same time without a gap or a repeat', async () => {
  const ids = (await createReports(server, 4, { spotId })).sort().reverse();

  const firstPage = (await fetchPage({ limit: 2 })).body;
  const secondPage = (await fetchPage({ limit: 2, before: ids[1] })).body;

  expect([firstPage, secondPage]).toMatchObject([
    { reports: [{ id: ids[0] }, { id: ids[1] }], hasOlder: true },
    { reports: [{ id: ids[2] }, { id: ids[3] }], hasOlder: false },
  ]);
});

it('rejects an unknown cursor and names the parameter', async () => {
  const { body } = await fetchPage({ before: randomUUID() }).expect(400);

  expect(body.errors).toMatchObject([{ field: 'before' }]);
});

it("shows only the author's id and display name", async () => {
  await createReports(server, 1, { spotId, userId: author.id });

  const { body } = await fetchPage();

  expect(body.reports[0].author).toEqual({ id: author.id, displayName: 'Giulia' });
});

it("keeps a deleted user's report without its author", async () => {
  await createReports(server, 1, { spotId, userId: author.id });

  await server.api.delete('/me').set(author.headers).expect(204);

  expect((await fetchPage()).body.reports).toMatchObject([{ author: null }]);
});

it('omits the reports of a user whom the viewer has blocked', async () => {
  const viewer = await createUser(server);
  await createReports(server, 1, { spotId, userId: author.id });

  await server.api.put(`/me/blocks/${author.id}`).set(viewer.headers).expect(204);

  expect((await fetchPage().set(viewer.headers)).body.reports).toEqual([]);
});
