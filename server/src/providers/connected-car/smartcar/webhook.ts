import { createHmac, timingSafeEqual } from 'node:crypto';

import type { Telemetry } from '@warranty-garage/domain/readings/link';
import * as z from 'zod';

import type { Delivery } from '../provider';
import { conditionOf, faultSchema, missingReasonOf } from './errors';
import { readSignals, signalOfCode, timeSchema } from './signals';

/** A challenge is signed with the key that signs events, so one that could pass for an event is refused. */
const challengeSchema = z.object({
  eventType: z.literal('VERIFY'),
  data: z.object({ challenge: z.string().regex(/^[\w.+/=-]{1,200}$/) }),
});

const signalName = z
  .union([
    z.string(),
    z.object({ code: z.string() }).transform(({ code }) => code),
    z.object({ group: z.string(), name: z.string() }).transform(({ group, name }) => `${group}.${name}`),
  ])
  .catch('');

const errorSchema = faultSchema.extend({ state: z.string().nullish(), signals: z.array(signalName).nullish() });

const eventSchema = z.object({
  eventId: z.string(),
  eventType: z.enum(['VEHICLE_STATE', 'VEHICLE_ERROR']),
  data: z.object({
    user: z.object({ id: z.string() }),
    vehicle: z.object({ id: z.string() }),
    signals: z.array(z.unknown()).default([]),
    errors: z.array(errorSchema).default([]),
  }),
  meta: z.object({ mode: z.string().nullish(), deliveredAt: timeSchema }).nullish(),
});

type EventError = z.infer<typeof errorSchema>;

export const sign = (key: string, text: string | Buffer): string =>
  createHmac('sha256', key).update(text).digest('hex');

function isSigned(key: string, rawBody: Buffer, signature: unknown): boolean {
  const [expected, given] = [Buffer.from(sign(key, rawBody)), Buffer.from(String(signature))];
  return expected.length === given.length && timingSafeEqual(expected, given);
}

function parseJson(rawBody: Buffer): unknown {
  try {
    return JSON.parse(rawBody.toString());
  } catch {
    return undefined;
  }
}

const concernsWholeCar = (error: EventError) => !error.signals?.length || !missingReasonOf(error);

function readErrors(errors: EventError[], sentAt: Date): Telemetry {
  const telemetry = readSignals([], sentAt);
  const current = errors.filter(({ state }) => state !== 'RESOLVED');
  for (const error of current) {
    for (const signal of error.signals?.flatMap((code) => signalOfCode(code) ?? []) ?? []) {
      telemetry.report.missing[signal] = missingReasonOf(error);
    }
  }
  const conditions = current.filter((error) => concernsWholeCar(error) && error.type !== 'PERMISSION').map(conditionOf);
  return {
    ...telemetry,
    condition: conditions.includes('revoked') ? 'revoked' : conditions[0],
    resolved: errors
      .filter(({ state }) => state === 'RESOLVED')
      .filter(concernsWholeCar)
      .map(conditionOf),
  };
}

export function readWebhook(key: string, rawBody: Buffer, signature: unknown, now: Date): Delivery {
  const body = parseJson(rawBody);
  const verify = challengeSchema.safeParse(body).data;
  if (verify) return { kind: 'challenge', answer: { challenge: sign(key, verify.data.challenge) } };
  if (!isSigned(key, rawBody, signature)) return { kind: 'forged' };

  const event = eventSchema.safeParse(body).data;
  if (!event || event.meta?.mode === 'TEST') return { kind: 'ignored' };
  const { user, vehicle, signals, errors } = event.data;
  const sentAt = new Date(Math.min(event.meta?.deliveredAt ?? Infinity, now.getTime()));
  return {
    kind: 'telemetry',
    eventId: event.eventId,
    car: { providerUserId: user.id, providerVehicleId: vehicle.id },
    telemetry: event.eventType === 'VEHICLE_STATE' ? readSignals(signals, sentAt) : readErrors(errors, sentAt),
    mayBeUnlinked: errors.some(
      (error) => error.type === 'PERMISSION' && error.state !== 'RESOLVED' && concernsWholeCar(error),
    ),
  };
}
