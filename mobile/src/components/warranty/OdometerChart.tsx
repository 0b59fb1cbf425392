import { type Day, daysBetween, type OdometerPoint } from '@warranty-garage/domain';
import { type Pace, projectedKm } from '@warranty-garage/domain/warranty/forecast';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useColors } from '@/hooks/useTheme';
import { t } from '@/i18n';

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

const HEIGHT = 190;
/** Room above the highest limit for its label, and at the edges for dots. */
const TOP = 28;
const EDGE = 6;

/** Each coverage is a box: the odometer leaves it through the top (distance) or the side (time). */
export function OdometerChart({ inServiceDate, history, last, pace, limits }: Props) {
  const format = useFormat();
  const colors = useColors();
  const [width, setWidth] = useState(0);

  const lastDay = limits.reduce((latest, { endDate }) => (endDate > latest ? endDate : latest), last.day);
  const topKm = Math.max(...limits.map(({ distanceKm }) => distanceKm));
  const x = (day: Day) =>
    EDGE + ((width - 2 * EDGE) * daysBetween(inServiceDate, day)) / daysBetween(inServiceDate, lastDay);
  const y = (km: number) => TOP + (HEIGHT - TOP - EDGE) * (1 - km / topKm);
  const at = (day: Day, km: number) => `${x(day)},${y(km)}`;

  const readings = history.filter(({ day }) => day >= inServiceDate).map(({ day, odometerKm }) => at(day, odometerKm));
  const driven = [at(inServiceDate, 0), ...readings].join(' ');
  const highest = limits.find(({ distanceKm }) => distanceKm === topKm);
  const projectedTo = highest?.reachedOn ?? lastDay;
  const labels = limits.map(({ name, distanceKm }) => t.warranty.forecast.limit(name, format.distance(distanceKm)));
  const stroke = {
    stroke: colors.accent.fill,
    strokeWidth: 2.5,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  return (
    <View
      accessible
      role="img"
      aria-label={t.warranty.forecast.chart(format.distance(last.odometerKm), labels.join(', '))}
    >
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            <Line x1={EDGE} y1={y(0)} x2={width - EDGE} y2={y(0)} stroke={colors.track} />
            {limits.map(({ name, distanceKm, endDate }) => (
              <Polyline
                key={name}
                points={`${at(inServiceDate, distanceKm)} ${at(endDate, distanceKm)} ${at(endDate, 0)}`}
                fill="none"
                stroke={colors.outline}
              />
            ))}
            <Polygon points={`${driven} ${at(last.day, 0)}`} fill={colors.accent.tint} />
            <Polyline points={driven} fill="none" {...stroke} />
            {pace && (
              <Polyline
                points={`${at(last.day, last.odometerKm)} ${at(projectedTo, projectedKm(pace, projectedTo))}`}
                strokeDasharray="2 6"
                {...stroke}
              />
            )}
            {limits.map(
              ({ name, distanceKm, reachedOn }) =>
                reachedOn && (
                  <Circle
                    key={name}
                    cx={x(reachedOn)}
                    cy={y(distanceKm)}
                    r={4.5}
                    fill={colors.card}
                    stroke={colors.warning.fill}
                    strokeWidth={2.5}
                  />
                ),
            )}
            <Circle cx={x(last.day)} cy={y(last.odometerKm)} r={5} fill={colors.accent.fill} />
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
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
  label: { position: 'absolute', left: EDGE, right: EDGE },
});
