import { createDevMailClient } from '../dev/auth/dev-mail-client.ts';

export function createSilentMailClient() {
  return createDevMailClient(() => undefined);
}

export async function requestCode({ api, mail }, email) {
  await api.post('/auth/code').send({ email }).expect(204);
  return mail.getLastCode(email);
}

/** Returns the profile with its `token` and `headers`. `fields` are added to the request body. */
export async function signInByEmail(server, email, { headers = {}, ...fields } = {}) {
  const code = await requestCode(server, email);
  const request = server.api.post('/auth/verify').set(headers);
  const { body } = await request.send({ email, code, ...fields }).expect(200);
  return { ...body.user, token: body.token, headers: { Authorization: `Bearer ${body.token}` } };
}
