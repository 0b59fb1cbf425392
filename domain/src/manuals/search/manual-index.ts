import type { ManualText } from '../schemas';
import { markedPieces, type Piece, snippetAt, wordUnder } from './marks';
import { type IndexedPage, indexPages, sectionAt } from './pages';
import { readQuery, stemsToMark, type Wanted } from './query';
import { type RankedPage, rankPages } from './ranking';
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
  /** How many pages were found, of which the hits are the best. */
  total: number;
  /** False when no page has every word, and the hits are those that have the most. */
  hasEveryWord: boolean;
}

export interface ManualIndex {
  search: (query: string, maxHits: number) => ManualResults;
  /** A whole page, with the words of the query marked. */
  markPage: (manualId: string, page: number, query: string) => Piece[] | undefined;
}

const MAX_HIGHLIGHTED_WORDS = 12;
/** About what a slow phone indexes in a frame or two. */
const CHARACTERS_BETWEEN_PAUSES = 12_000;

/** Indexes manuals, given by id. It awaits `pause` every few pages, so that the screen can draw meanwhile. */
export async function indexManuals(manuals: Map<string, ManualText>, pause: () => Promise<void>): Promise<ManualIndex> {
  const vocabulary = createVocabulary();
  const pages: IndexedPage[] = [];

  let sincePause = 0;
  for (const [manualId, manual] of manuals) {
    for (const page of indexPages(manualId, manual, vocabulary)) {
      pages.push(page);
      sincePause += page.text.length;
      if (sincePause < CHARACTERS_BETWEEN_PAUSES) continue;
      sincePause = 0;
      await pause();
    }
  }

  const marksOn = ({ from, to }: IndexedPage, wanted: Wanted[]) =>
    stemsToMark(wanted, vocabulary.sequence.slice(from, to));

  function toHit({ page, at, heading, isHeaded }: RankedPage, wanted: Wanted[]): PageHit {
    const stems = marksOn(page, wanted);
    // A hit already shows its heading, so the snippet starts with the text underneath.
    const under = heading && isHeaded ? wordUnder(page, heading) : -1;
    // The run may be in a heading that only the outline has.
    const first = [under, at].find((word) => word >= 0 && word < page.words().length) ?? 0;
    const manual = manuals.get(page.manualId);
    const words = page
      .words()
      .filter(({ stem }) => stems.has(stem))
      .map(({ written }) => written.toLowerCase());
    return {
      manualId: page.manualId,
      page: page.number,
      section: heading ?? (manual ? sectionAt(manual, page.number) : null),
      snippet: snippetAt(page, stems, first),
      words: [...new Set(words)].slice(0, MAX_HIGHLIGHTED_WORDS),
    };
  }

  return {
    search(query, maxHits) {
      const wanted = readQuery(query, vocabulary);
      const { ranked, hasEveryWord } = rankPages(wanted, vocabulary, pages);
      const hits = ranked.slice(0, maxHits).map((found) => toHit(found, wanted));
      return { hits, total: ranked.length, hasEveryWord };
    },
    markPage(manualId, number, query) {
      const page = pages.find((each) => each.manualId === manualId && each.number === number);
      return page && markedPieces(page, marksOn(page, readQuery(query, vocabulary)));
    },
  };
}
