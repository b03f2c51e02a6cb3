import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,test}/**/*.test.ts'],
    // No test mocks a module, so a worker imports the server once instead of once per file.
    isolate: false,
    // A worker mostly waits for the database, so more workers than cores finish sooner.
    maxWorkers: 4,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
