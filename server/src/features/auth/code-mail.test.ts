import { describe, expect, it } from 'vitest';

import { startLocalSmtpServer } from '../../../test/local-smtp-server.ts';
import { createSilentMailClient, requestCode } from '../../../test/sign-in.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { createSmtpClient } from '../../clients/mail-client.ts';

const email = 'nina@example.com';
const server = setUpTestServer(() => ({ mail: createSilentMailClient() }));

async function addSmtpInstance({ timeoutMs, ...smtpOptions } = {}) {
  const { url, mails } = await startLocalSmtpServer(smtpOptions);
  const mail = createSmtpClient({ url, from: 'Whitecap <hello@whitecap.test>', timeoutMs });
  return { ...(await server.addInstance({ mail })), mails };
}

function refuseRecipient({ address }, _session, respond) {
  respond(new Error(`<${address}>: Relay access denied`));
}

describe('POST /auth/code over SMTP', () => {
  it('delivers an English mail from the configured sender', async () => {
    const { api, mails } = await addSmtpInstance();

    await api.post('/auth/code').send({ email }).expect(204);

    expect(mails).toMatchObject([{ recipients: [email] }]);
    expect(mails[0].source).toContain('From: Whitecap <hello@whitecap.test>');
    expect(mails[0].source).toMatch(/Subject: \d{6} is your Whitecap code/);
  });

  it('delivers a German mail for language=de', async () => {
    const { api, mails } = await addSmtpInstance();

    await api.post('/auth/code').send({ email, language: 'de' });

    expect(mails[0].source).toMatch(/Subject: \d{6} ist dein Whitecap-Code/);
  });

  it('delivers to an internationalised domain', async () => {
    const { api, mails } = await addSmtpInstance();

    await api.post('/auth/code').send({ email: 'nina@müller.example' });

    expect(mails).toMatchObject([{ recipients: ['nina@müller.example'] }]);
  });

  it('logs neither address, code nor token during a sign-in', async () => {
    const { api, mails, logLines } = await addSmtpInstance();

    await api.post('/auth/code').send({ email });
    const [code] = mails[0].source.match(/(?<=code is )\d{6}/);
    const { body } = await api.post('/auth/verify').send({ email, code }).expect(200);
    await api.get('/me').auth(body.token, { type: 'bearer' }).expect(200);

    expect(logLines).toHaveLength(3);
    expect(logLines.join()).not.toMatch(new RegExp(`${email}|\\b${code}\\b|${body.token}`));
  });

  it.each([
    ['sends no greeting', { timeoutMs: 300, onConnect: () => undefined }],
    ['stalls after the data', { timeoutMs: 300, onData: (stream) => stream.resume() }],
    ['refuses the connection', { onConnect: (_session, respond) => respond(new Error('Busy')) }],
    ['refuses the recipient', { onRcptTo: refuseRecipient }],
    ['requires a login', { authOptional: false }],
  ])('answers 503 when the SMTP server %s', async (_title, options) => {
    const { api } = await addSmtpInstance(options);

    const { body } = await api.post('/auth/code').send({ email });

    expect(body).toMatchObject({ status: 503, code: 'mail_unavailable' });
  });

  it("logs the SMTP server's reason without the address", async () => {
    const { api, logLines } = await addSmtpInstance({ onRcptTo: refuseRecipient });

    await api.post('/auth/code').send({ email });

    expect(logLines.join()).toContain('Relay access denied');
    expect(logLines.join()).not.toContain(email);
  });

  it('keeps the previous code when the next mail fails', async () => {
    const { api } = await addSmtpInstance({ onRcptTo: refuseRecipient });
    const code = await requestCode(server, email);

    await api.post('/auth/code').send({ email }).expect(503);

    expect((await api.post('/auth/verify').send({ email, code })).status).toBe(200);
  });

  it("does not count failed mails towards the address's limit", async () => {
    const { api } = await addSmtpInstance({ onRcptTo: refuseRecipient });

    for (let index = 0; index < 5; index++) await api.post('/auth/code').send({ email });

    expect((await server.api.post('/auth/code').send({ email })).status).toBe(204);
  });
});
