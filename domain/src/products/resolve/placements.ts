import type { FieldError } from '../../common';
import type { Part } from '../../parts/catalog';
import { nameOfWords } from '../../parts/names';
import { tokenize, wordsOf } from '../../parts/tokens';
import { clausesOf } from '../clauses';
import type { ProductInput } from '../schemas';
import type { Quote, Ruling } from '../table';

const partsCalled = (name: string): Part[] => nameOfWords(wordsOf(tokenize(name)))?.entry.parts ?? [];

/** Where each of staff's placements stands in the wording, in any letter case and spacing. */
export function locatePlacements(product: ProductInput) {
  const clauses = clausesOf(product);
  return (product.placements ?? []).map((placement) => {
    const literal = placement.phrase.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s+/g, '\\s+');
    const pattern = new RegExp(`(?<!\\w)${literal}(?!\\w)`, 'gi');
    const quotes = clauses.flatMap(({ path, text }) =>
      [...text.matchAll(pattern)].map(({ 0: words, index }): Quote => [path, index, index + words.length]),
    );
    return { ...placement, quotes };
  });
}

/** Staff's word comes before every other ruling. */
export function placementRulings(placements: ReturnType<typeof locatePlacements>): Ruling[] {
  return placements.flatMap(({ parts, verdict, quotes: [quote] }) =>
    quote && verdict ? { verdict, quote, parts: parts.flatMap(partsCalled).map(({ id }) => id) } : [],
  );
}

export function placementErrors(product: ProductInput): FieldError[] {
  return locatePlacements(product).flatMap(({ parts, verdict, quotes }, at) => {
    const problems = {
      phrase: quotes.length === 0 && 'The wording has no such phrase.',
      verdict: parts.length > 0 && !verdict && 'Say whether these parts are covered, excluded or conditional.',
      ...Object.fromEntries(
        parts.map((name, index) => [
          `parts.${index}`,
          partsCalled(name).length === 0 && `The catalog has no “${name}”.`,
        ]),
      ),
    };
    return Object.entries(problems).flatMap(([field, message]) =>
      message ? { field: `placements.${at}.${field}`, message } : [],
    );
  });
}
