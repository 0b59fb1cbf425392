import MiniSearch from 'minisearch';

import type { ManualText } from '../schemas';
import { markedPieces, type Piece, snippetAt, wordAfterHeading } from './marks';
import { type IndexedPage, indexPage, sectionAt } from './pages';
import { readQuery, stemsToMark, type Wanted } from './query';
import { fitOf, weightsIn } from './ranking';
import { createVocabulary } from './vocabulary';

export interface PageHit {
  manualId: string;
  page: number;
  section: string | null;
  snippet: Piece[];
  /** The page's own spellings of what was typed, for the reader to highlight. */
  words: string[];
}

export interface ManualResults {
  hits: PageHit[];
  /** False when no page has every word, and the hits are those that have the most. */
  hasEveryWord: boolean;
}

export interface ManualIndex {
  search: (query: string) => ManualResults;
  /** A whole page, with the words of the query marked. */
  markPage: (manualId: string, page: number, query: string) => Piece[] | undefined;
}

export const MAX_HITS = 25;
const MAX_HIGHLIGHTED_WORDS = 12;
/** About what a slow phone indexes in a frame or two. */
const CHARACTERS_BETWEEN_PAUSES = 12_000;
/** From this many words on, a page may lack one: "how to fix a flat tire" should find "Flat tire". */
const WORDS_TO_SPARE_ONE = 3;

const stemsThatMatter = (wanted: Wanted[]) =>
  new Set(wanted.flatMap(({ filler, stems }) => (filler ? [] : [...stems.keys()])));

const countFound = (weights: number[]) => weights.filter(Boolean).length;

function rankPages(wanted: Wanted[], engine: MiniSearch, pages: IndexedPage[]) {
  const boostTerm = (stem: string) => Math.max(...wanted.map(({ stems }) => stems.get(stem) ?? 0));
  const candidates = engine
    .search([...stemsThatMatter(wanted)].join(' '), { boostTerm })
    // MiniSearch multiplies by the number of terms found, which would reward a page for each completion.
    .map(({ id, score, terms }) => ({
      id: id as number,
      bm25: score / terms.length,
      weights: weightsIn(terms, wanted),
    }));

  const needed = wanted.filter(({ filler }) => !filler).length;
  const most = candidates.reduce((best, { weights }) => Math.max(best, countFound(weights)), 0);
  const fewest = most >= WORDS_TO_SPARE_ONE ? most - 1 : most;
  const anyWanted = new Set(wanted.flatMap(({ stems }) => [...stems.keys()]));
  const ranked = candidates.flatMap(({ id, bm25, weights }) => {
    const page = pages[id];
    if (!page || countFound(weights) < fewest) return [];
    const fit = fitOf(page, weights, wanted, anyWanted);
    return { page, ...fit, score: bm25 * fit.boost };
  });
  return { ranked: ranked.sort((one, other) => other.score - one.score), hasEveryWord: most === needed };
}

/** Indexes manuals, given by id. It awaits `pause` every few pages, so that the screen can draw meanwhile. */
export async function indexManuals(manuals: Map<string, ManualText>, pause: () => Promise<void>): Promise<ManualIndex> {
  const vocabulary = createVocabulary();
  const pages: IndexedPage[] = [];
  const engine = new MiniSearch({
    fields: ['stems'],
    tokenize: (stems) => stems.split(' '),
    processTerm: (stem) => stem,
  });

  let sincePause = 0;
  for (const [manualId, manual] of manuals) {
    for (let number = 1; number <= manual.pages.length; number++) {
      const page = indexPage(manualId, manual, number, vocabulary);
      const stems = [...page.stems, ...page.headings.flatMap((heading) => heading.stems)].join(' ');
      engine.add({ id: pages.push(page) - 1, stems });
      sincePause += page.text.length;
      if (sincePause < CHARACTERS_BETWEEN_PAUSES) continue;
      sincePause = 0;
      await pause();
    }
  }

  function toHit({ page, at, heading }: ReturnType<typeof rankPages>['ranked'][number], wanted: Wanted[]): PageHit {
    const stems = stemsToMark(wanted, page.stems);
    const manual = manuals.get(page.manualId);
    const words = markedPieces(page, stems).flatMap(({ text, marked }) => (marked ? text.toLowerCase() : []));
    return {
      manualId: page.manualId,
      page: page.number,
      section: heading ?? (manual ? sectionAt(manual, page.number) : null),
      snippet: snippetAt(page, stems, heading ? wordAfterHeading(page, heading, at) : at),
      words: [...new Set(words)].slice(0, MAX_HIGHLIGHTED_WORDS),
    };
  }

  return {
    search(query) {
      const wanted = readQuery(query, vocabulary);
      const { ranked, hasEveryWord } = rankPages(wanted, engine, pages);
      return { hits: ranked.slice(0, MAX_HITS).map((found) => toHit(found, wanted)), hasEveryWord };
    },
    markPage(manualId, number, query) {
      const page = pages.find((each) => each.manualId === manualId && each.number === number);
      return page && markedPieces(page, stemsToMark(readQuery(query, vocabulary), page.stems));
    },
  };
}
