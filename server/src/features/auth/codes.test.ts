import { countBy, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { createGuest, createUser } from '../../../test/factories.ts';
import { createSilentMailClient, requestCode, signInByEmail } from '../../../test/sign-in.ts';
import { createSpot } from '../../../test/spot-factory.ts';
import { findTablesContaining } from '../../../test/table-scan.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { HOUR_MS, MINUTE_MS } from '../../domain/time.ts';

const email = 'nina@example.com';
const server = setUpTestServer(() => ({
  mail: createSilentMailClient(),
  environment: { TRUSTED_PROXY_COUNT: '1' },
}));

const postCode = (body) => server.api.post('/auth/code').send(body);
const postVerify = (body) => server.api.post('/auth/verify').send(body);
const getIncorrectCode = (code) => (code === '000000' ? '111111' : '000000');

async function countConcurrentOutcomes(requestCount, sendRequest) {
  const responses = await Promise.all(range(requestCount).map(sendRequest));
  return countBy(responses, ({ status, body }) => body.code ?? status);
}

describe('POST /auth/code', () => {
  it('answers alike for an address with and without an account', async () => {
    await createUser(server, { email });

    const responses = [await postCode({ email }), await postCode({ email: 'new@example.com' })];

    expect(responses).toMatchObject([
      { status: 204, text: '' },
      { status: 204, text: '' },
    ]);
  });

  it('stores neither the address nor the code', async () => {
    const code = await requestCode(server, email);

    expect(await findTablesContaining(server, email)).toEqual([]);
    expect(await findTablesContaining(server, `"${code}"`)).toEqual([]);
  });

  it.each([
    ['no value', undefined],
    ['no domain', 'nina'],
    ['no top-level domain', 'nina@example'],
    ['two addresses', 'nina@example.com,mara@example.com'],
    ['a line break', 'nina@example.com\r\nBcc: mara@example.com'],
    ['255 characters', `${'n'.repeat(243)}@example.com`],
  ])('refuses an email with %s', async (_title, invalidEmail) => {
    const { body } = await postCode({ email: invalidEmail });

    expect(body).toMatchObject({ status: 400, errors: [{ field: 'email' }] });
  });

  it('sends 5 of 20 concurrent codes to one address', async () => {
    const outcomes = await countConcurrentOutcomes(20, () => postCode({ email }));

    expect(outcomes).toEqual({ 204: 5, rate_limited: 15 });
  });

  it('states the rest of the 15-minute window in Retry-After', async () => {
    await countConcurrentOutcomes(5, () => postCode({ email }));
    server.clock.advanceTime(14 * MINUTE_MS);

    expect((await postCode({ email })).headers['retry-after']).toBe('60');
  });

  it('sends at most 12 codes a day to one address', async () => {
    const statuses = [];
    for (let hour = 0; hour <= 24; hour++) {
      statuses.push((await postCode({ email })).status);
      server.clock.advanceTime(HOUR_MS);
    }

    expect(statuses).toEqual([...Array(12).fill(204), ...Array(12).fill(429), 204]);
  });

  it('keeps the limit across a restart', async () => {
    await countConcurrentOutcomes(5, () => postCode({ email }));

    await server.restartServer();

    expect((await postCode({ email })).status).toBe(429);
  });

  it.each([
    ['one IPv4 address', () => '192.0.2.1', { 204: 60, rate_limited: 1 }],
    ['one IPv6 subnet', (index) => `2001:db8::${index}`, { 204: 60, rate_limited: 1 }],
    ['different clients', (index) => `192.0.2.${index}`, { 204: 61 }],
  ])('applies the client limit to 61 requests from %s', async (_title, getAddress, expected) => {
    const outcomes = await countConcurrentOutcomes(61, (index) =>
      postCode({ email: `user${index}@example.com` }).set('X-Forwarded-For', getAddress(index)),
    );

    expect(outcomes).toEqual(expected);
  });
});

describe('POST /auth/verify', () => {
  it('creates an account without a display name, whose token authenticates', async () => {
    const { headers } = await signInByEmail(server, email);

    const { body } = await server.api.get('/me').set(headers);

    expect(body).toMatchObject({ email, displayName: null, isPro: false, isModerator: false });
  });

  it('ignores case and spaces in the address and the code', async () => {
    const { id } = await createUser(server, { email });
    const code = await requestCode(server, email);

    const { body } = await postVerify({
      email: ' Nina@Example.COM ',
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    });

    expect(body.user.id).toBe(id);
  });

  it('keeps addresses that differ by an accent apart', async () => {
    const { id } = await createUser(server, { email: 'jose@example.com' });

    expect((await signInByEmail(server, 'josé@example.com')).id).not.toBe(id);
  });

  it('gives initialSettings to a new account', async () => {
    const initialSettings = { sport: 'wingfoil', windUnit: 'bft', language: 'de' };

    expect(await signInByEmail(server, email, { initialSettings })).toMatchObject(initialSettings);
  });

  it("keeps an existing account's settings", async () => {
    await createUser(server, { email, sport: 'kitesurf' });

    const user = await signInByEmail(server, email, { initialSettings: { sport: 'wingfoil' } });

    expect(user.sport).toBe('kitesurf');
  });

  it('takes no role from initialSettings', async () => {
    const initialSettings = { isPro: true, isModerator: true };

    const user = await signInByEmail(server, email, { initialSettings });

    expect(user).toMatchObject({ isPro: false, isModerator: false });
  });

  it("moves the device's follows to the account", async () => {
    const guest = createGuest();
    const spot = await createSpot(server);
    await server.api.put(`/follows/${spot.id}`).set(guest.headers).send({});

    const user = await signInByEmail(server, email, { headers: guest.headers });

    expect(await findTablesContaining(server, user.id)).toContain('follows');
    expect(await findTablesContaining(server, guest.deviceId)).toEqual([]);
  });

  it("refuses another address's code", async () => {
    const code = await requestCode(server, 'mara@example.com');

    expect((await postVerify({ email, code })).status).toBe(400);
  });

  it.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 400],
  ])('answers a code that is %i ms old with %i', async (ageMs, expectedStatus) => {
    const code = await requestCode(server, email);
    server.clock.advanceTime(ageMs);

    expect((await postVerify({ email, code })).status).toBe(expectedStatus);
  });

  it('accepts a code once among 20 concurrent requests', async () => {
    const code = await requestCode(server, email);

    const outcomes = await countConcurrentOutcomes(20, () => postVerify({ email, code }));

    expect(outcomes[200]).toBe(1);
  });

  it('compares 5 of 20 concurrent attempts', async () => {
    const code = getIncorrectCode(await requestCode(server, email));

    const outcomes = await countConcurrentOutcomes(20, () => postVerify({ email, code }));

    expect(outcomes).toEqual({ code_incorrect: 5, code_expired: 15 });
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('answers the correct code after %i failures with %i', async (failureCount, expectedStatus) => {
    const code = await requestCode(server, email);
    await countConcurrentOutcomes(failureCount, () =>
      postVerify({ email, code: getIncorrectCode(code) }),
    );

    expect((await postVerify({ email, code })).status).toBe(expectedStatus);
  });

  it('accepts a new code after the previous one ran out of attempts', async () => {
    const incorrectCode = getIncorrectCode(await requestCode(server, email));
    await countConcurrentOutcomes(5, () => postVerify({ email, code: incorrectCode }));

    const code = await requestCode(server, email);

    expect((await postVerify({ email, code })).status).toBe(200);
  });
});
