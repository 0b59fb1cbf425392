import { type Asset, canStartClaim, isClaimOpen } from '@warranty-garage/domain';
import { router } from 'expo-router';

import { CoverageSections } from '@/components/coverage/CoverageSections';
import { Button } from '@/components/ui/Button';
import { ListBody } from '@/components/ui/ListBody';
import { EmptyState, QueryState } from '@/components/ui/States';
import { useClaims } from '@/hooks/useClaims';
import { useToday } from '@/hooks/useClock';
import { useContracts } from '@/hooks/useContracts';
import { useDrafts, useQueued } from '@/hooks/useQueue';
import { useRefresh } from '@/hooks/useRefresh';
import { t } from '@/i18n';

import { ClaimRow } from './ClaimRow';
import { StartClaim } from './StartClaim';

/** Unsent claims first, then open ones, then closed ones. */
export function ClaimList({ asset }: { asset: Asset }) {
  const claims = useClaims(asset.id);
  const contracts = useContracts(asset.id);
  const today = useToday();
  const active = contracts.data?.filter((each) => canStartClaim(each, asset.reading?.odometerKm ?? null, today)) ?? [];
  const sent = claims.data ?? [];
  const rows = [
    ...useDrafts().filter(({ assetId }) => assetId === asset.id),
    ...useQueued('claim', asset.id),
    ...useQueued('claim_photos', asset.id),
    ...useQueued('claim_message', asset.id),
    ...sent.filter(isClaimOpen),
    ...sent.filter((claim) => !isClaimOpen(claim)),
  ];
  const { title, withContract, withoutContract, toContracts } = t.claims.empty;

  const nothingYet = (
    <EmptyState icon="claim" title={title} message={active.length > 0 ? withContract : withoutContract}>
      {active.length > 0 ? (
        <StartClaim contracts={active} />
      ) : (
        <Button variant="secondary" label={toContracts} onPress={() => router.dismissTo('/contracts')} />
      )}
    </EmptyState>
  );
  const startAnother = rows.length > 0 && active.length > 0 && <StartClaim contracts={active} />;

  return (
    <ListBody
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ClaimRow row={item} />}
      onRefresh={useRefresh(claims, contracts)}
      header={
        <>
          <CoverageSections current="claims" />
          {startAnother}
        </>
      }
      footer={<QueryState query={claims}>{() => rows.length === 0 && nothingYet}</QueryState>}
    />
  );
}
