import type { Config } from '../config.ts';
import { createDatabase, type Database } from '../db/database.ts';
import { prepareDatabase } from '../prepare-database.ts';

/** Prepares the database as a server start does, and closes it after `callback`. */
export async function runWithDatabase<Result>(
  config: Pick<Config, 'DATABASE_URL'>,
  callback: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = createDatabase(config.DATABASE_URL);
  try {
    await prepareDatabase({ config, database });
    return await callback(database);
  } finally {
    await database.end();
  }
}
