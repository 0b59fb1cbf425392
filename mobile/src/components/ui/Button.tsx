import { ActivityIndicator, StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { type Colors, radius, space, TOUCH_TARGET } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { type TextTone, inkColor, Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { ink: 'onButton', ground: (colors) => colors.button },
  secondary: { ink: 'accent', ground: (colors) => colors.accent.tint },
  plain: { ink: 'accent', ground: () => 'transparent' },
  danger: { ink: 'bad', ground: (colors) => colors.bad.tint },
  plainDanger: { ink: 'bad', ground: () => 'transparent' },
  destructive: { ink: 'onButton', ground: (colors) => colors.dangerButton },
} satisfies Record<string, { ink: TextTone; ground: (colors: Colors) => string }>;

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  busy?: boolean;
  /** As wide as its label, for use inside a card or a row. */
  compact?: boolean;
}

export function Button({ label, onPress, variant = 'primary', icon, busy, compact, style, ...props }: ButtonProps) {
  const colors = useColors();
  const { ink, ground } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={busy}
      onPress={() => busy || onPress()}
      style={[styles.button, compact && styles.compact, { backgroundColor: ground(colors) }, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={inkColor(colors, ink)} />
      ) : (
        icon && <Icon name={icon} tone={ink} size={compact ? 18 : 20} />
      )}
      <Text variant={compact ? 'label' : 'strong'} tone={ink} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: TOUCH_TARGET, alignSelf: 'flex-start', maxWidth: '100%', gap: 6, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
});
