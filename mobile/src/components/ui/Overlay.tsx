import { useNavigation } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useId, useLayoutEffect, useRef } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  type Text as NativeText,
  View,
  type ViewProps,
} from 'react-native';
import { createStore, useStore } from 'zustand';

import { useColors } from '@/hooks/useTheme';
import { moveFocusTo, onDismissKey, saveFocus } from '@/services/device/accessibility';

import { Text, type TextProps } from './Text';

interface OverlayProps {
  /** The dialog's accessible name. */
  label: string;
  /** Called on Escape, Android's Back, VoiceOver's escape gesture, and when its screen is left. */
  onClose: () => void;
  children: ReactNode;
}

interface Layer extends OverlayProps {
  id: string;
  restoreFocus: () => void;
}

/** The open overlays, bottom first. */
const layers = createStore<Layer[]>(() => []);

function upsertLayer(id: string, props: OverlayProps): void {
  const open = layers.getState();
  const next = open.some((layer) => layer.id === id)
    ? open.map((layer) => (layer.id === id ? { ...layer, ...props } : layer))
    : [...open, { ...props, id, restoreFocus: saveFocus() }];
  layers.setState(next, true);
}

/**
 * A modal dialog over the whole app, shown while mounted. It replaces React Native's `Modal`, which on iOS can stay
 * behind, invisible and taking every touch, if it closes under a share sheet or picker (react-native#54856).
 *
 * `OverlayHost` renders the children, so they get its contexts and not their screen's. They get new props one commit
 * late, which moves a text input's cursor: keep an input's state in a component inside the overlay.
 */
export function Overlay(props: OverlayProps) {
  const id = useId();
  const navigation = useNavigation();
  const close = useEffectEvent(props.onClose);
  useLayoutEffect(() => upsertLayer(id, props));
  useLayoutEffect(() => () => layers.setState((open) => open.filter((layer) => layer.id !== id), true), [id]);
  useEffect(() => navigation.addListener('blur', () => close()), [navigation]);
  return null;
}

/** Takes whatever lies under the top overlay away from screen readers and the keyboard. */
const coveredProps = (covered: boolean): ViewProps =>
  // If the view could be flattened, covering it would move all its native children to a new parent.
  Platform.OS === 'web' ? ({ inert: covered } as ViewProps) : { 'aria-hidden': covered, collapsable: false };

function Dialog({ label, onClose, restoreFocus, covered, children }: Layer & { covered: boolean }) {
  const close = useEffectEvent(onClose);
  useEffect(() => (covered ? undefined : onDismissKey(() => close())), [covered]);
  useEffect(() => restoreFocus, [restoreFocus]);
  return (
    <View
      role="dialog"
      aria-modal={!covered}
      aria-label={Platform.OS === 'web' ? label : undefined}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
      {...coveredProps(covered)}
    >
      {children}
    </View>
  );
}

/** Draws the open overlays above its children. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const open = useStore(layers);
  return (
    <View style={styles.fill}>
      <View style={styles.fill} {...coveredProps(open.length > 0)}>
        {children}
      </View>
      {open.map((layer) => (
        <Dialog key={layer.id} {...layer} covered={layer !== open.at(-1)} />
      ))}
    </View>
  );
}

/** An overlay's heading. It takes the focus when it mounts. */
export function OverlayTitle(props: TextProps) {
  const ref = useRef<NativeText>(null);
  useEffect(() => moveFocusTo(ref.current), []);
  return <Text ref={ref} variant="heading" role="heading" aria-level={2} {...props} />;
}

/** Dims the screen behind its children, and keeps them above the keyboard. */
export function Backdrop({
  onPress,
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'> & { onPress: () => void }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { backgroundColor: useColors().scrim }, style]}>
      <View
        aria-hidden
        testID="backdrop"
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onPress()}
      />
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, backdrop: { flex: 1, alignItems: 'center' } });
