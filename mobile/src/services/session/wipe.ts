import { deleteTempFiles } from '@/services/device/local-file';
import { fileCacheOf } from '@/services/file-cache/file-cache';
import { pageCacheOf } from '@/services/file-cache/page-cache';
import { removeLegacyCache } from '@/services/storage/legacy-cache';
import { queueOf } from '@/services/sync/device/account-queue';

import type { Account } from './account';
import { currentAccount, session } from './session';

/**
 * Everything that leaves the phone when a session ends.
 * An expired one may be a deleted account's or a lost phone's, so its records and papers go. Its settings and the
 * catalog's manuals stay. The queue stays for the next sign-in, unless the account was deleted.
 */
export async function wipeAccount(account: Account, reason: 'expired' | 'signedOut' | 'deleted'): Promise<void> {
  // First, so that nothing is saved again meanwhile.
  account.close();
  await Promise.allSettled([
    account.queryCache.forget(),
    deleteTempFiles(),
    fileCacheOf(account).erase(reason === 'expired' ? 'manual' : undefined),
    pageCacheOf(account).erase(reason === 'expired' ? 'manual' : undefined),
    reason === 'expired' ? removeLegacyCache(account.storage) : account.storage.clear(),
    reason === 'deleted' && queueOf(account).discardAll(),
  ]);
}

export function wipeExpiredAccounts(): () => void {
  let account = currentAccount();
  return session.subscribe((state) => {
    const reason = state.status === 'signedOut' && state.reason;
    if (account && (reason === 'expired' || reason === 'deleted')) void wipeAccount(account, reason);
    account = currentAccount();
  });
}
