import { onlineManager } from '@tanstack/react-query';
import { useCallback } from 'react';

import { t } from '@/i18n';
import { ApiError, isApiError } from '@/services/api/errors';
import { createFileLink } from '@/services/api/manuals';
import { isServerResponding } from '@/services/connection';
import { view, type Viewable } from '@/services/device/viewer';
import type { FileCache } from '@/services/file-cache/file-cache';
import type { RemoteFile } from '@/services/file-cache/remote-file';

import { useFileCache } from './useFileCache';

/** A signal that can't fetch a link in this time won't fetch the reader and a page either. */
export const WEAK_SIGNAL_MS = 1000;

/** Without a `page`, a manual opens where its owner left off. */
export async function readerLink(file: RemoteFile, page?: number, timeoutMs?: number): Promise<Viewable> {
  if (!onlineManager.isOnline()) throw new ApiError(0);
  const { url } = await createFileLink(file, timeoutMs);
  return { url: page ? `${url}&page=${page}` : url };
}

async function locate(fileCache: FileCache, file: RemoteFile, page?: number): Promise<Viewable> {
  const isCached = await fileCache.has(file);
  if (isCached && !isServerResponding()) return fileCache.local(file);
  try {
    return await readerLink(file, page, isCached ? WEAK_SIGNAL_MS : undefined);
  } catch (error) {
    if (!isApiError(error) || !error.isTemporary) throw error;
    if (isCached) return fileCache.local(file);
    throw error.isOffline ? new ApiError(0, { detail: t.manuals.files.notCached }) : error;
  }
}

/**
 * Opens a file in the hosted reader or, without the server, its kept copy in the phone's own viewer.
 * Call it straight from a tap. It rejects with an error for `errorMessage`.
 */
export function useOpenFile(): (file: RemoteFile, page?: number) => Promise<void> {
  const fileCache = useFileCache();
  return useCallback((file, page) => view(locate(fileCache, file, page)), [fileCache]);
}

/** For a manual that is only a link. */
export async function openLink(url: string): Promise<void> {
  if (!onlineManager.isOnline()) throw new ApiError(0, { detail: t.manuals.list.linkOffline });
  await view({ url });
}
