import { randomUUID } from 'node:crypto';

import { ASSET_TRAITS, broadestFirst, type Coverage, type CoverageInput } from '@warranty-garage/domain';
import { coverageErrors, coverageInputSchema, MAX_COVERAGES_PER_ASSET } from '@warranty-garage/domain/schemas';

import type { Context } from '../../core/context';
import { conflict, found, refuseIfAny } from '../../core/problems';
import type { AssetRow } from '../../models/assets';
import type { Db } from '../../models/tables';
import { COVERAGE_COLUMNS } from '../../models/warranty';
import { ownedAsset } from '../ownership';
import { lockChoices, ownKinds } from './choices';

export const coveragesOf = (db: Db, assetId: string): Promise<Coverage[]> =>
  db.selectFrom('coverages').select(COVERAGE_COLUMNS).where('assetId', '=', assetId).execute();

export async function listCoverages({ db }: Context, ownerId: string, assetId: string): Promise<Coverage[]> {
  await ownedAsset(db, ownerId, assetId);
  return (await coveragesOf(db, assetId)).sort(broadestFirst);
}

function changeCoverages<Result>(
  ctx: Context,
  ownerId: string,
  assetId: string,
  change: (trx: Db, asset: AssetRow, coverages: Coverage[]) => Promise<Result>,
): Promise<Result> {
  return ctx.db.transaction().execute(async (trx) => {
    const asset = await ownedAsset(trx, ownerId, assetId);
    await lockChoices(trx, assetId);
    return change(trx, asset, await coveragesOf(trx, assetId));
  });
}

async function remove(trx: Db, { id, assetId, kind, source }: Coverage): Promise<void> {
  await trx.deleteFrom('coverages').where('id', '=', id).execute();
  if (source === 'decoded') await ownKinds(trx, assetId, [kind]);
}

/** A coverage with no label of its own takes the place of the typical terms for its kind. */
async function insertOwn(trx: Db, asset: AssetRow, id: string, input: CoverageInput): Promise<Coverage> {
  refuseIfAny(coverageErrors(input, ASSET_TRAITS[asset.type].hasOdometer));
  if (input.label === null) {
    const typical = trx.deleteFrom('coverages').where('assetId', '=', asset.id).where('source', '=', 'decoded');
    await typical.where('kind', '=', input.kind).execute();
    await ownKinds(trx, asset.id, [input.kind]);
  }
  const coverage: Coverage = { id, assetId: asset.id, ...input, source: 'manual' };
  await trx.insertInto('coverages').values(coverage).execute();
  return coverage;
}

const withId = (coverages: Coverage[], coverageId: string) =>
  found(
    coverages.find(({ id }) => id === coverageId),
    'coverage',
  );

export const addCoverage = (ctx: Context, ownerId: string, assetId: string, input: CoverageInput) =>
  changeCoverages(ctx, ownerId, assetId, (trx, asset, coverages) => {
    if (coverages.length >= MAX_COVERAGES_PER_ASSET) {
      throw conflict(
        'coverage_limit',
        `An asset holds up to ${MAX_COVERAGES_PER_ASSET} coverages. Remove one to add another.`,
      );
    }
    return insertOwn(trx, asset, randomUUID(), input);
  });

export const updateCoverage = (
  ctx: Context,
  ownerId: string,
  assetId: string,
  coverageId: string,
  changes: Record<string, unknown>,
) =>
  changeCoverages(ctx, ownerId, assetId, async (trx, asset, coverages) => {
    const before = withId(coverages, coverageId);
    await remove(trx, before);
    return insertOwn(trx, asset, coverageId, coverageInputSchema.parse({ ...before, ...changes }));
  });

export const deleteCoverage = (ctx: Context, ownerId: string, assetId: string, coverageId: string) =>
  changeCoverages(ctx, ownerId, assetId, (trx, _asset, coverages) => remove(trx, withId(coverages, coverageId)));
