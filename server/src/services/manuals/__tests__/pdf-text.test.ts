import { buffer } from 'node:stream/consumers';

import PdfDocument from 'pdfkit';
import { describe, expect, it } from 'vitest';

import { sampleManualPdf } from '../../../../sandbox/manuals/manual-pdf';
import { scratchFiles } from '../../../../test/admin-command';
import { damagedPdf, lockedPdf, partlyDamagedPdf, pdfOf, scannedPdf, stampedScanPdf } from '../../../../test/manuals';
import { READING_LIMITS, readPdf } from '../texts';

const read = async (pdf, limits = {}) =>
  readPdf((await scratchFiles({ pdf: await pdf }))('pdf'), { ...READING_LIMITS, ...limits });

describe('reading a PDF', () => {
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

  it('takes pages that have only a stamp as text for a scan, and counts them behind a text cover', async () => {
    expect(await read(stampedScanPdf(6))).toMatchObject({ state: 'scanned', scannedPages: 6 });
    expect(await read(stampedScanPdf(6, 'Owner’s manual'))).toMatchObject({
      state: 'ready',
      pageCount: 7,
      scannedPages: 6,
    });
  });

  it('names the pages that were zeroed, and reads the others', async () => {
    const { state, damagedPages, content } = await read(partlyDamagedPdf());
    expect({ state, damagedPages }).toEqual({ state: 'ready', damagedPages: [{ from: 6, to: 15 }] });
    expect(JSON.parse(content).pages[19]).toContain('Topic 20');
  });

  it('finds the sample manual’s headings, page numbers and quick facts', async () => {
    const { pages, printedPages, facts } = JSON.parse((await read(sampleManualPdf())).content);
    expect(pages).toHaveLength(16);
    expect(pages[7]).toMatch(/^Jump starting\nIf the starter .* order shown.\n1. Clamp [^]*explode.$/);
    expect([printedPages[0], printedPages[7]]).toEqual([null, '7']);
    expect(Object.fromEntries(facts.map(({ kind, lines }) => [kind, lines.at(-1)]))).toEqual({
      tire_pressure: 'Compact spare · 60 psi (420 kPa)',
      oil_grade: 'Engine oil · SAE 0W-20, synthetic',
      oil_capacity: '3.5L V6 · 5.7 quarts (5.4 liters)',
      fuel: 'Fuel · Unleaded, 87 octane or higher',
      wheel_nut_torque: 'Wheel nut torque · 80 lb-ft (108 Nm)',
      towing_limit: 'Maximum trailer weight · 1,000 lb (450 kg)',
      key_battery: expect.stringContaining('CR2032'),
    });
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
