import { applyReport, toReading } from '@warranty-garage/domain/readings/state';
import { describe, expect, test } from 'vitest';

import { readSmartcarSettings } from '../settings';
import { CODES, readSignals } from '../smartcar/signals';
import { readWebhook, sign } from '../smartcar/webhook';

const NOW = '2027-01-06T12:00:00.000Z';
const EARLIER = '2027-01-05T08:10:00.000Z';

const signal = (code: string, body?: object, more = {}) => ({ code, body, meta: { oemUpdatedAt: NOW }, ...more });
const failed = (type: string, code: string | null = null) => ({ status: { value: 'ERROR', error: { type, code } } });
const old = { meta: { oemUpdatedAt: EARLIER } };
const telemetry = (...signals: unknown[]) => readSignals(signals, new Date(NOW));
const reading = (...signals: unknown[]) =>
  toReading('a1', applyReport({}, telemetry(...signals).report), { status: 'active' });

describe('values', () => {
  test.each([
    [{ value: 48_210, unit: 'km' }, 48_210],
    [{ value: 48_210, unit: 'kilometers' }, 48_210],
    [{ value: 59_001, unit: 'miles' }, 94_952.905],
    [{ value: 10, unit: 'furlongs' }, null],
    [{ value: '48210' }, null],
  ])('odometer %j is %j km', (body, km) => expect(reading(signal(CODES.odometer, body)).odometerKm).toBe(km));

  test.each([
    [{ value: 32, unit: 'percent' }, 32],
    [{ value: 1, unit: 'percent' }, 1],
    [{ value: 0, unit: 'percent' }, 0],
    [{ value: 0.77 }, 77],
    [{ value: 255, unit: 'percent' }, null],
    [{ value: null }, null],
  ])('fuel %j is %j', (body, percent) => expect(reading(signal(CODES.fuel, body)).fuelPct).toBe(percent));

  test.each([
    ['psi', [255, 35], null],
    ['kPa', [255, 230], 255],
    ['bar', [231, 230], 231],
    ['bar', [2.31, 2.3], 231],
    ['kPa', [2.31, 2.3], 231],
    ['kPa', [699.9, 230], null],
    ['kPa', [3, 230], 3],
    ['kPa', [0, 0], 0],
    ['psi', [35, 35], expect.closeTo(241.3, 1)],
  ])('tires in %s of %j put the front left at %j kPa', (unit, [left, right], kPa) => {
    const values = [
      { row: 0, column: 1, tirePressure: right },
      { row: 0, column: 0, tirePressure: left },
    ];
    expect(reading(signal(CODES.tires, { unit, values })).tires).toMatchObject({ fl: kPa, rl: null });
  });

  const flag =
    (code: string) =>
    (value: unknown, more = {}) =>
      signal(code, { value }, more);
  const [charging, cable, detail] = [CODES.charging, CODES.cable, CODES.chargeDetail].map(flag);

  test.each([
    ['charging', [charging(true), cable(true)]],
    ['plugged', [charging(false), cable(true)]],
    ['unplugged', [charging(false), cable(false)]],
    ['unplugged', [charging(true, old), cable(false)]],
    ['charging', [charging(true), cable(false, old)]],
    ['charging', [detail('CHARGING')]],
    ['plugged', [charging(true, old), detail('FULLY_CHARGED')]],
    [null, [detail('NOT_CHARGING')]],
  ])('charging is %s, case %#', (state, signals) => expect(reading(...signals).charging).toBe(state));

  test.each([charging(false), detail('NOT_CHARGING')])('with no cable signal, $code ends charging', (stopped) => {
    const state = [charging(true, old), stopped].reduce(
      (known, next) => applyReport(known, telemetry(next).report),
      {},
    );
    expect(toReading('a1', state, { status: 'active' })).toMatchObject({
      charging: null,
      notCharging: true,
      recordedAt: NOW,
    });
  });
});

