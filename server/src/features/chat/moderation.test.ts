import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { createMessage, getTexts } from '../../../test/chat-factory.ts';
import { connectEventClient } from '../../../test/event-client.ts';
import { createGuest, createUser } from '../../../test/factories.ts';
import { createSpot } from '../../../test/spot-factory.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = setUpTestServer();
const guest = createGuest();
let spotId, author, reader, moderator, message;

beforeEach(async () => {
  spotId = (await createSpot(server)).id;
  author = await createUser(server, { displayName: 'Kai' });
  reader = await createUser(server);
  moderator = await createUser(server, { isModerator: true });
  message = await createMessage(server, { spotId, userId: author.id, text: 'Spam' });
});

const sendRequest = (caller, method, path) => server.api[method](path).set(caller.headers);
const fetchPage = (caller) => sendRequest(caller, 'get', `/spots/${spotId}/messages`);
const fetchChanges = (caller, afterRevision) =>
  sendRequest(caller, 'get', `/spots/${spotId}/message-changes`).query({ afterRevision });
const fetchFlags = (caller) => sendRequest(caller, 'get', `/spots/${spotId}/flagged-messages`);
const fetchBlocks = (caller) => sendRequest(caller, 'get', '/me/blocks');
const hideMessage = (caller, id = message.id) =>
  sendRequest(caller, 'put', `/messages/${id}/hidden`);
const flagMessage = (caller, id = message.id) => sendRequest(caller, 'put', `/messages/${id}/flag`);
const dismissFlags = (caller, id = message.id) =>
  sendRequest(caller, 'delete', `/messages/${id}/flags`);
const blockUser = (caller, id = author.id) => sendRequest(caller, 'put', `/me/blocks/${id}`);
const unblockUser = (caller) => sendRequest(caller, 'delete', `/me/blocks/${author.id}`);

describe('access', () => {
  it.each(
    Object.entries({ hideMessage, flagMessage, dismissFlags, fetchFlags, blockUser, unblockUser }),
  )('refuses %s to a guest', async (_name, callRoute) => {
    expect((await callRoute(guest)).status).toBe(401);
  });

  it.each(Object.entries({ hideMessage, dismissFlags, fetchFlags }))(
    'refuses %s to a user who is no moderator',
    async (_name, callRoute) => {
      expect((await callRoute(author)).body.code).toBe('moderator_required');
    },
  );

  it.each(Object.entries({ hideMessage, flagMessage, dismissFlags, blockUser }))(
    'answers %s for an unknown id with 404',
    async (_name, callRoute) => {
      expect((await callRoute(moderator, randomUUID())).status).toBe(404);
    },
  );
});

describe('hiding', () => {
  it('removes the message for its author too', async () => {
    await hideMessage(moderator).expect(204);

    expect(getTexts(await fetchPage(author))).toEqual([]);
  });

  it.each([0, 1])(
    'reports only the id to a client that polls from revision %i',
    async (revision) => {
      await hideMessage(moderator).expect(204);

      const { body } = await fetchChanges(guest, revision);

      expect(body).toMatchObject({ messages: [], removedMessageIds: [message.id], revision: 2 });
    },
  );

  it('publishes one removal for a repeated request', async () => {
    const client = await connectEventClient(server);
    await client.subscribeToSpots('chat', spotId);

    await hideMessage(moderator).expect(204);
    await hideMessage(moderator).expect(204);

    expect(await client.collectEvents('messageRemoved')).toEqual([
      { type: 'messageRemoved', spotId, revision: 2, messageId: message.id },
    ]);
  });
});

describe('flags', () => {
  it('counts one flag per user', async () => {
    await flagMessage(reader).expect(204);
    await flagMessage(reader).expect(204);
    await flagMessage(moderator).expect(204);

    const { body } = await fetchFlags(moderator);

    expect(body.flaggedMessages).toMatchObject([{ message: { text: 'Spam' }, flagCount: 2 }]);
  });

  it("leaves the author's view of the chat unchanged", async () => {
    const { body: expectedPage } = await fetchPage(author);

    await flagMessage(reader).expect(204);

    expect((await fetchPage(author)).body).toEqual(expectedPage);
  });

  it('notifies moderators only', async () => {
    const authorClient = await connectEventClient(server);
    await authorClient.authenticateUser(author);
    await authorClient.subscribeToSpots('chat', spotId);
    const moderatorClient = await connectEventClient(server);
    await moderatorClient.authenticateUser(moderator);

    await flagMessage(reader).expect(204);

    expect(await moderatorClient.waitForEvent('flagsChanged')).toMatchObject({ spotId });
    expect(await authorClient.collectEvents('flagsChanged')).toEqual([]);
  });

  it.each(Object.entries({ hideMessage, dismissFlags }))(
    'ends the review after %s',
    async (_name, callRoute) => {
      await flagMessage(reader).expect(204);

      await callRoute(moderator).expect(204);

      expect((await fetchFlags(moderator)).body.flaggedMessages).toEqual([]);
    },
  );
});

describe('blocks', () => {
  beforeEach(async () => {
    await blockUser(reader).expect(204);
  });

  it("omits the blocked user's messages from pages", async () => {
    await createMessage(server, { spotId, userId: null, text: 'Anonymised' });

    expect(getTexts(await fetchPage(reader))).toEqual(['Anonymised']);
  });

  it("advances a catch-up past the blocked user's messages", async () => {
    expect((await fetchChanges(reader, 0)).body).toMatchObject({ messages: [], revision: 1 });
  });

  it('keeps the messages visible to other users', async () => {
    expect(getTexts(await fetchPage(moderator))).toEqual(['Spam']);
  });

  it('lists a user once after a repeated block', async () => {
    await blockUser(reader).expect(204);

    const { body } = await fetchBlocks(reader);

    expect(body.blockedUsers).toEqual([{ id: author.id, displayName: 'Kai' }]);
  });

  it('shows the messages again after unblocking', async () => {
    await unblockUser(reader).expect(204);

    expect(getTexts(await fetchPage(reader))).toEqual(['Spam']);
  });

  it('keeps the block when another user unblocks the same author', async () => {
    await unblockUser(moderator).expect(204);

    expect((await fetchBlocks(reader)).body.blockedUsers).toHaveLength(1);
  });

  it("rejects the caller's own id", async () => {
    const { body } = await blockUser(author).expect(400);

    expect(body.errors).toMatchObject([{ field: 'id' }]);
  });
});
