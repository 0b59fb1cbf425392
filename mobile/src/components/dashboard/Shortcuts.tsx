import { type Asset, contractStanding, isClaimOpen } from '@warranty-garage/domain';
import { type Href, router } from 'expo-router';

import { RowsCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { WarrantyBadge } from '@/components/warranty/WarrantyBadge';
import { useClaims } from '@/hooks/useClaims';
import { useToday } from '@/hooks/useClock';
import { useContracts } from '@/hooks/useContracts';
import { useDocuments } from '@/hooks/useDocuments';
import { useManuals } from '@/hooks/useManuals';
import { useQueued } from '@/hooks/useQueue';
import { t } from '@/i18n';

const words = t.readings.shortcuts;

const goTo = (route: Href) => () => router.navigate(route);

function useContractsSummary(asset: Asset): string | undefined {
  const today = useToday();
  const contracts = useContracts(asset.id).data;
  if (!contracts?.length) return contracts && words.noContracts;
  const km = asset.reading?.odometerKm ?? null;
  const active = contracts.filter((contract) => contractStanding(contract, km, today).status === 'active');
  return words.activeContracts(active.length, contracts.length);
}

function useClaimsSummary(assetId: string): string | undefined {
  const claims = useClaims(assetId).data;
  const unsent = useQueued('claim', assetId).length;
  if (unsent > 0) return words.unsentClaims(unsent);
  if (!claims?.length) return claims && words.noClaims;
  const open = claims.filter(isClaimOpen);
  const [newest] = open;
  return newest ? words.openClaims(open.length, t.claims.statuses[newest.status]) : words.closedClaims(claims.length);
}

function useManualsSummary(assetId: string): string | undefined {
  const manuals = useManuals(assetId).data;
  return manuals?.length ? words.manualCount(manuals.length) : manuals && words.noManuals;
}

function useGloveboxSummary(assetId: string): string | undefined {
  const documents = useDocuments(assetId).data;
  return documents?.length ? words.documentCount(documents.length) : documents && words.noDocuments;
}

/** A summary is left out until its list has loaded, so a row never says "none" of what it hasn't seen. */
export function Shortcuts({ asset }: { asset: Asset }) {
  return (
    <Section title={words.title}>
      <RowsCard>
        <ListRow
          icon="warranty"
          title={words.warranty}
          trailing={<WarrantyBadge asset={asset} />}
          onPress={goTo('/warranty')}
        />
        <ListRow
          icon="contract"
          title={words.contracts}
          subtitle={useContractsSummary(asset)}
          onPress={goTo('/contracts')}
        />
        <ListRow icon="claim" title={words.claims} subtitle={useClaimsSummary(asset.id)} onPress={goTo('/claims')} />
        <ListRow
          icon="manuals"
          title={words.manuals}
          subtitle={useManualsSummary(asset.id)}
          onPress={goTo('/manuals')}
        />
        <ListRow
          icon="glovebox"
          title={words.glovebox}
          subtitle={useGloveboxSummary(asset.id)}
          onPress={goTo('/glovebox')}
        />
      </RowsCard>
    </Section>
  );
}
