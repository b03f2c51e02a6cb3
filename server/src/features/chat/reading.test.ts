import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { buildMessage, createMessage, getTexts } from '../../../test/chat-factory.ts';
import { createUser } from '../../../test/factories.ts';
import { createSpot } from '../../../test/spot-factory.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { executeStatement, selectRow } from '../../db/database.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { appendMessage } from './service.ts';

const server = setUpTestServer();
let spotId;

beforeEach(async () => {
  spotId = (await createSpot(server)).id;
});

const fetchPage = (query = {}) => server.api.get(`/spots/${spotId}/messages`).query(query);
const fetchChanges = (afterRevision) =>
  server.api.get(`/spots/${spotId}/message-changes`).query({ afterRevision }).expect(200);

async function createMessages(texts) {
  await runInTransaction(server.database, async (transaction) => {
    for (const text of texts)
      await appendMessage(transaction, buildMessage(server, { spotId, text }));
  });
}

describe('pages', () => {
  it('returns revision 0 for a chat whose spot has no messages', async () => {
    await createMessage(server, { spotId: (await createSpot(server)).id });

    const { body } = await fetchPage();

    expect(body).toEqual({ messages: [], hasOlder: false, revision: 0 });
  });

  it('returns the newest messages, oldest first', async () => {
    await createMessages(['a', 'b', 'c']);

    const { body } = await fetchPage({ limit: 2 });

    expect(body).toMatchObject({ messages: [{ text: 'b' }, { text: 'c' }], hasOlder: true });
  });

  it('returns the messages before a sequence number', async () => {
    await createMessages(['a', 'b', 'c', 'd']);

    const { body } = await fetchPage({ before: 3, limit: 2 });

    expect(body).toMatchObject({ messages: [{ text: 'a' }, { text: 'b' }], hasOlder: false });
  });

  it('keeps the message of a deleted user without its author', async () => {
    const user = await createUser(server);
    await createMessage(server, { spotId, userId: user.id, text: 'Still here' });

    await executeStatement(server.database, 'DELETE FROM users WHERE id = ?', [user.id]);

    expect((await fetchPage()).body.messages).toMatchObject([{ text: 'Still here', author: null }]);
  });

  it.each([
    ['limit', '101'],
    ['before', 'yesterday'],
  ])('rejects %s=%s', async (field, value) => {
    const { body } = await fetchPage({ [field]: value }).expect(400);

    expect(body.errors).toMatchObject([{ field }]);
  });
});

describe('catch-up', () => {
  it('returns the messages after a revision', async () => {
    await createMessages(['a', 'b', 'c']);

    const { body } = await fetchChanges(1);

    expect(body).toMatchObject({ messages: [{ text: 'b' }, { text: 'c' }], revision: 3 });
  });

  it('keeps the revision when nothing changed', async () => {
    await createMessages(['a']);

    const { body } = await fetchChanges(1);

    expect(body).toEqual({ messages: [], removedMessageIds: [], revision: 1, hasMore: false });
  });

  it('splits 101 changes into two responses', async () => {
    const texts = range(101).map(String);
    await createMessages(texts);

    const first = await fetchChanges(0);
    const second = await fetchChanges(first.body.revision);

    expect([first.body.hasMore, second.body.hasMore]).toEqual([true, false]);
    expect([...getTexts(first), ...getTexts(second)]).toEqual(texts);
  });

  it('does not skip a message that commits after a later one was sent', async () => {
    const blockedStatementSql = `SELECT 1 FROM information_schema.processlist
      WHERE db = DATABASE() AND info LIKE 'INSERT INTO %chat_revisions%'`;
    let laterMessage;

    const duringCommit = await runInTransaction(server.database, async (transaction) => {
      await appendMessage(transaction, buildMessage(server, { spotId, text: 'slow' }));
      laterMessage = createMessage(server, { spotId, text: 'fast' });
      await vi.waitUntil(() => selectRow(transaction, blockedStatementSql), { timeout: 10_000 });
      return fetchChanges(0);
    });
    await laterMessage;

    expect(getTexts(await fetchChanges(duringCommit.body.revision))).toEqual(['slow', 'fast']);
  });
});
