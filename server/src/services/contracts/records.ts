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
