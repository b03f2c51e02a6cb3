import { uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { TEST_ID_TOKEN_PREFIX } from '../../dev/auth/test-id-token-client.ts';
import { TEST_LOGINS } from '../../dev/seed/users.ts';
import { jobs } from '../../src/jobs/job-list.ts';
import { startDatabaseProxy } from './database-proxy.ts';
import {
  createEmptyDatabase,
  PROCESS_TEST_OPTIONS,
  sendSteadyWind,
  spawnServerProcess,
  startServerProcess,
  waitUntil,
} from './server-process.ts';

describe('the production entry', PROCESS_TEST_OPTIONS, () => {
  it('serves a forecast after starting on an empty database', async () => {
    const variables = { DATABASE_URL: await createEmptyDatabase() };
    const { api, waitForJob } = await startServerProcess(variables, sendSteadyWind);
    await waitForJob('refresh-forecasts');

    const [spot] = (await api.get('/spots?query=Ording').expect(200)).body.spots;
    const { body } = await api.get(`/spots/${spot.id}/forecast?sport=windsurf`).expect(200);

    expect(body.source.name).toBe('Open-Meteo.com');
    expect(body.hours).toContainEqual(expect.objectContaining({ windKt: 20 }));
  });

  it('treats a test login as a new user who needs the mailed code', async () => {
    const { api, mails } = await startServerProcess({ DATABASE_URL: await createEmptyDatabase() });
    const { email } = TEST_LOGINS.moderator;
    await api.post('/auth/code').send({ email }).expect(204);
    await api.post('/dev/sessions').send({ login: 'moderator' }).expect(404);
    await api.get(`/dev/sign-in-codes/${email}`).expect(404);
    const [, code] = /^Subject:.*(\d{6})/m.exec(mails[0].source);

    const { body } = await api.post('/auth/verify').send({ email, code }).expect(200);

    expect(body.user).toMatchObject({ displayName: null, isModerator: false });
  });

  it('refuses the test identity', async () => {
    const { api } = await startServerProcess({ DATABASE_URL: await createEmptyDatabase() });
    const { nonce } = (await api.post('/auth/nonce').expect(200)).body;
    const idToken = `${TEST_ID_TOKEN_PREFIX}${nonce}`;

    const { body } = await api.post('/auth/platform').send({ provider: 'apple', idToken, nonce });

    expect(body.code).toBe('provider_not_configured');
  });

  it('exits with the name of a missing variable', async () => {
    const { waitForExit } = await spawnServerProcess({ DATABASE_URL: undefined });

    expect(await waitForExit()).toEqual({
      exitCode: 1,
      stderr: expect.stringContaining('DATABASE_URL: Required but not set'),
    });
  });

  it('exits with the address of an unreachable database', async () => {
    const proxy = await startDatabaseProxy(await createEmptyDatabase());
    proxy.startOutage();

    const { waitForExit } = await spawnServerProcess({ DATABASE_URL: proxy.url });

    expect(await waitForExit()).toEqual({
      exitCode: 1,
      stderr: expect.stringContaining(
        `DATABASE_URL is unreachable: host=${new URL(proxy.url).host}`,
      ),
    });
  });

  it('runs each job once when two instances start together on an empty database', async () => {
    const variables = { DATABASE_URL: await createEmptyDatabase() };
    const instances = await Promise.all([
      startServerProcess(variables, sendSteadyWind),
      startServerProcess(variables, sendSteadyWind),
    ]);
    const getRuns = () => instances.flatMap(({ getLogEntries }) => getLogEntries('Job finished'));

    await waitUntil(() => jobs.every(({ name }) => getRuns().some(({ job }) => job === name)));

    // A job can be due again when a new minute begins during the test.
    const runKeys = getRuns().map(({ job, startedAt }) => `${job} ${startedAt.slice(0, 16)}`);
    expect(runKeys).toEqual(uniq(runKeys));
  });
});
