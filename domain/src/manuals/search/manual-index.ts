import { writtenWords } from '../../search/words';
import { paragraphsOf, sectionAt, titleOf } from '../sections';
import type { ManualText } from '../text';
import { buildIndex, INDEX_FORMAT } from './build-index';
import { markedPieces, type Piece, snippetOf } from './marks';
import { type OpenIndex, openIndex } from './matches';
import { parseQuery, type Query } from './query';
import { type RankedPassage, rankPassages, sectionOf } from './ranking';
import { createVocabulary } from './vocabulary';

export interface PageHit {
  manualId: string;
  /** Counted from the PDF's first. */
  page: number;
  /** The number on the page itself, if it has one. */
  printedPage: string | null;
  section: string | null;
  /** The heading that the section comes under. */
  parentSection: string | null;
  snippet: Piece[];
  /** The page's own words for what was typed, for the reader to highlight. */
  words: string[];
}

export interface ManualResults {
  hits: PageHit[];
  /** How many pages were found, of which the hits are the best. */
  total: number;
  /** False when even the best hit lacks much of the question. */
  isGoodMatch: boolean;
}

export interface ManualIndex {
  search: (query: string, maxHits: number) => ManualResults;
  /** A whole page, with the words of the query marked. */
  markPage: (manualId: string, page: number, query: string) => Piece[] | undefined;
}

interface OpenManual {
  id: string;
  text: ManualText;
  index: OpenIndex;
}

const MAX_HIGHLIGHTED_WORDS = 12;
const GOOD_COVERAGE = 0.5;
/** A page that scores less than this share of the best is not listed. */
const LOWEST_SCORE_SHARE = 0.25;

function toHit(
  { id, text, index }: OpenManual,
  { passage, page }: RankedPassage,
  query: Query,
  shares: number[],
): PageHit {
  const { parent, page: pageOf, paragraph } = index.passages;
  const headingOf = (number: number) =>
    number < 0 ? null : titleOf(paragraphsOf(text, pageOf[number] ?? 0)[paragraph[number] ?? 0] ?? '');

  const section = sectionOf(index, passage);
  const own = paragraphsOf(text, page).slice(
    paragraph[passage],
    pageOf[passage + 1] === page ? paragraph[passage + 1] : undefined,
  );
  const body = section === passage ? own.slice(1) : own;
  // A heading with only subheadings under it shows the first of them.
  const shown = body.length > 0 ? body : paragraphsOf(text, page).slice((paragraph[passage] ?? 0) + 1);
  const marked = markedPieces(own.join('\n'), query).flatMap((piece) =>
    piece.marked ? writtenWords(piece.text.toLowerCase()) : [],
  );
  return {
    manualId: id,
    page,
    printedPage: text.printedPages?.[page - 1] ?? null,
    section: headingOf(section) ?? sectionAt(text, page),
    parentSection: headingOf(parent[section] ?? -1),
    snippet: snippetOf(section === passage ? (own[0] ?? '') : '', shown, query, shares),
    words: [...new Set(marked)].slice(0, MAX_HIGHLIGHTED_WORDS),
  };
}

/**
 * Opens manuals, given by id, for searching. One that came without an index that this app can read is indexed here,
 * with `pause` awaited after each page.
 */
export async function indexManuals(texts: Map<string, ManualText>, pause?: () => Promise<void>): Promise<ManualIndex> {
  const manuals: OpenManual[] = [];
  for (const [id, text] of texts) {
    const stored = text.index?.format === INDEX_FORMAT ? text.index : await buildIndex(text, pause);
    manuals.push({ id, text, index: openIndex(stored) });
  }
  const indexes = manuals.map(({ index }) => index);
  const vocabulary = createVocabulary(indexes);

  return {
    search(question, maxHits) {
      const query = parseQuery(question, vocabulary);
      const { ranked, shares } = rankPassages(query, indexes);
      const listed = ranked.filter(({ score }) => score >= LOWEST_SCORE_SHARE * (ranked[0]?.score ?? 0));
      const hits = listed.slice(0, maxHits).flatMap((found) => {
        const manual = manuals[found.manual];
        return manual ? toHit(manual, found, query, shares) : [];
      });
      return { hits, total: listed.length, isGoodMatch: (ranked[0]?.signals.coverage ?? 0) >= GOOD_COVERAGE };
    },
    markPage(manualId, page, question) {
      const text = texts.get(manualId)?.pages[page - 1];
      return text === undefined ? undefined : markedPieces(text, parseQuery(question, vocabulary));
    },
  };
}
