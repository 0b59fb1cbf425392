import SearchableMap from 'minisearch/SearchableMap';

import { plainWord } from '../../search/words';
import type { StoredIndex } from '../text';
import { lowerBound } from './postings';
import { termOf } from './terms';

const MAX_COMPLETIONS = 8;
const SHORTEST_CORRECTED = 4;
const SHORTEST_WITH_TWO_TYPOS = 8;

export function packedPositions({ terms, postings }: StoredIndex, term: string): string {
  const at = lowerBound(terms, term);
  return terms[at] === term ? (postings[at] ?? '') : '';
}

/** Swapping two letters is one typo, but two edits. */
const withSwaps = (word: string): string[] =>
  [...word].slice(1).map((letter, at) => plainWord(word.slice(0, at) + letter + word[at] + word.slice(at + 2)));

export type Vocabulary = ReturnType<typeof createVocabulary>;

/** The words that some manuals use, against which a typed word is completed and corrected. */
export function createVocabulary(indexes: StoredIndex[]) {
  /** The length of a term's postings stands in for its count. */
  const frequency = (term: string) => indexes.reduce((sum, index) => sum + packedPositions(index, term).length, 0);

  const startingWith = (start: string) =>
    new Set(indexes.flatMap(({ words }) => words.slice(lowerBound(words, start), lowerBound(words, `${start}\uffff`))));

  const commonestTerms = (words: Iterable<string>) =>
    [...new Set([...words].map(termOf))]
      .map((term) => ({ term, count: frequency(term) }))
      .filter(({ count }) => count > 0)
      .sort((one, other) => other.count - one.count)
      .map(({ term }) => term);

  // A typo is seldom in the first letter, and leaving that fixed spares loading the whole vocabulary.
  const byInitial = new Map<string, SearchableMap<null>>();
  function within(word: string, edits: number): string[] {
    const initial = word.charAt(0);
    const words = byInitial.get(initial) ?? SearchableMap.from([...startingWith(initial)].map((each) => [each, null]));
    byInitial.set(initial, words);
    return [...words.fuzzyGet(word, edits).keys()];
  }

  return {
    has: (term: string) => frequency(term) > 0,
    completions: (start: string) => commonestTerms(startingWith(start)).slice(0, MAX_COMPLETIONS),
    /** None for a number or a code: 15A is not a typo for 10A. */
    corrections(word: string): string[] {
      if (word.length < SHORTEST_CORRECTED || /\d/.test(word)) return [];
      const near = commonestTerms([...within(word, 1), ...withSwaps(word)]);
      return near.length === 0 && word.length >= SHORTEST_WITH_TWO_TYPOS ? commonestTerms(within(word, 2)) : near;
    },
  };
}
