import type { IndexedSpot } from './queries.ts';
import { DEFAULT_SPOT_LIMIT, type Spot, type SpotSearch } from './schemas.ts';
import { createMatchRanker, splitSearchWords } from './search-terms.ts';

function isInBounds(
  { lat, lon }: Spot,
  { south = -90, west = -180, north = 90, east = 180 }: SpotSearch,
): boolean {
  if (lat < south || lat > north) return false;
  // An area that crosses the antimeridian has west > east.
  return west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
}

function isFilterMatch(spot: Spot, search: SpotSearch): boolean {
  if (search.country && spot.country !== search.country) return false;
  if (search.status && spot.status !== search.status) return false;
  return isInBounds(spot, search);
}

/** Orders by `followerCountsBySpotId`, then by the kind of text match, then by curated rank. */
export function searchSpots(
  indexedSpots: Iterable<IndexedSpot>,
  search: SpotSearch,
  followerCountsBySpotId?: ReadonlyMap<string, number>,
): Spot[] {
  const words = splitSearchWords(search.query ?? '');
  if (search.query && words.length === 0) return [];

  const rankMatch = createMatchRanker(words);
  const matches = [];
  for (const { spot, searchTerms, curatedRank } of indexedSpots) {
    const matchRank = isFilterMatch(spot, search) ? rankMatch(searchTerms) : null;
    if (matchRank === null) continue;
    const followerCount = followerCountsBySpotId?.get(spot.id) ?? 0;
    matches.push({ spot, followerCount, matchRank, curatedRank });
  }
  matches.sort(
    (a, b) =>
      b.followerCount - a.followerCount ||
      a.matchRank - b.matchRank ||
      a.curatedRank - b.curatedRank ||
      a.spot.id.localeCompare(b.spot.id),
  );
  return matches.slice(0, search.limit ?? DEFAULT_SPOT_LIMIT).map(({ spot }) => spot);
}
