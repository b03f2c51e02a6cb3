import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createUser, insertRow } from '../../../test/factories.ts';
import { buildCatalogueEntry, createSpot } from '../../../test/spot-factory.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { selectRow } from '../../db/database.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { loadCatalogue } from './catalogue.ts';
import { updateCatalogueSpotToEstimating } from './queries.ts';

const server = setUpTestServer();

async function searchNames(parameters) {
  const response = await server.api.get('/spots').query(parameters).expect(200);
  return response.body.spots.map((spot) => spot.name);
}

function loadSpots(...overridesList) {
  return loadCatalogue(server.database, overridesList.map(buildCatalogueEntry));
}

describe('text search in the shipped catalogue', () => {
  beforeEach(() => loadCatalogue(server.database));

  it.each([
    ['romo', 'Rømø Lakolk'],
    ['klitmoller', 'Klitmøller'],
    ['Klitmöller', 'Klitmøller'],
    ['klitmoeller', 'Klitmøller'],
    ['grossenbrode', 'Großenbrode'],
    ['mueritz', 'Müritz Boek'],
    ['st peter ording', 'St. Peter-Ording'],
    ['Sankt Peter', 'St. Peter-Ording'],
    ['gardasee', 'Torbole'],
    ['garda see', 'Torbole'],
    ['comersee', 'Domaso'],
    ['vasiliki', 'Vassiliki'],
    ['ΒΑΣΙΛΙΚΗ', 'Vassiliki'],
    ['pisouri', 'Pissouri'],
    ['ladys mile', "Lady's Mile"],
    ['  TORB ', 'Torbole'],
    ['brink, fehmarn', 'Grüner Brink'],
    ['kroatien', 'Bol'],
  ])('puts first for "%s" the spot %s', async (query, expectedName) => {
    expect(await searchNames({ query, limit: 1 })).toEqual([expectedName]);
  });
});

describe('text search', () => {
  it.each(['%', '_', 'tor%', 't_rbole', '\\', '🏄', "' OR 1=1 --"])(
    'reads %s as text',
    async (query) => {
      await loadSpots({ name: 'Torbole' });

      expect(await searchNames({ query })).toEqual([]);
    },
  );

  it('finds a name that contains a percent sign', async () => {
    await loadSpots({ name: '100% Beach' }, { name: '1000 Palms' });

    expect(await searchNames({ query: '100%' })).toEqual(['100% Beach']);
  });

  it('requires every word to match', async () => {
    await loadSpots({ name: 'Gold', region: 'Fehmarn' }, { name: 'Golden Beach', region: 'Paros' });

    expect(await searchNames({ query: 'gold paros' })).toEqual(['Golden Beach']);
  });

  it('ranks the exact name, then its start, then a later word, then an alias', async () => {
    await loadSpots(
      { name: 'Bol', aliases: ['Goldenes Horn'], rank: 1 },
      { name: 'New Golden Beach', rank: 2 },
      { name: 'Golden Beach', rank: 3 },
      { name: 'Gold', rank: 4 },
    );

    expect(await searchNames({ query: 'gold' })).toEqual([
      'Gold',
      'Golden Beach',
      'New Golden Beach',
      'Bol',
    ]);
  });
});

