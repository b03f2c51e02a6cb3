import { readFileSync } from 'node:fs';

import { z } from 'zod';

/** Accepts a byte order mark. The error names `path` and each invalid field. */
export function readJsonFile<Output>(path: string | URL, schema: z.ZodType<Output>): Output {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(readFileSync(path))));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`Invalid JSON file: path=${String(path)}\n${reason}`, { cause: error });
  }
}
