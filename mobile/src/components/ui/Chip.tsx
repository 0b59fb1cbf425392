import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radius, space, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';

export function Chip({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const backgroundColor = useColors()[tone].tint;
  return (
    <View style={styles.slot}>
      <View style={[styles.chip, { backgroundColor }]}>
        {icon && <Icon name={icon} tone={tone} size={13} filled />}
        <Text variant="chip" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill as wide as its label, in a column as in a row.
  slot: { flexDirection: 'row', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
