import { contractKey } from '@warranty-garage/domain/schemas';

import { found } from '../../core/problems';
import type { ContractRow } from '../../models/contracts';
import type { Db } from '../../models/tables';

export type LinkedContract = ContractRow & { assetId: string };

/** The contracts that an owner may see. A suspended link shows nothing. */
export function selectLinked(db: Db, ownerId: string) {
  return db
    .selectFrom('contractLinks')
    .innerJoin('contracts', 'contracts.id', 'contractLinks.contractId')
    .where('contractLinks.userId', '=', ownerId)
    .where('contractLinks.suspendedAt', 'is', null);
}

/** The first step of every service that acts on an owner's contract. Anyone else's is a 404. */
export async function ownedContract(db: Db, ownerId: string, contractId: string): Promise<LinkedContract> {
  const contract = await selectLinked(db, ownerId)
    .selectAll('contracts')
    .select('contractLinks.assetId')
    .where('contracts.id', '=', contractId)
    .executeTakeFirst();
  return found(contract, 'contract');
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
