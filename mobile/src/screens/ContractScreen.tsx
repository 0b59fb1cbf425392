import { type Asset, ASSET_TRAITS, type Contract } from '@warranty-garage/domain';
import { useLocalSearchParams } from 'expo-router';

import { ContractClaims } from '@/components/claims/ContractClaims';
import { ContractActions } from '@/components/contracts/ContractActions';
import { ContractHero } from '@/components/contracts/ContractHero';
import { ContractTerms } from '@/components/contracts/ContractTerms';
import { CopyRow } from '@/components/contracts/CopyRow';
import { DeductibleRow } from '@/components/contracts/DeductibleRow';
import { UnlinkContract } from '@/components/contracts/UnlinkContract';
import { CoveredEntry } from '@/components/coverage/CoveredEntry';
import { Benefits } from '@/components/products/Benefits';
import { CoverageLists } from '@/components/products/CoverageLists';
import { ClaimSteps, Phones } from '@/components/products/HowToClaim';
import { AssetScreen } from '@/components/shell/AssetScreen';
import { DeadEnd } from '@/components/shell/DeadEnd';
import { RowsCard } from '@/components/ui/Card';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { LoadingState, QueryState } from '@/components/ui/States';
import { useAllClaims } from '@/hooks/useClaims';
import { useContract, useContractStanding } from '@/hooks/useContracts';
import { useRefresh } from '@/hooks/useRefresh';
import { t } from '@/i18n';
import { hasEnded } from '@/lib/contract-text';

function Details({ contract, asset }: { contract: Contract; asset: Asset }) {
  const standing = useContractStanding(contract, asset);
  const { product } = contract;
  const ended = hasEnded(standing);
  return (
    <>
      <ContractHero contract={contract} asset={asset} standing={standing} />
      <ContractActions contract={contract} asset={asset} />
      <RowsCard>
        <DeductibleRow contract={contract} />
        <CopyRow contract={contract} />
      </RowsCard>
      {!ended && <CoveredEntry />}
      <Section title={t.contracts.claims} icon="claim">
        <ContractClaims contractId={contract.id} />
      </Section>
      <Benefits contract={contract} ended={ended} />
      <CoverageLists product={product} ended={ended} />
      <ClaimSteps steps={product?.claimSteps ?? []} />
      <Phones product={product} />
      <ContractTerms contract={contract} hasOdometer={ASSET_TRAITS[asset.type].hasOdometer} />
      <UnlinkContract contract={contract} />
    </>
  );
}

export function ContractScreen() {
  const query = useContract(useLocalSearchParams<{ id: string }>().id);
  const refresh = useRefresh(query, useAllClaims());
  const missing = query.isFetching ? <LoadingState /> : <DeadEnd {...t.contracts.gone} />;
  return (
    <AssetScreen title={t.contracts.detailTitle} back="/contracts" recordOf={query.data?.assetId}>
      {(asset) => (
        <ScrollBody onRefresh={refresh}>
          <QueryState query={query}>
            {(contract) => (contract ? <Details contract={contract} asset={asset} /> : missing)}
          </QueryState>
        </ScrollBody>
      )}
    </AssetScreen>
  );
}
