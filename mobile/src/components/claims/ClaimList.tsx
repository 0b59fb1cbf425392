import { type Asset, contractStatus, isClaimOpen } from '@warranty-garage/domain';
import { router } from 'expo-router';

import { CoverageSections } from '@/components/coverage/CoverageSections';
import { QueuedItemCard } from '@/components/queue/QueuedItemCard';
import { Button } from '@/components/ui/Button';
import { ListBody } from '@/components/ui/ListBody';
import { EmptyState, QueryState } from '@/components/ui/States';
import { useClaims } from '@/hooks/useClaims';
import { useToday } from '@/hooks/useClock';
import { useContracts } from '@/hooks/useContracts';
import { useQueued } from '@/hooks/useQueue';
import { useRefresh } from '@/hooks/useRefresh';
import { t } from '@/i18n';

import { ClaimCard } from './ClaimCard';
import { StartClaim } from './StartClaim';

/** Unsent claims first, then open ones, then closed ones. */
export function ClaimList({ asset }: { asset: Asset }) {
  const claims = useClaims(asset.id);
  const contracts = useContracts(asset.id);
  const unsent = [...useQueued('claim', asset.id), ...useQueued('claim_photos', asset.id)];
  const facts = { odometerKm: asset.reading?.odometerKm ?? null, today: useToday() };
  const active = contracts.data?.filter((contract) => contractStatus({ ...contract, ...facts }) === 'active') ?? [];
  const all = claims.data ?? [];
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
  const startAnother = active.length > 0 && <StartClaim contracts={active} variant="secondary" />;

  return (
    <ListBody
      data={[...all.filter(isClaimOpen), ...all.filter((claim) => !isClaimOpen(claim))]}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ClaimCard claim={item} />}
      onRefresh={useRefresh(claims, contracts)}
      header={
        <>
          <CoverageSections current="claims" />
          {unsent.map((entry) => (
            <QueuedItemCard key={entry.id} entry={entry} />
          ))}
        </>
      }
      footer={
        <QueryState query={claims}>{() => (all.length + unsent.length === 0 ? nothingYet : startAnother)}</QueryState>
      }
    />
  );
}
