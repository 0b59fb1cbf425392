import { AccessibilityInfo, BackHandler, type HostInstance, Keyboard } from 'react-native';

/** A screen reader ignores a focus request for a view that it has not seen laid out. */
const FOCUS_DELAY_MS = 150;

let lastPressed: HostInstance | null = null;

/** Reads a message aloud after whatever is being read. On phones, `role="alert"` and `role="status"` don't. */
export const announce = (message: string): void =>
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });

/** Moves the screen reader's focus. */
export function moveFocusTo(view: HostInstance | null): void {
  setTimeout(() => {
    const isUnmounted = !view || (view as { isConnected?: boolean }).isConnected === false;
    if (!isUnmounted) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  }, FOCUS_DELAY_MS);
}

/** Phones don't tell which view has the screen reader's focus, so the last one pressed stands for it. */
export function trackPress(view: HostInstance | null): void {
  lastPressed = view;
}

/** Call as a dialog opens. Returns the function that restores focus once it has closed. */
export function saveFocus(): () => void {
  const opener = lastPressed;
  Keyboard.dismiss();
  return () => moveFocusTo(opener);
}

/** Listens for Android's Back. Returns the function that stops listening. */
export function onDismissKey(listener: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
