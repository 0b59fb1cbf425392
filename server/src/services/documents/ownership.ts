import { documentFileName } from '@warranty-garage/domain';

import { found, notFound } from '../../core/problems';
import type { DocumentRow } from '../../models/documents';
import type { Db } from '../../models/tables';
import type { StoredFile } from '../stored-files';

/** Another owner's document is a 404. */
export async function ownedDocument(db: Db, ownerId: string, documentId: string): Promise<DocumentRow> {
  return found(
    await db
      .selectFrom('documents')
      .selectAll()
      .where('id', '=', documentId)
      .where('userId', '=', ownerId)
      .executeTakeFirst(),
    'document',
  );
}

/** A manual that is only a link has no file, and is a 404 too. */
export async function documentFile(db: Db, ownerId: string, documentId: string): Promise<StoredFile> {
  const { title, storageId, mimeType, sizeBytes } = await ownedDocument(db, ownerId, documentId);
  if (storageId === null || mimeType === null || sizeBytes === null) throw notFound('file');
  return { storageId, mimeType, sizeBytes, fileName: documentFileName(title, mimeType) };
}
