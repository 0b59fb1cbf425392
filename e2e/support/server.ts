import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { removeFolder, startServer, temporaryFolder } from '../../server/test/process';

export type ServerMode = 'stand-in' | 'sandbox';

const STAND_IN = [process.execPath, '--import', 'tsx', path.join(import.meta.dirname, '../../server/stand-in/main.ts')];

/** The real server with the built web app, and data of its own. */
export async function startAppServer(mode: ServerMode, settings: Record<string, string> = {}) {
  const DATA_DIR = temporaryFolder();
  const env = {
    DATA_DIR,
    ADMINISTRATOR_NAME: 'Example Protection',
    ADMINISTRATOR_PHONE: '800-555-0100',
    PRIVACY_URL: 'https://example.com/privacy',
    ...settings,
  };
  // The stand-in keeps its data elsewhere, and its admin key is fixed.
  if (mode === 'stand-in') writeFileSync(path.join(DATA_DIR, 'admin.json'), JSON.stringify({ key: 'admin' }));
  const server = await startServer(env, mode === 'sandbox' ? { sandbox: true } : { command: STAND_IN });
  return { ...server, stop: () => server.stop().then(() => removeFolder(DATA_DIR)) };
}

export type AppServer = Awaited<ReturnType<typeof startAppServer>>;
