import pMap from 'p-map';

import { type Queryable, selectRows } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { recomputeForecast } from '../forecasts/recompute.ts';

async function selectSpotIdsWithExpiredSummaries(
  queryable: Queryable,
  now: Date,
): Promise<string[]> {
  const rows = await selectRows<{ spotId: string }>(
    queryable,
    `SELECT DISTINCT spot_id AS spotId
     FROM session_windows JOIN summaries USING (spot_id, sport, local_date)
     WHERE end_time > ? - INTERVAL 1 DAY AND end_time <= ? AND generated_at < end_time`,
    [now, now],
  );
  return rows.map(({ spotId }) => spotId);
}

/**
 * A summary expires when one of its windows ends. The next refresh would replace it too, but that
 * is hours away for a catalogue spot or during an outage of the weather server.
 */
export async function replaceExpiredSummaries(
  dependencies: Dependencies,
  signal: AbortSignal,
): Promise<void> {
  const { database, clock } = dependencies;
  const spotIds = await selectSpotIdsWithExpiredSummaries(database, clock.getTime());
  await pMap(
    spotIds,
    async (spotId) => {
      if (!signal.aborted) await recomputeForecast(dependencies, spotId);
    },
    { concurrency: 1, stopOnError: false },
  );
}
