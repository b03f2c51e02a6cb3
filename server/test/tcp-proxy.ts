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
  let isReachable = true;

  const server = createServer((clientSocket) => {
    if (!isReachable) {
      clientSocket.destroy();
      return;
    }
    clientSockets.add(clientSocket);
    const targetSocket = connect(Number(target.port || defaultPort), target.hostname);
    pipeline(clientSocket, targetSocket, clientSocket, () => clientSockets.delete(clientSocket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  /** Closes the open connections and every new one. */
  function startOutage() {
    isReachable = false;
    for (const socket of clientSockets) socket.destroy();
  }

  onTestFinished(() => {
    server.close();
    startOutage();
  });

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,
    startOutage,
    endOutage() {
      isReachable = true;
    },
    /** Keeps the current connections open but forwards no more requests on them. */
    stallConnections() {
      for (const socket of clientSockets) socket.unpipe();
    },
  };
}
