import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { postMessage } from '../../test/chat-factory.ts';
import { connectEventClient } from '../../test/event-client.ts';
import { createUser } from '../../test/factories.ts';
import { addRedisInstance, TEST_REDIS_URL } from '../../test/redis.ts';
import { createSpot } from '../../test/spot-factory.ts';
import { startTcpProxy } from '../../test/tcp-proxy.ts';
import { setUpTestServer } from '../../test/test-server.ts';
import { createEventBus } from './event-bus.ts';

const DEFAULT_REDIS_PORT = 6379;

describe.skipIf(!TEST_REDIS_URL)('two instances with Redis', () => {
  const server = setUpTestServer();

  async function connectSpotClient(instance, spot) {
    const client = await connectEventClient(instance);
    await client.waitForEvent('status');
    await client.subscribeToSpots('chat', spot.id);
    await client.subscribeToSpots('occupancy', spot.id);
    return client;
  }

  /** Only `instance` reaches Redis through `proxy`. `remoteClient` is connected to the other. */
  async function startInstances() {
    const proxy = await startTcpProxy(TEST_REDIS_URL, DEFAULT_REDIS_PORT);
    const instance = await addRedisInstance(server, proxy.url);
    const remoteInstance = await addRedisInstance(server);
    const [spot, user] = [await createSpot(server), await createUser(server)];
    const localClient = await connectSpotClient(instance, spot);
    const remoteClient = await connectSpotClient(remoteInstance, spot);
    return { proxy, instance, spot, user, localClient, remoteClient };
  }

  it('delivers a message and an occupancy count once on each instance', async () => {
    const { instance, spot, user, localClient, remoteClient } = await startInstances();

    await postMessage(instance, user, spot, { text: 'Ora is in' });
    await instance.api
      .put('/me/check-in')
      .set(user.headers)
      .send({ spotId: spot.id, sport: 'windsurf' });

    for (const client of [remoteClient, localClient]) {
      expect(await client.waitForEvent('occupancy')).toMatchObject({ checkInCount: 1 });
      expect(await client.collectEvents('messageAdded')).toMatchObject([
        { message: { text: 'Ora is in' } },
      ]);
    }
  });

  it('ignores the events of a deployment with another database', async () => {
    const { instance, spot, user, remoteClient } = await startInstances();
    const config = {
      DATABASE_URL: `${server.config.DATABASE_URL}_other`,
      REDIS_URL: TEST_REDIS_URL,
    };
    const otherBus = createEventBus(config, server.logger);
    onTestFinished(otherBus.close);
    await vi.waitUntil(otherBus.isLive, { timeout: 10_000 });
    otherBus.publishEvent(`chat:${spot.id}`, { type: 'messageAdded', revision: 99 });
    await otherBus.close();

    await postMessage(instance, user, spot);

    expect(await remoteClient.waitForEvent('messageAdded')).toMatchObject({ revision: 1 });
  });

  it.each(['startOutage', 'stallConnections'])(
    'tells its clients to poll after %s',
    async (fault) => {
      const { proxy, localClient } = await startInstances();

      proxy[fault]();

      expect(await localClient.waitForEvent('status')).toMatchObject({ isLive: false });
    },
  );

  it('stores a message and delivers it locally while Redis does not answer', async () => {
    const { proxy, instance, spot, user, localClient } = await startInstances();
    proxy.stallConnections();

    await postMessage(instance, user, spot).expect(201);

    expect(await localClient.collectEvents('messageAdded')).toHaveLength(1);
  });

  it("tells the other instance's clients to resynchronize after an outage", async () => {
    const { proxy, localClient, remoteClient } = await startInstances();
    proxy.startOutage();
    await localClient.waitForEvent('status');

    proxy.endOutage();

    expect(await remoteClient.waitForEvent('resynchronize')).toEqual({ type: 'resynchronize' });
  });

  it('relays messages again after an outage', async () => {
    const { proxy, instance, spot, user, localClient, remoteClient } = await startInstances();
    proxy.startOutage();
    await localClient.waitForEvent('status');
    proxy.endOutage();
    await localClient.waitForEvent('status');

    await postMessage(instance, user, spot, { text: 'Back' });

    expect((await remoteClient.waitForEvent('messageAdded')).message.text).toBe('Back');
  });
});
