import { documentFileName, type FileRef } from '@warranty-garage/domain';

import { conflict, found } from '../../core/problems';
import type { Db } from '../../models/tables';
import { ownedContract } from '../contracts/records';
import { ownedDocument } from '../ownership';
import { catalogRow } from '../manuals/catalog';
import type { StoredFile } from '../stored-files';

type Described = { title: string; storageId: string | null; mimeType: string | null; sizeBytes: number | null };

const mimeType = 'application/pdf';

const FINDERS: Record<FileRef['kind'], (db: Db, ownerId: string, id: string) => Promise<Described>> = {
  // Every owner may read the catalog, since a manual for a similar model may serve.
  manual: async (db, _ownerId, id) => ({ ...(await catalogRow(db, id)), mimeType }),
  document: ownedDocument,
  async contract(db, ownerId, id) {
    const { contractNumber, copyStorageId, copySizeBytes } = await ownedContract(db, ownerId, id);
    return { title: `Contract ${contractNumber}`, storageId: copyStorageId, sizeBytes: copySizeBytes, mimeType };
  },
};

/** Anyone else's file, and a record that has none, are both a 404. A `version` that has been replaced is a 409. */
export async function accessibleFile(
  db: Db,
  ownerId: string,
  ref: FileRef & { version?: string },
): Promise<StoredFile & { title: string }> {
  const described = await FINDERS[ref.kind](db, ownerId, ref.id);
  const storageId = found(described.storageId, 'file');
  if (ref.version && ref.version !== storageId) {
    throw conflict('file_replaced', 'This file has been replaced by a new edition.');
  }
  return {
    title: described.title,
    fileName: documentFileName(described.title, described.mimeType),
    storageId,
    mimeType: found(described.mimeType, 'file'),
    sizeBytes: found(described.sizeBytes, 'file'),
  };
}
