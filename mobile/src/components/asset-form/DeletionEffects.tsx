import { type Asset, type Contract, contractStanding, isClaimOpen } from '@warranty-garage/domain';

import type { IconName } from '@/constants/icons';
import { useClaims } from '@/hooks/useClaims';
import { useToday } from '@/hooks/useClock';
import { useContracts } from '@/hooks/useContracts';
import { useDocuments } from '@/hooks/useDocuments';
import { useDeployment } from '@/hooks/useMe';
import { useDrafts, useQueueEntries } from '@/hooks/useQueue';
import { t } from '@/i18n';

import { CallButton } from '@/components/ui/CallButton';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { LossRow } from './LossRow';

const words = t.garage.removal;

function ContractTerms({ contract: { productName, contractNumber, product } }: { contract: Contract }) {
  return (
    <Column gap="none">
      <Text variant="label">{`${productName} · ${contractNumber}`}</Text>
      {product?.transfer && (
        <Text variant="caption" tone="text">
          {words.transfer(product.transfer)}
        </Text>
      )}
      {product?.cancellation && (
        <Text variant="caption" tone="text">
          {words.cancellation(product.cancellation)}
        </Text>
      )}
      {!(product?.transfer && product.cancellation) && (
        <Text variant="caption" tone="text">
          {words.askAdministrator}
        </Text>
      )}
    </Column>
  );
}

/** What goes with an asset, and what the owner must still do about its running contracts. */
export function DeletionEffects({ asset }: { asset: Asset }) {
  const { data: documents } = useDocuments(asset.id);
  const { data: contracts = [] } = useContracts(asset.id);
  const { data: claims = [] } = useClaims(asset.id);
  const queued = useQueueEntries().filter(({ assetId }) => assetId === asset.id);
  const drafts = useDrafts().filter(({ assetId }) => assetId === asset.id);
  const phone = useDeployment()?.administratorPhone;
  const today = useToday();

  const queuedClaims = queued.filter(({ kind }) => kind === 'claim').length;
  const counted = (count: number, say: (count: number) => string) => count > 0 && say(count);
  const losses: [IconName, string | false][] = [
    [asset.type, words.details],
    ['connect', asset.connectionId !== null && words.connection],
    ['document', documents ? counted(documents.length, words.documents) : words.anyDocuments],
    ['contract', counted(contracts.length, words.contracts)],
    ['claim', counted(claims.filter(isClaimOpen).length, words.openClaims)],
    ['warning', counted(queuedClaims, words.queuedClaims)],
    ['edit', counted(drafts.length, words.drafts)],
    ['upload', counted(queued.length - queuedClaims, words.queuedOthers)],
  ];
  const running = contracts.filter((contract) =>
    ['active', 'pending'].includes(contractStanding(contract, asset.reading?.odometerKm ?? null, today).status),
  );

  return (
    <>
      <Column>{losses.map(([icon, loss]) => loss && <LossRow key={icon} icon={icon} text={loss} />)}</Column>
      {contracts.length > 0 && <Text variant="caption">{words.kept}</Text>}
      {running.length > 0 && (
        <Notice tone="warning" title={words.notCancelled}>
          {running.map((contract) => (
            <ContractTerms key={contract.id} contract={contract} />
          ))}
          <CallButton compact variant="primary" phone={phone} />
        </Notice>
      )}
    </>
  );
}
