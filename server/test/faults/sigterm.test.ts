import { describe, expect, it, vi } from 'vitest';

import { connectEventClient } from '../event-client.ts';
import { createForecast } from '../fake-weather.ts';
import { stallResponse, startLocalHttpServer } from '../local-http-server.ts';
import { startLocalSmtpServer } from '../local-smtp-server.ts';
import { TEST_REDIS_URL } from '../redis.ts';
import { createSpot } from '../spot-factory.ts';
import { startTcpProxy } from '../tcp-proxy.ts';
import { setUpTestServer } from '../test-server.ts';
import { startDatabaseProxy } from './database-proxy.ts';
import { PROCESS_TEST_OPTIONS, startServerProcess, waitUntil } from './server-process.ts';

const server = setUpTestServer();

function startProcess(variables = {}) {
  return startServerProcess({ DATABASE_URL: server.config.DATABASE_URL, ...variables });
}

/** Returns a process with a request that waits for the SMTP server until `acceptSender` is called. */
async function startProcessWithPendingMail() {
  const onMailFrom = vi.fn();
  const smtpServer = await startLocalSmtpServer({ onMailFrom });
  const serverProcess = await startProcess({ SMTP_URL: smtpServer.url });
  const request = serverProcess.api.post('/auth/code').send({ email: 'nina@example.com' });
  const pendingResponse = request.catch((error) => error);
  const [, , acceptSender] = await waitUntil(() => onMailFrom.mock.lastCall);
  return { serverProcess, pendingResponse, acceptSender };
}

describe('SIGTERM', PROCESS_TEST_OPTIONS, () => {
  it('closes the sockets, finishes the request in progress and exits with 0', async () => {
    const { serverProcess, pendingResponse, acceptSender } = await startProcessWithPendingMail();
    const eventClient = await connectEventClient(serverProcess);

    const exitResult = serverProcess.stopProcess('SIGTERM');
    expect(await eventClient.waitForClose()).toMatchObject({ code: 1001 });
    acceptSender();

    expect(await pendingResponse).toMatchObject({ status: 204 });
    expect(await exitResult).toMatchObject({ exitCode: 0 });
  });

  it('exits with 0 while the SMTP server stalls', async () => {
    const { serverProcess } = await startProcessWithPendingMail();

    expect(await serverProcess.stopProcess('SIGTERM')).toMatchObject({ exitCode: 0 });
  });

  it('aborts the requests to stalled weather and AI servers instead of waiting', async () => {
    await createForecast(server, await createSpot(server), () => ({ windKt: 20 }));
    const aiServer = await startLocalHttpServer(stallResponse);
    const { weatherRequests, stopProcess, getLogEntries } = await startProcess({
      AI_API_URL: aiServer.baseUrl,
    });
    await waitUntil(() => weatherRequests.length > 0 && aiServer.requests.length > 0);

    expect(await stopProcess('SIGTERM')).toMatchObject({ exitCode: 0 });
    expect(getLogEntries('Shutdown step timed out')).toEqual([]);
  });

  it('answers the request in progress with 503 and exits with 0 while MySQL stalls', async () => {
    const proxy = await startDatabaseProxy(server.config.DATABASE_URL);
    const { api, stopProcess } = await startProcess({ DATABASE_URL: proxy.url });
    const stopDuringSearch = async () => {
      await proxy.stallResponseTo('search_terms');
      proxy.stallServer();
      return stopProcess('SIGTERM');
    };

    const results = await Promise.all([stopDuringSearch(), api.get('/spots')]);

    expect(results).toMatchObject([{ exitCode: 0 }, { status: 503 }]);
  });

  it.skipIf(!TEST_REDIS_URL)('exits with 0 while Redis stalls', async () => {
    const proxy = await startTcpProxy(TEST_REDIS_URL, 6379);
    const { waitForLogEntry, stopProcess } = await startProcess({ REDIS_URL: proxy.url });
    await waitForLogEntry('Redis connected');
    proxy.stallServer();

    expect(await stopProcess('SIGTERM')).toMatchObject({ exitCode: 0 });
  });
});
