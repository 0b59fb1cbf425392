import type { Page } from '@playwright/test';

import { sampleManualPdf } from '../server/sandbox/manuals/manual-pdf';
import { uploadDocument } from '../server/test/documents';
import { damagedPdf, lockedPdf, pdfOf, publishManual, scannedPdf } from '../server/test/manuals';
import { addAsset } from '../server/test/owners';
import { button, pick, shown } from './support/actions';
import { expectAccessible } from './support/accessibility';
import { goOffline, openTab, relaunch } from './support/phone';
import { expect, test } from './support/test';

const TITLE = 'Owner’s Manual';
const READING = { timeout: 60_000 };

const searchBox = (page: Page) => page.getByRole('searchbox', { name: 'Search your manuals' });
const bestHit = (page: Page) => page.getByTestId('manual-hit').first().getByRole('button').first();
const picture = (page: Page, number: number) => page.getByRole('img', { name: `Page ${number} as printed` });

async function openManuals(page: Page) {
  await page.goto('/manuals');
  await expect(shown(page, 'Search works without a signal')).toBeVisible(READING);
}

async function tabOpenedBy(page: Page, tap: Promise<void>) {
  return (await Promise.all([page.context().waitForEvent('page'), tap]))[0];
}

test.describe('with a manual in the catalog', () => {
  test.beforeEach(async ({ owner, admin }) => {
    await publishManual(admin, { make: 'Chevrolet', model: 'Malibu' }, await sampleManualPdf());
    await publishManual(admin, { make: 'Chevrolet', model: 'Malibu', title: 'Radio guide', kind: 'infotainment' });
    await addAsset(owner, { nickname: 'Commuter', make: 'Chevy', model: 'Malibu LT' });
  });

  test('a search forgives a typo, and its hit opens the page with the words marked', async ({ page }) => {
    await openManuals(page);
    await expect(shown(page, 'Link. Opens online only, and isn’t searched.')).toBeVisible();
    await expectAccessible(page, 'manuals');

    await searchBox(page).fill('xylophone');
    await expect(shown(page, 'Nothing found for “xylophone”')).toBeVisible();
    await searchBox(page).fill('flat tyer');
    await expect(bestHit(page)).toContainText('Flat tire');
    await searchBox(page).fill('tyre pressure');
    await expect(bestHit(page)).toContainText('Tire pressure');
    await expectAccessible(page, 'manuals-results');

    await bestHit(page).click();
    await expect(page.getByTestId('page-mark').first()).toBeVisible(READING);
    const width = async () => (await picture(page, 11).boundingBox())!.width;
    const whole = await width();
    // Far from the match, which is the page's heading.
    const { x, y, height } = (await picture(page, 11).boundingBox())!;
    const doubleTap = () => page.mouse.dblclick(x + whole - 5, y + height - 5);
    await doubleTap();
    await expect.poll(width).toBeGreaterThan(whole * 1.5);
    await expect(page.getByTestId('page-mark').first()).toBeInViewport({ ratio: 0.9 });
    await button(page, 'Whole page').click();
    await doubleTap();
    await expect(page.getByTestId('page-mark').first()).not.toBeInViewport({ ratio: 0.9 });
    await button(page, 'Whole page').click();
    await expect.poll(width).toBe(whole);
    await expectAccessible(page, 'manual-hit');

    const reader = await tabOpenedBy(page, button(page, 'Open the whole PDF').click());
    await expect(reader.getByRole('textbox', { name: 'Page' })).toHaveValue('11');
    await expectAccessible(reader, 'reader');
  });

  test('search, the topics’ pages and bookmarks work after an offline relaunch', async ({ page }) => {
    await page.goto('/');
    // The text and the topics' pages are kept without a visit to the Manuals tab.
    await page.waitForResponse(/\/manuals\/.+\/pages\/14\?/, READING);
    await openTab(page, 'Manuals');
    await expect(shown(page, 'Search works without a signal')).toBeVisible();
    await goOffline(page);
    await relaunch(page, '/manuals');

    await searchBox(page).fill('jump start');
    await bestHit(page).click();
    await expect(picture(page, 8)).not.toHaveJSProperty('naturalWidth', 0);
    await expectAccessible(page, 'manual-page');
    await button(page, 'Read page 8 as text').click();
    await expect(shown(page, /Clamp one red end/)).toBeVisible();
    await expectAccessible(page, 'manual-page-text');
    await button(page, 'Bookmark page 8').click();
    await button(page, 'Next page').click();
    await expect(shown(page, 'If the engine overheats').last()).toBeVisible();
    await button(page, 'Page 9 of 16').click();
    await expectAccessible(page, 'manual-contents');
    await page.getByRole('dialog').getByRole('button', { name: /Fuses/ }).click();
    await expect(shown(page, /A blown fuse/)).toBeVisible();

    await relaunch(page, '/manuals');
    await expect(page.getByRole('button', { name: /^Fuses Page 12/ })).toBeVisible();
    await page.getByRole('button', { name: /^Jump starting Page 8/ }).scrollIntoViewIfNeeded();
    await expectAccessible(page, 'manuals-places');
    await page.getByRole('button', { name: /^Jump starting Page 8/ }).click();
    await expect(picture(page, 8)).toBeVisible();
  });

  test('quick facts quote the manual, offline too', async ({ page }) => {
    await openManuals(page);
    await goOffline(page);
    await relaunch(page, '/manuals');
    await page.getByRole('button', { name: /^Quick facts/ }).click();
    await expect(shown(page, '5.7 quarts (5.4 liters)')).toBeVisible();
    await expectAccessible(page, 'quick-facts');
    await button(page, 'Page 11: Tire pressure').click();
    await expect(button(page, 'Page 11 of 16')).toBeVisible();
  });

  test('a failed save is retried, lasts through a relaunch, and can be removed', async ({ page }) => {
    await openManuals(page);
    await page.route(/\/pages\/1\?/, (route) => route.abort(), { times: 1 });
    await button(page, `Save for offline: ${TITLE}`).click();
    await expect(shown(page, /^About [\d.]+ .B$/)).toBeVisible(READING);
    await expectAccessible(page, 'manuals-save');
    await button(page, 'Save 16 pages').click();
    await expect(shown(page, /Couldn’t save/)).toBeVisible();
    await expectAccessible(page, 'manuals-save-failed');
    await button(page, `Retry: ${TITLE}`).click();
    await expect(shown(page, /Saved on this phone/)).toBeVisible(READING);

    await goOffline(page);
    await relaunch(page, '/manuals');
    await expect(shown(page, /Saved on this phone/)).toBeVisible();
    await button(page, `Read: ${TITLE}`).click();
    await expect(picture(page, 1)).toBeVisible();
    await button(page, 'Back').click();
    await button(page, `Remove: ${TITLE}`).click();
    await expect(button(page, `Save for offline: ${TITLE}`)).toBeDisabled();
  });
});

