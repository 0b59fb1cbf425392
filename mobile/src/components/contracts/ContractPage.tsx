import type { Asset, Contract } from '@warranty-garage/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AssetScreen } from '@/components/shell/AssetScreen';
import { Unavailable } from '@/components/shell/Unavailable';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { LoadingState, QueryState } from '@/components/ui/States';
import { useAllClaims } from '@/hooks/useClaims';
import { useContract, useContractNotices } from '@/hooks/useContracts';
import { useRefresh } from '@/hooks/useRefresh';
import { t } from '@/i18n';

import { ContractNoticeCard } from './ContractNoticeCard';

interface Props {
  title: string;
  children: (contract: Contract, asset: Asset) => ReactNode;
}

/** A screen about the contract that the route's `id` names. If that has left the garage, it says why. */
export function ContractPage({ title, children }: Props) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useContract(id);
  const notice = useContractNotices()?.find(({ contractId }) => contractId === id);
  const refresh = useRefresh(query, useAllClaims());
  const unknown = query.isFetching ? <LoadingState /> : <Unavailable {...t.contracts.gone} />;
  const missing = notice ? <ContractNoticeCard notice={notice} /> : unknown;
  return (
    <AssetScreen title={title} back="/contracts" recordOf={(query.data ?? notice)?.assetId}>
      {(asset) => (
        <ScrollBody onRefresh={refresh}>
          <QueryState query={query}>{(contract) => (contract ? children(contract, asset) : missing)}</QueryState>
        </ScrollBody>
      )}
    </AssetScreen>
  );
}
