import { TIRE_POSITIONS, type TirePosition } from '@warranty-garage/domain';
import Svg, { G, Path, Rect } from 'react-native-svg';

import type { Tone } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

const [WIDTH, HEIGHT] = [100, 180];
export const CAR_ASPECT = WIDTH / HEIGHT;

const WHEELS: Record<TirePosition, { x: number; y: number }> = {
  fl: { x: 5, y: 26 },
  fr: { x: 83, y: 26 },
  rl: { x: 5, y: 124 },
  rr: { x: 83, y: 124 },
};

const BODY =
  'M50 3c-17 0-29 4-33 14-3 8-4 20-4 34v88c0 12 1 22 5 29 4 6 16 9 32 9s28-3 32-9c4-7 5-17 5-29V51c0-14-1-26-4-34C79 7 67 3 50 3Z';
const GLASS = [
  'M22 57c7-7 17-10 28-10s21 3 28 10l-6 19c-7-3-14-4-22-4s-15 1-22 4Z',
  'M29 133c6 2 13 3 21 3s15-1 21-3l4 16c-7 5-15 7-25 7s-18-2-25-7Z',
  'M19 67l5 15v46l-5 12Z',
  'M81 67l-5 15v46l5 12Z',
].join('');
const MIRRORS = 'M13 64l-8 3v5l8-2ZM87 64l8 3v5l-8-2Z';
const HOOD = 'M33 18c-2 8-3 16-3 24M67 18c2 8 3 16 3 24';
const LAMPS = 'M21 21c2-6 7-10 14-11M79 21c-2-6-7-10-14-11';

/** A car from above, nose up. Decorative: the figures beside it say the same. */
export function CarOutline({ height, toneOf }: { height: number; toneOf: (tire: TirePosition) => Tone }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={height * CAR_ASPECT} height={height} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      {TIRE_POSITIONS.map((tire) => (
        <Rect key={tire} {...WHEELS[tire]} width={12} height={30} rx={5} fill={colors[toneOf(tire)].fill} />
      ))}
      <G stroke={colors.outline} strokeWidth={1.5} strokeLinejoin="round" strokeLinecap="round" fill={colors.page}>
        <Path d={MIRRORS} />
        <Path d={BODY} />
        <Path d={GLASS} fill={colors.accent.fill} fillOpacity={0.28} stroke="none" />
        <Path d={HOOD} fill="none" stroke={colors.track} />
        <Path d={LAMPS} fill="none" stroke={colors.accent.fill} strokeWidth={2.5} />
      </G>
    </Svg>
  );
}
