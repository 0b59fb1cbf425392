import type { Page } from '@playwright/test';

/** All that the app stored in a browser. A Blob is written as `{dataUrl}`. */
export interface Profile {
  localStorage: Record<string, string>;
  databases: { name: string; store: string; entries: [string, any][] }[];
}

export const readProfile = (page: Page): Promise<Profile> =>
  page.evaluate(async () => {
    const [result] = [
      (request: any, event = 'onsuccess') => new Promise<any>((done) => (request[event] = () => done(request.result))),
    ];
    const databases = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name));
      const [store] = database.objectStoreNames;
      const entries = [];
      for (const key of await result(database.transaction(store).objectStore(store).getAllKeys())) {
        const value = await result(database.transaction(store).objectStore(store).get(key));
        const reader = new FileReader();
        if (value instanceof Blob) reader.readAsDataURL(value);
        entries.push([key, value instanceof Blob ? { dataUrl: await result(reader, 'onload') } : value]);
      }
      databases.push({ name, store, entries });
    }
    return { localStorage: { ...localStorage }, databases };
  });

export async function writeProfile(page: Page, profile: Profile): Promise<void> {
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.evaluate(async ({ localStorage: items, databases }) => {
    Object.assign(localStorage, items);
    for (const { name, store, entries } of databases) {
      for (const entry of entries) if (entry[1].dataUrl) entry[1] = await (await fetch(entry[1].dataUrl)).blob();
      const opening = indexedDB.open(name);
      opening.onupgradeneeded = () => {
        const created = opening.result.createObjectStore(store);
        for (const [key, value] of entries) created.put(value, key);
      };
      await new Promise((done) => (opening.onsuccess = done));
    }
  }, profile);
}
