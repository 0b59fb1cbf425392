import { type Href, router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Takes the place of a screen whose record is gone, and closes it as soon as it is in view. */
export function FallBack({ to }: { to: Href }) {
  useFocusEffect(useCallback(() => router.dismissTo(to), [to]));
  return null;
}
