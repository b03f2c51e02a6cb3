import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createEventClient } from './event-client';

let sockets: FakeWebSocket[];

class FakeWebSocket extends EventTarget {
  readonly OPEN = 1;
  readyState = 0;
  readonly frames: unknown[] = [];

  constructor(readonly url: string) {
    super();
    sockets.push(this);
  }

  send(text: string) {
    this.frames.push(JSON.parse(text));
  }

  close() {
    if (this.readyState === 3) return;
    this.readyState = 3;
    this.dispatchEvent(new Event('close'));
  }

  receiveEvent(event: object) {
    this.dispatchEvent(new MessageEvent('message', { data: JSON.stringify(event) }));
  }
}

function acceptConnection() {
  const socket = sockets.at(-1) as FakeWebSocket;
  socket.readyState = socket.OPEN;
  socket.dispatchEvent(new Event('open'));
  socket.receiveEvent({ type: 'status', isLive: true });
  return socket;
}

function connectClient(token: string | null = null) {
  const client = createEventClient('https://api.example.com');
  const listener = vi.fn();
  client.addListener(listener);
  const closeConnection = client.openConnection(token);
  return { client, listener, closeConnection, socket: acceptConnection() };
}

beforeEach(() => {
  sockets = [];
  vi.useFakeTimers();
  vi.stubGlobal('WebSocket', FakeWebSocket);
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

it('sends the token in a frame and not in the address', () => {
  const { socket } = connectClient('secret');

  expect(socket.url).toBe('wss://api.example.com/events');
  expect(socket.frames).toEqual([{ type: 'authenticate', token: 'secret' }]);
});

describe('subscriptions', () => {
  it('unsubscribes from a spot when its last subscription ends', () => {
    const { client, socket } = connectClient();
    const removeFirst = client.addSubscription({ channel: 'occupancy', spotIds: ['a', 'b'] });
    const removeSecond = client.addSubscription({ channel: 'occupancy', spotIds: ['b'] });

    removeFirst();
    removeSecond();

    expect(socket.frames).toMatchObject([
      { type: 'subscribe', spotIds: ['a', 'b'] },
      { type: 'unsubscribe', spotIds: ['a'] },
      { type: 'unsubscribe', spotIds: ['b'] },
    ]);
  });

  it('splits 101 spots into two frames', () => {
    const { client, socket } = connectClient();
    const spotIds = Array.from({ length: 101 }, (_value, index) => String(index));

    client.addSubscription({ channel: 'occupancy', spotIds });

    expect(socket.frames).toMatchObject([{ spotIds: spotIds.slice(0, 100) }, { spotIds: ['100'] }]);
  });

  it('subscribes again after a reconnection', () => {
    const { client, socket } = connectClient();
    client.addSubscription({ channel: 'chat', spotIds: ['a'] });

    socket.close();
    vi.advanceTimersByTime(2000);

    expect(acceptConnection().frames).toEqual([
      { type: 'subscribe', channel: 'chat', spotIds: ['a'] },
    ]);
    expect(sockets).toHaveLength(2);
  });
});

describe('polling', () => {
  it('asks listeners to resynchronize every 15 s after a drop', () => {
    const { listener, socket } = connectClient();

    socket.close();
    vi.advanceTimersByTime(30_000);

    expect(listener.mock.calls).toEqual([[{ type: 'resynchronize' }], [{ type: 'resynchronize' }]]);
  });

  it('polls while the server reports that it is not live', () => {
    const { listener, socket } = connectClient();

    socket.receiveEvent({ type: 'status', isLive: false });
    vi.advanceTimersByTime(15_000);

    expect(listener).toHaveBeenCalledExactlyOnceWith({ type: 'resynchronize' });
  });

  it('stops polling after a reconnection', () => {
    const { listener, socket } = connectClient();
    socket.close();
    vi.advanceTimersByTime(2000);

    acceptConnection();
    vi.advanceTimersByTime(30_000);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('reconnection', () => {
  it('doubles the delay up to 16 s at the lowest random value', () => {
    vi.spyOn(Math, 'random').mockReturnValue(0);
    connectClient();

    const delaysMs = [1, 2, 3, 4, 5, 6].map((socketCount) => {
      const closedAtMs = Date.now();
      sockets.at(-1)?.close();
      while (sockets.length === socketCount) vi.advanceTimersToNextTimer();
      return Date.now() - closedAtMs;
    });

    expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 16_000]);
  });

  it('replaces a socket that has been silent for 60 s', () => {
    connectClient();

    vi.advanceTimersByTime(60_000);

    expect(sockets.map(({ readyState }) => readyState)).toEqual([3, 0]);
  });

  it('leaves no timer running after the connection is closed', () => {
    const { closeConnection } = connectClient();

    closeConnection();

    expect(vi.getTimerCount()).toBe(0);
  });
});
