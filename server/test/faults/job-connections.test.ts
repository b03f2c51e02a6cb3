import { once } from 'node:events';

import { range } from 'es-toolkit';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { CONNECTION_LIMIT, selectRow } from '../../src/db/database.ts';
import { isConnectionError } from '../../src/db/errors.ts';
import { runInTransaction } from '../../src/db/transaction.ts';
import { createDependencies } from '../../src/dependencies.ts';
import { runJobIfDue } from '../../src/jobs/job.ts';
import { startServer } from '../../src/server.ts';
import { setUpTestServer } from '../test-server.ts';
import { addProxiedInstance } from './database-proxy.ts';
import { waitUntil } from './server-process.ts';

const server = setUpTestServer();
const { signal } = new AbortController();

function buildJob(runFirstAttempt) {
  const run = vi.fn().mockImplementationOnce(runFirstAttempt);
  return { name: 'nightly', schedule: '0 2 * * *', run };
}

async function waitForAbort(jobSignal) {
  if (!jobSignal.aborted) await once(jobSignal, 'abort');
}

describe('a running job', () => {
  it('is aborted when it loses its lock connection, and runs again after the outage', async () => {
    const { proxy, instance } = await addProxiedInstance(server);
    const job = buildJob(async (_dependencies, jobSignal) => {
      proxy.startOutage();
      await waitForAbort(jobSignal);
    });

    await expect(runJobIfDue(instance, job, signal)).rejects.toSatisfy(isConnectionError);
    await proxy.endOutage();
    await runJobIfDue(instance, job, signal);

    expect(job.run).toHaveBeenCalledTimes(2);
  });

  it('holds its lock in a session that MySQL ends after 60 s without a statement', async () => {
    const session = await selectRow(server.database, 'SELECT @@wait_timeout AS timeoutSeconds');

    expect(session).toEqual({ timeoutSeconds: 60 });
  });

  it('leaves connections for requests when it opens as many as it can', async () => {
    const job = buildJob(({ database }, jobSignal) =>
      Promise.all(
        range(CONNECTION_LIMIT).map(() =>
          runInTransaction(database, () => waitForAbort(jobSignal)),
        ),
      ),
    );
    const { port, stopServer } = await startServer(createDependencies(server), [job]);
    onTestFinished(stopServer);
    await waitUntil(() => job.run.mock.lastCall);

    await supertest(`http://127.0.0.1:${port}`).get('/health').expect(200);
  });
});
