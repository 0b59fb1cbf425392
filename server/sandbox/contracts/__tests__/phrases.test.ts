import { isItCovered } from '@warranty-garage/domain/products/covered/answers';
import { describe, expect, it } from 'vitest';

import { aContract, TODAY } from '../../../../domain/test/contracts';
import { SAMPLE_PRODUCTS } from '../catalog';
import forTuning from './phrases-for-tuning.json';
import unseen from './phrases-unseen.json';

const contracts = Object.values(SAMPLE_PRODUCTS)
  .filter(({ scope }) => scope === 'listed')
  .map((terms) => aContract({}, terms));

/**
 * The tables are model-labelled. `term` must lead some contract's answer; where it is null, no contract may lead with
 * something that it covers. `coveredBy` lists the only terms that may be called covered.
 */
describe.each([
  { name: 'written before tuning', table: forTuning, floor: 0.9 },
  { name: 'written after tuning', table: unseen, floor: 0.8 },
])('phrases $name', ({ table, floor }) => {
  const asked = table.map((row) => ({ ...row, answers: isItCovered(row.phrase, contracts, 50_000, TODAY) }));

  it('find the right term', () => {
    const missed = asked.filter(({ term, answers }) =>
      term === null
        ? answers.some((answer) => answer.term && answer.term.list !== 'excluded')
        : !answers.some((answer) => answer.term?.text === term),
    );
    expect(1 - missed.length / asked.length, missed.map(({ phrase }) => phrase).join('; ')).toBeGreaterThanOrEqual(
      floor,
    );
  });

  it('are never called covered wrongly', () => {
    const wrong = asked.flatMap(({ phrase, coveredBy, answers }) =>
      answers
        .filter(({ verdict, term }) => verdict === 'covered' && !(coveredBy as string[]).includes(term.text))
        .map(({ term }) => `${phrase}: ${term?.text}`),
    );
    expect(wrong).toEqual([]);
  });
});
