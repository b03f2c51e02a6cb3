import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Query, QueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { DAY_MS } from '@/domain/time/time';

import { parseEntry, QUERY_KEY_PREFIX, readEntries } from '../storage/key-value-storage';
import { CACHE_POLICIES } from './cache-policies';

const MAX_ENTRY_AGE_MS = 7 * DAY_MS;

// In characters. Android's AsyncStorage holds 6 MB in total and cannot read an entry above 2 MB.
const MAX_TOTAL_LENGTH = 2_500_000;
const MAX_ENTRY_LENGTH = 600_000;

const entrySchema = z.object({
  appVersion: z.string(),
  queryKey: z.array(z.unknown()).readonly(),
  data: z.unknown(),
  updatedAtMs: z.number(),
  /** The user or guest device that the data belongs to; null for public data. */
  ownerId: z.string().nullable(),
});
type Entry = z.infer<typeof entrySchema>;

interface QueryPersisterOptions {
  queryClient: QueryClient;
  /** Entries of another version are dropped, because their data may have another shape. */
  appVersion: string;
  getOwnerId: () => string;
}

interface QueryPersister {
  restoreQueries: (nowMs: number) => Promise<void>;
  /** Mirrors persisted queries to storage until the returned function is called. */
  subscribeToQueries: () => () => void;
}

/** Stores each query under its own key, so that a failed refetch or a corrupt entry affects no other. */
export function createQueryPersister({
  queryClient,
  appVersion,
  getOwnerId,
}: QueryPersisterOptions): QueryPersister {
  const entryIndex = new Map<string, { length: number; updatedAtMs: number }>();

  async function removeKeys(keys: string[]): Promise<void> {
    for (const key of keys) entryIndex.delete(key);
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  }

  function findKeysToEvict(): string[] {
    const newestFirst = [...entryIndex].sort(([, a], [, b]) => b.updatedAtMs - a.updatedAtMs);
    const keys: string[] = [];
    let totalLength = 0;
    for (const [key, { length }] of newestFirst) {
      totalLength += length;
      if (totalLength > MAX_TOTAL_LENGTH) keys.push(key);
    }
    return keys;
  }

  async function writeQuery({ queryHash, queryKey, state, meta }: Query): Promise<void> {
    const key = QUERY_KEY_PREFIX + queryHash;
    const { data, dataUpdatedAt: updatedAtMs } = state;
    const ownerId = meta?.isUserScoped ? getOwnerId() : null;
    const text = JSON.stringify({
      appVersion,
      queryKey,
      data,
      updatedAtMs,
      ownerId,
    } satisfies Entry);
    if (data === undefined || text.length > MAX_ENTRY_LENGTH) return removeKeys([key]);

    entryIndex.set(key, { length: text.length, updatedAtMs });
    await Promise.all([AsyncStorage.setItem(key, text), removeKeys(findKeysToEvict())]);
  }

  function isRestorable(entry: Entry, nowMs: number): boolean {
    return (
      entry.appVersion === appVersion &&
      nowMs - entry.updatedAtMs <= MAX_ENTRY_AGE_MS &&
      (entry.ownerId === null || entry.ownerId === getOwnerId())
    );
  }

  function restoreEntry({ queryKey, data, updatedAtMs, ownerId }: Entry): void {
    const policy = ownerId === null ? CACHE_POLICIES.persisted : CACHE_POLICIES.persistedUser;
    // Not `initialData`, to which a reset would return.
    queryClient.getQueryCache().build(queryClient, { ...policy, queryKey });
    queryClient.setQueryData(queryKey, data, { updatedAt: updatedAtMs });
  }

  async function restoreQueries(nowMs: number): Promise<void> {
    const droppedKeys: string[] = [];
    for (const [key, text] of await readEntries(QUERY_KEY_PREFIX)) {
      const entry = parseEntry(text, entrySchema);
      if (text && entry && isRestorable(entry, nowMs)) {
        entryIndex.set(key, { length: text.length, updatedAtMs: entry.updatedAtMs });
        restoreEntry(entry);
      } else {
        droppedKeys.push(key);
      }
    }
    // Invalidations are not stored, so every restored query refetches when it is first shown.
    await queryClient.invalidateQueries({ refetchType: 'none' });
    await removeKeys(droppedKeys);
  }

  function subscribeToQueries(): () => void {
    return queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || !event.query.meta?.isPersisted) return;
      // 'success' is a fetch or setQueryData; 'setState' is a reset.
      if (event.action.type !== 'success' && event.action.type !== 'setState') return;
      writeQuery(event.query as Query).catch((error: unknown) => {
        console.warn(`Could not persist query ${event.query.queryHash}`, error);
      });
    });
  }

  return { restoreQueries, subscribeToQueries };
}
