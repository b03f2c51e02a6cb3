import { randomUUID } from 'node:crypto';

import { countBy, range } from 'es-toolkit';
import { beforeEach, expect, it } from 'vitest';

import { getTexts, postMessage } from '../../../test/chat-factory.ts';
import { connectEventClient } from '../../../test/event-client.ts';
import { createGuest, createUser } from '../../../test/factories.ts';
import { createSpot } from '../../../test/spot-factory.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = setUpTestServer();
let spot, user;

beforeEach(async () => {
  spot = await createSpot(server);
  user = await createUser(server, { displayName: 'Nina' });
});

const fetchPage = () => server.api.get(`/spots/${spot.id}/messages`).expect(200);

it("shows a message with only its author's id and display name", async () => {
  const id = randomUUID();

  await postMessage(server, user, spot, { id, text: '  Ora is in\n' }).expect(201);

  expect((await fetchPage()).body.messages).toEqual([
    {
      id,
      spotId: spot.id,
      sequenceNumber: 1,
      author: { id: user.id, displayName: 'Nina' },
      text: 'Ora is in',
      sentAt: '2027-07-15T08:00:00.000Z',
    },
  ]);
});

it('accepts the retry of a text that ends in half an emoji', async () => {
  const message = { id: randomUUID(), text: 'Ora is in \ud83d' };
  await postMessage(server, user, spot, message);

  const response = await postMessage(server, user, spot, message);

  expect(response.status).toBe(201);
});

it("publishes a message to the spot's subscribers", async () => {
  const client = await connectEventClient(server);
  await client.subscribeToSpots('chat', spot.id);

  const { body } = await postMessage(server, user, spot);

  expect(await client.collectEvents('messageAdded')).toEqual([
    { type: 'messageAdded', spotId: spot.id, revision: 1, message: body },
  ]);
});

it.each([
  ['markup', '<b>20 kt</b> & more'],
  ['SQL syntax', "Rømø's 100% \\ ? ?? --"],
  ['emoji and line breaks', '🏄‍♀️\n\n🤙'],
  ['1000 characters', 'ü'.repeat(1000)],
])('stores %s unchanged', async (_description, text) => {
  await postMessage(server, user, spot, { text }).expect(201);

  expect(getTexts(await fetchPage())).toEqual([text]);
});

it.each([
  ['blank text', { text: ' \n ' }, 'text'],
  ['invisible text', { text: '\u200B\u0000' }, 'text'],
  ['1001 characters', { text: 'a'.repeat(1001) }, 'text'],
  ['a number as text', { text: 5 }, 'text'],
  ['an id that is no UUID', { id: '1' }, 'id'],
])('rejects %s and names the field', async (_description, input, field) => {
  const { body } = await postMessage(server, user, spot, input).expect(400);

  expect(body.errors).toMatchObject([{ field }]);
});

it('refuses a guest', async () => {
  const { status } = await postMessage(server, createGuest(), spot);

  expect(status).toBe(401);
});

it('refuses an unknown spot', async () => {
  const { body } = await postMessage(server, user, { id: randomUUID() }).expect(404);

  expect(body.code).toBe('spot_not_found');
});

it.each([
  [1999, 429],
  [2000, 201],
])('answers a second message after %i ms with %i', async (delayMs, expectedStatus) => {
  await postMessage(server, user, spot).expect(201);
  server.clock.advanceTime(delayMs);

  const { status } = await postMessage(server, user, spot);

  expect(status).toBe(expectedStatus);
});

it('accepts one of 20 concurrent messages that a user sends to two spots', async () => {
  const spots = [spot, await createSpot(server)];

  const responses = await Promise.all(
    range(20).map((index) => postMessage(server, user, spots[index % 2])),
  );

  expect(countBy(responses, ({ status }) => status)).toEqual({ 201: 1, 429: 19 });
});

it('numbers the concurrent messages of 20 users consecutively', async () => {
  const users = await Promise.all(range(20).map(() => createUser(server)));

  await Promise.all(users.map((sender) => postMessage(server, sender, spot).expect(201)));

  const { body } = await fetchPage();
  expect(body.messages.map(({ sequenceNumber }) => sequenceNumber)).toEqual(range(1, 21));
});

it('stores and publishes a message once when 20 retries arrive together', async () => {
  const client = await connectEventClient(server);
  await client.subscribeToSpots('chat', spot.id);
  const input = { id: randomUUID(), text: 'Once' };

  await Promise.all(range(20).map(() => postMessage(server, user, spot, input).expect(201)));

  expect(getTexts(await fetchPage())).toEqual(['Once']);
  expect(await client.collectEvents('messageAdded')).toHaveLength(1);
});

it("refuses the id of another user's message", async () => {
  const input = { id: randomUUID(), text: 'Mine' };
  await postMessage(server, user, spot, input).expect(201);

  const { body } = await postMessage(server, await createUser(server), spot, input).expect(409);

  expect(body.code).toBe('message_id_conflict');
});

it('refuses a stored id with a different text', async () => {
  const id = randomUUID();
  await postMessage(server, user, spot, { id, text: 'First' }).expect(201);

  const { body } = await postMessage(server, user, spot, { id, text: 'Second' }).expect(409);

  expect(body.code).toBe('message_id_conflict');
});

it('accepts an id from one of 20 users who send it concurrently', async () => {
  const users = await Promise.all(range(20).map(() => createUser(server)));
  const input = { id: randomUUID() };

  const responses = await Promise.all(
    users.map((sender) => postMessage(server, sender, spot, input)),
  );

  expect(countBy(responses, ({ status }) => status)).toEqual({ 201: 1, 409: 19 });
});
