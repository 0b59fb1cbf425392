import { expect, it } from 'vitest';

import { bestMark, pageMarks } from '../page-marks';
import { topicPages } from '../topic-pages';

const layout = {
  width: 1000,
  height: 600,
  columns: [
    { x: 0, width: 500 },
    { x: 500, width: 500 },
  ],
  words: [
    ['The', 10, 10, 40, 20],
    ['spare', 56, 10, 60, 20],
    ['tire', 122, 10, 40, 20],
    ['spare', 10, 300, 60, 20],
    ['fuse', 76, 300, 40, 20],
    ['COMPACT', 900, 100, 80, 30],
    ['', 510, 135, 80, 30],
    ['SPARE', 598, 135, 90, 30],
    ['TIRE', 696, 135, 70, 30],
  ],
};
const marked = (...texts) => texts.map((text) => ({ text, marked: true }));

it('marks a phrase where it is whole, with one mark a line and both halves of a split word', () => {
  const marks = pageMarks(layout, marked('spare tire', 'Compact spare tire'));
  expect(marks.map(({ x, y, width }) => [x, y, width])).toEqual([
    [56, 10, 106],
    [900, 100, 80],
    [510, 135, 256],
  ]);
  expect(bestMark(marks, layout).x).toBeGreaterThan(500);
  expect(bestMark(pageMarks(layout, []), layout)).toBeUndefined();
});

it('keeps every topic’s first page before any topic’s second, once each and within the manual', () => {
  const hits = (...pages) => pages.map((page) => ({ manualId: 'm1', page }));
  const pages = topicPages([hits(10, 50), hits(50), hits(99)], new Map([['m1', 100]])).map(({ page }) => page);
  expect(pages.slice(0, 6)).toEqual([10, 50, 99, 11, 51, 100]);
  expect([new Set(pages).size, Math.max(...pages)]).toEqual([pages.length, 100]);
});
