import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { space } from '@/constants/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  /** Takes the room that its siblings leave, and lets its text wrap. */
  grow?: boolean;
}

export function Column({ gap = 'sm', align, grow, style, ...props }: Props) {
  const layout = { gap: gap === 'none' ? 0 : space[gap], alignItems: align };
  return <View style={[layout, grow && styles.grow, style]} {...props} />;
}

export function Row({ between, wrap, style, ...props }: Props & { between?: boolean; wrap?: boolean }) {
  return (
    <Column align="center" style={[styles.row, between && styles.between, wrap && styles.wrap, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  between: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
});
