import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

export function FadeIn({ children }: { children: ReactNode }) {
  return <View style={[StyleSheet.absoluteFill, styles.fade]}>{children}</View>;
}

const styles = StyleSheet.create({
  fade: { animationKeyframes: { from: { opacity: 0 } }, animationDuration: '150ms' } as ViewStyle,
});
