import {
  type Asset,
  type Claim,
  type Contract,
  contractStanding,
  type Day,
  isClaimOpen,
  outdatedOdometer,
} from '@warranty-garage/domain';
import { type Href, router } from 'expo-router';
import { type Ref, useImperativeHandle } from 'react';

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
import { useRefresh } from '@/hooks/useRefresh';
import { t } from '@/i18n';
import { shownStatus } from '@/lib/claim-text';

const words = t.readings.shortcuts;

const goTo = (route: Href) => () => router.navigate(route);

function contractsSummary(contracts: Contract[], asset: Asset, today: Day): string {
  if (contracts.length === 0) return words.noContracts;
  const active = contracts
    .map((contract) => contractStanding(contract, asset.reading?.odometerKm ?? null, today))
    .filter(({ status, reason }) => status === 'active' && reason.kind !== 'not_started');
  const probablyEnded = active.filter(({ limits }) => outdatedOdometer(asset, limits, today)?.probablyPassed).length;
  const summary = words.activeContracts(active.length, contracts.length);
  return probablyEnded > 0 ? words.probablyEnded(summary, probablyEnded) : summary;
}

function claimsSummary(claims: Claim[]): string {
  if (claims.length === 0) return words.noClaims;
  const open = claims.filter(isClaimOpen);
  const [newest] = open;
  return newest
    ? words.openClaims(open.length, t.claims.statuses[shownStatus(newest)])
    : words.closedClaims(claims.length);
}

/** A summary is left out until its list has loaded, so a row never says "none" of what it hasn't seen. */
export function Shortcuts({ asset, refreshRef }: { asset: Asset; refreshRef: Ref<() => Promise<unknown>> }) {
  const today = useToday();
  const contracts = useContracts(asset.id);
  const claims = useClaims(asset.id);
  const unsent = useQueued('claim', asset.id).length;
  const manuals = useManuals(asset.id);
  const documents = useDocuments(asset.id);
  const refresh = useRefresh(contracts, claims, documents);
  useImperativeHandle(refreshRef, () => refresh);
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
          subtitle={contracts.data && contractsSummary(contracts.data, asset, today)}
          onPress={goTo('/contracts')}
        />
        <ListRow
          icon="claim"
          title={words.claims}
          subtitle={unsent > 0 ? words.unsentClaims(unsent) : claims.data && claimsSummary(claims.data)}
          onPress={goTo('/claims')}
        />
        <ListRow
          icon="manuals"
          title={words.manuals}
          subtitle={manuals.data && words.manualCount(manuals.data.length)}
          onPress={goTo('/manuals')}
        />
        <ListRow
          icon="glovebox"
          title={words.glovebox}
          subtitle={documents.data && words.documentCount(documents.data.length)}
          onPress={goTo('/glovebox')}
        />
      </RowsCard>
    </Section>
  );
}
