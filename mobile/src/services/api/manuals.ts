import type {
  FileLink,
  FileRef,
  Manual,
  ManualPlace,
  ManualSuggestions,
  ManualText,
  PagesEstimate,
  RenderedPage,
} from '@warranty-garage/domain';

import { api } from './client';

/** A long manual's text is about half a megabyte compressed, and the signal may be poor. */
const TEXT_TIMEOUT_MS = 120_000;
/** The server may have to render first. */
const PAGE_TIMEOUT_MS = 60_000;
/** The owner is waiting, and what is kept on the phone can stand in. */
const LINK_TIMEOUT_MS = 8000;

export const fetchManuals = (assetId: string) => api.get<Manual[]>(`/assets/${assetId}/manuals`);

export const fetchManualSuggestions = (assetId: string) =>
  api.get<ManualSuggestions>(`/assets/${assetId}/manuals/suggestions`);

export const fetchManualText = ({ kind, id, version }: FileRef & { version: string }) =>
  api.get<ManualText>(`/${kind}s/${id}/text`, { params: { version }, timeout: TEXT_TIMEOUT_MS });

export const createFileLink = ({ kind, id }: FileRef, timeout = LINK_TIMEOUT_MS) =>
  api.post<FileLink>('/file-links', { kind, id }, { timeout });

export const adoptManual = (assetId: string, manualId: string) => api.put(`/assets/${assetId}/manuals/${manualId}`, {});

export const unadoptManual = (assetId: string, manualId: string) =>
  api.delete(`/assets/${assetId}/manuals/${manualId}`);

export type PagePriority = 'view' | 'prefetch';

export const fetchPage = ({ kind, id, version }: FileRef & { version: string }, page: number, priority: PagePriority) =>
  api.get<RenderedPage>(`/${kind}s/${id}/pages/${page}`, { params: { version, priority }, timeout: PAGE_TIMEOUT_MS });

export const fetchPagesEstimate = ({ kind, id }: FileRef) =>
  api.get<PagesEstimate>(`/${kind}s/${id}/pages`, { timeout: PAGE_TIMEOUT_MS });

export const fetchPlaces = (signal?: AbortSignal) => api.get<ManualPlace[]>('/manual-places', { signal });

export const sendPlaces = (places: ManualPlace[]) => api.patch<ManualPlace[]>('/manual-places', { places });
