import { isLowTire, lowTires, type Reading, type TirePosition, timeOf } from '@warranty-garage/domain';
import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import type { Format } from '@/lib/format';

import { CAR_ASPECT, CarOutline } from './CarOutline';
import { ValueAge } from './ValueAge';

const CAR_HEIGHT = 136;
/** Under this width, in units of the text size, the car's outline is hidden. */
const ROOMY_WIDTH = 350;
const SMALL_CAR_HEIGHT = 116;

const words = t.readings.tires;

const toneOfPressure = (kPa: number | null) => (kPa === null ? 'neutral' : isLowTire(kPa) ? 'bad' : 'good');

interface TireProps {
  kPa: number | null;
  position: TirePosition;
  left?: boolean;
  format: Format;
}

function Tire({ kPa, position, left, format }: TireProps) {
  const low = isLowTire(kPa);
  const side = left ? styles.left : styles.right;
  return (
    <View role="group" aria-label={words.names[position]} style={[styles.tire, side]}>
      <Text variant="caption" maxFontSizeMultiplier={1.4}>
        {words.names[position]}
      </Text>
      {kPa === null ? (
        <Text variant="label" tone="muted" maxFontSizeMultiplier={1.3}>
          {t.readings.missing.unknown}
        </Text>
      ) : (
        <Text variant="title" tone={low ? 'bad' : 'text'} maxFontSizeMultiplier={1.2} style={left && styles.toRight}>
          {format.pressureFigure(kPa)}
          <Text variant="caption" maxFontSizeMultiplier={1.2} style={styles.unit}>{` ${format.pressureUnit}`}</Text>
        </Text>
      )}
      {low && <Chip label={words.low} tone="bad" icon="warning" />}
    </View>
  );
}

const lookUpPressure = () => router.navigate({ pathname: '/manuals', params: { q: words.search } });

/** The figures sit in two rows, so that a flag under one tire doesn't push its neighbor out of line. */
function AroundTheCar({ tires }: Pick<Reading, 'tires'>) {
  const format = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const height = width / fontScale < ROOMY_WIDTH ? SMALL_CAR_HEIGHT : CAR_HEIGHT;
  const axle = (left: TirePosition, right: TirePosition) => (
    <Row align="flex-start" style={{ gap: height * CAR_ASPECT + space.md }}>
      <Tire position={left} kPa={tires[left]} format={format} left />
      <Tire position={right} kPa={tires[right]} format={format} />
    </Row>
  );
  return (
    <Column style={[styles.axles, { minHeight: height }]}>
      <View style={[StyleSheet.absoluteFill, styles.car]}>
        <CarOutline height={height} toneOf={(position) => toneOfPressure(tires[position])} />
      </View>
      {axle('fl', 'fr')}
      {axle('rl', 'rr')}
    </Column>
  );
}

export function TireMap({ reading }: { reading: Reading }) {
  const lowCount = lowTires(reading).length;
  return (
    <Card aria-label={words.title} style={styles.card}>
      <Row between wrap gap="xs">
        <Text variant="strong">{words.title}</Text>
        {lowCount > 0 && (
          <Text variant="label" tone="bad">
            {words.needAir(lowCount)}
          </Text>
        )}
        <ValueAge reading={reading} signal="tires" />
      </Row>
      {timeOf(reading, 'tires') !== null && <AroundTheCar tires={reading.tires} />}
      {lowCount > 0 && <Button variant="secondary" icon="manual" label={words.lookUp} onPress={lookUpPressure} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.gap },
  axles: { justifyContent: 'space-between', paddingBottom: space.xs },
  car: { alignItems: 'center', justifyContent: 'center' },
  tire: { flex: 1 },
  left: { alignItems: 'flex-end' },
  right: { alignItems: 'flex-start' },
  toRight: { textAlign: 'right' },
  unit: { fontWeight: '600', letterSpacing: 0 },
});
