import { type Contract, type LinkInput, looseKey, MINUTE_MS } from '@warranty-garage/domain';
import { contractKey } from '@warranty-garage/domain/schemas';

import type { Context } from '../../core/context';
import { conflict, Problem } from '../../core/problems';
import type { AssetRow } from '../../models/assets';
import type { ContractRow } from '../../models/contracts';
import type { Db } from '../../models/tables';
import { OWNER_ACTOR, recordAudit } from '../admin/audit';
import { adoptPhonedClaims } from '../claims/phoned-claims';
import { ownedAsset, ownedBy } from '../ownership';
import { type Limit, throttleMisses } from '../throttle';
import { deleteOwnersLinks } from './links';
import { lockContract, ownedContract } from './records';
import { getContract } from './views';

const MISS_WINDOW_MS = 15 * MINUTE_MS;

/** An address allows more, since a dealership's customers share one. A number allows more than one account can use. */
const missLimits = (ownerId: string, address: string, contractNumber: string): Limit[] => [
  { key: `link:account:${ownerId}`, max: 10, windowMs: MISS_WINDOW_MS },
  { key: `link:address:${address}`, max: 100, windowMs: MISS_WINDOW_MS },
  { key: `link:number:${looseKey(contractNumber)}`, max: 20, windowMs: MISS_WINDOW_MS },
];

/** The one answer to an unknown number and to a wrong name, so that numbers can't be probed. */
const noMatch = () => new Problem(404, 'no_matching_contract', 'No matching contract');

/** It also takes ø for o, ł for l and ß for ss, which have no accent to strip. */
const letters = new Intl.Collator('en', { sensitivity: 'base' });

async function findMatch(db: Db, { contractNumber, lastName }: LinkInput): Promise<ContractRow | undefined> {
  const name = looseKey(lastName);
  const numbered = await db
    .selectFrom('contracts')
    .selectAll()
    .where('matchKey', '=', looseKey(contractNumber))
    .execute();
  const isTheirs = (holder: string | null) => name !== '' && letters.compare(looseKey(holder ?? ''), name) === 0;
  const matches = numbered.filter((contract) => isTheirs(contract.lastName) || isTheirs(contract.coBuyerLastName));
  const exact = matches.find(({ numberKey }) => numberKey === contractKey(contractNumber));
  return exact ?? (matches.length === 1 ? matches[0] : undefined);
}

/** Holds the row until the link is in, so that a change of holder either is seen here or suspends the new link. */
async function lockMatch(trx: Db, { id, lastName, coBuyerLastName, vin }: ContractRow): Promise<ContractRow> {
  const held = await lockContract(trx, id);
  if (held.lastName !== lastName || held.coBuyerLastName !== coBuyerLastName || held.vin !== vin) throw noMatch();
  return held;
}

/** A seller gets the answer to a wrong name, which doesn't confirm the buyer's. The refusal rolls the deletion back. */
async function clearEndedLink(trx: Db, ownerId: string, contractId: string): Promise<void> {
  const ended = trx.deleteFrom('endedLinks').where('contractId', '=', contractId).where(ownedBy('endedLinks', ownerId));
  if ((await ended.returning('reason').executeTakeFirst())?.reason === 'transferred') throw noMatch();
}

/** Returns false if the asset already has the contract. */
async function addLink(trx: Db, contract: ContractRow, asset: AssetRow, now: Date): Promise<boolean> {
  if (contract.vin !== null && contract.vin !== asset.vin && contract.vin !== asset.hullNumber) {
    throw conflict(
      'contract_for_other_asset',
      'This contract names a different VIN or hull number. Check the one on your asset against the contract.',
    );
  }
  const link = await trx
    .selectFrom('contractLinks')
    .selectAll()
    .where('contractId', '=', contract.id)
    .executeTakeFirst();
  if (!link) {
    const row = {
      contractId: contract.id,
      assetId: asset.id,
      userId: asset.userId,
      holderName: contract.lastName,
      holderSince: contract.heldSince,
      linkedProductName: contract.productName,
      linkedAt: now.toISOString(),
      suspendedAt: null,
    };
    await trx.insertInto('contractLinks').values(row).execute();
    await adoptPhonedClaims(trx, row, contract.heldSince);
    await recordAudit(trx, now, { actor: OWNER_ACTOR, action: 'contract.linked', target: contract.contractNumber });
    return true;
  }
  if (link.userId !== asset.userId) {
    throw conflict('contract_held', 'Another account holds this contract. Ask the administrator to release it.');
  }
  if (link.suspendedAt !== null) {
    throw conflict(
      'link_suspended',
      'This contract’s details have changed. Ask the administrator to confirm it’s yours.',
    );
  }
  if (link.assetId !== asset.id) {
    throw conflict('contract_on_other_asset', 'This contract is on another of your assets. Unlink it there first.');
  }
  return false;
}

export async function linkContract(
  ctx: Context,
  ownerId: string,
  address: string,
  input: LinkInput,
): Promise<{ created: boolean; contract: Contract }> {
  await ownedAsset(ctx.db, ownerId, input.assetId);
  const limits = missLimits(ownerId, address, input.contractNumber);
  const match = await throttleMisses(ctx, limits, () => findMatch(ctx.db, input));
  if (!match) throw noMatch();
  const created = await ctx.db.transaction().execute(async (trx) => {
    const contract = await lockMatch(trx, match);
    await clearEndedLink(trx, ownerId, contract.id);
    return addLink(trx, contract, await ownedAsset(trx, ownerId, input.assetId), ctx.now());
  });
  return { created, contract: await getContract(ctx, ownerId, match.id) };
}

/** The administrator keeps the contract and its claims, and the owner can link it again. */
export async function unlinkContract(ctx: Context, ownerId: string, contractId: string): Promise<void> {
  await ownedContract(ctx.db, ownerId, contractId);
  await ctx.db.transaction().execute((trx) => {
    const link = trx.deleteFrom('contractLinks').where('contractId', '=', contractId);
    return deleteOwnersLinks(ctx, trx, link.where(ownedBy('contractLinks', ownerId)));
  });
}
