import { isInFuture, type Reading, utcDay } from '@warranty-garage/domain';
import { usualKmPerDay } from '@warranty-garage/domain/readings/history';
import { type Telemetry, linkAfter } from '@warranty-garage/domain/readings/link';
import { redateFutureEntries } from '@warranty-garage/domain/readings/odometer-log';
import {
  applyReport,
  type CarReport,
  type ReadingState,
  withoutFutureValues,
} from '@warranty-garage/domain/readings/state';

import type { Context } from '../../core/context';
import type { ConnectionRow } from '../../models/readings';
import type { Db } from '../../models/tables';
import { removeCarReadings } from './odometer';
import { changeLog, currentEntries, recordCarOdometer } from './odometer-log';
import { findConnection, lockReading, saveReading } from './store';

/** What was stored while the server's clock was fast must not outrank this report. */
async function correctFutureTimes(trx: Db, assetId: string, stored: ReadingState, report: CarReport, now: Date) {
  const state = withoutFutureValues(stored, now);
  if (!state.odometer || !isInFuture(state.odometer.at, now)) return state;
  const reportedAt = report.odometer?.at ?? report.sentAt;
  return { ...state, ...(await changeLog(trx, assetId, (log) => redateFutureEntries(log, now, reportedAt))) };
}

async function storeReport(trx: Db, assetId: string, before: ReadingState, report: CarReport): Promise<ReadingState> {
  const state = applyReport(before, report);
  const [previous, accepted] = [before.carOdometer?.accepted, state.carOdometer?.accepted];
  if (!accepted || accepted === previous) return state;
  await recordCarOdometer(trx, assetId, accepted);
  // The pace reads the whole log and moves slowly, so it is worked out once a day.
  if (previous && utcDay(new Date(previous.at)) === utcDay(new Date(accepted.at))) return state;
  return { ...state, kmPerDay: usualKmPerDay(await currentEntries(trx, assetId)) };
}

/** Stores what the provider said of a car, by webhook or when asked. Telemetry for a dropped link is ignored. */
export async function ingestTelemetry(
  ctx: Context,
  trx: Db,
  { id, assetId }: Pick<ConnectionRow, 'id' | 'assetId'>,
  telemetry: Telemetry,
): Promise<Reading | undefined> {
  if ((await findConnection(trx, assetId))?.id !== id) return undefined;
  const stored = await lockReading(trx, assetId);
  // Read again under the lock, since another server may have changed the link while this one waited.
  const connection = await findConnection(trx, assetId);
  if (connection?.id !== id) return undefined;

  const { report } = telemetry;
  const statusAt = isInFuture(connection.statusAt, ctx.now()) ? report.sentAt : connection.statusAt;
  const link = linkAfter({ ...connection, statusAt }, connection.vin, telemetry);
  await trx
    .updateTable('connections')
    .set({ ...link, checkedAt: ctx.now().toISOString(), wanted: 0 })
    .where('id', '=', id)
    .execute();
  if (link.trouble === 'different_car') return saveReading(trx, assetId, await removeCarReadings(trx, assetId));

  const before = await correctFutureTimes(trx, assetId, stored, report, ctx.now());
  return saveReading(trx, assetId, await storeReport(trx, assetId, before, report));
}
