import { dropAllCopies } from '@/services/device/local-file';
import { fileCacheOf } from '@/services/file-cache/file-cache';
import { forgetQueries } from '@/services/storage/query-cache';
import { currentAccount, session } from './session';

/**
 * A session that the server ended may be a deleted account's, or a lost phone's, so its records and papers go.
 * What only this phone has stays, such as the queue and bookmarks, and so do the catalog's manuals.
 */
export function forgetExpiredAccounts(): () => void {
  let account = currentAccount();
  return session.subscribe(() => {
    const state = session.getState();
    if (account && state.status === 'signedOut' && state.reason === 'expired') {
      void Promise.allSettled([forgetQueries(account.storage), fileCacheOf(account).erase('manual'), dropAllCopies()]);
    }
    account = currentAccount();
  });
}
