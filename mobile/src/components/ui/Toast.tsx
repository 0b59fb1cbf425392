import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';

import { palettes, radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { announce } from '@/services/device/accessibility';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SHOWN_MS = { good: 3000, accent: 6000, bad: 6000, withAction: 10_000 };
const ICONS = { good: 'good', accent: 'info', bad: 'error' } as const;
/** Clears the tab bar and a button above it. */
const LIFT = 144;

export interface ToastAction {
  label: string;
  onPress: () => unknown;
}

interface Toast {
  message: string;
  tone: keyof typeof ICONS;
  action?: ToastAction;
}

const toast = createStore<Toast | null>(() => null);

/** Says whether it was still showing. */
function dismiss(shown: Toast): boolean {
  const isShowing = toast.getState() === shown;
  if (isShowing) toast.setState(null, true);
  return isShowing;
}

/** Reports a result for a moment, on whichever screen comes next. The action, such as Undo, runs at most once. */
export function showToast(message: string, tone: Toast['tone'] = 'good', action?: ToastAction): void {
  toast.setState({ message, tone, action }, true);
}

/** Hides the toast if it has an action. Call it when that action no longer applies. */
export function dismissActionToast(): void {
  if (toast.getState()?.action) toast.setState(null, true);
}

export function ToastHost() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const shown = useStore(toast);

  useEffect(() => {
    if (!shown) return;
    announce(shown.message);
    const timer = setTimeout(() => dismiss(shown), SHOWN_MS[shown.action ? 'withAction' : shown.tone]);
    return () => clearTimeout(timer);
  }, [shown]);
  useEffect(() => () => toast.setState(null), []);

  return (
    <View role="status" style={[styles.host, shown?.action && styles.interactive, { bottom: bottom + LIFT }]}>
      {shown && (
        <Row style={styles.toast}>
          <Icon filled name={ICONS[shown.tone]} color={palettes.dark[shown.tone].text} />
          <Text variant="label" tone="onButton" style={styles.message}>
            {shown.message}
          </Text>
          {shown.action && (
            <Touchable onPress={() => dismiss(shown) && shown.action?.onPress()} style={styles.action}>
              <Text variant="strong" tone="onButton" style={styles.actionLabel}>
                {shown.action.label}
              </Text>
            </Touchable>
          )}
        </Row>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  host: { position: 'absolute', left: space.md, right: space.md, alignItems: 'center', pointerEvents: 'none' },
  interactive: { pointerEvents: 'box-none' },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.gap,
    borderRadius: radius.card,
    backgroundColor: palettes.dark.track,
    boxShadow: `0 8px 24px -8px ${colors.scrim}`,
  },
  message: { flexShrink: 1 },
  action: { justifyContent: 'center', marginVertical: -space.gap, marginRight: -space.sm, paddingHorizontal: space.sm },
  actionLabel: { textDecorationLine: 'underline' },
}));
