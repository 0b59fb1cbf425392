import { Children, Fragment, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, space, type Tone } from '@/constants/theme';
import { themedStyles, useColors } from '@/hooks/useTheme';

import { Touchable } from './Touchable';

interface Props extends Pick<ViewProps, 'style' | 'children' | 'aria-label' | 'testID'> {
  onPress?: () => void;
}

export function Card({ onPress, style, ...props }: Props) {
  const styles = useStyles();
  if (onPress) return <Touchable onPress={onPress} style={[styles.card, style]} {...props} />;
  return <View role={props['aria-label'] ? 'group' : undefined} style={[styles.card, style]} {...props} />;
}

/** A screen's main card, with a shadow. */
export function HeroCard({ tone = 'accent', style, ...props }: Props & { tone?: Tone }) {
  const styles = useStyles();
  const { fill } = useColors()[tone];
  const glow = { borderColor: `${fill}59`, boxShadow: `0 6px 24px -6px ${fill}66` };
  return <Card style={[styles.hero, glow, style]} {...props} />;
}

/** One card of rows, with a hairline between them. */
export function RowsCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.rows}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as { key?: string }).key ?? index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: radius.card,
    padding: space.md,
    gap: space.gap,
  },
  hero: { padding: 20 },
  rows: { paddingVertical: space.xs, gap: 0 },
  divider: { height: 1, backgroundColor: colors.hairline },
}));
