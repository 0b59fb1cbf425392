import { type QueryClient, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Asset } from '@warranty-garage/domain';
import { useEffect } from 'react';

import type { FileCache } from '@/services/file-cache/file-cache';
import {
  cachedTextState,
  downloadManualText,
  type SearchableFile,
  searchableFiles,
} from '@/services/file-cache/manual-text';

import { useActiveAsset } from './useActiveAsset';
import { useAssets } from './useAssets';
import { useCopyTexts } from './useCopyTexts';
import { documentsQuery } from './useDocuments';
import { useFileCache } from './useFileCache';
import { useRememberEditions } from './useManualEditions';
import { BULKY, manualsQuery, manualTextQuery } from './useManuals';
import { usePageCache, useTopicPages } from './usePageImages';

/** The list depends on what the asset is, and on the manuals in its glovebox. */
function useCurrentManuals(asset: Asset | undefined) {
  const id = asset?.id ?? '';
  const { data: documents = [] } = useQuery({ ...documentsQuery(id), enabled: false });
  const manuals = useQuery({ ...manualsQuery(id), enabled: !!asset });
  const own = documents.filter(({ category }) => category === 'manual').map((each) => [each.id, each.title]);
  const basis = asset && JSON.stringify([id, asset.year, asset.make, asset.model, own]);
  const { refetch } = manuals;
  useEffect(() => {
    if (basis) void refetch();
  }, [basis, refetch]);
  return manuals;
}

async function prefetchText(
  client: QueryClient,
  fileCache: FileCache,
  file: SearchableFile,
  onUpdate: () => void,
): Promise<void> {
  const query = manualTextQuery(fileCache, file);
  const state = await cachedTextState(fileCache, file);
  if (state === 'absent') await client.prefetchQuery(query);
  if (state !== 'outdated') return;
  // The old text stays in use until the new one has arrived.
  await client.prefetchQuery({
    queryKey: ['manual-text-update', file.assetId, file.version, file.textVersion],
    async queryFn() {
      const text = await downloadManualText(fileCache, file);
      // Only if it is in memory: a query made here would lack its options, and be persisted.
      client.setQueryData(query.queryKey, (old) => old && text);
      onUpdate();
      return true;
    },
    ...BULKY,
  });
}

/** Keeps the text of the active asset's manuals on the phone, and clears out files that have lost their use. */
export function usePrefetchManuals(): void {
  const fileCache = useFileCache();
  const pageCache = usePageCache();
  const client = useQueryClient();
  const asset = useActiveAsset();
  const assetId = asset?.id;
  const { data: manuals, dataUpdatedAt } = useCurrentManuals(asset);
  const earlier = useRememberEditions(assetId ?? '', manuals);
  const [, setTopicPages] = useTopicPages(assetId ?? '');
  const copies = useCopyTexts(assetId);
  const assetIds = useAssets()
    .data?.map(({ id }) => id)
    .join();

  useEffect(() => {
    if (assetIds === undefined) return;
    for (const cache of [fileCache, pageCache]) void cache.retainAssets(assetIds.split(','));
  }, [fileCache, pageCache, assetIds]);

  useEffect(() => {
    if (!assetId || !manuals || !earlier) return;
    const versions = [...manuals, ...earlier].flatMap(({ file }) => file?.storageId ?? []);
    void fileCache.retain(assetId, 'manual', versions);
    for (const kind of ['manual', 'document'] as const) void pageCache.retain(assetId, kind, versions);
    if (copies) void fileCache.retain(assetId, 'text', [...versions, ...copies.map(({ version }) => version)]);
  }, [fileCache, pageCache, assetId, manuals, earlier, copies]);

  // Each refresh of the list also retries a text that failed to arrive.
  useEffect(() => {
    if (!assetId || !manuals) return;
    for (const file of searchableFiles(assetId, manuals))
      void prefetchText(client, fileCache, file, () => setTopicPages(null));
  }, [fileCache, client, assetId, manuals, setTopicPages, dataUpdatedAt]);
}
