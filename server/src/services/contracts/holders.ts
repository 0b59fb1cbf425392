import { type AdminContract, looseKey, type TransferInput } from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { conflict } from '../../core/problems';
import type { ContractRow } from '../../models/contracts';
import type { Db, Tables } from '../../models/tables';
import { recordAudit } from '../admin/audit';
import { adoptPhonedClaims } from '../claims/phoned-claims';
import { ownedBy } from '../ownership';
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

/** Takes a contract from the account that holds it, and leaves that account a notice. False if none does. */
async function endLink(trx: Db, contractId: string, reason: Tables['endedLinks']['reason'], now: Date) {
  const link = await trx
    .deleteFrom('contractLinks')
    .where('contractId', '=', contractId)
    .returning(['contractId', 'userId', 'assetId', 'holderName', 'linkedProductName'])
    .executeTakeFirst();
  if (!link) return false;
  const ended = { ...link, reason, endedAt: now.toISOString() };
  await trx.insertInto('endedLinks').values(ended).execute();
  return true;
}

/** Takes the contract out of its holder's garage, so that another account can link it. */
export const releaseLink = (ctx: Context, actor: string, contractNumber: string) =>
  act(ctx, { actor, action: 'contract.released', contractNumber }, async (trx, { id }) => {
    if (!(await endLink(trx, id, 'released', ctx.now())))
      throw conflict('not_linked', 'No account holds this contract.');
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

/** Lets earlier sellers link the contract again: all of them, or those who held it under one name. */
async function readmitSellers(trx: Db, contractId: string, name?: string): Promise<void> {
  const ofContract = trx.selectFrom('endedLinks').select('holderName').where('contractId', '=', contractId);
  for (const { holderName } of await ofContract.execute()) {
    if (name !== undefined && looseKey(holderName) !== looseKey(name)) continue;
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
    if (toFormerHolder) await readmitSellers(trx, id);
    else if (looseKey(buyer.lastName) !== looseKey(lastName)) await readmitSellers(trx, id, buyer.lastName);
    await endLink(trx, id, 'transferred', now);
  });
