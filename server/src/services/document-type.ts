import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import { detectDocumentType, type DocumentType, FILE_HEAD_BYTES } from '@warranty-garage/domain';
import { fileTypeFromFile } from 'file-type';

/** The type of a file on disk, judged by its content. Null if it isn't an accepted one. */
export async function documentTypeOf(path: string): Promise<DocumentType | null> {
  const head = await buffer(createReadStream(path, { end: FILE_HEAD_BYTES - 1 }));
  const signature = await fileTypeFromFile(path);
  return detectDocumentType(head, signature ? [signature.mime] : []);
}
