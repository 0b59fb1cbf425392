import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DAY_MS, MINUTE_MS } from '../../common';
import { addTypedEntry, type LogEntry, MAX_TYPED_ENTRIES, SLOWEST_REQUEST_MS } from '../odometer-log';

const START = Date.parse('2027-01-06T23:59:30Z');
const iso = (ms: number) => new Date(START + ms).toISOString();

/** Figures in the order typed. Each is sent one to three times, after a wait in the queue and a time in transit. */
const figures = (gap: fc.Arbitrary<number>, maxTransitMs: number) =>
  fc.array(
    fc.record({
      odometerKm: fc.nat(300_000),
      gap,
      sends: fc.array(fc.tuple(fc.oneof(fc.nat(MINUTE_MS), fc.nat(DAY_MS)), fc.nat(maxTransitMs)), {
        minLength: 1,
        maxLength: 3,
      }),
    }),
    { minLength: 2, maxLength: 6 },
  );

const soon = fc.integer({ min: 1, max: 20_000 });

test.each([
  ['close together, however long their requests take', figures(soon, DAY_MS)],
  [
    'at any times',
    figures(fc.oneof(soon, fc.integer({ min: 1, max: 5 * MINUTE_MS }), fc.constant(DAY_MS)), SLOWEST_REQUEST_MS),
  ],
])('figures typed %s are logged once each in the order typed, whatever the phone’s clock says', (_name, typings) => {
  fc.assert(
    fc.property(typings, fc.integer({ min: -400, max: 400 }), (typed, daysOff) => {
      const phone = (ms: number) => iso(ms + daysOff * DAY_MS);
      let time = 0;
      const requests = typed.flatMap(({ odometerKm, gap, sends }) => {
        time += gap;
        return sends.map(([wait, transit]) => ({
          input: { odometerKm, typedAt: phone(time), sentAt: phone(time + wait) },
          arrives: time + wait + transit,
        }));
      });
      let log: LogEntry[] = [];
      for (const { input, arrives } of requests.sort((a, b) => a.arrives - b.arrives)) {
        log = addTypedEntry(log, input, new Date(START + arrives));
        expect(log.at(-1)!.at <= iso(arrives)).toBe(true);
      }
      expect(log.map(({ value }) => value)).toEqual(typed.map(({ odometerKm }) => odometerKm));
      expect(log.map(({ at }) => at)).toEqual(log.map(({ at }) => at).sort());
    }),
    { numRuns: 500 },
  );
});

test('a figure typed after the server’s clock is put back counts, by however much it was fast', () => {
  const fastBy = fc.oneof(fc.nat(5 * MINUTE_MS), fc.nat(20 * DAY_MS));
  fc.assert(
    fc.property(
      fastBy,
      fc.integer({ min: 1000, max: 10 * MINUTE_MS }),
      fc.boolean(),
      fc.boolean(),
      (fastMs, laterMs, ...fromApp) => {
        const input = (odometerKm: number, ms: number, timed: boolean) =>
          timed ? { odometerKm, typedAt: iso(ms - 40), sentAt: iso(ms) } : { odometerKm };
        const log = addTypedEntry([], input(50_000, 0, fromApp[0]), new Date(START + fastMs));
        const mended = addTypedEntry(log, input(61_000, laterMs, fromApp[1]), new Date(START + laterMs));
        expect(mended.map(({ value }) => value)).toEqual([50_000, 61_000]);
      },
    ),
    { numRuns: 500 },
  );
});

test('past the limit, the oldest typed entry makes room', () => {
  const entry = (value: number) => ({ id: `e${value}`, value, at: iso(value), source: 'typed', typedAt: null });
  const full: any = Array.from({ length: MAX_TYPED_ENTRIES }, (_, value) => entry(value));
  const log = addTypedEntry(full, { odometerKm: 9000 }, new Date(START + DAY_MS));
  expect([log.length, log[0]!.value, log.at(-1)!.value]).toEqual([MAX_TYPED_ENTRIES, 1, 9000]);
});
