import { type QueryKey, useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@warranty-garage/domain';
import type { FileLists } from '@warranty-garage/domain/documents/file-lists';

import { useAccount } from '@/context/AccountProvider';
import { api } from '@/services/api/client';

import { documentsQuery } from './useDocuments';
import { manualsQuery } from './useManuals';

/** Fills every asset's document and manual lists from one request, so that they are there offline. */
export function usePrefetchFileLists(): void {
  const { queryCache } = useAccount();
  useQuery({
    queryKey: ['file-lists'],
    staleTime: 10 * MINUTE_MS,
    /** Its own data is each asset's `version`, so that only changed lists are written. */
    async queryFn({ client, queryKey, signal }) {
      const askedAt = Date.now();
      const lists = await api.get<FileLists[]>('/file-lists', { signal });
      const before = client.getQueryData<Record<string, string>>(queryKey) ?? {};
      function fill(key: QueryKey, list: unknown[]) {
        const isNewer = (client.getQueryState(key)?.dataUpdatedAt ?? 0) < askedAt;
        if (isNewer) client.setQueryData(key, list);
      }
      for (const { assetId, version, documents, manuals } of lists) {
        if (before[assetId] === version) continue;
        fill(documentsQuery(assetId).queryKey, documents);
        fill(manualsQuery(assetId).queryKey, manuals);
      }
      const versions = Object.fromEntries(lists.map(({ assetId, version }) => [assetId, version]));
      const deleted = Object.keys(before).filter((assetId) => !(assetId in versions));
      if (deleted.length > 0) await queryCache.forget(deleted);
      return versions;
    },
  });
}
