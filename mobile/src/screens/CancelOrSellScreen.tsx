import type { Asset, Contract } from '@warranty-garage/domain';

import { ContractPage } from '@/components/contracts/ContractPage';
import { Refund } from '@/components/contracts/Refund';
import { Steps } from '@/components/products/HowToClaim';
import { CallButton } from '@/components/ui/CallButton';
import { RowsCard } from '@/components/ui/Card';
import { KeyValue } from '@/components/ui/KeyValue';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useContractStanding, useServicePhone } from '@/hooks/useContracts';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { hasEnded, reasonText } from '@/lib/contract-text';

const words = t.contracts.cancelOrSell;

const Clause = ({ text }: { text?: string | null }) => (text ? <Text tone="muted">{words.clause(text)}</Text> : null);

function Transfer({ product, currency }: Contract) {
  const format = useFormat();
  const { fee, withinDays, steps = [] } = product?.transferRule ?? {};
  if (!product?.transfer && !product?.transferRule) return <Notice tone="neutral" message={words.noTransferTerms} />;
  return (
    <>
      {(fee ?? withinDays) !== undefined && (
        <RowsCard>
          {fee !== undefined && <KeyValue label={words.fee} value={format.money(fee, currency)} />}
          {withinDays !== undefined && (
            <KeyValue label={words.deadline} value={words.afterSale(t.contracts.days(withinDays))} />
          )}
        </RowsCard>
      )}
      {steps.length > 0 && <Steps steps={steps} />}
      <Clause text={product.transfer} />
    </>
  );
}

function Options({ contract, asset }: { contract: Contract; asset: Asset }) {
  const format = useFormat();
  const standing = useContractStanding(contract, asset);
  const phone = useServicePhone(contract);
  if (hasEnded(standing))
    return <Notice tone="neutral" title={contract.productName} message={reasonText(contract, standing, format)} />;
  return (
    <>
      <Text variant="strong">{contract.productName}</Text>
      <Section title={words.cancel} icon="money">
        <Refund contract={contract} asset={asset} />
        <Clause text={contract.product?.cancellation} />
      </Section>
      <Section title={words.sell} icon="switch">
        <Transfer {...contract} />
      </Section>
      <CallButton variant="primary" phone={phone} label={words.call} />
    </>
  );
}

export const CancelOrSellScreen = () => (
  <ContractPage title={words.title}>{(contract, asset) => <Options contract={contract} asset={asset} />}</ContractPage>
);
