import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { MINUTE_MS } from '../../common';
import { gaugesFor } from '../gauges';
import { type Telemetry, linkAfter, type LinkStanding, emptyTelemetry } from '../link';
import { readingSchema } from '../schemas';
import { type CarReport, type ReadingState, applyReport, toReading, withoutFutureValues } from '../state';
import { emptyReading, isLowTire, isStale, lastReportedAt, timeOf, withTypedOdometer } from '../status';

const at = (minute: number) => new Date(Date.parse('2027-01-06T00:00:00Z') + minute * MINUTE_MS).toISOString();

function report(minute: number, { odometer, ...values }: Record<string, number>, missing = {}): CarReport {
  const timed = (value: number) => ({ value, at: at(minute) });
  return {
    sentAt: at(minute),
    odometer: odometer === undefined ? undefined : timed(odometer),
    values: Object.fromEntries(Object.entries(values).map(([name, value]) => [name, timed(value)])),
    missing,
  };
}

const after = (...reports: CarReport[]) => reports.reduce(applyReport, {});
const typing = (state: ReadingState, typed: { value: number; at: string }): ReadingState =>
  state.odometer && state.odometer.at > typed.at ? state : { ...state, odometer: { ...typed, source: 'typed' } };
const shown = (state: ReadingState) => toReading('a1', state, { status: 'active' });

describe('a reading', () => {
  test('each value keeps its own time', () => {
    const reading = shown(after(report(0, { fuel: 40, fl: 230 }), report(30, { odometer: 900 })));
    expect([timeOf(reading, 'fuel'), timeOf(reading, 'odometer'), timeOf(reading, 'battery')]).toEqual([
      at(0),
      at(30),
      null,
    ]);
    expect(reading.recordedAt).toBe(at(30));
  });

  test('an implausible value is unknown, or leaves the good one with its old time', () => {
    expect(shown(after(report(0, { fuel: 255, fl: 699.9, fr: -1 })))).toMatchObject({
      fuelPct: null,
      recordedAt: null,
    });
    const reading = shown(after(report(0, { fuel: 32, fl: 230, fr: 230 }), report(5, { fuel: 255, fl: 1758, fr: 0 })));
    expect(reading).toMatchObject({ fuelPct: 32, tires: { fl: 230, fr: 0, rl: null }, recordedAt: at(0) });
  });

  const flat = { fl: 0, fr: 0, rl: 0, rr: 0 };
  const good = report(0, { odometer: 900, fuel: 32, battery: 60, fl: 230, fr: 230, rl: 230, rr: 230 });

  test.each([{ odometer: 0, fuel: 0, battery: 0, ...flat }, flat, { odometer: 0, fuel: 0 }])(
    'a report of %j is no reading, and the last values stay',
    (zeros) => {
      expect(shown(after(good, report(5, zeros)))).toEqual(shown(after(good)));
      expect(shown(after(report(5, zeros))).recordedAt).toBeNull();
    },
  );

  test('an empty battery and up to three flat tires are believed', () => {
    const reading = shown(after(good, report(5, { odometer: 905, battery: 0, ...flat, rr: 228 })));
    expect(reading).toMatchObject({ batteryPct: 0, tires: { ...flat, rr: 228 } });
  });

  test('what a fast clock dated in the future gives way to a report, and to a queued odometer', () => {
    const [early, now] = [after(report(50_000, { odometer: 900, fuel: 32 })), new Date(at(5))];
    const state = applyReport(withoutFutureValues(early, now), report(5, { fuel: 20 }));
    expect(shown(state).fuelPct).toBe(20);
    expect(withTypedOdometer(shown(early), 950, at(5), now).odometerKm).toBe(950);
  });

  test('a declined value is hidden until it is shared again, however old it is by then', () => {
    const declined = after(report(0, { fuel: 32 }), report(5, {}, { fuel: 'declined' }));
    expect(shown(declined)).toMatchObject({ fuelPct: null, missing: { fuel: 'declined' } });
    const shared = applyReport(declined, { ...report(0, { fuel: 32 }), sentAt: at(9) });
    expect(shown(shared)).toMatchObject({ fuelPct: 32, missing: undefined });
  });

  test('the latest odometer counts, and a typo does not make the car look wrong', () => {
    const first = report(0, { odometer: 60_000 });
    const typo = typing(after(first), { value: 600_000, at: at(0) });
    expect(shown(applyReport(typo, first))).toMatchObject({ odometerKm: 600_000, odometerSource: 'typed' });
    expect(shown(applyReport(typo, report(9, { odometer: 60_005 })))).toMatchObject({
      odometerKm: 60_005,
      odometerSource: 'car',
    });
  });

  test('typing the odometer does not make a parked car look fresh', () => {
    const state = typing(after(report(0, { fuel: 32 })), { value: 100, at: at(60) });
    expect(lastReportedAt(shown(state))).toBe(at(0));
  });

  const reports = fc
    .array(
      fc.tuple(
        fc.dictionary(fc.constantFrom('fuel', 'battery', 'fl', 'rr'), fc.integer({ min: -5, max: 800 })),
        fc.dictionary(fc.constantFrom('fuel', 'tires'), fc.constantFrom('declined', 'unsupported')),
      ),
      { minLength: 1 },
    )
    .map((all) => all.map(([values, missing], minute) => report(minute, values, missing)));

  test('order and repeats make no difference', () => {
    const withArrivals = reports.chain((all) =>
      fc.tuple(fc.constant(all), fc.shuffledSubarray([...all, ...all], { minLength: all.length * 2 })),
    );
    fc.assert(
      fc.property(withArrivals, ([all, arrivals]) => {
        expect(readingSchema.parse(shown(after(...arrivals)))).toEqual(shown(after(...all)));
      }),
    );
  });

  test('the app’s view of a queued odometer is what the server will answer', () => {
    fc.assert(
      fc.property(reports, fc.nat(20), fc.nat(20), (all, carMinute, typedMinute) => {
        const state = after(...all, report(carMinute, { odometer: 5000 }));
        const answered = shown(typing(state, { value: 77, at: at(typedMinute) }));
        expect(withTypedOdometer(shown(state), 77, at(typedMinute), new Date(at(20)))).toEqual(answered);
      }),
    );
  });
});

