import { canStartClaim } from '@warranty-garage/domain';
import { useFocusEffect, useLocalSearchParams, useNavigation } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';

import { ClaimRow } from '@/components/claims/ClaimRow';
import { ClaimForm } from '@/components/claims/form/ClaimForm';
import { Confirmation } from '@/components/claims/form/Confirmation';
import { Unavailable } from '@/components/shell/Unavailable';
import { goBack, Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { LoadingState, QueryState } from '@/components/ui/States';
import { useAssetName } from '@/hooks/useAssetName';
import { useAssets } from '@/hooks/useAssets';
import { useToday } from '@/hooks/useClock';
import { useContract } from '@/hooks/useContracts';
import { useIsQueueLoaded, useQueue, useQueueSnapshot } from '@/hooks/useQueue';
import { t } from '@/i18n';

const words = t.claims.form;

const Page = ({ children }: { children: ReactNode }) => (
  <Screen title={words.title} back="/claims">
    {children}
  </Screen>
);

/** Shows a claim's form or its confirmation, according to its record in the queue. */
function ClaimFlow({ contractId, itemId, part }: { contractId: string; itemId?: string; part?: string }) {
  const nameOf = useAssetName();
  // Not the router, which would change whichever screen is open when a slow submit ends.
  const navigation = useNavigation<{ setParams(params: { item?: string }): void }>();
  const queue = useQueue();
  const { records: allRecords, entries } = useQueueSnapshot();
  const records = allRecords.filter((record) => record.kind === 'receipt' || !('claimId' in record));
  const contractQuery = useContract(contractId);
  const assetsQuery = useAssets();
  const today = useToday();
  const draft = records.find((record) => record.kind === 'draft' && record.contractId === contractId);
  const [id, setId] = useState(() => itemId ?? draft?.id ?? queue.newId());

  const record = records.find((each) => each.id === id);
  const contract = contractQuery.data;
  const asset = assetsQuery.data?.find((each) => each.id === contract?.assetId);
  const entry = entries.find((each) => each.id === id);
  const submitted = record?.kind === 'receipt' ? record : entry?.kind === 'claim' ? entry : undefined;

  const wasDiscarded = itemId === id && record === undefined;
  useFocusEffect(useCallback(() => void (wasDiscarded && goBack('/claims')), [wasDiscarded]));
  if (wasDiscarded) return null;

  if (submitted && !entry?.edit) {
    return <Confirmation claim={submitted} contract={contract} eyebrow={asset && nameOf(asset)} />;
  }
  if (!contract || !asset) {
    const query = contract ? assetsQuery : contractQuery;
    const unsent = record?.kind === 'draft' ? record : entry;
    const missing = unsent ? (
      <ScrollBody>
        <ClaimRow row={unsent} />
      </ScrollBody>
    ) : (
      <Unavailable {...words.noContract} />
    );
    return (
      <Page>
        <QueryState<unknown> query={query}>{() => (query.isFetching ? <LoadingState /> : missing)}</QueryState>
      </Page>
    );
  }
  const isActive = canStartClaim(contract, asset.reading?.odometerKm ?? null, today);
  // A claim that was begun in time may still get in as a late one, which is for the server to say.
  if (!isActive && !record) {
    return (
      <Page>
        <Unavailable {...words.notActive} />
      </Page>
    );
  }

  const onQueued = () => navigation.setParams({ item: id });
  function startOver() {
    setId(queue.newId());
    navigation.setParams({ item: undefined });
    return queue.discard(id);
  }
  const saved = record?.kind === 'draft' || record?.kind === 'claim' ? record : undefined;
  return <ClaimForm key={id} {...{ id, contract, asset, saved, part, isActive, onQueued }} onStartOver={startOver} />;
}

export function ClaimFormScreen() {
  const { contractId, item, part } = useLocalSearchParams<{ contractId: string; item?: string; part?: string }>();
  if (useIsQueueLoaded()) return <ClaimFlow key={contractId} contractId={contractId} itemId={item} part={part} />;
  return (
    <Page>
      <LoadingState />
    </Page>
  );
}
