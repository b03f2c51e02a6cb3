import { chunk } from 'es-toolkit';

import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../domain/time.ts';
import type { Job } from '../../jobs/job.ts';
import { type AlertKey, selectUnannouncedAlerts } from './due-queries.ts';
import { deleteAlertsBefore, selectSpotsWithAlerts, upsertAnnouncedAlerts } from './queries.ts';

const SPOT_BATCH_SIZE = 20;
/** An insert locks the rows of its users, so a batch stays small. */
const ALERT_BATCH_SIZE = 500;
/** A row prevents a second alert until its day has ended in every time zone. */
const RETENTION_MS = 2 * DAY_MS;

async function announceAlerts(
  { database, eventBus }: Dependencies,
  keys: readonly AlertKey[],
): Promise<void> {
  await runInTransaction(database, (transaction) => upsertAnnouncedAlerts(transaction, keys));
  for (const userId of new Set(keys.map((key) => key.userId))) {
    eventBus.publishEvent(`user:${userId}`, { type: 'alertsDue' });
  }
}

/** Runs every minute, because a refresh, a settings change and 07:00 all make alerts due. */
export const storeAlertsJob: Job = {
  name: 'store-alerts',
  schedule: '* * * * *',
  async run(dependencies, signal) {
    const { database, clock } = dependencies;
    for (const spots of chunk(await selectSpotsWithAlerts(database), SPOT_BATCH_SIZE)) {
      if (signal.aborted) return;
      const keys = await selectUnannouncedAlerts(database, { spots, now: clock.getTime() });
      for (const batch of chunk(keys, ALERT_BATCH_SIZE)) await announceAlerts(dependencies, batch);
    }
  },
};

export const pruneAlertsJob: Job = {
  name: 'prune-alerts',
  schedule: '50 2 * * *',
  run: ({ database, clock }) =>
    deleteAlertsBefore(database, addMilliseconds(clock.getTime(), -RETENTION_MS)),
};

export const alertJobs: Job[] = [storeAlertsJob, pruneAlertsJob];
