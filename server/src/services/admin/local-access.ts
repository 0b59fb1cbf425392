import { randomBytes } from 'node:crypto';
import { readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Context } from '../../core/context';
import { type Access, ACCESS_FILE, parseAccess } from './access-file';
import { createAdminKey, findAdminKey } from './keys';

/**
 * Leaves this server's address and a key where the admin command on the same machine finds them.
 * A key that was revoked or lost is replaced, so staff can never lock themselves out.
 */
export async function writeLocalAccess(ctx: Context): Promise<void> {
  const file = path.join(ctx.settings.dataDir, ACCESS_FILE);
  const kept = parseAccess(await readFile(file, 'utf8').catch(() => ''))?.key;
  const access: Access = {
    url: ctx.settings.localUrl,
    key:
      kept && (await findAdminKey(ctx, kept))
        ? kept
        : await createAdminKey(ctx, `local-${randomBytes(3).toString('hex')}`),
  };
  await writeFile(`${file}.partial`, JSON.stringify(access), { mode: 0o600, flush: true });
  await rename(`${file}.partial`, file);
}
