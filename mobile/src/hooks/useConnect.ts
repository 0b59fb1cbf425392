import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { CONNECT_ERRORS } from '@warranty-garage/domain/schemas';
import { router, useLocalSearchParams } from 'expo-router';

import { disconnect, finishConnect, startConnect } from '@/services/api/readings';
import { returnUrl, visitHostedPage } from '@/services/device/hosted-page';

import { assetsQuery, patchCachedAsset } from './useAssets';

const text = (value: unknown) => (typeof value === 'string' ? value : undefined);

/**
 * The consent page's answer is kept in the route's query. The web and a relaunched app get it there by the link,
 * and a phone's browser session puts it there.
 */
export function useConnect(assetId: string) {
  const queryClient = useQueryClient();
  const answer = useLocalSearchParams();
  const code = text(answer.code);

  const start = useMutation({
    async mutationFn() {
      router.setParams({ code: undefined, error: undefined });
      const returnTo = returnUrl(`asset/${assetId}/connect`);
      const { authorizationUrl } = await startConnect(assetId, returnTo);
      const query = await visitHostedPage(authorizationUrl, returnTo);
      if (query) router.setParams({ code: text(query.code), error: text(query.error) });
    },
  });

  // A query, so that a code is spent once although Android delivers it both ways.
  const finish = useQuery({
    queryKey: ['connect', assetId, code],
    async queryFn() {
      const reading = await finishConnect(assetId, code ?? '');
      patchCachedAsset(queryClient, assetId, () => ({ reading }));
      void queryClient.invalidateQueries({ queryKey: assetsQuery.queryKey });
      return reading;
    },
    enabled: code !== undefined,
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
    retryOnMount: false,
    refetchOnWindowFocus: false,
    meta: { persist: false },
  });

  const refusal = answer.error
    ? (CONNECT_ERRORS.find((known) => known === answer.error) ?? 'provider_down')
    : undefined;
  return { start, finish, refusal };
}

export function useDisconnect(assetId: string): () => Promise<void> {
  const queryClient = useQueryClient();
  return async () => {
    await disconnect(assetId);
    await queryClient.invalidateQueries({ queryKey: assetsQuery.queryKey });
  };
}
