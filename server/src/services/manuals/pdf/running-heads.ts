import { groupBy } from '@warranty-garage/domain/common/group-by';

import type { Line } from './lines';
import { characterCount, dominant, sumOf } from './statistics';
import { findThumbTabs } from './thumb-tabs';

/** How many baselines at the top of a page, and at its bottom, may be a running head or foot. */
const EDGE_BASELINES = 3;
const NEARBY_PAGES = [-2, -1, 1, 2];
const MIN_PAGES = 3;
const MIN_PAGE_SHARE = 0.12;
const MIN_REPEATED_SHARE = 0.65;
/** Where this many times as many other lines stand, a repeated one is part of the text. */
const MOST_LINES_AROUND = 3.5;
/** A running head this much larger than the text also serves as its chapter's title. */
const TITLE_SCALE = 1.3;

const withoutDigits = ({ text }: Line) => text.replace(/[\d\s]+/g, '');

function edgeLines(lines: Line[]): Line[] {
  const upright = lines.filter(({ isRotated }) => !isRotated);
  const baselines = [...new Set(upright.map(({ baseline }) => Math.round(baseline)))].sort((a, b) => a - b);
  const edges = [...baselines.slice(0, EDGE_BASELINES), ...baselines.slice(-EDGE_BASELINES)];
  return upright.filter(({ baseline }) => edges.includes(Math.round(baseline)));
}

export interface SplitPage {
  content: Line[];
  margins: Line[];
  /** Whether its content has, above all else, a running head that was kept as a chapter's title. */
  hasTitle: boolean;
}

/**
 * Parts each page's content from its running heads, feet and thumb tabs. Those stand at one height on many pages,
 * and mostly say what the pages around them say there.
 */
export function splitRunningHeads(pages: Line[][]): SplitPage[] {
  const candidates = pages.map((lines, page) =>
    [...edgeLines(lines), ...lines.filter(({ isRotated }) => isRotated)].map((line) => ({
      line,
      page,
      wording: withoutDigits(line),
      slot: line.isRotated ? 'rotated' : `${Math.round(line.baseline)} ${line.size}`,
    })),
  );
  type Candidate = (typeof candidates)[number][number];
  const repeats = ({ page, wording, slot }: Candidate, offsets = NEARBY_PAGES) =>
    offsets.some((offset) =>
      candidates[page + offset]?.some(
        (other) => other.wording === wording && (slot === 'rotated' || other.slot === slot),
      ),
    );

  const all = pages.flat();
  const bodySize = dominant(all, ({ size }) => size) ?? 0;
  const isTitle = ({ line }: Candidate) => line.size >= TITLE_SCALE * bodySize;
  const byBaseline = groupBy(all, ({ baseline }) => Math.round(baseline));
  const linesAround = ({ baseline }: Line) =>
    sumOf([-4, -3, -2, -1, 0, 1, 2, 3, 4], (step) => byBaseline.get(Math.round(baseline) + step)?.length ?? 0);

  const found = [...groupBy(candidates.flat(), ({ slot }) => slot)].flatMap(([slot, group]) => {
    const repeated = group.filter((candidate) => repeats(candidate));
    if (slot === 'rotated') return repeated;
    const isCommon = new Set(group.map(({ page }) => page)).size >= Math.max(MIN_PAGES, MIN_PAGE_SHARE * pages.length);
    const isInMargin = group[0] && linesAround(group[0].line) < MOST_LINES_AROUND * group.length;
    return isCommon && isInMargin && repeated.length >= MIN_REPEATED_SHARE * group.length
      ? group
      : repeated.filter(isTitle);
  });

  const opensChapter = (head: Candidate) =>
    !head.line.isRotated && isTitle(head) && /\p{L}{3}/u.test(head.wording) && !repeats(head, [-2, -1]);
  const heads = found.filter((head) => !opensChapter(head)).map(({ line }) => line);
  const margins = new Set([...heads, ...findThumbTabs(pages)]);
  // Pages that are mostly alike are forms, and what they repeat is their content.
  if (characterCount([...margins]) > characterCount(all) / 2) margins.clear();
  const titles = new Set(found.filter(opensChapter).map(({ line }) => line));
  return pages.map((lines) => {
    const content = lines.filter((line) => !margins.has(line));
    const isTopmost = (line: Line) => content.every((other) => other === line || other.baseline > line.baseline);
    return {
      content,
      margins: lines.filter((line) => margins.has(line)),
      hasTitle: content.some((line) => titles.has(line) && isTopmost(line)),
    };
  });
}

/** "355", or "7-12" where each chapter counts its own pages, at either end of a line. */
const PAGE_NUMBERS = [/^(\d{1,2}[-–.])?(\d{1,4})(?= |$)/, /(?:^| )(\d{1,2}[-–.])?(\d{1,4})$/];

/** The number printed on each page: the one in its margins that counts up with the pages around it. */
export function printedPageNumbers(margins: Line[][]): (string | null)[] {
  const candidates = margins.map((lines, page) =>
    lines.flatMap(({ text }) =>
      PAGE_NUMBERS.flatMap((pattern) => {
        const [, chapter = '', number] = pattern.exec(/\p{L}/u.test(text) ? text : text.replace(/^-|-$| /g, '')) ?? [];
        return number ? { chapter, offset: Number(number) - page } : [];
      }),
    ),
  );
  return candidates.map((own, page) => {
    const support = ({ chapter, offset }: (typeof own)[number], steps: number[]) =>
      steps.some((step) =>
        candidates[page + step]?.some((other) => other.chapter === chapter && other.offset === offset),
      );
    const numbering =
      own.find((each) => support(each, [-2, 2])) ??
      own.find((each) => support(each, [-1, 1])) ??
      candidates[page - 1]?.find((each) => support(each, [1, 2]));
    return numbering ? `${numbering.chapter}${numbering.offset + page}` : null;
  });
}
