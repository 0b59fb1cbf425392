import fc from 'fast-check';
import { expect, test } from 'vitest';

import { hasValidCheckDigit, vinSchema } from '../vin';

const vins = fc.stringMatching(/^[A-HJ-NPR-Z0-9]{17}$/);

test('case, spaces and dashes make no difference', () => {
  fc.assert(
    fc.property(
      vins,
      fc.nat(17),
      (vin, at) => vinSchema.parse(` ${vin.slice(0, at)} - ${vin.slice(at)}\n`.toLowerCase()) === vin,
    ),
  );
});

test.each([
  'I4T1BF1FK5GU000001',
  'i 4t1bf1fk5gu000001',
  '4T1BF1FK5GU000001\u200E',
  '\u202A4T1BF1FK5\u200BGU000001\u202C',
])('a barcode’s prefix and a paste’s invisible marks are dropped from %j', (typed) =>
  expect(vinSchema.parse(typed)).toBe('4T1BF1FK5GU000001'),
);

test.each([
  ['IFTFW5L85RFB00001', 'I, O or Q'],
  ['4T1BF1FK5GU00000', 'This has 16'],
  ['4T1BF1FK5GU00000O', 'I, O or Q'],
  ['4T1BF1FK5GU00000*', 'only letters and digits'],
])('%s is refused with its cause', (vin, cause) => {
  expect(vinSchema.safeParse(vin).error?.issues[0]?.message).toContain(cause);
});

test('the check digit follows the federal rule', () => {
  expect(hasValidCheckDigit('1M8GDM9AXKP042788')).toBe(true);
  fc.assert(
    fc.property(vins, (vin) => {
      const fitting = [...'0123456789X'].filter((digit) => hasValidCheckDigit(vin.slice(0, 8) + digit + vin.slice(9)));
      return fitting.length === 1;
    }),
  );
});

test('a European VIN without a check digit is valid', () => {
  expect(hasValidCheckDigit(vinSchema.parse('WVGZZZ5NZEW012345'))).toBe(false);
});
