import type { PageRange } from '@warranty-garage/domain';
import { countPages } from '@warranty-garage/domain/manuals/page-ranges';
import { type getDocumentProxy, getResolvedPDFJS } from 'unpdf';

import { type Line, toLines } from './lines';
import { characterCount, sumOf } from './statistics';

export type Pdf = Awaited<ReturnType<typeof getDocumentProxy>>;
type Page = Awaited<ReturnType<Pdf['getPage']>>;

export interface PageContent {
  /** A `scanned` page is a picture with no more text than a stamp. An `empty` one draws nothing at all. */
  kind: 'text' | 'scanned' | 'empty' | 'unreadable';
  lines: Line[];
}

const LONGEST_STAMP = 160;
/** A blank or picture page or two may stand between chapters. More in a row are damaged or scanned. */
const MOST_IN_A_ROW = 3;
const USUAL_PICTURE_SHARE = 0.1;
const PAGES_PER_SHEET = 16;

async function kindOf(page: Page, lines: Line[]): Promise<PageContent['kind']> {
  if (characterCount(lines) > LONGEST_STAMP) return 'text';
  const { OPS } = await getResolvedPDFJS();
  const { fnArray, argsArray } = await page.getOperatorList();
  if (lines.length === 0 && fnArray.length <= 1) return 'empty';
  // Pictures are not decoded, but each is placed by a transform that scales a unit square to its size.
  const transforms = (argsArray as number[][]).filter((_, at) => fnArray[at] === OPS.transform);
  const pictured = sumOf(transforms, ([a = 0, b = 0, c = 0, d = 0]) => Math.abs(a * d - b * c));
  const { width, height } = page.getViewport({ scale: 1 });
  return lines.length === 0 || pictured > (width * height) / 2 ? 'scanned' : 'text';
}

/** One broken page doesn't cost the owner the others. */
export async function readPage(pdf: Pdf, number: number): Promise<PageContent> {
  try {
    const page = await pdf.getPage(number);
    const { items } = await page.getTextContent();
    const lines = toLines(items.filter((item) => 'str' in item));
    const kind = await kindOf(page, lines);
    page.cleanup();
    return { kind, lines };
  } catch {
    return { kind: 'unreadable', lines: [] };
  }
}

function rangesOf(pages: PageContent[], kinds: PageContent['kind'][]): PageRange[] {
  const ranges: PageRange[] = [];
  pages.forEach(({ kind }, at) => {
    if (!kinds.includes(kind)) return;
    const last = ranges.at(-1);
    if (last?.to === at) last.to++;
    else ranges.push({ from: at + 1, to: at + 1 });
  });
  return ranges;
}

const isLong = ({ from, to }: PageRange) => to - from >= MOST_IN_A_ROW;

export function damagedRanges(pages: PageContent[]): PageRange[] {
  const isUnreadable = ({ from, to }: PageRange) => pages.slice(from - 1, to).some(({ kind }) => kind === 'unreadable');
  // A printer fills up the last sheet with blank pages, before the back cover.
  const isPadding = ({ from, to }: PageRange) =>
    to >= pages.length - 2 && to - from < Math.min(PAGES_PER_SHEET, from / 10);
  return rangesOf(pages, ['empty', 'unreadable']).filter(
    (range) => isUnreadable(range) || (isLong(range) && !isPadding(range)),
  );
}

/** None if the only pictures are a cover and the odd full-page drawing. */
export function countScannedPages(pages: PageContent[]): number {
  const ranges = rangesOf(pages, ['scanned']);
  const count = countPages(ranges);
  return ranges.some(isLong) || count > USUAL_PICTURE_SHARE * pages.length ? count : 0;
}