test('with no match, the owner adds a PDF and searches it', async ({ page, owner, admin }) => {
  await publishManual(admin, { model: 'Corolla', yearFrom: 2022, yearTo: 2024, title: 'Corolla manual' });
  await addAsset(owner, { nickname: 'The long way round', model: 'Corolla Cross', year: 2023 });
  await page.goto('/manuals');
  await expect(shown(page, 'No manual on file')).toBeVisible();
  await expect(page.getByRole('button', { name: /Corolla manual.*Different model/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Manuals from Toyota/ })).toBeVisible();
  await expectAccessible(page, 'manuals-none');
  await button(page, 'Copy VIN').click();
  await expect(shown(page, 'VIN copied')).toBeVisible();

  await button(page, 'Add a manual link or PDF').click();
  await pick(page, 'Files', { name: 'Cross.pdf', buffer: await pdfOf(['Welcome', 'Roof rails\nThey carry 165 lb.']) });
  await button(page, 'Save to glovebox').click();
  await searchBox(page).fill('roof', READING);
  await expect(bestHit(page)).toContainText('Page 2');
});

test('a manual that can’t be searched says why', async ({ page, owner }) => {
  const { id } = await addAsset(owner, { make: 'Lund', model: 'Rebel', type: 'boat', vin: null });
  for (const [title, pdf] of Object.entries({ Scan: scannedPdf, Locked: lockedPdf, Broken: damagedPdf })) {
    await uploadDocument(owner, id, { title, category: 'manual', file: await pdf() });
  }
  await page.goto('/manuals');
  for (const cause of [/is a scan/, /Locked with a password/, /is damaged/]) {
    await expect(shown(page, cause)).toBeVisible(READING);
  }
  await expectAccessible(page, 'manuals-unsearchable');
  const reader = await tabOpenedBy(page, page.getByRole('button', { name: /^Scan/ }).click());
  await expect(shown(reader, 'This is a scan, so it can’t be searched.')).toBeVisible();
  await expect(reader.locator('.page canvas').first()).toBeVisible();
});
