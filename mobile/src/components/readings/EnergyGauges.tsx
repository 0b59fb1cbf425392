import {
  type Energy,
  type Fuel,
  gaugesFor,
  isLowLevel,
  isStale,
  lastReportedAt,
  levelOf,
  type Reading,
  timeOf,
} from '@warranty-garage/domain';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useNow } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { formatNumber } from '@/lib/format';

import { Dial } from './Dial';
import { missingLabel, ValueAge } from './ValueAge';

function TankState({ level }: { level: number }) {
  const { underHalf, half, overHalf, full } = t.readings.tank;
  if (level >= 90) return <Chip label={full} />;
  return <Chip label={level < 45 ? underHalf : level > 55 ? overHalf : half} />;
}

function ChargingState({ reading }: { reading: Reading }) {
  const format = useFormat();
  const now = useNow();
  const { charging } = reading;
  const at = timeOf(reading, 'charging');
  if (at === null) {
    if (reading.batteryPct === null) return null;
    return <Text variant="caption">{t.readings.chargingMissing(missingLabel(reading, 'charging'))}</Text>;
  }
  const label = charging === null ? t.readings.notCharging : t.readings.charging[charging];
  if (charging !== 'charging') return <Chip label={label} />;
  // The car has reported since, without saying that it is still charging.
  const lags = isStale(at, new Date(lastReportedAt(reading) ?? at));
  if (lags) return <Chip label={t.readings.chargingAsOf(label, format.age(at, now))} />;
  return <Chip label={label} tone="good" icon="charging" />;
}

function Gauge({ reading, energy, alone }: { reading: Reading; energy: Energy; alone: boolean }) {
  const level = levelOf(reading, energy);
  const low = isLowLevel(level);
  const tone = low ? 'warning' : energy === 'fuel' ? 'accent' : 'good';
  return (
    <Card aria-label={t.readings[energy]} style={[styles.tile, alone && styles.wide]}>
      <Dial fraction={(level ?? 0) / 100} tone={tone}>
        <Text variant="title" tone={level === null ? 'muted' : 'text'} maxFontSizeMultiplier={1.2}>
          {level === null ? t.readings.noFigure : t.readings.percent(formatNumber(level))}
        </Text>
        {!alone && (
          <Text variant="label" maxFontSizeMultiplier={1.2}>
            {t.readings[energy]}
          </Text>
        )}
      </Dial>
      <Column gap={alone ? 'sm' : 'xs'} grow={alone} align={alone ? 'flex-start' : 'center'}>
        {alone && (
          <Row gap="xs">
            <Icon name={energy} tone={level === null ? 'muted' : tone} filled />
            <Text variant="heading">{t.readings[energy]}</Text>
          </Row>
        )}
        {low && <Chip label={t.readings.runningLow} tone="warning" icon="warning" />}
        {energy === 'fuel' && level !== null && !low && <TankState level={level} />}
        {energy === 'battery' && <ChargingState reading={reading} />}
        <ValueAge reading={reading} signal={energy} />
      </Column>
    </Card>
  );
}

export function EnergyGauges({ reading, fuel }: { reading: Reading; fuel: Fuel | null }) {
  const gauges = gaugesFor(reading, fuel);
  return (
    <Row gap="gap" align="stretch">
      {gauges.map((energy) => (
        <Gauge key={energy} reading={reading} energy={energy} alone={gauges.length === 1} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: space.sm, paddingHorizontal: space.sm, paddingVertical: space.gap },
  wide: { flexDirection: 'row', gap: space.lg, paddingHorizontal: 20 },
});
