import { FIGURES } from '../amounts';
import { CELL_BREAK } from '../paragraphs';
import type { Piece } from '../piece';
import type { Query, Wording } from './query';

export type { Piece };

interface Mark {
  start: number;
  end: number;
  wording: Wording;
}

const CHARACTERS_BEFORE = 40;
/** A figure this far into a snippet still shows in its four lines. */
const CHARACTERS_BEFORE_FIGURE = 90;
const SNIPPET_LENGTH = 190;
const FAINT_WEIGHT = 0.3;

/** "Starter" stands in for "start" only in a text that lacks the word itself. */
function findMarks(text: string, { wordings, tokenize }: Query): Mark[] {
  const tokens = tokenize(text);
  const present = new Set(tokens.map(({ term }) => term));
  const marks: Mark[] = [];
  for (const wording of wordings) {
    const { terms } = wording;
    if (!terms.every((term) => present.has(term))) continue;
    tokens.forEach(({ start, term }, at) => {
      if (term === terms[0] && terms.every((each, step) => tokens[at + step]?.term === each))
        marks.push({ start, end: tokens[at + terms.length - 1]?.end ?? start, wording });
    });
  }
  const found = new Set(marks.flatMap(({ wording }) => (wording.weight > FAINT_WEIGHT ? wording.covers : [])));
  return marks
    .filter(({ wording }) => wording.weight > FAINT_WEIGHT || !wording.covers.some((word) => found.has(word)))
    .sort((one, other) => one.start - other.start);
}

/** A text, cut at each word or phrase that was searched for. Words that stand together get one mark. */
export function markedPieces(text: string, query: Query): Piece[] {
  const pieces: Piece[] = [];
  let done = 0;
  for (const { start, end } of findMarks(text, query)) {
    if (end <= done) continue;
    const [gap, last] = [text.slice(done, start), pieces.at(-1)];
    if (last && ['', ' '].includes(gap)) last.text += text.slice(done, end);
    else pieces.push({ text: gap, marked: false }, { text: text.slice(start, end), marked: true });
    done = end;
  }
  return [...pieces, { text: text.slice(done), marked: false }].filter((piece) => piece.text !== '');
}

/** Where a snippet should start: in the paragraph with most of the question, or with the figure that it asks for. */
function bestPlace(paragraphs: string[], query: Query, shares: number[], inHeading: Set<number>) {
  const marks = paragraphs.map((paragraph) => findMarks(paragraph, query));
  const covered = (some: Mark[] = []) =>
    shares.reduce((sum, share, word) => {
      const weights = some.map(({ wording }) => (wording.covers.includes(word) ? wording.weight : 0));
      return sum + (inHeading.has(word) ? 0 : share * Math.max(0, ...weights));
    }, 0);

  const places = paragraphs.map((text, paragraph) => {
    const figure = query.figure ? text.search(FIGURES[query.figure]) : -1;
    const own = covered(marks[paragraph]);
    if (figure < 0) {
      const first = marks[paragraph]?.find(({ wording }) => wording.covers.some((word) => !inHeading.has(word)));
      return { paragraph, offset: (first?.start ?? 0) - CHARACTERS_BEFORE, score: own };
    }
    // A table's row may take its subject from a label above it.
    const label = paragraphs[paragraph - 1];
    const above = label && label.length + figure < CHARACTERS_BEFORE_FIGURE ? covered(marks[paragraph - 1]) : 0;
    if (above > own) return { paragraph: paragraph - 1, offset: 0, score: 1.5 + above };
    return { paragraph, offset: figure - CHARACTERS_BEFORE_FIGURE, score: 1.5 + own };
  });
  return places.reduce((best, place) => (place.score > best.score ? place : best), {
    paragraph: 0,
    offset: 0,
    score: 0,
  });
}

/** A few lines of a passage. A hit already shows its heading, so the lines are chosen for what that lacks. */
export function snippetOf(heading: string, paragraphs: string[], query: Query, shares: number[]): Piece[] {
  const inHeading = new Set(findMarks(query.figure ? '' : heading, query).flatMap(({ wording }) => wording.covers));
  const { paragraph, offset } = bestPlace(paragraphs, query, shares, inHeading);
  const rest = paragraphs.slice(paragraph).join('\n');
  const from = offset > 0 ? rest.lastIndexOf(' ', offset) + 1 : 0;
  const end = rest.indexOf(' ', from + SNIPPET_LENGTH);
  const to = Math.min(end < 0 ? rest.length : end, from + 2 * SNIPPET_LENGTH);
  const lines = rest
    .slice(from, to)
    .replace(/([.:!?])\n|\u2028/g, '$1 ')
    .replace(/\n/g, CELL_BREAK);
  return markedPieces(`${from > 0 ? '…' : ''}${lines}${to < rest.length ? '…' : ''}`, query);
}
