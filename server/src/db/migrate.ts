import path from 'node:path';

import { createConnection, type RowDataPacket } from 'mysql2/promise';
import Postgrator from 'postgrator';

const MIGRATION_PATTERN = path.join(import.meta.dirname, '../../migrations/*.sql');
const LOCK_TIMEOUT_SECONDS = 300;

/** Applies the pending migrations. Instances that start together take turns through a lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const connection = await createConnection({ uri: databaseUrl, multipleStatements: true });
  try {
    // Lock names are server-wide and limited to 64 characters. Closing the connection releases it.
    const [[lock]] = await connection.query<RowDataPacket[]>(
      "SELECT GET_LOCK(LEFT(CONCAT('migrate:', DATABASE()), 64), ?) AS isAcquired",
      [LOCK_TIMEOUT_SECONDS],
    );
    if (lock?.isAcquired !== 1) {
      throw new Error(`Migration lock not acquired: timeoutSeconds=${LOCK_TIMEOUT_SECONDS}`);
    }
    const postgrator = new Postgrator({
      driver: 'mysql',
      database: connection.config.database,
      migrationPattern: MIGRATION_PATTERN,
      newline: 'LF',
      execQuery: async (sql) => {
        const [rows] = await connection.query<RowDataPacket[]>(sql);
        return { rows };
      },
    });
    await postgrator.migrate();
  } finally {
    await connection.end();
  }
}
