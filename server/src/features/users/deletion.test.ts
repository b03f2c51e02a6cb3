import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { TEST_RECEIPT_PREFIX } from '../../../dev/test-receipt-client.ts';
import { createMessage, postMessage } from '../../../test/chat-factory.ts';
import { connectEventClient } from '../../../test/event-client.ts';
import { createGuest, createUser, insertRow } from '../../../test/factories.ts';
import { createSilentMailClient, requestCode, signInByEmail } from '../../../test/sign-in.ts';
import { createSpot } from '../../../test/spot-factory.ts';
import { findTablesContaining } from '../../../test/table-scan.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { selectRows } from '../../db/database.ts';
import { computeKeyedHash } from '../auth/keyed-hash.ts';

const email = 'nina@example.com';
const server = setUpTestServer(() => ({ mail: createSilentMailClient() }));

function sendPut({ headers }, path, body = {}) {
  return server.api.put(path).set(headers).send(body);
}

function deleteData({ headers }) {
  return server.api.delete('/me').set(headers).expect(204);
}

/** Returns a user with rows in every table that refers to users, and the spot of those rows. */
async function createActiveUser() {
  const user = await signInByEmail(server, email);
  await requestCode(server, email);
  const spot = await createSpot(server, { status: 'catalogue' });
  await server.api.post(`/spots/${spot.id}/activation`).set(user.headers);
  await server.backgroundTasks.waitForTasks();
  await sendPut(user, `/follows/${spot.id}`);
  await sendPut(user, '/me/check-in', { spotId: spot.id, sport: 'windsurf' });
  await postMessage(server, user, spot, { text: 'Ora is on' });
  const receipt = { store: 'apple', signedTransaction: `${TEST_RECEIPT_PREFIX}1` };
  await server.api.post('/me/purchases').set(user.headers).send(receipt);

  const otherUser = await createUser(server);
  const otherMessage = await createMessage(server, { spotId: spot.id, userId: otherUser.id });
  await sendPut(user, `/messages/${otherMessage.id}/flag`);
  await sendPut(user, `/me/blocks/${otherUser.id}`);
  await sendPut(otherUser, `/me/blocks/${user.id}`);

  const [userId, spotId, id, time] = [user.id, spot.id, randomUUID(), server.clock.getTime()];
  const rowsByTable = {
    alerts: { id, userId, spotId, localDate: '2027-07-15' },
    platform_identities: { userId, provider: 'apple', subject: 'subject-1' },
    wind_reports: { id, spotId, userId, time, windKt: 18, createdAt: time },
    forecast_ratings: {
      id,
      spotId,
      userId,
      sport: 'windsurf',
      windowStart: time,
      stars: 4,
      ratedAt: time,
    },
    spot_detail_revisions: {
      spotId,
      field: 'parking',
      value: 'Free',
      editedBy: userId,
      editedAt: time,
    },
  };
  for (const [tableName, row] of Object.entries(rowsByTable))
    await insertRow(server, tableName, row);
  return { user, spot };
}

/** Finds user columns by name, so that one without a foreign key has no `deleteRule`. */
function selectUserColumns() {
  return selectRows(
    server.database,
    `SELECT c.table_name AS tableName, c.column_name AS columnName, r.delete_rule AS deleteRule
     FROM information_schema.columns c
     LEFT JOIN information_schema.key_column_usage k
       ON k.table_schema = DATABASE() AND k.table_name = c.table_name
       AND k.column_name = c.column_name AND k.referenced_table_name = 'users'
     LEFT JOIN information_schema.referential_constraints r
       ON r.constraint_schema = DATABASE() AND r.table_name = k.table_name
       AND r.constraint_name = k.constraint_name
     WHERE c.table_schema = DATABASE() AND c.column_name REGEXP '(user_id|author_id|_by)$'`,
  );
}

