import { fromKm } from '@warranty-garage/domain';
import { FUELS } from '@warranty-garage/domain/schemas';
import { factoryTermsSchema, resolveTerms, termsForModel } from '@warranty-garage/domain/warranty/factory-terms';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import bundled from '../factory-terms.json' with { type: 'json' };

const table = Object.fromEntries(
  Object.entries(bundled).map(([make, terms]) => [make, factoryTermsSchema.parse(terms)]),
);
const UNANSWERED = { fuel: null, boughtNew: null, trim: null };

function termsOf(year: number, make: string, model: string, answers = {}) {
  const { terms, questions } = resolveTerms(termsForModel(table[make]!, { year, model }), {
    ...UNANSWERED,
    ...answers,
  });
  const limits = terms.map(({ kind, months, distanceKm }) => [
    kind,
    [months, distanceKm && Math.round(fromKm(distanceKm, 'mi'))],
  ]);
  return { ...Object.fromEntries(limits), questions };
}

test('terms follow the model year and the model', () => {
  expect(termsOf(2015, 'Chevrolet', 'Malibu').powertrain).toEqual([60, 100_000]);
  expect(termsOf(2016, 'Chevrolet', 'Malibu').powertrain).toEqual([60, 60_000]);
  expect(termsOf(2020, 'Nissan', 'Titan XD').basic).toEqual([60, 100_000]);
  expect(termsOf(2020, 'Nissan', 'Rogue').basic).toEqual([36, 36_000]);
  expect(termsOf(2009, 'Toyota', 'Camry')).toEqual({ questions: [] });
});

test('a battery term needs the fuel, unless the model is only sold with one', () => {
  expect(termsOf(2021, 'Toyota', 'RAV4')).toEqual({
    basic: [36, 36_000],
    powertrain: [60, 60_000],
    corrosion: [60, null],
    questions: ['fuel'],
  });
  expect(termsOf(2021, 'Toyota', 'RAV4', { fuel: 'phev' })).toMatchObject({
    ev_battery: [120, 150_000],
    questions: [],
  });
  expect(termsOf(2021, 'Nissan', 'LEAF')).toMatchObject({ ev_battery: [96, 100_000], questions: [] });
});

test('the first owner’s longer term waits for the answer', () => {
  const elantra = (boughtNew: boolean | null) => termsOf(2022, 'Hyundai', 'Elantra', { fuel: 'gasoline', boughtNew });
  expect(elantra(null)).toMatchObject({ powertrain: [60, 60_000], questions: ['boughtNew'] });
  expect(elantra(true)).toMatchObject({ powertrain: [120, 100_000], questions: [] });
  expect(elantra(false)).toMatchObject({ powertrain: [60, 60_000], questions: [] });
});

test('the trim is asked only where it matters', () => {
  expect(termsOf(2021, 'Tesla', 'Model 3')).toMatchObject({ ev_battery: [96, 100_000], questions: ['trim'] });
  expect(termsOf(2021, 'Tesla', 'Model 3', { trim: 'Long Range or Performance' }).ev_battery).toEqual([96, 120_000]);
  expect(termsOf(2024, 'Rivian', 'R1T')).toMatchObject({ basic: [48, 50_000], ev_battery: [96, 120_000] });
  expect(termsOf(2025, 'Chevrolet', 'Silverado 1500', { fuel: 'gasoline' }).questions).toEqual(['trim']);
  expect(termsOf(2025, 'Chevrolet', 'Silverado 1500', { fuel: 'diesel' }).questions).toEqual([]);
});

test('no answer ever shortens or removes a term', () => {
  const rows = Object.values(table).flatMap((terms) => terms.map((row) => ({ terms, row })));
  fc.assert(
    fc.property(
      fc.constantFrom(...rows),
      fc.constantFrom(...FUELS),
      fc.boolean(),
      ({ terms, row }, fuel, boughtNew) => {
        const forModel = termsForModel(terms, { year: row.from, model: row.models?.[0] ?? 'Any' });
        const answered = resolveTerms(forModel, { fuel, boughtNew, trim: row.trim ?? null }).terms;
        for (const before of resolveTerms(forModel, UNANSWERED).terms) {
          const after = answered.find(({ kind }) => kind === before.kind)!;
          expect(after.months).toBeGreaterThanOrEqual(before.months);
          expect(after.distanceKm ?? Infinity).toBeGreaterThanOrEqual(before.distanceKm ?? Infinity);
        }
      },
    ),
    { numRuns: 300 },
  );
});
