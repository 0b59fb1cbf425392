import { describe, expect, it } from 'vitest';

import { findListings } from '../search/listings';
import { indexManuals } from '../search/manual-index';
import { hasSubject } from '../search/query';
import { createTokenizer } from '../search/terms';
import { THESAURUS } from '../thesaurus';
import { manualOf } from './fixtures';

const MANUAL = manualOf(
  '# Seats\nMove the seat before you drive the car.\n# Doors\nOpen the door with its handle.',
  '# Child restraints\nSecure a child restraint with the lower anchors.',
  '# Warning lamps\n## Malfunction indicator lamp\nSee a dealer if it stays on.',
  '# Refueling\n## Fuel filler door\nPull the lever beside the seat.',
  '# Engine oil\nCheck the engine oil in good light. Add oil if the oil is low.',
  '# Specifications\nTire size · 215/55R17\nEngine oil with filter\n2.5L engine · 4.6 quarts',
  '# Towing a trailer\nPut the trailer on level ground, and cross the safety chains.',
  '# Winter driving\n## Tire chains\nFit them to the front wheels only.',
  '# Changing a wheel\n1. Park on firm ground.\n2. Loosen the nuts.',
  '3. Take off the wheel.\n4. Fit the spare wheel. After changing a wheel, check its pressure.',
  '# Emissions\n## Oxygen sensor\nIt needs no care.',
  '# Run flat tires\nA run flat tire can go 50 miles. Replace a run flat tire after that.',
);

const { search } = await indexManuals(new Map([['m', MANUAL]]));

describe('an owner’s question', () => {
  it.each([
    ['check engine light', 3],
    ['gas door', 4],
    ['install a car seat', 2],
    ['move the seat in my car', 1],
    ['can I put chains on', 8],
    ['flat tire', 9],
    ['how do I change a tyre', 9],
    ['check the oil', 5],
    ['o2 sensor', 11],
  ])('"%s" opens page %i', (question, page) => {
    expect(search(question, 1).hits[0].page).toBe(page);
  });

  it.each([
    ['whose heading adds only a figure’s number', '# Awning poles\nStow them dry.', '# Awning (fig. 3-4)\nPull it.'],
    [
      'with two sections on it',
      '# Awning\nPull it.\n# Step\nFold it.',
      '# Awning\nPull it by the long strap.\n# Wind\nFold the awning.',
    ],
  ])('prefers the page %s', async (_, ...pages) => {
    const index = await indexManuals(
      new Map([['m', manualOf(pages[0], `# Notes\n${'Text. '.repeat(500)}`, pages[1])]]),
    );
    expect(index.search('awning', 1).hits[0].page).toBe(3);
  });

  it('names the section and the one that it comes under', () => {
    expect(search('gas door', 1).hits[0]).toMatchObject({ section: 'Fuel filler door', parentSection: 'Refueling' });
  });

  it('about an amount finds the figure, and shows it', () => {
    const [{ page, snippet }] = search('how many quarts of oil', 1).hits;
    expect([page, snippet.map(({ text }) => text).join('')]).toEqual([6, expect.stringContaining('4.6 quarts')]);
  });

  it('is not searched for until it has a subject', () => {
    expect(['how do I', 'how do I j', 'how do I ju'].map(hasSubject)).toEqual([false, false, true]);
  });
});

describe('a subject that several parts of a manual name', async () => {
  const manual = manualOf(
    '# Warning lamps\n## Traction control\nShows while traction control is switched off.\n## Coolant\nStop at once.',
    '# Driving\n## Traction control\nHold the button to switch off traction control.',
    '# Checks\n## Coolant\nLook at the tank in good light.',
    '# Rear wiper\nTurn the ring to start the wiper.',
    '# Windshield wiper\nPush the stalk to start the wiper.',
    '# Sunroof\nSlide the switch to open or close the sunroof.',
    '# Emergency operation\n## Sunroof\nClose the sunroof with the crank.',
    '# Tires\nUnbalanced wheels cause vibration.',
    '# Lights\nThe beam lengthens on the highway.',
  );
  const index = await indexManuals(new Map([['m', manual]]));

  it.each([
    ['traction control light', 1],
    ['turn off traction control', 2],
    ['red coolant light', 1],
    ['check the coolant', 3],
    ['back wiper', 4],
    ['wipers', 5],
    ['open the sunroof', 6],
    ['sunroof won’t close', 7],
    ['shakes on the highway', 8],
  ])('"%s" opens page %i', (question, page) => {
    expect(index.search(question, 1).hits[0].page).toBe(page);
  });
});

describe('an index page', () => {
  const subjects = ['Horn', 'Jack', 'Keys', 'Locks', 'Mirrors'];
  const listingsOf = (last) =>
    findListings({
      pages: ['Cover', ...subjects.map((each) => `About the ${each}.`), last],
      printedPages: [null, '1-1', '1-2', '1-3', '1-4', '1-5', null],
    });

  it('points to pages by their printed numbers', () => {
    const { pages, pointers } = listingsOf(subjects.map((subject, at) => `${subject} · 1-${at + 1}`).join('\n'));
    expect([[...pages], pointers[1]]).toEqual([[7], { title: 'Jack', page: 3 }]);
  });

  it('is not confused with a table of figures', () => {
    expect(listingsOf(subjects.map((subject) => `${subject} · 15`).join('\n')).pages.size).toBe(0);
  });
});

it('has no phrase in the thesaurus that its stop words reduce to one word', () => {
  const tokenize = createTokenizer();
  const phrases = THESAURUS.replace(/^#.*/gm, '')
    .split(/,|=>|\n/)
    .map((phrase) => phrase.trim());
  expect(phrases.filter((phrase) => phrase && tokenize(phrase).length < Math.min(2, phrase.split(' ').length))).toEqual(
    [],
  );
});
