import type { ManualPage, ManualPlace } from '@warranty-garage/domain';
import { mergePlaces, placeChange } from '@warranty-garage/domain/manuals/places';
import { createStore } from 'zustand';

import { perAccount } from './session/per-account';
import type { JsonStorage } from './storage/json-storage';

const KEY = 'unsent-manual-places';
const LEGACY_KEY = /^manual-(bookmarks|recent)\//;

/** 0.1.0 kept each asset's lists on the phone, newest first. They are dated 1970, so that any later change wins. */
async function readLegacyPlaces(storage: JsonStorage): Promise<ManualPlace[]> {
  const places: ManualPlace[] = [];
  for (const key of (await storage.keys()).filter((each) => LEGACY_KEY.test(each))) {
    const state = key.startsWith('manual-recent') ? 'position' : 'bookmarked';
    const pages = (await storage.read<ManualPage[]>(key)) ?? [];
    places.push(...pages.map((page, at) => placeChange([], page, state, pages.length - at)));
  }
  return places;
}

/** The bookmarks and positions that were changed on this phone, until the server has them. */
export const unsentPlacesOf = perAccount(({ storage }) => {
  const store = createStore<ManualPlace[]>(() => []);
  const write = () => (store.getState().length > 0 ? storage.write(KEY, store.getState()) : storage.remove(KEY));

  async function load(): Promise<void> {
    const [stored, legacy] = await Promise.all([storage.read<ManualPlace[]>(KEY), readLegacyPlaces(storage)]);
    store.setState(mergePlaces(store.getState(), stored ?? [], legacy), true);
    if (legacy.length === 0) return;
    await write();
    await storage.clear((key) => LEGACY_KEY.test(key));
  }
  const loaded = load().catch(() => undefined);

  function replace(places: ManualPlace[]): void {
    store.setState(places, true);
    // On a full disk they last for as long as the app is open.
    loaded.then(write).catch(() => undefined);
  }

  return {
    store,
    loaded,
    add: (change: ManualPlace) => replace(mergePlaces(store.getState(), [change])),
    acknowledge: (sent: ManualPlace[]) => replace(store.getState().filter((change) => !sent.includes(change))),
  };
});
