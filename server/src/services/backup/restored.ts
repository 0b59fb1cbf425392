import { sql } from 'kysely';

import type { Context } from '../../core/context';
import { isSqlite } from '../../core/database';
import type { Db } from '../../models/tables';
import { revokeRestoredCredentials } from '../accounts/sessions';
import { disableRestoredKeys } from '../admin/keys';
import { getDeploymentValue, setDeploymentValue } from '../deployment';

/** Never change it: see `skipUsedClaimNumbers`. */
const CLAIM_NUMBER_EPOCH = Date.UTC(2020, 0, 1);
/** For a counter that a burst of claims has put ahead of the clock. */
const MIN_CLAIM_NUMBER_GAP = 1000;

/** `pg_restore` changes it, by making the tables anew or in another cluster. A failover keeps it. */
async function databaseId(db: Db): Promise<string> {
  if (isSqlite(db)) return 'sqlite';
  const { rows } = await sql<{ id: string }>`
    select concat(system_identifier, '/', 'deployment'::regclass::oid) as id from pg_control_system()`.execute(db);
  return String(rows[0]?.id);
}

/** Makes the next server that starts on this data treat it as restored. */
export const markRestored = (db: Db): Promise<void> => setDeploymentValue(db, 'databaseId', 'restored');

/** For data that was moved from SQLite with nothing lost. A pending `markRestored` stays. */
export async function markMoved(db: Db): Promise<void> {
  if ((await getDeploymentValue(db, 'databaseId')) === 'sqlite')
    await setDeploymentValue(db, 'databaseId', await databaseId(db));
}

/**
 * A backup doesn't know which numbers were issued after it. The counter therefore jumps to the seconds since a fixed
 * date, which is past any counter that has averaged under one claim a second, after earlier restores too.
 */
async function skipUsedClaimNumbers(trx: Db, now: Date): Promise<void> {
  const { last } = await trx.selectFrom('claimCounter').select('last').executeTakeFirstOrThrow();
  const seconds = Math.ceil((now.getTime() - CLAIM_NUMBER_EPOCH) / 1000);
  await trx
    .updateTable('claimCounter')
    .set({ last: Math.max(seconds, last + MIN_CLAIM_NUMBER_GAP) })
    .execute();
}

/** Runs at each start. If the data was restored, guards against what happened after its backup. */
export function recoverFromRestore(ctx: Context): Promise<void> {
  return ctx.db.transaction().execute(async (trx) => {
    const [recorded, actual] = [await getDeploymentValue(trx, 'databaseId'), await databaseId(trx)];
    if (recorded === actual) return;
    await setDeploymentValue(trx, 'databaseId', actual);
    if (recorded === undefined) return;
    await skipUsedClaimNumbers(trx, ctx.now());
    await disableRestoredKeys(trx, ctx.now());
    await revokeRestoredCredentials(trx);
    ctx.log.warn('this data was restored: owners are signed out, and admin keys are off until `admin keys confirm`');
  });
}
