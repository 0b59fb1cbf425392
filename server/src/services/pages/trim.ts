// Finds a page's content and its columns from the white space between runs of ink.
import { looseKey } from '@warranty-garage/domain/common/text';

import type { Bitmap, Box } from './pdfium';
import type { Word } from './words';

type Axis = 'rows' | 'columns';

const WHITE_PAPER = 255;
const DARKEST_PAPER = 200;
const PAPER_TOLERANCE = 10;

// Shares of the page's width or height.
const MAX_STRIP_WIDTH = 0.075;
const MIN_STRIP_WIDTH = 0.015;
const MAX_HEAD_HEIGHT = 0.06;
const MAX_RULE_HEIGHT = 0.008;
const OUTER_MARGIN = 0.2;
const PADDING = 0.012;
/** A page with a few words is not blown up to fill the screen. */
const MIN_CONTENT_SIZE = 0.45;

// Shares of the content's width or height.
const MIN_COLUMN_WIDTH = 0.22;
const MIN_GUTTER = 0.007;
/** A rule may cross a gutter, and a title may span the columns. */
const MAX_GUTTER_INK = 0.025;
const TITLE_HEIGHT = 0.1;

/** Of the pixel's darkest channel, so that a pale color counts as ink. */
function lightness({ data, width }: Bitmap, x: number, y: number): number {
  const at = (y * width + x) * 4;
  return Math.min(data[at] ?? 0, data[at + 1] ?? 0, data[at + 2] ?? 0);
}

/** The parts of `box` that runs of inked rows or columns take up. A line with up to `noise` of ink counts as blank. */
function bands(page: Bitmap, box: Box, axis: Axis, { noise = 0, paper = WHITE_PAPER } = {}): Box[] {
  const [from, to] = axis === 'rows' ? (['top', 'bottom'] as const) : (['left', 'right'] as const);
  const ink = new Uint16Array(box[to] + 1);
  for (let y = box.top; y < box.bottom; y++) {
    for (let x = box.left; x < box.right; x++) {
      const line = axis === 'rows' ? y : x;
      if (lightness(page, x, y) < paper - PAPER_TOLERANCE) ink[line] = (ink[line] ?? 0) + 1;
    }
  }
  const found: Box[] = [];
  ink.forEach((count, line) => {
    if (count <= noise) return;
    const last = found.at(-1);
    if (last?.[to] === line) last[to]++;
    else found.push({ ...box, [from]: line, [to]: line + 1 });
  });
  return found;
}

const wordsIn = (words: Word[], box: Box) =>
  words.filter(({ left, top, right, bottom }) => {
    const [x, y] = [(left + right) / 2, (top + bottom) / 2];
    return x >= box.left - 1 && x <= box.right + 1 && y >= box.top - 1 && y <= box.bottom + 1;
  });

/** From the first band that is content to the last. */
function span(all: Box[], isContent: (band: Box) => boolean = () => true): Box | undefined {
  const [first, last] = [all.find(isContent) ?? all[0], all.findLast(isContent) ?? all.at(-1)];
  return first && last && { left: first.left, top: first.top, right: last.right, bottom: last.bottom };
}

/** A thumb tab, a colored border or a crop mark. A column of symbols is none of these. */
function isSideStrip(page: Bitmap, words: Word[], band: Box): boolean {
  const width = (band.right - band.left) / page.width;
  const inside = wordsIn(words, band).filter(({ text }) => /\p{L}{2}/u.test(text));
  if (width > MAX_STRIP_WIDTH || inside.some(({ isSideways }) => !isSideways)) return false;
  if (band.left === 0 || band.right === page.width) return true;
  return width > MIN_STRIP_WIDTH && bands(page, band, 'rows').some(({ top, bottom }) => bottom - top > page.height / 2);
}

/** The page between the strips at its sides. They are looked for halfway down, where no running head joins them. */
function betweenSideStrips(page: Bitmap, words: Word[]): Box {
  const whole = { left: 0, top: 0, right: page.width, bottom: page.height };
  const margin = Math.round(page.height * OUTER_MARGIN);
  const all = bands(page, { ...whole, top: margin, bottom: page.height - margin }, 'columns');
  const [first, last] = [all[0], all.at(-1)];
  const isLeft = first && first.left < page.width * OUTER_MARGIN && isSideStrip(page, words, first);
  const isRight = last && last.right > page.width * (1 - OUTER_MARGIN) && isSideStrip(page, words, last);
  return { ...whole, left: isLeft ? first.right + 1 : 0, right: isRight ? last.left - 1 : page.width };
}

