import { randomUUID } from 'node:crypto';

import { type Asset, type AssetInput, latestDayAnywhere, typedNickname } from '@warranty-garage/domain';
import { followVin } from '@warranty-garage/domain/assets/decoded-fields';
import { assetErrors, assetInputSchema, MAX_ASSETS } from '@warranty-garage/domain/schemas';

import type { Context } from '../../core/context';
import { conflict, refuseIfAny } from '../../core/problems';
import type { Db } from '../../models/tables';
import { getAsset } from '../assets/garage';
import { oncePerKey } from '../idempotency';
import { ownedAsset, ownedBy } from '../ownership';
import { prefillCoverages } from '../warranty/prefill';
import { readVin } from '../warranty/vin';
import { applySideEffects } from './side-effects';

function toColumns(ctx: Context, input: AssetInput) {
  refuseIfAny(assetErrors(input, latestDayAnywhere(ctx.now())));
  const boughtNew = input.boughtNew === null ? null : (Number(input.boughtNew) as 0 | 1);
  return { ...input, nickname: input.nickname ?? input.model, boughtNew, updatedAt: ctx.now().toISOString() };
}

async function insertAsset(ctx: Context, trx: Db, ownerId: string, input: AssetInput): Promise<Asset> {
  const columns = toColumns(ctx, input);
  const counted = await trx
    .updateTable('users')
    .set((eb) => ({ assetCount: eb('assetCount', '+', 1) }))
    .where('id', '=', ownerId)
    .where('assetCount', '<', MAX_ASSETS)
    .executeTakeFirst();
  if (counted.numUpdatedRows === 0n) {
    throw conflict('asset_limit', `An account holds up to ${MAX_ASSETS} assets. Delete one to add another.`);
  }
  const asset = { ...columns, id: randomUUID(), userId: ownerId, createdAt: columns.updatedAt };
  await trx.insertInto('assets').values(asset).execute();
  await prefillCoverages(ctx, trx, asset, null);
  return getAsset(trx, ownerId, asset.id);
}

export const createAsset = (ctx: Context, ownerId: string, input: AssetInput, key?: string): Promise<Asset> =>
  oncePerKey<Asset>(ctx.db, { ownerId, key, identity: ['asset', input] }, (keepReply) =>
    ctx.db.transaction().execute(async (trx) => keepReply(trx, await insertAsset(ctx, trx, ownerId, input))),
  );

/** Omitted fields stay, except that those decoded from the old VIN follow a new one. */
async function mergeChanges(ctx: Context, trx: Db, before: Asset, changes: object): Promise<AssetInput> {
  const input = assetInputSchema.parse({ ...before, nickname: typedNickname(before), ...changes });
  if (before.vin === null || input.vin === null || input.vin === before.vin) return input;

  const followed = followVin(input, await readVin(ctx, trx, before.vin), await readVin(ctx, trx, input.vin));
  // Only the fuel may be blank.
  const storable = Object.entries(followed).filter(([field, value]) => value !== null || field === 'fuel');
  return assetInputSchema.parse({ ...input, ...Object.fromEntries(storable), ...changes });
}

export async function updateAsset(
  ctx: Context,
  ownerId: string,
  assetId: string,
  { dropLinks = false, ...changes }: { dropLinks?: boolean },
): Promise<Asset> {
  const updated = await ctx.db.transaction().execute(async (trx) => {
    const owned = trx.updateTable('assets').where('id', '=', assetId).where(ownedBy('assets', ownerId));
    // Locks the row, so that two phones changing different fields keep both changes.
    await owned.set({ userId: ownerId }).execute();
    const before = await getAsset(trx, ownerId, assetId);
    const input = await mergeChanges(ctx, trx, before, changes);
    await owned.set(toColumns(ctx, input)).execute();
    await applySideEffects({ ctx, trx, before, after: input }, dropLinks);
    await prefillCoverages(ctx, trx, await ownedAsset(trx, ownerId, assetId), before);
    return getAsset(trx, ownerId, assetId);
  });
  ctx.wakeOutbox();
  return updated;
}
