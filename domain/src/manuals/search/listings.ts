import type { ManualText } from '../text';

/** An entry of a contents or index page. */
export interface Pointer {
  title: string;
  /** Counted from the PDF's first. */
  page: number;
}

/** What follows an entry's title: "… 12", "· 4-7, 4-9", "P. 96" or "31–33". */
const PAGE_LIST = /(?:[ …·,]|\b[Pp](?:age|\.)){1,8}((?:\d{1,4}(?:[-–]\d{1,4})?(?:, ?|$)){1,12})$/;
const LONGEST_ENTRY = 200;
const MIN_ENTRIES = 5;
const MIN_UNNUMBERED_ENTRIES = 10;
const FRONT_SHARE = 0.1;
const SENTENCE_END = /\p{Ll}{2}\)?[.!](?: |$)|\)\.$/u;

const wordsOf = (text: string) => text.toLowerCase().match(/\p{L}{3,}/gu) ?? [];

function toEntry(line: string) {
  const match = line.length <= LONGEST_ENTRY ? PAGE_LIST.exec(line) : null;
  const title = line.slice(0, match?.index);
  return match?.[1] && /\p{L}{2}/u.test(title) ? { line, title, labels: match[1].split(/, ?/) } : [];
}

/** Finds the contents and index pages, which name every subject and explain none, and where their entries lead. */
export function findListings({ pages, printedPages = [] }: Pick<ManualText, 'pages' | 'printedPages'>) {
  const byPrinted = new Map(printedPages.flatMap((label, at) => (label ? [[label, at + 1] as const] : [])).reverse());
  const lowered = pages.map((text) => text.toLowerCase());
  const pageOf = (label: string) =>
    byPrinted.size === 0 ? parseInt(label) : (byPrinted.get(label) ?? byPrinted.get(String(parseInt(label))) ?? 0);
  const isConfirmed = ({ title, page }: Pointer) => wordsOf(title).some((word) => lowered[page - 1]?.includes(word));
  const frontPages = Math.floor(FRONT_SHARE * pages.length);
  const laterLines = new Set(lowered.slice(frontPages).flatMap((text) => text.split('\n')));

  const listings = { pages: new Set<number>(), pointers: [] as Pointer[] };
  pages.forEach((text, at) => {
    const lines = text.split(/[\n\u2028]/);
    const entries = lines.flatMap(toEntry).map(({ line, title, labels }) => ({
      line,
      pointers: labels.map((label) => ({ title, page: pageOf(label) })).filter(isConfirmed),
    }));
    // A table of figures also has lines that end in numbers, but those don't lead to pages about them.
    const credible = entries.filter(({ line, pointers }) => pointers.length > 0 || line.includes('…'));
    const isList = credible.length >= MIN_ENTRIES && credible.length > 0.6 * entries.length;
    if (isList) listings.pointers.push(...credible.flatMap(({ pointers }) => pointers));

    const sentences = lines.filter((line) => SENTENCE_END.test(line)).length;
    const fillsPage = credible.reduce((sum, { line }) => sum + line.length, 0) > 0.4 * text.length;
    // A download site puts a list of the headings in front, with links in place of numbers.
    const isUnnumbered =
      at < frontPages &&
      !printedPages[at] &&
      sentences < 0.05 * lines.length &&
      lines.length >= MIN_UNNUMBERED_ENTRIES &&
      (listings.pages.has(at) ||
        lines.filter((line) => laterLines.has(line.toLowerCase())).length > 0.1 * lines.length);
    if (isUnnumbered || (isList && fillsPage && sentences < 0.2 * credible.length)) listings.pages.add(at + 1);
  });
  return listings;
}
