import type { DocumentType } from '@warranty-garage/domain';

import { Problem } from '../../core/problems';

/** Above any phone's full-size photo; a small file can claim far more. */
const MAX_PIXELS = 110_000_000;
const JPEG_QUALITY = 90;
const EXIF_PREFIX = 'Exif\0\0';
const TIFF_HEADER_BYTES = 8;

async function open(photo: Buffer) {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return sharp(photo, { limitInputPixels: MAX_PIXELS, failOn: 'error' });
}

/** Of the tags only the turn is written back. Turning the pixels, or optimizing the JPEG, would hold them all in memory. */
async function encodeWithoutTags(photo: Buffer, type: DocumentType): Promise<Buffer> {
  const image = await open(photo);
  const { exif, xmp, iptc, comments } = await image.metadata();
  if (!exif && !xmp && !iptc && !comments) return photo;
  image.keepIccProfile().withExif({});
  return (type === 'image/png' ? image.png() : image.jpeg({ quality: JPEG_QUALITY, optimiseCoding: false })).toBuffer();
}

function overwrite(photo: Buffer, block: Buffer, keptBytes: number, filler: string) {
  let at = photo.indexOf(block);
  if (at < 0) throw new Error('The tags are not stored in one piece.');
  for (; at >= 0; at = photo.indexOf(block, at + block.length)) photo.fill(filler, at + keptBytes, at + block.length);
}

/** sharp reads a HEIC file's tags but not its pixels, so the tags are emptied in place. They don't hold its turn. */
async function blankHeicTags(original: Buffer): Promise<Buffer> {
  // The file's index names each block of tags by its type.
  if (!original.includes('Exif') && !original.includes('application/rdf+xml')) return original;
  const { exif, xmp } = await (await open(original)).metadata();
  const photo = Buffer.from(original);
  if (exif)
    overwrite(photo, exif, (exif.indexOf(EXIF_PREFIX) === 0 ? EXIF_PREFIX.length : 0) + TIFF_HEADER_BYTES, '\0');
  if (xmp) overwrite(photo, xmp, 0, ' ');
  return photo;
}

/** The photo without the tags that say where it was taken. One that has no tags is returned untouched. */
export async function withoutLocation(photo: Buffer, type: DocumentType): Promise<Buffer> {
  try {
    return await (type === 'image/heic' ? blankHeicTags(photo) : encodeWithoutTags(photo, type));
  } catch (cause) {
    throw new Problem(422, 'unreadable_photo', 'This photo is damaged or has too many pixels. Take it again.', {
      cause,
    });
  }
}
