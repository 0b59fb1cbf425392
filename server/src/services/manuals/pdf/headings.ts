import { groupBy } from '@warranty-garage/domain/common/group-by';
import { looseKey, type ManualHeading, type OutlineEntry } from '@warranty-garage/domain';

import type { Paragraph } from './paragraphs';
import { characterCount, dominant } from './statistics';

const LONGEST_HEADING = 130;
const MOST_LINES = 4;
const LARGER = 1.1;
/** The share of the pages, at each end, that may be covers and title pages. */
const COVER_SHARE = 0.06;

/** The labels of warning boxes and of continued text, which are set like headings and name no subject. */
const LABEL =
  /^\W*(?:\w ?)?(?:warnings?|caution|danger|notice|notes?|important|attention|information|tips?|hint|continued|for the sake of the environment)\W*$/i;
/** Some makers open each warning with a bold sentence that has no full stop. */
const ADMONITION = /^(?:do not|don['’]t|never|always|(?:be|make) sure|only use|use only) /i;
const REFERENCE = /^(?:fig(?:ure)?|table)\.? ?\d|\bpage \d/i;
const QUANTITY = /^\d[\d.,\s-]* (?:kPa|psi|bar|mm|kg|lbs?|N.?m|rpm)\b/;
const TITLE_CASE = /^\p{Lu}\S*(?: (?:[\p{Lu}\d(—–-]\S*|an?|and|f?or|in|of|on|the|to|with))+$/u;

const styleOf = ({ font, size }: Paragraph) => `${font} ${size}`;
const isCapitals = (text: string) => text === text.toUpperCase();

export const withoutBullet = (text: string): string => text.replace(/^• /, '');

function readsAsTitle({ text, lineCount, isUniform }: Paragraph): boolean {
  if (!isUniform || text.length > LONGEST_HEADING || lineCount > MOST_LINES) return false;
  const title = withoutBullet(text);
  const startsWell = /^[“"]?(?:[\p{Lu}\p{Lo}\d]|\p{Ll}-?\p{Lu})/u.test(title);
  return (
    startsWell &&
    /\p{L}{3}|\p{Lo}/u.test(title) &&
    !/[.,;]$|\. ?\(.*\)$|…/.test(title) &&
    !LABEL.test(title) &&
    !REFERENCE.test(title) &&
    !QUANTITY.test(title)
  );
}

/** Which styles are used for running text, and which for captions. */
function surveyStyles(all: Paragraph[]) {
  const [prose, unaligned] = [new Set<string>(), new Set<string>()];
  const placed = all.map((paragraph, at) => ({ ...paragraph, next: all[at + 1] }));
  for (const [style, group] of groupBy(placed, styleOf)) {
    const titles = group.filter(readsAsTitle);
    if (characterCount(titles) < characterCount(group.filter(({ text }) => !LABEL.test(text))) / 2) prose.add(style);
    const aligned = titles.filter(({ left, size, next }) => next && Math.abs(next.left - left) < 2 * size);
    if (aligned.length < 0.4 * titles.length) unaligned.add(style);
  }
  return { prose, unaligned };
}

/** Larger type outranks smaller. At one size, capitals come first and a bulleted heading last. */
const prominence = ({ size, text, font }: Paragraph, bodyFont: string | undefined) =>
  size + (isCapitals(text) ? 0.04 : 0) + (font === bodyFont ? 0 : 0.02) - (text.startsWith('•') ? 0.01 : 0);

/**
 * Finds the headings by their type. pdf.js tells fonts apart without naming their weight, so bold is taken to be
 * a font other than that of the text underneath.
 */
export function findHeadings(pages: Paragraph[][], outline: OutlineEntry[]): ManualHeading[] {
  const all = pages.flat();
  const bodyFont = dominant(all, ({ font }) => font);
  const bodySize = dominant(all, ({ size }) => size) ?? 0;
  const { prose, unaligned } = surveyStyles(all);
  const outlined = new Set(outline.map(({ page, title }) => `${page} ${looseKey(title)}`));

  function isHeading(paragraph: Paragraph, at: number, page: Paragraph[], pageFont: string | undefined): boolean {
    const { text, size, font, top, bottom, left } = paragraph;
    if (!readsAsTitle(paragraph) || ADMONITION.test(withoutBullet(text))) return false;
    const isLarger = size >= LARGER * bodySize;
    const titlesWarning = (other: Paragraph | undefined) =>
      other && LABEL.test(other.text) && other.top < bottom && other.bottom > top - (isLarger ? 0 : 2 * size);
    if (titlesWarning(page[at - 1]) || titlesWarning(page[at + 1])) return false;

    const next = page[at + 1];
    if (prose.has(styleOf(paragraph)) && [bodyFont, pageFont].includes(font)) {
      const leadsText = next && next.lineCount > 1 && Math.abs(next.left - left) < size && next.top - bottom < size;
      return !!leadsText && TITLE_CASE.test(text) && !text.endsWith(':');
    }
    if (isLarger) return true;
    const below = page.slice(at + 1, at + 4).find((each) => !readsAsTitle(each) || each.font !== font);
    if (!below || unaligned.has(styleOf(paragraph)) || text.endsWith(':')) return false;
    return (
      size >= Math.min(bodySize, below.size) * 0.97 && size >= 0.85 * bodySize && styleOf(below) !== styleOf(paragraph)
    );
  }

  const found = pages.flatMap((page, index) => {
    const pageFont = dominant(page, ({ font }) => font);
    return page.flatMap((paragraph, at) => {
      const isOutlined =
        paragraph.text.length <= LONGEST_HEADING && outlined.has(`${index + 1} ${looseKey(paragraph.text)}`);
      if (!isOutlined && !isHeading(paragraph, at, page, pageFont)) return [];
      return { page: index + 1, paragraph: at, rank: prominence(paragraph, bodyFont) };
    });
  });

  // The cover's large type is a title, and the chapters don't come under it.
  const coverPages = pages.length > 4 ? Math.ceil(COVER_SHARE * pages.length) : 0;
  const inside = found.filter(({ page }) => Math.min(page - 1, pages.length - page) >= coverPages);
  const highest = inside.reduce((most, { rank }) => Math.max(most, rank), 0);
  const open: number[] = [];
  return found.map(({ rank, ...place }) => {
    while ((open.at(-1) ?? Infinity) <= rank) open.pop();
    return { ...place, depth: open.push(rank > highest ? 0 : rank) - 1 };
  });
}
