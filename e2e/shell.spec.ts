import type { Page } from '@playwright/test';

import { fileClaim, uploadPhoto } from '../server/test/claims';
import { linkedContract } from '../server/test/contracts';
import { addAsset } from '../server/test/owners';
import { expectAccessible } from './support/accessibility';
import { button, shown } from './support/actions';
import { addVan, switcher } from './support/garage';
import { openTab } from './support/phone';
import { expect, test } from './support/test';

let asset: any;
let contract: any;
let claim: any;

test.beforeEach(async ({ owner, admin }) => {
  asset = await addAsset(owner, { nickname: 'Daily' });
  await addVan(owner, 1);
  contract = await linkedContract({ admin }, owner, asset, { endDate: '2099-03-17' });
  const photoIds = [await uploadPhoto(owner, asset.id), await uploadPhoto(owner, asset.id)];
  claim = (await fileClaim(owner, contract.id, { photoIds })).body;
  await admin.post(`/admin/claims/${claim.claimNumber}/events`, { status: 'in_review' });
});

/** Moves one finger sideways for each `[fromX, toX]`. */
async function slide(page: Page, ...fingers: [number, number][]) {
  const input = await page.context().newCDPSession(page);
  for (const part of [0, 0.25, 0.5, 0.75, 1]) {
    const touchPoints = fingers.map(([from, to], id) => ({ id, x: from + (to - from) * part, y: 420 }));
    await input.send('Input.dispatchTouchEvent', { type: part === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await input.detach();
}

test('a detail has its list beneath it, and an asset deleted elsewhere gives way', async ({ page, owner }) => {
  await page.goto('/');
  const news = page.getByRole('button', { name: /News on claim/ });
  await news.click();
  await expect(page).toHaveURL(`/claims/${claim.id}`);
  await page.goBack();
  await expect(page).toHaveURL('/');
  await openTab(page, 'Coverage');
  await openTab(page, 'Coverage');
  await expect(page.getByRole('radio', { name: 'Claims' })).toBeVisible();

  await page.goto(`/contracts/${contract.id}`);
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/contracts');
  await page.getByRole('button', { name: contract.contractNumber }).click();
  await expect(page).toHaveURL(`/contracts/${contract.id}`);
  await page.goBack();
  await expect(page).toHaveURL('/contracts');
  await page.goForward();
  await expect(button(page, 'Shop card')).toBeVisible();

  await owner.delete(`/assets/${asset.id}`);
  await openTab(page, 'Dashboard');
  await expect(shown(page, 'Daily was deleted from your garage.')).toBeVisible();
  await expect(switcher(page)).toContainText('Van 1');
  await expectAccessible(page, 'asset-deleted-elsewhere');
  await openTab(page, 'Coverage');
  await expect(page).toHaveURL('/contracts');
});

test('a sheet holds the keyboard’s focus, and Escape gives it back', async ({ page }) => {
  await page.goto(`/contracts/${contract.id}`);
  await button(page, 'Shop card').press('Enter');
  const dialog = page.getByRole('dialog', { name: 'Shop card' });
  await expect(dialog.getByRole('heading')).toBeFocused();
  await expectAccessible(page, 'sheet');
  for (let presses = 0; presses < 6; presses++) {
    await page.keyboard.press('Tab');
    expect(await page.evaluate(() => document.activeElement!.matches('body, [role="dialog"] *'))).toBe(true);
  }
  await page.keyboard.press('Escape');
  await expect(dialog).toBeHidden();
  await expect(button(page, 'Shop card')).toBeFocused();
});

test('a photo zooms on a double tap and a pinch, and a swipe turns to the next', async ({ page }) => {
  await page.goto(`/claims/${claim.id}`);
  await button(page, 'Photo 1').click();
  const photo = page.getByRole('dialog').getByRole('img', { name: 'Photo 1' });
  const scale = async () => (await photo.boundingBox())!.width / page.viewportSize()!.width;
  await expect.poll(scale).toBe(1);
  await expectAccessible(page, 'photo-viewer');

  await page.mouse.dblclick(100, 420);
  await expect.poll(scale).toBeCloseTo(3);
  await button(page, 'Zoom out').click();
  await slide(page, [150, 100], [250, 300]);
  await expect.poll(scale).toBeCloseTo(2);
  await button(page, 'Zoom out').click();
  await slide(page, [300, 100]);
  await expect(page.getByRole('dialog', { name: 'Photo 2 of 2' })).toBeVisible();
});
