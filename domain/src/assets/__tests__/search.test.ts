import fc from 'fast-check';
import { expect, test } from 'vitest';

import { recentFirst, searchAssets } from '../search';
import { twinSuffixes } from '../names';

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

test('in a fleet, every van is first for its own name or number', () => {
  const vans = Array.from({ length: 200 }, (_, at) => ({
    ...truck,
    nickname: `Van ${200 - at}`,
    year: 2024,
    model: 'Transit 150',
    vin: `1FTBW3XM0RKA${24_000 + at}`,
  }));
  for (const van of vans) {
    for (const query of [van.nickname, van.nickname.replace(' ', ''), van.nickname.slice(4), `ford ${van.nickname}`]) {
      expect(searchAssets(vans, query)[0], query).toBe(van);
    }
  }
});

test('no two assets ever have the same title, or the same card', () => {
  const like = fc.record({
    nickname: fc.constantFrom('Skiff', 'Tender'),
    year: fc.constantFrom(2019, 2020),
    hullNumber: fc.constantFrom(null, 'SERV1234A919', 'XERV1234A919', 'SERV9999A919'),
  });
  fc.assert(
    fc.property(fc.array(like), (all) => {
      const boats = all.map((fields, at) => ({ ...boat, ...fields, id: String(at) }));
      const { name, description } = twinSuffixes(boats);
      expect(new Set(boats.map(({ id, nickname }) => nickname + name.get(id))).size).toBe(boats.length);
      expect(new Set(boats.map(({ id, nickname, year }) => nickname + year + description.get(id))).size).toBe(
        boats.length,
      );
    }),
  );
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
  expect([...twinSuffixes([truck, boat, twin]).description]).toEqual([
    ['t', '…A00001'],
    ['twin', '…A00002'],
  ]);
});

test('twins with different VINs never show the same end', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.stringMatching(/^[AB]{11}00000[01]$/), { minLength: 2 }), (vins) => {
      const tails = twinSuffixes(vins.map((vin) => ({ ...truck, id: vin, vin }))).description;
      expect(new Set(tails.values()).size).toBe(vins.length);
      for (const [vin, tail] of tails) expect(vin.endsWith(tail.slice(1))).toBe(true);
    }),
  );
});

test('a shared nickname is marked by the year, or else by the end of the VIN', () => {
  const newer = { ...truck, id: 'n', nickname: 'JOSÉ’S TRUCK', year: 2024, vin: '1FTFW1E50RFA00002' };
  const twin = { ...truck, id: 'w', vin: '1FTFW1E50MKA00001' };
  const all = [truck, newer, twin, boat];
  expect(all.map((asset) => twinSuffixes(all).name.get(asset.id))).toEqual([
    '…FA00001',
    '(2024)',
    '…KA00001',
    undefined,
  ]);
});
