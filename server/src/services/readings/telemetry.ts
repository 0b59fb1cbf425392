import type { Reading } from '@warranty-garage/domain';
import { type Telemetry, linkAfter } from '@warranty-garage/domain/readings/link';
import { applyReport } from '@warranty-garage/domain/readings/state';

import type { Context } from '../../core/context';
import type { ConnectionRow } from '../../models/readings';
import type { Db } from '../../models/tables';
import { forgetCar, recordPoint } from './odometer';
import { findConnection, lockReading, saveReading } from './store';

/** Takes in what the provider said of a car, by webhook or when asked. News for a dropped link is ignored. */
export async function ingestTelemetry(
  ctx: Context,
  trx: Db,
  { id, assetId }: Pick<ConnectionRow, 'id' | 'assetId'>,
  telemetry: Telemetry,
): Promise<Reading | undefined> {
  if ((await findConnection(trx, assetId))?.id !== id) return undefined;
  const before = await lockReading(trx, assetId);
  // Read again under the lock, since another server may have changed the link while this one waited.
  const connection = await findConnection(trx, assetId);
  if (connection?.id !== id) return undefined;

  const link = linkAfter(connection, connection.vin, telemetry);
  await trx
    .updateTable('connections')
    .set({ ...link, checkedAt: ctx.now().toISOString(), wanted: 0 })
    .where('id', '=', id)
    .execute();
  if (link.trouble === 'different_car') return saveReading(trx, assetId, await forgetCar(trx, assetId));

  const state = applyReport(before, telemetry.report);
  const accepted = state.carOdometer?.accepted;
  if (accepted && accepted !== before.carOdometer?.accepted) {
    await recordPoint(trx, assetId, { ...accepted, source: 'car' });
  }
  return saveReading(trx, assetId, state);
}
