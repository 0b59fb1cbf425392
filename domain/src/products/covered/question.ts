import SearchableMap from 'minisearch/SearchableMap';

import { plainWords } from '../../search/words';
import { type Concept, conceptsOf, conceptsOfWords, holdsAll, isName, rootOf, thingsIn } from './concepts';
import * as lexicon from './lexicon';
import { PART_NAMES, systemsOf } from './parts';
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
const LONGEST_HALF = 12;
/** Anywhere else "cover" is a part, as in "valve cover". */
const DOES_IT_COVER = /^\s*(?:does|do|will|would)\b.*?\bcover\b/i;

const LEXICON_WORDS = plainWords([...Object.values(lexicon), PART_NAMES].flat(3).join(' '));
const LEXICON_STEMS = new Set(LEXICON_WORDS.map(rootOf));
const LEXICON = SearchableMap.from(LEXICON_WORDS.map((word) => [word, true as const]));
const LEAD_CONCEPTS = lexicon.LEADS.map(([phrases, lookFor]) => ({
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

/** Joins or splits words as the terms do, so that "gel coat" finds "gelcoat" and "fishfinder" finds "fish finders". */
function respace(words: string[], isInTerms: (word: string) => boolean, isKnown: (word: string) => boolean): string[] {
  const [word, next = '', ...others] = words;
  if (word === undefined) return [];
  if (next && isInTerms(word + next)) return [word + next, ...respace(others, isInTerms, isKnown)];
  const halves = isKnown(word)
    ? []
    : [...word.slice(0, LONGEST_HALF)].map((_, at) => [word.slice(0, at), word.slice(at)]);
  const split = halves.find((pair) => pair.every((half) => half.length > 1 && isInTerms(half)));
  return [...(split ?? [word]), ...respace(words.slice(1), isInTerms, isKnown)];
}

/** Reads a phrase against all of an asset's terms, so that a word which one contract knows is no typo for another. */
export function readQuestion(phrase: string, indexes: TermIndex[]): Question {
  const written = plainWords(phrase.replace(DOES_IT_COVER, ''));
  const vocabularies = [...indexes.map(({ words }) => words), LEXICON];
  const isInTerms = (word: string) =>
    indexes.some(({ byConcept, words }) => words.has(word) || byConcept.has(rootOf(word)));
  const isKnown = (word: string) => isName(word) || LEXICON_STEMS.has(rootOf(word)) || isInTerms(word);
  // "Faded" is "fading" more often than "house" is "housing", but it is a guess all the same.
  const withIng = (word: string) =>
    isInTerms(word) || isName(word) ? undefined : [word.replace(/(?:ed?)?$/, 'ing')].find(isInTerms);
  const typed = respace(written.slice(0, MAX_WORDS), isInTerms, isKnown);
  const words = typed.map(
    (word, at) => withIng(word) ?? (isKnown(word) ? word : likeliestWord(word, vocabularies, at === typed.length - 1)),
  );
  const concepts = conceptsOfWords(words);
  const things = thingsIn(concepts);
  const leads = LEAD_CONCEPTS.filter(({ phrases }) => phrases.some((lead) => holdsAll(concepts, lead)));
  return {
    concepts,
    things,
    guessed: written.length > MAX_WORDS || typed.some((word, at) => word !== words[at]),
    leads: [...leads.flatMap(({ lookFor }) => lookFor), ...systemsOf(things)],
  };
}
