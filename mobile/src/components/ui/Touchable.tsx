import { useRef } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type View, type ViewStyle } from 'react-native';

import { TOUCH_TARGET } from '@/constants/theme';
import { trackPress } from '@/services/device/accessibility';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, onPress, ...props }: TouchableProps) {
  const ref = useRef<View>(null);
  return (
    <Pressable
      ref={ref}
      role="button"
      onPress={(event) => {
        trackPress(ref.current);
        onPress?.(event);
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
