import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    include: ['{src,dev,test,scripts}/**/*.test.ts'],
    setupFiles: ['test/setup/vitest-setup.ts'],
    restoreMocks: true,
    maxWorkers: '100%',
  },
});
