import { takeLaunchPicture } from '@/services/device/launch-picture';
import type { JsonStorage } from './json-storage';

/** `index.html` reads this entry too. */
const KEY = 'launch-picture';

export async function saveLaunchPicture(storage: JsonStorage): Promise<void> {
  const picture = takeLaunchPicture();
  if (picture) await storage.write(KEY, picture);
}

export const forgetLaunchPicture = (storage: JsonStorage): Promise<void> => storage.remove(KEY);
