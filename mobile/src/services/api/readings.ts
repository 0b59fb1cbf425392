import type { OdometerEntry, Reading } from '@warranty-garage/domain';

import { api } from './client';

/** The server may have several calls to make to the provider. */
const FINISH_TIMEOUT_MS = 60_000;

export const fetchReading = (assetId: string, signal: AbortSignal) =>
  api.get<Reading>(`/assets/${assetId}/reading`, { signal });

export const askCarForReading = (assetId: string) => api.post<Reading>(`/assets/${assetId}/reading/refresh`, {});

export const fetchOdometerEntries = (assetId: string, signal: AbortSignal) =>
  api.get<OdometerEntry[]>(`/assets/${assetId}/odometer-entries`, { signal });

export const deleteOdometerEntry = (assetId: string, entryId: string) =>
  api.delete(`/assets/${assetId}/odometer-entries/${entryId}`);

export const startConnect = (assetId: string, returnTo: string) =>
  api.post<{ authorizationUrl: string }>(`/assets/${assetId}/connect`, { returnTo });

export const finishConnect = (assetId: string, code: string) =>
  api.post<Reading>(`/assets/${assetId}/connect/finish`, { code }, { timeout: FINISH_TIMEOUT_MS });

export const disconnect = (assetId: string) => api.delete(`/assets/${assetId}/connect`);
