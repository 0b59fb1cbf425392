import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

import { Icon } from './Icon';

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
  /** A dark color to fill the square with, under a white icon. */
  solid?: string;
}

/** An icon on a tinted, rounded square. */
export function IconTile({ name, tone = 'accent', size = 44, solid }: Props) {
  const colors = useColors();
  const backgroundColor = solid ?? colors[tone].tint;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor }]}>
      <Icon name={name} tone={solid ? 'onButton' : tone} size={size / 2} filled={!!solid} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
