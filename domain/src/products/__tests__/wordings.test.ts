import { readdirSync, readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { aContract, TODAY } from '../../../test/contracts';
import { isItCovered } from '../covered/answers';

/** A phrase, its right answer, and some words of the term that gives it. */
type Row = [phrase: string, label: 'covered' | 'excluded' | 'depends' | 'unlisted', quote?: string];

function askAll(table: string) {
  const folder = new URL(`wordings/${table}/`, import.meta.url);
  return readdirSync(folder).flatMap((file) => {
    const { product, phrases } = JSON.parse(readFileSync(new URL(file, folder), 'utf8'));
    const contracts = [aContract({}, product)];
    return (phrases as Row[]).map(([phrase, label, quote]) => {
      const { verdict, term } = isItCovered(phrase, contracts, 50_000, TODAY)[0]!;
      return {
        phrase,
        label,
        quote,
        verdict,
        found: !!quote && term?.text.toLowerCase().includes(quote.toLowerCase()),
      };
    });
  });
}

/** Model-written products in the long wording of real contracts, with model-labelled phrases. */
describe.each([
  { table: 'tuned', found: 0.95, definite: 0.5 },
  { table: 'unseen', found: 0.85, definite: 0.4 },
])('$table wordings', ({ table, ...floors }) => {
  const asked = askAll(table);

  it('find the right term', () => {
    const rows = asked.filter(({ quote }) => quote);
    const missed = rows.filter(({ found }) => !found).map(({ phrase }) => phrase);
    expect(1 - missed.length / rows.length, missed.join('; ')).toBeGreaterThanOrEqual(floors.found);
  });

  it('give a definite answer where the wording has one', () => {
    const rows = asked.filter(({ label }) => label === 'covered' || label === 'excluded');
    expect(rows.filter(({ label, verdict }) => verdict === label).length / rows.length).toBeGreaterThanOrEqual(
      floors.definite,
    );
  });

  it('never say covered wrongly, nor exclude what is covered', () => {
    const wrong = asked.filter(({ label, verdict }) => verdict === (label === 'covered' ? 'excluded' : 'covered'));
    expect(wrong).toEqual([]);
  });
});
