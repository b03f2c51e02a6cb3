const entries = new Map<string, string>();
let maxTotalLength = Infinity;

export function resetMemoryStorage() {
  entries.clear();
  maxTotalLength = Infinity;
}

function getTotalLength(values: Iterable<string>) {
  return [...values].reduce((total, value) => total + value.length, 0);
}

/** From now on, a write that increases the stored size fails, as on a full disk. */
export function limitStorageToCurrentSize() {
  maxTotalLength = getTotalLength(entries.values());
}

/** The part of AsyncStorage that the app uses. */
export const memoryAsyncStorage = {
  getItem: async (key: string) => entries.get(key) ?? null,
  getAllKeys: async () => [...entries.keys()],
  multiGet: async (keys: string[]) => keys.map((key) => [key, entries.get(key) ?? null]),
  async setItem(key: string, value: string) {
    if (getTotalLength(new Map(entries).set(key, value).values()) > maxTotalLength) {
      throw new Error('database or disk is full');
    }
    entries.set(key, value);
  },
  async multiRemove(keys: string[]) {
    for (const key of keys) entries.delete(key);
  },
};
