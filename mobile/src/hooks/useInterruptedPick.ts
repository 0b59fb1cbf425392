import { MINUTE_MS } from '@warranty-garage/domain';
import { router, useIsFocused, usePathname, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { createStore, useStore } from 'zustand';

import { useAccount } from '@/context/AccountProvider';
import { takePendingPhotos } from '@/services/device/pending-photos';
import type { ChosenFile } from '@/services/device/picked-file';
import type { FileSource } from '@/services/device/pickers';

const OPEN_PICK = 'open-pick';
/** After this long, a launch is a new visit and no longer the return from a picker. */
const RESUME_WITHIN_MS = 30 * MINUTE_MS;

/** Stored while a system picker is open, because Android may end the app behind it. */
interface OpenPick {
  source: FileSource;
  href: string;
  pathname: string;
  openedAt: number;
}

/** Recovered photos by the pathname of the screen that asked for them, until it takes them. */
const recovered = createStore<Record<string, ChosenFile[] | undefined>>(() => ({}));

/** At launch, reopens the screen whose picker was interrupted. `onLost` runs if no photo came back for it. */
export function useResumeInterruptedPick(onLost: () => void): void {
  const { storage } = useAccount();
  const reportLost = useEffectEvent(onLost);

  useEffect(() => {
    async function resume() {
      const pick = await storage.read<OpenPick>(OPEN_PICK);
      if (!pick) return;
      await storage.remove(OPEN_PICK);
      const photos = await takePendingPhotos(pick.source).catch(() => []);
      if (photos.length > 0) recovered.setState({ [pick.pathname]: photos });
      else if (Date.now() - pick.openedAt < RESUME_WITHIN_MS) reportLost();
      else return;
      router.navigate(pick.href);
    }
    if (Platform.OS === 'android') resume().catch(() => undefined);
  }, [storage]);
}

/** Hands this screen the photos recovered for it. Returns the function that records a pick for as long as it is open. */
export function useRecoverablePick(onRecovered: (photos: ChosenFile[]) => unknown) {
  const { storage } = useAccount();
  const href = useUnstableGlobalHref();
  const pathname = usePathname();
  const focused = useIsFocused();
  const photos = useStore(recovered, (byPathname) => byPathname[pathname]);
  const accept = useEffectEvent(onRecovered);

  useEffect(() => {
    if (!photos || !focused) return;
    recovered.setState({ [pathname]: undefined });
    accept(photos);
  }, [photos, focused, pathname]);

  return function track<Result>(source: FileSource, picking: Promise<Result>): Promise<Result> {
    if (Platform.OS !== 'android') return picking;
    const pick: OpenPick = { source, href, pathname, openedAt: Date.now() };
    Promise.allSettled([storage.write(OPEN_PICK, pick), picking])
      .then(() => storage.remove(OPEN_PICK))
      .catch(() => undefined);
    return picking;
  };
}
