import { LRUCache } from 'lru-cache';

import { type Database, selectRow } from '../../db/database.ts';
import { type Clock, MINUTE_MS } from '../../domain/time.ts';
import { SerializedJson } from '../../http/serialized-json.ts';
import type { Spot, SpotSearch } from './schemas.ts';
import { selectSpotsBySearch } from './search-query.ts';

const MAX_SIZE_BYTES = 16 * 1024 * 1024;
const MAX_ENTRY_COUNT = 2000;

type SearchResponse = SerializedJson<{ spots: Spot[] }>;

export interface SearchCache {
  fetchResponse: (search: SpotSearch) => Promise<SearchResponse>;
}

/**
 * The broadest searches are the slowest and the most repeated ones. A response is reused until a
 * spot changes or the clock minute ends, so the order by popularity lags by at most a minute.
 */
export function createSearchCache(database: Database, clock: Clock): SearchCache {
  const responses = new LRUCache<string, SearchResponse, SpotSearch>({
    max: MAX_ENTRY_COUNT,
    maxSize: MAX_SIZE_BYTES,
    sizeCalculation: ({ byteCount }) => byteCount,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleResponse, { context }) =>
      new SerializedJson({ spots: await selectSpotsBySearch(database, context) }),
  });
  return {
    async fetchResponse(search) {
      const lastUpdate = await selectRow(
        database,
        'SELECT CAST(MAX(row_updated_at) AS CHAR) AS time FROM spots',
      );
      const minuteIndex = Math.floor(clock.getTime().getTime() / MINUTE_MS);
      const key = JSON.stringify([lastUpdate, minuteIndex, search]);
      return responses.forceFetch(key, { context: search });
    },
  };
}
