import SearchableMap from 'minisearch/SearchableMap';

import { plainWord, stemOf } from '../../search/words';

interface Entry {
  stem: string;
  uses: number;
}

const MAX_COMPLETIONS = 20;
const MAX_CORRECTIONS = 4;
const SHORTEST_CORRECTED = 4;
const SHORTEST_WITH_TWO_TYPOS = 7;

const commonest = (entries: Entry[], count: number): string[] => [
  ...new Set(
    entries
      .sort((one, other) => other.uses - one.uses)
      .slice(0, count)
      .map(({ stem }) => stem),
  ),
];

/** Swapping two letters is one slip of the thumb, but two edits. */
const withSwaps = (word: string): string[] =>
  [...word].slice(1).map((letter, at) => word.slice(0, at) + letter + word[at] + word.slice(at + 2));

export type Vocabulary = ReturnType<typeof createVocabulary>;

/** The words that some manuals use, against which a typed word is completed and corrected. */
export function createVocabulary() {
  const byWritten = new Map<string, Entry>();
  const byWord = new SearchableMap<Entry>();
  const stems = new Set<string>();

  function enter(written: string): Entry {
    const word = plainWord(written);
    const entry = byWord.fetch(word, () => ({ stem: stemOf(word), uses: 0 }));
    byWritten.set(written, entry);
    stems.add(entry.stem);
    return entry;
  }

  const within = (word: string, edits: number) => [...byWord.fuzzyGet(word, edits).values()].map(([entry]) => entry);

  return {
    /** Counts a word as it is written, and gives its stem. */
    add(written: string): string {
      const entry = byWritten.get(written) ?? enter(written);
      entry.uses++;
      return entry.stem;
    },
    knows: (word: string) => stems.has(stemOf(word)),
    completions: (start: string) => commonest([...byWord.atPrefix(start).values()], MAX_COMPLETIONS),
    /** None for a number or a code: 15A is not a slip for 10A. */
    corrections(word: string): string[] {
      if (word.length < SHORTEST_CORRECTED || /\d/.test(word)) return [];
      const near = [...within(word, 1), ...withSwaps(word).flatMap((swapped) => byWord.get(plainWord(swapped)) ?? [])];
      const lookFarther = near.length === 0 && word.length >= SHORTEST_WITH_TWO_TYPOS;
      return commonest(lookFarther ? within(word, 2) : near, MAX_CORRECTIONS);
    },
  };
}
