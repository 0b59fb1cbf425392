import { makeKey } from '@warranty-garage/domain/manuals/makes';
import type { CatalogEntry } from '@warranty-garage/domain/manuals/catalog';

import { found } from '../../core/problems';
import type { Db } from '../../models/tables';

export const selectEntries = (db: Db) =>
  db
    .selectFrom('manuals')
    .leftJoin('pdfTexts', 'pdfTexts.storageId', 'manuals.storageId')
    .select(['id', 'make', 'model', 'yearFrom', 'yearTo', 'title', 'kind', 'language', 'url', 'sizeBytes'])
    .select(['state as textState', 'pageCount', 'updatedAt']);

export function listCatalog(db: Db, make?: string): Promise<CatalogEntry[]> {
  return selectEntries(db)
    .$if(make !== undefined, (query) => query.where('makeKey', '=', makeKey(make ?? '')))
    .orderBy('identity')
    .execute();
}

export async function catalogEntry(db: Db, manualId: string): Promise<CatalogEntry> {
  return found(await selectEntries(db).where('id', '=', manualId).executeTakeFirst(), 'manual');
}

export async function catalogRow(db: Db, manualId: string) {
  return found(await db.selectFrom('manuals').selectAll().where('id', '=', manualId).executeTakeFirst(), 'manual');
}
