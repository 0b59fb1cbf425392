import { type Asset, emptyReading, withTypedOdometer } from '@warranty-garage/domain';
import { useCallback } from 'react';

import { useQueued } from './useQueue';

/** Lays the odometers that wait in the queue over the garage, so that every status follows at once, offline too. */
export function useQueuedOdometers(): (assets: Asset[]) => Asset[] {
  const queued = useQueued('odometer');
  return useCallback(
    (assets) => {
      const latest = new Map(queued.filter(({ refusal }) => !refusal).map((entry) => [entry.assetId, entry]));
      if (latest.size === 0) return assets;
      return assets.map((asset) => {
        const typed = latest.get(asset.id);
        if (!typed) return asset;
        const reading = withTypedOdometer(
          asset.reading ?? emptyReading(asset.id),
          typed.odometerKm,
          typed.savedAt,
          new Date(),
        );
        return { ...asset, reading };
      });
    },
    [queued],
  );
}
