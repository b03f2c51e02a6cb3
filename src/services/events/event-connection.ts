import { ExponentialBackoff, WebsocketBuilder, type Websocket } from 'websocket-ts';

import { SECOND_MS } from '@/domain/time/time';

import type { ApiSchemas } from '../api/api-client';

export type ServerEvent = ApiSchemas['ServerEvent'];

const POLL_INTERVAL_MS = 15 * SECOND_MS;
/** The server sends its status every 25 s, so this allows for one late heartbeat. */
const HEARTBEAT_TIMEOUT_MS = 60 * SECOND_MS;
const MAX_BACKOFF_EXPONENT = 5;

interface EventConnectionOptions {
  url: string;
  /** Called again after each reconnection, when the server has forgotten the subscriptions. */
  onOpen: () => void;
  onEvent: (event: ServerEvent) => void;
}

export interface EventConnection {
  /** Drops `frame` while the socket is not open. */
  sendFrame: (frame: ApiSchemas['ClientFrame']) => void;
  close: () => void;
}

/** Doubles from 1–2 s to 16–32 s. The random base spreads clients out after a server restart. */
function createBackoff(): ExponentialBackoff {
  return new ExponentialBackoff(Math.round(500 * (1 + Math.random())), MAX_BACKOFF_EXPONENT);
}

/**
 * Opens a socket that reconnects until it is closed. While events cannot arrive, `onEvent` gets a
 * `resynchronize` event every 15 s, which makes its listeners poll.
 */
export function openEventConnection({
  url,
  onOpen,
  onEvent,
}: EventConnectionOptions): EventConnection {
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  let heartbeatTimer: ReturnType<typeof setTimeout> | undefined;
  let socket = openSocket();

  function startPolling(): void {
    pollTimer ??= setInterval(() => {
      onEvent({ type: 'resynchronize' });
    }, POLL_INTERVAL_MS);
  }

  function stopPolling(): void {
    clearInterval(pollTimer);
    pollTimer = undefined;
  }

  /** A phone that changes networks can keep a dead socket that never reports a close. */
  function restartHeartbeatTimer(): void {
    clearTimeout(heartbeatTimer);
    heartbeatTimer = setTimeout(() => {
      socket.close();
      socket = openSocket();
    }, HEARTBEAT_TIMEOUT_MS);
  }

  function handleEvent(event: ServerEvent): void {
    restartHeartbeatTimer();
    if (event.type !== 'status') onEvent(event);
    else if (event.isLive) stopPolling();
    else startPolling();
  }

  function openSocket(): Websocket {
    startPolling();
    restartHeartbeatTimer();
    return new WebsocketBuilder(url)
      .withBackoff(createBackoff())
      .onOpen(onOpen)
      .onMessage(({ closedByUser }, { data }) => {
        if (!closedByUser) handleEvent(JSON.parse(String(data)) as ServerEvent);
      })
      .onClose(({ closedByUser }) => {
        if (!closedByUser) startPolling();
      })
      .build();
  }

  return {
    sendFrame(frame) {
      socket.send(JSON.stringify(frame));
    },
    close() {
      stopPolling();
      clearTimeout(heartbeatTimer);
      socket.close();
    },
  };
}
