import { groupBy, minBy } from 'es-toolkit';

import { type Queryable, selectRows } from '../../db/database.ts';
import { type ReplicatedRow, ROW_UPDATED_AT_COLUMN } from '../../db/replica.ts';
import type { Sport } from '../../domain/enums.ts';
import type { ForecastOverview } from '../forecasts/queries.ts';
import { selectStoredWindows, type StoredWindow } from '../forecasts/window-queries.ts';

/** What ranking needs of one spot's forecast for one sport. */
export interface Outlook extends ForecastOverview, ReplicatedRow {
  safeWindowsByDate: Record<string, StoredWindow[]>;
}

/** Windows change only together with their forecast, so its `row_updated_at` covers them. */
export async function selectChangedOutlooks(
  queryable: Queryable,
  sport: Sport,
  cursor: string,
): Promise<Outlook[]> {
  const overviews = await selectRows<ForecastOverview & ReplicatedRow>(
    queryable,
    `SELECT spot_id AS spotId, updated_at AS updatedAt, days, ${ROW_UPDATED_AT_COLUMN}
     FROM forecasts WHERE sport = ? AND row_updated_at > ?`,
    [sport, cursor],
  );
  const windows = await selectStoredWindows(queryable, {
    spotIds: overviews.map(({ spotId }) => spotId),
    sport,
    isSafe: true,
    endsAfter: minBy(overviews, ({ updatedAt }) => updatedAt.getTime())?.updatedAt,
  });
  const windowsBySpotId = groupBy(windows, ({ spotId }) => spotId);
  return overviews.map((overview) => ({
    safeWindowsByDate: groupBy(windowsBySpotId[overview.spotId] ?? [], ({ date }) => date),
    ...overview,
  }));
}