/** A running head or foot, or its rule. Their words are the ones that the page's own text lacks. */
function isRunningHead(page: Bitmap, words: Word[], extra: Set<Word>, band: Box): boolean {
  const [top, bottom] = [band.top / page.height, band.bottom / page.height];
  if (bottom - top > MAX_HEAD_HEIGHT || (bottom > OUTER_MARGIN && top < 1 - OUTER_MARGIN)) return false;
  const inside = wordsIn(words, band);
  if (inside.length === 0) return top === 0 || bottom === 1 || bottom - top <= MAX_RULE_HEIGHT;
  return inside.filter((word) => extra.has(word)).length * 3 >= inside.length;
}

function withoutHeadsAndTabs(page: Bitmap, words: Word[], bodyText: string): Box | undefined {
  const body = looseKey(bodyText);
  const extra = new Set(words.filter(({ text }) => !body.includes(looseKey(text))));
  // The two readings of the page disagree, or it is a scan.
  if (extra.size * 2 >= words.length) return undefined;
  const inner = betweenSideStrips(page, words);
  const rows = span(bands(page, inner, 'rows'), (band) => !isRunningHead(page, words, extra, band));
  return rows && span(bands(page, rows, 'columns'), (band) => !isSideStrip(page, words, band));
}

function padded(start: number, end: number, size: number, padding: number): [number, number] {
  const length = Math.min(size, Math.max(end - start + 2 * padding, Math.ceil(size * MIN_CONTENT_SIZE)));
  const from = Math.max(0, Math.min(start - padding, size - length));
  return [from, from + length];
}

/**
 * The part of a page to show, in the bitmap's pixels, as the words' boxes are.
 * Without `bodyText`, the page's text less its running heads, only white space is trimmed.
 */
export function contentBox(page: Bitmap, words: Word[], bodyText: string | null): Box {
  const whole = { left: 0, top: 0, right: page.width, bottom: page.height };
  const inner = (bodyText ? withoutHeadsAndTabs(page, words, bodyText) : undefined) ?? whole;
  const inked = span(bands(page, span(bands(page, inner, 'rows')) ?? inner, 'columns')) ?? whole;
  const gaps = bands(page, { ...inked, left: 0, right: page.width }, 'columns')
    .map((band) => Math.max(inked.left - band.right, band.left - inked.right) - 1)
    .filter((gap) => gap >= 0);
  // It stops short of a trimmed strip.
  const padding = Math.min(Math.round(page.width * PADDING), ...gaps);
  const [left, right] = padded(inked.left, inked.right, page.width, padding);
  const [top, bottom] = padded(inked.top, inked.bottom, page.height, padding);
  return { left, top, right, bottom };
}

/** A narrow run of bullets, step numbers or symbols belongs to the column after it. */
export function findColumns(page: Bitmap, content: Box): Box[] {
  const width = content.right - content.left;
  const isNarrow = ({ left, right }: Box) => right - left < width * MIN_COLUMN_WIDTH;
  const columns: Box[] = [];
  const height = content.bottom - content.top;
  const belowTitle = { ...content, top: content.top + Math.round(height * TITLE_HEIGHT) };
  const paper = Math.max(DARKEST_PAPER, lightness(page, content.left + 1, content.bottom - 2));
  for (const band of bands(page, belowTitle, 'columns', { noise: height * MAX_GUTTER_INK, paper })) {
    const last = columns.at(-1);
    const isApart = last && !isNarrow(last) && band.left - last.right >= width * MIN_GUTTER;
    if (!last || (isApart && !isNarrow({ ...band, right: content.right }))) columns.push(band);
    else last.right = band.right;
  }
  // A ragged right edge has little ink, so each column reaches to the next.
  const padding = page.width * PADDING * 0.5;
  return columns.map((column, at) => ({
    ...column,
    left: at === 0 ? content.left : column.left - padding,
    right: columns[at + 1]?.left ?? content.right,
  }));
}
