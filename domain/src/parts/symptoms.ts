import { stemOf } from '../search/words';
import { type Part, partsNamed, splitList } from './catalog';
import symptomData from './data/symptoms.json';
import { coreWords, type Mention } from './names';
import { lazy, type Token, tokenize, wordsOf } from './tokens';

export interface Symptom {
  name: string;
  /** Most likely first. */
  parts: Part[];
  /** The words that described it. */
  words: string[];
}

/** A cue such as "coolant/antifreeze leak" needs one word of each slot, in any order. */
const slotsOf = (cue: string) =>
  wordsOf(tokenize(cue))
    .join(' ')
    .replace(/ \/ /g, '/')
    .split(' ')
    .map((slot) => slot.split('/'));

export const symptomCues = lazy(() =>
  symptomData.symptoms.flatMap(({ name, cues, parts }) =>
    splitList(cues).map((cue) => {
      const slots = slotsOf(cue);
      return { name, parts: partsNamed(parts), words: slots.flat(), stems: slots.map((slot) => slot.map(stemOf)) };
    }),
  ),
);

/**
 * The symptom whose cue takes in the most names, and then the longest.
 * A cue can't take half of a name, as "oil leak" would of "oil pump leak".
 */
export function findSymptom(tokens: Token[], mentions: Mention[]): Symptom | undefined {
  const typed = wordsOf(tokens).map((word) => ({ word, stem: stemOf(word) }));
  const splitsName = (words: string[]) =>
    mentions.some((mention) => new Set(coreWords(mention.words).map((word) => words.includes(word))).size > 1);
  const namesTaken = ({ words }: Symptom) =>
    mentions.filter((mention) => mention.words.some((word) => words.includes(word))).length;
  return symptomCues()
    .filter(({ stems }) => stems.every((slot) => typed.some(({ stem }) => slot.includes(stem))))
    .sort((a, b) => b.stems.length - a.stems.length)
    .map(({ name, parts, stems }) => {
      const words = typed.filter(({ stem }) => stems.flat().includes(stem)).map(({ word }) => word);
      return { name, parts, words };
    })
    .filter(({ words }) => !splitsName(words))
    .sort((a, b) => namesTaken(b) - namesTaken(a))[0];
}
