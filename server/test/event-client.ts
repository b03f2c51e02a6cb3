import { once } from 'node:events';

import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

const EVENT_TIMEOUT_MS = 15_000;

/** Opens a socket to the server's /events that records its events and closes with the test. */
export async function connectEventClient({ url }, socketOptions = {}) {
  const socket = new WebSocket(`${url}/events`, socketOptions);
  const events = [];
  socket.on('message', (data) => events.push(JSON.parse(data)));
  const closeResult = new Promise((resolve) => {
    socket.on('close', (code, reason) => resolve({ code, reason: String(reason) }));
  });
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');

  const sendFrame = (frame) => socket.send(JSON.stringify(frame));
  const getEvents = (type) => events.filter((event) => event.type === type);

  /** Removes and returns the oldest recorded event of `type`. */
  async function waitForEvent(type) {
    const options = { timeout: EVENT_TIMEOUT_MS, interval: 5 };
    const event = await vi.waitUntil(() => getEvents(type)[0], options);
    events.splice(events.indexOf(event), 1);
    return event;
  }

  async function subscribeToSpots(channel, ...spotIds) {
    sendFrame({ type: 'subscribe', channel, spotIds });
    await waitForEvent('subscribed');
  }

  return {
    socket,
    sendFrame,
    waitForEvent,
    subscribeToSpots,
    waitForClose: () => closeResult,
    async authenticateUser({ token }) {
      sendFrame({ type: 'authenticate', token });
      await waitForEvent('authenticated');
    },
    /** Returns the recorded events of `type` after a round trip, which earlier events precede. */
    async collectEvents(type) {
      await subscribeToSpots('chat');
      return getEvents(type);
    },
  };
}
