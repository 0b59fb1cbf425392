import type { Claim } from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { found } from '../../core/problems';
import type { Db } from '../../models/tables';
import { ownedAsset } from '../assets/ownership';
import { selectClaims, toClaimRecords } from './records';

/**
 * An owner's own claims, newest first. Each shows on the asset that holds its contract, or else on the one it was
 * made for. So deleting an asset hides its claims, and linking the contract again brings them back.
 */
export async function listClaims(db: Db, ownerId: string, only: { id?: string; assetId?: string } = {}) {
  const owned = selectClaims(db)
    .leftJoin('contractLinks', (join) =>
      join
        .onRef('contractLinks.contractId', '=', 'claims.contractId')
        .onRef('contractLinks.userId', '=', 'claims.userId')
        .on('contractLinks.suspendedAt', 'is', null),
    )
    .select((eb) => eb.fn.coalesce('contractLinks.assetId', 'claims.assetId').as('shownOn'))
    .where('claims.userId', '=', ownerId)
    .orderBy('submittedAt', 'desc')
    .orderBy('claimNumber', 'desc');
  const all = await (only.id === undefined ? owned : owned.where('claims.id', '=', only.id)).execute();
  const rows = all.filter(({ shownOn }) => only.assetId === undefined || shownOn === only.assetId);
  const records = await toClaimRecords(db, rows);
  return records.flatMap((record, at): Claim[] => {
    const assetId = rows[at]?.shownOn;
    return assetId ? [{ ...record, assetId }] : [];
  });
}

/** Anyone else's claim is a 404. */
export async function ownedClaim(db: Db, ownerId: string, claimId: string): Promise<Claim> {
  return found((await listClaims(db, ownerId, { id: claimId }))[0], 'claim');
}

export async function listAssetClaims({ db }: Context, ownerId: string, assetId: string): Promise<Claim[]> {
  await ownedAsset(db, ownerId, assetId);
  return listClaims(db, ownerId, { assetId });
}
