import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';

import { palettes, radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const SHOWN_MS = { good: 3000, bad: 6000 };
/** Clears the tab bar and a button above it. */
const LIFT = 144;

const toast = createStore<{ message: string; tone: 'good' | 'bad' } | null>(() => null);

/** Reports an action's result for a moment, on whichever screen comes next. */
export const showToast = (message: string, tone: 'good' | 'bad' = 'good'): void => toast.setState({ message, tone });

export function ToastHost() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const shown = useStore(toast);

  useEffect(() => {
    if (!shown) return;
    AccessibilityInfo.announceForAccessibility(shown.message);
    const timer = setTimeout(() => toast.setState(null), SHOWN_MS[shown.tone]);
    return () => clearTimeout(timer);
  }, [shown]);
  useEffect(() => () => toast.setState(null), []);

  return (
    <View role="status" style={[styles.host, { bottom: bottom + LIFT }]}>
      {shown && (
        <Row style={styles.toast}>
          <Icon filled name={shown.tone === 'good' ? 'good' : 'error'} color={palettes.dark[shown.tone].text} />
          <Text variant="label" tone="onButton" style={styles.message}>
            {shown.message}
          </Text>
        </Row>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  host: { position: 'absolute', left: space.md, right: space.md, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.gap,
    borderRadius: radius.card,
    backgroundColor: palettes.dark.track,
    boxShadow: `0 8px 24px -8px ${colors.scrim}`,
  },
  message: { flexShrink: 1 },
}));
