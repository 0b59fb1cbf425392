import { useAccount } from '@/context/AccountProvider';
import { unsentPlacesOf } from '@/services/unsent-places';

import { useFileCache } from './useFileCache';
import { savedManualCount } from './useManualEditions';

interface SavedOnPhone {
  manuals: number;
  documents: number;
  bookmarks: number;
}

/** Counts what the owner saved on this phone. Signing out removes it, and signing in doesn't bring it back. */
export function useCountSavedOnPhone(): () => Promise<SavedOnPhone> {
  const account = useAccount();
  const fileCache = useFileCache();
  return async () => {
    const unsent = unsentPlacesOf(account);
    await unsent.loaded;
    return {
      manuals: (await fileCache.count('manual')) + (await savedManualCount(account).catch(() => 0)),
      documents: await fileCache.count('document'),
      bookmarks: unsent.store.getState().filter(({ state }) => state === 'bookmarked').length,
    };
  };
}
