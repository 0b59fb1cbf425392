import SearchableMap from 'minisearch/SearchableMap';

import { plainWord, stemOf, writtenWords } from '../../search/words';

interface Entry {
  stem: string;
  uses: number;
  /** Where its stem stands in the sequence. The forms of a word share one list. */
  positions: number[];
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

/** The words that some manuals use and where, against which a typed word is completed and corrected. */
export function createVocabulary() {
  const byChunk = new Map<string, Entry[]>();
  const byWritten = new Map<string, Entry>();
  const byWord = new SearchableMap<Entry>();
  const positionsByStem = new Map<string, number[]>();
  const sequence: string[] = [];

  function enterWord(written: string): Entry {
    const word = plainWord(written);
    const entry = byWord.fetch(word, () => {
      const stem = stemOf(word);
      return { stem, uses: 0, positions: positionsByStem.get(stem) ?? [] };
    });
    byWritten.set(written, entry);
    positionsByStem.set(entry.stem, entry.positions);
    return entry;
  }

  function enterChunk(chunk: string): Entry[] {
    const entries = writtenWords(chunk).map((written) => byWritten.get(written) ?? enterWord(written));
    byChunk.set(chunk, entries);
    return entries;
  }

  const within = (word: string, edits: number) => [...byWord.fuzzyGet(word, edits).values()].map(([entry]) => entry);

  return {
    /** The stem of every word added, in order, with a gap after each text so that no phrase runs into the next. */
    sequence: sequence as readonly string[],
    /** Most of what stands between two spaces has been seen before, and is taken apart only once. */
    add(text: string): void {
      for (const chunk of text.split('\n').join(' ').split(' ')) {
        for (const entry of byChunk.get(chunk) ?? enterChunk(chunk)) {
          entry.uses++;
          entry.positions.push(sequence.push(entry.stem) - 1);
        }
      }
      sequence.push(' ');
    },
    stemOfWritten: (written: string) => byWritten.get(written)?.stem ?? '',
    positionsOf: (stem: string): readonly number[] => positionsByStem.get(stem) ?? [],
    knows: (word: string) => positionsByStem.has(stemOf(word)),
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
