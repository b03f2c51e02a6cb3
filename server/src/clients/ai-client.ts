import got from 'got';
import { z } from 'zod';

import { SECOND_MS } from '../domain/time.ts';

export interface CompletionRequest {
  systemPrompt: string;
  userPrompt: string;
  /** JSON Schema that constrains the completion. Servers may ignore it, so callers validate. */
  jsonSchema: object;
  signal?: AbortSignal;
}

export interface AiClient {
  /**
   * Resolves with the model's answer, or with `null` when the model did not finish one. Rejects
   * when the service is unreachable, exceeds the timeout or violates the protocol.
   */
  requestCompletion: (request: CompletionRequest) => Promise<string | null>;
}

interface AiClientOptions {
  /** Base address of a chat-completions server, ending in `/v1`. */
  baseUrl: string;
  model?: string;
  apiKey?: string;
  /** Sent as `reasoning_effort`. The accepted values depend on the server and the model. */
  reasoningEffort?: string;
  timeoutMs?: number;
}

/** Reasoning tokens count towards this limit. */
const MAX_TOKEN_COUNT = 1024;

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], choiceSchema) });

/** Some servers leave the reasoning in `content`, with or without its opening tag. */
function removeReasoning(content: string): string | null {
  const answer = content.replace(/^.*<\/think>/s, '').trim();
  return answer.includes('<think>') ? null : answer;
}

export function createAiClient({
  baseUrl,
  model,
  apiKey,
  reasoningEffort,
  timeoutMs = 30 * SECOND_MS,
}: AiClientOptions): AiClient {
  const httpClient = got.extend({
    prefixUrl: baseUrl,
    headers: { authorization: apiKey && `Bearer ${apiKey}` },
    responseType: 'json',
    timeout: { request: timeoutMs },
  });

  async function postCompletion(request: CompletionRequest): Promise<unknown> {
    const response = await httpClient.post<unknown>('chat/completions', {
      signal: request.signal,
      json: {
        model,
        messages: [
          { role: 'system', content: request.systemPrompt },
          { role: 'user', content: request.userPrompt },
        ],
        stream: false,
        temperature: 0.3,
        max_tokens: MAX_TOKEN_COUNT,
        reasoning_effort: reasoningEffort,
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'answer', strict: true, schema: request.jsonSchema },
        },
      },
    });
    return response.body;
  }

  async function requestCompletion(request: CompletionRequest): Promise<string | null> {
    const body = await postCompletion(request).catch((error: unknown) => {
      // got's error holds the request headers, so only its message is kept: the key must not be logged.
      throw new Error(`Chat completion request failed: ${String(error)}`);
    });
    const [choice] = completionSchema.parse(body).choices;
    if (choice.finish_reason !== 'stop' || !choice.message.content) return null;
    return removeReasoning(choice.message.content);
  }

  return { requestCompletion };
}
