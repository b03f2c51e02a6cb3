import { vi } from 'vitest';

export const { TEST_REDIS_URL } = process.env;

if (!TEST_REDIS_URL) {
  process.stderr.write(
    'TEST_REDIS_URL is not set: skipping the tests of two instances with Redis.\n',
  );
}

/** Starts another instance of a test server and waits until it has subscribed to Redis. */
export async function addRedisInstance(server, redisUrl = TEST_REDIS_URL) {
  const instance = await server.addInstance({ environment: { REDIS_URL: redisUrl } });
  await vi.waitUntil(instance.eventBus.isLive, { timeout: 10_000 });
  return instance;
}
