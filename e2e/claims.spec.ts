import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { fileClaim, REPORT, uploadPhoto } from '../server/test/claims';
import { clientFor } from '../server/test/client';
import { linkedContract, publishProduct } from '../server/test/contracts';
import { samplePhoto, uploadDocument } from '../server/test/documents';
import { addAsset } from '../server/test/owners';
import { button, pick, shown, signIn } from './support/actions';
import { expectAccessible } from './support/accessibility';
import { createOwner } from './support/owner';
import { goOffline, goOnline, openTab, pullToRefresh, relaunch } from './support/phone';
import { expect, test } from './support/test';

let asset: any;
let contract: any;
let claims: () => Promise<any[]>;

test.beforeEach(async ({ owner, admin }) => {
  asset = await addAsset(owner);
  await owner.post(`/assets/${asset.id}/odometer`, { odometerKm: 48_210 });
  await publishProduct(admin, 'CLAIMS', { phones: [{ purpose: 'authorization', number: '800-555-0142' }] });
  contract = await linkedContract({ admin }, owner, asset, { productCode: 'CLAIMS', endDate: '2099-03-17' });
  claims = async () => (await owner.get('/claims')).body;
});

async function fillIn(page: Page, description = REPORT.description) {
  await page.getByLabel('What happened?').fill(description);
  await page.getByLabel('Repair facility').fill(REPORT.facility);
}

async function addPhoto(page: Page) {
  await button(page, 'Add photo').click();
  await pick(page, 'Photos', { name: 'leak.jpg', buffer: await samplePhoto(800, 600) });
}

async function openClaims(page: Page) {
  await openTab(page, 'Coverage');
  await page.getByRole('radio', { name: 'Claims' }).click();
}

async function openForm(page: Page) {
  await page.goto(`/claim-form/${contract.id}`);
  await fillIn(page);
}

test('a claim is submitted, and its timeline shows approved after a refresh', async ({ page, admin }) => {
  await page.goto('/claims');
  await expect(shown(page, 'No claims')).toBeVisible();
  await expectAccessible(page, 'claims-empty');
  await button(page, 'Start claim').click();
  await expect(page.getByLabel('Odometer (mi)')).toHaveValue('29956');
  await expectAccessible(page, 'claim-form');
  await fillIn(page);
  await button(page, 'Submit claim').click();

  await expect(shown(page, 'Claim submitted')).toBeVisible();
  const [{ claimNumber, odometerKm }] = await claims();
  expect(odometerKm).toBe(48_210);
  await expect(shown(page, claimNumber)).toBeVisible();
  await expect(button(page, 'Call 800-555-0142')).toBeVisible();
  await expectAccessible(page, 'claim-confirmation');
  await button(page, 'View claim').click();
  const currentStep = page.locator('[aria-current="step"]');
  await expect(currentStep).toContainText('Submitted');

  const approval = { status: 'approved', note: 'Go ahead.', approvedAmount: 1840.5, authorizationNumber: 'A-7731' };
  await admin.post(`/admin/claims/${claimNumber}/events`, approval);
  await pullToRefresh(page);
  await expect(currentStep).toContainText(/Approved.*New.*Go ahead\./);
  for (const text of ['$1,840.50', 'A-7731']) await expect(shown(page, text)).toBeVisible();
  await expectAccessible(page, 'claim-approved');
  await button(page, 'Back').click();
  await expect(shown(page, '$1,840.50 approved')).toBeVisible();
  await expect(shown(page, 'New')).toBeHidden();
});

test('an offline claim with a photo outlives the app, and arrives once', async ({ page, context, owner }) => {
  await openForm(page);
  await goOffline(page);
  await addPhoto(page);
  await expect(button(page, 'Photo 1')).toBeVisible();
  await relaunch(page, `/claim-form/${contract.id}`);
  await expect(page.getByLabel('What happened?')).toHaveValue(REPORT.description);
  const thumbnail = button(page, 'Photo 1').locator('img');
  const kept = await thumbnail.evaluate(async ({ src }: HTMLImageElement) => [
    ...new Uint8Array(await (await fetch(src)).arrayBuffer()),
  ]);
  await thumbnail.scrollIntoViewIfNeeded();
  await expectAccessible(page, 'claim-draft');
  await button(page, 'Submit claim').click();
  await expect(shown(page, 'Queued')).toBeVisible();
  await expectAccessible(page, 'claim-queued');

  await page.close();
  const next = await context.newPage();
  await next.goto('/claims');
  await expect(shown(next, 'Queued')).toBeVisible();
  await goOnline(next);
  await expect(shown(next, 'Submitted')).toBeVisible();
  const [{ photoIds }, ...others] = await claims();
  expect([others.length, photoIds.length]).toEqual([0, 1]);
  const { bytes } = await owner.get(`/documents/${photoIds[0]}/file`);
  expect(await sharp(bytes).raw().toBuffer()).toEqual(await sharp(Buffer.from(kept)).raw().toBuffer());
});

