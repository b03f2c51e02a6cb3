import { expect, it } from 'vitest';

import { createUser } from '../../../test/factories.ts';
import { buildCatalogueEntry, createSpot } from '../../../test/spot-factory.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { selectRows } from '../../db/database.ts';
import { readCatalogue } from './catalogue-files.ts';
import { loadCatalogue } from './catalogue.ts';
import { requireSpot } from './queries.ts';

const server = setUpTestServer();

function selectSpotRows() {
  return selectRows(server.database, 'SELECT * FROM spots ORDER BY id');
}

it('changes nothing on a second load', async () => {
  await loadCatalogue(server.database);
  const expectedRows = await selectSpotRows();

  await loadCatalogue(server.database);

  expect(await selectSpotRows()).toEqual(expectedRows);
});

it('stores each spot once when two instances load concurrently', async () => {
  await Promise.all([loadCatalogue(server.database), loadCatalogue(server.database)]);

  expect(await selectSpotRows()).toHaveLength((await readCatalogue()).length);
});

it('applies a corrected bearing', async () => {
  const entry = buildCatalogueEntry({ seawardBearingDeg: 270 });
  await loadCatalogue(server.database, [entry]);

  await loadCatalogue(server.database, [{ ...entry, seawardBearingDeg: 300 }]);

  expect(await requireSpot(server.database, entry.id)).toMatchObject({ seawardBearingDeg: 300 });
});

it('stops matching an alias that was removed', async () => {
  const entry = buildCatalogueEntry({ aliases: ['Cold Hawaii'] });
  await loadCatalogue(server.database, [entry]);

  await loadCatalogue(server.database, [{ ...entry, aliases: [] }]);

  expect((await server.api.get('/spots?query=hawaii')).body.spots).toEqual([]);
});

it('keeps what users and learning changed', async () => {
  const user = await createUser(server);
  const { id } = await createSpot(server, {
    status: 'learning',
    modelMix: '{"icon_d2":1}',
    variantId: 'linear',
    createdBy: user.id,
  });

  await loadCatalogue(server.database, [buildCatalogueEntry({ id, status: 'catalogue' })]);

  expect(await selectSpotRows()).toMatchObject([
    { status: 'learning', model_mix: { icon_d2: 1 }, variant_id: 'linear', created_by: user.id },
  ]);
});

it('promotes a catalogue spot whose entry becomes ready', async () => {
  const { id } = await createSpot(server, { status: 'catalogue' });

  await loadCatalogue(server.database, [buildCatalogueEntry({ id, status: 'ready' })]);

  expect(await requireSpot(server.database, id)).toMatchObject({ status: 'ready' });
});
