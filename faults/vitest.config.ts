import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

import { alias } from '../vitest.config';

/** The long runs. The short ones, in `__tests__`, are part of `npm test`. */
export default defineConfig({
  root: fileURLToPath(new URL('..', import.meta.url)),
  test: {
    alias,
    include: ['faults/**/*.test.ts'],
    exclude: ['**/__tests__/**'],
    setupFiles: 'domain/test/seed.ts',
    testTimeout: 15 * 60_000,
    hookTimeout: 3 * 60_000,
    reporters: 'verbose',
  },
});