test('large photos hold up Submit, those that don’t fit are reported, and all open offline', async ({ page }) => {
  const photos = (count: number, buffer: Buffer) =>
    Array.from({ length: count }, (_, at) => ({ name: `${at}.jpg`, buffer }));
  const [large, small] = [await samplePhoto(4000, 3000), await samplePhoto()];
  await openForm(page);
  await button(page, 'Add photo').click();
  await pick(page, 'Photos', ...photos(12, small));
  await expect(shown(page, '2 files weren’t added. There was room for 10.')).toBeVisible();
  await button(page, 'Remove photo 1').dblclick({ delay: 40 });
  await expect(shown(page, 'Optional · 9 of 10')).toBeVisible();
  await expectAccessible(page, 'claim-photo-removed');

  await button(page, 'Add photo').click();
  await pick(page, 'Photos', ...photos(1, large));
  await button(page, 'Submit claim').click();
  await expect(shown(page, 'Claim submitted')).toBeVisible();
  expect((await claims())[0].photoIds).toHaveLength(10);
  await goOffline(page);
  await button(page, 'View claim').click();
  await button(page, 'Photo 10').scrollIntoViewIfNeeded();
  await expect(button(page, 'Photo 10').locator('img')).toHaveJSProperty('naturalWidth', 2400);
});

test('two tabs each queue a claim offline, and both arrive', async ({ page, context }) => {
  await openForm(page);
  await goOffline(page);
  await button(page, 'Submit claim').click();
  await expect(shown(page, 'Queued')).toBeVisible();
  const tab = await context.newPage();
  await tab.goto(`/claim-form/${contract.id}`);
  await fillIn(tab, 'The air conditioning blows warm air at idle.');
  await button(tab, 'Submit claim').click();
  await expect(shown(tab, 'Queued')).toBeVisible();

  await goOnline(tab);
  for (const each of [page, tab]) await expect(shown(each, 'Claim submitted')).toBeVisible();
  expect(await claims()).toHaveLength(2);
});

test('a refused claim says why, is restored by Discard, and goes through once edited', async ({ page, admin }) => {
  await openForm(page);
  await addPhoto(page);
  await expect(button(page, 'Photo 1')).toBeVisible();
  await admin.put(`/admin/contracts/${contract.contractNumber}`, { maxOdometerKm: 60_000 });
  await page.getByLabel('Odometer (mi)').fill('92,956');
  await button(page, 'Submit claim').click();
  await expectAccessible(page, 'claim-odometer-question');
  await button(page, 'Yes, submit claim').click();
  await expect(shown(page, 'Needs attention')).toBeVisible();

  await relaunch(page, '/claims');
  await expect(page.getByRole('alert')).toHaveText('The odometer is past the contract’s limit.');
  await expectAccessible(page, 'claim-refused');
  await button(page, 'Edit').click();
  await page.getByLabel('Repair facility').fill('Another shop');
  await button(page, 'Remove photo 1').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await page.reload();
  await expect(page.getByLabel('Repair facility')).toHaveValue('Another shop');
  await button(page, 'Back').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await openClaims(page);

  await button(page, 'Edit').click();
  await page.getByLabel('Odometer (mi)').fill('29,956');
  await expectAccessible(page, 'claim-edit');
  await button(page, 'Submit claim').click();
  await expect(shown(page, 'Claim submitted')).toBeVisible();
  expect(await claims()).toMatchObject([{ facility: REPORT.facility, photoIds: [expect.any(String)] }]);
});

