import { type FigureKind, figureAskedFor } from '../amounts';
import { unwantedNeighbors } from './compounds';
import { SECTION_KINDS, type SectionKind } from './section-kinds';
import { findPartNames, findSynonyms, isInThesaurus, type Synonyms } from './synonyms';
import { createTokenizer, emphasisOf, MODIFIER_EMPHASIS, termOf } from './terms';
import type { Vocabulary } from './vocabulary';

/** A word or phrase that a manual may use for some of the typed words. */
export interface Wording {
  terms: string[];
  /** Which of the typed words it stands for. */
  covers: number[];
  /** 1 for what was typed. */
  weight: number;
  unwanted?: ReturnType<typeof unwantedNeighbors>;
}

export interface Query {
  /** How much each typed word counts, before its rarity is known. */
  emphasis: number[];
  wordings: Wording[];
  figure: FigureKind | null;
  /** The parts of a manual that answer this sort of question. */
  kinds: SectionKind[];
  /** Shared by the texts that are marked for this query. */
  tokenize: ReturnType<typeof createTokenizer>;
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
/** From this many words on, the question may be a message copied from the dashboard. */
const SHORTEST_QUOTE = 4;
/** What follows one of these words says when it happens, and counts less than what happens. */
const CIRCUMSTANCE = / (?:when|while|after|before|at|if|so|because|since|until) /i;
const CIRCUMSTANCE_SHARE = 0.7;
const WEIGHTS = {
  verbatim: 1.6,
  pair: 1.15,
  synonym: 0.9,
  loose: 0.85,
  indirect: 0.8,
  guess: 0.8,
  partOfPhrase: 0.7,
  longerWord: 0.25,
};
/** A phrase counts for more than one word, and for less than all of its words. */
const emphasisInPhrase = (length: number) => 1.2 / length ** 0.7;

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

/** The typed words themselves: alone, in pairs, joined, split and all together. */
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
    if (at === 0 && words.length >= SHORTEST_QUOTE)
      add(
        words.map((each) => each.term),
        WEIGHTS.verbatim,
        [...words.keys()],
      );
    return wordings;
  });
}

function withoutRepeats(wordings: Wording[]): Wording[] {
  const weakestFirst = [...wordings].sort((one, other) => one.weight - other.weight);
  return [...new Map(weakestFirst.map((each) => [`${each.terms.join()} ${each.covers.join()}`, each])).values()];
}

/** The thesaurus goes first: the parts catalog is asked only about words that it has no entry for. */
function synonymsOf(text: string, terms: string[]): Synonyms[] {
  const own = findSynonyms(terms);
  const isNew = ({ covers }: Synonyms) => !own.some((entry) => covers.every((at) => entry.covers.includes(at)));
  return [...own, ...findPartNames(text, terms).filter(isNew)];
}

function synonymWordings({ covers, phrases, indirect, isLoose }: Synonyms, typed: string[]): Wording[] {
  const asTyped = covers.map((at) => typed[at]).join();
  const share = isLoose ? WEIGHTS.loose : 1;
  return [
    ...phrases.map((terms) => ({ terms, covers, weight: share * (terms.join() === asTyped ? 1 : WEIGHTS.synonym) })),
    ...indirect.map((terms) => ({ terms, covers, weight: share * WEIGHTS.indirect })),
  ];
}

/** The words of a phrase share its emphasis, so the filler in "car seat" counts and "turn off" stays a modifier. */
function emphasisOfEach(terms: string[], synonyms: Synonyms[]): number[] {
  const own = terms.map(emphasisOf);
  const longestFirst = synonyms
    .filter(({ covers }) => covers.length > 1)
    .sort((one, other) => Number(one.isLoose) - Number(other.isLoose) || other.covers.length - one.covers.length);
  const emphasis = own.map((alone, word) => {
    const { covers, isLoose } = longestFirst.find((phrase) => phrase.covers.includes(word)) ?? {};
    if (!covers || (isLoose && alone > 0)) return alone;
    return emphasisInPhrase(covers.length) * Math.max(MODIFIER_EMPHASIS, ...covers.map((at) => own[at] ?? 0));
  });
  return emphasis.some(Boolean) ? emphasis : terms.map(() => 1);
}

export function parseQuery(question: string, vocabulary: Vocabulary): Query {
  const text = question.slice(0, MAX_LENGTH).replace(/^where(?:['’]?s| is| are)\b/i, 'location');
  const words = typedWords(text, vocabulary);
  const terms = words.map(({ term }) => term);
  const synonyms = synonymsOf(text, terms);
  const emphasis = emphasisOfEach(terms, synonyms);
  const counts = (at: number) => emphasis[at] === 1 || emphasisOf(terms[at] ?? '') > 0;
  // A page with "seat" somewhere says little about a "car seat".
  const isPartOfPhrase = ({ covers }: Wording) =>
    synonyms.some(
      (phrase) =>
        !phrase.isLoose && phrase.covers.length > covers.length && covers.every((at) => phrase.covers.includes(at)),
    );

  const wordings = [
    ...literalWordings(words, vocabulary, counts),
    ...synonyms.flatMap((each) => synonymWordings(each, terms)),
  ].map((wording) =>
    isPartOfPhrase(wording) ? { ...wording, weight: wording.weight * WEIGHTS.partOfPhrase } : wording,
  );
  const asked = new Set([...terms, ...wordings.flatMap((wording) => wording.terms)]);
  const [mainClause = ''] = text.split(CIRCUMSTANCE);
  const mainLength = createTokenizer()(mainClause).length;
  return {
    emphasis: emphasis.map((weight, word) => weight * (word < mainLength ? 1 : CIRCUMSTANCE_SHARE)),
    wordings: withoutRepeats(wordings).map((wording) => ({
      ...wording,
      unwanted: unwantedNeighbors(wording.terms, asked),
    })),
    figure: figureAskedFor(text),
    kinds: SECTION_KINDS.filter(({ question }) => question.test(text.toLowerCase())),
    tokenize: createTokenizer(),
  };
}

/** False for a start such as "how do I", which gives nothing to search for yet. */
export const hasSubject = (question: string): boolean =>
  createTokenizer()(question.slice(0, MAX_LENGTH)).some(({ word }) => !/^[a-z]$/.test(word));
