import { inspect } from 'node:util';

import { expect, it } from 'vitest';

import {
  createJsonHandler,
  stallResponse,
  startLocalHttpServer,
} from '../../test/local-http-server.ts';
import { createAiClient } from './ai-client.ts';

const REQUEST = { systemPrompt: 'Rules', userPrompt: 'Facts', jsonSchema: { type: 'object' } };

function createCompletionHandler(content, finishReason = 'stop') {
  return createJsonHandler({ choices: [{ finish_reason: finishReason, message: { content } }] });
}

async function startClient(handler, options = {}) {
  const { baseUrl, requests } = await startLocalHttpServer(handler);
  return { client: createAiClient({ baseUrl: `${baseUrl}/v1`, ...options }), requests };
}

it('posts the prompts and the schema to the chat-completions route', async () => {
  const { client, requests } = await startClient(createCompletionHandler('{}'), { model: 'small' });

  await client.requestCompletion(REQUEST);

  expect(requests[0].url.pathname).toBe('/v1/chat/completions');
  expect(JSON.parse(requests[0].body)).toMatchObject({
    model: 'small',
    stream: false,
    messages: [
      { role: 'system', content: 'Rules' },
      { role: 'user', content: 'Facts' },
    ],
    response_format: { type: 'json_schema', json_schema: { schema: { type: 'object' } } },
  });
});

it.each([
  ['test-key', 'Bearer test-key'],
  [undefined, undefined],
])('with the API key %s sends the authorization header %s', async (apiKey, expected) => {
  const { client, requests } = await startClient(createCompletionHandler('{}'), { apiKey });

  await client.requestCompletion(REQUEST);

  expect(requests[0].headers.authorization).toBe(expected);
});

it.each([
  ['Answer', 'stop', 'Answer'],
  ['<think>One\nTwo</think>\nAnswer', 'stop', 'Answer'],
  ['Reasoning</think>Answer', 'stop', 'Answer'],
  ['<think>Unclosed reasoning', 'stop', null],
  ['Truncated answ', 'length', null],
  [null, 'stop', null],
])('resolves content %j with finish reason %s to %j', async (content, finishReason, expected) => {
  const { client } = await startClient(createCompletionHandler(content, finishReason));

  expect(await client.requestCompletion(REQUEST)).toBe(expected);
});

it.each([
  ['status 503', createJsonHandler({ error: { message: 'Loading model' } }, 503), '503'],
  ['a stalled body', stallResponse, 'Timeout'],
  ['a body without choices', createJsonHandler({ choices: [] }), 'choices'],
])('rejects on %s', async (_, handler, expectedMessage) => {
  const { client } = await startClient(handler, { timeoutMs: 1000 });

  await expect(client.requestCompletion(REQUEST)).rejects.toThrow(expectedMessage);
});

it('keeps the API key out of its errors', async () => {
  const handler = createJsonHandler({ error: 'Unauthorized' }, 401);
  const { client } = await startClient(handler, { apiKey: 'test-key' });

  const error = await client.requestCompletion(REQUEST).catch((caught) => caught);

  expect(inspect(error, { depth: null, showHidden: true })).not.toContain('test-key');
});
