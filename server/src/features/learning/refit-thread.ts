import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import type { SpotFitRecord } from './queries.ts';

const HEAP_LIMIT_MB = 192;

export interface RefitThread {
  /** Runs `computeSpotFit` in the worker. Calls must not overlap. */
  requestSpotFit: (spotId: string, signal: AbortSignal) => Promise<SpotFitRecord | null>;
  terminateWorker: () => Promise<void>;
}

function startWorker(databaseUrl: string): Worker {
  const options = {
    workerData: { databaseUrl },
    resourceLimits: { maxOldGenerationSizeMb: HEAP_LIMIT_MB },
  };
  if (import.meta.url.endsWith('.js')) {
    return new Worker(new URL('refit-worker.js', import.meta.url), options);
  }
  // A worker thread does not inherit the TypeScript loader of a process that runs from source.
  const parentUrl = JSON.stringify(import.meta.url);
  const script = `import('tsx/esm/api').then((tsx) => tsx.tsImport('./refit-worker.ts', ${parentUrl}))`;
  return new Worker(script, { ...options, eval: true });
}

/** The worker starts with the first request. An error ends it, and the next request replaces it. */
export function createRefitThread(databaseUrl: string): RefitThread {
  let worker: Worker | null = null;
  return {
    async requestSpotFit(spotId, signal) {
      signal.throwIfAborted();
      worker ??= startWorker(databaseUrl).on('error', () => (worker = null));
      worker.postMessage(spotId);
      const [fit] = (await once(worker, 'message', { signal })) as [SpotFitRecord | null];
      return fit;
    },
    async terminateWorker() {
      await worker?.terminate();
    },
  };
}
