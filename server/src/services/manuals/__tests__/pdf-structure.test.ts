import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { toLines } from '../pdf/lines';
import { damagedRanges } from '../pdf/page-content';
import { readStructure } from '../pdf/structure';

/** A run of text whose baseline is `top` points down the page. */
const run = (str, left, top, { size = 10, font = 'regular', width = str.length * size * 0.5 } = {}) => ({
  str,
  width,
  height: size,
  fontName: font,
  transform: [size, 0, 0, size, left, 800 - top],
});

const paragraph = (lines, left, top) => lines.map((line, at) => run(line, left, top + 12 * at, { width: 180 }));
const read = (...pages) => readStructure(pages.map(toLines), []);
const textOf = (...runs) => read(runs.flat()).pages[0];

const PROSE = ['Read all of this with care before', 'you start any work on the car.'];

describe('a page’s text', () => {
  it('joins the lines of a paragraph, and parts headings, paragraphs and steps', () => {
    expect(
      textOf(
        run('Fuses', 0, 100, { size: 16 }),
        run('Open the', 0, 114),
        run('ﬁrst box.', 0, 126),
        run('1. Pull\0 it.', 0, 138),
        run('Index . . . . . . 12', 0, 180),
      ),
    ).toBe('Fuses\nOpen the first box.\n1. Pull it.\nIndex … 12');
  });

  it('joins a word split across lines, keeping a hyphen that belongs to it', () => {
    const { pages } = read(paragraph(['The igni-', 'tion and anti-', 'lock lights'], 0, 100), [
      run('Anti-lock', 0, 300),
    ]);
    expect(pages[0]).toBe('The ignition and anti-lock lights');
  });

  it('keeps a table’s rows and cells apart, whichever cell is drawn first', () => {
    const rows = [
      [run('Front', 0, 100), run('35 psi', 120, 100)],
      [run('Rear', 0, 118), run('33 psi', 120, 118)],
    ];
    expect(textOf(...rows)).toBe('Front · 35 psi\nRear · 33 psi');
    expect(textOf(...rows.map((row) => row.toReversed()))).toBe(textOf(...rows));
  });

  it('reads columns in order under a wide heading, whatever order they were drawn in', () => {
    const block = (name, left, top) =>
      paragraph(
        [`${name} is a paragraph of the manual`, 'which goes on for a while and', 'then comes to its end.'],
        left,
        top,
      );
    const blocks = [
      [run('Title', 0, 50, { size: 16, width: 380 })],
      block('One', 0, 100),
      block('Two', 0, 400),
      block('Three', 200, 100),
      block('Four', 200, 400),
    ];
    fc.assert(
      fc.property(fc.shuffledSubarray(blocks, { minLength: blocks.length }), (drawn) => {
        expect(textOf(...drawn).match(/^\w+/gm)).toEqual(['Title', 'One', 'Two', 'Three', 'Four']);
      }),
      { seed: 1 },
    );
  });

  it('puts step numbers that were drawn last in front of their steps, and drops a drawing’s callouts', () => {
    expect(
      textOf(
        run('Open the hood.', 12, 100),
        run('Clamp the cable.', 12, 120),
        run('1', 0, 100),
        run('2', 0, 120),
        run('7', 150, 300),
      ),
    ).toBe('1. Open the hood.\n2. Clamp the cable.');
  });

  it('closes the gaps in a letter-spaced word, but not between words', () => {
    const { pages } = read(
      [run('P ress H and L.', 0, 100)],
      [run('Press by hand, and press and hand it over and over and again.', 0, 300)],
    );
    expect(pages[0]).toBe('Press H and L.');
  });

  it('shows a dingbat as a bullet', () => {
    expect(textOf(run('f', 0, 100, { font: 'dingbats' }), run('Stop the engine.', 14, 100))).toBe('• Stop the engine.');
  });

  it.each([
    ['1)', 'Limit 1200 1)'],
    ['1', 'Limit 1200*1'],
  ])('keeps the raised footnote mark "%s" out of the figure before it', (mark, text) => {
    expect(textOf(run('Limit 1200', 0, 100), run(mark, 50, 97, { size: 6 }))).toBe(text);
  });

  it('takes any runs without failing', () => {
    const anyRun = fc
      .tuple(fc.string({ maxLength: 12 }), fc.nat(400), fc.nat(100), fc.nat(20))
      .map(([text, left, top, size]) => run(text, left, top, { size }));
    fc.assert(
      fc.property(fc.array(fc.array(anyRun, { maxLength: 30, size: 'max' }), { maxLength: 4 }), (pages) => {
        const text = read(...pages);
        expect(text.pages).toHaveLength(pages.length);
        for (const { page, paragraph } of text.headings)
          expect(text.pages[page - 1].split('\n')[paragraph]).toBeTruthy();
      }),
      { seed: 1 },
    );
  });
});

