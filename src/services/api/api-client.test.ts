import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express, { type RequestHandler } from 'express';
import { expect, it, onTestFinished, vi } from 'vitest';

import { createApiClient, unwrapResponse } from './api-client';

/** Sends one request to a server that answers with `handler`. */
async function callServer(
  handler: RequestHandler,
  options: Partial<Parameters<typeof createApiClient>[0]> = {},
) {
  const server = express().use(handler).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  const api = createApiClient({
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    getToken: () => undefined,
    getDeviceId: () => 'device',
    onUnauthorized: () => undefined,
    ...options,
  });
  return unwrapResponse(api.GET('/health'));
}

it('sends the token and the device id', async () => {
  const headers = await callServer((request, response) => response.json(request.headers), {
    getToken: () => 'token-1',
    getDeviceId: () => 'device-1',
  });

  expect(headers).toMatchObject({ authorization: 'Bearer token-1', 'x-device-id': 'device-1' });
});

it('rejects with the status and code of the problem details', async () => {
  const problem = { code: 'invalid_request' };

  const result = callServer((_request, response) => response.status(400).json(problem));

  await expect(result).rejects.toMatchObject({ status: 400, ...problem });
});

it('rejects with the status of a proxy’s error page', async () => {
  const result = callServer((_request, response) =>
    response.status(502).send('<h1>Bad Gateway</h1>'),
  );

  await expect(result).rejects.toMatchObject({ status: 502, code: 'unexpected_response' });
});

it.each<[string, RequestHandler]>([
  ['a server that never answers', () => undefined],
  ['a stalled body', (_request, response) => response.write('{"status":')],
  ['a dropped connection', (request) => request.socket.destroy()],
  ['a captive portal’s page', (_request, response) => response.send('<h1>Wi-Fi login</h1>')],
])('reports %s as a network error', async (_description, handler) => {
  await expect(callServer(handler, { timeoutMs: 100 })).rejects.toMatchObject({
    code: 'network_error',
  });
});

it.each([
  { sentToken: 'token-1', currentToken: 'token-1', expectedCallCount: 1 },
  { sentToken: 'token-1', currentToken: 'token-2', expectedCallCount: 0 },
  { sentToken: undefined, currentToken: undefined, expectedCallCount: 0 },
])(
  'reports a 401 for $sentToken $expectedCallCount times when the session has $currentToken',
  async ({ sentToken, currentToken, expectedCallCount }) => {
    const getToken = vi.fn().mockReturnValueOnce(sentToken).mockReturnValue(currentToken);
    const onUnauthorized = vi.fn();

    const result = callServer((_request, response) => response.sendStatus(401), {
      getToken,
      onUnauthorized,
    });

    await expect(result).rejects.toMatchObject({ status: 401 });
    expect(onUnauthorized).toHaveBeenCalledTimes(expectedCallCount);
  },
);
