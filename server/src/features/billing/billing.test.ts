import { describe, expect, it } from 'vitest';

import { TEST_RECEIPT_PREFIX } from '../../../dev/test-receipt-client.ts';
import { createGuest, createUser } from '../../../test/factories.ts';
import {
  configureReceiptClient,
  createAppleSigner,
  createGoogleSigner,
} from '../../../test/store-receipts.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const apple = await createAppleSigner();
const google = createGoogleSigner();
const server = setUpTestServer(() => ({
  receipts: configureReceiptClient({
    APPLE_ROOT_CERTIFICATE_FILE: apple.writeRootCertificate(),
    GOOGLE_PLAY_PUBLIC_KEY: google.publicKey,
  }),
}));

const VALID_RECEIPTS = [await apple.signReceipt(), google.signReceipt()];

function submitReceipt({ headers }, receipt) {
  return server.api.post('/me/purchases').set(headers).send(receipt);
}

async function isPro({ headers }) {
  return (await server.api.get('/me').set(headers)).body.isPro;
}

describe.each(VALID_RECEIPTS)('a valid $store receipt', (receipt) => {
  it('unlocks Pro', async () => {
    const user = await createUser(server);

    const { body } = await submitReceipt(user, receipt);

    expect(body).toMatchObject({ id: user.id, isPro: true });
    expect(await isPro(user)).toBe(true);
  });

  it('is accepted again from the same user', async () => {
    const user = await createUser(server);
    await submitReceipt(user, receipt);

    expect(await submitReceipt(user, receipt)).toMatchObject({
      status: 200,
      body: { isPro: true },
    });
  });

  it('is refused from a second user', async () => {
    await submitReceipt(await createUser(server), receipt);
    const secondUser = await createUser(server);

    const { body } = await submitReceipt(secondUser, receipt);

    expect(body).toMatchObject({ status: 409, code: 'purchase_claimed' });
    expect(await isPro(secondUser)).toBe(false);
  });

  it('unlocks one of five users who present it at once', async () => {
    const users = await Promise.all(Array.from({ length: 5 }, () => createUser(server)));

    const responses = await Promise.all(users.map((user) => submitReceipt(user, receipt)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
    expect((await Promise.all(users.map(isPro))).filter(Boolean)).toHaveLength(1);
  });

  it('unlocks a new account after the first one was deleted', async () => {
    const firstUser = await createUser(server);
    await submitReceipt(firstUser, receipt).expect(200);
    await server.api.delete('/me').set(firstUser.headers);

    const { body } = await submitReceipt(await createUser(server), receipt);

    expect(body.isPro).toBe(true);
  });

  it('is refused by a server without receipt configuration', async () => {
    await server.restartServer({ receipts: configureReceiptClient({}) });
    const user = await createUser(server);

    const { body } = await submitReceipt(user, receipt);

    expect(body).toMatchObject({ status: 403, code: 'store_not_configured' });
    expect(await isPro(user)).toBe(false);
  });
});

describe('POST /me/purchases', async () => {
  it.each([
    ['tampered', { ...google.signReceipt(), purchaseData: '{}' }, 'receipt_invalid'],
    ['foreign', await apple.signReceipt({ bundleId: 'com.example.other' }), 'receipt_invalid'],
    ['malformed', { store: 'apple', signedTransaction: 'a.b.c' }, 'receipt_invalid'],
    ['test', { store: 'apple', signedTransaction: `${TEST_RECEIPT_PREFIX}1` }, 'receipt_invalid'],
    ['revoked', await apple.signReceipt({ revocationDate: 1 }), 'purchase_revoked'],
    ['pending', google.signReceipt({ purchaseState: 4 }), 'purchase_pending'],
  ])('refuses a %s receipt', async (_title, receipt, code) => {
    const user = await createUser(server);

    const { body } = await submitReceipt(user, receipt);

    expect(body).toMatchObject({ status: 422, code });
    expect(await isPro(user)).toBe(false);
  });

  it('accepts a pending purchase once it is paid', async () => {
    const user = await createUser(server);
    await submitReceipt(user, google.signReceipt({ purchaseState: 4 }));

    const { body } = await submitReceipt(user, google.signReceipt({ purchaseState: 0 }));

    expect(body.isPro).toBe(true);
  });

  it('distinguishes long purchase tokens that differ only in case', async () => {
    const prefix = 'x'.repeat(2000);
    await submitReceipt(
      await createUser(server),
      google.signReceipt({ purchaseToken: `${prefix}a` }),
    ).expect(200);

    const { body } = await submitReceipt(
      await createUser(server),
      google.signReceipt({ purchaseToken: `${prefix}A` }),
    );

    expect(body.isPro).toBe(true);
  });

  it('logs why a receipt was refused without its purchase token', async () => {
    const receipt = google.signReceipt({ productId: 'tip_jar', purchaseToken: 'secret-token' });

    await submitReceipt(await createUser(server), receipt);

    expect(server.logLines.join()).toContain('Expected productId=whitecap_pro, got tip_jar');
    expect(server.logLines.join()).not.toContain('secret-token');
  });

  it('requires sign-in', async () => {
    expect((await submitReceipt(createGuest(), google.signReceipt())).status).toBe(401);
  });

  it('names the field of an unknown store', async () => {
    const { body } = await submitReceipt(await createUser(server), { store: 'amazon' });

    expect(body).toMatchObject({ status: 400, errors: [{ field: 'store' }] });
  });
});

describe('GET /billing/stores', () => {
  it('lists only the configured stores', async () => {
    const receipts = configureReceiptClient({ GOOGLE_PLAY_PUBLIC_KEY: google.publicKey });
    await server.restartServer({ receipts });

    expect((await server.api.get('/billing/stores')).body).toEqual({ stores: ['google'] });
  });
});
