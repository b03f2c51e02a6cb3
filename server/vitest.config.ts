import { defineConfig } from 'vitest/config';

const FAULT_TESTS = 'test/faults/*.test.ts';

export default defineConfig({
  test: {
    // No test mocks a module, so a worker imports the server once instead of once per file.
    isolate: false,
    // A worker mostly waits for the database, so more workers than cores finish sooner.
    maxWorkers: 4,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'faults',
          include: [FAULT_TESTS],
          globalSetup: 'test/faults/build-server.ts',
        },
      },
      {
        extends: true,
        test: { name: 'server', include: ['{src,dev,test}/**/*.test.ts'], exclude: [FAULT_TESTS] },
      },
    ],
  },
});