describe('a manual’s structure', () => {
  const titlesOf = ({ headings, pages }) =>
    headings.map(({ page, paragraph, depth }) => [pages[page - 1].split('\n')[paragraph], depth]);

  it('finds headings by size and weight, but not in a warning box', () => {
    const text = read([
      run('Engine oil', 0, 50, { size: 16, font: 'bold' }),
      ...paragraph(PROSE, 0, 70),
      run('Fire Hazard', 80, 110, { font: 'bold' }),
      run('WARNING', 0, 110, { font: 'bold' }),
      ...paragraph(PROSE, 0, 130),
      run('Checking the level', 0, 170, { font: 'bold' }),
      ...paragraph(PROSE, 0, 182),
    ]);
    expect(titlesOf(text)).toEqual([
      ['Engine oil', 0],
      ['Checking the level', 1],
    ]);
    expect(text.pages[0]).toContain('\nWARNING · Fire Hazard\n');
    expect(text.outline[0]).toEqual({ title: 'Engine oil', page: 1, depth: 0 });
  });

  it('takes no bold warning sentence for a heading', () => {
    const runs = ['Roof bars', 'Never ride on the roof', 'Always strap the load down'].flatMap((title, at) => [
      run(title, 0, 100 + 60 * at, { font: 'bold' }),
      ...paragraph(PROSE, 0, 112 + 60 * at),
    ]);
    expect(titlesOf(read(runs))).toEqual([['Roof bars', 0]]);
  });

  it('starts a page with the running head that opens its chapter, though it stands over the second column', () => {
    const pages = ['Jacks', 'Fuses', 'Bulbs', 'Cables'].map((subject) => [
      run('Repairs', 320, 30, { size: 16, font: 'bold' }),
      ...[0, 200].flatMap((left) =>
        paragraph(
          [`${subject} need to be handled with care, so`, `read about ${subject} before you start.`],
          left,
          100,
        ),
      ),
    ]);
    expect(read(...pages).pages[0].match(/^\w+/gm)).toEqual(['Repairs', 'Jacks', 'Jacks']);
  });

  it('finds a heading whose remark in brackets is in another font', () => {
    const title = [run('Roof bars', 0, 50, { font: 'bold' }), run('(figures 12-14)', 50, 50)];
    expect(titlesOf(read([...title, ...paragraph(PROSE, 0, 70)]))).toEqual([['Roof bars (figures 12-14)', 0]]);
  });

  it('takes no line for a heading because it is in a second copy of the text’s font', () => {
    const wrapped = (first, second, top) => [
      run(first, 0, top, { font: 'copy', width: 180 }),
      ...paragraph([second, 'and on it goes and', 'on to its end.'], 0, top + 12),
    ];
    const runs = [100, 200, 300].flatMap((top) => wrapped('Fit the first clip and', 'then the second one', top));
    expect(read([...runs, ...wrapped('Fit the filter within', '5 minutes or so', 400)]).headings).toEqual([]);
  });

  it('starts a chapter at the title of its contents page', () => {
    const subjects = ['Horn', 'Jack', 'Keys', 'Locks', 'Mirrors'];
    const section = (title, top, size = 14) => [
      run(title, 0, top, { size, font: 'bold' }),
      ...paragraph(PROSE, 0, top + 20),
    ];
    const contents = subjects.map((subject, at) => run(`${subject} . . . . . . 3`, 0, 200 + 14 * at));
    const text = read(
      section('Driving', 60, 20),
      [run('Equipment', 0, 150, { size: 20, font: 'bold' }), ...contents],
      subjects.flatMap((subject, at) => section(subject, 100 + 80 * at)),
    );
    expect(titlesOf(text).slice(0, 3)).toEqual([
      ['Driving', 0],
      ['Equipment', 0],
      ['Horn', 1],
    ]);
  });

  it('removes a chapter’s name from the side margin', () => {
    const pages = ['Jacks', 'Fuses', 'Bulbs', 'Cables'].map((subject) => [
      ...[100, 200, 300, 400, 500, 600].map((top) => run(`${subject} need to be handled with great care.`, 60, top)),
      run('Safety', 0, 350),
    ]);
    expect(read(...pages).pages.join()).not.toContain('Safety');
  });

  it.each([[['21', '22', '23', '24']], [['7-1', '7-2', '7-3', '7-4']]])(
    'removes running heads and reads the page numbers %j',
    (numbers) => {
      const pages = ['Jacks', 'Fuses', 'Bulbs', 'Cables'].map((subject, at) => [
        run('8 Emergencies', 0, 20),
        ...paragraph(
          [`${subject} need to be handled with care, so`, `read about ${subject} before you start.`],
          0,
          100,
        ),
        run(numbers[at], 0, 780),
      ]);
      const text = read([run('Cover', 0, 300)], ...pages);
      expect(text.printedPages).toEqual([null, ...numbers]);
      expect(text.pages[2]).toBe('Fuses need to be handled with care, so read about Fuses before you start.');
    },
  );
});

