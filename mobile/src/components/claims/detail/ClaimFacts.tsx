import type { Claim } from '@warranty-garage/domain';
import { StyleSheet } from 'react-native';

import { RowsCard } from '@/components/ui/Card';
import { KeyValue } from '@/components/ui/KeyValue';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';

const { form, detail } = t.claims;

export function ClaimFacts({ claim }: { claim: Claim }) {
  const format = useFormat();
  return (
    <RowsCard>
      <Text selectable style={styles.paragraph}>
        {claim.description}
      </Text>
      <KeyValue label={form.lossDate} value={format.day(claim.lossDate)} />
      {claim.odometerKm !== null && <KeyValue label={form.odometer} value={format.distance(claim.odometerKm)} />}
      {claim.facility !== '' && <KeyValue label={form.facility} value={claim.facility} />}
      <KeyValue label={detail.contract} value={`${claim.productName} · ${claim.contractNumber}`} />
      {claim.source === 'phone' && <KeyValue label={detail.source} value={detail.byPhone} />}
      {claim.late && (
        <Text variant="caption" style={styles.paragraph}>
          {detail.late}
        </Text>
      )}
    </RowsCard>
  );
}

const styles = StyleSheet.create({ paragraph: { paddingVertical: space.gap } });
