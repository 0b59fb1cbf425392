import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useAccount } from '@/context/AccountProvider';
import { saveLaunchPicture } from '@/services/storage/launch-picture';

const SETTLED_MS = 500;

/** Pictures its screen whenever that has been drawn again and has settled. */
export function LaunchPicture() {
  const { storage } = useAccount();
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    const timer = setTimeout(() => void saveLaunchPicture(storage).catch(() => undefined), SETTLED_MS);
    return () => clearTimeout(timer);
  });
  return null;
}
