import type { Quote } from '@warranty-garage/domain';
import { PARTS } from '@warranty-garage/domain/parts/catalog';
import { quotedWords } from '@warranty-garage/domain/products/clauses';
import type { ResolvedProduct } from '@warranty-garage/domain/products/covered/look-up';

import { table } from './frame';

const WIDEST_CELL = 50;

/** A product's coverage table and unplaced phrases, with names and words in place of numbers. */
export function checkReport(product: ResolvedProduct) {
  const names = new Map(PARTS.map(({ id, name }) => [id, name]));
  const nameOf = (id: number) => names.get(id) ?? `Part ${id}`;
  const wordsOf = (quote: Quote) => quotedWords(product, quote).replace(/\s+/g, ' ');
  const parts = product.table.rulings.flatMap(({ parts: ids, verdict, quote, condition, causes = [], position }) =>
    ids.map((id) => ({
      part: nameOf(id),
      verdict,
      onlyFor: [position ?? [], causes.map(nameOf)].flat(),
      field: quote[0],
      words: wordsOf(quote),
      condition: condition ? wordsOf(condition) : null,
    })),
  );
  return {
    parts: parts.sort((a, b) => a.field.localeCompare(b.field, 'en', { numeric: true })),
    otherParts: product.scope === 'listed' ? 'not_listed' : 'not_excluded',
    unplaced: product.table.unplaced.map((quote) => ({ field: quote[0], phrase: wordsOf(quote) })),
  };
}

const cut = (text: string) => (text.length > WIDEST_CELL ? `${text.slice(0, WIDEST_CELL - 1)}…` : text);

export const checkText = ({ parts, otherParts, unplaced }: ReturnType<typeof checkReport>): string =>
  [
    table(parts, {
      part: ({ part }) => part,
      verdict: ({ verdict, onlyFor }) => cut(onlyFor.length > 0 ? `${verdict} (${onlyFor.join(', ')})` : verdict),
      field: ({ field }) => field,
      words: ({ words }) => cut(words),
      condition: ({ condition }) => condition && cut(condition),
    }),
    `Any other mechanical part: ${otherParts}.`,
    `Unplaced phrases, which \`placements\` in the product file can settle:\n${table(unplaced, {
      field: ({ field }) => field,
      phrase: ({ phrase }) => phrase,
    })}`,
  ].join('\n\n');
