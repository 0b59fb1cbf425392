import type { Page } from '@playwright/test';

import { button, doubleTapOnSlowNetwork, signIn } from './support/actions';
import { expectAccessible } from './support/accessibility';
import { newCredentials } from './support/owner';
import { relaunch } from './support/phone';
import { expect, test } from './support/test';

const selectedTab = (page: Page) => page.getByRole('tab', { selected: true });

test.describe('signed out', () => {
  test.use({ signedIn: false });

  test('acceptance check 1: a new account signs in through the hosted page, to an empty garage', async ({ page }) => {
    const { name, email, password } = newCredentials();
    await page.goto('/');
    await expect(page.getByText('Provided by Example Protection')).toBeVisible();
    await expectAccessible(page, 'welcome');
    await page.getByRole('button', { name: 'Create account' }).click();
    await page.getByLabel('Name').fill(name);
    await page.getByLabel('Email').fill(email);
    await page.getByLabel('Password').fill('short');
    await button(page, 'Create account').click();
    await expect(page.getByLabel('Password')).toHaveAccessibleDescription('Use at least 8 characters.');
    await expectAccessible(page, 'hosted-create-account');
    await page.getByLabel('Password').fill(password);
    await doubleTapOnSlowNetwork(page, 'Create account');

    await expect(selectedTab(page)).toHaveText(/Garage/);
    await expect(page.getByText('Add your first asset')).toBeVisible();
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

  test('a wrong password is refused, and the email stays', async ({ page, owner }) => {
    await page.goto('/');
    await signIn(page, { ...owner.credentials, password: 'not the password' });
    await expect(page.getByRole('alert')).toContainText('don’t match');
    await expect(page.getByLabel('Email')).toHaveValue(owner.credentials.email);
    await expectAccessible(page, 'hosted-sign-in');
  });

  test('over plain HTTP, Welcome says why a browser can’t sign in', async ({ page }) => {
    await page.addInitScript(() => Object.defineProperty(window, 'isSecureContext', { value: false }));
    await page.goto('/');
    await button(page, 'Sign in').click();
    await expect(page.getByRole('alert')).toContainText('only at an https:// address');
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

test('a 401 returns to Welcome, and signing in leads back to the same screen', async ({ page, owner }) => {
  await owner.delete('/auth/session');
  await page.goto('/glovebox');
  await expect(page.getByText('Your session ended.')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('session-token'))).toBeNull();
  await expectAccessible(page, 'welcome-expired');
  await signIn(page, owner.credentials);
  await expect(selectedTab(page)).toHaveText(/Glovebox/);
});

test('an unknown link leads back to the Garage', async ({ page }) => {
  await page.goto('/no/such/screen');
  await expect(page.getByText('There’s nothing here')).toBeVisible();
  await expectAccessible(page, 'not-found');
  await button(page, 'Go to Garage').click();
  await expect(selectedTab(page)).toHaveText(/Garage/);
});
