import { stemmer } from 'stemmer';

import { looseKey } from '../common/text';
import { usSpelling } from './spellings';

/** Chinese and Japanese put no spaces between words, so each of their characters counts as one. */
const WORD =
  /[\u3040-\u30ff\u4e00-\u9fff]|(?:(?![\u3040-\u30ff\u4e00-\u9fff])[\p{L}\p{M}\p{N}\u00ad]|['’](?=[st]\b))+/gu;

/** Words as they are written, each with its `index` in the text. */
export const writtenWords = (text: string) => text.matchAll(WORD);

/** A written word without case, accents or ligatures, in US spelling. */
export const plainWord = (written: string): string => usSpelling(looseKey(written));

export const plainWords = (text: string): string[] => (text.match(WORD) ?? []).map(plainWord).filter(Boolean);

/** What the forms of a plain word share: "towing", "towed" and "tows" are all "tow". */
export const stemOf = (word: string): string =>
  // Porter's rules take "overheating" for a form of "overheate".
  stemmer(word.replace(/(..[eo]at)(?:ing|ed)$/, '$1'));
