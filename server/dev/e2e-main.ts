/**
 * The server for end-to-end tests and screenshots: the dev entry's stand-ins and sample data in a
 * temporary database, with a clock that runs from START_TIME, an unreachable AI service and no job
 * scheduler. It listens on a free loopback port (or PORT), prints `API_URL=<address>` when it is
 * ready, and drops its database on SIGTERM. Tests control it through these routes:
 *
 *   POST /dev/reset                 restores the database, the clock and the weather
 *   PUT  /dev/clock                 {time}
 *   POST /dev/jobs/{name}           runs one job to its end
 *   POST /dev/sessions              {login: 'rider' | 'pro' | 'moderator'} -> {token, user}
 *   GET  /dev/sign-in-codes/{email} -> {code}, the last one mailed
 *   GET  /dev/spots/{slug}          -> Spot
 *   PUT  /dev/spots/{slug}/weather  dailyWindSchema -> Spot, after its refresh
 */
import express, { type Express } from 'express';

import { createApp } from '../src/app.ts';
import { createDependencies } from '../src/dependencies.ts';
import { refreshDueSpots } from '../src/features/forecasts/refresh.ts';
import { prepareDatabase } from '../src/prepare-database.ts';
import { registerShutdownHandler, runEntryPoint } from '../src/process.ts';
import { startServer } from '../src/server.ts';
import { createDevMailClient } from './auth/dev-mail-client.ts';
import { createSignInCodeRouter } from './auth/sign-in-code-routes.ts';
import { createControllableClock } from './controllable-clock.ts';
import { createDatabaseSnapshot, restoreDatabaseSnapshot } from './database-snapshot.ts';
import { createTemporaryDatabase, dropDatabase } from './databases.ts';
import { createDevDependencies } from './dev-dependencies.ts';
import { createControlRouter } from './e2e/control-routes.ts';
import { type FixedWeather, overrideWeather } from './e2e/fixed-weather.ts';
import { startUnreachableService } from './e2e/unreachable-service.ts';
import { seedSampleData } from './seed/sample-data.ts';

/** A Thursday, 09:41 in Berlin. */
const START_TIME = '2027-07-15T07:41:00Z';

runEntryPoint(async () => {
  const databaseUrl = await createTemporaryDatabase();
  const clock = createControllableClock(START_TIME, Date.now);
  const fixedWeathers: FixedWeather[] = [];
  const environment = {
    HOST: '127.0.0.1',
    PORT: '0',
    AI_API_URL: `${await startUnreachableService()}/v1`,
    ...process.env,
    DATABASE_URL: databaseUrl,
  };
  const mail = createDevMailClient(() => undefined);
  const external = { ...createDevDependencies(environment, clock), mail };
  const weather = overrideWeather(external.weather, fixedWeathers);
  const dependencies = createDependencies({ ...external, weather });
  const { database, eventBus, backgroundTasks } = dependencies;

  await prepareDatabase(dependencies);
  await seedSampleData(dependencies);
  await refreshDueSpots(dependencies);
  const snapshot = await createDatabaseSnapshot(database);

  /** A new app has empty caches and rate limits, and shares the connections. */
  function createControlledApp(): Express {
    const connections = { database, eventBus, backgroundTasks };
    const appDependencies = createDependencies({ ...external, weather }, connections);
    return express()
      .use('/dev', createControlRouter(appDependencies, clock, fixedWeathers))
      .use('/dev', createSignInCodeRouter(mail))
      .use(createApp(appDependencies));
  }

  let app = createControlledApp();
  const resettableApp = express()
    .post('/dev/reset', async (_request, response) => {
      await backgroundTasks.waitForTasks();
      await restoreDatabaseSnapshot(database, snapshot);
      clock.setTime(START_TIME);
      fixedWeathers.length = 0;
      app = createControlledApp();
      response.status(204).end();
    })
    .use((request, response) => void app(request, response));

  const { port, stopServer } = await startServer(dependencies, [], resettableApp);
  registerShutdownHandler(async () => {
    await stopServer();
    await dropDatabase(databaseUrl);
  });
  console.log(`API_URL=http://127.0.0.1:${port}`);
});
