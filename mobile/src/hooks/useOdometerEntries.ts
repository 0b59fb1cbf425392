import { useQuery, useQueryClient } from '@tanstack/react-query';
import { type OdometerEntry, type Reading, timeOf } from '@warranty-garage/domain';
import type { Timed } from '@warranty-garage/domain/readings/odometer';
import { useEffect } from 'react';

import { deleteOdometerEntry, fetchOdometerEntries } from '@/services/api/readings';

import { assetsQuery } from './useAssets';
import { useQueue, useQueued } from './useQueue';

export type PastReading = OdometerEntry & { queued?: boolean };

function latestOdometer(reading: Reading | null | undefined): Timed<number>[] {
  const at = reading && timeOf(reading, 'odometer');
  return at && reading.odometerKm !== null ? [{ value: reading.odometerKm, at }] : [];
}

const toTimed = ({ odometerKm, recordedAt }: OdometerEntry) => ({ value: odometerKm, at: recordedAt });

export type OdometerEntries = ReturnType<typeof useOdometerEntries>;

/** An asset's past odometer readings, with those that still wait in the queue. */
export function useOdometerEntries(assetId: string) {
  const queryClient = useQueryClient();
  const queue = useQueue();
  const queryKey = ['odometer-entries', assetId];
  const query = useQuery({ queryKey, queryFn: ({ signal }) => fetchOdometerEntries(assetId, signal) });
  const queued = useQueued('odometer', assetId)
    .filter(({ refusal }) => !refusal)
    .map(({ id, odometerKm, savedAt }): PastReading => ({
      id,
      odometerKm,
      recordedAt: savedAt,
      source: 'typed',
      outlier: false,
      queued: true,
    }));

  const { data: saved = [], refetch } = query;
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch, queued.length]);

  // Offline, the saved list can be missing or behind the garage's own reading.
  const garageReading = queryClient.getQueryData(assetsQuery.queryKey)?.find(({ id }) => id === assetId)?.reading;
  const unlisted = latestOdometer(garageReading).filter(({ value }) => value !== saved[0]?.odometerKm);

  return {
    query,
    /** Newest first. */
    list: [...[...queued].reverse(), ...saved] as PastReading[],
    /** Every figure that this phone knows of, oldest first. */
    known: [...saved.map(toTimed).reverse(), ...unlisted, ...queued.map(toTimed)],
    async remove(entry: PastReading) {
      if (entry.queued) return queue.discard(entry.id);
      await deleteOdometerEntry(assetId, entry.id);
      queryClient.setQueryData<OdometerEntry[]>(queryKey, (all) => all?.filter(({ id }) => id !== entry.id));
      for (const changed of [queryKey, ['odometer-history', assetId], assetsQuery.queryKey]) {
        void queryClient.invalidateQueries({ queryKey: changed });
      }
    },
  };
}
