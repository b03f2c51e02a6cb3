import { randomUUID } from 'node:crypto';

import { requireSpot } from '../src/features/spots/queries.ts';
import { insertRow } from './factories.ts';

/** Inserts a ready, non-thermal, non-tidal sea spot that faces west. */
export async function createSpot(dependencies, overrides = {}) {
  const id = randomUUID();
  await insertRow(dependencies, 'spots', {
    id,
    slug: id,
    name: 'Test Beach',
    country: 'DE',
    region: 'Baltic Sea',
    regionTranslations: '{}',
    timeZone: 'Europe/Berlin',
    lat: 54.4,
    lon: 11,
    seawardBearingDeg: 270,
    waterType: 'sea',
    thermal: false,
    isTidal: false,
    status: 'ready',
    modelMix: '{}',
    ...overrides,
  });
  return requireSpot(dependencies.database, id);
}
