import type { Manual } from '@warranty-garage/domain';
import { router } from 'expo-router';

import { useFileCache } from '@/hooks/useFileCache';
import { type Place, useManualPlaces } from '@/hooks/useManualPlaces';
import { useOnline } from '@/hooks/useOnline';
import { openLink, readerLink, useOpenFile, WEAK_SIGNAL_MS } from '@/hooks/useOpenFile';
import { errorMessage, isApiError } from '@/services/api/errors';
import { view } from '@/services/device/viewer';
import { manualFile } from '@/services/file-cache/remote-file';

import { showToast } from '@/components/ui/Toast';

export const showFailure = (error: unknown): void => showToast(errorMessage(error), 'bad');

/** The ways into an asset's manuals. Each takes the best that the signal allows. */
export function useOpenManual(assetId: string) {
  const online = useOnline();
  const fileCache = useFileCache();
  const openFile = useOpenFile();
  const { visit } = useManualPlaces(assetId);

  const showText = (id: string, page: number, q?: string) =>
    router.push({ pathname: '/manuals/[id]', params: { id, asset: assetId, page, ...(q && { q }) } });

  function openManual(manual: Manual): void {
    const file = manualFile(assetId, manual);
    if (!file) openLink(manual.url).catch(showFailure);
    else if (!online && fileCache.hasOnlyText(file)) showText(manual.id, 1);
    else openFile(file).catch(showFailure);
  }

  function openText(place: Place, query?: string): void {
    visit(place);
    showText(place.manualId, place.page, query);
  }

  /** Without the reader, the text stands in even for a saved PDF: a phone's viewer can't open at a page. */
  function openPage(manual: Manual, place: Place, found?: { query: string; words: string[] }): void {
    const file = manualFile(assetId, manual);
    if (!online || !file) return openText(place, found?.query);
    visit(place);
    view(readerLink(file, { page: place.page, highlight: found?.words }, WEAK_SIGNAL_MS)).catch((error: unknown) =>
      isApiError(error) && error.isTemporary ? showText(manual.id, place.page, found?.query) : showFailure(error),
    );
  }

  return { openManual, openPage, openText };
}
