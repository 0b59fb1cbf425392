import { expect, type Page } from '@playwright/test';

import { readProfile } from '../releases/profile';

export const offlineBanner = (page: Page) => page.getByText('You’re offline. Showing').filter({ visible: true });

/** Waits until the service worker holds the whole app. */
export async function appInstalled(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

/** Airplane mode. Open the app first. */
export async function goOffline(page: Page) {
  await appInstalled(page);
  await page.context().setOffline(true);
  await expect(offlineBanner(page)).toBeVisible();
}

export async function goOnline(page: Page) {
  await page.context().setOffline(false);
  await expect(offlineBanner(page)).toBeHidden();
}

/** Ends the app and starts it again with only what it had stored. */
export async function relaunch(page: Page, path = '/') {
  await page.goto('about:blank');
  await page.goto(path);
}

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** Drags a finger down from near the top of the screen's content. */
export async function pullToRefresh(page: Page, beforeRelease?: () => Promise<unknown>) {
  const input = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove', y: number) =>
    input.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x: 8, y }] });
  await touch('touchStart', 260);
  for (const y of [300, 360, 420, 480]) await touch('touchMove', y);
  await expect(page.getByRole('progressbar', { name: 'Refreshing' })).toHaveCSS('opacity', '1');
  await beforeRelease?.();
  await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await input.detach();
}

/** Waits until the browser's storage holds each of these texts. */
export const savedOnPhone = (page: Page, ...texts: string[]) =>
  expect(async () => {
    const stored = JSON.stringify(await readProfile(page));
    expect(texts.filter((text) => !stored.includes(text))).toEqual([]);
  }).toPass({ timeout: 60_000 });
