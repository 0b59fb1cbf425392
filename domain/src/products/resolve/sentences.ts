/** A stretch of a clause's text. */
export interface Span {
  start: number;
  end: number;
}

export interface Sentence extends Span {
  /** What it has in brackets, without the brackets. */
  asides: Span[];
}

const BREAK = new RegExp(
  [
    // A full stop, unless it ends an abbreviation such as "e.g." or "C.V."
    String.raw`(?<!\b(?:[A-Za-z]|[Ii]ncl?|[Ee]xcl?|[Aa]ssy|[Nn]o|approx))\.(?=\s|$)`,
    // A line break, unless the line was only wrapped
    String.raw`(?<!(?:[,/&-]|\b(?:and|or|the|of|by|to|an?|if)) ?\r?)\n(?![ \t]*[a-z])`,
    String.raw`[•●▪·|]`,
  ].join('|'),
  'g',
);

/** List numbers, and words that hedge nothing. */
const NOISE =
  /^[a-z]\.(?= )|(?<![\w)])\(?(?:[a-hA-H]|\d{1,2}|[ivx]{1,4})\)(?<=(?:^|[\s;:,])\(?\w+\))(?<!\([^()]{5,200}\))|\b(?:if|where|when|as) (?:so )?(?:equipped|applicable|fitted)\b(?! (?:with|by|to|at|as))|,? but not limited to|,? without limitation|\band the like\b/gi;

const blank = (text: string) => ' '.repeat(text.length);

/** The text with its noise blanked out, so that offsets stay true. */
export const withoutNoise = (text: string): string => text.replace(NOISE, blank);

/** The outermost brackets in a span. "Head(s)" has none. */
function asidesIn(text: string, { start, end }: Span): Span[] {
  const asides: Span[] = [];
  const opened: number[] = [];
  for (const { 0: bracket, index } of text.slice(start, end).matchAll(/\(e?s\)|[()[\]]/gi)) {
    if ('(['.includes(bracket)) opened.push(start + index + 1);
    const from = ')]'.includes(bracket) ? opened.pop() : undefined;
    if (from !== undefined && opened.length === 0) asides.push({ start: from, end: start + index });
  }
  return asides;
}

/** Splits a span into sentences. `text` is the same text with their asides blanked out. */
export function splitSentences(whole: string, span: Span): { text: string; sentences: Sentence[] } {
  const asides = asidesIn(whole, span);
  const kept = [0, ...asides.map(({ end }) => end + 1)].map((from, at) => {
    const aside = asides[at];
    return aside ? whole.slice(from, aside.start - 1) + ' '.repeat(aside.end - aside.start + 2) : whole.slice(from);
  });
  const text = kept.join('');
  const breaks = [...text.slice(span.start, span.end).matchAll(BREAK)].map(({ index }) => span.start + index);
  const sentences = [span.start - 1, ...breaks]
    .map((before, at) => ({ start: before + 1, end: breaks[at] ?? span.end }))
    .filter(({ start, end }) => /[a-z]{2}/i.test(whole.slice(start, end)))
    .map(({ start, end }) => ({
      start,
      end,
      asides: asides.filter((aside) => aside.start > start && aside.end < end),
    }));
  return { text, sentences };
}

/** A span without the spaces and punctuation at its ends. */
export function trimmed(text: string, { start, end }: Span): Span {
  const isEdge = (at: number) => /[\s,;:.]/.test(text.charAt(at));
  while (start < end && isEdge(start)) start += 1;
  while (start < end && isEdge(end - 1)) end -= 1;
  return { start, end };
}
