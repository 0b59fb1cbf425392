import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn as fadeIn } from 'react-native-reanimated';

/** Fills its parent, and fades in when it mounts. */
export function FadeIn({ children }: { children: ReactNode }) {
  return (
    <Animated.View entering={fadeIn.duration(150)} style={StyleSheet.absoluteFill}>
      {children}
    </Animated.View>
  );
}
