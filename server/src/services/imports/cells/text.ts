import { isUtf8 } from 'node:buffer';

import { looseKey } from '@warranty-garage/domain';
import iconv from 'iconv-lite';

import type { Cell } from '../../tables/source';
import { Unreadable } from './unreadable';

const SPREADSHEET_ERROR = /^#(?:N\/A|[A-Z][A-Z/0 ]+[!?]|#+)$/;
const UNPRINTABLE = /\ufffd|(?!\s)\p{Cc}/u;
/** Beyond ASCII, a name has only letters, dashes and apostrophes, and no capital or long dash inside a word. */
const NOT_IN_A_NAME = /(?!\p{ASCII})(?:[^\p{L}\p{M}\p{Pd}‘’“”´]|(?<=\p{L})[\p{Lu}\p{Pd}]\p{Ll}|(?<=\p{Ll})\p{Lu})/u;
const GARBLED = 'Some letters are garbled. Name the file’s encoding, as in --encoding utf-8, or retype them.';
const SCIENTIFIC = /^\d(?:[.,]\d+)?E\+\d+$|^\d[.,]\d+E\d+$/i;
const FORMATTED_AS_NUMBER = /^\d{1,3}(?:,\d{3})+(?:\.\d+)?$|^\d+[.,]00?$/;
/** 3-25 as a workbook holds it after taking it for a date, and as a CSV saved from it does. */
const FORMATTED_AS_DATE = /^(?:19|20)\d\d-[01]\d-[0-3]\d$|^\d\d?-[JFMASOND][a-z]{2}$|^[JFMASOND][a-z]{2}-\d\d$/;
/** A spreadsheet keeps 15 digits, and turns the rest into zeros. */
const LARGEST_EXACT = 1e15;

/** UTF-8 that this program or an earlier one took for Windows-1252: CitroÃ«n. JOSÉ’S is valid UTF-8 only by chance. */
const isMojibake = (text: string) => /[ÂÃÄÅÐâ]/.test(text) && isUtf8(iconv.encode(text, 'windows-1252'));

export function readText(cell: Cell): string {
  const text = String(cell);
  if (SPREADSHEET_ERROR.test(text)) throw new Unreadable('This is a spreadsheet’s error, not a value.');
  if (UNPRINTABLE.test(text) || isMojibake(text)) throw new Unreadable(GARBLED);
  return text.normalize('NFC').replace(/\r\n?/g, '\n');
}

/** A name or title, on one line. */
export const readName = (cell: Cell): string => readText(cell).replace(/\s+/g, ' ');

/** An owner must type it to link the contract, so it is held to more than other text. */
export function readLastName(cell: Cell): string {
  const name = readName(cell);
  if (NOT_IN_A_NAME.test(name)) throw new Unreadable(GARBLED);
  return name;
}

/** Whether a spreadsheet took a contract number or the like for a quantity or a date. */
export const isDamaged = (cell: Cell): boolean =>
  typeof cell === 'number'
    ? cell >= LARGEST_EXACT || !Number.isInteger(cell)
    : [SCIENTIFIC, FORMATTED_AS_NUMBER, FORMATTED_AS_DATE].some((damage) => damage.test(cell));

export function readIdentifier(cell: Cell): string {
  if (!isDamaged(cell)) return readName(cell);
  throw new Unreadable(
    'A spreadsheet has changed this, to scientific notation, a quantity or a date. Export the column again as text.',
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
