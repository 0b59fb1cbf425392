import type { JsonStorage } from '@/services/storage/json-storage';

import { useStored } from './useStored';

export interface Place {
  manualId: string;
  /** The file that the page was in. A new edition may have moved it. */
  version: string;
  page: number;
  section: string | null;
}

const MAX_RECENT = 5;
const BOOKMARKS_PREFIX = 'manual-bookmarks/';

/** Across all assets. */
export async function countBookmarks(storage: JsonStorage): Promise<number> {
  const keys = (await storage.keys()).filter((key) => key.startsWith(BOOKMARKS_PREFIX));
  return (await Promise.all(keys.map((key) => storage.read<Place[]>(key)))).flatMap((places) => places ?? []).length;
}

const isSamePlace = (one: Place, other: Place): boolean => one.version === other.version && one.page === other.page;

/** An asset's bookmarks and recently opened pages, which stay on this phone. */
export function useManualPlaces(assetId: string) {
  const [storedBookmarks, saveBookmarks] = useStored<Place[]>(BOOKMARKS_PREFIX + assetId);
  const [storedRecent, saveRecent] = useStored<Place[]>(`manual-recent/${assetId}`);
  const [bookmarks, recent] = [storedBookmarks ?? [], storedRecent ?? []];
  const bare = ({ manualId, version, page, section }: Place) => ({ manualId, version, page, section });
  const isBookmarked = (place: Place) => bookmarks.some((each) => isSamePlace(each, place));

  return {
    bookmarks,
    recent,
    isBookmarked,
    toggleBookmark(place: Place) {
      const others = bookmarks.filter((each) => !isSamePlace(each, place));
      saveBookmarks(isBookmarked(place) ? others : [bare(place), ...others]);
    },
    /** Turning a page passes the one left behind, so that reading on doesn't crowd out other visits. */
    visit(place: Place, left = place) {
      const others = recent.filter((each) => !isSamePlace(each, place) && !isSamePlace(each, left));
      saveRecent([bare(place), ...others].slice(0, MAX_RECENT));
    },
  };
}

export type Places = ReturnType<typeof useManualPlaces>;
