import { describe, expect, it } from 'vitest';

import { createUser, insertRow } from '../../../test/factories.ts';
import { setUpTestServer, TEST_START_TIME } from '../../../test/test-server.ts';

const server = setUpTestServer();

const NOW = new Date(TEST_START_TIME);
const ONE_SECOND_LATER = new Date(NOW.getTime() + 1000);

function insertAd(overrides = {}) {
  return insertRow(server, 'ads', {
    language: 'en',
    text: 'Board hire',
    url: 'https://example.com/hire',
    ...overrides,
  });
}

async function fetchAd({ language = 'en', headers = {} } = {}) {
  const { body } = await server.api.get('/ads/current').query({ language }).set(headers);
  return body.ad;
}

describe('GET /ads/current', () => {
  it('defaults to the Pro promotion', async () => {
    expect(await fetchAd()).toEqual({ kind: 'pro_promotion' });
  });

  it("returns the operator's ad to a free user", async () => {
    await insertAd({ text: 'Board hire', url: 'https://example.com/hire' });
    const { headers } = await createUser(server, { isPro: false });

    expect(await fetchAd({ headers })).toMatchObject({
      kind: 'sponsored',
      text: 'Board hire',
      url: 'https://example.com/hire',
    });
  });

  it('returns no ad to a Pro user', async () => {
    await insertAd();
    const { headers } = await createUser(server, { isPro: true });

    expect(await fetchAd({ headers })).toBeNull();
  });

  it('returns an ad only in its language', async () => {
    await insertAd({ language: 'de', text: 'Boardverleih' });

    expect(await fetchAd({ language: 'de' })).toMatchObject({ text: 'Boardverleih' });
    expect(await fetchAd({ language: 'en' })).toEqual({ kind: 'pro_promotion' });
  });

  it.each([
    ['starts now', 'sponsored', { startsAt: NOW }],
    ['starts in a second', 'pro_promotion', { startsAt: ONE_SECOND_LATER }],
    ['ends in a second', 'sponsored', { endsAt: ONE_SECOND_LATER }],
    ['ends now', 'pro_promotion', { endsAt: NOW }],
  ])('answers a schedule that %s with kind=%s', async (_title, kind, schedule) => {
    await insertAd(schedule);

    expect(await fetchAd()).toMatchObject({ kind });
  });
});

describe('ads table', () => {
  it.each([
    [{ url: 'http://example.com' }, 'url_is_https'],
    [{ url: 'javascript:alert(1)' }, 'url_is_https'],
    [{ url: 'whitecap://paywall' }, 'url_is_https'],
    [{ url: 'https://' }, 'url_is_https'],
    [{ text: '  ' }, 'text_is_not_blank'],
    [{ startsAt: ONE_SECOND_LATER, endsAt: NOW }, 'ends_at_is_after_starts_at'],
  ])('refuses %j', async (overrides, constraintName) => {
    await expect(insertAd(overrides)).rejects.toThrow(constraintName);
  });
});
