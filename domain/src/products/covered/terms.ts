import SearchableMap from 'minisearch/SearchableMap';

import { plainWords } from '../../search/words';
import type { Product } from '../schemas';
import { type Concept, conceptsOf, conceptsOfWords } from './concepts';
import { type Reading, readingsOf } from './readings';

/** A line of a contract, in the administrator's own words. */
export interface Term {
  text: string;
  list: 'covered' | 'benefit' | 'excluded';
  /** The system that a part is listed under. */
  system: string | null;
  /** The parts listed under a system's own heading. */
  parts: string[];
}

export interface IndexedTerm {
  term: Term;
  systemConcepts: Concept[];
  /** Of the whole text and its system. */
  concepts: Concept[];
  readings: () => Reading[];
}

export interface TermIndex {
  byConcept: Map<Concept, IndexedTerm[]>;
  /** Every word in the terms, for correcting typos. */
  words: SearchableMap<true>;
}

const termsIn = (list: Term['list'], texts: string[], system: string | null = null) =>
  texts.map((text): Term => ({ text, list, system, parts: [] }));

function indexTerms(terms: Term[]): TermIndex {
  const byConcept = new Map<Concept, IndexedTerm[]>();
  const words = new Set<string>();
  for (const term of terms) {
    const termWords = plainWords(term.text);
    const systemConcepts = conceptsOf(term.system ?? '');
    const own = conceptsOfWords(termWords);
    const concepts = [...new Set([...own, ...systemConcepts])];
    // Most terms never come near a question, so they are taken apart only when one does.
    let readings: Reading[] | undefined;
    const indexed = { term, systemConcepts, concepts, readings: () => (readings ??= readingsOf(term.text, own)) };
    for (const concept of concepts) {
      const holders = byConcept.get(concept);
      if (holders) holders.push(indexed);
      else byConcept.set(concept, [indexed]);
    }
    for (const word of termWords) words.add(word);
  }
  return { byConcept, words: SearchableMap.from([...words].map((word) => [word, true as const])) };
}

function productTerms({ covered, systems, excluded, benefits }: Product): Term[] {
  return [
    ...termsIn('covered', covered),
    ...systems.flatMap(({ name, parts }): Term[] => [
      { text: name, list: 'covered', system: null, parts },
      ...termsIn('covered', parts, name),
    ]),
    ...termsIn(
      'benefit',
      benefits.map(({ name }) => name),
    ),
    ...termsIn('excluded', excluded),
  ];
}

const indexes = new WeakMap<object, TermIndex>();

function indexOnce(source: object, terms: () => Term[]): TermIndex {
  const index = indexes.get(source) ?? indexTerms(terms());
  indexes.set(source, index);
  return index;
}

/** The indexes of a contract's product and of its own plain benefits. Each is built on first use. */
export function indexesOf({ product, benefits }: { product: Product | null; benefits: string[] }): TermIndex[] {
  const plain = indexOnce(benefits, () => termsIn('benefit', benefits));
  return product ? [indexOnce(product, () => productTerms(product)), plain] : [plain];
}
