import type { Claim, ClaimRecord } from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { prepared } from '../../core/prepared';
import { found } from '../../core/problems';
import type { Db } from '../../models/tables';
import { ownedAsset, ownedBy } from '../ownership';
import { assembleClaims, selectClaims, selectEvents, selectFiles, selectUses, toClaimRecords } from './records';

/**
 * An owner's own claims. Each shows on the asset that holds its contract, or else on the one it was made for.
 * So deleting an asset hides its claims, and linking the contract again brings them back.
 */
const selectOwned = (db: Db, ownerId: string) =>
  selectClaims(db)
    .leftJoin('contractLinks', (join) =>
      join
        .onRef('contractLinks.contractId', '=', 'claims.contractId')
        .onRef('contractLinks.userId', '=', 'claims.userId')
        .on('contractLinks.suspendedAt', 'is', null),
    )
    .select((eb) => eb.fn.coalesce('contractLinks.assetId', 'claims.assetId').as('shownOn'))
    .where(ownedBy('claims', ownerId));

const toOwnersClaims = (rows: { shownOn: string | null; eventsRead: number }[], records: ClaimRecord[]): Claim[] =>
  records.flatMap((record, at) => {
    const row = rows[at];
    return row?.shownOn ? [{ ...record, assetId: row.shownOn, eventsRead: row.eventsRead }] : [];
  });

const ownedIds = (db: Db, ownerId: string) => db.selectFrom('claims').select('id').where(ownedBy('claims', ownerId));
const ownedRows = prepared(['ownerId'], (db, { ownerId }) =>
  selectOwned(db, ownerId).orderBy('submittedAt', 'desc').orderBy('claimNumber', 'desc'),
);
const ownedEvents = prepared(['ownerId'], (db, { ownerId }) =>
  selectEvents(db).where('claimId', 'in', ownedIds(db, ownerId)),
);
const ownedFiles = prepared(['ownerId'], (db, { ownerId }) =>
  selectFiles(db).where('claimId', 'in', ownedIds(db, ownerId)),
);
const ownedUses = prepared(['ownerId'], (db, { ownerId }) => selectUses(db).where(ownedBy('claims', ownerId)));

/** Newest first. */
export async function listClaims(ctx: Context, ownerId: string): Promise<Claim[]> {
  const rows = await ownedRows(ctx, { ownerId });
  if (rows.length === 0) return [];
  const events = await ownedEvents(ctx, { ownerId });
  const files = await ownedFiles(ctx, { ownerId });
  return toOwnersClaims(rows, assembleClaims(rows, { events, files, uses: await ownedUses(ctx, { ownerId }) }));
}

/** Anyone else's claim is a 404. */
export async function ownedClaim(db: Db, ownerId: string, claimId: string): Promise<Claim> {
  const rows = await selectOwned(db, ownerId).where('claims.id', '=', claimId).execute();
  return found(toOwnersClaims(rows, await toClaimRecords(db, rows))[0], 'claim');
}

export async function listAssetClaims(ctx: Context, ownerId: string, assetId: string): Promise<Claim[]> {
  await ownedAsset(ctx.db, ownerId, assetId);
  const rows = (await ownedRows(ctx, { ownerId })).filter(({ shownOn }) => shownOn === assetId);
  return toOwnersClaims(rows, await toClaimRecords(ctx.db, rows));
}
