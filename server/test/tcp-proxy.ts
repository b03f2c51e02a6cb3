import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { onTestFinished } from 'vitest';

/**
 * Starts a loopback proxy to the server at `targetUrl`, which stops with the current test. The
 * returned `url` is `targetUrl` with the proxy's address.
 */
export async function startTcpProxy(targetUrl, defaultPort) {
  const target = new URL(targetUrl);
  const clientSockets = new Set();
  let handleConnection = forwardConnection;
  let stallTrigger;

  function forwardConnection(clientSocket) {
    const port = Number(target.port || defaultPort);
    const targetSocket = connect({ port, host: target.hostname, noDelay: true });
    pipeline(clientSocket, targetSocket, clientSocket, () => targetSocket.destroy());
    clientSocket.on('data', (request) => {
      if (!stallTrigger || !request.includes(stallTrigger.text)) return;
      targetSocket.unpipe();
      stallTrigger.resolve();
      stallTrigger = undefined;
    });
  }

  const server = createServer({ noDelay: true }, (clientSocket) => {
    clientSockets.add(clientSocket);
    clientSocket.on('close', () => clientSockets.delete(clientSocket));
    handleConnection(clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${server.address().port}`;

  /** Closes the open connections and every new one. */
  function startOutage() {
    handleConnection = (socket) => socket.destroy();
    for (const socket of clientSockets) socket.destroy();
  }

  /** Closes the open connections and the port. */
  function refuseConnections() {
    server.close();
    startOutage();
  }

  /** Keeps the current connections open but forwards no more requests on them. */
  function stallConnections() {
    for (const socket of clientSockets) socket.unpipe();
  }

  onTestFinished(refuseConnections);

  return {
    url: url.href,
    startOutage,
    refuseConnections,
    stallConnections,
    /** Stalls the open connections and every new one. They stay stalled after `endOutage`. */
    stallServer() {
      handleConnection = (socket) => socket.on('error', () => socket.destroy());
      stallConnections();
    },
    /** Forwards the next request that contains `text`, withholds its response, and resolves. */
    stallResponseTo: (text) => new Promise((resolve) => (stallTrigger = { text, resolve })),
    async endOutage() {
      handleConnection = forwardConnection;
      if (!server.listening) await once(server.listen(Number(url.port), '127.0.0.1'), 'listening');
    },
  };
}
