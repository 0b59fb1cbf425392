import fc from 'fast-check';
import { expect, test } from 'vitest';

import { namesakeMark, recentFirst, searchAssets, twinTails } from '../finding';

const truck = {
  id: 't',
  nickname: 'José’s truck',
  year: 2021,
  make: 'Ford',
  model: 'F-150',
  vin: '1FTFW1E50MFA00001',
  hullNumber: null,
};
const boat = {
  id: 'b',
  nickname: 'Reel Time',
  year: 2019,
  make: 'Sea Ray',
  model: 'SPX 190',
  vin: null,
  hullNumber: 'SERV1234A919',
};

test.each([
  ['f150', [truck]],
  ['JOSE', [truck]],
  ['ford 2021', [truck]],
  ['a00001', [truck]],
  ['sea ray', [boat]],
  ['a919', [boat]],
  ['ford 2019', []],
  [' ', [truck, boat]],
])('searching for %j', (query, found) => {
  expect(searchAssets([truck, boat], query)).toEqual(found);
});

test('recent assets come first, in the order of use, and none is lost', () => {
  const ids = fc.uniqueArray(fc.nat(30).map(String));
  fc.assert(
    fc.property(ids, ids, (garage, recent) => {
      const ordered = recentFirst(
        garage.map((id) => ({ id })),
        recent,
      ).map(({ id }) => id);
      expect(ordered).toEqual([
        ...recent.filter((id) => garage.includes(id)),
        ...garage.filter((id) => !recent.includes(id)),
      ]);
    }),
  );
});

test('only twins get the end of their VIN', () => {
  const twin = { ...truck, id: 'twin', model: 'F150', vin: '1FTFW1E50MFA00002' };
  expect([...twinTails([truck, boat, twin])]).toEqual([
    ['t', 'A00001'],
    ['twin', 'A00002'],
  ]);
});

test('twins with different VINs never show the same end', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.stringMatching(/^[AB]{11}00000[01]$/), { minLength: 2 }), (vins) => {
      const tails = twinTails(vins.map((vin) => ({ ...truck, id: vin, vin })));
      expect(new Set(tails.values()).size).toBe(vins.length);
      for (const [vin, tail] of tails) expect(vin.endsWith(tail)).toBe(true);
    }),
  );
});

test('a shared nickname is marked by the year, or else by the end of the VIN', () => {
  const newer = { ...truck, id: 'n', nickname: 'JOSÉ’S TRUCK', year: 2024, vin: '1FTFW1E50RFA00002' };
  const twin = { ...truck, id: 'w', vin: '1FTFW1E50MKA00001' };
  const all = [truck, newer, twin, boat];
  expect(all.map((asset) => namesakeMark(asset, all))).toEqual(['…FA00001', '(2024)', '…KA00001', undefined]);
});
