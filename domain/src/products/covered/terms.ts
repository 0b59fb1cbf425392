import SearchableMap from 'minisearch/SearchableMap';

import { plainWords } from '../../search/words';
import type { Product } from '../schemas';
import { clausesOf, limitsItsList, setsCondition } from './clauses';
import { type Concept, conceptsOfWords } from './concepts';
import { endsInPart, headingThings, isLimit, isSystem } from './parts';
import { readClause, type Reading } from './readings';

/** A line of a contract, in the administrator's own words. */
export interface Term {
  text: string;
  /** A covered line that goes on with "excluding…" is found twice, the second time as `excluded`. */
  list: 'covered' | 'benefit' | 'excluded';
  /** The system that a part is listed under. */
  system: string | null;
  /** The parts listed under a system's own heading. */
  parts: string[];
}

/** One clause of a term. */
export interface IndexedTerm {
  term: Term;
  concepts: Concept[];
  systemThings: Concept[];
  read: () => {
    readings: Reading[];
    /** Its own words set a condition. */
    conditional: boolean;
    /** Words elsewhere may: its heading's, its description's or another sentence's. */
    inDoubt: boolean;
  };
}

export interface TermIndex {
  byConcept: Map<Concept, IndexedTerm[]>;
  exclusions: IndexedTerm[];
  /** Every word in the terms, for correcting typos. */
  words: SearchableMap<true>;
}

type WrittenTerm = IndexedTerm & { words: string[] };

/** "Excluding hoses" leaves a list's other parts as they were. "Excluding diesels" may not. */
function namesOnlyParts({ read }: IndexedTerm): boolean {
  const { readings, conditional } = read();
  const names = readings.filter(({ role }) => role !== 'mentioned').map(({ things }) => things);
  const isKindOfVehicle = (things: Concept[]) => things.some(isLimit) && !endsInPart(things);
  return !conditional && !names.some(isKindOfVehicle) && names.some((things) => endsInPart(things) || isSystem(things));
}

function indexClauses(term: Term, limitedElsewhere = false): WrittenTerm[] {
  const excludes = term.list === 'excluded';
  const systemThings = term.system ? headingThings(term.system) : [];
  const clauses = clausesOf(term.text, excludes).map(({ text, isException, inDoubt }): WrittenTerm => {
    const words = plainWords(text);
    const concepts = conceptsOfWords(words);
    // What an exclusion spares is not thereby covered.
    const doubted = () =>
      isException
        ? excludes
        : limitedElsewhere || !clauses.every((other) => excludes || other.term === term || namesOnlyParts(other));
    // Most terms never come near a question, so their lists are taken apart only when one does.
    let read: ReturnType<IndexedTerm['read']> | undefined;
    return {
      term: isException ? { ...term, list: excludes ? 'covered' : 'excluded', parts: [] } : term,
      words,
      concepts,
      systemThings,
      read: () => (read ??= { ...readClause(text, concepts), inDoubt: inDoubt || doubted() }),
    };
  });
  return clauses;
}

function termsIn(list: Term['list'], texts: string[], system: string | null = null, limitedElsewhere = false) {
  const limited = limitedElsewhere || (list !== 'excluded' && texts.some(limitsItsList));
  return texts.flatMap((text) => indexClauses({ text, list, system, parts: [] }, limited));
}

function systemTerms({ name, parts }: Product['systems'][number]): WrittenTerm[] {
  const heading = indexClauses({ text: name, list: 'covered', system: null, parts });
  const limited = heading.length > 1 || heading.some(({ read }) => read().conditional || read().inDoubt);
  return [...heading, ...termsIn('covered', parts, name, limited)];
}

function productTerms({ covered, systems, excluded, benefits }: Product): WrittenTerm[] {
  return [
    ...termsIn('covered', covered),
    ...systems.flatMap(systemTerms),
    ...benefits.flatMap(({ name, description }) => termsIn('benefit', [name], null, setsCondition(description ?? ''))),
    ...termsIn('excluded', excluded),
  ];
}

function indexTerms(terms: WrittenTerm[]): TermIndex {
  const byConcept = new Map<Concept, IndexedTerm[]>();
  for (const indexed of terms) {
    for (const concept of indexed.concepts) {
      const holders = byConcept.get(concept);
      if (holders) holders.push(indexed);
      else byConcept.set(concept, [indexed]);
    }
  }
  const words = new Set(terms.flatMap((indexed) => indexed.words));
  const exclusions = terms.filter(({ term }) => term.list === 'excluded');
  return { byConcept, exclusions, words: SearchableMap.from([...words].map((word) => [word, true as const])) };
}

const indexes = new WeakMap<object, TermIndex>();

function indexOnce(source: object, terms: () => WrittenTerm[]): TermIndex {
  const index = indexes.get(source) ?? indexTerms(terms());
  indexes.set(source, index);
  return index;
}

/** The indexes of a contract's product and of its own plain benefits. Each is built on first use. */
export function indexesOf({ product, benefits }: { product: Product | null; benefits: string[] }): TermIndex[] {
  const plain = indexOnce(benefits, () => termsIn('benefit', benefits));
  return product ? [indexOnce(product, () => productTerms(product)), plain] : [plain];
}
