import type { CoverageKind } from '@warranty-garage/domain';

import type { Db } from '../../models/tables';
import type { WarrantyChoiceRow } from '../../models/warranty';

export interface WarrantyChoices {
  applied: boolean;
  trim: string | null;
  ownedKinds: CoverageKind[];
}

const UNDECIDED = { typicalTerms: 0, trim: null, ownedKinds: '[]' } as const;

const toChoices = ({ typicalTerms, trim, ownedKinds }: Omit<WarrantyChoiceRow, 'assetId'>): WarrantyChoices => ({
  applied: typicalTerms === 1,
  trim,
  ownedKinds: JSON.parse(ownedKinds) as CoverageKind[],
});

export async function readChoices(db: Db, assetId: string): Promise<WarrantyChoices> {
  const row = await db.selectFrom('warrantyChoices').selectAll().where('assetId', '=', assetId).executeTakeFirst();
  return toChoices(row ?? UNDECIDED);
}

/**
 * Saves any changes, and holds the row until the transaction ends. Every write to an asset's coverages starts here,
 * so a prefill can't slip between an owner's edit and its commit.
 */
export async function lockChoices(
  trx: Db,
  assetId: string,
  changes: Partial<WarrantyChoiceRow> = {},
): Promise<WarrantyChoices> {
  const row = await trx
    .insertInto('warrantyChoices')
    .values({ ...UNDECIDED, assetId, ...changes })
    .onConflict((clash) => clash.column('assetId').doUpdateSet({ assetId, ...changes }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return toChoices(row);
}

/** Marks these kinds as edited by the owner, so that the typical terms no longer overwrite them. */
export async function markKindsEdited(trx: Db, assetId: string, kinds: CoverageKind[]): Promise<void> {
  const { ownedKinds } = await lockChoices(trx, assetId);
  await lockChoices(trx, assetId, { ownedKinds: JSON.stringify([...new Set([...ownedKinds, ...kinds])]) });
}