test.each([
  [{ oemUpdatedAt: EARLIER, retrievedAt: NOW }, EARLIER],
  [{ oemUpdatedAt: Date.parse(EARLIER) }, EARLIER],
  [{ oemUpdatedAt: 0, retrievedAt: EARLIER, ingestedAt: NOW }, EARLIER],
  [{ oemUpdatedAt: '2099-01-01T00:00:00Z', retrievedAt: EARLIER }, EARLIER],
  [{ oemUpdatedAt: 'soon' }, NOW],
])('a value with %j is dated %s', (meta, at) => {
  expect(reading(signal(CODES.fuel, { value: 32 }, { meta })).recordedAt).toBe(at);
});

describe('failed signals', () => {
  const fuel = signal(CODES.fuel, { value: 32 });

  test('declined, unsupported and unknown are told apart, and none is a fault of the link', () => {
    const signals = [
      fuel,
      signal(CODES.battery, { value: 50 }, failed('PERMISSION')),
      signal(CODES.tires, undefined, failed('COMPATIBILITY', 'VEHICLE_NOT_CAPABLE')),
      signal(CODES.odometer, undefined, { status: { value: 'UNAVAILABLE' } }),
      signal(CODES.vin, undefined, failed('RESOURCE_NOT_FOUND')),
      'not a signal',
    ];
    expect(reading(...signals)).toMatchObject({ fuelPct: 32, batteryPct: null, odometerKm: null });
    expect(reading(...signals).missing).toEqual({ battery: 'declined', tires: 'unsupported' });
    expect(telemetry(...signals)).toMatchObject({ condition: undefined, vin: undefined });
  });

  test.each([
    CODES.fuel,
    'InternalCombustionEngine.FuelLevel',
    { code: CODES.fuel },
    { group: 'InternalCombustionEngine', name: 'FuelLevel' },
  ])('an error that names the signal as %j is matched', (name) => {
    const data = { user: { id: 'u' }, vehicle: { id: 'v' }, errors: [{ type: 'PERMISSION', signals: [name] }] };
    const body = Buffer.from(JSON.stringify({ eventId: 'e', eventType: 'VEHICLE_ERROR', data }));
    expect(readWebhook('key', body, sign('key', body), new Date(NOW))).toMatchObject({
      telemetry: { report: { missing: { fuel: 'declined' } } },
    });
  });

  test('an old body keeps its old time, and without one is dropped', () => {
    const asleep = failed('VEHICLE_STATE', 'ASLEEP');
    expect(reading({ ...fuel, ...asleep, ...old })).toMatchObject({ fuelPct: 32, recordedAt: EARLIER });
    expect(reading({ ...fuel, ...asleep, meta: { ingestedAt: NOW } }).fuelPct).toBeNull();
  });

  test('a fault is the whole car’s only when no signal succeeds', () => {
    const signedOut = signal(CODES.odometer, undefined, failed('CONNECTED_SERVICES_ACCOUNT', 'AUTHENTICATION_FAILED'));
    expect([telemetry(signedOut).condition, telemetry(signedOut, fuel).condition]).toEqual(['revoked', undefined]);
  });
});

describe('settings', () => {
  const KEYS = {
    SMARTCAR_APPLICATION_ID: '8229df9f-91a0-4ff0-a1ae-a1f38ee24d07',
    SMARTCAR_CLIENT_ID: 'client_01',
    SMARTCAR_CLIENT_SECRET: 'secret',
    SMARTCAR_MANAGEMENT_TOKEN: 'token',
  };

  test('the keys come all together or not at all', () => {
    expect(readSmartcarSettings({})).toBeNull();
    expect(readSmartcarSettings(KEYS)).toMatchObject({ mode: 'live', requestsPerMinute: 2 });
    expect(() => readSmartcarSettings({ ...KEYS, SMARTCAR_CLIENT_SECRET: undefined })).toThrow('Set all of');
  });

  test('the application ID and the client ID can’t be swapped', () => {
    expect(() => readSmartcarSettings({ ...KEYS, SMARTCAR_APPLICATION_ID: 'client_01' })).toThrow('is a UUID');
    expect(() => readSmartcarSettings({ ...KEYS, SMARTCAR_CLIENT_ID: KEYS.SMARTCAR_APPLICATION_ID })).toThrow(
      'client_',
    );
  });
});
