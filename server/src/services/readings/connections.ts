import type { Context } from '../../core/context';
import type { Db } from '../../models/tables';
import { forgetCar } from './odometer';
import { lockReading, saveReading } from './store';

/** For assets that are being deleted or given another VIN: drops their links and all that their cars reported. */
export async function dropConnections(_ctx: Context, trx: Db, assetIds: string[]): Promise<void> {
  if (assetIds.length === 0) return;
  await trx.deleteFrom('connectAttempts').where('assetId', 'in', assetIds).execute();
  const withReadings = await trx.selectFrom('readings').select('assetId').where('assetId', 'in', assetIds).execute();
  for (const { assetId } of withReadings) {
    await lockReading(trx, assetId);
    await trx.deleteFrom('connections').where('assetId', '=', assetId).execute();
    await saveReading(trx, assetId, await forgetCar(trx, assetId));
  }
}
