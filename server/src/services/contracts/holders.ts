import type { AdminContract, TransferInput } from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { conflict } from '../../core/problems';
import type { ContractRow } from '../../models/contracts';
import type { Db } from '../../models/tables';
import { type AuditEntry, auditTrail, recordAudit } from '../admin/audit';
import { adoptPhonedClaims } from '../claims/phoned-claims';
import { ownedBy, unowned } from '../ownership';
import { endLinks } from './links';
import { isRenamed } from './plan';
import { publishWithin } from './publish';
import { contractByNumber, isCopyWithheld } from './records';
import type { ChangeDetails } from './stale-rows';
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

const SETTLING_ACTIONS = ['contract.confirmed', 'contract.released', 'contract.transferred'];

function replacedName({ details }: AuditEntry): string | undefined {
  const { lastName, was } = details as ChangeDetails;
  return isRenamed(was?.lastName ?? null, lastName) ? was?.lastName : undefined;
}

/** Who held a contract before its last change of name, unless staff have settled that change. */
async function holderBeforeRename(trx: Db, { contractNumber }: ContractRow) {
  const trail = await auditTrail(trx, 'contract', [contractNumber]);
  const at = trail.findLastIndex((entry) => replacedName(entry) ?? SETTLING_ACTIONS.includes(entry.action));
  const holderName = trail[at] && replacedName(trail[at]);
  const start = trail.slice(0, at).findLast((entry) => replacedName(entry) ?? entry.action === 'contract.transferred');
  return holderName ? { holderName, holderSince: start?.at ?? null } : undefined;
}

/** Records that a changed name or VIN was a correction. The holder gets back their link, copy, price and claims. */
export const confirmHolder = (ctx: Context, actor: string, contractNumber: string) =>
  act(ctx, { actor, action: 'contract.confirmed', contractNumber }, async (trx, contract) => {
    const { id, lastName, productName } = contract;
    const link = await trx.selectFrom('contractLinks').selectAll().where('contractId', '=', id).executeTakeFirst();
    const holder = link?.suspendedAt ? link : await holderBeforeRename(trx, contract);
    if (!holder) throw conflict('not_suspended', 'This contract has no suspended link, and no new name to confirm.');
    const { holderName, holderSince } = holder;
    if (link) {
      const confirmed = { suspendedAt: null, holderName: lastName, holderSince, linkedProductName: productName };
      await trx.updateTable('contractLinks').set(confirmed).where('contractId', '=', id).execute();
      await adoptPhonedClaims(trx, link, holderSince);
    }
    await trx
      .updateTable('claims')
      .set({ holderName: lastName, changeSeq: null })
      .where('contractId', '=', id)
      .where('holderName', '=', holderName)
      .where(link ? ownedBy('claims', link.userId) : unowned('claims'))
      .execute();
    const isTheirCopy = !!contract.copyStorageId && !isCopyWithheld({ ...contract, lastName: holderName });
    await trx
      .updateTable('contracts')
      .set({ heldSince: holderSince, ...(isTheirCopy && { copyLastName: lastName }) })
      .where('id', '=', id)
      .execute();
  });

/** Lets the accounts that held the contract under a name link it again. */
async function readmitHolders(trx: Db, contractId: string, name: string): Promise<void> {
  const ofContract = trx.selectFrom('endedLinks').select('holderName').where('contractId', '=', contractId);
  for (const { holderName } of await ofContract.execute()) {
    if (isRenamed(holderName, name)) continue;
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
    if (isRenamed(lastName, buyer.lastName)) await readmitHolders(trx, id, buyer.lastName);
    await endLinks(trx, linkDeletion(trx, id), 'transferred', now);
    // A seller may have deleted the asset, or been released, before the paperwork arrived.
    await trx
      .updateTable('endedLinks')
      .set({ reason: 'transferred', endedAt: now.toISOString() })
      .where('contractId', '=', id)
      .where('reason', '!=', 'transferred')
      .execute();
  });
