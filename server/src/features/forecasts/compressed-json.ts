import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';

const compressBytes = promisify(gzip);
const decompressBytes = promisify(gunzip);

export function compressJson(value: unknown): Promise<Buffer> {
  return compressBytes(JSON.stringify(value));
}

export async function decompressJson<Value>(bytes: Buffer): Promise<Value> {
  const jsonBytes = await decompressBytes(bytes);
  return JSON.parse(jsonBytes.toString()) as Value;
}
