import { type Asset, ASSET_TRAITS, type Contract } from '@warranty-garage/domain';
import { router } from 'expo-router';

import { ContractClaims } from '@/components/claims/ContractClaims';
import { ContractActions } from '@/components/contracts/ContractActions';
import { ContractHero } from '@/components/contracts/ContractHero';
import { ContractPage } from '@/components/contracts/ContractPage';
import { ContractTerms } from '@/components/contracts/ContractTerms';
import { CopyRow } from '@/components/contracts/CopyRow';
import { DeductibleRow } from '@/components/contracts/DeductibleRow';
import { UnlinkContract } from '@/components/contracts/UnlinkContract';
import { CoveredEntry } from '@/components/coverage/CoveredEntry';
import { Benefits } from '@/components/products/Benefits';
import { AddOns, CoverageLists } from '@/components/products/CoverageLists';
import { ClaimSteps, Duties, Phones } from '@/components/products/HowToClaim';
import { RowsCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { useContractStanding } from '@/hooks/useContracts';
import { t } from '@/i18n';
import { hasEnded } from '@/lib/contract-text';

function Details({ contract, asset }: { contract: Contract; asset: Asset }) {
  const standing = useContractStanding(contract, asset);
  const { id, product, addOns = [] } = contract;
  const ended = hasEnded(standing);
  const { cancelOrSell } = t.contracts;
  return (
    <>
      <ContractHero contract={contract} asset={asset} standing={standing} />
      <ContractActions contract={contract} asset={asset} />
      {!ended && <CoveredEntry />}
      {!ended && <Benefits contract={contract} ended={false} />}
      <RowsCard>
        {standing.status !== 'cancelled' && <DeductibleRow contract={contract} />}
        <CopyRow contract={contract} />
        {!ended && (
          <ListRow
            icon="switch"
            title={cancelOrSell.title}
            subtitle={cancelOrSell.hint}
            onPress={() => router.push(`/contracts/cancel-or-sell?id=${id}`)}
          />
        )}
      </RowsCard>
      <Section title={t.contracts.claims} icon="claim">
        <ContractClaims contractId={contract.id} />
      </Section>
      {ended && <Benefits contract={contract} ended />}
      <CoverageLists product={product} ended={ended} />
      <AddOns addOns={addOns} />
      {!ended && <Duties contract={contract} />}
      {!ended && <ClaimSteps steps={product?.claimSteps ?? []} />}
      <Phones contract={contract} />
      <ContractTerms contract={contract} hasOdometer={ASSET_TRAITS[asset.type].hasOdometer} />
      <UnlinkContract contract={contract} />
    </>
  );
}

export const ContractScreen = () => (
  <ContractPage title={t.contracts.detailTitle}>
    {(contract, asset) => <Details contract={contract} asset={asset} />}
  </ContractPage>
);
