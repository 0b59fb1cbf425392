import type { AssetDocument, DocumentChanges } from '@warranty-garage/domain';

import { api } from './client';

export const fetchDocuments = (assetId: string) => api.get<AssetDocument[]>(`/assets/${assetId}/documents`);

export const updateDocument = (id: string, changes: DocumentChanges) =>
  api.patch<AssetDocument>(`/documents/${id}`, changes);

export const deleteDocument = (id: string) => api.delete(`/documents/${id}`);
