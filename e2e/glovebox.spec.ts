import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { locatedPhoto, PLACE, samplePdf, uploadDocument } from '../server/test/documents';
import { addAsset } from '../server/test/owners';
import { button, pick } from './support/actions';
import { expectAccessible } from './support/accessibility';
import { goOffline, goOnline, relaunch } from './support/phone';
import { expect, test } from './support/test';

const MB = 1024 * 1024;

async function saveAs(page: Page, category: string) {
  await page.getByLabel('Category', { exact: true }).selectOption({ label: category });
  await button(page, 'Save to glovebox').click();
}

/** Stands in for the share sheet, which headless Chromium lacks, and gives what it was handed. */
async function share(page: Page, title: string) {
  await page.evaluate(() => {
    navigator.share = async (data) => {
      const { name, type, size } = data!.files![0]!;
      Object.assign(window, { shared: { name, type, size } });
    };
  });
  await button(page, `More for ${title}`).click();
  await button(page, 'Share').click();
  await expect(button(page, 'Share')).toBeHidden();
  return page.evaluate(() => (window as any).shared);
}

let assetId: string;
let listed: () => Promise<any[]>;

test.beforeEach(async ({ page, owner }) => {
  assetId = (await addAsset(owner)).id;
  listed = async () => (await owner.get(`/assets/${assetId}/documents`)).body;
  await page.goto('/glovebox');
});

test('acceptance check 11: a 3 MB PDF is uploaded, renamed, shared and deleted', async ({ page }) => {
  await expect(page.getByText('Your glovebox is empty')).toBeVisible();
  await expectAccessible(page, 'glovebox-empty');
  await button(page, 'Add document').click();
  await pick(page, 'Files', { name: 'TÜV Prüfung.pdf', buffer: samplePdf(3 * MB) });
  await expect(page.getByLabel('Title')).toHaveValue('TÜV Prüfung');
  await expectAccessible(page, 'glovebox-form');
  await saveAs(page, 'Service record');

  await button(page, 'More for TÜV Prüfung').click();
  await expectAccessible(page, 'glovebox-menu');
  await button(page, 'Rename or edit').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('TÜV Prüfung 2027');
  await expectAccessible(page, 'glovebox-rename');
  await button(page, 'Save').click();
  expect(await share(page, 'TÜV Prüfung 2027')).toEqual({
    name: 'TÜV Prüfung 2027.pdf',
    type: 'application/pdf',
    size: 3 * MB,
  });

  await button(page, 'More for TÜV Prüfung 2027').click();
  await button(page, 'Delete').click();
  await expectAccessible(page, 'glovebox-delete');
  await button(page, 'Delete document').click();
  await expect(page.getByText('Your glovebox is empty')).toBeVisible();
  expect(await listed()).toEqual([]);
});

test('acceptance check 12: a file that is too large is refused before upload, with an offer to save a link', async ({
  page,
}) => {
  await button(page, 'Add document').click();
  await pick(page, 'Files', { name: 'notes.pdf', buffer: Buffer.from('Only text') });
  await expect(page.getByText('notes.pdf isn’t a PDF, JPEG, PNG or HEIC file.')).toBeVisible();
  await pick(page, 'Files', { name: 'Service manual.pdf', buffer: samplePdf(25 * MB) });
  await expect(page.getByText('Service manual.pdf is 25.0 MB. The limit is 20 MB.')).toBeVisible();
  await expectAccessible(page, 'glovebox-too-large');

  await button(page, 'Save a link instead').click();
  await page.getByLabel('Web address').fill('https://example.com/service-manual');
  await page.getByLabel('Title').fill('Service manual');
  await button(page, 'Save to glovebox').click();
  await expect(page.getByText('Manual · Link')).toBeVisible();
  expect(await listed()).toMatchObject([{ url: 'https://example.com/service-manual' }]);
});

test('HEIC bytes named photo.jpg are shared as HEIC', async ({ page }) => {
  await button(page, 'Add document').click();
  await pick(page, 'Photos', { name: 'photo.jpg', buffer: await locatedPhoto('heic') });
  await expect(page.getByText('photo.heic')).toBeVisible();
  await saveAs(page, 'Receipt');
  expect(await share(page, 'photo')).toMatchObject({ name: 'photo.heic', type: 'image/heic' });
});

test('offline, a photo is compressed and queued, and a shared file is still at hand', async ({ page, owner }) => {
  const titles = {
    registration: 'State registration',
    insurance: 'Insurance card for the policy year, with the roadside addendum',
  };
  for (const [category, title] of Object.entries(titles)) await uploadDocument(owner, assetId, { title, category });
  await page.reload();
  await share(page, titles.registration);

  await goOffline(page);
  await button(page, 'Add document').click();
  await pick(page, 'Photos', { name: 'Tires.jpg', buffer: await locatedPhoto('jpeg', 3000, 1500) });
  await expect(page.getByLabel('Title')).toHaveValue('Tires');
  await saveAs(page, 'Receipt');
  await expect(page.getByText('Queued', { exact: true })).toBeVisible();
  await relaunch(page, '/glovebox');
  expect(await share(page, titles.registration)).toMatchObject({ name: 'State registration.pdf' });
  await expectAccessible(page, 'glovebox-offline');
  const [tab] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByRole('button', { name: /^Tires/ }).click(),
  ]);
  await expect(tab.locator('img')).toHaveJSProperty('naturalHeight', 2400);
  await tab.close();

  await goOnline(page);
  await page.getByRole('radio', { name: 'Receipt' }).click();
  await expect(button(page, 'More for Tires')).toBeVisible();
  await expect(page.getByText(titles.registration)).toBeHidden();
  await expect(page.getByRole('button', { name: /^Tires.*On this phone/ })).toBeVisible();
  const [reader] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByRole('button', { name: /^Tires/ }).click(),
  ]);
  await expect(reader.locator('#photo')).toHaveJSProperty('naturalHeight', 2400);

  const [{ id }] = await listed();
  const { bytes: stored } = await owner.get(`/documents/${id}/file`);
  expect(await sharp(stored).metadata()).toMatchObject({ width: 1200, height: 2400 });
  expect(stored.includes(PLACE)).toBe(false);
});
