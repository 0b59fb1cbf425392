import { stemmer } from 'stemmer';

import { looseKey } from '../common/text';
import { usSpelling } from './spellings';

/** Chinese and Japanese put no spaces between words, so each of their characters counts as one. */
const WORD =
  /[\u3040-\u30ff\u4e00-\u9fff]|(?:(?![\u3040-\u30ff\u4e00-\u9fff])[\p{L}\p{M}\p{N}\u00ad]|['’](?=[st]\b))+/gu;

/** The same words in text whose letters are all ASCII. A phone's engine matches Unicode classes many times slower. */
const ASCII_WORD = /(?:[A-Za-z\d]+|['’](?=[st]\b))+/g;
const BEYOND_ASCII = /[^\s -~·°\u2010-\u205e]/;

const patternFor = (text: string) => (BEYOND_ASCII.test(text) ? WORD : ASCII_WORD);

/** Words as they are written. */
export const writtenWords = (text: string): string[] => text.match(patternFor(text)) ?? [];

export interface PlacedWord {
  written: string;
  start: number;
  end: number;
}

export function placedWords(text: string): PlacedWord[] {
  let end = 0;
  return writtenWords(text).map((written) => {
    const start = text.indexOf(written, end);
    end = start + written.length;
    return { written, start, end };
  });
}

/** A written word without case, accents or ligatures, in US spelling. */
export const plainWord = (written: string): string =>
  usSpelling(/[^A-Za-z\d]/.test(written) ? looseKey(written) : written.toLowerCase());

export const plainWords = (text: string): string[] => writtenWords(text).map(plainWord).filter(Boolean);

/** What the forms of a plain word share: "towing", "towed" and "tows" are all "tow". */
export const stemOf = (word: string): string =>
  // Porter's rules take "overheating" for a form of "overheate".
  stemmer(word.replace(/(..[eo]at)(?:ing|ed)$/, '$1'));
