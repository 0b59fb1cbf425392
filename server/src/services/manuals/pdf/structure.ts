import { looseKey, type ManualHeading, type ManualText, type OutlineEntry } from '@warranty-garage/domain';
import { findQuickFacts, type LayoutOf } from '@warranty-garage/domain/manuals/quick-facts';
import { findListings } from '@warranty-garage/domain/manuals/search/listings';

import { mergeFontSubsets } from './font-subsets';
import { findHeadings, withoutBullet } from './headings';
import { dehyphenate } from './hyphens';
import { closeLetterGaps } from './letter-gaps';
import type { Line } from './lines';
import { joinAcrossColumns, type Paragraph, toParagraphs } from './paragraphs';
import { inReadingOrder } from './reading-order';
import { printedPageNumbers, type SplitPage, splitRunningHeads } from './running-heads';
import { dominant } from './statistics';
import { isInBrokenTable, toBlocks } from './tables';

/** A callout or stock number in a drawing, or a stray mark. It means nothing without the picture. */
const CALLOUT = /^(?:\d{1,2}(?: · \d{1,2})*|[A-Z]{1,4}\d{5,}\w*|[^\p{L}\p{N}]*)$/u;
const OUTLINE_DEPTH = 2;
/** A PDF's own outline with fewer true entries than one for this many pages is no use as its contents. */
const PAGES_PER_ENTRY = 40;
const CHAPTER_TITLE_SCALE = 1.3;

function layOut({ content: lines, hasTitle }: SplitPage): Paragraph[] {
  const upright = toBlocks(toParagraphs(lines.filter(({ isRotated }) => !isRotated)));
  const blocks = upright.filter(({ paragraphs }) => !paragraphs.every(({ text }) => CALLOUT.test(text)));
  // A chapter's title comes first, even where it stands over the last column.
  const title = hasTitle ? blocks.sort((one, other) => one.top - other.top).splice(0, 1) : [];
  return [
    ...joinAcrossColumns([...title, ...inReadingOrder(blocks)].flatMap(({ paragraphs }) => paragraphs)),
    ...toParagraphs(lines.filter(({ isRotated }) => isRotated)),
  ];
}

/** The entries of a contents page are often set like headings. Only a title above them is one. */
function chapterTitleOnly(page: Paragraph[]): Paragraph[] {
  const entrySize = dominant(page, ({ size }) => size) ?? 0;
  return page.slice(0, 1).filter(({ size }) => size >= CHAPTER_TITLE_SCALE * entrySize);
}

function bestOutline(own: OutlineEntry[], pages: string[], headings: ManualHeading[]): OutlineEntry[] {
  const keys = pages.map(looseKey);
  const confirmed = own.filter(({ title, page }) => keys[page - 1]?.includes(looseKey(title.replace(/^[\d\W]+/, ''))));
  if (confirmed.length * PAGES_PER_ENTRY >= pages.length || headings.length === 0) return own;
  return headings
    .filter(({ depth }) => depth < OUTLINE_DEPTH)
    .map(({ page, paragraph, depth }) => ({ title: pages[page - 1]?.split('\n')[paragraph] ?? '', page, depth }));
}

/** Turns the lines of every page into paragraphs in reading order, with headings, page numbers and quick facts. */
export function readStructure(linesByPage: Line[][], outline: OutlineEntry[]): ManualText {
  const split = splitRunningHeads(mergeFontSubsets(linesByPage));
  const printedPages = printedPageNumbers(split.map(({ margins }) => margins));
  const laidOut = split.map(layOut);
  const textOfPages = () => laidOut.map((page) => page.map(({ text }) => text).join('\n'));

  const listings = findListings({ pages: textOfPages(), printedPages });
  const headings = findHeadings(
    laidOut.map((page, at) => (listings.pages.has(at + 1) ? chapterTitleOnly(page) : page)),
    outline,
  );
  for (const { page, paragraph } of headings) {
    const heading = laidOut[page - 1]?.[paragraph];
    if (heading) heading.text = withoutBullet(heading.text);
  }
  const pages = closeLetterGaps(dehyphenate(textOfPages()));
  const text = { pages, outline: bestOutline(outline, pages, headings), headings, printedPages };
  const layoutOf: LayoutOf = (page, paragraph) => ({
    cells: laidOut[page - 1]?.[paragraph]?.cells ?? [],
    isDoubtful: isInBrokenTable(laidOut[page - 1] ?? [], paragraph),
  });
  return { ...text, facts: findQuickFacts(text, layoutOf) };
}
