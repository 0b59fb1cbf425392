import { type Claim, claimBill } from '@warranty-garage/domain';
import { StyleSheet } from 'react-native';

import { RowsCard } from '@/components/ui/Card';
import { KeyValue } from '@/components/ui/KeyValue';
import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';

const words = t.claims.bill;

/** Answers "what will I pay?" from the figures that staff recorded. With only an amount, the hero says it all. */
export function ClaimBillCard({ claim }: { claim: Claim }) {
  const format = useFormat();
  const bill = claimBill(claim);
  if (!bill) return null;
  const { repairTotal, planPays, ownerPays, deductible, payee, extras, isPaid } = bill;
  if ((repairTotal ?? deductible ?? payee) === null && extras.length === 0) return null;
  const isExtrasOnly = repairTotal === null && planPays === 0 && extras.length > 0;
  const money = (amount: number) => format.money(amount, claim.currency);
  const planPaysLabel = words[isPaid ? 'planPaid' : 'planPays'][payee ?? 'unknown'];

  return (
    <Section title={words.title} icon="receipt">
      <RowsCard>
        {repairTotal !== null && (
          <KeyValue label={payee === 'lender' ? words.total : words.repair} value={money(repairTotal)} />
        )}
        {!isExtrasOnly && (
          <KeyValue label={planPaysLabel} value={planPays === null ? words.notKnown : money(planPays)} />
        )}
        {ownerPays === null && deductible !== null && <KeyValue label={words.deductible} value={money(deductible)} />}
        {ownerPays === null ? (
          <Text variant="caption" style={styles.row}>
            {words.shareUnknown}
          </Text>
        ) : (
          <Column gap="none" style={styles.row}>
            <Text variant="title">{(payee === 'owner' ? words.yourShare : words.youPay)(money(ownerPays))}</Text>
            {deductible ? <Text tone="muted">{words.including(money(deductible))}</Text> : null}
          </Column>
        )}
        {extras.map(({ benefit, amount, days }) => (
          <KeyValue
            key={benefit}
            label={days > 0 ? `${benefit}, ${t.contracts.days(days)}` : benefit}
            value={amount > 0 ? words.extra(money(amount), isPaid) : words.included}
          />
        ))}
      </RowsCard>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.gap } });
