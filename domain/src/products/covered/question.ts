import SearchableMap from 'minisearch/SearchableMap';

import { plainWords } from '../../search/words';
import { type Concept, conceptsOf, conceptsOfWords, holdsAll, rootOf, thingsIn } from './concepts';
import { FAILURE, FILLER, GENERIC_PARTS, LEADS, ONE_OF_A_KIND, REPAIR, REPLACE, SAME_THING } from './lexicon';
import type { TermIndex } from './terms';

/** What the owner asked, as concepts. */
export interface Question {
  concepts: Concept[];
  things: Concept[];
  /** A word was taken for a typo or an unfinished one, so no match is exact. */
  guessed: boolean;
  /** Other things worth looking for, likeliest first. */
  leads: Concept[][];
}

const MAX_WORDS = 30;
const SHORTEST_GUESS = 3;
/** Anywhere else "cover" is a part, as in "valve cover". */
const DOES_IT_COVER = /^\s*(?:does|do|will|would)\b.*?\bcover\b/i;

const LEXICON_WORDS = plainWords(
  [SAME_THING, ONE_OF_A_KIND, LEADS, FAILURE, FILLER, GENERIC_PARTS, REPAIR, REPLACE].flat(3).join(' '),
);
const LEXICON_STEMS = new Set(LEXICON_WORDS.map(rootOf));
const LEXICON = SearchableMap.from(LEXICON_WORDS.map((word) => [word, true as const]));
const LEAD_CONCEPTS = LEADS.map(([phrases, lookFor]) => ({
  phrases: phrases.map(conceptsOf),
  lookFor: lookFor.map(conceptsOf),
}));

const sortedLetters = (word: string) => [...word].sort().join('');

/** One slip in a short word, two in a long one. Swapped letters count as one slip. */
function isSlip(typed: string, word: string, distance: number): boolean {
  if (typed.length <= SHORTEST_GUESS || typed[0] !== word[0]) return false;
  return distance === 1 || typed.length >= 8 || sortedLetters(typed) === sortedLetters(word);
}

function likeliestWord(typed: string, vocabularies: SearchableMap<true>[], unfinished: boolean): string {
  if (typed.length < SHORTEST_GUESS || /\d/.test(typed)) return typed;
  const completions = unfinished ? vocabularies.flatMap((words) => [...words.atPrefix(typed).keys()]) : [];
  const corrections = vocabularies
    .flatMap((words) => [...words.fuzzyGet(typed, 2)])
    .filter(([word, [, distance]]) => isSlip(typed, word, distance))
    .sort(([, [, a]], [, [, b]]) => a - b);
  return completions.sort((a, b) => a.length - b.length)[0] ?? corrections[0]?.[0] ?? typed;
}

/** Reads a phrase against all of an asset's terms, so that a word which one contract knows is no typo for another. */
export function readQuestion(phrase: string, indexes: TermIndex[]): Question {
  const typed = plainWords(phrase.replace(DOES_IT_COVER, ''));
  const vocabularies = [...indexes.map(({ words }) => words), LEXICON];
  const isKnown = (word: string) =>
    LEXICON_STEMS.has(rootOf(word)) || indexes.some(({ byConcept }) => byConcept.has(rootOf(word)));
  const words = typed
    .slice(0, MAX_WORDS)
    .map((word, at) => (isKnown(word) ? word : likeliestWord(word, vocabularies, at === typed.length - 1)));
  const concepts = conceptsOfWords(words);
  return {
    concepts,
    things: thingsIn(concepts),
    guessed: typed.some((word, at) => word !== words[at]),
    leads: LEAD_CONCEPTS.filter(({ phrases }) => phrases.some((lead) => holdsAll(concepts, lead))).flatMap(
      ({ lookFor }) => lookFor,
    ),
  };
}