test('low is under 200 kPa, and unknown is never low', () => {
  expect([199.99, 200, 0, null].map(isLowTire)).toEqual([true, false, true, false]);
});

test('stale is older than 15 minutes', () => {
  expect([15, 15.01].map((minute) => isStale(at(0), new Date(at(minute))))).toEqual([false, true]);
});

describe('a link', () => {
  const VIN = '4T1BF1FK5GU000001';
  const standing = (...all: Telemetry[]) => {
    const linked: LinkStanding = { status: 'active', trouble: null, statusAt: at(10) };
    const { status, trouble } = all.reduce((link, telemetry) => linkAfter(link, VIN, telemetry), linked);
    return [status, trouble];
  };
  const revoked = emptyTelemetry('revoked', at(20));

  test('a passing fault leaves it active, and never hides a lasting one', () => {
    expect(standing(emptyTelemetry('asleep', at(20)))).toEqual(['active', 'asleep']);
    expect(standing(emptyTelemetry('maker_account', at(20)), emptyTelemetry('provider', at(21)))).toEqual([
      'error',
      'maker_account',
    ]);
    expect(standing(revoked, emptyTelemetry('provider', at(21)))).toEqual(['revoked', null]);
  });

  test('a revocation from before the link was made is ignored', () => {
    expect(standing(emptyTelemetry('revoked', at(5)))).toEqual(['active', null]);
  });

  test('only a newer report, or the fault’s own end, undoes a revocation', () => {
    expect(standing(revoked, { report: { ...report(15, { fuel: 30 }), sentAt: at(25) } })[0]).toBe('revoked');
    expect(standing(revoked, { ...emptyTelemetry(undefined, at(25)), resolved: ['asleep'] })[0]).toBe('revoked');
    expect(standing(revoked, { ...emptyTelemetry(undefined, at(25)), resolved: ['revoked'] })[0]).toBe('active');
    expect(standing(revoked, { report: report(25, { fuel: 30 }) })[0]).toBe('active');
  });

  test('another car’s VIN stops it for good', () => {
    const stranger = { report: report(20, {}), vin: '1HGCM82633A004352' };
    expect(standing(stranger, { report: report(25, { fuel: 30 }) })).toEqual(['error', 'different_car']);
  });
});

test.each([
  [{ fuelPct: 32 }, null, ['fuel']],
  [{ batteryPct: 0 }, null, ['battery']],
  [{ fuelPct: 32, batteryPct: 70 }, 'hybrid', ['fuel', 'battery']],
  [{ fuelPct: 32 }, 'phev', ['fuel', 'battery']],
  [{ batteryPct: 70, missing: { fuel: 'declined' } }, null, ['fuel', 'battery']],
  [{ batteryPct: 70, missing: { fuel: 'unsupported' } }, 'gasoline', ['battery']],
  [{ missing: { fuel: 'unsupported' } }, null, ['battery']],
  [{}, 'bev', ['battery']],
  [{}, null, ['fuel']],
] as const)('a reading of %j on a %s car draws %j', (fields, fuel, gauges) => {
  expect(gaugesFor({ ...emptyReading('a1'), ...fields }, fuel)).toEqual(gauges);
});
