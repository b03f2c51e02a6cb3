import { createAiClient } from './clients/ai-client.ts';
import type { Config } from './config.ts';
import type { ExternalDependencies } from './dependencies.ts';

/** The clients that exist only when they are configured, in production and in the dev entry. */
export function createOptionalClients(config: Config): Pick<ExternalDependencies, 'ai'> {
  return {
    ai: config.AI_API_URL
      ? createAiClient({
          baseUrl: config.AI_API_URL,
          model: config.AI_MODEL,
          apiKey: config.AI_API_KEY,
          reasoningEffort: config.AI_REASONING_EFFORT,
        })
      : null,
  };
}
