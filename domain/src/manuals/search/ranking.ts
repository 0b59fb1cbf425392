import type { IndexedPage } from './pages';
import type { Wanted } from './query';

const PHRASE_BOOST = 3;
const HEADING_BOOST = 4;
const LISTING_SHARE = 0.3;

export interface Fit {
  /** Multiplies the page's BM25 score. */
  boost: number;
  /** The word at which the best run of typed words starts. */
  at: number;
  /** The heading that has most of the typed words. */
  heading: string | null;
}

/** How well some stems answer each of the words that matter, from 0 to 1. */
export const weightsIn = (stems: string[], wanted: Wanted[]): number[] =>
  wanted.filter(({ filler }) => !filler).map((word) => Math.max(0, ...stems.map((stem) => word.stems.get(stem) ?? 0)));

const average = (numbers: number[]) => numbers.reduce((sum, number) => sum + number, 0) / numbers.length;

/** How far a page follows the typed words, starting from one of each. Fillers alone count for nothing. */
function runLength(stems: string[], at: number, wanted: Wanted[], first: number): number {
  let length = 0;
  let matters = false;
  for (let step = 0; first + step < wanted.length; step++) {
    const word = wanted[first + step];
    const weight = word?.stems.get(stems[at + step] ?? '');
    if (!word || !weight) break;
    length += weight;
    matters ||= !word.filler;
  }
  return matters ? length : 0;
}

/** The longest stretch of a page that has typed words in their typed order. */
function bestRun(stems: string[], wanted: Wanted[], anyWanted: Set<string>) {
  let best = { at: 0, length: 0 };
  for (let at = 0; at < stems.length && best.length < wanted.length; at++) {
    if (!anyWanted.has(stems[at] ?? '')) continue;
    for (let first = 0; first < wanted.length; first++) {
      const length = runLength(stems, at, wanted, first);
      if (length > best.length) best = { at, length };
    }
  }
  return best;
}

/** Short headings win: "Towing" is more about towing than "Tire pressure when towing" is. */
function bestHeading({ headings }: IndexedPage, wanted: Wanted[], anyWanted: Set<string>) {
  let best: { title: string | null; fit: number } = { title: null, fit: 0 };
  for (const { title, stems } of headings) {
    const share = stems.filter((stem) => anyWanted.has(stem)).length / Math.max(stems.length, 1);
    const fit = average(weightsIn(stems, wanted)) ** 2 * (1 + share);
    if (fit > best.fit) best = { title, fit };
  }
  return best;
}

/** What BM25 can't see: whether the words stand together, head a section, or are only listed. */
export function fitOf(page: IndexedPage, weights: number[], wanted: Wanted[], anyWanted: Set<string>): Fit {
  const run = bestRun(page.stems, wanted, anyWanted);
  const heading = bestHeading(page, wanted, anyWanted);
  const phrase = PHRASE_BOOST ** (run.length * (run.length / wanted.length));
  const boost = average(weights) ** 2 * phrase * (1 + HEADING_BOOST * heading.fit);
  return { boost: page.isListing ? boost * LISTING_SHARE : boost, at: run.at, heading: heading.title };
}
