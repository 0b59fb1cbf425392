import { makeKey } from '@warranty-garage/domain/manuals/makes';
import type { CatalogEntry } from '@warranty-garage/domain/manuals/catalog';

import { found } from '../../core/problems';
import type { Db } from '../../models/tables';
import { TEXT_COLUMNS, unsearchablePages } from './texts';

export const selectEntries = (db: Db) =>
  db
    .selectFrom('manuals')
    .leftJoin('pdfTexts', 'pdfTexts.storageId', 'manuals.storageId')
    .select(['id', 'make', 'model', 'yearFrom', 'yearTo', 'title', 'kind', 'language', 'url', 'sizeBytes'])
    .select([...TEXT_COLUMNS, 'updatedAt']);

export async function listCatalog(db: Db, make?: string): Promise<CatalogEntry[]> {
  const rows = await selectEntries(db)
    .$if(make !== undefined, (query) => query.where('makeKey', '=', makeKey(make ?? '')))
    .orderBy('identity')
    .execute();
  return rows.map((row) => ({ ...row, ...unsearchablePages(row) }));
}

export async function catalogEntry(db: Db, manualId: string): Promise<CatalogEntry> {
  const row = found(await selectEntries(db).where('id', '=', manualId).executeTakeFirst(), 'manual');
  return { ...row, ...unsearchablePages(row) };
}

export async function catalogRow(db: Db, manualId: string) {
  return found(await db.selectFrom('manuals').selectAll().where('id', '=', manualId).executeTakeFirst(), 'manual');
}
