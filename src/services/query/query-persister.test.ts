import { QueryClient } from '@tanstack/react-query';
import { expect, it, vi } from 'vitest';

import { limitStorageToCurrentSize, memoryAsyncStorage } from '../../../test/memory-async-storage';
import { CACHE_POLICIES } from './cache-policies';
import { resetQueriesForNewUser } from './query-client';
import { createQueryPersister } from './query-persister';

async function createRestoredClient({
  now = '2027-07-10T12:00Z',
  appVersion = '1.0.0',
  ownerId = 'nina',
} = {}) {
  const queryClient = new QueryClient();
  queryClient.setQueryDefaults(['forecast'], CACHE_POLICIES.persisted);
  queryClient.setQueryDefaults(['follows'], CACHE_POLICIES.persistedUser);
  const persister = createQueryPersister({ queryClient, appVersion, getOwnerId: () => ownerId });
  await persister.restoreQueries(Date.parse(now));
  persister.subscribeToQueries();
  return queryClient;
}

async function storeQuery(queryKey: string[], data: string, updatedAt = '2027-07-10T12:00Z') {
  const queryClient = await createRestoredClient();
  queryClient.setQueryData(queryKey, data, { updatedAt: Date.parse(updatedAt) });
}

function listQueryKeys(queryClient: QueryClient) {
  return queryClient.getQueriesData({}).map(([queryKey]) => queryKey);
}

it('restores data with the time at which it was fetched', async () => {
  await storeQuery(['forecast'], '18 kt', '2027-07-08T09:00Z');

  const queryClient = await createRestoredClient();

  expect(queryClient.getQueryState(['forecast'])).toMatchObject({
    data: '18 kt',
    dataUpdatedAt: Date.parse('2027-07-08T09:00Z'),
  });
});

it('does not store a query without a cache policy', async () => {
  await storeQuery(['search'], 'Torbole');

  expect(await memoryAsyncStorage.getAllKeys()).toEqual([]);
});

it('keeps the stored data after a failed refetch', async () => {
  await storeQuery(['forecast'], '18 kt');
  const offlineClient = await createRestoredClient();

  await offlineClient.prefetchQuery({
    queryKey: ['forecast'],
    queryFn: () => Promise.reject(new Error('offline')),
  });

  expect((await createRestoredClient()).getQueryData(['forecast'])).toBe('18 kt');
});

it.each([
  ['older than 7 days', { now: '2027-07-17T12:01Z' }],
  ['of another app version', { appVersion: '1.1.0' }],
  ['of another user', { ownerId: 'paolo' }],
])('drops an entry %s', async (_description, options) => {
  await storeQuery(['follows'], 'Torbole', '2027-07-10T12:00Z');

  const queryClient = await createRestoredClient(options);

  expect(listQueryKeys(queryClient)).toEqual([]);
  expect(await memoryAsyncStorage.getAllKeys()).toEqual([]);
});

it('restores the other entries beside a corrupt one', async () => {
  await storeQuery(['forecast'], '18 kt');
  await memoryAsyncStorage.setItem('query:["follows"]', '{"appVersion":');

  expect(listQueryKeys(await createRestoredClient())).toEqual([['forecast']]);
});

it('evicts the oldest entry above 2.5 million characters', async () => {
  for (const hour of ['05', '01', '04', '03', '02']) {
    await storeQuery(['forecast', hour], 'x'.repeat(550_000), `2027-07-10T${hour}:00Z`);
  }

  const storedHours = listQueryKeys(await createRestoredClient()).map(([, hour]) => hour);

  expect(storedHours).toEqual(['05', '04', '03', '02']);
});

it('does not store an entry above 600,000 characters', async () => {
  await storeQuery(['forecast'], 'x'.repeat(600_000));

  expect(await memoryAsyncStorage.getAllKeys()).toEqual([]);
});

it('removes only the user’s entries when the user changes', async () => {
  await storeQuery(['forecast'], '18 kt');
  await storeQuery(['follows'], 'Torbole');

  await resetQueriesForNewUser(await createRestoredClient());

  expect(await memoryAsyncStorage.getAllKeys()).toEqual(['query:["forecast"]']);
});

it('returns fetched data that a full storage cannot hold', async () => {
  vi.spyOn(console, 'warn').mockReturnValue();
  const queryClient = await createRestoredClient();
  limitStorageToCurrentSize();

  expect(await queryClient.fetchQuery({ queryKey: ['forecast'], queryFn: () => '18 kt' })).toBe(
    '18 kt',
  );
});
