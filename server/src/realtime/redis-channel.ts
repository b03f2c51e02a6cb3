import { Redis } from 'ioredis';
import type { Logger } from 'pino';

const PING_INTERVAL_MS = 5000;
const REPLY_TIMEOUT_MS = 5000;

interface RedisChannelOptions {
  redisUrl: string;
  channelName: string;
  logger: Logger;
  /** Also receives this client's own messages. */
  onMessage: (message: string) => void;
  onConnectionChange: (isConnected: boolean) => void;
}

export interface RedisChannel {
  isConnected: () => boolean;
  /** Does not wait for Redis, and drops `message` while Redis is unreachable. */
  publishMessage: (message: string) => void;
  close: () => Promise<void>;
}

/** One reconnecting connection both publishes and subscribes, which needs Redis 6 (RESP3). */
export function openRedisChannel(options: RedisChannelOptions): RedisChannel {
  const { redisUrl, channelName, logger, onMessage, onConnectionChange } = options;
  const redis = new Redis(redisUrl, {
    socketTimeout: REPLY_TIMEOUT_MS,
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
    autoResubscribe: false,
  });
  let isConnected = false;
  let hasLoggedOutage = false;

  function setConnected(value: boolean): void {
    if (isConnected === value) return;
    isConnected = value;
    onConnectionChange(value);
  }

  function logOutage(error: unknown): void {
    if (hasLoggedOutage) return;
    hasLoggedOutage = true;
    // The error object of a failed command holds its arguments, which may include the password.
    logger.warn({ reason: String(error) }, 'Redis is unavailable; clients poll until it is back');
  }

  async function subscribeToChannel(): Promise<void> {
    await redis.subscribe(channelName);
    hasLoggedOutage = false;
    logger.info({ channelName }, 'Redis connected');
    setConnected(true);
  }

  redis.on('ready', () => void subscribeToChannel().catch(logOutage));
  redis.on('close', () => setConnected(false));
  redis.on('error', logOutage);
  redis.on('message', (_channelName, message) => onMessage(message));

  // socketTimeout detects a stalled connection only while a command awaits its reply.
  const pingTimer = setInterval(() => {
    if (isConnected) redis.ping().catch(logOutage);
  }, PING_INTERVAL_MS);

  return {
    isConnected: () => isConnected,
    publishMessage(message) {
      if (isConnected) redis.publish(channelName, message).catch(logOutage);
    },
    async close() {
      clearInterval(pingTimer);
      if (isConnected) await redis.quit().catch(logOutage);
      redis.disconnect();
    },
  };
}
