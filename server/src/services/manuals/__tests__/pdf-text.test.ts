import { buffer } from 'node:stream/consumers';

import PdfDocument from 'pdfkit';
import { describe, expect, it } from 'vitest';

import { scratchFiles } from '../../../../test/admin-command';
import { damagedPdf, lockedPdf, pdfOf, scannedPdf } from '../../../../test/manuals';
import { pageText } from '../pdf-page-text';
import { mendSplitWords } from '../split-words';
import { READING_LIMITS, readPdf } from '../texts';

const read = async (pdf, limits = {}) =>
  readPdf((await scratchFiles({ pdf: await pdf }))('pdf'), { ...READING_LIMITS, ...limits });

const line = (str, y, height = 10) => ({ str, height, transform: [1, 0, 0, 1, 0, y], hasEOL: true });

describe('a page’s text', () => {
  it('joins the lines of a paragraph, and parts headings, paragraphs and steps', () => {
    const lines = [
      line('Fuses', 700, 16),
      line('Open the', 686),
      line('ﬁrst box.', 674),
      line('1. Pull\0 it.', 662),
      line('Index . . . . . . 12', 620),
    ];
    expect(pageText(lines)).toBe('Fuses\nOpen the first box.\n1. Pull it.\nIndex … 12');
  });

  it('keeps a table’s rows and cells apart', () => {
    const row = (name, value, y) => [
      { ...line(name, y), hasEOL: false },
      { ...line(' ', y, 0), width: 80, hasEOL: false },
      line(value, y),
    ];
    expect(pageText([...row('Front', '35 psi', 700), ...row('Rear', '33 psi', 688)])).toBe(
      'Front · 35 psi\nRear · 33 psi',
    );
  });

  it('mends a word split across lines, keeping a hyphen that belongs to it', () => {
    const split = pageText([line('The igni-', 700), line('tion and anti-', 688), line('lock lights', 676)]);
    expect(mendSplitWords([split, 'Anti-lock brakes'])[0]).toBe('The ignition and anti-lock lights');
  });
});

describe('reading a PDF', { timeout: 60_000 }, () => {
  const TWO_PAGES = ['Welcome to your car', 'Towing\nUse a flatbed truck.'];

  it('gives each page and the outline', async () => {
    const { state, pageCount, content } = await read(pdfOf(TWO_PAGES));
    expect({ state, pageCount }).toEqual({ state: 'ready', pageCount: 2 });
    expect(JSON.parse(content)).toMatchObject({
      pages: ['Welcome to your car', expect.stringContaining('Use a flatbed truck.')],
      outline: [{ page: 1 }, { title: 'Towing', page: 2, depth: 0 }],
    });
  });

  it('reads one that only forbids editing', async () => {
    expect((await read(pdfOf(TWO_PAGES, { ownerPassword: 'maker' }))).state).toBe('ready');
  });

  it.each([
    ['scanned', scannedPdf],
    ['locked', lockedPdf],
    ['damaged', damagedPdf],
  ])('names a %s one', async (state, make) => {
    expect(await read(make())).toMatchObject({ state, content: null });
  });

  it('stops at a small file that unpacks to more memory than is allowed', async () => {
    const pdf = new PdfDocument();
    pdf.page.write(Buffer.alloc(200_000_000, ' '));
    pdf.end();
    expect((await read(buffer(pdf), { memoryMb: 350 })).state).toBe('too_large');
  });

  it('doesn’t count the memory that the server uses meanwhile', async () => {
    const file = (await scratchFiles({ pdf: await pdfOf(TWO_PAGES) }))('pdf');
    const reading = readPdf(file, { ...READING_LIMITS, memoryMb: 350 });
    const uploads = Buffer.alloc(400 * 1024 * 1024, 1);
    expect([(await reading).state, uploads.at(-1)]).toEqual(['ready', 1]);
  });

  it('fails, to be retried, when a busy machine makes it late', async () => {
    await expect(read(pdfOf(TWO_PAGES), { timeoutMs: 1 })).rejects.toThrow('ended early');
  });

  it.each([{ pages: 1 }, { characters: 20 }, { cpuMs: 1 }, { heapMb: 8 }])('stops at the limit %o', async (limit) => {
    expect(await read(pdfOf(TWO_PAGES), limit)).toMatchObject({ state: 'too_large', content: null });
  });
});
