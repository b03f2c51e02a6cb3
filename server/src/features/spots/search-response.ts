import { LRUCache } from 'lru-cache';

import type { Dependencies } from '../../dependencies.ts';
import { MINUTE_MS } from '../../domain/time.ts';
import { SerializedJson } from '../../http/serialized-json.ts';
import { countFollowersBySpotId } from './queries.ts';
import type { Spot, SpotSearch } from './schemas.ts';
import { searchSpots } from './search.ts';

const MAX_SIZE_BYTES = 16 * 1024 * 1024;
const MAX_ENTRY_COUNT = 2000;

type SearchResponse = SerializedJson<{ spots: Spot[] }>;
export type SearchCache = LRUCache<string, SearchResponse>;

/** Broad searches repeat most, and compressing their results costs more than finding them. */
export function createSearchCache(): SearchCache {
  return new LRUCache({
    max: MAX_ENTRY_COUNT,
    maxSize: MAX_SIZE_BYTES,
    sizeCalculation: ({ gzipBytes }) => gzipBytes.length,
  });
}

/** A changed spot shows at once. The order by popularity lags by at most a minute. */
export async function getSearchResponse(
  { database, clock, spotReplica, searchCache }: Dependencies,
  search: SpotSearch,
): Promise<SearchResponse> {
  const { rowsBySpotId, cursor } = await spotReplica.loadSnapshot();
  const minuteIndex = Math.floor(clock.getTime().getTime() / MINUTE_MS);
  const key = JSON.stringify([cursor, minuteIndex, search]);
  const cachedResponse = searchCache.get(key);
  if (cachedResponse) return cachedResponse;

  const followerCounts =
    search.sort === 'popular' ? await countFollowersBySpotId(database) : undefined;
  const spots = searchSpots(rowsBySpotId.values(), search, followerCounts);
  const response = new SerializedJson({ spots });
  // Map bounds never repeat, so their responses would only displace others from the cache.
  if (search.south === undefined) searchCache.set(key, response);
  return response;
}
