import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createUser } from '../test/factories.ts';
import { createSpot } from '../test/spot-factory.ts';
import { setUpTestServer } from '../test/test-server.ts';

const server = setUpTestServer();

describe('responses', () => {
  it('reports health when the database answers', async () => {
    const response = await server.api.get('/health');

    expect(response.body).toEqual({ status: 'ok' });
  });

  it('returns boolean and JSON columns as JSON values', async () => {
    const spot = await createSpot(server, { thermal: true });

    const response = await server.api.get(`/spots/${spot.id}`);

    expect([response.body.thermal, response.body.modelMix]).toEqual([true, {}]);
  });
});

describe('requests', () => {
  it('reads a JSON body that has another Content-Type', async () => {
    const user = await createUser(server);

    const response = await server.api
      .patch('/me')
      .set(user.headers)
      .type('text')
      .send('{"theme":"dark"}');

    expect(response.body.theme).toBe('dark');
  });

  it('treats an empty query parameter as a missing one', async () => {
    const spot = await createSpot(server);

    const response = await server.api.get(`/spots/${spot.id}/forecast?sport=windsurf&language=`);

    expect(response.status).toBe(200);
  });
});

describe('errors', () => {
  it('answers an unknown path with problem details', async () => {
    const response = await server.api.get('/unknown');

    expect(response.type).toBe('application/problem+json');
    expect(response.body).toMatchObject({ status: 404, code: 'route_not_found' });
  });

  it('names an invalid path parameter', async () => {
    const response = await server.api.get('/spots/torbole');

    expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'id' }] });
  });

  it('rejects malformed JSON', async () => {
    const response = await server.api.put(`/follows/${randomUUID()}`).type('json').send('{"a":');

    expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'body' }] });
  });

  it('names the limit for a body above 32 KB', async () => {
    const response = await server.api
      .put(`/follows/${randomUUID()}`)
      .send({ text: 'a'.repeat(33_000) });

    expect(response.body).toMatchObject({ status: 413, detail: 'body exceeds 32768 bytes' });
  });

  it('answers 429 with Retry-After above RATE_LIMIT_PER_MINUTE', async () => {
    await server.restartServer({ environment: { RATE_LIMIT_PER_MINUTE: '1' } });
    await server.api.get('/health');

    const response = await server.api.get('/health');

    expect(response.body.code).toBe('rate_limited');
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });
});

describe('request log', () => {
  it('holds the operation and no token', async () => {
    const user = await createUser(server);

    await server.api.get('/me').set(user.headers).expect(200);

    expect(server.logLines.join()).toContain('getProfile');
    expect(server.logLines.join()).not.toContain(user.token);
  });
});
