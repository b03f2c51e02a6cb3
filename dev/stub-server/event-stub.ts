import type { Server } from 'node:http';

import { type WebSocket, WebSocketServer } from 'ws';

import type { ApiSchemas } from '@/services/api/api-client';

type ServerEvent = ApiSchemas['ServerEvent'];

export interface EventState {
  /** Sends `event` to every socket, whatever it has subscribed to. */
  readonly publishEvent: (event: ServerEvent) => void;
}

interface EventStub {
  state: EventState;
  attachToServer: (httpServer: Server) => void;
  close: () => void;
}

function sendEvent(socket: WebSocket, event: ServerEvent): void {
  socket.send(JSON.stringify(event));
}

function serveConnection(socket: WebSocket): void {
  socket.on('error', console.warn);
  socket.on('message', (data: Buffer) => {
    const frame = JSON.parse(data.toString()) as ApiSchemas['ClientFrame'];
    if (frame.type === 'subscribe') sendEvent(socket, { ...frame, type: 'subscribed' });
    if (frame.type === 'authenticate') sendEvent(socket, { type: 'authenticated' });
  });
  sendEvent(socket, { type: 'status', isLive: true });
}

export function createEventStub(): EventStub {
  const eventServer = new WebSocketServer({ noServer: true, path: '/events' });

  return {
    state: {
      publishEvent(event) {
        for (const socket of eventServer.clients) sendEvent(socket, event);
      },
    },
    attachToServer(httpServer) {
      httpServer.on('upgrade', (request, stream, head) => {
        eventServer.handleUpgrade(request, stream, head, serveConnection);
      });
    },
    close() {
      eventServer.close();
      for (const socket of eventServer.clients) socket.terminate();
    },
  };
}
