import supertest from 'supertest';
import { afterAll, afterEach, beforeAll, beforeEach, expect } from 'vitest';

import { createControllableClock } from '../dev/controllable-clock.ts';
import { createDatabaseSnapshot, restoreDatabaseSnapshot } from '../dev/database-snapshot.ts';
import { createTemporaryDatabase, dropDatabase } from '../dev/databases.ts';
import { createDevDependencies } from '../dev/dev-dependencies.ts';
import { createApp } from '../src/app.ts';
import { createDatabase } from '../src/db/database.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { createDependencies } from '../src/dependencies.ts';
import { createLogger } from '../src/logger.ts';
import { startServer } from '../src/server.ts';
import { addContractValidation, contractViolations } from './contract-validation.ts';

/** A Thursday, 10:00 in Berlin. */
export const TEST_START_TIME = '2027-07-15T08:00:00Z';

async function startInstance({ databaseUrl, clock, environment, ...overrides }) {
  const logLines = [];
  const variables = { DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0', ...environment };
  const dependencies = createDependencies({
    ...createDevDependencies(variables, clock),
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    ...overrides,
  });
  const app = addContractValidation(createApp(dependencies));
  const { port, stopServer } = await startServer(dependencies, [], app);
  const url = `http://127.0.0.1:${port}`;
  return { ...dependencies, url, api: supertest(url), logLines, stopServer };
}

/**
 * Gives each test of a file empty tables, a stopped clock and a listening server without a job
 * scheduler. The returned object holds that server's `Dependencies`, `url`, supertest `api` and
 * `logLines`. Overrides replace dependencies, or set variables under the key `environment`.
 */
export function setUpTestServer(getOverrides = () => ({})) {
  let databaseUrl, database, snapshot, clock;
  const instances = [];

  const stopInstances = () =>
    Promise.all(instances.splice(0).map(({ stopServer }) => stopServer()));
  const server = {
    /** Starts another instance on the same database and clock. */
    async addInstance(overrides = {}) {
      const options = { databaseUrl, clock, ...(await getOverrides()), ...overrides };
      instances.push(await startInstance(options));
      return instances.at(-1);
    },
    async restartServer(overrides = {}) {
      await stopInstances();
      Object.assign(server, await server.addInstance(overrides));
    },
    runJob: (job) => job.run(server, new AbortController().signal),
  };

  beforeAll(async () => {
    databaseUrl = await createTemporaryDatabase();
    await migrateDatabase(databaseUrl);
    database = createDatabase(databaseUrl);
    snapshot = await createDatabaseSnapshot(database);
  });
  beforeEach(async ({ onTestFailed }) => {
    clock = createControllableClock(TEST_START_TIME);
    await restoreDatabaseSnapshot(database, snapshot);
    await server.restartServer();
    onTestFailed(() => console.error(...server.logLines.filter((line) => line.includes('"err"'))));
  });
  afterEach(async () => {
    await stopInstances();
    expect(contractViolations.splice(0)).toEqual([]);
  });
  afterAll(async () => {
    await database?.end();
    await dropDatabase(databaseUrl);
  });
  return server;
}
