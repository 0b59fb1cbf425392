import type { ContractNotice } from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { found } from '../../core/problems';
import { ownedBy } from '../ownership';

/** The contracts that staff have held or taken from an owner. Only the number is read from the contract as it is now. */
export async function listNotices({ db }: Context, ownerId: string): Promise<ContractNotice[]> {
  const held = await db
    .selectFrom('contractLinks')
    .innerJoin('contracts', 'contracts.id', 'contractId')
    .select(['contractId', 'assetId', 'contractNumber', 'linkedProductName as productName', 'suspendedAt as at'])
    .where(ownedBy('contractLinks', ownerId))
    .where('suspendedAt', 'is not', null)
    .orderBy('numberKey')
    .$narrowType<{ at: string }>()
    .execute();
  const ended = await db
    .selectFrom('endedLinks')
    .innerJoin('contracts', 'contracts.id', 'contractId')
    .select(['contractId', 'assetId', 'contractNumber', 'linkedProductName as productName', 'endedAt as at', 'reason'])
    .where(ownedBy('endedLinks', ownerId))
    .where('assetId', 'is not', null)
    .orderBy('numberKey')
    .$narrowType<{ assetId: string; reason: 'transferred' | 'released' }>()
    .execute();
  return [...held.map((notice) => ({ ...notice, reason: 'on_hold' as const })), ...ended];
}

/** The row stays, since it also keeps a seller from linking again. */
export async function dismissNotice({ db }: Context, ownerId: string, contractId: string): Promise<void> {
  const notice = db
    .updateTable('endedLinks')
    .where('contractId', '=', contractId)
    .where(ownedBy('endedLinks', ownerId));
  found(await notice.set({ assetId: null }).returning('contractId').executeTakeFirst(), 'notice');
}
