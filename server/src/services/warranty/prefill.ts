import { randomUUID } from 'node:crypto';

import { type DecodedVin, looseKey, type TypicalTerms } from '@warranty-garage/domain';
import { makeKey } from '@warranty-garage/domain/manuals/makes';
import { hasValidCheckDigit } from '@warranty-garage/domain/schemas';
import { type FactoryTerm, resolveTerms, termsForModel } from '@warranty-garage/domain/warranty/factory-terms';

import type { Context } from '../../core/context';
import { conflict, invalid } from '../../core/problems';
import type { AssetRow } from '../../models/assets';
import type { Db } from '../../models/tables';
import type { WarrantyChoiceRow } from '../../models/warranty';
import { ownedAsset } from '../ownership';
import { lockChoices, readChoices } from './choices';
import { coveragesOf } from './coverages';
import { termsOfMake } from './terms-table';
import { readVin } from './vin';

/** The table is of cars and light trucks, and some of their makers also build motorcycles. */
async function tableFor(ctx: Context, db: Db, asset: AssetRow): Promise<FactoryTerm[]> {
  if (asset.type !== 'vehicle') return [];
  const table = termsForModel((await termsOfMake(db, asset.make)).terms, asset);
  const isMotorcycle =
    table.length > 0 && asset.vin !== null && (await readVin(ctx, db, asset.vin)).type === 'motorcycle';
  return isMotorcycle ? [] : table;
}

async function typicalTermsOf(ctx: Context, db: Db, asset: AssetRow): Promise<Required<TypicalTerms>> {
  const table = await tableFor(ctx, db, asset);
  const { applied, trim, ownedKinds } = await readChoices(db, asset.id);
  const coverages = await coveragesOf(db, asset.id);
  const answers = { fuel: asset.fuel, boughtNew: asset.boughtNew === null ? null : asset.boughtNew === 1, trim };

  const untouched = table.filter(({ kind }) => !ownedKinds.includes(kind));
  const removed = table.filter(({ kind }) => ownedKinds.includes(kind) && !coverages.some((own) => own.kind === kind));
  return { applied, ...resolveTerms(untouched, answers), restorable: resolveTerms(removed, answers).terms };
}

/** Brings an asset's unedited coverages in line with the table, or removes them if it no longer follows it. */
export async function syncTypicalCoverages(
  ctx: Context,
  trx: Db,
  asset: AssetRow,
  choices: Partial<WarrantyChoiceRow> = {},
): Promise<TypicalTerms> {
  await lockChoices(trx, asset.id, choices);
  const typical = await typicalTermsOf(ctx, trx, asset);
  const before = await trx
    .deleteFrom('coverages')
    .where('assetId', '=', asset.id)
    .where('source', '=', 'decoded')
    .returning(['id', 'kind'])
    .execute();
  for (const { kind, label, months, distanceKm } of typical.applied ? typical.terms : []) {
    const id = before.find((coverage) => coverage.kind === kind)?.id ?? randomUUID();
    await trx
      .insertInto('coverages')
      .values({ id, assetId: asset.id, kind, label, months, distanceKm, source: 'decoded' })
      .execute();
  }
  return typical;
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
async function confirmedByVin(ctx: Context, trx: Db, asset: AssetRow): Promise<AssetRow | null> {
  if (asset.type !== 'vehicle' || asset.vin === null || !hasValidCheckDigit(asset.vin)) return null;
  const decoded = await readVin(ctx, trx, asset.vin);
  if (!describes(decoded, asset)) return null;
  if (asset.fuel !== null) return asset;
  await trx.updateTable('assets').set({ fuel: decoded.fuel }).where('id', '=', asset.id).execute();
  return { ...asset, fuel: decoded.fuel };
}

const IDENTITY = ['type', 'vin', 'year', 'make', 'model'] as const;

type Identity = Pick<AssetRow, (typeof IDENTITY)[number]>;

/** Call it in the transaction that saves an asset. `before` is null for a new one. */
export async function prefillCoverages(ctx: Context, trx: Db, asset: AssetRow, before: Identity | null): Promise<void> {
  const isChanged = IDENTITY.some((field) => asset[field] !== before?.[field]);
  const confirmed = isChanged ? await confirmedByVin(ctx, trx, asset) : null;
  if (confirmed) await syncTypicalCoverages(ctx, trx, confirmed, { typicalTerms: 1 });
  else if (before && (await readChoices(trx, asset.id)).applied) {
    // Nothing confirms a make that was typed over the old one, so its terms are only offered.
    const isSameMake = makeKey(asset.make) === makeKey(before.make);
    await syncTypicalCoverages(ctx, trx, asset, isSameMake ? {} : { typicalTerms: 0 });
  }
}

export async function getTypicalTerms(ctx: Context, ownerId: string, assetId: string): Promise<TypicalTerms> {
  return typicalTermsOf(ctx, ctx.db, await ownedAsset(ctx.db, ownerId, assetId));
}

/** Accepts the offer of typical terms, answers the question about the trim, or restores removed terms. */
export function applyTypicalTerms(
  ctx: Context,
  ownerId: string,
  assetId: string,
  { restore, ...answer }: { trim?: string | null; restore?: boolean },
): Promise<TypicalTerms> {
  return ctx.db.transaction().execute(async (trx) => {
    const asset = await ownedAsset(trx, ownerId, assetId);
    const { ownedKinds } = await lockChoices(trx, assetId);
    const { terms, trims, restorable } = await typicalTermsOf(ctx, trx, asset);
    const restored = restore ? restorable.map(({ kind }) => kind) : [];
    if (terms.length === 0 && restored.length === 0) {
      throw conflict('no_typical_terms', 'We have no typical terms for this asset. Add them from its booklet.');
    }
    if (typeof answer.trim === 'string' && !trims.includes(answer.trim)) {
      throw invalid([{ field: 'trim', message: 'Choose a listed trim.' }]);
    }
    const stillOwned = JSON.stringify(ownedKinds.filter((kind) => !restored.includes(kind)));
    return syncTypicalCoverages(ctx, trx, asset, { ...answer, typicalTerms: 1, ownedKinds: stillOwned });
  });
}
