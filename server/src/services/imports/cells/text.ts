import { looseKey } from '@warranty-garage/domain';

import type { Cell } from '../../tables/source';
import { Unreadable } from './unreadable';

const SPREADSHEET_ERROR = /^#(?:N\/A|[A-Z][A-Z/0 ]+[!?]|#+)$/;
/** What is left of a letter that was decoded wrongly, here or by an earlier program. */
const GARBLED = /[\ufffd\u0080-\u009f]|[ÃÂ][\u00a0-\u00bf]|â€/;
const CONTROL = /(?!\s)\p{Cc}/u;
const SCIENTIFIC = /^\d(?:[.,]\d+)?E\+\d+$|^\d[.,]\d+E\d+$/i;
const FORMATTED_AS_NUMBER = /^\d{1,3}(?:,\d{3})+(?:\.\d+)?$|^\d+[.,]00?$/;
/** A spreadsheet keeps 15 digits, and turns the rest into zeros. */
const LARGEST_EXACT = 1e15;

export function readText(cell: Cell): string {
  const text = String(cell);
  if (SPREADSHEET_ERROR.test(text)) throw new Unreadable('This is a spreadsheet’s error, not a value.');
  if (GARBLED.test(text)) {
    throw new Unreadable('Some letters are garbled. Name the file’s encoding, as in --encoding utf-8, or retype them.');
  }
  if (CONTROL.test(text)) throw new Unreadable('This holds a control character. Retype it.');
  return text.normalize('NFC').replace(/\r\n?/g, '\n');
}

/** A name or title, on one line. */
export const readName = (cell: Cell): string => readText(cell).replace(/\s+/g, ' ');

/** A contract number or the like, which spreadsheets damage by taking it for a quantity. */
export function readIdentifier(cell: Cell): string {
  const text = readName(cell);
  const isDamaged =
    typeof cell === 'number' ? cell >= LARGEST_EXACT : SCIENTIFIC.test(text) || FORMATTED_AS_NUMBER.test(text);
  if (!isDamaged) return text;
  throw new Unreadable(
    'A spreadsheet took this for a number and changed it (as to scientific notation). Export the column again as text.',
  );
}

/** Returns a reader of one of a few words. `spellings` lists the other ways in which offices write each. */
export function wordReader<Word extends string>(spellings: Record<Word, string[]>): (cell: Cell) => Word {
  const words = Object.keys(spellings) as Word[];
  const byKey = new Map(
    words.flatMap((word) => [word, ...spellings[word]].map((each) => [looseKey(each), word] as const)),
  );
  return (cell) => {
    const word = byKey.get(looseKey(String(cell)));
    if (word === undefined) throw new Unreadable(`Use one of: ${words.join(', ')}.`);
    return word;
  };
}
