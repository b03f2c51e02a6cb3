/** Exports the production entry for both phones, checks what is in it and prints its size. */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { runExpo } from './run-expo';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const BYTES_PER_MB = 1_000_000;
const MAX_SIZE_MB = 9;

// The Hermes compiler is published for Linux on x64 only.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

const platformFilesSchema = z.object({
  bundle: z.string(),
  assets: z.array(z.object({ path: z.string() })),
});
const metadataSchema = z.object({
  fileMetadata: z.object({ android: platformFilesSchema, ios: platformFilesSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readOutputJson(filePath: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));
}

function sumSizesMb(filePaths: string[]): number {
  const sizes = [...new Set(filePaths)].map(
    (filePath) => statSync(path.join(OUTPUT_DIRECTORY, filePath)).size,
  );
  return sizes.reduce((total, size) => total + size, 0) / BYTES_PER_MB;
}

function assertProductionSources(bundlePath: string): void {
  const { sources } = sourceMapSchema.parse(readOutputJson(`${bundlePath}.map`));
  if (!sources.includes('/src/root.tsx')) {
    throw new Error(`Expected "/src/root.tsx" among the sources of ${bundlePath}`);
  }
  const forbiddenSources = sources.filter((source) =>
    /^\/(dev|e2e|server|test)\/|^\/src\/.*\.test\./.test(source),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(`${bundlePath} contains non-production files: ${forbiddenSources.join(', ')}`);
  }
}

function checkPlatform(
  platform: string,
  { bundle, assets }: z.infer<typeof platformFilesSchema>,
): void {
  assertProductionSources(bundle);
  const codeMb = sumSizesMb([bundle]);
  const assetsMb = sumSizesMb(assets.map((asset) => asset.path));
  const totalMb = codeMb + assetsMb;
  const codeFormat = HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'JavaScript';
  console.log(
    `${platform}: ${totalMb.toFixed(2)} MB (${codeFormat} ${codeMb.toFixed(2)}, assets ${assetsMb.toFixed(2)})`,
  );
  if (totalMb > MAX_SIZE_MB) throw new Error(`The ${platform} export exceeds ${MAX_SIZE_MB} MB`);
}

const formatArguments = HAS_HERMES_COMPILER ? [] : ['--no-bytecode'];
runExpo(['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...formatArguments], {
  projectDirectory: PROJECT_DIRECTORY,
  // The address is part of the native build, not of these bundles, so any value serves.
  variables: { WHITECAP_API_URL: process.env.WHITECAP_API_URL ?? 'https://api.example.com' },
});

const { fileMetadata } = metadataSchema.parse(readOutputJson('metadata.json'));
for (const [platform, files] of Object.entries(fileMetadata)) checkPlatform(platform, files);
