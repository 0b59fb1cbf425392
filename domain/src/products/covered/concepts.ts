import { plainWords, stemOf } from '../../search/words';
import { DAMAGE, FAILURE, FILLER, LEAK, NOISE, REPAIR, REPLACE, SAME_THING } from './lexicon';

/** A word's stem, or one token for all the names of a thing. */
export type Concept = string;

export const FAILED: Concept = '#failed';
export const DAMAGED: Concept = '#damaged';
export const REPAIRED: Concept = '#repair';
export const REPLACED: Concept = '#replace';
const LEAKING: Concept = '#leak';
const NOISY: Concept = '#noise';
export const SYMPTOMS = [LEAKING, NOISY];

const LONGEST_NAME = 3;
const FILLER_WORDS = new Set(plainWords(FILLER));

/** Stemming would make one word of "condenser" and "condensation", or of "housing" and "house". */
const NOUN_ENDING = /(?:[eo]r|ion|ive|ing)s?$/;

export const rootOf = (word: string): string => (NOUN_ENDING.test(word) ? word.replace(/s$/, '') : stemOf(word));

const stemsOf = (text: string) => plainWords(text).map(rootOf);

/** Each name is also known when run together, as in "seatbelt". */
const named = (names: string[], concepts: Concept[]) =>
  names
    .flatMap((name) => [name, plainWords(name).join('')])
    .map((name): [string, Concept[]] => [stemsOf(name).join(' '), concepts]);

const NAMES = new Map([
  ...SAME_THING.flatMap((names) =>
    named(
      names,
      stemsOf(names[0] ?? '').filter((stem) => stem !== 'and'),
    ),
  ),
  ...named(FAILURE, [FAILED]),
  ...named(LEAK, [FAILED, LEAKING]),
  ...named(NOISE, [FAILED, NOISY]),
  ...named(DAMAGE, [DAMAGED]),
  ...named(REPAIR, [REPAIRED]),
  ...named(REPLACE, [REPLACED]),
]);

export const isName = (word: string): boolean => NAMES.has(rootOf(word));

/** The longest known name that starts at a word, and how many words it takes. */
function nameAt(stems: string[], at: number): { concepts: Concept[]; length: number } | null {
  for (let length = Math.min(LONGEST_NAME, stems.length - at); length > 0; length--) {
    const concepts = NAMES.get(stems.slice(at, at + length).join(' '));
    if (concepts) return { concepts, length };
  }
  return null;
}

/** What plain words mean, in their order: "my motor mounts broke" gives engine, mount and `FAILED`. */
export function conceptsOfWords(words: string[]): Concept[] {
  const stems = words.map(rootOf);
  const concepts: Concept[] = [];
  for (let at = 0; at < stems.length;) {
    const name = nameAt(stems, at);
    if (name) concepts.push(...name.concepts);
    else if (!FILLER_WORDS.has(words[at] ?? '')) concepts.push(stems[at] ?? '');
    at += name?.length ?? 1;
  }
  return [...new Set(concepts)];
}

export const conceptsOf = (text: string): Concept[] => conceptsOfWords(plainWords(text));

/** The concepts that name a thing, as against what happened to it or is to be done. */
export const thingsIn = (concepts: Concept[]): Concept[] =>
  concepts.filter((concept) => !concept.startsWith('#') && concept !== 'and' && concept !== 'or');

export const holdsAll = (whole: Concept[], part: Concept[]): boolean =>
  part.length > 0 && part.every((concept) => whole.includes(concept));
