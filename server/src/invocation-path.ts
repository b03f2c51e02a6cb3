import { resolve } from 'node:path';

/** `npm run` changes to the package directory and keeps the caller's directory in `INIT_CWD`. */
export function resolveInvocationPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}
