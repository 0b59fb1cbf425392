import { type Signal, TIRE_POSITIONS } from '@warranty-garage/domain';
import { vinSchema } from '@warranty-garage/domain/schemas';
import type { Telemetry } from '@warranty-garage/domain/readings/link';
import type { Timed } from '@warranty-garage/domain/readings/odometer';
import type { CarReport } from '@warranty-garage/domain/readings/state';
import * as z from 'zod';

import { conditionOf, faultSchema, missingReasonOf } from './errors';
import { chargingState, odometerKm, percent, tiresKpa } from './values';

export const CODES = {
  odometer: 'odometer-traveleddistance',
  fuel: 'internalcombustionengine-fuellevel',
  battery: 'tractionbattery-stateofcharge',
  charging: 'charge-ischarging',
  cable: 'charge-ischargingcableconnected',
  chargeDetail: 'charge-detailedchargingstatus',
  tires: 'wheel-tires',
  vin: 'vehicleidentification-vin',
} as const;

const SIGNAL_BY_CODE = new Map<string, Signal>(
  (['odometer', 'fuel', 'battery', 'charging', 'tires'] as const).map((signal) => [CODES[signal], signal]),
);

/** An error names a signal by its code, or by group and name: `InternalCombustionEngine.FuelLevel`. */
export const signalOfCode = (code: string): Signal | undefined =>
  SIGNAL_BY_CODE.get(code.toLowerCase().replace('.', '-'));

/** ISO text from REST and epoch milliseconds from webhooks; zero and anything else mean "not given". */
export const timeSchema = z
  .union([z.string(), z.number()])
  .transform((time) => new Date(time).getTime())
  .pipe(z.number().positive())
  .optional()
  .catch(undefined);

const signalSchema = z.object({
  code: z.string(),
  status: z.object({ value: z.string(), error: faultSchema.nullish() }).nullish(),
  body: z.looseObject({ value: z.unknown().optional() }).nullish(),
  meta: z.object({ oemUpdatedAt: timeSchema, retrievedAt: timeSchema }).nullish(),
});

type RawSignal = z.infer<typeof signalSchema>;

/** Older webhooks leave the status out on success. */
const succeeded = ({ status }: RawSignal) => !status || status.value === 'SUCCESS';

const missingReason = ({ status }: RawSignal) => (status?.error ? missingReasonOf(status.error) : undefined);

/** A failed signal can keep its old body, which is good only with its own old time. A car's clock can run fast. */
function timedBody(signal: RawSignal | undefined, sentAt: Date): Timed<NonNullable<RawSignal['body']>> | undefined {
  if (!signal?.body || missingReason(signal)) return undefined;
  const { oemUpdatedAt, retrievedAt } = signal.meta ?? {};
  if (!succeeded(signal) && oemUpdatedAt === undefined) return undefined;
  const time = Math.min(oemUpdatedAt ?? Infinity, retrievedAt ?? Infinity, sentAt.getTime());
  return { value: signal.body, at: new Date(time).toISOString() };
}

function toReport(signals: Map<string, RawSignal>, sentAt: Date): CarReport {
  function take<Value>(code: string, read: (body: NonNullable<RawSignal['body']>) => Value | undefined) {
    const body = timedBody(signals.get(code), sentAt);
    const value = body && read(body.value);
    return body && value !== undefined ? { value, at: body.at } : undefined;
  }
  const flag = (code: string) => take(code, (body) => body.value);

  const values: CarReport['values'] = {
    fuel: take(CODES.fuel, percent),
    battery: take(CODES.battery, percent),
    charging: chargingState(flag(CODES.charging), flag(CODES.chargeDetail), flag(CODES.cable)),
  };
  for (const position of TIRE_POSITIONS) values[position] = take(CODES.tires, (body) => tiresKpa(body)[position]);

  const missing: CarReport['missing'] = {};
  for (const [code, name] of SIGNAL_BY_CODE) {
    const signal = signals.get(code);
    if (signal) missing[name] = missingReason(signal);
  }
  if (values.charging) missing.charging = undefined;
  return { sentAt: sentAt.toISOString(), odometer: take(CODES.odometer, odometerKm), values, missing };
}

/** One signal's fault is that signal's alone. Only when none succeeds is something wrong with the car or its link. */
function conditionOfAll(signals: RawSignal[]): Telemetry['condition'] {
  const live = signals.filter(({ code }) => code !== CODES.vin);
  if (live.some(succeeded)) return undefined;
  const conditions = live.flatMap((signal) =>
    signal.status?.error && !missingReason(signal) ? conditionOf(signal.status.error) : [],
  );
  return conditions.includes('revoked') ? 'revoked' : conditions[0];
}

/** A signal of an unexpected shape is skipped, so that it can't cost the others. */
export function readSignals(raw: unknown[], sentAt: Date): Telemetry {
  const signals = raw.flatMap((signal) => signalSchema.safeParse(signal).data ?? []);
  const byCode = new Map(signals.map((signal) => [signal.code, signal]));
  return {
    report: toReport(byCode, sentAt),
    vin: vinSchema.safeParse(byCode.get(CODES.vin)?.body?.value).data,
    condition: conditionOfAll(signals),
  };
}
