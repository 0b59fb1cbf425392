import { queryOptions, useQuery } from '@tanstack/react-query';

import { fetchDocuments } from '@/services/api/documents';

export const documentsQuery = (assetId: string) =>
  queryOptions({ queryKey: ['documents', assetId], queryFn: () => fetchDocuments(assetId) });

/** An asset's glovebox, newest first. */
export const useDocuments = (assetId: string) => useQuery(documentsQuery(assetId));
