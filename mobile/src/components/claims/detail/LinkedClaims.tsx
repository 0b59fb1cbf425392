import type { Claim } from '@warranty-garage/domain';
import { router } from 'expo-router';

import { RowsCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListCard';
import { useAllClaims } from '@/hooks/useClaims';
import { t } from '@/i18n';
import { shownStatus } from '@/lib/claim-text';

/** Links to the claim that this one follows, and to its own follow-up. */
export function LinkedClaims({ claim }: { claim: Claim }) {
  const { data: claims } = useAllClaims();
  const rows = (['followUp', 'followUpOf'] as const).flatMap((relation) => {
    const linked = claims?.find(({ claimNumber }) => claimNumber === claim[relation]);
    if (!linked) return [];
    return (
      <ListRow
        key={relation}
        icon="link"
        title={t.claims.detail[relation](linked.claimNumber)}
        subtitle={t.claims.statuses[shownStatus(linked)]}
        onPress={() => router.replace(`/claims/${linked.id}`)}
      />
    );
  });
  return rows.length > 0 && <RowsCard>{rows}</RowsCard>;
}
