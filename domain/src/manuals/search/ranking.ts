import { type Finding, findWords } from './findings';
import type { IndexedPage } from './pages';
import type { Wanted } from './query';
import type { Vocabulary } from './vocabulary';

const PHRASE_BOOST = 3;
const HEADING_BOOST = 4;
const LISTING_SHARE = 0.3;
/** From this many words on, a page may lack one: "how to fix a flat tire" should find "Flat tire". */
const WORDS_TO_SPARE_ONE = 3;

export interface RankedPage {
  page: IndexedPage;
  score: number;
  /** The page's word at which the best run of typed words starts. */
  at: number;
  /** The heading that has most of the typed words. */
  heading: string | null;
  /** Whether that heading is about what was typed, and doesn't merely share a word with it. */
  isHeaded: boolean;
}

const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);
const countFound = ({ weights }: Finding) => weights.reduce((count, weight) => (weight > 0 ? count + 1 : count), 0);

/** Adds what BM25 can't see: whether the words stand together, head a section, or are only listed. */
function scorer(wanted: Wanted[], needed: Wanted[]) {
  const anyWanted = new Set(wanted.flatMap(({ stems }) => [...stems.keys()]));
  const isWanted = (stem: string) => anyWanted.has(stem);

  /** Short headings win: "Towing" is more about towing than "Tire pressure when towing" is. */
  function headingFit(stems: string[]): number {
    if (!stems.some(isWanted)) return 0;
    const weights = needed.map((word) => stems.reduce((best, stem) => Math.max(best, word.stems.get(stem) ?? 0), 0));
    return (sum(weights) / needed.length) ** 2 * (1 + stems.filter(isWanted).length / stems.length);
  }

  return ({ page, bm25, weights, runLength, runStart }: Finding): RankedPage => {
    let heading: string | null = null;
    let bestFit = 0;
    for (const { title, stems } of page.headings) {
      const fit = headingFit(stems);
      if (fit > bestFit) [heading, bestFit] = [title, fit];
    }
    const phrase = PHRASE_BOOST ** (runLength * (runLength / wanted.length));
    const boost = (sum(weights) / needed.length) ** 2 * phrase * (1 + HEADING_BOOST * bestFit);
    return {
      page,
      score: bm25 * boost * (page.isListing ? LISTING_SHARE : 1),
      at: runStart - page.from,
      heading,
      isHeaded: bestFit >= 1,
    };
  };
}

export function rankPages(wanted: Wanted[], vocabulary: Vocabulary, pages: IndexedPage[]) {
  const needed = wanted.filter(({ filler }) => !filler);
  const findings = findWords(wanted, vocabulary, pages);
  const counts = findings.map(countFound);
  const most = counts.reduce((best, count) => Math.max(best, count), 0);
  const fewest = most >= WORDS_TO_SPARE_ONE ? most - 1 : most;
  const ranked = findings.filter((_, at) => (counts[at] ?? 0) >= fewest).map(scorer(wanted, needed));
  return { ranked: ranked.sort((one, other) => other.score - one.score), hasEveryWord: most === needed.length };
}
