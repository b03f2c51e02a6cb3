import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';

export const STORE_KEY_PREFIX = 'store:';
export const QUERY_KEY_PREFIX = 'query:';

async function listKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

export async function readEntries(prefix: string): Promise<Map<string, string | null>> {
  return new Map(await AsyncStorage.multiGet(await listKeys(prefix)));
}

export async function removeEntries(prefix: string): Promise<void> {
  await AsyncStorage.multiRemove(await listKeys(prefix));
}

/** Returns undefined when `text` is absent, is not JSON or does not match `schema`. */
export function parseEntry<Value>(
  text: string | null | undefined,
  schema: ZodType<Value>,
): Value | undefined {
  if (!text) return undefined;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