describe('a quick fact from a table whose titles span columns', () => {
  const row = (top, ...cells) => cells.map(([text, center]) => run(text, center - text.length * 2.5, top));
  const factsUnder = (...engines) =>
    read([
      ...row(100, ['Engine', 40], ...engines),
      ...row(118, ['Gearbox', 40], ['Manual', 200], ['Auto', 300], ['Auto', 400]),
      ...row(136, ['Roof load (kg)', 40], ['75', 200], ['75', 300], ['75', 400]),
      ...row(154, ['Braked trailer (kg)', 50], ['900', 200], ['1100', 300], ['1500', 400]),
    ]).facts.map(({ lines }) => lines);
  const FIGURES = 'Braked trailer (kg) · 900 · 1100 · 1500';

  it('gives each figure the titles that stand over it', () => {
    expect(factsUnder(['Petrol', 250], ['Diesel', 400])).toEqual([
      ['Petrol, Manual · Petrol, Auto · Diesel, Auto', FIGURES],
    ]);
  });

  it('is left out if two columns get the same titles, or a title stands over none', () => {
    expect(factsUnder(['Petrol', 200], ['Diesel', 350])).toEqual([]);
    expect(factsUnder(['Petrol', 225], ['Diesel', 380])).toEqual([]);
  });
});

it('takes blank pages for damage, unless they only pad the book before its back cover', () => {
  const pagesOf = (...runs) => runs.flatMap(([kind, count]) => Array(count).fill({ kind, lines: [] }));
  expect(damagedRanges(pagesOf(['text', 200], ['empty', 6], ['text', 1]))).toEqual([]);
  expect(damagedRanges(pagesOf(['text', 200], ['empty', 6], ['text', 50]))).toEqual([{ from: 201, to: 206 }]);
  expect(damagedRanges(pagesOf(['text', 200], ['empty', 60]))).toEqual([{ from: 201, to: 260 }]);
});
