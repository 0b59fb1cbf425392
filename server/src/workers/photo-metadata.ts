import { readFile, truncate, writeFile } from 'node:fs/promises';

import type { DocumentType } from '@warranty-garage/domain';

import { heicWithoutMetadata } from '../services/photos/heic';
import { jpegWithoutMetadata } from '../services/photos/jpeg';
import { pngWithoutMetadata } from '../services/photos/png';

export interface PhotoFile {
  path: string;
  type: Exclude<DocumentType, 'application/pdf'>;
}

/** Each returns the parts of the file to keep, and throws a `RangeError` if it is damaged. */
const FILTERS: Record<PhotoFile['type'], (photo: Buffer) => Iterable<Buffer>> = {
  'image/jpeg': jpegWithoutMetadata,
  'image/png': pngWithoutMetadata,
  'image/heic': heicWithoutMetadata,
};

/** Keeps the image, its colors and its orientation. No pixel is decoded. Null if the photo is damaged. */
export function withoutMetadata(photo: Buffer, type: PhotoFile['type']): Buffer | null {
  // Copied part by part, since a file may have millions. A rewritten EXIF block can be larger than a damaged one.
  const output = Buffer.allocUnsafe(2 * photo.length);
  let size = 0;
  try {
    for (const part of FILTERS[type](photo)) size += part.copy(output, size);
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
  return output.subarray(0, size);
}

/** Rewrites the file. Returns its new size, or null if it is damaged. */
export default async function stripMetadata({ path, type }: PhotoFile): Promise<number | null> {
  const stripped = withoutMetadata(await readFile(path), type);
  if (!stripped) return null;
  // Emptying the file first would make ext4 flush it, and the database's commits wait behind each flush.
  await writeFile(path, stripped, { flag: 'r+' });
  await truncate(path, stripped.length);
  return stripped.length;
}
