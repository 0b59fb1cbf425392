import { plainWord, plainWords } from '../search/words';
import type { PageLayout, WordBox } from './page-image';
import type { Piece } from './piece';

/** In the image's pixels. */
export interface PageMark {
  x: number;
  y: number;
  width: number;
  height: number;
  words: string[];
}

/** The words of each marked phrase, wherever the page has that whole phrase. */
function markedWords(words: WordBox[], pieces: Piece[]): WordBox[] {
  const whole = words.filter(([text]) => text !== '');
  const plain = whole.map(([text]) => plainWord(text));
  const phrases = new Set(pieces.flatMap(({ text, marked }) => (marked ? plainWords(text).join(' ') : [])));
  const found = new Set(
    [...phrases]
      .map((phrase) => phrase.split(' '))
      .flatMap((phrase) =>
        plain.flatMap((_, at) =>
          phrase.every((word, step) => plain[at + step] === word) ? whole.slice(at, at + phrase.length) : [],
        ),
      ),
  );
  return words.filter((word, at) => found.has(word[0] === '' ? (words[at - 1] ?? word) : word));
}

/** Where the marked pieces of a page's text are on its image. Words that stand together get one mark. */
export function pageMarks({ words }: PageLayout, pieces: Piece[]): PageMark[] {
  const marks: PageMark[] = [];
  for (const [text, x, y, width, height] of markedWords(words, pieces)) {
    const last = marks.at(-1);
    if (last && Math.abs(last.y - y) < height / 2 && Math.abs(x - last.x - last.width) < height / 2) {
      last.width = x + width - last.x;
      last.words.push(plainWord(text));
    } else marks.push({ x, y, width, height, words: [plainWord(text)] });
  }
  return marks;
}

/** The mark with the most of the search in and just under it. Large type counts for more, so a heading wins. */
export function bestMark(marks: PageMark[], { columns }: PageLayout): PageMark | undefined {
  const columnOf = (mark: PageMark) => columns.filter(({ x }) => x <= mark.x).length;
  const scores = marks.map((mark) => {
    const near = marks.filter(
      (other) => other.y >= mark.y && other.y < mark.y + 4 * mark.height && columnOf(other) === columnOf(mark),
    );
    return (mark.words.length + new Set(near.flatMap(({ words }) => words)).size) * mark.height;
  });
  // Rounding makes marks of one type size differ by a pixel.
  const enough = 0.93 * Math.max(...scores);
  return marks[scores.findIndex((score) => score >= enough)];
}
