import DataLoader from 'dataloader';
import { keyBy, uniq } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

import { type Queryable, selectRows } from '../../db/database.ts';
import type { SpotStatus } from '../../domain/enums.ts';
import type { SerializedJson } from '../../http/serialized-json.ts';
import type { SpotForecast } from './schemas.ts';

/** Everything that can differ between two forecast responses for the same spot and query. */
interface ForecastRevision {
  spotId: string;
  status: SpotStatus;
  version: string | null;
}

export interface ForecastCache {
  /** Always reads the database, so it reflects the writes of every instance. */
  loadRevision: (spotId: string) => Promise<ForecastRevision | undefined>;
  responses: LRUCache<string, SerializedJson<SpotForecast>>;
}

const MAX_SIZE_BYTES = 64 * 1024 * 1024;

async function selectForecastRevisions(
  queryable: Queryable,
  spotIds: readonly string[],
): Promise<(ForecastRevision | undefined)[]> {
  const rows = await selectRows<ForecastRevision>(
    queryable,
    `SELECT spots.id AS spotId, status, version
     FROM spots LEFT JOIN forecast_states ON forecast_states.spot_id = spots.id
     WHERE spots.id IN (?)`,
    [uniq(spotIds)],
  );
  const revisionsBySpotId = keyBy(rows, ({ spotId }) => spotId);
  return spotIds.map((spotId) => revisionsBySpotId[spotId]);
}

export function createForecastCache(queryable: Queryable): ForecastCache {
  // The requests of one event-loop iteration share a query, which is the main cost of a cache hit.
  const revisionLoader = new DataLoader(
    (spotIds: readonly string[]) => selectForecastRevisions(queryable, spotIds),
    { cache: false, batchScheduleFn: (dispatchBatch) => setImmediate(dispatchBatch) },
  );
  return {
    loadRevision: (spotId) => revisionLoader.load(spotId),
    responses: new LRUCache({
      maxSize: MAX_SIZE_BYTES,
      sizeCalculation: ({ gzipBytes }) => gzipBytes.length,
    }),
  };
}
