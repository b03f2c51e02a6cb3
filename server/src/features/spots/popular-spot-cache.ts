import { LRUCache } from 'lru-cache';

import type { Database } from '../../db/database.ts';
import { type Clock, MINUTE_MS } from '../../domain/time.ts';
import type { Spot, SpotSearch } from './schemas.ts';
import { selectSpotsBySearch } from './search-query.ts';

const MAX_ENTRY_COUNT = 50;

export interface PopularSpotCache {
  fetchSpots: (search: SpotSearch) => Promise<Spot[]>;
}

/** Sorting by popularity counts every follow, so a result is reused within a clock minute. */
export function createPopularSpotCache(database: Database, clock: Clock): PopularSpotCache {
  const results = new LRUCache<string, Spot[], SpotSearch>({
    max: MAX_ENTRY_COUNT,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleSpots, { context }) => selectSpotsBySearch(database, context),
  });
  return {
    fetchSpots(search) {
      const minuteIndex = Math.floor(clock.getTime().getTime() / MINUTE_MS);
      return results.forceFetch(JSON.stringify([minuteIndex, search]), { context: search });
    },
  };
}
