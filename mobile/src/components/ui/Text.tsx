import type { Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type Colors, TONES, typeScale } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

const INKS = [...TONES, 'text', 'muted', 'onButton'] as const;
export type TextTone = (typeof INKS)[number];

export const inkColor = (colors: Colors, ink: TextTone): string =>
  ink === 'text' || ink === 'muted' || ink === 'onButton' ? colors[ink] : colors[ink].text;

export interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: keyof typeof typeScale;
  /** Captions are muted unless told otherwise. */
  tone?: TextTone;
  center?: boolean;
}

/** Large type is already easy to read, and would leave the screen at the largest text sizes. */
const MAX_SCALE: Partial<Record<keyof typeof typeScale, number>> = { hero: 1.2, display: 1.3, title: 1.5 };

export function Text({ variant = 'body', tone, center, style, ...props }: TextProps) {
  const ink = useInks()[tone ?? (variant === 'caption' ? 'muted' : 'text')];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE[variant] ?? 2}
      style={[styles[variant], ink, center && styles.center, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...typeScale, center: { textAlign: 'center' } });

const useInks = themedStyles((colors) =>
  Object.fromEntries(INKS.map((ink) => [ink, { color: inkColor(colors, ink) }])),
);
