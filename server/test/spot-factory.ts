import { randomUUID } from 'node:crypto';

import { requireSpot } from '../src/features/spots/queries.ts';
import { buildSearchTerms } from '../src/features/spots/search-terms.ts';
import { insertRow } from './factories.ts';

/** A ready, non-thermal, non-tidal sea spot that faces west. */
function buildSpotFields() {
  const id = randomUUID();
  return {
    id,
    slug: id,
    name: 'Test Beach',
    country: 'DE',
    region: 'Baltic Sea',
    timeZone: 'Europe/Berlin',
    lat: 54.4,
    lon: 11,
    seawardBearingDeg: 270,
    waterType: 'sea',
    thermal: false,
    isTidal: false,
    status: 'ready',
  };
}

export function buildCatalogueEntry(overrides = {}) {
  return { ...buildSpotFields(), aliases: [], regionTranslations: {}, rank: 1, ...overrides };
}

export async function createSpot(dependencies, overrides = {}) {
  const row = { ...buildSpotFields(), regionTranslations: '{}', modelMix: '{}', ...overrides };
  const searchTerms = JSON.stringify(buildSearchTerms(row.name, []));
  await insertRow(dependencies, 'spots', { ...row, searchTerms });
  return requireSpot(dependencies.database, row.id);
}
