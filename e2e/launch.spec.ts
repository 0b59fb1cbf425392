import type { Page } from '@playwright/test';

import { addAsset } from '../server/test/owners';
import { button } from './support/actions';
import { openTab } from './support/phone';
import { expect, test } from './support/test';

test.use({ serviceWorkers: 'block' });

const NICKNAME = '<img src=x> & Co';

const picture = (page: Page) => page.locator('#launch-picture');

async function pictureTaken(page: Page, ownerId: string) {
  const key = `account/${ownerId}/launch-picture`;
  await page.waitForFunction((key) => localStorage.getItem(key), key);
}

/** Loads the page, and holds the app's own script back. */
async function beginLaunch(page: Page, path = '/') {
  await page.route('**/entry-*.js', (route) => route.abort(), { times: 1 });
  await page.goto(path);
}

test('a relaunch shows the Garage as it was, until the app takes over', async ({ page, owner }) => {
  await addAsset(owner, { nickname: NICKNAME });
  await page.goto('/glovebox');
  await expect(button(page, 'Add document')).toBeVisible();
  await openTab(page, 'Garage');
  await pictureTaken(page, owner.id);
  const card = await page.getByTestId('asset-card').boundingBox();

  await beginLaunch(page);
  await expect(picture(page)).toContainText(NICKNAME);
  await expect(picture(page)).not.toContainText('Add document');
  expect(await page.getByTestId('asset-card').boundingBox()).toEqual(card);

  await page.reload();
  await expect(button(page, 'Profile')).toBeVisible();
  await expect(picture(page)).toHaveCount(0);
});

test('the picture is not shown for a link, in another theme, or after signing out', async ({ page, owner }) => {
  await addAsset(owner);
  await page.goto('/');
  await pictureTaken(page, owner.id);
  await beginLaunch(page, '/warranty');
  await expect(picture(page)).toBeEmpty();
  await page.emulateMedia({ colorScheme: 'dark' });
  await beginLaunch(page);
  await expect(picture(page)).toBeEmpty();

  await page.emulateMedia({ colorScheme: 'light' });
  await page.goto('/profile');
  await button(page, 'Sign out').click();
  await expect(button(page, 'Create account')).toBeVisible();
  await beginLaunch(page);
  await expect(picture(page)).toBeEmpty();
});
