import { isPhoto, type Manual, type ManualSuggestions } from '@warranty-garage/domain';
import { MANUAL_KINDS } from '@warranty-garage/domain/schemas';
import { makeKey, withOtherMakes } from '@warranty-garage/domain/manuals/makes';
import { matchManuals, NEAR_YEARS } from '@warranty-garage/domain/manuals/matching';
import { modelKeyStarts } from '@warranty-garage/domain/manuals/models';

import type { Context } from '../../core/context';
import { conflict, found } from '../../core/problems';
import type { AssetRow } from '../../models/assets';
import type { Db } from '../../models/tables';
import { ownedAsset } from '../ownership';
import { selectEntries } from './catalog';
import { makerPageOf } from './maker-pages';
import { TEXT_COLUMNS, type TextColumns, unsearchablePages } from './texts';

const MAX_NEAR_MISSES = 6;

interface FileColumns extends TextColumns {
  storageId: string | null;
  mimeType: string | null;
  sizeBytes: number | null;
}

function fileOf(columns: FileColumns): Manual['file'] {
  const { storageId, mimeType, sizeBytes, textState, pageCount, textVersion } = columns;
  if (storageId === null || mimeType === null || sizeBytes === null) return null;
  return {
    storageId,
    mimeType,
    sizeBytes,
    textState: isPhoto(mimeType) ? 'scanned' : (textState ?? 'pending'),
    pageCount,
    textVersion: textVersion ?? undefined,
    ...unsearchablePages(columns),
  };
}

async function matchCatalog({ db, settings }: Context, asset: AssetRow, yearsAround: number) {
  const names = withOtherMakes(asset).map((named) => ({ brand: makeKey(named.make), starts: modelKeyStarts(named) }));
  const brands = names.map(({ brand }) => brand);
  const identities = names.flatMap(({ brand, starts }) => starts.map((start) => `${brand} ${start}%`));
  const entries = await selectEntries(db)
    .select('manuals.storageId')
    .where('makeKey', 'in', brands)
    .where((eb) => eb.or(identities.map((pattern) => eb('identity', 'like', pattern))))
    .where('yearFrom', '<=', asset.year + yearsAround)
    .where('yearTo', '>=', asset.year - yearsAround)
    .orderBy('identity')
    .execute();
  const toManual = (entry: (typeof entries)[number]): Manual => {
    const { id, make, model, yearFrom, yearTo, title, kind, language } = entry;
    return {
      ...{ id, make, model, yearFrom, yearTo, title, kind, language },
      source: 'catalog',
      year: Math.min(Math.max(asset.year, yearFrom), yearTo),
      url: entry.url ?? `${settings.publicUrl}/api/manuals/${id}/file`,
      file: fileOf({ ...entry, mimeType: 'application/pdf' }),
    };
  };
  entries.sort((one, other) => MANUAL_KINDS.indexOf(one.kind) - MANUAL_KINDS.indexOf(other.kind));
  const { matches, nearMisses } = matchManuals(asset, entries);
  return {
    matches: matches.map(toManual),
    nearMisses: nearMisses.map((entry) => ({ ...toManual(entry), differs: entry.differs })),
  };
}

const adoptions = (db: Db, assetIds: string[]) =>
  db.selectFrom('adoptedManuals').select(['assetId', 'manualId']).where('assetId', 'in', assetIds).execute();

const gloveboxManuals = (db: Db, assetIds: string[]) =>
  db
    .selectFrom('documents')
    .leftJoin('pdfTexts', 'pdfTexts.storageId', 'documents.storageId')
    .select(['id', 'title', 'url', 'documents.storageId', 'mimeType', 'sizeBytes', ...TEXT_COLUMNS])
    .select('assetId')
    .where('assetId', 'in', assetIds)
    .where('category', '=', 'manual')
    .orderBy('uploadedAt')
    .orderBy('id')
    .execute();

/** The catalog's true matches, then the manuals that the owner added, then the near matches that they adopted. */
export async function manualsByAsset(ctx: Context, assets: AssetRow[]): Promise<Map<string, Manual[]>> {
  const byAsset = new Map<string, Manual[]>();
  // A fleet has many of one model.
  const byModel = new Map<string, Manual[]>();
  for (const asset of assets) {
    const key = JSON.stringify([asset.type, asset.make, asset.model, asset.year, asset.fuel]);
    if (!byModel.has(key)) byModel.set(key, (await matchCatalog(ctx, asset, 0)).matches);
    byAsset.set(asset.id, [...(byModel.get(key) ?? [])]);
  }
  for (const document of await gloveboxManuals(ctx.db, [...byAsset.keys()])) {
    const { id, make, model, year } = found(
      assets.find((asset) => asset.id === document.assetId),
      'asset',
    );
    byAsset.get(id)?.push({
      ...{ make, model, year, yearFrom: year, yearTo: year, kind: null, language: null },
      id: document.id,
      source: 'glovebox',
      title: document.title,
      url: document.url ?? `${ctx.settings.publicUrl}/api/documents/${document.id}/file`,
      file: fileOf(document),
    });
  }
  const adopted = await adoptions(ctx.db, [...byAsset.keys()]);
  for (const asset of assets) {
    const ids = adopted.flatMap(({ assetId, manualId }) => (assetId === asset.id ? manualId : []));
    if (ids.length === 0) continue;
    // One that an edit of the asset has made no near match is left out.
    const { nearMisses } = await matchCatalog(ctx, asset, NEAR_YEARS);
    byAsset.get(asset.id)?.push(...nearMisses.filter(({ id }) => ids.includes(id)));
  }
  return byAsset;
}

export async function listManuals(ctx: Context, ownerId: string, assetId: string): Promise<Manual[]> {
  return (await manualsByAsset(ctx, [await ownedAsset(ctx.db, ownerId, assetId)])).get(assetId) ?? [];
}

export async function suggestManuals(ctx: Context, ownerId: string, assetId: string): Promise<ManualSuggestions> {
  const asset = await ownedAsset(ctx.db, ownerId, assetId);
  const { nearMisses } = await matchCatalog(ctx, asset, NEAR_YEARS);
  const adopted = (await adoptions(ctx.db, [assetId])).map(({ manualId }) => manualId);
  return {
    nearMisses: nearMisses.filter(({ id }) => !adopted.includes(id)).slice(0, MAX_NEAR_MISSES),
    makerPage: await makerPageOf(ctx.db, asset.make),
  };
}

export async function adoptManual(ctx: Context, ownerId: string, assetId: string, manualId: string): Promise<Manual[]> {
  const { nearMisses } = await matchCatalog(ctx, await ownedAsset(ctx.db, ownerId, assetId), NEAR_YEARS);
  if (!nearMisses.some(({ id }) => id === manualId)) {
    throw conflict('not_near_match', 'That manual is not a near match for this asset.');
  }
  await ctx.db
    .insertInto('adoptedManuals')
    .values({ assetId, manualId })
    .onConflict((clash) => clash.doNothing())
    .execute();
  return listManuals(ctx, ownerId, assetId);
}

export async function unadoptManual({ db }: Context, ownerId: string, assetId: string, manualId: string) {
  await ownedAsset(db, ownerId, assetId);
  await db.deleteFrom('adoptedManuals').where('assetId', '=', assetId).where('manualId', '=', manualId).execute();
}
