import type { Logger } from 'pino';

export interface EventBus {
  close: () => Promise<void>;
}

export function createEventBus(redisUrl: string | undefined, logger: Logger): EventBus {
  return { close: () => Promise.resolve() };
}
