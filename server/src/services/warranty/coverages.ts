import { randomUUID } from 'node:crypto';

import { ASSET_TRAITS, broadestFirst, type Coverage, type CoverageInput } from '@warranty-garage/domain';
import { coverageErrors, coverageInputSchema, MAX_COVERAGES_PER_ASSET } from '@warranty-garage/domain/schemas';

import type { Context } from '../../core/context';
import { conflict, found, refuseIfAny } from '../../core/problems';
import type { AssetRow } from '../../models/assets';
import type { Db } from '../../models/tables';
import { COVERAGE_COLUMNS } from '../../models/warranty';
import { oncePerKey } from '../idempotency';
import { ownedAsset } from '../ownership';
import { lockChoices, markKindsEdited } from './choices';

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

const findCoverage = (coverages: Coverage[], coverageId: string) =>
  found(
    coverages.find(({ id }) => id === coverageId),
    'coverage',
  );

const findTypical = (coverages: Coverage[], kind: Coverage['kind']) =>
  coverages.find((coverage) => coverage.kind === kind && coverage.source === 'decoded');

async function remove(trx: Db, { id, assetId, kind, source }: Coverage): Promise<void> {
  await trx.deleteFrom('coverages').where('id', '=', id).execute();
  if (source === 'decoded') await markKindsEdited(trx, assetId, [kind]);
}

/** A coverage with no label stands for its kind, so the typical terms add no second one later. */
async function insertOwn(trx: Db, asset: AssetRow, id: string, input: CoverageInput): Promise<Coverage> {
  refuseIfAny(coverageErrors(input, ASSET_TRAITS[asset.type].hasOdometer));
  if (input.label === null && !findTypical(await coveragesOf(trx, asset.id), input.kind)) {
    await markKindsEdited(trx, asset.id, [input.kind]);
  }
  const coverage: Coverage = { id, assetId: asset.id, ...input, source: 'manual' };
  await trx.insertInto('coverages').values(coverage).execute();
  return coverage;
}

/** Without a label, it replaces the typical coverage of its kind. */
export const addCoverage = (ctx: Context, ownerId: string, assetId: string, input: CoverageInput, key?: string) =>
  oncePerKey<Coverage>(ctx.db, { ownerId, key, identity: ['coverage', assetId, input] }, (keepReply) =>
    changeCoverages(ctx, ownerId, assetId, async (trx, asset, coverages) => {
      if (coverages.length >= MAX_COVERAGES_PER_ASSET) {
        throw conflict(
          'coverage_limit',
          `An asset holds up to ${MAX_COVERAGES_PER_ASSET} coverages. Remove one to add another.`,
        );
      }
      const replaced = input.label === null && findTypical(coverages, input.kind);
      if (replaced) await remove(trx, replaced);
      return keepReply(trx, await insertOwn(trx, asset, randomUUID(), input));
    }),
  );

/** An edit never removes another coverage, even when it takes that one's kind. */
export const updateCoverage = (
  ctx: Context,
  ownerId: string,
  assetId: string,
  coverageId: string,
  changes: Record<string, unknown>,
) =>
  changeCoverages(ctx, ownerId, assetId, async (trx, asset, coverages) => {
    const before = findCoverage(coverages, coverageId);
    await remove(trx, before);
    return insertOwn(trx, asset, coverageId, coverageInputSchema.parse({ ...before, ...changes }));
  });

export const deleteCoverage = (ctx: Context, ownerId: string, assetId: string, coverageId: string) =>
  changeCoverages(ctx, ownerId, assetId, (trx, _asset, coverages) => remove(trx, findCoverage(coverages, coverageId)));
