import type { FileLink, FileRef, Manual, ManualSuggestions, ManualText } from '@warranty-garage/domain';

import { api } from './client';

/** A long manual's text is about half a megabyte compressed, and the signal may be poor. */
const TEXT_TIMEOUT_MS = 120_000;
/** The owner is waiting, and what is kept on the phone can stand in. */
const LINK_TIMEOUT_MS = 8000;

export const fetchManuals = (assetId: string) => api.get<Manual[]>(`/assets/${assetId}/manuals`);

export const fetchManualSuggestions = (assetId: string) =>
  api.get<ManualSuggestions>(`/assets/${assetId}/manuals/suggestions`);

export const fetchManualText = ({ kind, id }: FileRef) =>
  api.get<ManualText>(`/${kind}s/${id}/text`, { timeout: TEXT_TIMEOUT_MS });

export const createFileLink = ({ kind, id }: FileRef, timeout = LINK_TIMEOUT_MS) =>
  api.post<FileLink>('/file-links', { kind, id }, { timeout });
