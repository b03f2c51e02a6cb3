import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { executeStatement, selectRows } from '../../src/db/database.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';
import { selectSpotFit } from '../../src/features/learning/queries.ts';
import { createUser, insertRow } from '../factories.ts';
import { createSpot } from '../spot-factory.ts';
import { setUpTestServer } from '../test-server.ts';
import { startDatabaseProxy } from './database-proxy.ts';
import {
  createEmptyDatabase,
  PROCESS_TEST_OPTIONS,
  sendSteadyWind,
  spawnServerProcess,
  startServerProcess,
} from './server-process.ts';

const server = setUpTestServer();

/** Starts a server and kills it while it awaits the result of the statement that contains `sql`. */
async function killDuringStatement(databaseUrl, sql, handleWeatherRequest) {
  const proxy = await startDatabaseProxy(databaseUrl);
  const stalledStatement = proxy.stallResponseTo(sql);
  const serverProcess = await spawnServerProcess({ DATABASE_URL: proxy.url }, handleWeatherRequest);
  await stalledStatement;
  await serverProcess.stopProcess('SIGKILL');
}

describe('a restart after SIGKILL', PROCESS_TEST_OPTIONS, () => {
  it('completes the first migration', async () => {
    const DATABASE_URL = await createEmptyDatabase();
    await killDuringStatement(DATABASE_URL, 'sign_in_codes');

    const { api } = await startServerProcess({ DATABASE_URL });

    await api.post('/auth/code').send({ email: 'nina@example.com' }).expect(204);
  });

  it('can repeat every migration that ran without being recorded', async () => {
    await executeStatement(server.database, 'DELETE FROM schemaversion');

    await expect(migrateDatabase(server.config.DATABASE_URL)).resolves.toBeUndefined();
  });

  it('completes a refresh', async () => {
    const { DATABASE_URL } = server.config;
    const selectIncompleteSpots = () =>
      selectRows(
        server.database,
        `SELECT slug FROM spots WHERE status = 'ready'
           AND (SELECT COUNT(*) FROM forecasts WHERE spot_id = spots.id) < 3`,
      );
    await killDuringStatement(DATABASE_URL, 'INTO forecasts', sendSteadyWind);
    expect(await selectIncompleteSpots()).not.toEqual([]);

    const { waitForJob } = await startServerProcess({ DATABASE_URL }, sendSteadyWind);
    await waitForJob('refresh-forecasts');

    expect(await selectIncompleteSpots()).toEqual([]);
  });

  it('completes a re-fit', async () => {
    const { DATABASE_URL } = server.config;
    const { id: spotId } = await createSpot(server);
    const { id: userId } = await createUser(server);
    const time = new Date();
    const report = { id: randomUUID(), spotId, userId, time, windKt: 16, createdAt: time };
    await insertRow(server, 'wind_reports', report);
    await killDuringStatement(DATABASE_URL, 'INTO spot_fits');
    expect(await selectSpotFit(server.database, spotId)).toBeUndefined();

    const { waitForJob } = await startServerProcess({ DATABASE_URL });
    await waitForJob('refit-spots');

    expect(await selectSpotFit(server.database, spotId)).toBeDefined();
  });
});
