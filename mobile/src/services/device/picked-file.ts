import {
  detectDocumentType,
  documentFileName,
  type DocumentType,
  FILE_HEAD_BYTES,
  isPhoto,
  MAX_DOCUMENT_BYTES,
} from '@warranty-garage/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { filetypemime, register } from 'magic-bytes.js';

import { deleteTempFile, peekFile } from './local-file';

/** Checked and compressed. `uri` is temporary: a cache file on phones, a blob on the web. */
export interface PickedFile {
  uri: string;
  name: string;
  mimeType: DocumentType;
  sizeBytes: number;
  /** The photo was re-encoded, which drops its EXIF location. */
  reencoded?: boolean;
}

export interface RefusedFile {
  reason: 'too_large' | 'wrong_type' | 'not_photo' | 'unreadable';
  name: string;
  sizeBytes: number;
}

/** A file as a picker returns it. Its name and MIME type are untrusted. */
export interface ChosenFile {
  uri: string;
  name: string;
  statedBytes: number | undefined;
}

/** Keeps the small print of a photographed page readable. */
const LONGEST_SIDE_PX = 2400;
const JPEG_QUALITY = 0.8;

// The library lacks the brand that phones give 10-bit photos.
register(
  'heif',
  [...'ftypheix'].map((letter) => `0x${letter.charCodeAt(0).toString(16)}`),
  { mime: 'image/heif', extension: 'heic' },
  4,
);

async function saveSmaller(uri: string, format: SaveFormat): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  const scale = LONGEST_SIDE_PX / Math.max(image.width, image.height);
  if (scale < 1) {
    context.resize({ width: Math.ceil(image.width * scale), height: Math.ceil(image.height * scale) });
    image.release();
    image = await context.renderAsync();
  }
  const saved = await image.saveAsync({ format, compress: JPEG_QUALITY });
  // The pixels are in native memory, where ten photos would pile up before the next garbage collection.
  image.release();
  context.release();
  return saved.uri;
}

async function shrink(photo: PickedFile): Promise<PickedFile> {
  // JPEG would turn a PNG's transparent parts black.
  const mimeType = photo.mimeType === 'image/png' ? 'image/png' : 'image/jpeg';
  const uri = await saveSmaller(photo.uri, mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG);
  const { sizeBytes } = await peekFile(uri, 0);
  const isWorthIt = sizeBytes < photo.sizeBytes || photo.mimeType === 'image/heic';
  deleteTempFile(isWorthIt ? photo.uri : uri);
  return isWorthIt
    ? { uri, name: documentFileName(photo.name, mimeType), mimeType, sizeBytes, reencoded: true }
    : photo;
}

async function prepareFile(
  { uri, name, statedBytes = 0 }: ChosenFile,
  photosOnly: boolean,
): Promise<PickedFile | RefusedFile> {
  if (statedBytes > MAX_DOCUMENT_BYTES) return { reason: 'too_large', name, sizeBytes: statedBytes };
  const { sizeBytes, head } = await peekFile(uri, FILE_HEAD_BYTES);
  if (sizeBytes > MAX_DOCUMENT_BYTES) return { reason: 'too_large', name, sizeBytes };

  const mimeType = detectDocumentType(head, filetypemime(head));
  if (!mimeType || (photosOnly && !isPhoto(mimeType)))
    return { reason: photosOnly ? 'not_photo' : 'wrong_type', name, sizeBytes };

  const file = { uri, name: documentFileName(name, mimeType), mimeType, sizeBytes };
  // Most browsers can't decode HEIC. The original goes then, and the server removes its location.
  return isPhoto(mimeType) ? shrink(file).catch(() => file) : file;
}

/** Judges each file by its size and content, and compresses photos. A refused file doesn't affect the others. */
export async function prepareFiles(chosen: ChosenFile[], photosOnly: boolean) {
  const files: PickedFile[] = [];
  const refused: RefusedFile[] = [];
  // One at a time: a decoded photo takes tens of megabytes.
  for (const file of chosen) {
    const unreadable: RefusedFile = { reason: 'unreadable', name: file.name, sizeBytes: 0 };
    const prepared = await prepareFile(file, photosOnly).catch(() => unreadable);
    if ('reason' in prepared) {
      refused.push(prepared);
      deleteTempFile(file.uri);
    } else files.push(prepared);
  }
  return { files, refused };
}
