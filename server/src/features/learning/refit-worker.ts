import { on } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';

import { createDatabase } from '../../db/database.ts';
import { computeSpotFit } from './refit.ts';

if (!parentPort) throw new Error('refit-worker must run in a worker thread');

// The worker has its own connection, so that parsing the archive does not block requests either.
const database = createDatabase((workerData as { databaseUrl: string }).databaseUrl);

for await (const [spotId] of on(parentPort, 'message')) {
  parentPort.postMessage(await computeSpotFit(database, spotId as string));
}
