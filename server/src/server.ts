import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import pTimeout from 'p-timeout';

import { createApp } from './app.ts';
import { createDatabase } from './db/database.ts';
import type { Dependencies } from './dependencies.ts';
import type { Job } from './jobs/job.ts';
import { startScheduler } from './jobs/scheduler.ts';
import { attachEventServer } from './realtime/event-server.ts';

/** Above the query timeout, and below the 10 s after which Docker sends SIGKILL. */
const DRAIN_TIMEOUT_MS = 6000;
const CLOSE_TIMEOUT_MS = 1000;
const IDLE_CHECK_INTERVAL_MS = 50;
/** For the statements of all jobs. Each running job holds one more connection for its lock. */
const JOB_CONNECTION_COUNT = 8;

export interface RunningServer {
  port: number;
  /** Finishes the requests in progress, aborts the jobs and closes every connection. */
  stopServer: () => Promise<void>;
}

/** Starts the API, the WebSocket and the scheduler for `jobs`. */
export async function startServer(
  dependencies: Dependencies,
  jobs: Job[],
  requestListener: RequestListener = createApp(dependencies),
): Promise<RunningServer> {
  const { config, backgroundTasks, eventBus, database, logger } = dependencies;
  const httpServer = createServer(requestListener);
  const closeEventServer = attachEventServer(httpServer, dependencies);
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');
  // With separate pools, jobs and requests never wait for each other's connections.
  const jobDatabase = createDatabase(config.DATABASE_URL, jobs.length + JOB_CONNECTION_COUNT);
  const stopScheduler = startScheduler({ ...dependencies, database: jobDatabase }, jobs);

  async function finishPendingWork(): Promise<void> {
    // A keep-alive connection stays open after its last response unless it is closed when idle.
    const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    await once(httpServer.close(), 'close');
    clearInterval(idleTimer);
    await backgroundTasks.waitForTasks();
  }

  async function closeConnections(): Promise<void> {
    httpServer.closeAllConnections();
    // Closing a pool rejects while MySQL is unreachable, which is no failure of the shutdown.
    await Promise.allSettled([eventBus.close(), database.end(), jobDatabase.end()]);
  }

  function runShutdownStep(step: () => Promise<void>, timeoutMs: number): Promise<void> {
    return pTimeout(step(), {
      milliseconds: timeoutMs,
      fallback: () => logger.warn({ step: step.name, timeoutMs }, 'Shutdown step timed out'),
    });
  }

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stopServer() {
      stopScheduler();
      backgroundTasks.abortTasks();
      closeEventServer();
      await runShutdownStep(finishPendingWork, DRAIN_TIMEOUT_MS);
      await runShutdownStep(closeConnections, CLOSE_TIMEOUT_MS);
    },
  };
}
