import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

/** Returns a directory with the given files that is removed after the current test. */
export function writeTemporaryFiles(contentByName) {
  const directory = mkdtempSync(join(tmpdir(), 'whitecap-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [name, content] of Object.entries(contentByName)) {
    writeFileSync(join(directory, name), content);
  }
  return directory;
}
