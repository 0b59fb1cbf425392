import { contractStatus } from '@warranty-garage/domain';

import { Column } from '@/components/ui/Layout';
import { QueryState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useAssets } from '@/hooks/useAssets';
import { useAllClaims } from '@/hooks/useClaims';
import { useToday } from '@/hooks/useClock';
import { useContract } from '@/hooks/useContracts';
import { useDrafts, useQueued } from '@/hooks/useQueue';
import { useRefresh } from '@/hooks/useRefresh';
import { t } from '@/i18n';

import { ClaimRow } from './ClaimRow';
import { LateClaimNotice } from './LateClaimNotice';

/** The claims on one contract, those that are still on the phone first. */
export function ContractClaims({ contractId }: { contractId: string }) {
  const claims = useAllClaims();
  useRefresh(claims);
  const today = useToday();
  const { data: contract } = useContract(contractId);
  const asset = useAssets().data?.find(({ id }) => id === contract?.assetId);
  const odometerKm = asset?.reading?.odometerKm ?? null;
  const hasRunOut = contract && contractStatus({ ...contract, odometerKm, today }) === 'expired';
  const onContract = (each: { contractId: string }) => each.contractId === contractId;
  const rows = [...useDrafts(), ...useQueued('claim'), ...(claims.data ?? [])].filter(onContract);
  return (
    <Column gap="gap">
      {hasRunOut && asset && <LateClaimNotice contract={contract} asset={asset} />}
      {rows.map((row) => (
        <ClaimRow key={row.id} row={row} />
      ))}
      <QueryState query={claims}>
        {() => rows.length === 0 && <Text tone="muted">{t.claims.noneOnContract}</Text>}
      </QueryState>
    </Column>
  );
}
