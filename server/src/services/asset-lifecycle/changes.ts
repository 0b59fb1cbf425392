import { randomUUID } from 'node:crypto';

import { type Asset, ASSET_TRAITS, type AssetInput, latestDayAnywhere } from '@warranty-garage/domain';
import { assetErrors, assetInputSchema, MAX_ASSETS } from '@warranty-garage/domain/schemas';

import type { Context } from '../../core/context';
import { conflict, refuseIfAny } from '../../core/problems';
import type { Db } from '../../models/tables';
import { dropTiedLinks, linksTiedToIdentifier } from '../contracts/links';
import { dropConnections } from '../readings/connections';
import { prefillCoverages } from '../warranty/prefill';
import { getAsset } from '../assets/garage';
import { ownedAsset, ownedBy } from '../ownership';

function toColumns(ctx: Context, input: AssetInput) {
  refuseIfAny(assetErrors(input, latestDayAnywhere(ctx.now())));
  const boughtNew = input.boughtNew === null ? null : (Number(input.boughtNew) as 0 | 1);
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
    if (counted.numUpdatedRows === 0n) {
      throw conflict('asset_limit', `An account holds up to ${MAX_ASSETS} assets. Delete one to add another.`);
    }
    await trx.insertInto('assets').values(asset).execute();
  });
  await prefillCoverages(ctx, asset, null);
  return getAsset(ctx.db, ownerId, asset.id);
}

/** A new VIN or hull number makes it another asset, which the old one's car link and contracts can't follow. */
async function dropOutdatedLinks(ctx: Context, trx: Db, before: Asset, after: AssetInput, confirmed: boolean) {
  const replaced = (field: 'vin' | 'hullNumber') => before[field] !== null && before[field] !== after[field];
  const isAnother = replaced('vin') || replaced('hullNumber');
  const losesCar = isAnother || (ASSET_TRAITS[before.type].connectable && !ASSET_TRAITS[after.type].connectable);
  if (!losesCar) return;

  const contracts = isAnother ? await linksTiedToIdentifier(trx, before.id) : [];
  const losses = [
    ...(before.connectionId === null ? [] : ['disconnects the vehicle']),
    ...contracts.map(({ contractNumber }) => `unlinks contract ${contractNumber}`),
  ];
  if (losses.length > 0 && !confirmed) {
    throw conflict('links_would_drop', `This change ${new Intl.ListFormat('en').format(losses)}.`);
  }
  await dropConnections(ctx, trx, [before.id]);
  if (isAnother) await dropTiedLinks(ctx, trx, before.id);
}

export async function updateAsset(
  ctx: Context,
  ownerId: string,
  assetId: string,
  { dropLinks = false, ...changes }: { dropLinks?: boolean },
): Promise<Asset> {
  const { before, after } = await ctx.db.transaction().execute(async (trx) => {
    const owned = trx.updateTable('assets').where('id', '=', assetId).where(ownedBy('assets', ownerId));
    // Holds the row, so that two phones changing different fields keep both changes.
    await owned.set({ userId: ownerId }).execute();
    const before = await ownedAsset(trx, ownerId, assetId);
    const shown = await getAsset(trx, ownerId, assetId);
    const input = assetInputSchema.parse({ ...shown, ...changes });
    const columns = toColumns(ctx, input);
    await dropOutdatedLinks(ctx, trx, shown, input, dropLinks);
    await owned.set(columns).execute();
    return { before, after: { ...before, ...columns } };
  });
  ctx.wakeOutbox();
  await prefillCoverages(ctx, after, before);
  return getAsset(ctx.db, ownerId, assetId);
}
