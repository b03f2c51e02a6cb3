import pretty from 'pino-pretty';

import { createOpenMeteoClient } from '../src/clients/open-meteo-client.ts';
import { commonConfigSchema, configSchema, parseConfig } from '../src/config.ts';
import type { ExternalDependencies } from '../src/dependencies.ts';
import type { Clock } from '../src/domain/time.ts';
import { createLogger } from '../src/logger.ts';
import { createOptionalClients } from '../src/optional-clients.ts';
import { createDevMailClient } from './auth/dev-mail-client.ts';
import { testIdTokenClient } from './auth/test-id-token-client.ts';
import { DEV_DATABASE_URL } from './databases.ts';
import { testReceiptClient } from './test-receipt-client.ts';
import { createSampleWeatherClient } from './weather/sample-weather-client.ts';

const DEV_ENVIRONMENT = {
  DATABASE_URL: DEV_DATABASE_URL,
  SESSION_SECRET: 'whitecap-development-session-secret',
  CORS_ORIGINS: '*',
  LOG_LEVEL: 'warn',
};

const devConfigSchema = commonConfigSchema.extend({
  WEATHER_API_URL: configSchema.shape.WEATHER_API_URL.optional(),
});

/** Builds the stand-ins. The variables in `environment` override the dev defaults. */
export function createDevDependencies(
  environment: NodeJS.ProcessEnv,
  clock: Clock,
): ExternalDependencies {
  const config = parseConfig(devConfigSchema, { ...DEV_ENVIRONMENT, ...environment });
  const logger = createLogger(config.LOG_LEVEL, pretty({ ignore: 'pid,hostname', sync: true }));
  return {
    config,
    clock,
    logger,
    weather: config.WEATHER_API_URL
      ? createOpenMeteoClient({ baseUrl: config.WEATHER_API_URL, clock })
      : createSampleWeatherClient({ clock }),
    mail: createDevMailClient(console.log),
    idTokens: testIdTokenClient,
    receipts: testReceiptClient,
    ...createOptionalClients(config),
  };
}
