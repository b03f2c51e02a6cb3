import { expect, it } from 'vitest';

import { insertRow } from '../../../test/factories.ts';
import { createSpot } from '../../../test/spot-factory.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { getUsableTideRange, getUsableTideRanges } from './service.ts';

const server = setUpTestServer();

function insertRevision(spot, field, value, revision = 1) {
  const editedAt = server.clock.getTime();
  return insertRow(server, 'spot_detail_revisions', {
    spotId: spot.id,
    field,
    value,
    revision,
    editedAt,
  });
}

it('labels the seeded range as an estimate', async () => {
  const spot = await createSpot(server, { slug: 'cuxhaven-sahlenburg' });

  const range = await getUsableTideRange(server.database, spot);

  expect(range).toEqual({ minM: 2.8, maxM: null, isEstimate: true });
});

it('prefers the latest tide revision to the estimate', async () => {
  const spot = await createSpot(server, { slug: 'cuxhaven-sahlenburg' });
  await insertRevision(spot, 'tide', '{"minM":1,"maxM":null}');
  await insertRevision(spot, 'tide', '{"minM":2,"maxM":3.5}', 2);
  await insertRevision(spot, 'parking', 'Behind the dyke');

  const range = await getUsableTideRange(server.database, spot);

  expect(range).toEqual({ minM: 2, maxM: 3.5, isEstimate: false });
});

it('lets a revision with two open bounds remove the estimated limit', async () => {
  const spot = await createSpot(server, { slug: 'cuxhaven-sahlenburg' });
  await insertRevision(spot, 'tide', '{"minM":null,"maxM":null}');

  const range = await getUsableTideRange(server.database, spot);

  expect(range).toEqual({ minM: null, maxM: null, isEstimate: false });
});

it('has no range for a spot without an estimate or a revision of its own', async () => {
  const spot = await createSpot(server, { slug: 'guincho' });
  await insertRevision(await createSpot(server), 'tide', '{"minM":1,"maxM":null}');

  expect(await getUsableTideRange(server.database, spot)).toBeNull();
});

it('returns no ranges for no spots', async () => {
  expect(await getUsableTideRanges(server.database, [])).toEqual(new Map());
});
