import { isClaimOpen } from '@warranty-garage/domain';
import { useLocalSearchParams } from 'expo-router';

import { MessageForm } from '@/components/claims/message/MessageForm';
import { Unavailable } from '@/components/shell/Unavailable';
import { Screen } from '@/components/ui/Screen';
import { LoadingState, QueryState } from '@/components/ui/States';
import { useAllClaims } from '@/hooks/useClaims';
import { useIsQueueLoaded } from '@/hooks/useQueue';
import { t } from '@/i18n';

export function ClaimMessageScreen() {
  const { claimId, item } = useLocalSearchParams<{ claimId: string; item?: string }>();
  const claims = useAllClaims();
  const isLoaded = useIsQueueLoaded();
  const claim = claims.data?.find(({ id }) => id === claimId);
  if (claim && isLoaded && isClaimOpen(claim)) return <MessageForm key={claimId} claim={claim} draftId={item} />;

  const deadEnd = <Unavailable {...(claim ? t.claims.message.closed : t.claims.gone)} />;
  return (
    <Screen title={t.claims.message.title} back="/claims">
      <QueryState query={claims}>{() => (claims.isFetching || !isLoaded ? <LoadingState /> : deadEnd)}</QueryState>
    </Screen>
  );
}
