import { randomUUID } from 'node:crypto';
import { readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type Context, perContext } from '../../core/context';
import { tryLock } from '../../core/file-lock';
import type { Sweep } from '../../core/outbox';
import { type Access, ACCESS_FILE, LOCK_FILE, parseAccess } from './access-file';
import { ensureLocalKey } from './keys';

const FOLDER_ID_FILE = 'folder-id';
const CHECK_EVERY_MS = 5000;

const inDataFolder = ({ settings }: Context, name: string) => path.join(settings.dataDir, name);

const readText = (file: string) =>
  readFile(file, 'utf8').catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return '';
    throw error;
  });

async function writeText(file: string, text: string): Promise<string> {
  await writeFile(`${file}.partial`, text, { mode: 0o600, flush: true });
  await rename(`${file}.partial`, file);
  return text;
}

const readAccess = async (ctx: Context) => parseAccess(await readText(inDataFolder(ctx, ACCESS_FILE)));

const folderLock = perContext((ctx) => {
  const lock = { unlock: null as ReturnType<typeof tryLock> };
  ctx.onClose(() => lock.unlock?.());
  return lock;
});

/**
 * Leaves this server's address and a key where the admin command on the same machine finds them.
 * Of several servers on one folder, only the one that holds its lock does so.
 */
export async function writeLocalAccess(ctx: Context): Promise<void> {
  const lock = folderLock(ctx);
  lock.unlock ??= tryLock(inDataFolder(ctx, LOCK_FILE));
  if (!lock.unlock) return;

  const idFile = inDataFolder(ctx, FOLDER_ID_FILE);
  const folderId = (await readText(idFile)) || (await writeText(idFile, randomUUID()));
  const key = await ensureLocalKey(ctx, folderId, (await readAccess(ctx))?.key);
  await writeText(inDataFolder(ctx, ACCESS_FILE), JSON.stringify({ url: ctx.settings.localUrl, key } satisfies Access));
}

/** Replaces a lost access file, and takes over the folder from a server that has stopped. */
export const keepLocalAccess: Sweep = {
  name: 'keep_local_access',
  everyMs: CHECK_EVERY_MS,
  async run(ctx) {
    if (!folderLock(ctx).unlock || !(await readAccess(ctx))) await writeLocalAccess(ctx);
  },
};
