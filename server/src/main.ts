import { createIdTokenClient } from './clients/id-token-client.ts';
import { createSmtpClient } from './clients/mail-client.ts';
import { createOpenMeteoClient } from './clients/open-meteo-client.ts';
import { createReceiptClient } from './clients/receipts/receipt-client.ts';
import { configSchema, parseConfig } from './config.ts';
import { createDependencies } from './dependencies.ts';
import { systemClock } from './domain/time.ts';
import { jobs } from './jobs/job-list.ts';
import { createLogger } from './logger.ts';
import { createOptionalClients } from './optional-clients.ts';
import { prepareDatabase } from './prepare-database.ts';
import { registerShutdownHandler, runEntryPoint } from './process.ts';
import { startServer } from './server.ts';

runEntryPoint(async () => {
  const config = parseConfig(configSchema, process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const dependencies = createDependencies({
    config,
    logger,
    clock: systemClock,
    weather: createOpenMeteoClient({ baseUrl: config.WEATHER_API_URL, clock: systemClock }),
    mail: createSmtpClient({ url: config.SMTP_URL, from: config.MAIL_FROM }),
    idTokens: createIdTokenClient({
      clock: systemClock,
      clientIds: { apple: config.APPLE_CLIENT_IDS, google: config.GOOGLE_CLIENT_IDS },
    }),
    receipts: createReceiptClient(config),
    ...createOptionalClients(config),
  });

  await prepareDatabase(dependencies);
  // Otherwise the first requests would wait for whole tables.
  for (const replica of [
    dependencies.spotReplica,
    ...Object.values(dependencies.outlookReplicas),
  ]) {
    await replica.loadSnapshot();
  }
  const { port, stopServer } = await startServer(dependencies, jobs);
  registerShutdownHandler(stopServer);
  logger.info({ port }, 'Server listening');
});
