import { HOUR_MS } from '@warranty-garage/domain';

import { type Context, fromNow } from '../../core/context';
import type { Sweep } from '../../core/outbox';
import { Problem } from '../../core/problems';
import type { CarProvider, Delivery } from '../../providers/connected-car/provider';
import { ingestTelemetry } from './telemetry';
import { requiredProvider } from './provider';

/** The provider stops retrying an event within minutes. */
const REMEMBER_EVENTS_MS = HOUR_MS;
const FRONT_OF_THE_LINE = new Date(0).toISOString();

function ingestEvent(
  ctx: Context,
  { eventId, car, telemetry, mayBeUnlinked }: Extract<Delivery, { kind: 'telemetry' }>,
) {
  return ctx.db.transaction().execute(async (trx) => {
    const isNew = await trx
      .insertInto('webhookEvents')
      .values({ id: eventId, receivedAt: ctx.now().toISOString() })
      .onConflict((repeat) => repeat.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!isNew) return;

    const connections = await trx
      .selectFrom('connections')
      .select(['id', 'assetId'])
      .where('providerVehicleId', '=', car.providerVehicleId)
      .where('providerUserId', '=', car.providerUserId)
      .orderBy('assetId')
      .execute();
    for (const connection of connections) {
      await ingestTelemetry(ctx, trx, connection, telemetry);
      if (!mayBeUnlinked) continue;
      await trx
        .updateTable('connections')
        .set({ wanted: 1, checkedAt: FRONT_OF_THE_LINE })
        .where('id', '=', connection.id)
        .execute();
    }
  });
}

/** Returns the reply's body. An event for a car that we don't know is acknowledged, so that it isn't sent again. */
export async function receiveWebhook(ctx: Context, ...request: Parameters<CarProvider['readWebhook']>) {
  const delivery = requiredProvider(ctx).readWebhook(...request);
  if (delivery.kind === 'forged') throw new Problem(401, 'bad_signature', 'The signature does not match.');
  if (delivery.kind === 'telemetry') await ingestEvent(ctx, delivery);
  return delivery.kind === 'challenge' ? delivery.answer : {};
}

export const deleteOldWebhookEvents: Sweep = {
  name: 'forget_webhook_events',
  everyMs: REMEMBER_EVENTS_MS,
  async run(ctx) {
    await ctx.db.deleteFrom('webhookEvents').where('receivedAt', '<', fromNow(ctx, -REMEMBER_EVENTS_MS)).execute();
  },
};
