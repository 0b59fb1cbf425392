import { randomUUID } from 'node:crypto';

import { type DecodedVin, looseKey, type TypicalTerms } from '@warranty-garage/domain';
import { hasValidCheckDigit } from '@warranty-garage/domain/schemas';
import { makeKey } from '@warranty-garage/domain/manuals/makes';
import { type FactoryTerm, resolveTerms, termsForModel } from '@warranty-garage/domain/warranty/factory-terms';

import type { Context } from '../../core/context';
import { conflict, invalid } from '../../core/problems';
import type { AssetRow } from '../../models/assets';
import type { WarrantyChoiceRow } from '../../models/warranty';
import { ownedAsset } from '../ownership';
import { lockChoices, readChoices, type WarrantyChoices } from './choices';
import { coveragesOf } from './coverages';
import { termsOfMake } from './terms-table';
import { readVin } from './vin';

/** The table is of cars and light trucks, and some of their makers also build motorcycles. */
async function tableFor(ctx: Context, asset: AssetRow): Promise<FactoryTerm[]> {
  if (asset.type !== 'vehicle') return [];
  const table = termsForModel((await termsOfMake(ctx.db, asset.make)).terms, asset);
  const isMotorcycle = table.length > 0 && asset.vin !== null && (await readVin(ctx, asset.vin)).type === 'motorcycle';
  return isMotorcycle ? [] : table;
}

function resolveFor(
  asset: AssetRow,
  table: FactoryTerm[],
  { applied, trim, ownedKinds }: WarrantyChoices,
): TypicalTerms {
  const boughtNew = asset.boughtNew === null ? null : asset.boughtNew === 1;
  const unowned = table.filter(({ kind }) => !ownedKinds.includes(kind));
  return { applied, ...resolveTerms(unowned, { fuel: asset.fuel, boughtNew, trim }) };
}

/** Brings an asset's unedited coverages in line with the table, or removes them if it no longer follows it. */
export async function followTable(
  ctx: Context,
  asset: AssetRow,
  changes: Partial<WarrantyChoiceRow> = {},
): Promise<TypicalTerms> {
  const table = await tableFor(ctx, asset);
  return ctx.db.transaction().execute(async (trx) => {
    const typical = resolveFor(asset, table, await lockChoices(trx, asset.id, changes));
    const before = (await coveragesOf(trx, asset.id)).filter(({ source }) => source === 'decoded');
    await trx.deleteFrom('coverages').where('assetId', '=', asset.id).where('source', '=', 'decoded').execute();
    for (const { kind, label, months, distanceKm } of typical.applied ? typical.terms : []) {
      const id = before.find((coverage) => coverage.kind === kind)?.id ?? randomUUID();
      await trx
        .insertInto('coverages')
        .values({ id, assetId: asset.id, kind, label, months, distanceKm, source: 'decoded' })
        .execute();
    }
    return typical;
  });
}

const describes = ({ usMarket, type, year, make, model }: DecodedVin, asset: AssetRow) =>
  usMarket &&
  type === 'vehicle' &&
  year === asset.year &&
  make !== null &&
  makeKey(make) === makeKey(asset.make) &&
  model !== null &&
  looseKey(asset.model).startsWith(looseKey(model));

/** The asset with its fuel filled in, if its VIN confirms that it is the US-market car it was saved as. */
async function confirmedByVin(ctx: Context, asset: AssetRow): Promise<AssetRow | null> {
  if (asset.type !== 'vehicle' || asset.vin === null || !hasValidCheckDigit(asset.vin)) return null;
  const decoded = await readVin(ctx, asset.vin);
  if (!describes(decoded, asset)) return null;
  if (asset.fuel !== null) return asset;
  await ctx.db.updateTable('assets').set({ fuel: decoded.fuel }).where('id', '=', asset.id).execute();
  return { ...asset, fuel: decoded.fuel };
}

const IDENTITY = ['type', 'vin', 'year', 'make', 'model'] as const;

/** Call it after an asset's save has committed. It never fails the save: the Warranty screen offers the same terms. */
export async function prefillCoverages(ctx: Context, asset: AssetRow, before: AssetRow | null): Promise<void> {
  try {
    const confirmed = IDENTITY.some((field) => asset[field] !== before?.[field])
      ? await confirmedByVin(ctx, asset)
      : null;
    if (confirmed) await followTable(ctx, confirmed, { typicalTerms: 1 });
    else if (before && (await readChoices(ctx.db, asset.id)).applied) {
      // Nothing confirms a make that was typed over the old one, so its terms are only offered.
      await followTable(ctx, asset, makeKey(asset.make) === makeKey(before.make) ? {} : { typicalTerms: 0 });
    }
  } catch (err) {
    ctx.log.error({ err }, 'could not prefill coverages');
  }
}

export async function getTypicalTerms(ctx: Context, ownerId: string, assetId: string): Promise<TypicalTerms> {
  const asset = await ownedAsset(ctx.db, ownerId, assetId);
  return resolveFor(asset, await tableFor(ctx, asset), await readChoices(ctx.db, assetId));
}

/** Accepts the offer of typical terms, or answers the question about the trim. */
export async function applyTypicalTerms(
  ctx: Context,
  ownerId: string,
  assetId: string,
  answer: { trim?: string | null },
): Promise<TypicalTerms> {
  const { terms, trims } = await getTypicalTerms(ctx, ownerId, assetId);
  if (terms.length === 0)
    throw conflict('no_typical_terms', 'We have no typical terms for this asset. Add them from its booklet.');
  if (typeof answer.trim === 'string' && !trims.includes(answer.trim))
    throw invalid([{ field: 'trim', message: 'Choose a listed trim.' }]);
  return followTable(ctx, await ownedAsset(ctx.db, ownerId, assetId), { ...answer, typicalTerms: 1 });
}
