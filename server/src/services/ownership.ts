import { sql, type SqlBool } from 'kysely';

import { found } from '../core/problems';
import type { AssetRow } from '../models/assets';
import type { DocumentRow } from '../models/documents';
import type { Db, Tables } from '../models/tables';

type OwnedTable = { [Name in keyof Tables]: 'userId' extends keyof Tables[Name] ? Name : never }[keyof Tables];

/** The access rule: an owner reaches only rows that carry their user id. Lint refuses any other filter on `userId`. */
export const ownedBy = (table: OwnedTable, ownerId: string) => sql<SqlBool>`${sql.ref(`${table}.userId`)} = ${ownerId}`;

/** Rows that belong to no account. */
export const unowned = (table: OwnedTable) => sql<SqlBool>`${sql.ref(`${table}.userId`)} is null`;

export const ownedAssets = (db: Db, ownerId: string) => db.selectFrom('assets').where(ownedBy('assets', ownerId));

/** The first step of every service that acts on an asset. Another owner's asset is a 404. */
export async function ownedAsset(db: Db, ownerId: string, assetId: string): Promise<AssetRow> {
  return found(await ownedAssets(db, ownerId).selectAll().where('id', '=', assetId).executeTakeFirst(), 'asset');
}

/** Another owner's document is a 404. */
export async function ownedDocument(db: Db, ownerId: string, documentId: string): Promise<DocumentRow> {
  const documents = db.selectFrom('documents').where(ownedBy('documents', ownerId));
  return found(await documents.selectAll().where('id', '=', documentId).executeTakeFirst(), 'document');
}
