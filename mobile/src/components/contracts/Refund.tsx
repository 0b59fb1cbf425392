import { type Asset, type Contract, outdatedContractOdometer } from '@warranty-garage/domain';
import {
  estimateRefund,
  type ProRata,
  type RefundEstimate,
  type TermUsed,
  usedShare,
} from '@warranty-garage/domain/contracts/refund';

import { MissingReadings } from '@/components/limits/MissingReadings';
import { OutdatedOdometerNotice } from '@/components/limits/OutdatedOdometer';
import { HeroCard, RowsCard } from '@/components/ui/Card';
import { KeyValue } from '@/components/ui/KeyValue';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { useContractStanding } from '@/hooks/useContracts';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';

const words = t.contracts.refund;

const percent = (term: TermUsed) =>
  usedShare(term).toLocaleString(undefined, { style: 'percent', maximumFractionDigits: 1 });

function Arithmetic({
  amount,
  price,
  days,
  distance,
  earned,
  claims,
  fee,
  currency,
}: RefundEstimate & ProRata & { currency: string }) {
  const format = useFormat();
  const money = (value: number) => format.money(value, currency);
  const larger = distance && usedShare(distance) > usedShare(days) ? distance : days;
  const deductions = { [words.used(percent(larger))]: earned, [words.claims]: claims, [words.fee]: fee };
  const ofDays = words.share(format.number(days.used), t.contracts.days(days.total), percent(days));
  const ofDistance =
    distance && words.share(format.distanceFigure(distance.used), format.distance(distance.total), percent(distance));
  return (
    <>
      <RowsCard>
        <KeyValue label={words.price} value={money(price)} />
        {Object.entries(deductions).map(([label, value]) =>
          value > 0 ? <KeyValue key={label} label={label} value={words.less(money(value))} /> : null,
        )}
        <KeyValue label={words.total} value={money(amount)} />
      </RowsCard>
      <Text variant="caption">{ofDistance ? words.byLarger(ofDays, ofDistance) : words.byDays(ofDays)}</Text>
    </>
  );
}

/** Today's refund, who receives it, and how it is worked out. */
export function Refund({ contract, asset }: { contract: Contract; asset: Asset }) {
  const format = useFormat();
  const today = useToday();
  const standing = useContractStanding(contract, asset);
  const estimate = estimateRefund(contract, asset.reading?.odometerKm ?? null, today);
  if (!estimate) return <Notice tone="neutral" message={words.none} />;

  const { amount, proRata, isUpperBound } = estimate;
  const { currency, refundBasis } = contract;
  const outdated = proRata?.distance && outdatedContractOdometer(asset, standing, today);
  return (
    <>
      <HeroCard>
        <Column gap="none">
          <Text variant="label" tone="muted">
            {isUpperBound || outdated ? words.atMost : words.estimate}
          </Text>
          <Text variant="display">{format.money(amount, currency)}</Text>
          {amount > 0 && (
            <Text tone="muted">{refundBasis?.lienholder ? words.toLender(refundBasis.lienholder) : words.toYou}</Text>
          )}
        </Column>
        {outdated && <OutdatedOdometerNotice outdated={outdated} assetId={asset.id} />}
        {isUpperBound && <Text variant="caption">{words.distanceUnknown}</Text>}
        {isUpperBound && <MissingReadings assetId={asset.id} limits={standing.limits} />}
      </HeroCard>
      {proRata ? (
        <Arithmetic {...estimate} {...proRata} currency={currency} />
      ) : (
        <Text>{words.inFull(t.contracts.days(contract.product?.refundRule?.fullRefundDays ?? 0))}</Text>
      )}
      <Text variant="caption">{words.notFinal}</Text>
    </>
  );
}
