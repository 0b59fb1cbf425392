import { utcDay } from '@warranty-garage/domain';
import { usualKmPerDay } from '@warranty-garage/domain/readings/history';
import type { Timed } from '@warranty-garage/domain/readings/odometer';
import type { LogEntry } from '@warranty-garage/domain/readings/odometer-log';
import type { ReadingState } from '@warranty-garage/domain/readings/state';

import type { OdometerPointRow } from '../../models/readings';
import type { Db } from '../../models/tables';

/** A report comes after whatever else the log has at the same instant. */
const LAST_POSITION = 1_000_000;

const selectRows = (db: Db, assetId: string) =>
  db
    .selectFrom('odometerPoints')
    .select(['id', 'source', 'odometerKm', 'at', 'typedAt', 'position', 'removed'])
    .where('assetId', '=', assetId)
    .orderBy('at')
    .orderBy('position')
    .orderBy('source');

function toEntry({ id, source, odometerKm, at, typedAt, removed }: Omit<OdometerPointRow, 'assetId'>): LogEntry {
  return { id, source, value: odometerKm, at, typedAt, removed: removed === 1 };
}

/** The entries that have not been removed, oldest first. */
export const currentEntries = async (db: Db, assetId: string): Promise<LogEntry[]> =>
  (await selectRows(db, assetId).where('removed', '=', 0).execute()).map(toEntry);

const upsert = (trx: Db, row: OdometerPointRow) =>
  trx
    .insertInto('odometerPoints')
    .values(row)
    .onConflict((same) => same.columns(['assetId', 'id', 'source']).doUpdateSet(row))
    .execute();

/** A car has one entry a day, so a newly accepted report replaces that day's. */
export async function recordCarOdometer(trx: Db, assetId: string, { value, at }: Timed<number>): Promise<void> {
  const id = utcDay(new Date(at));
  await upsert(trx, {
    assetId,
    id,
    source: 'car',
    odometerKm: value,
    at,
    typedAt: null,
    position: LAST_POSITION,
    removed: 0,
  });
}

/** Stores what `change` makes of an asset's log, with its reading locked. Returns the odometer and pace that result. */
export async function changeLog(
  trx: Db,
  assetId: string,
  change: (log: LogEntry[]) => LogEntry[],
): Promise<Pick<ReadingState, 'odometer' | 'kmPerDay'>> {
  const rows = await selectRows(trx, assetId).execute();
  const log = change(rows.map(toEntry));
  const stored = new Map(rows.map((row) => [row.id, row]));

  let position = 0;
  for (const [index, { value, removed, ...entry }] of log.entries()) {
    position = entry.at === log[index - 1]?.at ? position + 1 : 0;
    const row = stored.get(entry.id);
    stored.delete(entry.id);
    const sharesTime = position > 0 || entry.at === log[index + 1]?.at;
    const isInPlace = row?.at === entry.at && (!sharesTime || row.position === position);
    if (isInPlace && row.removed === Number(removed)) continue;
    await upsert(trx, { ...entry, assetId, odometerKm: value, position, removed: removed ? 1 : 0 });
  }
  for (const id of stored.keys()) {
    await trx.deleteFrom('odometerPoints').where('assetId', '=', assetId).where('id', '=', id).execute();
  }
  return odometerState(log.filter(({ removed }) => !removed));
}

export function odometerState(entries: LogEntry[]): Pick<ReadingState, 'odometer' | 'kmPerDay'> {
  const last = entries.at(-1);
  return {
    odometer: last && { value: last.value, at: last.at, source: last.source },
    kmPerDay: usualKmPerDay(entries),
  };
}
