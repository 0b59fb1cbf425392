import { type Energy, type Fuel, gaugesFor, levelOf, type Reading } from '@warranty-garage/domain';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { t } from '@/i18n';
import { formatNumber } from '@/lib/format';

import { Dial } from './Dial';
import { missingLabel, ValueAge } from './ValueAge';

const RESERVE_PERCENT = 15;

function TankState({ level }: { level: number }) {
  const { low, underHalf, half, overHalf, full } = t.readings.tank;
  if (level <= RESERVE_PERCENT) return <Chip label={low} tone="warning" icon="warning" />;
  if (level >= 90) return <Chip label={full} />;
  return <Chip label={level < 45 ? underHalf : level > 55 ? overHalf : half} />;
}

function ChargingState({ reading }: { reading: Reading }) {
  const { charging } = reading;
  if (charging === null) {
    if (reading.batteryPct === null) return null;
    return <Text variant="caption">{t.readings.chargingMissing(missingLabel(reading, 'charging'))}</Text>;
  }
  const label = t.readings.charging[charging];
  return charging === 'charging' ? <Chip label={label} tone="good" icon="charging" /> : <Chip label={label} />;
}

function Gauge({ reading, energy, alone }: { reading: Reading; energy: Energy; alone: boolean }) {
  const level = levelOf(reading, energy);
  const tone = level !== null && level <= RESERVE_PERCENT ? 'warning' : energy === 'fuel' ? 'accent' : 'good';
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
        {energy === 'battery' ? <ChargingState reading={reading} /> : level !== null && <TankState level={level} />}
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
