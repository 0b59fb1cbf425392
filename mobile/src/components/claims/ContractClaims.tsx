import { QueuedItemCard } from '@/components/queue/QueuedItemCard';
import { Column } from '@/components/ui/Layout';
import { QueryState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useAllClaims } from '@/hooks/useClaims';
import { useQueued } from '@/hooks/useQueue';
import { useRefresh } from '@/hooks/useRefresh';
import { t } from '@/i18n';

import { ClaimCard } from './ClaimCard';

/** The claims on one contract, those that are still on the phone first. */
export function ContractClaims({ contractId }: { contractId: string }) {
  const claims = useAllClaims();
  useRefresh(claims);
  const onContract = (each: { contractId: string }) => each.contractId === contractId;
  const queued = useQueued('claim').filter(onContract);
  return (
    <Column gap="gap">
      {queued.map((entry) => (
        <QueuedItemCard key={entry.id} entry={entry} />
      ))}
      <QueryState query={claims}>
        {(all) =>
          queued.length > 0 || all.some(onContract) ? (
            all.filter(onContract).map((claim) => <ClaimCard key={claim.id} claim={claim} />)
          ) : (
            <Text tone="muted">{t.claims.noneOnContract}</Text>
          )
        }
      </QueryState>
    </Column>
  );
}
