import { randomUUID } from 'node:crypto';

import { countBy, range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import { createGuest, createUser } from '../../../test/factories.ts';
import { createDailyWind, createForecast, fetchForecast } from '../../../test/fake-weather.ts';
import { createSpot } from '../../../test/spot-factory.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = setUpTestServer();
let spot, user, moderator;

beforeEach(async () => {
  spot = await createSpot(server, { slug: 'cuxhaven-sahlenburg', isTidal: true });
  user = await createUser(server, { displayName: 'Nina' });
  moderator = await createUser(server, { displayName: 'Mara', isModerator: true });
});

const getPath = (suffix = '') => `/spots/${spot.id}/details${suffix}`;
const putDetail = (caller, field, value, baseRevision = 0) =>
  server.api
    .put(getPath(`/${field}`))
    .set(caller.headers)
    .send({ value, baseRevision });
const postRevert = (caller, field, body) =>
  server.api
    .post(getPath(`/${field}/reverts`))
    .set(caller.headers)
    .send(body);
const fetchDetails = async () => (await server.api.get(getPath()).expect(200)).body;
const fetchHistory = async (field, query = {}, caller = createGuest()) =>
  (
    await server.api
      .get(getPath(`/${field}/revisions`))
      .set(caller.headers)
      .query(query)
      .expect(200)
  ).body;
const listValues = ({ revisions }) => revisions.map(({ value }) => value);

async function createRevisions(field, values) {
  for (const [index, value] of values.entries()) {
    await putDetail(user, field, value, index).expect(200);
  }
}

describe('reading', () => {
  it('shows a guest the latest value with its editor and time', async () => {
    await createRevisions('parking', ['Free', '  Paid \n']);

    expect((await fetchDetails()).details).toEqual([
      {
        spotId: spot.id,
        field: 'parking',
        revision: 2,
        value: 'Paid',
        restoredRevision: null,
        editedBy: { id: user.id, displayName: 'Nina' },
        editedAt: '2027-07-15T08:00:00.000Z',
      },
    ]);
  });

  it('keeps the text of a deleted account without its editor', async () => {
    await createRevisions('parking', ['Paid']);

    await server.api.delete('/me').set(user.headers).expect(204);

    expect((await fetchDetails()).details).toMatchObject([{ value: 'Paid', editedBy: null }]);
  });

  it('pages the history from newest to oldest', async () => {
    await createRevisions('entry', ['A', 'B', 'C']);

    const firstPage = await fetchHistory('entry', { limit: 2 });
    const lastPage = await fetchHistory('entry', { limit: 2, before: 2 });

    expect([listValues(firstPage), firstPage.hasOlder]).toEqual([['C', 'B'], true]);
    expect([listValues(lastPage), lastPage.hasOlder]).toEqual([['A'], false]);
  });

  it('answers 404 for an unknown spot', async () => {
    expect((await server.api.get(`/spots/${randomUUID()}/details`)).status).toBe(404);
  });
});

describe('editing', () => {
  it('refuses a guest', async () => {
    expect((await putDetail(createGuest(), 'parking', 'Free')).status).toBe(401);
  });

  it("lets a user replace another user's text", async () => {
    await createRevisions('parking', ['Free']);
    const otherUser = await createUser(server, { displayName: 'Jonas' });

    const { body } = await putDetail(otherUser, 'parking', 'Paid', 1);

    expect(body).toMatchObject({ revision: 2, value: 'Paid', editedBy: { displayName: 'Jonas' } });
  });

  it.each(["<b>2,1 m</b> '; -- 🚐", '{"minM":1,"maxM":2}', 'x'.repeat(500), ''])(
    'stores text %# unchanged',
    async (text) => {
      await createRevisions('height', ['2 m', text]);

      expect((await fetchDetails()).details[0].value).toBe(text);
    },
  );

  it('answers 409 to an edit of a stale revision', async () => {
    await createRevisions('parking', ['Free', 'Paid']);

    const { body } = await putDetail(moderator, 'parking', 'Closed', 1);

    expect(body).toMatchObject({ status: 409, code: 'revision_conflict' });
    expect(listValues(await fetchHistory('parking'))).toEqual(['Paid', 'Free']);
  });

  it('accepts one of 20 concurrent edits with the same base', async () => {
    const users = await Promise.all(range(20).map(() => createUser(server)));

    const responses = await Promise.all(users.map((each) => putDetail(each, 'other', each.id)));

    expect(countBy(responses, ({ status }) => status)).toEqual({ 200: 1, 409: 19 });
  });

  it('stores a retried edit once', async () => {
    await putDetail(user, 'parking', 'Paid').expect(200);
    await putDetail(user, 'parking', 'Paid').expect(200);

    expect(listValues(await fetchHistory('parking'))).toEqual(['Paid']);
  });

  it('refuses the 21st edit in 10 minutes', async () => {
    await createRevisions('other', range(20).map(String));

    expect((await putDetail(user, 'parking', 'Paid')).status).toBe(429);
  });

  it.each([
    ['value', 'parking', 'x'.repeat(501), 0],
    ['value', 'parking', null, 0],
    ['value', 'parking', { minM: 1, maxM: 2 }, 0],
    ['value', 'tide', 'High water only', 0],
    ['value', 'tide', { minM: '1,5', maxM: null }, 0],
    ['value.minM', 'tide', { minM: 15, maxM: null }, 0],
    ['value.maxM', 'tide', { minM: 3, maxM: 2 }, 0],
    ['baseRevision', 'parking', 'Paid', -1],
    ['field', 'sauna', 'Hot', 0],
  ])('names %s in the error for invalid edit %#', async (expectedField, field, value, base) => {
    const { body } = await putDetail(user, field, value, base);

    expect(body).toMatchObject({ status: 400, errors: [{ field: expectedField }] });
  });
});

describe('the tide range', () => {
  it('is a labelled estimate until it is edited', async () => {
    expect(await fetchDetails()).toEqual({
      details: [],
      usableTideRange: { minM: 2.8, maxM: null, isEstimate: true },
    });
  });

  it('changes the tide fit of the forecast at once', async () => {
    await createForecast(server, spot, createDailyWind(13, 17, { windKt: 22 }));

    await createRevisions('tide', [{ minM: 5.5, maxM: null }]);

    const { tide, windows } = await fetchForecast(server, spot);
    expect(tide.usableRange).toEqual({ minM: 5.5, maxM: null, isEstimate: false });
    expect(windows.map(({ tideFit }) => tideFit)).toEqual([0, 0, 0, 0, 0, 0, 0]);
  });

  it('is the estimate again after a revert to revision 0', async () => {
    await createRevisions('tide', [{ minM: null, maxM: null }]);

    await postRevert(moderator, 'tide', { baseRevision: 1, restoredRevision: 0 }).expect(200);

    expect((await fetchDetails()).usableTideRange).toMatchObject({ minM: 2.8, isEstimate: true });
  });

  it('is refused at a spot without tides', async () => {
    spot = await createSpot(server, { isTidal: false });

    const { body } = await putDetail(user, 'tide', { minM: 1, maxM: null });

    expect(body).toMatchObject({ status: 400, detail: 'field: tide requires a tidal spot' });
  });
});

describe('reverting', () => {
  const revert = { baseRevision: 2, restoredRevision: 1 };

  beforeEach(() => createRevisions('parking', ['Paid', 'Spam']));

  it("appends the earlier value as the moderator's revision", async () => {
    await postRevert(moderator, 'parking', revert).expect(200);

    const history = await fetchHistory('parking', {}, moderator);
    expect(listValues(history)).toEqual(['Paid', 'Spam', 'Paid']);
    expect(history.revisions[0]).toMatchObject({
      restoredRevision: 1,
      editedBy: { displayName: 'Mara' },
    });
  });

  it('hides the reverted value from a user who is not a moderator', async () => {
    await postRevert(moderator, 'parking', revert).expect(200);

    expect(listValues(await fetchHistory('parking', {}, user))).toEqual(['Paid', 'Paid']);
  });

  it('hides a value that an edit has already replaced with the earlier one', async () => {
    await putDetail(user, 'parking', 'Paid', 2).expect(200);

    await postRevert(moderator, 'parking', { baseRevision: 3, restoredRevision: 1 }).expect(200);

    expect(listValues(await fetchHistory('parking'))).not.toContain('Spam');
  });

  it('offers no older page when every older revision is hidden', async () => {
    await postRevert(moderator, 'parking', { baseRevision: 2, restoredRevision: 0 }).expect(200);

    expect((await fetchHistory('parking', { limit: 1 })).hasOlder).toBe(false);
  });

  it('stores a retry once', async () => {
    await postRevert(moderator, 'parking', revert).expect(200);

    const { body } = await postRevert(moderator, 'parking', revert).expect(200);

    expect(body.revision).toBe(3);
  });

  it('refuses a guest', async () => {
    expect((await postRevert(createGuest(), 'parking', revert)).status).toBe(401);
  });

  it('refuses a user who is not a moderator', async () => {
    expect((await postRevert(user, 'parking', revert)).status).toBe(403);
  });

  it('answers 409 when the field was edited in the meantime', async () => {
    await putDetail(user, 'parking', 'Closed', 2).expect(200);

    expect((await postRevert(moderator, 'parking', revert)).status).toBe(409);
  });

  it('refuses a revision that does not exist', async () => {
    const { body } = await postRevert(moderator, 'parking', { ...revert, restoredRevision: 7 });

    expect(body).toMatchObject({ status: 400, errors: [{ field: 'restoredRevision' }] });
  });
});
