/** Browsers announce `role="alert"` and `role="status"` themselves. */
export function announce(): void {}

export function trackPress(): void {}

/** Leaves the focus alone if it is already in the same dialog, as on a field with `autoFocus`. */
export function moveFocusTo(element: HTMLElement | null): void {
  if (!element || element.closest('[role="dialog"]')?.contains(document.activeElement)) return;
  element.tabIndex = -1;
  element.style.outline = 'none';
  element.focus({ preventScroll: true });
}

export function saveFocus(): () => void {
  const opener = document.activeElement as HTMLElement | null;
  return () => {
    if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
  };
}

/** Listens for Escape. */
export function onDismissKey(listener: () => void): () => void {
  const onKeyDown = ({ key, repeat, isComposing }: KeyboardEvent) => {
    if (key === 'Escape' && !repeat && !isComposing) listener();
  };
  // Text inputs stop key events from bubbling.
  document.addEventListener('keydown', onKeyDown, true);
  return () => document.removeEventListener('keydown', onKeyDown, true);
}
