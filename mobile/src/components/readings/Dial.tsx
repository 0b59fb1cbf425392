import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Tone } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

const [WIDTH, HEIGHT, STROKE] = [112, 88, 10];
const RADIUS = (WIDTH - STROKE) / 2;
const SWEEP = (240 * Math.PI) / 180;

function pointAt(fraction: number): string {
  const angle = (fraction - 0.5) * SWEEP;
  return `${WIDTH / 2 + RADIUS * Math.sin(angle)} ${WIDTH / 2 - RADIUS * Math.cos(angle)}`;
}

const arcTo = (fraction: number) =>
  `M${pointAt(0)}A${RADIUS} ${RADIUS} 0 ${fraction * SWEEP > Math.PI ? 1 : 0} 1 ${pointAt(fraction)}`;

/** An arc filled from 0 to 1, around its figure. */
export function Dial({ fraction, tone, children }: { fraction: number; tone: Tone; children: ReactNode }) {
  const colors = useColors();
  const line = { fill: 'none', strokeWidth: STROKE, strokeLinecap: 'round' } as const;
  return (
    <View>
      <Svg aria-hidden width={WIDTH} height={HEIGHT}>
        <Path d={arcTo(1)} stroke={colors.track} {...line} />
        {fraction > 0 && <Path d={arcTo(fraction)} stroke={colors[tone].fill} {...line} />}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.figure]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { alignItems: 'center', justifyContent: 'center', paddingTop: 22 } });
