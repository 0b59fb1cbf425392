import { useLocalSearchParams } from 'expo-router';

import { ClaimDetail } from '@/components/claims/detail/ClaimDetail';
import { AssetScreen } from '@/components/shell/AssetScreen';
import { Unavailable } from '@/components/shell/Unavailable';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { LoadingState, QueryState } from '@/components/ui/States';
import { useAllClaims, useUnreadEvents } from '@/hooks/useClaims';
import { useRefresh } from '@/hooks/useRefresh';
import { t } from '@/i18n';

export function ClaimDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const claims = useAllClaims();
  const onRefresh = useRefresh(claims);
  const { isLoaded } = useUnreadEvents();
  const claim = claims.data?.find((each) => each.id === id);

  function body() {
    if (claim && isLoaded) return <ClaimDetail claim={claim} />;
    return claim || claims.isFetching ? <LoadingState /> : <Unavailable {...t.claims.gone} />;
  }

  return (
    <AssetScreen title={t.claims.detailTitle} back="/claims" recordOf={claim?.assetId}>
      {() => (
        <ScrollBody key={id} onRefresh={onRefresh}>
          <QueryState query={claims}>{body}</QueryState>
        </ScrollBody>
      )}
    </AssetScreen>
  );
}
