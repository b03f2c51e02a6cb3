import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';

const compressBytes = promisify(gzip);
const decompressBytes = promisify(gunzip);

/** Levels above 3 use a slower match search. Each chunk is one round trip to the thread pool. */
const ZLIB_OPTIONS = { level: 3, chunkSize: 64 * 1024 };

export function compressJson(value: unknown): Promise<Buffer> {
  return compressBytes(JSON.stringify(value), ZLIB_OPTIONS);
}

export async function decompressJson<Value>(bytes: Buffer): Promise<Value> {
  const jsonBytes = await decompressBytes(bytes, ZLIB_OPTIONS);
  return JSON.parse(jsonBytes.toString()) as Value;
}
