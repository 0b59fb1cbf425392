import { defineConfig } from 'vitest/config';

const server = { include: ['server/**/__tests__/**/*.test.ts'], testTimeout: 60_000 };

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'domain',
          include: ['domain/**/__tests__/**/*.test.ts'],
          setupFiles: 'domain/test/seed.ts',
          testTimeout: 30_000,
        },
      },
      { test: { ...server, name: 'sqlite', setupFiles: 'domain/test/seed.ts' } },
      {
        test: {
          ...server,
          name: 'postgres',
          setupFiles: 'domain/test/seed.ts',
          globalSetup: 'server/test/postgres-setup.ts',
        },
      },
    ],
  },
});
