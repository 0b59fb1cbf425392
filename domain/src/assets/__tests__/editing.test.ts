import fc from 'fast-check';
import { expect, test } from 'vitest';

import { followVin, vinMismatches } from '../decoded-fields';
import { inServiceWarning } from '../in-service';

const BLANK = { type: 'vehicle', year: null, make: null, model: null, fuel: null };
const camry = { type: 'vehicle', year: 2022, make: 'Toyota', model: 'Camry', fuel: 'hybrid' };

const decodes = fc.record({
  type: fc.constant('vehicle'),
  year: fc.constantFrom(null, 2021, 2022),
  make: fc.constantFrom(null, 'Toyota', 'Ford'),
  model: fc.constantFrom(null, 'Camry', 'F-150'),
  fuel: fc.constantFrom(null, 'hybrid', 'gasoline'),
});

test('after any run of VINs, untyped values are the last one’s and a typed one is untouched', () => {
  fc.assert(
    fc.property(fc.array(decodes, { minLength: 1 }), fc.constantFrom({}, { model: 'Mine' }), (vins, typed) => {
      const asset = vins.reduce(
        (values, next, at) => ({ ...values, ...followVin(values, vins[at - 1] ?? null, next) }),
        {
          ...BLANK,
          ...typed,
        },
      );
      expect(asset).toEqual({ ...vins.at(-1), ...typed });
    }),
  );
});

test('a chassis gives an RV only a missing year, and contradicts nothing', () => {
  const chassis = { ...camry, make: 'Ram', model: 'ProMaster 3500' };
  const rv = { ...BLANK, type: 'rv', make: 'Winnebago' };
  expect(followVin(rv, null, chassis)).toEqual({ year: 2022 });
  expect(vinMismatches({ ...rv, year: 2023 }, chassis)).toEqual([]);
});

test.each([
  [{ make: 'TOYOTA', model: 'camry se', fuel: 'phev' }, []],
  [{ model: '', fuel: null }, []],
  [{ year: 2021, model: 'Corolla', fuel: 'gasoline' }, ['year', 'model', 'fuel']],
])('typing %j against a hybrid Camry’s VIN contradicts %j', (typed, fields) => {
  expect(vinMismatches({ ...camry, ...typed }, camry)).toEqual(fields);
});

test.each([
  ['2015-06-01', null, 'before_model_year'],
  ['2024-01-02', null, null],
  ['2025-03-02', '2025-03-01', 'after_purchase'],
  ['2025-03-01', '2025-03-01', null],
  ['2027-12-31', null, null],
  ['2028-01-01', null, 'long_after_model_year'],
  [null, '2025-03-01', null],
])('a 2025 model in service on %s and bought on %s: %s', (inServiceDate, purchaseDate, warning) => {
  expect(inServiceWarning({ year: 2025, inServiceDate, purchaseDate })).toBe(warning);
});
