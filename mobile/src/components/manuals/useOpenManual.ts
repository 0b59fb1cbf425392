import { useQueryClient } from '@tanstack/react-query';
import type { Manual } from '@warranty-garage/domain';
import { positionIn } from '@warranty-garage/domain/manuals/places';

import { useFileCache } from '@/hooks/useFileCache';
import { placesQuery, useManualPlaces } from '@/hooks/useManualPlaces';
import { openLink, readerLink, useOpenFile, WEAK_SIGNAL_MS } from '@/hooks/useOpenFile';
import { imageCountOf, usePageCache } from '@/hooks/usePageImages';
import { errorMessage, isApiError } from '@/services/api/errors';
import { isServerResponding } from '@/services/connection';
import { view } from '@/services/device/viewer';
import { cacheKey, manualFile, textCacheKey } from '@/services/file-cache/remote-file';

import { showToast } from '@/components/ui/Toast';
import { type PageOptions, showPage } from './show-page';

export const showFailure = (error: unknown): void => showToast(errorMessage(error), 'bad');

export function useOpenManual(assetId: string) {
  const [fileCache, pageCache] = [useFileCache(), usePageCache()];
  const client = useQueryClient();
  const openFile = useOpenFile();
  const places = useManualPlaces();

  function openPage(manual: Manual, page: number, options?: PageOptions): void {
    const file = manualFile(assetId, manual);
    if (file) showPage(file, page, options);
  }

  /** Opens the most that the phone has of an edition: all its pages, its PDF, or else its text or some pages. */
  function localOpener(edition: Manual): (() => Promise<void>) | undefined {
    const file = manualFile(assetId, edition);
    if (!file) return undefined;
    const hasAllPages = pageCache.hasAll(file, imageCountOf(edition));
    if (!hasAllPages && fileCache.isCached(cacheKey(file))) return () => view(fileCache.local(file));
    const hasAnyPage = Object.keys(pageCache.sizesOf(file)).length > 0;
    if (!hasAnyPage && !fileCache.isCached(textCacheKey(file))) return undefined;
    return async () => showPage(file, positionIn(places.all, file.version) ?? 1);
  }

  async function open(manual: Manual, earlier?: Manual): Promise<unknown> {
    const file = manualFile(assetId, manual);
    const openLocal = localOpener(earlier ?? manual);
    if (openLocal && !isServerResponding()) return openLocal();
    if (!file) return openLink(manual.url);
    // The reader asks the server for the position, so it needs only one that the server lacks.
    const page = positionIn(places.unsent, file.version);
    // A browser allows one new tab for each tap, and `openFile` falls back to a saved PDF within it.
    const hasOnlyPdf = fileCache.isCached(cacheKey(file)) && !pageCache.hasAll(file, imageCountOf(manual));
    if (!openLocal || hasOnlyPdf) return openFile(file, page);
    return view(readerLink(file, page, WEAK_SIGNAL_MS)).catch((error: unknown) => {
      if (isApiError(error) && error.isTemporary) return openLocal();
      throw error;
    });
  }

  /** In the in-app browser or, when the server doesn't answer at once, from the phone. `earlier` is a saved edition. */
  function openManual(manual: Manual, earlier?: Manual): void {
    // On iOS this resolves when the browser closes, which the app doesn't see as a return to the foreground.
    open(manual, earlier).then(() => client.invalidateQueries(placesQuery), showFailure);
  }

  const openSaved = (edition: Manual): void => void localOpener(edition)?.().catch(showFailure);

  return { openManual, openPage, openSaved };
}
