import { type Day, daysBetween, type OdometerPoint } from '@warranty-garage/domain';
import { type Pace, projectedKm } from '@warranty-garage/domain/warranty/forecast';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Polygon, Polyline } from 'react-native-svg';

import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useColors } from '@/hooks/useTheme';
import { t } from '@/i18n';
import { distanceLimit } from '@/lib/coverage-text';

export interface ChartLimit {
  name: string;
  distanceKm: number;
  endDate: Day;
  /** The day on which the pace reaches the distance, if that comes first. */
  reachedOn: Day | null;
}

interface Props {
  inServiceDate: Day;
  history: OdometerPoint[];
  last: OdometerPoint;
  pace: Pace | null;
  limits: ChartLimit[];
}

const words = t.warranty.forecast;

const HEIGHT = 190;
/** Room above the highest limit for its label, and at the edges for dots. */
const TOP = 28;
const EDGE = 6;
/** More would not show at a phone's width. */
const MOST_POINTS = 120;

function Key({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Row gap="xs">
      <Svg width={20} height={12}>
        {children}
      </Svg>
      <Text variant="caption">{label}</Text>
    </Row>
  );
}

/** Each coverage is a box: the odometer leaves it through the top (distance) or the side (time). */
export function OdometerChart({ inServiceDate, history, last, pace, limits }: Props) {
  const format = useFormat();
  const colors = useColors();
  const [width, setWidth] = useState(0);

  const lastDay = limits.reduce((latest, { endDate }) => (endDate > latest ? endDate : latest), last.day);
  const days = daysBetween(inServiceDate, lastDay);
  const topKm = Math.max(...limits.map(({ distanceKm }) => distanceKm));
  const x = (day: Day) => EDGE + ((width - 2 * EDGE) * daysBetween(inServiceDate, day)) / days;
  const y = (km: number) => TOP + (HEIGHT - TOP - EDGE) * (1 - km / topKm);
  const at = (day: Day, km: number) => `${x(day)},${y(km)}`;

  const step = Math.ceil(history.length / MOST_POINTS);
  const readings = history.filter(
    (point, index) => point.day >= inServiceDate && (index % step === 0 || point === last),
  );
  const driven = [at(inServiceDate, 0), ...readings.map(({ day, odometerKm }) => at(day, odometerKm))].join(' ');
  const highest = limits.find(({ distanceKm }) => distanceKm === topKm);
  const projectedTo = highest?.reachedOn ?? highest?.endDate ?? lastDay;
  const labels = limits.map(({ name, distanceKm }) => words.limit(name, distanceLimit(distanceKm, format)));

  const solid = {
    stroke: colors.accent.fill,
    strokeWidth: 2.5,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    fill: 'none',
  } as const;
  const dotted = { ...solid, strokeDasharray: '2 6' };
  const ring = { r: 4.5, fill: colors.card, stroke: colors.warning.fill, strokeWidth: 2.5 };
  const box = { fill: colors.accent.fill, fillOpacity: 0.07, stroke: colors.outline };

  return (
    <View accessible role="img" aria-label={words.chart(format.distance(last.odometerKm), labels.join(', '))}>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            {limits.map(({ name, distanceKm, endDate }) => (
              <Path key={name} d={`M${EDGE} ${y(0)}V${y(distanceKm)}H${x(endDate)}V${y(0)}Z`} {...box} />
            ))}
            <Polygon points={`${driven} ${at(last.day, 0)}`} fill={colors.accent.fill} fillOpacity={0.25} />
            <Polyline points={driven} {...solid} />
            {pace && (
              <Polyline
                points={`${at(last.day, last.odometerKm)} ${at(projectedTo, projectedKm(pace, projectedTo))}`}
                {...dotted}
              />
            )}
            <Circle cx={x(last.day)} cy={y(last.odometerKm)} r={5} fill={colors.accent.fill} />
            {limits.map(
              ({ name, distanceKm, reachedOn }) =>
                reachedOn && <Circle key={name} cx={x(reachedOn)} cy={y(distanceKm)} {...ring} />,
            )}
          </Svg>
        )}
        {limits.map(({ name, distanceKm }, index) => (
          <Text
            key={name}
            variant="chip"
            tone="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={[styles.label, { bottom: HEIGHT - y(distanceKm) + space.xs }]}
          >
            {labels[index]}
          </Text>
        ))}
      </View>
      <Row between>
        <Text variant="caption">{format.month(inServiceDate)}</Text>
        <Text variant="caption">{format.month(lastDay)}</Text>
      </Row>
      <Row wrap style={styles.legend}>
        <Key label={words.legend.driven}>
          <Path d="M2 6H18" {...solid} />
        </Key>
        {pace && (
          <Key label={words.legend.estimate}>
            <Path d="M1.5 6H19" {...dotted} />
          </Key>
        )}
        {limits.some(({ reachedOn }) => reachedOn) && (
          <Key label={words.legend.reached}>
            <Circle cx={12} cy={6} {...ring} />
          </Key>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
  label: { position: 'absolute', left: 2 * EDGE, right: EDGE },
  legend: { justifyContent: 'center', columnGap: space.gap, rowGap: 0, marginTop: space.sm },
});
