import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import type { AssetDocument, DocumentChanges } from '@warranty-garage/domain';

import { deleteDocument, fetchDocuments, updateDocument } from '@/services/api/documents';
import { isApiError } from '@/services/api/errors';

export const documentsQuery = (assetId: string) =>
  queryOptions({ queryKey: ['documents', assetId], queryFn: () => fetchDocuments(assetId) });

/** An asset's glovebox, newest first. */
export const useDocuments = (assetId: string) => useQuery(documentsQuery(assetId));

/** Both need a connection, and reject without one. */
export function useDocumentChanges({ id, assetId }: AssetDocument) {
  const queryClient = useQueryClient();
  const { queryKey } = documentsQuery(assetId);

  async function replaceWith(...saved: AssetDocument[]) {
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, (list) => list?.flatMap((document) => (document.id === id ? saved : document)));
  }

  return {
    update: async (changes: DocumentChanges) => replaceWith(await updateDocument(id, changes)),
    async remove() {
      // Deleted on another phone is deleted all the same.
      await deleteDocument(id).catch((error: unknown) => {
        if (!isApiError(error, 'not_found')) throw error;
      });
      await replaceWith();
    },
  };
}
