import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { connectEventClient } from '../../test/event-client.ts';
import { createUser } from '../../test/factories.ts';
import { setUpTestServer } from '../../test/test-server.ts';
import { executeStatement } from '../db/database.ts';

const server = setUpTestServer();
const spotId = randomUUID();
const event = { type: 'messageRemoved', spotId, revision: 1, messageId: randomUUID() };

describe('subscriptions', () => {
  it('delivers an event once after a repeated subscription', async () => {
    const client = await connectEventClient(server);
    await client.subscribeToSpots('chat', spotId);
    await client.subscribeToSpots('chat', spotId.toUpperCase());

    server.eventBus.publishEvent(`chat:${spotId}`, event);

    expect(await client.collectEvents('messageRemoved')).toEqual([event]);
  });

  it.each([
    ['another spot', `chat:${randomUUID()}`],
    ['another channel', `occupancy:${spotId}`],
  ])('does not deliver the events of %s', async (_description, topic) => {
    const client = await connectEventClient(server);
    await client.subscribeToSpots('chat', spotId);

    server.eventBus.publishEvent(topic, event);

    expect(await client.collectEvents('messageRemoved')).toEqual([]);
  });

  it('stops delivering after an unsubscribe frame', async () => {
    const client = await connectEventClient(server);
    await client.subscribeToSpots('chat', spotId);
    client.sendFrame({ type: 'unsubscribe', channel: 'chat', spotIds: [spotId] });
    await client.subscribeToSpots('occupancy', spotId);

    server.eventBus.publishEvent(`chat:${spotId}`, event);

    expect(await client.collectEvents('messageRemoved')).toEqual([]);
  });
});

describe('authentication', () => {
  it("delivers only the user's own events", async () => {
    const [user, otherUser] = [await createUser(server), await createUser(server)];
    const client = await connectEventClient(server);
    await client.authenticateUser(user);

    server.eventBus.publishEvent(`user:${otherUser.id}`, { ...event, revision: 1 });
    server.eventBus.publishEvent(`user:${user.id}`, { ...event, revision: 2 });

    expect(await client.waitForEvent('messageRemoved')).toMatchObject({ revision: 2 });
  });

  it('keeps serving public events after an invalid token', async () => {
    const client = await connectEventClient(server);
    await client.subscribeToSpots('chat', spotId);
    client.sendFrame({ type: 'authenticate', token: 'invalid' });
    await client.waitForEvent('unauthenticated');

    server.eventBus.publishEvent(`chat:${spotId}`, event);

    expect(await client.collectEvents('messageRemoved')).toEqual([event]);
  });

  it("withholds the user's events once the session has ended", async () => {
    const user = await createUser(server);
    const client = await connectEventClient(server);
    await client.authenticateUser(user);
    await executeStatement(server.database, 'DELETE FROM sessions');

    server.eventBus.publishEvent(`user:${user.id}`, event);

    await client.waitForEvent('unauthenticated');
    expect(await client.collectEvents('messageRemoved')).toEqual([]);
  });
});

describe('limits', () => {
  const buildSubscribeFrame = (spotIds) =>
    JSON.stringify({ type: 'subscribe', channel: 'occupancy', spotIds });
  const authenticateFrame = '{"type":"authenticate","token":""}';

  it.each([
    ['malformed JSON', ['{'], 1008, 'Invalid frame'],
    ['an unknown type', ['{"type":"publish"}'], 1008, 'Invalid frame.type'],
    ['a spot id that is no UUID', [buildSubscribeFrame(['*'])], 1008, 'Invalid frame.spotIds.0'],
    ['a frame of 4097 bytes', [' '.repeat(4097)], 1009, ''],
    [
      'a second token',
      [authenticateFrame, authenticateFrame],
      1008,
      'More than 1 authenticate frame',
    ],
    [
      '201 frames',
      range(201).map(() => buildSubscribeFrame([])),
      1008,
      'More than 200 frames in 25000 ms',
    ],
    [
      '1100 subscriptions',
      range(11).map(() => buildSubscribeFrame(range(100).map(() => randomUUID()))),
      1008,
      'More than 1000 subscriptions',
    ],
  ])('closes only the socket that sends %s', async (_description, frames, code, reason) => {
    const otherClient = await connectEventClient(server);
    await otherClient.subscribeToSpots('chat', spotId);
    const client = await connectEventClient(server);

    for (const frame of frames) client.socket.send(frame);

    expect(await client.waitForClose()).toEqual({ code, reason });
    server.eventBus.publishEvent(`chat:${spotId}`, event);
    expect(await otherClient.collectEvents('messageRemoved')).toEqual([event]);
  });

  it('disconnects a client that leaves 32 MB of events unread', async () => {
    const client = await connectEventClient(server);
    await client.subscribeToSpots('chat', spotId);
    const largeEvents = range(128).map(() => ({ ...event, padding: ' '.repeat(256 * 1024) }));

    for (const largeEvent of largeEvents)
      server.eventBus.publishEvent(`chat:${spotId}`, largeEvent);

    expect(await client.waitForClose()).toMatchObject({ code: 1006 });
  });
});

describe('heartbeat', () => {
  afterEach(() => vi.useRealTimers());

  it('repeats the status after 25 seconds', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const client = await connectEventClient(server);
    await client.waitForEvent('status');
    await client.subscribeToSpots('chat', spotId);

    vi.advanceTimersByTime(25_000);

    expect(await client.collectEvents('status')).toEqual([{ type: 'status', isLive: true }]);
  });

  it('disconnects a client that does not answer a ping within 25 seconds', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const client = await connectEventClient(server, { autoPong: false });

    vi.advanceTimersByTime(25_000);

    expect(await client.waitForClose()).toMatchObject({ code: 1006 });
  });
});

it('closes its sockets with code 1001 at shutdown', async () => {
  const client = await connectEventClient(server);

  await server.restartServer();

  expect(await client.waitForClose()).toMatchObject({ code: 1001 });
});
