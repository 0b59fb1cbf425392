import { randomUUID } from 'node:crypto';

import {
  type Asset,
  assetErrors,
  type AssetInput,
  assetInputSchema,
  latestDayAnywhere,
  MAX_ASSETS,
} from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { conflict, refuseIfAny } from '../../core/problems';
import { getAsset } from './garage';
import { ownedAsset } from './ownership';

function toColumns(ctx: Context, input: AssetInput) {
  refuseIfAny(assetErrors(input, latestDayAnywhere(ctx.now())));
  const boughtNew = input.boughtNew === null ? null : input.boughtNew ? (1 as const) : (0 as const);
  return { ...input, nickname: input.nickname ?? input.model, boughtNew, updatedAt: ctx.now().toISOString() };
}

export async function createAsset(ctx: Context, ownerId: string, input: AssetInput): Promise<Asset> {
  const columns = toColumns(ctx, input);
  const asset = { ...columns, id: randomUUID(), userId: ownerId, createdAt: columns.updatedAt };
  await ctx.db.transaction().execute(async (trx) => {
    const counted = await trx
      .updateTable('users')
      .set((eb) => ({ assetCount: eb('assetCount', '+', 1) }))
      .where('id', '=', ownerId)
      .where('assetCount', '<', MAX_ASSETS)
      .executeTakeFirst();
    if (counted.numUpdatedRows === 0n)
      throw conflict('asset_limit', `An account holds up to ${MAX_ASSETS} assets. Delete one to add another.`);
    await trx.insertInto('assets').values(asset).execute();
  });
  return getAsset(ctx, ownerId, asset.id);
}

export async function updateAsset(
  ctx: Context,
  ownerId: string,
  assetId: string,
  changes: Record<string, unknown>,
): Promise<Asset> {
  const before = await getAsset(ctx, ownerId, assetId);
  await ctx.db
    .updateTable('assets')
    .set(toColumns(ctx, assetInputSchema.parse({ ...before, ...changes })))
    .where('id', '=', assetId)
    .execute();
  return getAsset(ctx, ownerId, assetId);
}

export async function deleteAsset(ctx: Context, ownerId: string, assetId: string): Promise<void> {
  await ctx.db.transaction().execute(async (trx) => {
    await ownedAsset(trx, ownerId, assetId);
    await trx.deleteFrom('assets').where('id', '=', assetId).execute();
    await trx
      .updateTable('users')
      .set((eb) => ({ assetCount: eb('assetCount', '-', 1) }))
      .where('id', '=', ownerId)
      .execute();
  });
  ctx.wakeOutbox();
}