test('a queued claim outlives an ended sign-in, and another account never sees it', async ({ page, owner, server }) => {
  const other = await createOwner(server.url);
  await addAsset(other);
  await openForm(page);
  await goOffline(page);
  await button(page, 'Submit claim').click();
  await expect(shown(page, 'Queued')).toBeVisible();
  await owner.delete('/auth/session');
  await page.context().setOffline(false);

  await signIn(page, other.credentials);
  await openClaims(page);
  await expect(shown(page, 'No claims')).toBeVisible();
  await clientFor(server.url, await page.evaluate(() => localStorage.getItem('session-token'))).delete('/auth/session');
  await relaunch(page);
  await signIn(page, owner.credentials);
  await openClaims(page);
  await expect(shown(page, 'Submitted')).toHaveCount(1);
  expect((await other.get('/claims')).body).toEqual([]);
});

test('a denied claim gives its reason, and takes a photo and a service record', async ({ page, owner, admin }) => {
  const { body: claim } = await fileClaim(owner, contract.id, { photoIds: [await uploadPhoto(owner, asset.id)] });
  await uploadDocument(owner, asset.id, { title: 'Transmission service', category: 'service_record' });
  const note = 'The records show no transmission fluid change in the last 60,000 miles.';
  await admin.post(`/admin/claims/${claim.claimNumber}/events`, { status: 'denied', note });
  await page.goto('/claims');
  await expect(shown(page, 'New')).toBeVisible();
  await expectAccessible(page, 'claims-list');
  await shown(page, claim.claimNumber).click();

  await expect(page.getByRole('listitem')).toHaveText([/Submitted/, /In review/, /Denied.*fluid change/, /Closed/]);
  await expect(button(page, 'Call 800-555-0142')).toBeVisible();
  await expectAccessible(page, 'claim-denied');
  await addPhoto(page);
  await expect(button(page, 'Photo 2')).toBeVisible();
  await button(page, 'Add photo').click();
  await expectAccessible(page, 'claim-add');
  await button(page, 'From the glovebox').click();
  await page.getByRole('checkbox', { name: /Transmission service/ }).click();
  await button(page, 'Attach').click();
  await expect(page.getByRole('button', { name: /Transmission service.*KB/ })).toBeVisible();
  await shown(page, REPORT.facility).scrollIntoViewIfNeeded();
  await expectAccessible(page, 'claim-files');

  await button(page, 'Photo 2').click();
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Photo 2' })).toHaveJSProperty('naturalWidth', 800);
  await expectAccessible(page, 'claim-photo');
  await button(page, 'Previous photo').click();
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Photo 1' })).toBeInViewport({ ratio: 0.9 });
});

test.describe('in Chicago on May 1 at 21:00, when it is May 2 in UTC', () => {
  test.use({ timezoneId: 'America/Chicago' });

  test('the loss date starts as May 1, and the form refuses May 2', async ({ page }) => {
    await page.clock.setFixedTime('2026-05-01T21:00:00-05:00');
    await openForm(page);
    const lossDate = page.getByLabel('Date of loss');
    await expect(lossDate).toHaveValue('2026-05-01');
    await expect(shown(page, 'Any day from Mar 17, 2025 to May 1, 2026')).toBeVisible();
    await lossDate.fill('2026-05-02');
    await button(page, 'Submit claim').click();
    await expect(shown(page, 'The date of loss can’t be in the future.')).toBeVisible();

    await lossDate.fill('2026-05-01');
    await button(page, 'Submit claim').click();
    await expect.poll(claims).toMatchObject([{ lossDate: '2026-05-01' }]);
  });
});

test('a draft whose contract is unlinked says so, and follows it to another asset', async ({ page, owner }) => {
  const other = await addAsset(owner, { nickname: 'Truck' });
  await openForm(page);
  await addPhoto(page);
  await expect(button(page, 'Photo 1')).toBeVisible();
  await owner.delete(`/contracts/${contract.id}/link`);
  await page.goto('/claims');
  await expect(button(page, 'Link contract')).toBeVisible();
  await expectAccessible(page, 'claim-draft-unlinked');

  await owner.post('/contracts/link', {
    assetId: other.id,
    contractNumber: contract.contractNumber,
    lastName: 'Muñoz',
  });
  await page.goto(`/asset/${other.id}`);
  await openClaims(page);
  await button(page, 'Continue').click();
  await expect(page.getByLabel('What happened?')).toHaveValue(REPORT.description);
});
