import { type Asset, type Contract, contractStanding } from '@warranty-garage/domain';
import { router } from 'expo-router';

import { ContractCard } from '@/components/contracts/ContractCard';
import { ContractNoticeCard } from '@/components/contracts/ContractNoticeCard';
import { linkContractAction, NoContracts } from '@/components/contracts/NoContracts';
import { CoverageSections } from '@/components/coverage/CoverageSections';
import { AssetScreen } from '@/components/shell/AssetScreen';
import { Button } from '@/components/ui/Button';
import { ListBody } from '@/components/ui/ListBody';
import { ListCard } from '@/components/ui/ListCard';
import { QueryState } from '@/components/ui/States';
import { useToday } from '@/hooks/useClock';
import { useContractNotices, useContracts } from '@/hooks/useContracts';
import { useRefresh } from '@/hooks/useRefresh';
import { t } from '@/i18n';

const STATUS_ORDER = ['active', 'pending', 'expired', 'cancelled'];

function Contracts({ asset }: { asset: Asset }) {
  const query = useContracts(asset.id);
  const today = useToday();
  const rank = (contract: Contract) =>
    STATUS_ORDER.indexOf(contractStanding(contract, asset.reading?.odometerKm ?? null, today).status);
  // The latest linked comes first, so that it is in view on the way back from the form.
  const contracts = [...(query.data ?? [])].reverse().sort((a, b) => rank(a) - rank(b));
  const notices = useContractNotices()?.filter(({ assetId }) => assetId === asset.id) ?? [];
  const cards = [...notices, ...contracts];
  return (
    <ListBody
      data={cards}
      keyExtractor={(item) => ('reason' in item ? item.contractId : item.id)}
      renderItem={({ item }) =>
        'reason' in item ? <ContractNoticeCard notice={item} /> : <ContractCard contract={item} asset={asset} />
      }
      header={<CoverageSections current="contracts" />}
      ListEmptyComponent={<QueryState query={query}>{() => <NoContracts asset={asset} />}</QueryState>}
      footer={
        cards.length > 0 && (
          <>
            <Button variant="secondary" {...linkContractAction(asset)} />
            <ListCard icon="timeline" title={t.warranty.timelineLink.title} onPress={() => router.push('/timeline')} />
          </>
        )
      }
      onRefresh={useRefresh(query)}
    />
  );
}

export function ContractsScreen() {
  return <AssetScreen title={t.common.tabs.coverage}>{(asset) => <Contracts asset={asset} />}</AssetScreen>;
}
