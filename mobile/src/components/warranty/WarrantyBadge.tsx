import { type Asset, leadingCoverage, outdatedOdometer } from '@warranty-garage/domain';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { t } from '@/i18n';
import { coverageName } from '@/lib/coverage-text';

import { STATUS_STYLES } from './status-styles';

export function WarrantyBadge({ asset }: { asset: Asset }) {
  const today = useToday();
  const coverage = leadingCoverage(asset, today);
  if (!coverage) return <Chip label={t.warranty.badge.none} />;

  const name = coverageName(coverage);
  const status = <Chip label={t.warranty.badge[coverage.status](name)} {...STATUS_STYLES[coverage.status]} />;
  const outdated = outdatedOdometer(asset, coverage.limits, today);
  if (!outdated) return status;
  return (
    <Column gap="xs" style={styles.outdated}>
      {outdated.probablyPassed ? <Chip label={t.limits.outdated.badge(name)} tone="warning" icon="warning" /> : status}
      <Text variant="caption">{t.limits.outdated.age(outdated.ageDays)}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ outdated: { maxWidth: '100%' } });