describe('filters and order', () => {
  it('lists in curated order when every parameter is empty', async () => {
    await loadSpots({ name: 'Second', rank: 2 }, { name: 'First', rank: 1 });

    expect(await searchNames('query=&country=&limit=')).toEqual(['First', 'Second']);
  });

  it('filters by a country code in any case', async () => {
    await loadSpots({ name: 'Bol', country: 'HR' }, { name: 'Gold', country: 'DE' });

    expect(await searchNames({ country: 'hr' })).toEqual(['Bol']);
  });

  it('filters by status', async () => {
    await loadSpots({ name: 'Bol', status: 'catalogue' }, { name: 'Gold', status: 'ready' });

    expect(await searchNames({ status: 'ready' })).toEqual(['Gold']);
  });

  it('filters by map bounds', async () => {
    await loadSpots(
      { name: 'Inside', lat: 45.5, lon: 10.5 },
      { name: 'North', lat: 46.5, lon: 10.5 },
      { name: 'East', lat: 45.5, lon: 11.5 },
    );

    expect(await searchNames({ south: 45, west: 10, north: 46, east: 11 })).toEqual(['Inside']);
  });

  it('accepts map bounds that cross the antimeridian', async () => {
    await loadSpots({ name: 'Inside', lat: 0, lon: 177 }, { name: 'Outside', lat: 0, lon: 0 });

    expect(await searchNames({ south: -1, west: 170, north: 1, east: -170 })).toEqual(['Inside']);
  });

  it('sorts popular spots by follower count, then by curated order', async () => {
    await createSpot(server, { name: 'Second', curatedRank: 2 });
    await createSpot(server, { name: 'First', curatedRank: 1 });
    const spot = await createSpot(server, { name: 'Followed', curatedRank: 3 });
    const user = await createUser(server);
    await insertRow(server, 'follows', { userId: user.id, spotId: spot.id });

    expect(await searchNames({ sort: 'popular' })).toEqual(['Followed', 'First', 'Second']);
  });

  it.each([
    ['08:00:59', ['First', 'Followed']],
    ['08:01:00', ['Followed', 'First']],
  ])(
    'reuses the popular order of 08:00:00 for one minute: at %s it is %j',
    async (time, expectedNames) => {
      await createSpot(server, { name: 'First', curatedRank: 1 });
      const spot = await createSpot(server, { name: 'Followed', curatedRank: 2 });
      const user = await createUser(server);
      await searchNames({ sort: 'popular' });
      await insertRow(server, 'follows', { userId: user.id, spotId: spot.id });

      server.clock.setTime(`2027-07-15T${time}Z`);

      expect(await searchNames({ sort: 'popular' })).toEqual(expectedNames);
    },
  );

  it('reflects a changed spot at once in a repeated search', async () => {
    await loadSpots({ name: 'Bol', status: 'catalogue' });
    await searchNames({ status: 'estimating' });

    await server.database.query("UPDATE spots SET status = 'estimating'");

    expect(await searchNames({ status: 'estimating' })).toEqual(['Bol']);
  });

  it.each([
    ['text of 101 characters', { query: 'a'.repeat(101) }, /query.*100/],
    ['a limit of 501', { limit: 501 }, /limit.*500/],
    ['incomplete bounds', { south: 45, north: 46 }, /given together/],
    ['inverted bounds', { south: 46, west: 10, north: 45, east: 11 }, /south must not exceed/],
  ])('rejects %s and names the cause', async (_title, parameters, expectedDetail) => {
    const response = await server.api.get('/spots').query(parameters).expect(400);

    expect(response.body.detail).toMatch(expectedDetail);
  });
});

describe('concurrent writes', () => {
  function updateSpot(transaction, spot) {
    const activation = { spotId: spot.id, userId: null, addedAt: server.clock.getTime() };
    return updateCatalogueSpotToEstimating(transaction, activation);
  }

  function selectBlockedWriter() {
    return selectRow(
      server.database,
      `SELECT id FROM information_schema.processlist
       WHERE db = DATABASE() AND info LIKE 'INSERT INTO write_locks%'`,
    );
  }

  it('finds a change that was uncommitted during a later write and a search', async () => {
    const firstSpot = await createSpot(server, {
      name: 'Bol',
      status: 'catalogue',
      curatedRank: 1,
    });
    const secondSpot = await createSpot(server, {
      name: 'Gold',
      status: 'catalogue',
      curatedRank: 2,
    });
    const searchChangedNames = () => searchNames({ status: 'estimating' });

    let secondWrite;
    await runInTransaction(server.database, async (transaction) => {
      await updateSpot(transaction, firstSpot);
      secondWrite = runInTransaction(server.database, (other) => updateSpot(other, secondSpot));
      await vi.waitUntil(
        async () => (await searchChangedNames()).length > 0 || selectBlockedWriter(),
        { timeout: 4000 },
      );
    });
    await secondWrite;

    expect(await searchChangedNames()).toEqual(['Bol', 'Gold']);
  });
});
