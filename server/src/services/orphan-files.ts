import { readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { DAY_MS, HOUR_MS } from '@warranty-garage/domain';

import { type Context, fromNow } from '../core/context';
import { defer, type Sweep } from '../core/outbox';
import { referencedFiles } from '../core/schema';
import { filesFolder } from '../core/stores';
import { incomingFolder } from '../core/upload';
import type { Db } from '../models/tables';
import { PARTIAL } from '../providers/files/disk-store';
import type { FileStore } from '../providers/files/file-store';
import { removeFiles } from './stored-files';

/** Far longer than any request takes between writing a file and committing its row. */
const SETTLED_MS = DAY_MS;
const BATCH = 2000;

/**
 * Notes each file before it is written, so call `put` outside a transaction. The sweep looks only at noted files:
 * a server that is started on the wrong database by mistake can't take a whole store for orphans.
 */
export const trackingOrphans = (files: FileStore, db: Db, now: () => Date): FileStore => ({
  ...files,
  async put(storageId, content) {
    await db
      .insertInto('newFiles')
      .values({ id: storageId, writtenAt: now().toISOString() })
      .onConflict((conflict) => conflict.doNothing())
      .execute()
      .catch((error: unknown) => {
        if (!(content instanceof Uint8Array)) content.on('error', () => undefined).destroy();
        throw error;
      });
    await files.put(storageId, content);
  },
});

/** Returns how many files it settled. */
function settleBatch(ctx: Context): Promise<number> {
  return ctx.db.transaction().execute(async (trx) => {
    const due = trx.selectFrom('newFiles').select('id').where('writtenAt', '<', fromNow(ctx, -SETTLED_MS)).limit(BATCH);
    const ids = (await trx.deleteFrom('newFiles').where('id', 'in', due).returning('id').execute()).map(({ id }) => id);
    if (ids.length === 0) return 0;
    const referenced = await referencedFiles(trx, { candidates: ids });
    const storageIds = ids.filter((id) => !referenced.has(id));
    if (storageIds.length > 0) await defer(trx, removeFiles, { storageIds }, ctx.now());
    return ids.length;
  });
}

async function removeUnfinished({ now }: Context, folder: string, ending: string): Promise<void> {
  const names = await readdir(folder).catch(() => []);
  for (const file of names.filter((name) => name.endsWith(ending)).map((name) => path.join(folder, name))) {
    const written = await stat(file).catch(() => null);
    if (written && now().getTime() - written.mtimeMs > SETTLED_MS) await rm(file, { force: true, recursive: true });
  }
}

/** Clears up after a server that died, or lost its database, in the middle of an upload. */
export const removeOrphanFiles: Sweep = {
  name: 'remove_orphan_files',
  everyMs: HOUR_MS,
  async run(ctx) {
    await removeUnfinished(ctx, incomingFolder(ctx.settings), '');
    await removeUnfinished(ctx, filesFolder(ctx.settings), PARTIAL);
    while ((await settleBatch(ctx)) > 0) ctx.wakeOutbox();
  },
};
