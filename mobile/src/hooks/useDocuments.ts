import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import type { AssetDocument, DocumentChanges } from '@warranty-garage/domain';

import { deleteDocument, fetchDocuments, updateDocument } from '@/services/api/documents';

export const documentsQuery = (assetId: string) =>
  queryOptions({ queryKey: ['documents', assetId], queryFn: () => fetchDocuments(assetId) });

/** An asset's glovebox, newest first. */
export const useDocuments = (assetId: string) => useQuery(documentsQuery(assetId));

/** Both need a connection, and reject without one. */
export function useDocumentChanges({ id, assetId }: Pick<AssetDocument, 'id' | 'assetId'>) {
  const queryClient = useQueryClient();
  const { queryKey } = documentsQuery(assetId);

  async function replaceWith(...saved: AssetDocument[]) {
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, (list) => list?.flatMap((document) => (document.id === id ? saved : document)));
  }

  return {
    update: async (changes: DocumentChanges) => replaceWith(await updateDocument(id, changes)),
    async remove() {
      await deleteDocument(id);
      await replaceWith();
    },
  };
}
