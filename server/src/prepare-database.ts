import type { Config } from './config.ts';
import type { Database } from './db/database.ts';
import { isConnectionError } from './db/errors.ts';
import { migrateDatabase } from './db/migrate.ts';
import { loadCatalogue } from './features/spots/catalogue.ts';
import { loadBundledTerrain } from './features/terrain/bundled-terrain.ts';

/** Applies the migrations and loads the files in data/. Safe to run at every start. */
export async function prepareDatabase({
  config,
  database,
}: {
  config: Pick<Config, 'DATABASE_URL'>;
  database: Database;
}): Promise<void> {
  const databaseUrl = config.DATABASE_URL;
  try {
    await migrateDatabase(databaseUrl);
  } catch (error) {
    if (!isConnectionError(error)) throw error;
    throw new Error(`DATABASE_URL is unreachable: host=${new URL(databaseUrl).host}`, {
      cause: error,
    });
  }
  await loadCatalogue(database);
  await loadBundledTerrain(database);
}
