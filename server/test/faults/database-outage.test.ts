import { randomUUID } from 'node:crypto';

import { range, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import {
  acquireConnection,
  CONNECTION_LIMIT,
  QUEUE_LIMIT,
  selectRow,
} from '../../src/db/database.ts';
import { isConnectionError } from '../../src/db/errors.ts';
import { runInTransaction } from '../../src/db/transaction.ts';
import { getTexts, postMessage } from '../chat-factory.ts';
import { createUser } from '../factories.ts';
import { createForecast } from '../fake-weather.ts';
import { createSpot } from '../spot-factory.ts';
import { setUpTestServer } from '../test-server.ts';
import { addProxiedInstance } from './database-proxy.ts';

const server = setUpTestServer();

/** Acquires every connection of the pool, and returns a function that releases them. */
async function exhaustPool({ database }) {
  const connections = await Promise.all(
    range(CONNECTION_LIMIT).map(() => acquireConnection(database)),
  );
  return () => connections.forEach((connection) => connection.release());
}

/** Sends more concurrent requests than the pool has connections. */
async function fetchDistinctStatuses({ api }) {
  const responses = await Promise.all(range(3 * CONNECTION_LIMIT).map(() => api.get('/health')));
  return uniq(responses.map(({ status }) => status));
}

describe('a MySQL outage', () => {
  it.each(['refuseConnections', 'startOutage', 'stallServer'])(
    'gives 503 after %s, and leaves the whole pool usable when it ends',
    async (faultName) => {
      const { proxy, instance } = await addProxiedInstance(server);
      expect(await fetchDistinctStatuses(instance)).toEqual([200]);

      proxy[faultName]();
      expect(await fetchDistinctStatuses(instance)).toEqual([503]);
      await proxy.endOutage();

      await expect.poll(() => fetchDistinctStatuses(instance), { timeout: 15_000 }).toEqual([200]);
      const releaseConnections = await exhaustPool(instance);
      releaseConnections();
    },
  );

  it('tells the client when to retry', async () => {
    const { proxy, instance } = await addProxiedInstance(server);
    proxy.startOutage();

    const { body } = await instance.api.get('/health').expect(503).expect('Retry-After', '5');

    expect(body.code).toBe('service_unavailable');
  });

  it.each([
    ['/spots/{id}/forecast?sport=windsurf', 'forecast_states'],
    ['/spots/{id}/forecast?sport=windsurf', 'FROM forecasts'],
    ['/spots', 'FROM spots'],
  ])('leaves no failure in the cache of %s when it interrupts "%s"', async (pathTemplate, sql) => {
    const { proxy, instance } = await addProxiedInstance(server);
    const spot = await createSpot(server);
    await createForecast(server, spot, () => ({ windKt: 20 }));
    const path = pathTemplate.replace('{id}', spot.id);
    const expected = await server.api.get(path);

    proxy.stallResponseTo(sql).then(proxy.startOutage);
    await instance.api.get(path).expect(503);
    await proxy.endOutage();

    await instance.api.get(path).expect(200, expected.body);
  });

  it.each(['INTO chat_messages', 'COMMIT'])(
    'stores a retried message once when it interrupts "%s"',
    async (sql) => {
      const { proxy, instance } = await addProxiedInstance(server);
      const [user, spot] = await Promise.all([createUser(server), createSpot(server)]);
      const message = { id: randomUUID(), text: 'Second' };
      await postMessage(instance, await createUser(server), spot, { text: 'First' });

      proxy.stallResponseTo(sql).then(proxy.startOutage);
      await postMessage(instance, user, spot, message).expect(503);
      await proxy.endOutage();
      const retryResponse = await postMessage(instance, user, spot, message);

      expect(retryResponse.ok).toBe(true);
      const page = await server.api.get(`/spots/${spot.id}/messages`);
      expect(getTexts(page)).toEqual(['First', 'Second']);
    },
  );

  it('is recognised on a connection that closed between two statements', async () => {
    const { proxy, instance } = await addProxiedInstance(server);

    const result = runInTransaction(instance.database, async (transaction) => {
      proxy.startOutage();
      await new Promise((resolve) => transaction.once('error', resolve));
      await selectRow(transaction, 'SELECT 1');
    });

    await expect(result).rejects.toSatisfy(isConnectionError);
  });
});

describe('an exhausted pool', () => {
  it('gives 503 instead of queueing beyond its limit', async () => {
    const releaseConnections = await exhaustPool(server);
    const queuedQueries = range(QUEUE_LIMIT).map(() => server.database.query('SELECT 1'));

    const { status } = await server.api.get('/health');
    releaseConnections();
    await Promise.all(queuedQueries);

    expect(status).toBe(503);
    expect(server.logLines.join()).toContain('POOL_ENQUEUELIMIT');
  });
});
