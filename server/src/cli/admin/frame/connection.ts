import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ACCESS_FILE, type Access, LOCK_FILE, parseAccess } from '../../../services/admin/access-file';
import { Failure } from './failure';
import type { Terminal } from './terminal';

export interface ConnectionOptions {
  url?: string;
  key?: string;
  sandbox?: boolean;
}

function localAccess(sandbox: boolean, env: Terminal['env']): Access {
  const folders = env.DATA_DIR ? [env.DATA_DIR] : sandbox ? ['data-sandbox'] : ['data', 'data-sandbox'];
  const used = folders.find((folder) => [ACCESS_FILE, LOCK_FILE].some((name) => existsSync(path.join(folder, name))));
  if (!used) {
    throw new Failure(
      'key',
      `No server has run with its data in ${folders.join(' or ')}. Set DATA_DIR, or give --url and --key.`,
    );
  }
  const file = path.resolve(used, ACCESS_FILE);
  const access = existsSync(file) && parseAccess(readFileSync(file, 'utf8'));
  if (!access) {
    throw new Failure(
      'key',
      `${file} is missing or damaged. A running server replaces it within seconds, and revokes its old key.`,
    );
  }
  return access;
}

/** The key in the data folder goes only to the address stored beside it, never to one that was typed. */
export function findAccess(options: ConnectionOptions, env: Terminal['env']): Access {
  const url = options.url ?? env.ADMIN_URL;
  const key = options.key ?? env.ADMIN_KEY;
  if (!url) {
    const local = localAccess(options.sandbox ?? false, env);
    return { url: local.url, key: key || local.key };
  }
  if (!/^https?:\/\//.test(url) || !URL.canParse(url)) {
    throw new Failure('usage', `"${url}" is not an address. It should look like https://garage.example.com.`);
  }
  if (!key) throw new Failure('key', 'Give your admin key with --key, or set ADMIN_KEY.');
  return { url: url.replace(/\/+(api\/*)?$/, ''), key };
}
