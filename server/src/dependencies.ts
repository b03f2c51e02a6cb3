import type { Logger } from 'pino';

import type { AiClient } from './clients/ai-client.ts';
import type { IdTokenClient } from './clients/id-token-client.ts';
import type { MailClient } from './clients/mail-client.ts';
import type { ReceiptClient } from './clients/receipts/receipt-client.ts';
import type { WeatherClient } from './clients/weather-client.ts';
import type { Config } from './config.ts';
import { createDatabase, type Database } from './db/database.ts';
import { createReplica, type Replica } from './db/replica.ts';
import type { Sport } from './domain/enums.ts';
import type { Clock } from './domain/time.ts';
import { createForecastCache, type ForecastCache } from './features/forecasts/forecast-cache.ts';
import { type Outlook, selectChangedOutlooks } from './features/recommendations/queries.ts';
import { type IndexedSpot, selectChangedSpots } from './features/spots/queries.ts';
import { createSearchCache, type SearchCache } from './features/spots/search-response.ts';
import { type BackgroundTasks, createBackgroundTasks } from './jobs/background-tasks.ts';
import { createEventBus, type EventBus } from './realtime/event-bus.ts';

/** What an entry point provides: real clients in production, stand-ins in dev/ and test/. */
export interface ExternalDependencies {
  config: Config;
  clock: Clock;
  logger: Logger;
  weather: WeatherClient;
  mail: MailClient;
  idTokens: IdTokenClient;
  receipts: ReceiptClient;
  ai: AiClient | null;
}

export interface Connections {
  database: Database;
  eventBus: EventBus;
  backgroundTasks: BackgroundTasks;
}

/** The external dependencies plus the connections and caches of one server instance. */
export interface Dependencies extends ExternalDependencies, Connections {
  forecastCache: ForecastCache;
  searchCache: SearchCache;
  spotReplica: Replica<IndexedSpot>;
  outlookReplicas: Record<Sport, Replica<Outlook>>;
}

function openConnections({ config, logger }: ExternalDependencies): Connections {
  return {
    database: createDatabase(config.DATABASE_URL),
    eventBus: createEventBus(config, logger),
    backgroundTasks: createBackgroundTasks(logger),
  };
}

export function createDependencies(
  external: ExternalDependencies,
  connections: Connections = openConnections(external),
): Dependencies {
  const { database } = connections;
  const createOutlookReplica = (sport: Sport): Replica<Outlook> =>
    createReplica((cursor) => selectChangedOutlooks(database, sport, cursor));
  return {
    ...external,
    ...connections,
    forecastCache: createForecastCache(database),
    searchCache: createSearchCache(),
    spotReplica: createReplica((cursor) => selectChangedSpots(database, cursor)),
    outlookReplicas: {
      windsurf: createOutlookReplica('windsurf'),
      kitesurf: createOutlookReplica('kitesurf'),
      wingfoil: createOutlookReplica('wingfoil'),
    },
  };
}
