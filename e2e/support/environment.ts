import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs that overlap need different output directories. */
export const OUTPUT_DIRECTORY = path.resolve(
  PROJECT_DIRECTORY,
  process.env.E2E_OUTPUT_DIRECTORY ?? 'test-results',
);

export const EXPORT_DIRECTORY = path.resolve(
  OUTPUT_DIRECTORY,
  process.env.E2E_EXPORT_DIRECTORY ?? 'web',
);

/** The address of a running `expo start dev`, which then replaces the export. */
export const RUNNING_APP_URL = process.env.E2E_APP_URL;

export const IS_EXPORT_SKIPPED = Boolean(process.env.E2E_SKIP_EXPORT ?? RUNNING_APP_URL);
