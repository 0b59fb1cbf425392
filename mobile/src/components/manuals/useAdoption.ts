import { useMutation, useQueryClient } from '@tanstack/react-query';

import { manualsQuery, manualSuggestionsQuery } from '@/hooks/useManuals';
import { adoptManual, unadoptManual } from '@/services/api/manuals';

import { showFailure } from './useOpenManual';

/** Makes a near match one of an asset's manuals, or puts it back. It needs the server. */
export function useAdoption(assetId: string, manualId: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (adopts: boolean) => (adopts ? adoptManual : unadoptManual)(assetId, manualId),
    networkMode: 'always',
    onError: showFailure,
    onSuccess: () =>
      Promise.all([
        client.invalidateQueries(manualsQuery(assetId)),
        client.invalidateQueries(manualSuggestionsQuery(assetId)),
      ]),
  });
}
