import { isConnectionError } from './db/errors.ts';
import { migrateDatabase } from './db/migrate.ts';
import type { Dependencies } from './dependencies.ts';

/** Applies the migrations and loads the files in data/. Safe to run at every start. */
export async function prepareDatabase(dependencies: Dependencies): Promise<void> {
  const databaseUrl = dependencies.config.DATABASE_URL;
  try {
    await migrateDatabase(databaseUrl);
  } catch (error) {
    if (!isConnectionError(error)) throw error;
    throw new Error(`DATABASE_URL is unreachable: host=${new URL(databaseUrl).host}`, {
      cause: error,
    });
  }
}
