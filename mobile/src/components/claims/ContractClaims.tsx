import { Column } from '@/components/ui/Layout';
import { QueryState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useAllClaims } from '@/hooks/useClaims';
import { useDrafts, useQueued } from '@/hooks/useQueue';
import { useRefresh } from '@/hooks/useRefresh';
import { t } from '@/i18n';

import { ClaimRow } from './ClaimRow';

/** The claims on one contract, those that are still on the phone first. */
export function ContractClaims({ contractId }: { contractId: string }) {
  const claims = useAllClaims();
  useRefresh(claims);
  const onContract = (each: { contractId: string }) => each.contractId === contractId;
  const rows = [...useDrafts(), ...useQueued('claim'), ...(claims.data ?? [])].filter(onContract);
  return (
    <Column gap="gap">
      {rows.map((row) => (
        <ClaimRow key={row.id} row={row} />
      ))}
      <QueryState query={claims}>
        {() => rows.length === 0 && <Text tone="muted">{t.claims.noneOnContract}</Text>}
      </QueryState>
    </Column>
  );
}
