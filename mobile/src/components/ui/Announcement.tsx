import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { announce } from '@/services/device/accessibility';

/**
 * Has a phone's screen reader say `message` when it appears or changes on the screen in view.
 * For browsers, also give the visible text `role="alert"` or `role="status"`.
 */
export function Announcement({ message }: { message: string }) {
  const navigation = useNavigation();
  useEffect(() => {
    if (message && navigation.isFocused()) announce(message);
  }, [message, navigation]);
  return null;
}
