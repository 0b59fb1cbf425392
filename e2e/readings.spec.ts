import type { Page } from '@playwright/test';
import { DAY_MS, plusMonths, toKm, utcDay } from '@warranty-garage/domain';

import { addAsset } from '../server/test/owners';
import { expectAccessible } from './support/accessibility';
import { goOffline, goOnline, pullToRefresh, relaunch } from './support/phone';
import { expect, test } from './support/test';

const tile = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const button = (page: Page, name: string) => page.getByRole('button', { name }).filter({ visible: true });

test('live readings show in the owner’s units, and a low tire is flagged', async ({ page, owner }) => {
  const { id } = await addAsset(owner);
  const report = (values: object) => owner.put(`/stand-in/assets/${id}/vehicle`, values);
  await report({ odometerKm: 48_210, fuelPct: 32, tires: { fl: 230, fr: 230, rl: 230, rr: 228 } });
  await page.goto('/dashboard');
  await expect(tile(page, 'Odometer')).toContainText('29,956 mi');
  await expect(tile(page, 'Fuel')).toContainText('32%');
  await expect(tile(page, 'Tire pressure')).not.toContainText('Low');

  await report({ tires: { fl: 180 } });
  await pullToRefresh(page);
  await expect(tile(page, 'Front left')).toContainText(/26\.1\spsi.*Low/);
  await expect(tile(page, 'Front right')).not.toContainText('Low');
  await expectAccessible(page, 'dashboard');

  await button(page, 'Find the right pressure').click();
  await expect(page).toHaveURL(/\/manuals\?q=tire(%20|\+)pressure/);
});

test('a car is connected through the consent page, driven, revoked and disconnected', async ({ page, owner }) => {
  await addAsset(owner);
  await page.goto('/dashboard');
  await button(page, 'Connect vehicle').click();
  await button(page, 'Continue').click();
  await button(page, 'Deny').click();
  await expect(page.getByText('Nothing was shared')).toBeVisible();
  await expectAccessible(page, 'connect');

  await button(page, 'Try again').click();
  await page.getByLabel('Plug-in hybrid').check();
  await page.getByLabel('Tire pressure').uncheck();
  await expectAccessible(page);
  await button(page, 'Allow').click();
  await expect(tile(page, 'Battery')).toContainText(/64%.*Charging/);
  await expect(tile(page, 'Tire pressure')).toContainText('Not shared');

  const [controls] = await Promise.all([
    page.context().waitForEvent('page'),
    button(page, 'Simulator controls').click(),
  ]);
  await button(controls, 'Drive 40 km').click();
  await expect(controls.getByText('33,945 km')).toBeVisible();
  await expectAccessible(controls);
  await button(page, 'Refresh readings').click();
  await expect(tile(page, 'Odometer')).toContainText('21,092 mi');

  await button(controls, 'Revoke access').click();
  await expect(controls.getByText('revoked')).toBeVisible();
  await button(page, 'Refresh readings').click();
  await button(page, 'Reconnect').click();
  await button(page, 'Disconnect').click();
  await button(page, 'Yes, disconnect').click();
  await expect(button(page, 'Connect vehicle')).toBeVisible();
  await expect(tile(page, 'Odometer')).toContainText('21,092 mi');
});

test('an odometer typed offline shows at once, and reaches the server on reconnecting', async ({ page, owner }) => {
  const { id } = await addAsset(owner, { type: 'motorcycle' });
  await page.goto('/dashboard');
  await expect(button(page, 'Enter odometer')).toBeVisible();
  await goOffline(page);
  await button(page, 'Enter odometer').click();
  await page.getByLabel('Odometer now').fill('59,001');
  await expectAccessible(page, 'odometer');
  await button(page, 'Save').click();
  await expect(tile(page, 'Odometer')).toContainText(/59,001\smi.*Typed by you.*Queued/);

  await relaunch(page, '/dashboard');
  await expect(tile(page, 'Odometer')).toContainText(/59,001\smi.*Queued/);
  await goOnline(page);
  await expect.poll(async () => (await owner.get(`/assets/${id}/reading`)).body.odometerKm).toBe(94_952.905);
  await expect(tile(page, 'Odometer')).toContainText('59,001 mi');
});

test('an old odometer is flagged, its typo is removed, and a new figure is checked and saved', async ({
  page,
  owner,
}) => {
  const { id } = await addAsset(owner, { inServiceDate: plusMonths(utcDay(new Date()), -24) });
  for (const [daysAgo, miles] of [
    [240, 24_000],
    [210, 2600],
    [180, 28_000],
    [150, 30_000],
  ]) {
    const typedAt = new Date(Date.now() - daysAgo * DAY_MS).toISOString();
    await owner.post(`/assets/${id}/odometer`, { odometerKm: toKm(miles, 'mi'), typedAt });
  }
  await page.goto('/warranty');
  await expect(page.getByText(/At your pace it is now about (39,9|40,0)\d\d\smi/)).toBeVisible();
  await expectAccessible(page, 'warranty-old-odometer');

  await button(page, 'Update odometer').click();
  await expect(page.getByText('Doesn’t fit', { exact: true })).toBeVisible();
  await expectAccessible(page, 'odometer-past-readings');
  await button(page, 'Remove 2,600').click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByText('Doesn’t fit', { exact: true })).toBeHidden();

  await page.getByLabel('Odometer now').fill('3,310');
  await button(page, 'Save').click();
  await button(page, 'Change it').click();
  await page.getByLabel('Odometer now').fill('33,100');
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /^Basic/ })).toContainText(/Active.*2,900\smi left/);
});
