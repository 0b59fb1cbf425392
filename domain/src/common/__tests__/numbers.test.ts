import fc from 'fast-check';
import { expect, test } from 'vitest';

import { amountSchema } from '../fields';
import { fromMinorUnits, toMinorUnits } from '../money';
import { parseTypedNumber } from '../typed-number';
import { fromKm, toKm } from '../units';

test.each([
  ['48,210', 48210],
  ['48.210', 48210],
  ['48.210,5', 48210.5],
  ['48,210.5', 48210.5],
  ['48 210', 48210],
  ['48’210', 48210],
  [' 48210 ', 48210],
  ['48210,5', 48210.5],
  ['1,048,210', 1048210],
  ['0', 0],
])('%j is read as %d', (typed, value) => {
  expect(parseTypedNumber(typed)).toBe(value);
});

test.each(['abc', '', '-5', '48,21,0', '48,210,5', '1e5', '48,210 mi', '4 8'])('%j is not a number', (typed) => {
  expect(parseTypedNumber(typed)).toBeNull();
});

test('an odometer is read back as any region writes it', () => {
  const regions = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'es-MX', 'sv-SE');
  fc.assert(
    fc.property(fc.nat(99_999_999), regions, (tenths, region) => {
      expect(parseTypedNumber((tenths / 10).toLocaleString(region))).toBe(tenths / 10);
    }),
  );
});

test('miles are the same miles after being stored as km', () => {
  expect(Math.round(toKm(59_001, 'mi'))).toBe(94_953);
  fc.assert(fc.property(fc.nat(2_000_000), (miles) => Math.round(fromKm(toKm(miles, 'mi'), 'mi')) === miles));
});

test('every amount in cents is accepted and stored exactly, and a fraction of a cent is refused', () => {
  fc.assert(
    fc.property(fc.nat(1_000_000_000), (cents) => toMinorUnits(amountSchema.parse(fromMinorUnits(cents))) === cents),
  );
  expect(amountSchema.safeParse(1.005).success).toBe(false);
});
