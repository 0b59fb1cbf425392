import { crc32 } from 'node:zlib';

import { exifWithOrientation, orientationOf } from './exif';

const SIGNATURE_BYTES = 8;

/** The chunks that affect how the picture looks. */
const DISPLAY_CHUNKS = new Set(
  'CgBI IHDR PLTE IDAT IEND tRNS gAMA cHRM sRGB iCCP cICP mDCV cLLI sBIT bKGD pHYs acTL fcTL fdAT'.split(' '),
);

function exifChunk(orientation: number): Buffer {
  const exif = exifWithOrientation(orientation);
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from('eXIf'), exif, Buffer.alloc(4)]);
  chunk.writeUInt32BE(exif.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** The parts of a PNG to keep. A chunk is its length, its type, its data and a checksum. */
export function* pngWithoutMetadata(png: Buffer): Generator<Buffer> {
  yield png.subarray(0, SIGNATURE_BYTES);
  for (let at = SIGNATURE_BYTES, type = ''; type !== 'IEND';) {
    const end = at + 12 + png.readUInt32BE(at);
    if (end > png.length) throw new RangeError('The PNG is cut short.');
    type = png.toString('latin1', at + 4, at + 8);
    if (DISPLAY_CHUNKS.has(type)) yield png.subarray(at, end);
    const orientation = type === 'eXIf' && orientationOf(png.subarray(at + 8, end - 4));
    if (orientation) yield exifChunk(orientation);
    at = end;
  }
}
