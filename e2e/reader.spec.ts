import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import type { Page } from '@playwright/test';
import PdfDocument from 'pdfkit';

import { sampleManualPdf } from '../server/sandbox/manuals/manual-pdf';
import { samplePhoto, uploadDocument } from '../server/test/documents';
import { damagedPdf, lockedPdf, pdfOf } from '../server/test/manuals';
import { addAsset } from '../server/test/owners';
import { button, shown } from './support/actions';
import { expectAccessible } from './support/accessibility';
import type { Owner } from './support/owner';
import { expect, test } from './support/test';

const pageField = (page: Page) => page.getByRole('textbox', { name: 'Page' });

async function linkTo(owner: Owner, file: Buffer, title = 'Owner’s <b>Manual</b>'): Promise<string> {
  const { body: document } = await uploadDocument(owner, (await addAsset(owner)).id, { title, file });
  return (await owner.post('/file-links', { kind: 'document', id: document.id })).body.url;
}

test('the reader has contents, go to page and zoom', async ({ page, owner }) => {
  await page.goto(await linkTo(owner, await sampleManualPdf()));
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Owner’s <b>Manual</b>');
  await button(page, 'Contents').click();
  await button(page, 'Sections of At the roadside').click();
  await expectAccessible(page, 'reader-contents');
  await button(page, 'Towing').click();
  await expect(pageField(page)).toHaveValue('10');

  await pageField(page).fill('5');
  await pageField(page).press('Enter');
  await expect(shown(page, 'Warning lights').first()).toBeInViewport();

  const width = async () => (await page.locator('.page[data-page-number="5"]').boundingBox())!.width;
  const fitted = await width();
  expect(fitted).toBeLessThanOrEqual(page.viewportSize()!.width);
  await button(page, 'Zoom in').click();
  await expect.poll(width).toBeGreaterThan(fitted * 1.3);
  await expect(pageField(page)).toHaveValue('5');
});

test('a chapter that is drawn late doesn’t interrupt typing a page number', async ({ page, owner }) => {
  await page.goto(await linkTo(owner, await sampleManualPdf()));
  await button(page, 'Contents').click();
  await button(page, 'Sections of At the roadside').click();
  // In one step, so that the chapter can't be drawn in between.
  await button(page, 'Towing').evaluate((entry: HTMLElement) => {
    entry.click();
    document.getElementById('page')!.focus();
  });
  await expect(shown(page, 'Pulling a trailer')).toBeInViewport();
  await expect(pageField(page)).toBeFocused();
});

test('a page shows before most of the file has arrived, even with bytes before its header', async ({ page, owner }) => {
  // Unused bytes stand in for the pictures on other pages.
  const filler = randomBytes(4_000_000).toString('hex');
  const pdf = Buffer.concat([
    Buffer.alloc(128),
    await pdfOf(['Cover', 'Towing\nUse a flatbed.'], { compress: false }, filler),
  ]);
  const ranges: number[] = [];
  page.on('response', (reply) => reply.status() === 206 && ranges.push(Number(reply.headers()['content-length'])));
  await page.goto(`${await linkTo(owner, pdf)}&page=2&find=flatbed`);
  await expect(page.locator('mark')).toHaveText('flatbed');
  expect(ranges.length).toBeGreaterThan(0);
  expect(ranges.reduce((sum, bytes) => sum + bytes)).toBeLessThan(pdf.length / 10);
});

test('a word that is split across lines is highlighted on both', async ({ page, owner }) => {
  await page.goto(`${await linkTo(owner, await pdfOf(['Towing\nUse a flat-\nbed truck.']))}&find=flatbed`);
  await expect(page.locator('mark')).toHaveText(['flat', 'bed']);
});

test('a page that was lost with the signal is retried in place', async ({ page, owner }) => {
  const pdf = new PdfDocument({ autoFirstPage: false, compress: false });
  for (let number = 1; number <= 12; number++) pdf.addPage().text(`Step ${number}`).addContent(' '.repeat(200_000));
  pdf.end();
  await page.goto(await linkTo(owner, await buffer(pdf)));
  await expect(shown(page, 'Step 2')).toBeVisible();

  await page.route('**/linked-file/content', (route) => route.abort());
  await pageField(page).fill('9');
  await pageField(page).press('Enter');
  await expect(shown(page, /A page couldn’t be loaded/)).toBeVisible();
  await expectAccessible(page, 'reader-page-failed');
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(shown(page, 'Step 9')).toBeInViewport();
});

test('a locked PDF asks for its password', async ({ page, owner }) => {
  await page.goto(await linkTo(owner, await lockedPdf()));
  await expect(shown(page, 'This PDF is locked')).toBeVisible();
  await page.getByLabel('Password').fill('wrong');
  await button(page, 'Open').click();
  await expect(shown(page, 'That password didn’t open it.')).toBeVisible();
  await expectAccessible(page, 'reader-locked');
  await page.getByLabel('Password').fill('sesame');
  await button(page, 'Open').click();
  await expect(shown(page, 'Call us at any hour.')).toBeVisible();
});

test('a photo shows, and a damaged file or an ended link says so', async ({ page, owner }) => {
  await page.goto(await linkTo(owner, await samplePhoto(), 'Insurance card'));
  await expect(page.getByRole('img', { name: 'Insurance card' })).toBeVisible();
  await page.goto(await linkTo(owner, await damagedPdf()));
  await expect(shown(page, 'This PDF is damaged')).toBeVisible();
  await owner.delete('/auth/session');
  await page.reload();
  await expect(shown(page, 'This link has ended')).toBeVisible();
});
