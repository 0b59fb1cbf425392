import { useRef, useState } from 'react';
import {
  ActivityIndicator,
  type GestureResponderEvent,
  type RefreshControlProps,
  StyleSheet,
  View,
} from 'react-native';

import { useColors } from '@/hooks/useTheme';
import { t } from '@/i18n';

const TRIGGER = 56;
const RESISTANCE = 0.5;

const fingerY = (event: GestureResponderEvent) => event.nativeEvent.touches[0]?.pageY ?? 0;

/** react-native-web's `RefreshControl` does nothing. Like it, this wraps the scroll view, which is its last child. */
export function PullToRefresh({ refreshing, onRefresh, style, children }: RefreshControlProps) {
  const { accent } = useColors();
  const startY = useRef<number | null>(null);
  const [pulled, setPulled] = useState(0);

  function start(event: GestureResponderEvent) {
    const frame = event.currentTarget as unknown as HTMLElement;
    const atTop = (frame.lastElementChild?.scrollTop ?? 0) <= 0;
    startY.current = atTop ? fingerY(event) : null;
  }

  function move(event: GestureResponderEvent) {
    if (startY.current === null) return;
    setPulled(Math.max(0, Math.min(TRIGGER, (fingerY(event) - startY.current) * RESISTANCE)));
  }

  function end() {
    if (pulled === TRIGGER && !refreshing) onRefresh?.();
    setPulled(0);
  }

  const height = refreshing ? TRIGGER : pulled;
  return (
    <View
      style={[styles.frame, style]}
      onTouchStart={start}
      onTouchMove={move}
      onTouchEnd={end}
      onTouchCancel={() => setPulled(0)}
    >
      {height > 0 && (
        <ActivityIndicator
          aria-label={t.common.refreshing}
          color={accent.fill}
          style={{ height, opacity: height / TRIGGER }}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
