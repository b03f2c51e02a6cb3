import { createDependencies } from '../src/dependencies.ts';
import { systemClock } from '../src/domain/time.ts';
import { jobs } from '../src/jobs/job-list.ts';
import { prepareDatabase } from '../src/prepare-database.ts';
import { registerShutdownHandler, runEntryPoint } from '../src/process.ts';
import { startServer } from '../src/server.ts';
import { createDatabaseIfAbsent } from './databases.ts';
import { createDevDependencies } from './dev-dependencies.ts';
import { seedSampleData } from './seed/sample-data.ts';
import { TEST_LOGINS } from './seed/users.ts';

runEntryPoint(async () => {
  const dependencies = createDependencies(createDevDependencies(process.env, systemClock));
  await createDatabaseIfAbsent(dependencies.config.DATABASE_URL);
  await prepareDatabase(dependencies);
  await seedSampleData(dependencies);
  const { port, stopServer } = await startServer(dependencies, jobs);
  registerShutdownHandler(stopServer);

  const emails = Object.values(TEST_LOGINS).map(({ email }) => email);
  console.log(`Whitecap server: http://localhost:${port} (${dependencies.weather.source.name})`);
  console.log(`Test logins: ${emails.join(', ')}. Sign-in codes are printed here.`);
});
