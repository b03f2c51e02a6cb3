import { randomUUID } from 'node:crypto';

import type { Logger } from 'pino';
import { z } from 'zod';

import type { Config } from '../config.ts';
import { parseJson } from '../parse-json.ts';
import { openRedisChannel } from './redis-channel.ts';
import type { ServerEvent, SpotChannel } from './schemas.ts';

/** The part after the colon is a spot id or a user id. */
export type Topic = 'everyone' | 'moderators' | `user:${string}` | `${SpotChannel}:${string}`;

/** Receives a `ServerEvent` as UTF-8 JSON. Every listener of a topic gets the same buffer. */
export type PayloadListener = (payload: Buffer) => void;

export interface EventBus {
  /** Delivers to this instance's listeners synchronously, and to other instances at most once. */
  publishEvent: (topic: Topic, event: ServerEvent) => void;
  addListener: (topic: Topic, listener: PayloadListener) => void;
  removeListener: (topic: Topic, listener: PayloadListener) => void;
  /** False while Redis is configured but unreachable. */
  isLive: () => boolean;
  close: () => Promise<void>;
}

const envelopeSchema = z.object({ instanceId: z.string(), topic: z.string(), json: z.string() });

export function createEventBus(
  config: Pick<Config, 'DATABASE_URL' | 'REDIS_URL'>,
  logger: Logger,
): EventBus {
  const instanceId = randomUUID();
  // Sets, because an EventEmitter removes a listener in linear time and a topic has thousands.
  const listenersByTopic = new Map<string, Set<PayloadListener>>();

  function notifyListeners(topic: string, json: string): void {
    const payload = Buffer.from(json);
    for (const listener of listenersByTopic.get(topic) ?? []) listener(payload);
  }

  function publishEvent(topic: Topic, event: ServerEvent): void {
    const json = JSON.stringify(event);
    redisChannel?.publishMessage(JSON.stringify({ instanceId, topic, json }));
    notifyListeners(topic, json);
  }

  function handleRedisMessage(message: string): void {
    const envelope = envelopeSchema.safeParse(parseJson(message)).data;
    if (!envelope || envelope.instanceId === instanceId) return;
    notifyListeners(envelope.topic, envelope.json);
  }

  function handleRedisConnectionChange(isLive: boolean): void {
    notifyListeners('everyone', JSON.stringify({ type: 'status', isLive } satisfies ServerEvent));
    // The clients of other instances have missed this instance's events too.
    if (isLive) publishEvent('everyone', { type: 'resynchronize' });
  }

  // Deployments that share a Redis server must not receive each other's events.
  const databaseName = new URL(config.DATABASE_URL).pathname.slice(1);
  const redisChannel = config.REDIS_URL
    ? openRedisChannel({
        redisUrl: config.REDIS_URL,
        channelName: `whitecap:${databaseName}:events`,
        logger,
        onMessage: handleRedisMessage,
        onConnectionChange: handleRedisConnectionChange,
      })
    : undefined;

  return {
    publishEvent,
    addListener(topic, listener) {
      const listeners = listenersByTopic.get(topic) ?? new Set();
      listenersByTopic.set(topic, listeners.add(listener));
    },
    removeListener(topic, listener) {
      const listeners = listenersByTopic.get(topic);
      listeners?.delete(listener);
      if (listeners?.size === 0) listenersByTopic.delete(topic);
    },
    isLive: () => redisChannel?.isConnected() ?? true,
    close: async () => redisChannel?.close(),
  };
}
