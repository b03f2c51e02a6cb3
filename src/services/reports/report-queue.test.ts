import { beforeEach, expect, it } from 'vitest';

import { limitStorageToCurrentSize, memoryAsyncStorage } from '../../../test/memory-async-storage';
import { buildQueuedReport } from '../../../test/report-builders';
import { restorePersistedStores } from '../storage/persisted-store';
import { StorageError } from '../storage/storage-error';
import { enqueueReport, listSendableEntries, reportQueueStore } from './report-queue';

beforeEach(restorePersistedStores);

const listSendableIds = () => listSendableEntries('nina').map(({ report }) => report.id);

it('keeps concurrently added reports across a restart', async () => {
  await Promise.all(['a', 'b'].map((id) => enqueueReport(buildQueuedReport(id))));

  await restorePersistedStores();

  expect(listSendableIds()).toEqual(['a', 'b']);
});

it('withholds a report until it is stored', async () => {
  const pendingWrite = enqueueReport(buildQueuedReport('a'));

  expect(listSendableIds()).toEqual([]);
  await pendingWrite;
});

it('stores a report when cached queries fill the storage', async () => {
  await memoryAsyncStorage.setItem('query:forecast', 'x'.repeat(1000));
  limitStorageToCurrentSize();

  await enqueueReport(buildQueuedReport('a'));
  await restorePersistedStores();

  expect(listSendableIds()).toEqual(['a']);
});

it('does not queue a report that cannot be stored', async () => {
  await enqueueReport(buildQueuedReport('a'));
  limitStorageToCurrentSize();

  await expect(enqueueReport(buildQueuedReport('b'))).rejects.toThrow(StorageError);

  expect(listSendableIds()).toEqual(['a']);
});

it('keeps the other entries when one is corrupt', async () => {
  await enqueueReport(buildQueuedReport('a'));
  await reportQueueStore.saveState([{ userId: 7 }, ...reportQueueStore.getState()]);

  await restorePersistedStores();

  expect(listSendableIds()).toEqual(['a']);
});
