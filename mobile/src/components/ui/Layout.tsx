import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/constants/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: keyof typeof alignments;
  /** Takes the room that its siblings leave, and lets its text wrap. */
  grow?: boolean;
}

export function Column({ gap = 'sm', align, grow, style, ...props }: Props) {
  return <View style={[gaps[gap], align && alignments[align], grow && styles.grow, style]} {...props} />;
}

export function Row({ between, wrap, style, ...props }: Props & { between?: boolean; wrap?: boolean }) {
  return (
    <Column align="center" style={[styles.row, between && styles.between, wrap && styles.wrap, style]} {...props} />
  );
}

// In a browser a StyleSheet entry is a precompiled class, while an inline style is resolved at each render.
const gaps = StyleSheet.create(Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])));

const alignments = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  center: { alignItems: 'center' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  between: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
});
