import type { Manual } from './schemas';
import type { PageRange } from './text';

const MAX_RANGES_SHOWN = 6;

/** Such as "4, 116–365". Damage can hide the pages behind it, so a range that ends the PDF is left open. */
export function formatPageRanges(ranges: PageRange[], pageCount: number | null): string {
  const shown = ranges
    .slice(0, MAX_RANGES_SHOWN)
    .map(({ from, to }) => (to === pageCount ? `${from} onward` : [...new Set([from, to])].join('–')));
  return [...shown, ...(ranges.length > shown.length ? ['…'] : [])].join(', ');
}

export const countPages = (ranges: PageRange[]): number => ranges.reduce((sum, { from, to }) => sum + to - from + 1, 0);

/** How many pages search leaves out of the manuals that it covers. */
export const unsearchablePageCount = (manuals: Manual[]): number =>
  manuals.reduce(
    (sum, { file }) =>
      sum + (file?.textState === 'ready' ? (file.scannedPages ?? 0) + countPages(file.damagedPages ?? []) : 0),
    0,
  );
