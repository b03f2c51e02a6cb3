import type { Server } from 'node:http';

import { WebSocketServer } from 'ws';

import type { Dependencies } from '../dependencies.ts';
import { serveConnection } from './connection.ts';

const MAX_FRAME_BYTES = 4096;
const GOING_AWAY_CLOSE_CODE = 1001;
const CLOSE_TIMEOUT_MS = 1000;

/** Serves the WebSocket at /events. Returns a function that closes every socket. */
export function attachEventServer(httpServer: Server, dependencies: Dependencies): () => void {
  const eventServer = new WebSocketServer({
    noServer: true,
    path: '/events',
    maxPayload: MAX_FRAME_BYTES,
  });
  httpServer.on('upgrade', (request, stream, head) => {
    eventServer.handleUpgrade(request, stream, head, (socket) =>
      serveConnection(dependencies, socket),
    );
  });

  return () => {
    eventServer.close();
    for (const socket of eventServer.clients) socket.close(GOING_AWAY_CLOSE_CODE, 'Shutting down');
    setTimeout(() => {
      for (const socket of eventServer.clients) socket.terminate();
    }, CLOSE_TIMEOUT_MS).unref();
  };
}
