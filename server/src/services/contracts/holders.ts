import { type AdminContract, looseKey, type TransferInput } from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { conflict } from '../../core/problems';
import type { ContractRow } from '../../models/contracts';
import type { Db } from '../../models/tables';
import { recordAudit } from '../admin/audit';
import { adoptPhonedClaims } from '../claims/phoned-claims';
import { ownedBy } from '../ownership';
import { endLinks } from './links';
import { publishWithin } from './publish';
import { contractByNumber, isCopyWithheld } from './records';
import { getAdminContract } from './views';

/** Makes one change to an existing contract, with its audit event. */
async function act(
  ctx: Context,
  { actor, action, contractNumber }: { actor: string; action: string; contractNumber: string },
  change: (trx: Db, contract: ContractRow) => Promise<void>,
): Promise<AdminContract> {
  const { id } = await contractByNumber(ctx.db, contractNumber);
  await ctx.db.transaction().execute(async (trx) => {
    // Locks the row, and makes a publication that read it earlier start again.
    const contract = await trx
      .updateTable('contracts')
      .set((eb) => ({ version: eb('version', '+', 1) }))
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    await change(trx, contract);
    await recordAudit(trx, ctx.now(), { actor, action, target: contract.contractNumber });
  });
  return getAdminContract(ctx, contractNumber);
}

const linkDeletion = (trx: Db, id: string) => trx.deleteFrom('contractLinks').where('contractId', '=', id);

/** Takes the contract out of its holder's garage, so that another account can link it. */
export const releaseLink = (ctx: Context, actor: string, contractNumber: string) =>
  act(ctx, { actor, action: 'contract.released', contractNumber }, async (trx, { id }) => {
    const ended = await endLinks(trx, linkDeletion(trx, id), 'released', ctx.now());
    if (ended.length === 0) throw conflict('not_linked', 'No account holds this contract.');
  });

/** Gives a suspended link back to its holder, with their copy, as after a corrected spelling. */
export const confirmLink = (ctx: Context, actor: string, contractNumber: string) =>
  act(ctx, { actor, action: 'contract.confirmed', contractNumber }, async (trx, contract) => {
    const { id, lastName, productName } = contract;
    const link = trx.updateTable('contractLinks').where('contractId', '=', id);
    const held = await link
      .set({ suspendedAt: null })
      .where('suspendedAt', 'is not', null)
      .returningAll()
      .executeTakeFirst();
    if (!held) throw conflict('not_suspended', 'This contract has no suspended link.');
    await link.set({ holderName: lastName, linkedProductName: productName }).execute();
    await adoptPhonedClaims(trx, held, held.holderSince);
    await trx
      .updateTable('claims')
      .set({ holderName: lastName, changeSeq: null })
      .where('contractId', '=', id)
      .where('holderName', '=', held.holderName)
      .where(ownedBy('claims', held.userId))
      .execute();
    const isTheirCopy = !!contract.copyStorageId && !isCopyWithheld({ ...contract, lastName: held.holderName });
    await trx
      .updateTable('contracts')
      .set({ heldSince: held.holderSince, ...(isTheirCopy && { copyLastName: lastName }) })
      .where('id', '=', id)
      .execute();
  });

/** Lets the accounts that held the contract under a name link it again. */
async function readmitHolders(trx: Db, contractId: string, name: string): Promise<void> {
  const ofContract = trx.selectFrom('endedLinks').select('holderName').where('contractId', '=', contractId);
  for (const { holderName } of await ofContract.execute()) {
    if (looseKey(holderName) !== looseKey(name)) continue;
    await trx
      .deleteFrom('endedLinks')
      .where('contractId', '=', contractId)
      .where('holderName', '=', holderName)
      .execute();
  }
}

/** Starts a new holder, whatever the name. The seller's link, copy, co-buyer and lienholder don't pass on. */
export const transferContract = (ctx: Context, actor: string, contractNumber: string, input: TransferInput) =>
  act(ctx, { actor, action: 'contract.transferred', contractNumber }, async (trx, { id, status, lastName }) => {
    if (status === 'cancelled') throw conflict('contract_cancelled', 'A cancelled contract can’t be transferred.');
    const { toFormerHolder, ...buyer } = input;
    const now = ctx.now();
    const change = { contractNumber, coBuyerLastName: null, lienholder: null, ...buyer };
    await publishWithin(trx, now, [change], { actor, byHand: true });
    await trx
      .updateTable('contracts')
      .set({ heldSince: now.toISOString(), copyPredatesTransfer: 1, updatedAt: now.toISOString(), changeSeq: null })
      .where('id', '=', id)
      .execute();
    if (toFormerHolder) {
      await trx.deleteFrom('endedLinks').where('contractId', '=', id).where('reason', '=', 'transferred').execute();
    }
    if (looseKey(buyer.lastName) !== looseKey(lastName)) await readmitHolders(trx, id, buyer.lastName);
    await endLinks(trx, linkDeletion(trx, id), 'transferred', now);
    // A seller may have deleted the asset, or been released, before the paperwork arrived.
    await trx
      .updateTable('endedLinks')
      .set({ reason: 'transferred', endedAt: now.toISOString() })
      .where('contractId', '=', id)
      .where('reason', '!=', 'transferred')
      .execute();
  });
