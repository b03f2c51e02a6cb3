import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

/**
 * Starts a loopback server that stops with the current test. The nth request goes to the nth
 * handler, and further requests to the last one.
 */
export async function startLocalHttpServer(...handlers) {
  const requests = [];
  const server = createServer(async (message, response) => {
    const url = new URL(message.url, 'http://127.0.0.1');
    const request = { url, headers: message.headers, body: await text(message) };
    const handleRequest = handlers[requests.length] ?? handlers.at(-1);
    requests.push(request);
    handleRequest(response, request);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  return { baseUrl: `http://127.0.0.1:${server.address().port}`, requests };
}

export function createJsonHandler(body, status = 200) {
  return (response) =>
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

/** Sends the headers and the start of a JSON body, and then nothing. */
export function stallResponse(response) {
  response.writeHead(200, { 'content-type': 'application/json' }).write('{');
}
