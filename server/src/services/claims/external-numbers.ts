import { conflict } from '../../core/problems';
import type { Db } from '../../models/tables';
import { claimKey } from './records';

const TAKEN = 'external_number_taken';
const UNIQUE_VIOLATIONS = ['23505', 'SQLITE_CONSTRAINT_UNIQUE'];

/** Our number of the claim that has an external number, if one does. */
export async function claimNumberOf(db: Db, externalNumber: string): Promise<string | undefined> {
  const claim = db.selectFrom('claims').select('claimNumber').where('externalKey', '=', claimKey(externalNumber));
  return (await claim.executeTakeFirst())?.claimNumber;
}

export async function setExternalNumber(trx: Db, claimNumber: string, externalNumber: string): Promise<void> {
  const holder = (await claimNumberOf(trx, externalNumber)) ?? claimNumber;
  if (holder !== claimNumber) throw conflict(TAKEN, `${holder} already has the number ${externalNumber}.`);
  await trx
    .updateTable('claims')
    .set({ externalNumber, externalKey: claimKey(externalNumber) })
    .where('claimNumber', '=', claimNumber)
    .execute();
}

/** For two requests that set one number at once. Catch outside the transaction, which the violation has aborted. */
export function explainTakenNumber(error: NodeJS.ErrnoException): never {
  if (!UNIQUE_VIOLATIONS.includes(error.code ?? '') || !/externalKey/i.test(error.message)) throw error;
  throw conflict(TAKEN, 'Another claim already has that number.');
}
