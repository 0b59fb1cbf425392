import { looseKey } from '@warranty-garage/domain';
import { contractKey } from '@warranty-garage/domain/schemas';

import { found } from '../../core/problems';
import type { ContractRow } from '../../models/contracts';
import type { Db } from '../../models/tables';
import { ownedBy } from '../ownership';

export type LinkedContract = ContractRow & { assetId: string };

/** A signed copy has its holder's address and signature, so a later holder doesn't get it. */
export const isCopyWithheld = ({ copyLastName, copyPredatesTransfer, lastName }: ContractRow): boolean =>
  copyLastName !== null && (copyPredatesTransfer === 1 || looseKey(copyLastName) !== looseKey(lastName));

export const asOwnerSeesIt = (contract: LinkedContract): LinkedContract =>
  isCopyWithheld(contract) ? { ...contract, copyStorageId: null, copySizeBytes: null } : contract;

/** The contracts that an owner may see. A suspended link shows nothing. */
export function selectLinked(db: Db, ownerId: string) {
  return db
    .selectFrom('contractLinks')
    .innerJoin('contracts', 'contracts.id', 'contractLinks.contractId')
    .where(ownedBy('contractLinks', ownerId))
    .where('contractLinks.suspendedAt', 'is', null);
}

/** The first step of every service that acts on an owner's contract. Anyone else's is a 404. */
export async function ownedContract(db: Db, ownerId: string, contractId: string): Promise<LinkedContract> {
  const contract = await selectLinked(db, ownerId)
    .selectAll('contracts')
    .select('contractLinks.assetId')
    .where('contracts.id', '=', contractId)
    .executeTakeFirst();
  return asOwnerSeesIt(found(contract, 'contract'));
}

/** For staff. */
export async function contractByNumber(db: Db, contractNumber: string): Promise<ContractRow> {
  const contract = await db
    .selectFrom('contracts')
    .selectAll()
    .where('numberKey', '=', contractKey(contractNumber))
    .executeTakeFirst();
  return found(contract, 'contract');
}

/** Who holds the contract now. Nobody does while its link is suspended. */
export function currentHolder(db: Db, contractId: string): Promise<{ userId: string; assetId: string } | undefined> {
  return db
    .selectFrom('contractLinks')
    .select(['userId', 'assetId'])
    .where('contractId', '=', contractId)
    .where('suspendedAt', 'is', null)
    .executeTakeFirst();
}

/** Holds a contract's row until the transaction ends, and returns it as it now is. */
export const lockContract = (trx: Db, id: string): Promise<ContractRow> =>
  trx
    .updateTable('contracts')
    .set((eb) => ({ version: eb.ref('version') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

/** Locks in the order that publishing does, so that two batches can't deadlock on PostgreSQL. */
export async function lockContracts(trx: Db, ids: string[]): Promise<void> {
  const contracts = await trx.selectFrom('contracts').select(['id', 'numberKey']).where('id', 'in', ids).execute();
  for (const { id } of contracts.sort((a, b) => (a.numberKey < b.numberKey ? -1 : 1))) await lockContract(trx, id);
}
