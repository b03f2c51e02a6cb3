import { Cron } from 'croner';

import { executeStatement, type Queryable, selectRow } from '../db/database.ts';
import { runInTransaction } from '../db/transaction.ts';
import type { Dependencies } from '../dependencies.ts';

const LOCK_CHECK_INTERVAL_MS = 1000;

export interface Job {
  name: string;
  /** Cron pattern in UTC, at most once a minute. A run that was missed is made up for. */
  schedule: string;
  /** Must be idempotent, and return soon after `signal` aborts. */
  run: (dependencies: Dependencies, signal: AbortSignal) => Promise<void>;
}

async function registerJob(queryable: Queryable, name: string): Promise<void> {
  // An unconditional INSERT IGNORE would wait for the row lock of a running job.
  if (await selectRow(queryable, 'SELECT name FROM jobs WHERE name = ?', [name])) return;
  await executeStatement(queryable, 'INSERT IGNORE INTO jobs (name) VALUES (?)', [name]);
}

function isJobDue(job: Job, lastRunAt: Date | null, now: Date): boolean {
  if (lastRunAt === null) return true;
  const nextRunAt = new Cron(job.schedule, { utcOffset: 0 }).nextRun(lastRunAt);
  return nextRunAt !== null && nextRunAt <= now;
}

/**
 * The signal of `callback` aborts when the connection of `transaction`, and with it the lock, is
 * lost. The checks also keep MySQL from closing that connection as idle.
 */
async function runWithLockCheck(
  transaction: Queryable,
  callback: (lockSignal: AbortSignal) => Promise<void>,
): Promise<void> {
  const abortController = new AbortController();
  const timer = setInterval(() => {
    selectRow(transaction, 'SELECT 1').catch((error: unknown) => abortController.abort(error));
  }, LOCK_CHECK_INTERVAL_MS);
  try {
    await callback(abortController.signal);
    abortController.signal.throwIfAborted();
  } finally {
    clearInterval(timer);
    // Concurrent work of a job that has failed must not outlive the lock either.
    abortController.abort();
  }
}

/**
 * Runs `job` unless it is not due or another instance holds its row lock. The lock ends with the
 * connection, so a run that was killed, aborted or failed stays due.
 */
export async function runJobIfDue(
  dependencies: Dependencies,
  job: Job,
  signal: AbortSignal,
): Promise<void> {
  const { database, clock, logger } = dependencies;
  await registerJob(database, job.name);
  await runInTransaction(database, async (transaction) => {
    const claim = await selectRow<{ lastRunAt: Date | null }>(
      transaction,
      'SELECT last_run_at AS lastRunAt FROM jobs WHERE name = ? FOR UPDATE SKIP LOCKED',
      [job.name],
    );
    const startedAt = clock.getTime();
    if (!claim || !isJobDue(job, claim.lastRunAt, startedAt)) return;

    await runWithLockCheck(transaction, (lockSignal) =>
      job.run(dependencies, AbortSignal.any([signal, lockSignal])),
    );
    if (signal.aborted) return;
    await executeStatement(transaction, 'UPDATE jobs SET last_run_at = ? WHERE name = ?', [
      startedAt,
      job.name,
    ]);
    logger.debug({ job: job.name, startedAt }, 'Job finished');
  });
}
