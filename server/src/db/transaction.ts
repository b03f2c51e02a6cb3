import { acquireConnection, type Database, executeStatement, type Queryable } from './database.ts';
import { isDeadlockError } from './errors.ts';

const MAX_ATTEMPT_COUNT = 3;

type TransactionCallback<Result> = (transaction: Queryable) => Promise<Result>;

async function attemptTransaction<Result>(
  database: Database,
  callback: TransactionCallback<Result>,
): Promise<Result> {
  const connection = await acquireConnection(database);
  try {
    await executeStatement(connection, 'START TRANSACTION');
    const result = await callback(connection);
    await executeStatement(connection, 'COMMIT');
    return result;
  } catch (error) {
    await executeStatement(connection, 'ROLLBACK').catch(() => connection.destroy());
    throw error;
  } finally {
    connection.release();
  }
}

/**
 * Commits when `callback` resolves and rolls back when it rejects. `callback` runs again after a
 * deadlock, so it must have no effect outside `transaction`. It must not query the pool either:
 * concurrent transactions that each wait for a second connection exhaust it.
 */
export async function runInTransaction<Result>(
  database: Database,
  callback: TransactionCallback<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await attemptTransaction(database, callback);
    } catch (error) {
      if (!isDeadlockError(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
