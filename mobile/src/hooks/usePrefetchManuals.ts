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
import { BULKY, manualsQuery, manualTextQuery } from './useManuals';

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

async function prefetchText(client: QueryClient, fileCache: FileCache, file: SearchableFile): Promise<void> {
  const query = manualTextQuery(fileCache, file);
  const state = await cachedTextState(fileCache, file);
  if (state === 'absent') await client.prefetchQuery(query);
  if (state !== 'outdated') return;
  // The old text stays in use until the new one has arrived.
  await client.prefetchQuery({
    queryKey: ['manual-text-update', file.assetId, file.version, file.textVersion],
    queryFn: async () => client.setQueryData(query.queryKey, await downloadManualText(fileCache, file)),
    ...BULKY,
  });
}

/** Keeps the text of the active asset's manuals on the phone, and clears out files that have lost their use. */
export function usePrefetchManuals(): void {
  const fileCache = useFileCache();
  const client = useQueryClient();
  const asset = useActiveAsset();
  const assetId = asset?.id;
  const { data: manuals, dataUpdatedAt } = useCurrentManuals(asset);
  const copies = useCopyTexts(assetId);
  const assetIds = useAssets()
    .data?.map(({ id }) => id)
    .join();

  useEffect(() => {
    if (assetIds !== undefined) void fileCache.retainAssets(assetIds.split(','));
  }, [fileCache, assetIds]);

  // Each refresh of the list also retries a text that failed to arrive.
  useEffect(() => {
    if (!assetId || !manuals) return;
    const versions = manuals.flatMap(({ file }) => file?.storageId ?? []);
    void fileCache.retain(assetId, 'manual', versions);
    if (copies) void fileCache.retain(assetId, 'text', [...versions, ...copies.map(({ version }) => version)]);
    for (const file of searchableFiles(assetId, manuals)) void prefetchText(client, fileCache, file);
  }, [fileCache, client, assetId, manuals, copies, dataUpdatedAt]);
}
