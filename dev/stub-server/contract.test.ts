import { randomUUID } from 'node:crypto';

import { Validator } from '@cfworker/json-schema';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import openApiDocument from '../../server/openapi.json';
import { TEST_RECEIPT_PREFIX } from '../../test/fake-pro-billing';
import { STUB_SIGN_IN_CODE } from './account-stub';
import { buildAlert } from './alert-stub';
import { createStubSession, STUB_USERS } from './core';
import { STUB_SPOTS } from './spots';
import { readOperations } from './stub-app';
import { startStubServer } from './stub-server';

const MESSAGE_ID = randomUUID();
const spot = STUB_SPOTS.stPeterOrding;
const sport = 'windsurf';
const operations = readOperations();

/** These run before each test, so that every list in a response has an item to validate. */
const SETUP_OPERATION_IDS = [
  'followSpot',
  'sendMessage',
  'flagMessage',
  'blockUser',
  'startCheckIn',
  'submitReport',
  'registerAlertDevice',
];

let server, token;

function getForecastWindow(index) {
  return server.state.getForecast(spot.id, sport).windows[index];
}

function buildRequestBody(operationId) {
  const { email } = STUB_USERS.rider;
  const previousWindowStart = new Date(Date.parse(getForecastWindow(0).start) - 86_400_000);
  const bodies = {
    sendCode: { email },
    signInWithCode: { email, code: STUB_SIGN_IN_CODE },
    followSpot: { alertMinGrade: 'good' },
    sendMessage: { id: MESSAGE_ID, text: 'Windy' },
    startCheckIn: { spotId: spot.id, sport },
    submitReport: { id: randomUUID(), time: new Date(), windKt: 18 },
    rateWindow: { sport, windowStart: previousWindowStart, stars: 4 },
    editDetail: { baseRevision: 1, value: 'Paid' },
    revertDetail: { baseRevision: 1, restoredRevision: 1 },
    registerAlertDevice: { token: randomUUID() },
    acknowledgeAlerts: { alerts: [] },
    claimPurchase: { store: 'apple', signedTransaction: TEST_RECEIPT_PREFIX },
  };
  return JSON.stringify(bodies[operationId] ?? {});
}

function callOperation(operationId) {
  const { method, apiPath } = operations.find((operation) => operation.operationId === operationId);
  const path = apiPath
    .replace('messages/{id}', `messages/${MESSAGE_ID}`)
    .replace('blocks/{id}', `blocks/${STUB_USERS.rider.id}`)
    .replace(/\{(id|spotId)\}/, spot.id)
    .replace('{field}', 'parking');
  const { lat, lon } = spot;
  const query = new URLSearchParams({
    sport,
    lat,
    lon,
    radiusKm: 50,
    afterRevision: 0,
    date: getForecastWindow(1).date,
  });
  return fetch(`${server.url}${path}?${query}`, {
    method: method.toUpperCase(),
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
    body: method === 'get' ? undefined : buildRequestBody(operationId),
  });
}

async function listSchemaErrors(response, schema) {
  const validator = new Validator(
    { ...schema, components: openApiDocument.components },
    { defaultDraft: '2020-12' },
  );
  return validator.validate(await response.json()).errors;
}

beforeEach(async () => {
  server = await startStubServer();
  ({ token } = createStubSession(server.state, 'moderator'));
  server.state.addRevision({ id: spot.id, field: 'parking' }, STUB_USERS.rider, 'Free');
  server.state.dueAlerts.push(buildAlert());
  for (const operationId of SETUP_OPERATION_IDS) await callOperation(operationId);
});

afterEach(() => server.close());

describe('the stub server', () => {
  it.each(operations.filter(({ successStatus }) => successStatus === 204))(
    'answers $operationId with 204',
    async ({ operationId }) => {
      expect((await callOperation(operationId)).status).toBe(204);
    },
  );

  it.each(operations.filter(({ successStatus }) => successStatus !== 204))(
    'answers $operationId as the OpenAPI file describes',
    async ({ operationId, apiPath, method, successStatus }) => {
      const { content } = openApiDocument.paths[apiPath][method].responses[successStatus];

      const response = await callOperation(operationId);

      expect(await listSchemaErrors(response, content['application/json'].schema)).toEqual([]);
    },
  );

  it('refuses with problem details while refusalStatus is set', async () => {
    server.state.switches.refusalStatus = 429;

    const response = await callOperation('getSpot');

    expect(await listSchemaErrors(response, { $ref: '#/components/schemas/Problem' })).toEqual([]);
  });
});
