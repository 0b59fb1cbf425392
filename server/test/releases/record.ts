// Keeps a small database of this version, with what its owner saw, for later versions to open: `npm run record-release`.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { brotliCompressSync } from 'node:zlib';

import { version } from '../../../package.json';
import { SQLITE_FILE } from '../../src/core/database';
import { readSettings } from '../../src/core/settings';
import { openServer } from '../../src/server';
import { createAdminKey } from '../../src/services/admin/keys';
import { clientFor } from '../client';
import { storedFileIds } from '../documents';
import { furnish, ownersView } from '../furnished';
import { TEST_START } from '../harness';
import { removeFolder, temporaryFolder } from '../process';
import { enterThrough } from '../sign-in';

const DATA_DIR = temporaryFolder();
const settings = readSettings({ DATA_DIR, LOG_LEVEL: 'error' }, 'production');
const { app, ctx, background, close } = await openServer(settings, { now: () => new Date(TEST_START) });

const owner = clientFor(app, (await enterThrough(app, 'create-account')).token);
const garage = await furnish(clientFor(app, await createAdminKey(ctx, 'clerk')), owner);
await background.runJobs();
const view = await ownersView(owner, garage);
const files: Record<string, string> = {};
for (const id of await storedFileIds(ctx)) files[id] = (await buffer(await ctx.files.read(id))).toString('base64');
await close();

const target = new URL(`${version}/`, import.meta.url);
mkdirSync(target, { recursive: true });
writeFileSync(
  new URL('database.sqlite.br', target),
  brotliCompressSync(readFileSync(path.join(DATA_DIR, SQLITE_FILE))),
);
writeFileSync(new URL('recorded.json', target), `${JSON.stringify({ garage, view, files })}\n`);
removeFolder(DATA_DIR);