describe('DELETE /me', () => {
  it("leaves the user's id and address in no table", async () => {
    const { user } = await createActiveUser();
    expect(await findTablesContaining(server, user.id)).toEqual([
      'alerts',
      'chat_messages',
      'check_ins',
      'follows',
      'forecast_ratings',
      'message_flags',
      'platform_identities',
      'purchase_claims',
      'sessions',
      'spot_detail_revisions',
      'spots',
      'user_blocks',
      'users',
      'wind_reports',
    ]);

    await deleteData(user);

    expect(await findTablesContaining(server, user.id)).toEqual([]);
    expect(await findTablesContaining(server, email)).toEqual([]);
  });

  it("deletes the address's code and rate-limit keys", async () => {
    const user = await createUser(server, { email });
    await requestCode(server, email);
    const emailHash = computeKeyedHash(server.config, email);
    expect(await findTablesContaining(server, emailHash)).toEqual(['rate_limits', 'sign_in_codes']);

    await deleteData(user);

    expect(await findTablesContaining(server, emailHash)).toEqual([]);
  });

  it("deletes the user's device token", async () => {
    const [user, token] = [await createUser(server), randomUUID()];
    const [session] = await selectRows(server.database, 'SELECT id FROM sessions');
    await insertRow(server, 'alert_devices', { sessionId: session.id, token });

    await deleteData(user);

    expect(await findTablesContaining(server, token)).toEqual([]);
  });

  it("keeps the user's reports, ratings, edits and added spot", async () => {
    const { user, spot } = await createActiveUser();

    await deleteData(user);

    expect(await findTablesContaining(server, spot.id)).toEqual(
      expect.arrayContaining([
        'forecast_ratings',
        'spot_detail_revisions',
        'spots',
        'wind_reports',
      ]),
    );
  });

  it("shows the user's message without an author", async () => {
    const { user, spot } = await createActiveUser();

    await deleteData(user);

    const { body } = await server.api.get(`/spots/${spot.id}/messages`);
    expect(body.messages).toContainEqual(
      expect.objectContaining({ text: 'Ora is on', author: null }),
    );
  });

  it("sends the lower occupancy to the spot's subscribers", async () => {
    const [user, spot] = [await createUser(server), await createSpot(server)];
    await sendPut(user, '/me/check-in', { spotId: spot.id, sport: 'windsurf' });
    const subscriber = await connectEventClient(server);
    await subscriber.subscribeToSpots('occupancy', spot.id);

    await deleteData(user);

    expect((await subscriber.collectEvents('occupancy')).at(-1)).toMatchObject({ checkInCount: 0 });
  });

  it('invalidates the token at once', async () => {
    const user = await createUser(server);

    await deleteData(user);

    expect((await server.api.get('/me').set(user.headers)).status).toBe(401);
  });

  it("keeps another user's account", async () => {
    const otherUser = await createUser(server);

    await deleteData(await createUser(server));

    expect((await server.api.get('/me').set(otherUser.headers)).status).toBe(200);
  });

  it("deletes only the calling guest's follows", async () => {
    const [guest, otherGuest, spot] = [createGuest(), createGuest(), await createSpot(server)];
    await sendPut(guest, `/follows/${spot.id}`);
    await sendPut(otherGuest, `/follows/${spot.id}`);

    await deleteData(guest);

    expect(await findTablesContaining(server, guest.deviceId)).toEqual([]);
    expect(await findTablesContaining(server, otherGuest.deviceId)).toEqual(['follows', 'guests']);
  });

  it('answers 401 without a token or device id', async () => {
    expect((await server.api.delete('/me')).status).toBe(401);
  });
});

describe('database schema', () => {
  it('gives every user column a cascading or nulling foreign key', async () => {
    const columns = await selectUserColumns();

    expect(columns).not.toEqual([]);
    expect(
      columns.filter(({ deleteRule }) => !['CASCADE', 'SET NULL'].includes(deleteRule)),
    ).toEqual([]);
  });
});
