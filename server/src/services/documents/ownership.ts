import { found } from '../../core/problems';
import type { DocumentRow } from '../../models/documents';
import type { Db } from '../../models/tables';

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
