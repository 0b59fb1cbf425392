import { type Fuel, isStale, lastReportedAt, type Reading } from '@warranty-garage/domain';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TOUCH_TARGET } from '@/constants/theme';
import { useNow } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import type { LiveReading } from '@/hooks/useLiveReading';
import { useDeployment } from '@/hooks/useMe';
import { useOnline } from '@/hooks/useOnline';
import { useColors } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { EnergyGauges } from './EnergyGauges';
import { TireMap } from './TireMap';

const words = t.readings.live;

interface Props {
  reading: Reading;
  live: LiveReading;
}

/** Whether the values are current and, when the reason isn't already in a notice, why not. */
function useFreshness({ reading, live }: Props): { stale: boolean; why?: string } {
  const now = useNow();
  const online = useOnline();
  const heardAt = lastReportedAt(reading);
  if (!online) return { stale: true, why: words.offline };
  if (reading.status !== 'active') return { stale: true };
  if (live.failed || reading.trouble === 'provider') return { stale: true, why: words.unreachable };
  const stale = heardAt !== null && isStale(heardAt, now);
  return { stale, why: reading.trouble === 'asleep' ? words.asleep : stale ? words.parked : undefined };
}

function RefreshButton({ live }: Pick<Props, 'live'>) {
  const online = useOnline();
  const { accent } = useColors();
  if (live.asking)
    return <ActivityIndicator aria-label={t.common.refreshing} color={accent.fill} style={styles.busy} />;
  return (
    <IconButton plain icon="refresh" tone="accent" label={words.refresh} disabled={!online} onPress={live.refresh} />
  );
}

function Heading(props: Props) {
  const now = useNow();
  const format = useFormat();
  const simulated = useDeployment()?.sandbox;
  const { stale, why } = useFreshness(props);
  const heardAt = lastReportedAt(props.reading);
  const when = heardAt === null ? words.nothingYet : words.updated(format.age(heardAt, now));
  return (
    <Row>
      <Column grow gap="none">
        <Row wrap style={styles.title}>
          <Text variant="heading" role="heading" aria-level={2}>
            {words.title}
          </Text>
          {heardAt !== null && stale && <Chip label={words.stale} tone="warning" icon="time" />}
          {simulated && <Chip label={t.readings.simulator.chip} />}
        </Row>
        <Text variant="caption">{why ? `${when} · ${why}` : when}</Text>
      </Column>
      <RefreshButton live={props.live} />
    </Row>
  );
}

export function LiveReadings({ fuel, ...props }: Props & { fuel: Fuel | null }) {
  return (
    <Column gap="gap">
      <Heading {...props} />
      <EnergyGauges reading={props.reading} fuel={fuel} />
      <TireMap reading={props.reading} />
    </Column>
  );
}

const styles = StyleSheet.create({ title: { rowGap: 2 }, busy: { width: TOUCH_TARGET, height: TOUCH_TARGET } });
