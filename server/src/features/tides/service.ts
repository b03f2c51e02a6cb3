import type { Queryable } from '../../db/database.ts';
import type { Spot } from '../spots/schemas.ts';
import { selectLatestTideRevisions } from './queries.ts';
import { tideRangeSchema, type UsableTideRange } from './schemas.ts';
import { getEstimatedTideRange } from './stations.ts';

type SpotReference = Pick<Spot, 'id' | 'slug'>;

/**
 * Returns ranges by spot id: the latest user edit, or else the catalogue's estimate. An edit with
 * two open bounds states that every tide is usable, so it also replaces the estimate.
 */
export async function getUsableTideRanges(
  queryable: Queryable,
  spots: readonly SpotReference[],
): Promise<Map<string, UsableTideRange>> {
  const ranges = new Map<string, UsableTideRange>();
  for (const { id, slug } of spots) {
    const estimatedRange = getEstimatedTideRange(slug);
    if (estimatedRange) ranges.set(id, { ...estimatedRange, isEstimate: true });
  }

  const spotIds = spots.map(({ id }) => id);
  for (const { spotId, value } of await selectLatestTideRevisions(queryable, spotIds)) {
    ranges.set(spotId, { ...tideRangeSchema.parse(JSON.parse(value)), isEstimate: false });
  }
  return ranges;
}

export async function getUsableTideRange(
  queryable: Queryable,
  spot: SpotReference,
): Promise<UsableTideRange | null> {
  const ranges = await getUsableTideRanges(queryable, [spot]);
  return ranges.get(spot.id) ?? null;
}
