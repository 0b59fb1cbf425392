import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import type { Page } from '@playwright/test';
import type { ManualPlace } from '@warranty-garage/domain';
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
  await button(page, 'Towing 10').click();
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

test('a manual is searched, and keeps its place and bookmarks with the account', async ({ page, owner }) => {
  const { id } = await addAsset(owner);
  const { body: manual } = await uploadDocument(owner, id, { category: 'manual', file: await sampleManualPdf() });
  await expect
    .poll(async () => (await owner.get(`/documents/${manual.id}/text`)).status, { timeout: 60_000 })
    .toBe(200);
  const open = async () => page.goto((await owner.post('/file-links', { kind: 'document', id: manual.id })).body.url);
  await open();
  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill('jump start');
  const hit = page.getByRole('button', { name: /^Jump starting 8/ });
  await expect(hit).toBeVisible();
  await expectAccessible(page, 'reader-search');
  await hit.click();
  await expect(page.locator('.page[data-page-number="8"] mark').first()).toHaveText('Jump');
  await button(page, 'Bookmark this page').click();
  const places = async () =>
    (await owner.get('/manual-places')).body.map((place: ManualPlace) => `${place.state} ${place.page}`).sort();
  await expect.poll(places).toEqual(['bookmarked 8', 'position 8']);

  await page.goto('/manuals');
  await expect(button(page, 'Remove the bookmark on page 8')).toBeVisible();
  await open();
  await expect(pageField(page)).toHaveValue('8');
  await expect(button(page, 'Bookmark this page')).toHaveAttribute('aria-pressed', 'true');
  await button(page, 'Contents').click();
  await expect(button(page, 'Jump starting You’re here 8')).toBeInViewport();
  await expectAccessible(page, 'reader-bookmarks');
});

test('a cross-reference has a way back, and the printed part fits the width', async ({ page, owner }) => {
  const pdf = new PdfDocument({ autoFirstPage: false, margin: 150 });
  for (let number = 1; number <= 8; number++) {
    pdf.addPage().text(number === 6 ? 'Towing' : `Step ${number}`, number === 6 ? { destination: 'towing' } : {});
    if (number === 2) pdf.text('See towing for how to move it on a flatbed truck.', { goTo: 'towing' });
  }
  pdf.end();
  await page.goto(`${await linkTo(owner, await buffer(pdf))}&page=2`);
  await page.locator('.page[data-page-number="2"] .linkAnnotation a').click();
  await expect(pageField(page)).toHaveValue('6');
  await button(page, 'Back to page 2').click();
  await expect(pageField(page)).toHaveValue('2');

  await button(page, 'Fit to width').click();
  const line = shown(page, /^See towing/);
  await expect.poll(async () => (await line.boundingBox())?.width).toBeGreaterThan(page.viewportSize()!.width * 0.8);
  await expect(line).toBeInViewport({ ratio: 1 });
});

test('a chapter that is drawn late doesn’t interrupt typing a page number', async ({ page, owner }) => {
  await page.goto(await linkTo(owner, await sampleManualPdf()));
  await button(page, 'Contents').click();
  await button(page, 'Sections of At the roadside').click();
  // In one step, so that the chapter can't be drawn in between.
  await button(page, 'Towing 10').evaluate((entry: HTMLElement) => {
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
