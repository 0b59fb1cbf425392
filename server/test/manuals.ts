import { buffer } from 'node:stream/consumers';

import PdfDocument from 'pdfkit';
import sharp from 'sharp';

import type { Client } from './client';

export const CAMRY_MANUAL = { make: 'Toyota', model: 'Camry', yearFrom: 2015, yearTo: 2017, title: 'Owner’s Manual' };
export const MANUAL_LINK = 'https://example.com/camry';

/** A page for each text. Its first line goes into the outline, and an empty text draws a picture instead. */
export function pdfOf(pages: string[], options: PDFKit.PDFDocumentOptions = {}, filler = ''): Promise<Buffer> {
  const pdf = new PdfDocument({ autoFirstPage: false, ...options });
  for (const text of pages) {
    pdf.addPage();
    if (text) pdf.text(text).outline.addItem(text.split('\n')[0]!);
    else pdf.rect(72, 72, 300, 200).fill('gray');
  }
  if (filler) pdf.ref({}).end(filler);
  pdf.end();
  return buffer(pdf);
}

export const scannedPdf = () => pdfOf(['', '']);
export const lockedPdf = () => pdfOf(['Roadside help\nCall us at any hour.'], { userPassword: 'sesame' });
export const damagedPdf = async () => (await pdfOf(['Roadside help'])).subarray(0, 200);

/** Pictures of pages, each with one line of text, after a cover of text if one is given. */
export async function stampedScanPdf(pages: number, cover?: string): Promise<Buffer> {
  const scan = await sharp({ create: { width: 60, height: 80, channels: 3, background: 'gray' } })
    .jpeg()
    .toBuffer();
  const pdf = new PdfDocument({ autoFirstPage: false });
  if (cover) pdf.addPage().text(cover);
  for (let page = 1; page <= pages; page++)
    pdf.addPage().image(scan, 0, 0, { width: 594 }).text(`Downloaded from a library of manuals, page ${page}`, 72, 20);
  pdf.end();
  return buffer(pdf);
}

/** Twenty pages, with the content of pages 6 to 15 zeroed, as a broken download leaves them. */
export async function partlyDamagedPdf(): Promise<Buffer> {
  const pdf = await pdfOf(Array.from({ length: 20 }, (_, at) => `Topic ${at + 1}\nRead this first.`));
  const streams = [...pdf.toString('latin1').matchAll(/\d+ 0 obj\n<<\n\/Length [^]*?endobj/g)];
  for (const stream of streams.slice(5, 15)) pdf.fill(0, stream.index, stream.index + stream[0].length);
  return pdf;
}

export function manualForm(fields: object, pdf: Uint8Array) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, String(value));
  form.set('file', new Blob([new Uint8Array(pdf)]), 'manual.pdf');
  return form;
}

/** Publishes a PDF if one is given, and otherwise a link. */
export async function publishManual(admin: Client, fields: object = {}, pdf?: Uint8Array) {
  const details = { ...CAMRY_MANUAL, ...fields };
  const { status, body } = await admin.post(
    '/admin/manuals',
    pdf ? manualForm(details, pdf) : { url: MANUAL_LINK, ...details },
  );
  if (status >= 300) throw new Error(`The manual was refused: ${body.detail}`);
  return body;
}

export const linkToken = (url: string) => new URLSearchParams(new URL(url).hash.slice(1)).get('link')!;

export const bookmarkIn = ({ id, storageId }: { id: string; storageId: string }, changes: object = {}) => ({
  manualId: id,
  version: storageId,
  page: 1,
  section: 'Towing',
  state: 'bookmarked',
  changedAt: '2027-01-06T12:00:00.000Z',
  ...changes,
});
