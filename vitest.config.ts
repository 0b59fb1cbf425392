import { fileURLToPath } from 'node:url';

import { defaultExclude, defineConfig } from 'vitest/config';

/** The fault runs drive the app's own queue. */
export const alias = { '@': fileURLToPath(new URL('mobile/src', import.meta.url)) };

// Files share a worker's modules, since loading the server takes longer than most tests.
const seeded = {
  setupFiles: 'domain/test/seed.ts',
  isolate: false,
  restoreMocks: true,
  unstubEnvs: true,
  // Other stages run alongside.
  testTimeout: 300_000,
  hookTimeout: 120_000,
};
const server = { ...seeded, alias, include: ['{server,faults}/**/__tests__/**/*.test.ts'] };

/** These open no database, so they run only once. */
const NO_DATABASE = ['server/src/{providers,services/{photos,tables}}/**', '**/pdf-structure.test.ts'];

export default defineConfig({
  test: {
    globalSetup: ['server/test/vin-setup.ts', 'server/test/workers-setup.ts'],
    projects: [
      { test: { ...seeded, name: 'domain', include: ['domain/**/__tests__/**/*.test.ts'] } },
      { test: { ...server, name: 'sqlite', globalSetup: 'server/test/sqlite-setup.ts' } },
      {
        test: {
          ...server,
          name: 'postgres',
          exclude: [...defaultExclude, ...NO_DATABASE],
          globalSetup: 'server/test/postgres-setup.ts',
        },
      },
    ],
  },
});
