import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Asset, AssetInput, Coverage, CoverageInput } from '@warranty-garage/domain';
import { endingInReading } from '@warranty-garage/domain/warranty/forecast';
import { useMemo, useState } from 'react';

import {
  applyTypicalTerms,
  createCoverageOnce,
  deleteCoverage,
  fetchOdometerHistory,
  fetchTypicalTerms,
  type TypicalTermsChoice,
  updateCoverage,
} from '@/services/api/warranty';

import { useAssetChanges } from './useAssetChanges';
import { assetsQuery, patchCachedAsset } from './useAssets';

const typicalTermsKey = (assetId: string) => ['typical-terms', assetId];

export const useTypicalTerms = (assetId: string) =>
  useQuery({ queryKey: typicalTermsKey(assetId), queryFn: () => fetchTypicalTerms(assetId) });

/** Oldest first. Until the history has loaded, the current reading stands alone. */
export function useOdometerHistory({ id, reading }: Asset) {
  const { data, refetch } = useQuery({ queryKey: ['odometer-history', id], queryFn: () => fetchOdometerHistory(id) });
  return { points: useMemo(() => endingInReading(data ?? [], reading), [data, reading]), refetch };
}

/** One change can add, replace or lengthen other coverages, which only the server knows. */
function useReloadWarranty(assetId: string) {
  const queryClient = useQueryClient();
  return () =>
    Promise.all(
      [assetsQuery.queryKey, typicalTermsKey(assetId)].map((queryKey) => queryClient.invalidateQueries({ queryKey })),
    );
}

/** For one coverage's form: however often it saves a new coverage, one is made. */
export function useCoverageChanges(assetId: string) {
  const queryClient = useQueryClient();
  const reload = useReloadWarranty(assetId);
  const [create] = useState(() => createCoverageOnce(assetId));

  function replace(id: string, ...saved: Coverage[]) {
    patchCachedAsset(queryClient, assetId, ({ coverages }) => ({
      coverages: [...coverages.filter((coverage) => coverage.id !== id), ...saved],
    }));
    void reload();
  }

  return {
    async save(input: CoverageInput, existing: Coverage | undefined) {
      const saved = await (existing ? updateCoverage(existing, input) : create(input));
      replace(saved.id, saved);
    },
    async remove(coverage: Coverage) {
      await deleteCoverage(coverage);
      replace(coverage.id);
    },
  };
}

export function useApplyTypicalTerms(assetId: string) {
  const reload = useReloadWarranty(assetId);
  return useMutation({
    mutationFn: (choice: TypicalTermsChoice) => applyTypicalTerms(assetId, choice),
    onSuccess: reload,
  });
}

/** Saves a fact about the asset that its warranty depends on. */
export function useWarrantyAnswer(assetId: string) {
  const { change } = useAssetChanges();
  const reload = useReloadWarranty(assetId);
  return useMutation({ mutationFn: (answer: Partial<AssetInput>) => change(assetId, answer), onSuccess: reload });
}
