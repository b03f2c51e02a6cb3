import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { Command } from 'commander';

import { buildOpenApiDocument } from '../http/openapi.ts';
import { runEntryPoint } from '../process.ts';
import { routes } from '../routes.ts';

const OUTPUT_PATH = path.join(import.meta.dirname, '../../openapi.json');

runEntryPoint(async () => {
  const { check } = new Command('generate-openapi')
    .description("Writes openapi.json from the routes' schemas.")
    .option('--check', 'write nothing, and fail if the file is stale')
    .parse()
    .opts<{ check?: boolean }>();
  const text = `${JSON.stringify(buildOpenApiDocument(routes), null, 2)}\n`;

  if (!check) await writeFile(OUTPUT_PATH, text);
  else if (text !== (await readFile(OUTPUT_PATH, 'utf8'))) {
    throw new Error('server/openapi.json is stale: run `npm run generate:api`');
  }
});
