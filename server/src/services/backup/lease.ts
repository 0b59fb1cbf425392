import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@warranty-garage/domain';

import type { Db } from '../../models/tables';

/** A killed backup's lease expires after this long. */
const LEASE_MS = 10 * MINUTE_MS;

export async function backupIsRunning(db: Db, now: Date): Promise<boolean> {
  const lease = db.selectFrom('backupHolds').select('id').where('expiresAt', '>', now.toISOString());
  return (await lease.executeTakeFirst()) !== undefined;
}

/** Keeps the servers from removing files, so that those of a snapshot's rows stay until they have been copied. */
export async function withBackupLease<Result>(db: Db, work: () => Promise<Result>): Promise<Result> {
  const id = randomUUID();
  const expiry = () => ({ expiresAt: new Date(Date.now() + LEASE_MS).toISOString() });
  const renew = () => db.updateTable('backupHolds').set(expiry()).where('id', '=', id).execute();
  await db
    .insertInto('backupHolds')
    .values({ id, ...expiry() })
    .execute();
  // If the lease expires and a file is removed, the backup reports it as missing.
  const renewal = setInterval(() => void renew().catch(() => undefined), MINUTE_MS);
  try {
    return await work();
  } finally {
    clearInterval(renewal);
    await db.deleteFrom('backupHolds').where('id', '=', id).execute();
  }
}
