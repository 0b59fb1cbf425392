import { randomUUID } from 'node:crypto';
import { mkdir, open, opendir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type FileStore, MissingFile } from './file-store';

/** The suffix of a file that is still being written, in the store's root folder. */
export const PARTIAL = '.partial';

export const diskPath = (root: string, storageId: string) => path.join(root, storageId.slice(0, 2), storageId);

async function flush(target: string): Promise<void> {
  const handle = await open(target, 'r');
  await handle.sync().finally(() => handle.close());
}

export async function diskStore(root: string): Promise<FileStore> {
  await mkdir(root, { recursive: true });
  const pathOf = (storageId: string) => diskPath(root, storageId);

  return {
    async put(storageId, content) {
      const target = pathOf(storageId);
      const folder = path.dirname(target);
      const partial = path.join(root, randomUUID() + PARTIAL);
      try {
        await writeFile(partial, content, { flush: true });
        if (await mkdir(folder, { recursive: true })) await flush(root);
        await rename(partial, target);
        await flush(folder);
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
    },
    async read(storageId, range) {
      const file = await open(pathOf(storageId), 'r').catch((error: NodeJS.ErrnoException) => {
        throw error.code === 'ENOENT' ? new MissingFile(storageId) : error;
      });
      return file.createReadStream(range);
    },
    remove: (storageId) => rm(pathOf(storageId), { force: true }),
    async *list() {
      for await (const entry of await opendir(root, { recursive: true })) {
        if (entry.isFile() && !entry.name.endsWith(PARTIAL)) yield entry.name;
      }
    },
  };
}
