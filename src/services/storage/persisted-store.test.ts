import { beforeEach, expect, it } from 'vitest';
import { z } from 'zod';

import { limitStorageToCurrentSize, memoryAsyncStorage } from '../../../test/memory-async-storage';
import { createPersistedStore, restorePersistedStores } from './persisted-store';
import { StorageError } from './storage-error';

function createNoteStore() {
  return createPersistedStore({
    name: 'notes',
    schema: z.array(z.string()),
    getDefaultState: () => [],
  });
}

beforeEach(restorePersistedStores);

it('gives the saved state to a store that is created after the launch', async () => {
  await createNoteStore().saveState(['gusty']);

  await restorePersistedStores();

  expect(createNoteStore().getState()).toEqual(['gusty']);
});

it.each([
  ['truncated JSON', '["gus'],
  ['another shape', '{"note":1}'],
])('uses the default state in place of %s', async (_description, text) => {
  await memoryAsyncStorage.setItem('store:notes', text);

  await restorePersistedStores();

  expect(createNoteStore().getState()).toEqual([]);
});

it('drops cached queries to save its state when the storage is full', async () => {
  await memoryAsyncStorage.setItem('query:forecast', 'x'.repeat(1000));
  limitStorageToCurrentSize();

  await createNoteStore().saveState(['gusty']);

  expect(await memoryAsyncStorage.getAllKeys()).toEqual(['store:notes']);
});

it('rejects when the storage is full and holds no cached query', async () => {
  limitStorageToCurrentSize();

  await expect(createNoteStore().saveState(['gusty'])).rejects.toThrow(StorageError);
});
