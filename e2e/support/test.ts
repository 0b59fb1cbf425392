import { test as base, expect } from '@playwright/test';

import type { Client } from '../../server/test/client';
import { createOwner, type Owner, signedInState } from './owner';
import { type AppServer, type ServerMode, startAppServer } from './server';

interface Fixtures {
  /** `test.use({ signedIn: false })` starts at Welcome. */
  signedIn: boolean;
  /** A fresh account with an empty garage. The page is signed in as it. */
  owner: Owner;
  admin: Client;
}

interface WorkerFixtures {
  /** `test.use({ serverMode: 'sandbox' })`, at the top of a file, adds the samples. */
  serverMode: ServerMode;
  server: AppServer;
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  serverMode: ['stand-in', { option: true, scope: 'worker' }],
  server: [
    async ({ serverMode }, use) => {
      const server = await startAppServer(serverMode);
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  signedIn: [true, { option: true }],
  baseURL: ({ server }, use) => use(server.url),
  owner: async ({ server }, use) => use(await createOwner(server.url)),
  admin: ({ server }, use) => use(server.admin),
  storageState: ({ server, owner, signedIn }, use) => use(signedIn ? signedInState(server.url, owner) : undefined),
  page: async ({ page }, use) => {
    const crashes: string[] = [];
    page.on('pageerror', (error) => crashes.push(error.stack ?? error.message));
    await use(page);
    expect(crashes, 'uncaught errors in the page').toEqual([]);
  },
});

export { expect };
