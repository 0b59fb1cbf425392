import fc from 'fast-check';
import { expect, it } from 'vitest';

import { placedWords, writtenWords } from '../words';

it('finds the same words in a text whether or not it has letters beyond ASCII', () => {
  const text = fc.string({ unit: fc.constantFrom(..."astZ09_'’“—…·°- .\n\u00a0") });
  fc.assert(
    fc.property(text, (plain) => void expect(writtenWords(`${plain} é`)).toEqual([...writtenWords(plain), 'é'])),
    { numRuns: 1000 },
  );
});

it('places each word where it stands', () => {
  expect(placedWords('“Tow”, to tow').map(({ start, end }) => [start, end])).toEqual([
    [1, 4],
    [7, 9],
    [10, 13],
  ]);
});
