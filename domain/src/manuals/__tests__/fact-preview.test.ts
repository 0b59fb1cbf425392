import { expect, it } from 'vitest';

import { factPreview } from '../fact-preview';

const excerptOf = (length: number) => ({ kind: 'fuel' as const, page: 1, section: null, lines: ['x'.repeat(length)] });

it.each([
  [[20, 20, 20, 20], 3],
  [[900, 900], 1],
  [[20, 900, 20], 1],
])('of excerpts with lengths %j, previews the first %i', (lengths, count) => {
  const excerpts = lengths.map(excerptOf);
  expect(factPreview(excerpts)).toEqual(excerpts.slice(0, count));
});
