import { useAccount } from '@/context/AccountProvider';

import { useFileCache } from './useFileCache';
import { countBookmarks } from './useManualPlaces';

interface SavedOnPhone {
  manuals: number;
  documents: number;
  bookmarks: number;
}

/** Counts what the owner saved on this phone. Signing out removes it, and signing in doesn't bring it back. */
export function useCountSavedOnPhone(): () => Promise<SavedOnPhone> {
  const { storage } = useAccount();
  const fileCache = useFileCache();
  return async () => ({
    manuals: await fileCache.count('manual'),
    documents: await fileCache.count('document'),
    bookmarks: await countBookmarks(storage).catch(() => 0),
  });
}
