import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

import { Icon } from './Icon';

/** An icon on a tinted, rounded square. */
export function IconTile({ name, tone = 'accent', size = 44 }: { name: IconName; tone?: Tone; size?: number }) {
  const backgroundColor = useColors()[tone].tint;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor }]}>
      <Icon name={name} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
