import { buffer } from 'node:stream/consumers';

import PdfDocument from 'pdfkit';
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { scratchFiles } from '../../../../test/admin-command';
import { damagedPdf, pdfOf } from '../../../../test/manuals';
import { isolatedWorker } from '../../../core/workers';
import renderPage from '../../../workers/pdf-page';

const PROSE = 'Connect the red cable to the positive post of the battery. '.repeat(12);

const saved = async (pdf) => (await scratchFiles({ pdf: await pdf }))('pdf');

async function render(draw, bodyText = null, options = {}) {
  const pdf = new PdfDocument({ margin: 0, ...options });
  draw(pdf);
  pdf.end();
  const { layout, image } = await renderPage({ file: await saved(buffer(pdf)), page: 1, bodyText });
  const pixels = await sharp(image).raw().toBuffer();
  const hasRed = pixels.some((red, at) => at % 3 === 0 && red > 200 && pixels[at + 1] < 60 && pixels[at + 2] < 60);
  return { ...layout, image, hasRed, texts: layout.words.map(([text]) => text) };
}

const withFurniture = (pdf) => {
  pdf.text('Roadside chapter', 20, 30).text('Edition OM48', 20, 760).text(PROSE, 150, 150, { width: 300 });
  pdf.rect(590, 300, 22, 60).fill('red');
};

it('trims a running head, a foot and a thumb tab', async () => {
  const { texts, hasRed, words, width } = await render(withFurniture, PROSE);
  expect([texts.join(' '), hasRed]).toEqual([PROSE.replaceAll('.', '').trim(), false]);
  expect(words[0][1]).toBeLessThan(width * 0.04);
});

it('trims only white space without the page’s own text', async () => {
  expect(await render(withFurniture)).toMatchObject({
    hasRed: true,
    texts: expect.arrayContaining(['Roadside', 'OM48']),
  });
});

it.each([
  ['a symbol beside the text', (pdf) => pdf.circle(100, 300, 10).fill('red')],
  ['a signature under it', (pdf) => pdf.moveTo(150, 740).lineTo(260, 720).lineWidth(3).stroke('red')],
  ['a footnote', (pdf) => pdf.fontSize(16).fillColor('red').text('If equipped', 150, 750)],
])('keeps %s', async (_what, draw) => {
  expect((await render((pdf) => draw(pdf.text(PROSE, 150, 150, { width: 300 })), `${PROSE} If equipped`)).hasRed).toBe(
    true,
  );
});

it('finds three columns, each with its own words', async () => {
  const draw = (pdf) => [20, 210, 400].forEach((x) => pdf.fontSize(9).text(PROSE, x, 30, { width: 175 }));
  const { columns, words } = await render(draw, null, { size: [594, 360] });
  const counts = columns.map(
    ({ x, width }) => words.filter((word) => word[1] >= x && word[1] + word[3] <= x + width).length,
  );
  expect(counts).toEqual([132, 132, 132]);
});

it.each([0, 90])('puts a word’s box on its ink, on a page turned by %d°', async (turn) => {
  const { words, image } = await render((pdf) => {
    pdf.page.dictionary.data.Rotate = turn;
    pdf.text('Start', 100, 100).text('flatbed', 400, 600);
  });
  const [, left, top, width, height] = words.find(([text]) => text === 'flatbed');
  const box = await sharp(image).extract({ left, top, width, height }).greyscale().raw().toBuffer();
  expect(box.filter((light) => light < 128).length / box.length).toBeGreaterThan(0.1);
});

it('joins a word that is split across lines, with a box for each half', async () => {
  expect((await render((pdf) => pdf.text('Use a flat-\nbed truck.', 100, 100))).texts).toEqual([
    'Use',
    'a',
    'flatbed',
    '',
    'truck',
  ]);
});

it('draws a form’s filled-in field', async () => {
  const { image } = await render((pdf) =>
    pdf.font('Helvetica').initForm().formText('name', 100, 100, 200, 20, { value: 'Ada Muñoz' }),
  );
  expect((await sharp(image).stats()).channels[0].min).toBeLessThan(100);
});

it('bounds the image of a huge page, and gives nothing for a damaged file', async () => {
  const { width, height } = await render((pdf) => pdf.rect(0, 0, 14_000, 9000).fill('red'), null, {
    size: [14_400, 14_400],
  });
  expect(Math.max(width, height)).toBeLessThanOrEqual(2200);
  expect(await renderPage({ file: await saved(damagedPdf()), page: 1, bodyText: null })).toBeNull();
});

it('starts a new process after one passes its limits', async () => {
  const limits = { cpuMs: 1, heapMb: 256, memoryMb: 1024, timeoutMs: 60_000 };
  const worker = isolatedWorker('pdf-page', limits);
  const input = { file: await saved(pdfOf(['Towing'])), page: 1, bodyText: null };
  expect(await worker.run(input)).toEqual({ overLimit: true });
  limits.cpuMs = 60_000;
  expect(await worker.run(input).finally(worker.close)).toHaveProperty('output.layout.words.0.0', 'Towing');
});
