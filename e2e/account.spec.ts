import type { Page } from '@playwright/test';

import { expectAccessible } from './support/looks';
import { newCredentials } from './support/owner';
import { relaunch } from './support/phone';
import { expect, test } from './support/test';

async function signIn(page: Page, { email, password }: { email: string; password: string }) {
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

const selectedTab = (page: Page) => page.getByRole('tab', { selected: true });

test.describe('signed out', () => {
  test.use({ signedIn: false });

  test('a new account signs in through the hosted page, to an empty garage', async ({ page }) => {
    const { name, email, password } = newCredentials();
    await page.goto('/');
    await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
    await expectAccessible(page, 'welcome');
    await page.getByRole('button', { name: 'Create account' }).click();
    await page.getByLabel('Name').fill(name);
    await page.getByLabel('Email').fill(email);
    await page.getByLabel('Password').fill(password);
    await page.getByRole('button', { name: 'Create account' }).click();

    await expect(selectedTab(page)).toHaveText(/Garage/);
    await expectAccessible(page, 'empty-garage');
    await relaunch(page);
    await expect(selectedTab(page)).toHaveText(/Garage/);
  });

  test('a link survives sign-in', async ({ page, owner }) => {
    await page.goto('/manuals?q=tire');
    await signIn(page, owner.credentials);
    await expect(page).toHaveURL('/manuals?q=tire');
    await expect(selectedTab(page)).toHaveText(/Manuals/);
  });

  test('an unreachable server shows the error, and Retry carries on', async ({ page }) => {
    await page.goto('/welcome');
    await page.route('**/api/**', (route) => route.abort());
    await page.getByRole('button', { name: 'Sign in' }).click();
    await expect(page.getByRole('alert')).toContainText('Can’t reach the server');
    await expectAccessible(page, 'welcome-unreachable');
    await page.unrouteAll();
    await page.getByRole('button', { name: 'Retry' }).click();
    await expect(page).toHaveURL(/\/auth\/sign-in\?/);
  });
});
