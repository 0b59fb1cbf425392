import type { AdminContract, ContractInput } from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { conflict, invalid } from '../../core/problems';
import type { ContractRow } from '../../models/contracts';
import type { Db } from '../../models/tables';
import { recordAudit } from '../admin/audit';
import { ownedBy } from '../ownership';
import { publishContracts, publishWithin } from './publish';
import { contractByNumber, isCopyWithheld } from './records';
import { getAdminContract } from './views';

export async function publishContract(ctx: Context, actor: string, contractNumber: string, input: ContractInput) {
  const [outcome] = await publishContracts(ctx, [{ ...input, contractNumber }], { actor, byHand: true });
  if (outcome?.result === 'refused') throw invalid(outcome.errors);
  return { created: outcome?.result === 'created', contract: await getAdminContract(ctx, contractNumber) };
}

export async function cancelContract(ctx: Context, actor: string, contractNumber: string): Promise<AdminContract> {
  await contractByNumber(ctx.db, contractNumber);
  return (await publishContract(ctx, actor, contractNumber, { status: 'cancelled' })).contract;
}

/** Makes one change to an existing contract, with its audit event. */
async function act(
  ctx: Context,
  { actor, action, contractNumber }: { actor: string; action: string; contractNumber: string },
  change: (trx: Db, contract: ContractRow) => Promise<void>,
): Promise<AdminContract> {
  await ctx.db.transaction().execute(async (trx) => {
    const contract = await contractByNumber(trx, contractNumber);
    await change(trx, contract);
    await recordAudit(trx, ctx.now(), { actor, action, target: contract.contractNumber });
  });
  return getAdminContract(ctx, contractNumber);
}

async function removeLink(trx: Db, contractId: string): Promise<boolean> {
  const removed = await trx.deleteFrom('contractLinks').where('contractId', '=', contractId).executeTakeFirst();
  return removed.numDeletedRows > 0n;
}

/** Takes the contract out of its holder's garage, so that another account can link it. */
export const releaseLink = (ctx: Context, actor: string, contractNumber: string) =>
  act(ctx, { actor, action: 'contract.released', contractNumber }, async (trx, { id }) => {
    if (!(await removeLink(trx, id))) throw conflict('not_linked', 'No account holds this contract.');
  });

/** Gives a suspended link back to its holder, with their copy, as after a corrected spelling. */
export const confirmLink = (ctx: Context, actor: string, contractNumber: string) =>
  act(ctx, { actor, action: 'contract.confirmed', contractNumber }, async (trx, contract) => {
    const { id, lastName } = contract;
    const link = trx.updateTable('contractLinks').where('contractId', '=', id);
    const held = await link
      .set({ suspendedAt: null })
      .where('suspendedAt', 'is not', null)
      .returning(['holderName', 'userId'])
      .executeTakeFirst();
    if (!held) throw conflict('not_suspended', 'This contract has no suspended link.');
    await link.set({ holderName: lastName }).execute();
    await trx
      .updateTable('claims')
      .set({ holderName: lastName, changeSeq: null })
      .where('contractId', '=', id)
      .where('holderName', '=', held.holderName)
      .where(ownedBy('claims', held.userId))
      .execute();
    if (contract.copyStorageId && !isCopyWithheld({ ...contract, lastName: held.holderName })) {
      await trx.updateTable('contracts').set({ copyLastName: lastName }).where('id', '=', id).execute();
    }
  });

type Buyer = { lastName: string } & Pick<ContractInput, 'coBuyerLastName' | 'lienholder'>;

/** Puts the contract in a buyer's name and takes it from the seller, with the seller's co-buyer and lienholder. */
export const transferContract = (ctx: Context, actor: string, contractNumber: string, buyer: Buyer) =>
  act(ctx, { actor, action: 'contract.transferred', contractNumber }, async (trx, { id, status }) => {
    if (status === 'cancelled') throw conflict('contract_cancelled', 'A cancelled contract can’t be transferred.');
    const change = { contractNumber, coBuyerLastName: null, lienholder: null, ...buyer };
    await publishWithin(trx, ctx.now(), [change], { actor, byHand: true });
    await removeLink(trx, id);
  });
