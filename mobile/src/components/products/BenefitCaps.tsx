import type { BenefitBalance, CapBalance } from '@warranty-garage/domain';

import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { quantityText } from '@/lib/benefit-text';

import { Column } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';

const words = t.products.benefits;

interface Props {
  benefit: BenefitBalance;
  currency: string;
  /** The contract is over, so nothing is left, whatever went unused. */
  ended?: boolean;
}

/** A benefit's limit for each claim, and a bar for what is left of each longer one. */
export function BenefitCaps({ benefit, currency, ended }: Props) {
  const format = useFormat();
  const quantity = ({ unit }: CapBalance, value: number) => quantityText(unit, value, currency, format);
  const perClaim = benefit.caps.filter(({ per }) => per === 'claim').map((cap) => quantity(cap, cap.limit));

  function balance(cap: CapBalance, at: number) {
    const used = cap.unit === 'money' ? quantity(cap, cap.used) : format.number(cap.used);
    const limit = cap.unit === 'money' ? quantity(cap, cap.limit) : format.number(cap.limit);
    if (ended)
      return (
        <Text key={at} variant="caption">
          {words.used(used, limit)}
        </Text>
      );
    return (
      <Column key={at} gap="xs">
        <ProgressBar
          label={words.barLabel(benefit.name)}
          value={cap.used / cap.limit}
          tone={cap.left === 0 ? 'warning' : 'accent'}
          start={cap.left === 0 ? words.usedUp : words.left(quantity(cap, cap.left))}
          end={cap.per === 'year' ? words.usedThisYear(used, limit) : words.used(used, limit)}
        />
        {cap.renewsOn && cap.used > 0 ? <Text variant="caption">{words.renews(format.day(cap.renewsOn))}</Text> : null}
      </Column>
    );
  }

  return (
    <>
      {benefit.dailyRate ? (
        <Text variant="label">{words.perDay(format.money(benefit.dailyRate, currency))}</Text>
      ) : null}
      {perClaim.length > 0 && <Text variant="label">{words.perClaim(perClaim)}</Text>}
      {benefit.caps.filter(({ per }) => per !== 'claim').map(balance)}
    </>
  );
}
