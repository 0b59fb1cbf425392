import { type FigureKind, figureAskedFor } from '../amounts';
import { findSynonyms, isInThesaurus } from './synonyms';
import { createTokenizer, emphasisOf, termOf } from './terms';
import type { Vocabulary } from './vocabulary';

/** A word or phrase that a manual may use for some of the typed words. */
export interface Wording {
  terms: string[];
  /** Which of the typed words it stands for. */
  covers: number[];
  /** 1 for what was typed. */
  weight: number;
}

export interface Query {
  /** How much each typed word counts, before its rarity is known. */
  emphasis: number[];
  /** The typed words that together name one thing, such as "check engine light". */
  phrases: number[][];
  wordings: Wording[];
  figure: FigureKind | null;
}

interface TypedWord {
  word: string;
  term: string;
  /** Other terms that it may be a typo for, or the start of. */
  guesses: string[];
  isKnown: boolean;
}

const MAX_WORDS = 16;
const MAX_LENGTH = 300;
const LONGEST_WORD = 40;
const SHORTEST_HALF = 3;
export const WEIGHTS = {
  synonym: 0.9,
  looseSynonym: 0.75,
  guess: 0.8,
  longerWord: 0.25,
  pair: 1.15,
  partOfPhrase: 0.55,
};

const isKnown = (term: string, vocabulary: Vocabulary) =>
  vocabulary.has(term) || emphasisOf(term) < 1 || isInThesaurus(term);

/** "Jumpstart" may be "jump start" in the manual. */
function halvesOf(word: string, vocabulary: Vocabulary): string[] | null {
  for (let at = SHORTEST_HALF; at <= word.length - SHORTEST_HALF; at++) {
    const halves = [word.slice(0, at), word.slice(at)];
    if (halves.every((half) => vocabulary.has(termOf(half)))) return halves;
  }
  return null;
}

function typedWords(text: string, vocabulary: Vocabulary): TypedWord[] {
  const tokens = createTokenizer()(text).filter(({ word }) => word.length <= LONGEST_WORD);
  return tokens.slice(0, MAX_WORDS).flatMap(({ word, term, end }): TypedWord | TypedWord[] => {
    // The last word may not be finished yet. A lone letter could be anything, and a number is meant as typed.
    const completions = end === text.length && /^\D.|^\d+\D/.test(word) ? vocabulary.completions(word) : [];
    if (isKnown(term, vocabulary)) return { word, term, guesses: completions, isKnown: true };
    const halves = completions.length === 0 && halvesOf(word, vocabulary);
    const guesses = completions.length > 0 ? completions : vocabulary.corrections(word);
    if (halves && guesses.length === 0)
      return halves.map((half) => ({ word: half, term: termOf(half), guesses, isKnown: true }));
    return { word, term: guesses[0] ?? term, guesses, isKnown: false };
  });
}

/** The typed words themselves: alone, in pairs, joined and split. */
function literalWordings(words: TypedWord[], vocabulary: Vocabulary, counts: (at: number) => boolean): Wording[] {
  return words.flatMap(({ word, term, guesses, isKnown }, at) => {
    const wordings: Wording[] = [];
    const add = (terms: string[], weight: number, covers = [at]) => wordings.push({ terms, covers, weight });
    if (counts(at)) {
      add([term], 1);
      for (const guess of guesses) add([guess], isKnown ? WEIGHTS.longerWord : WEIGHTS.guess);
      const halves = halvesOf(word, vocabulary);
      if (halves) add(halves.map(termOf), WEIGHTS.synonym);
    }
    const next = words[at + 1];
    if (next && (counts(at) || counts(at + 1)))
      add([term, next.term], counts(at) && counts(at + 1) ? WEIGHTS.pair : 1, [at, at + 1]);
    if (next && vocabulary.has(termOf(word + next.word))) add([termOf(word + next.word)], 1, [at, at + 1]);
    return wordings;
  });
}

function withoutRepeats(wordings: Wording[]): Wording[] {
  const weakestFirst = [...wordings].sort((one, other) => one.weight - other.weight);
  return [...new Map(weakestFirst.map((each) => [`${each.terms.join()} ${each.covers.join()}`, each])).values()];
}

export function parseQuery(question: string, vocabulary: Vocabulary): Query {
  const text = question.slice(0, MAX_LENGTH);
  const words = typedWords(text, vocabulary);
  const synonyms = findSynonyms(words.map(({ term }) => term));
  const phrases = synonyms.filter(({ covers, isLoose }) => covers.length > 1 && !isLoose).map(({ covers }) => covers);
  const onlyFillers = phrases.length === 0 && words.every(({ term }) => emphasisOf(term) === 0);
  const emphasis = words.map(({ term }) => (onlyFillers ? 1 : emphasisOf(term)));

  const wordings = [
    ...literalWordings(words, vocabulary, (at) => emphasis[at] !== 0),
    ...synonyms.flatMap(({ covers, phrases: others, isLoose }) =>
      others.map((terms) => {
        const isAsTyped = terms.join() === covers.map((at) => words[at]?.term).join();
        return { terms, covers, weight: isLoose ? WEIGHTS.looseSynonym : isAsTyped ? 1 : WEIGHTS.synonym };
      }),
    ),
  ].map((wording) => {
    // A page with "seat" somewhere says little about a "car seat".
    const { covers, weight } = wording;
    const isPart = phrases.some((phrase) => phrase.length > covers.length && covers.every((at) => phrase.includes(at)));
    return isPart ? { ...wording, weight: weight * WEIGHTS.partOfPhrase } : wording;
  });
  return { emphasis, phrases, wordings: withoutRepeats(wordings), figure: figureAskedFor(text) };
}

/** False for a start such as "how do I", which gives nothing to search for yet. */
export const hasSubject = (question: string): boolean =>
  createTokenizer()(question.slice(0, MAX_LENGTH)).some(({ word }) => !/^[a-z]$/.test(word));
