import { plainWords, stemOf } from '../../search/words';
import type { Vocabulary } from './vocabulary';

/** One typed word, and the stems that may stand for it, each with a weight up to 1. */
export interface Wanted {
  stems: Map<string, number>;
  /** A word such as "the": it counts in a phrase, but a page needn't have it. */
  filler: boolean;
}

const MAX_WORDS = 16;
const LONGEST_WORD = 40;
const SHORTEST_HALF = 3;
const WEIGHTS = { exact: 1, guessed: 0.8, synonym: 0.6, longerWord: 0.3 };

const FILLERS = new Set(
  `a an and are as at be by can do does for from how i if in is it its me my of on or should that the this to what when
  where which why will with you your`.split(/\s+/),
);

const isFiller = (word: string) => FILLERS.has(word) || /^[a-z]$/.test(word);

/** Owners and makers have different words for these. */
const SYNONYMS = [
  ['light', 'lamp'],
  ['flat', 'puncture'],
  ['jump', 'boost', 'booster'],
  ['dead', 'discharged'],
  ['trunk', 'boot'],
  ['gas', 'gasoline', 'fuel'],
  ['change', 'replace'],
  ['fob', 'remote', 'transmitter'],
  ['coolant', 'antifreeze'],
  ['gearbox', 'transmission'],
].map((words) => words.map(stemOf));

/** "jumpstart" is "jump start" in a manual that doesn't write it as one word. */
function halves(word: string, vocabulary: Vocabulary): string[] {
  if (vocabulary.knows(word) || vocabulary.completions(word).length > 0) return [word];
  for (let at = SHORTEST_HALF; at <= word.length - SHORTEST_HALF; at++) {
    const parts = [word.slice(0, at), word.slice(at)];
    if (parts.every(vocabulary.knows)) return parts;
  }
  return [word];
}

function stemsFor(words: string[], at: number, vocabulary: Vocabulary): Wanted['stems'] {
  const [before, word = '', after] = [words[at - 1], words[at], words[at + 1]];
  const stem = stemOf(word);
  const known = vocabulary.knows(word);
  const stems = new Map([[stem, WEIGHTS.exact]]);
  const allow = (others: string[], weight: number) =>
    others.forEach((other) => stems.set(other, Math.max(weight, stems.get(other) ?? 0)));

  const compounds = [before && before + word, after && word + after].flatMap((joined) => joined ?? []);
  allow(compounds.filter(vocabulary.knows).map(stemOf), WEIGHTS.guessed);
  allow(SYNONYMS.find((group) => group.includes(stem)) ?? [], WEIGHTS.synonym);
  // The last word may not be finished yet. A lone letter could be anything, and a number is meant as typed.
  const completions = after === undefined && /^\D.|^\d+\D/.test(word) ? vocabulary.completions(word) : [];
  allow(completions, known ? WEIGHTS.longerWord : WEIGHTS.guessed);
  if (!known && completions.length === 0) allow(vocabulary.corrections(word), WEIGHTS.guessed);
  return stems;
}

export function readQuery(query: string, vocabulary: Vocabulary): Wanted[] {
  const words = plainWords(query)
    .slice(0, MAX_WORDS)
    .flatMap((word) => halves(word.slice(0, LONGEST_WORD), vocabulary));
  const onlyFillers = words.every(isFiller);
  return words.map((word, at) => ({
    stems: stemsFor(words, at, vocabulary),
    filler: !onlyFillers && isFiller(word),
  }));
}

/** The stems to mark on a page. "starter" stands in for "start" only on a page that lacks the word itself. */
export function stemsToMark(wanted: Wanted[], pageStems: readonly string[]): Set<string> {
  const marked = wanted.flatMap(({ filler, stems }) => {
    const close = [...stems].flatMap(([stem, weight]) => (weight > WEIGHTS.longerWord ? stem : []));
    if (filler) return [];
    return close.some((stem) => pageStems.includes(stem)) ? close : [...stems.keys()];
  });
  return new Set(marked);
}
