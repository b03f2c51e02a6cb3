import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import {
  parseEntry,
  QUERY_KEY_PREFIX,
  readEntries,
  removeEntries,
  STORE_KEY_PREFIX,
} from './key-value-storage';
import { StorageError } from './storage-error';

interface PersistedStoreOptions<State> {
  /** Part of the storage key, so it cannot change after a release. */
  name: string;
  /**
   * Must accept what every earlier release wrote: give a new field a default and convert an
   * earlier shape with a transform. released-entries.test.tsx holds the released shapes.
   */
  schema: ZodType<State>;
  /** Used when nothing is stored or the stored value fails `schema`. */
  getDefaultState: () => State;
}

/** Components read it with zustand's `useStore(store)`. */
export interface PersistedStore<State> extends Omit<StoreApi<State>, 'setState'> {
  /** Replaces the state at once. Resolves when it is on disk, or rejects with a StorageError. */
  saveState: (state: State) => Promise<void>;
}

let storedEntries = new Map<string, string | null>();
const restoreCallbacks = new Set<() => void>();

/** Reads all stores in one pass, so that a store whose module loads later is also ready at once. */
export async function restorePersistedStores(): Promise<void> {
  storedEntries = await readEntries(STORE_KEY_PREFIX);
  for (const restoreState of restoreCallbacks) restoreState();
}

/** Cached queries can be fetched again, so they are dropped when the storage is full. */
async function writeEntry(key: string, text: string): Promise<void> {
  try {
    await AsyncStorage.setItem(key, text);
  } catch {
    await removeEntries(QUERY_KEY_PREFIX);
    await AsyncStorage.setItem(key, text);
  }
}

export function createPersistedStore<State>({
  name,
  schema,
  getDefaultState,
}: PersistedStoreOptions<State>): PersistedStore<State> {
  const key = STORE_KEY_PREFIX + name;
  const readState = (): State => parseEntry(storedEntries.get(key), schema) ?? getDefaultState();
  const { setState, ...readonlyStore } = createStore(readState);
  restoreCallbacks.add(() => {
    setState(readState(), true);
  });

  async function saveState(state: State): Promise<void> {
    setState(state, true);
    try {
      await writeEntry(key, JSON.stringify(state));
    } catch (error) {
      throw new StorageError(key, error);
    }
  }

  return { ...readonlyStore, saveState };
}
