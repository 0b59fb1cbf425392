import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { buildIndex } from '../search/build-index';
import { indexManuals } from '../search/manual-index';
import { packPositions, unpackPositions } from '../search/postings';

const SECTIONS = {
  Contents: ['Jump starting', 'Flat tyre', 'Fuses', 'Towing', 'Lamps', 'Cooling']
    .map((title) => `${title} … 9`)
    .join('\n'),
  Battery: 'For a weak battery, see jump starting. Never jump a frozen one, and start it weekly.',
  'Jump starting': 'Connect the red cable to the dead battery. The starter should turn.',
  'Flat tyre': 'Fit the spare under the bonnet. Pull toward you.',
  Fuses: 'The headlight uses a 10A fuse. The air ﬁlter is beside the box.',
  Towing: 'Use a flatbed. If the engine overheats, the warning lamp comes on.',
  空気圧: 'タイヤの空気圧を点検してください。',
};

const MANUAL = {
  pages: Object.entries(SECTIONS).map(([title, text]) => `${title}\n${text}`),
  outline: Object.keys(SECTIONS).map((title, at) => ({ title, page: at + 1, depth: 0 })),
};

const indexOf = (manuals, pause = async () => {}) => indexManuals(new Map(Object.entries(manuals)), pause);
const index = await indexOf({ owner: MANUAL });
const bracketed = (pieces) => pieces.map(({ text, marked }) => (marked ? `[${text}]` : text)).join('');

describe('searching manuals', () => {
  it.each([
    ['jump start', 'Jump starting'],
    ['jumpstart', 'Jump starting'],
    ['jmup strat', 'Jump starting'],
    ['jump sta', 'Jump starting'],
    ['How do I jump start my battery?', 'Jump starting'],
    ['flat tire', 'Flat tyre'],
    ['puncture', 'Flat tyre'],
    ['hood', 'Flat tyre'],
    ['air filter', 'Fuses'],
    ['head light', 'Fuses'],
    ['10a', 'Fuses'],
    ['tow', 'Towing'],
    ['overheating', 'Towing'],
    ['warning lights', 'Towing'],
    ['点検', '空気圧'],
  ])('leads from "%s" to %s', (query, section) => {
    expect(index.search(query, 3).hits[0]?.section).toBe(section);
  });

  it('does not take one rating for another', () => {
    expect(index.search('15A', 3).hits).toEqual([]);
  });

  it('says when the best page lacks much of the question', () => {
    expect(index.search('spare', 3).isGoodMatch).toBe(true);
    expect(index.search('spare parachute', 3)).toMatchObject({ isGoodMatch: false, hits: [{ page: 4 }] });
  });

  it('counts every page found, and describes only the best', () => {
    expect(index.search('jump', 1)).toMatchObject({ total: 2, hits: [{ page: 3 }] });
  });

  it('gives a snippet, and the page’s own spelling for the reader to highlight', () => {
    const [hit] = index.search('hood', 3).hits;
    expect(bracketed(hit.snippet)).toBe('Fit the spare under the [bonnet]. Pull toward you.');
    expect(hit.words).toEqual(['bonnet']);
  });

  it('starts the snippet under the heading that was searched for, wherever on the page that is', async () => {
    const { search } = await indexOf({ m: { pages: ['Stop before towing.\nTowing\nUse a flatbed.'], outline: [] } });
    expect(bracketed(search('towing', 1).hits[0].snippet)).toBe('Use a flatbed.');
  });

  it('marks a whole page', () => {
    expect(bracketed(index.markPage('owner', 3, 'jump start'))).toBe(
      '[Jump starting]\nConnect the red cable to the [dead battery]. The starter should turn.',
    );
  });

  it('searches several manuals, and finds headings in one that has no outline', async () => {
    const radio = {
      pages: ['Pairing a phone is quick. Pairing needs a code.', 'Pairing\nPress the button.'],
      outline: [],
    };
    const both = await indexOf({ owner: MANUAL, radio });
    expect(both.search('pairing', 3).hits[0]).toMatchObject({ manualId: 'radio', page: 2, section: 'Pairing' });
    expect(both.search('flatbed', 3).hits[0].manualId).toBe('owner');
  });

  it('pauses often while it indexes a long manual', async () => {
    const pause = vi.fn(async () => {});
    await indexOf({ long: { pages: Array(100).fill('word '.repeat(600)), outline: [] } }, pause);
    expect(pause.mock.calls.length).toBeGreaterThan(20);
  });

  it('only loads an index that came with the text, unless it is in another format', async () => {
    const pause = vi.fn(async () => {});
    const stored = JSON.parse(JSON.stringify(await buildIndex(MANUAL)));
    const loaded = await indexOf({ owner: { ...MANUAL, index: stored } }, pause);
    expect(loaded.search('jump start', 3)).toEqual(index.search('jump start', 3));
    expect(pause).not.toHaveBeenCalled();
    const rebuilt = await indexOf({ owner: { ...MANUAL, index: { format: -1 } } });
    expect(rebuilt.search('jump start', 3)).toEqual(index.search('jump start', 3));
  });

  it('packs any positions into text that JSON leaves as it is', () => {
    const sorted = fc.array(fc.nat(5_000_000)).map((numbers) => numbers.sort((a, b) => a - b));
    fc.assert(
      fc.property(sorted, (positions) => {
        expect(unpackPositions(JSON.stringify(packPositions(positions)).slice(1, -1))).toEqual(positions);
      }),
      { seed: 1 },
    );
  });

  it('ranks the page that has a phrase above pages that have only its words', async () => {
    const words = ['brake', 'pedal', 'valve', 'lever', 'sensor', 'switch'];
    const order = fc.shuffledSubarray(words, { minLength: words.length }).map((each) => each.join(' '));
    await fc.assert(
      fc.asyncProperty(fc.uniqueArray(order, { minLength: 2 }), async (texts) => {
        const { search } = await indexOf({ m: { pages: texts, outline: [] } });
        texts.forEach((text, at) => expect(search(text, 3).hits[0].page).toBe(at + 1));
      }),
      { seed: 1, numRuns: 20 },
    );
  });

  it('takes any query, and marking never changes a page’s text', async () => {
    const text = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('constructor', '__proto__', 'a.*(b'));
    await fc.assert(
      fc.asyncProperty(text, text, async (page, query) => {
        const { search, markPage } = await indexOf({ m: { pages: [page], outline: [] } });
        expect(search(query, 3).hits.length).toBeLessThanOrEqual(1);
        expect(
          markPage('m', 1, page)
            .map((piece) => piece.text)
            .join(''),
        ).toBe(page);
      }),
    );
  });
});
