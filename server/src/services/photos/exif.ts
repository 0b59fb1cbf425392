const ORIENTATION_TAG = 0x0112;
const ENTRY_BYTES = 12;
const UPRIGHT = 1;

/** An EXIF (TIFF) block whose only tag is the orientation. */
export function exifWithOrientation(orientation = UPRIGHT): Buffer {
  const header = [0x4d, 0x4d, 0, 42, 0, 0, 0, 8];
  const oneShort = [0, 3, 0, 0, 0, 1];
  return Buffer.from([...header, 0, 1, 0x01, 0x12, ...oneShort, 0, orientation, 0, 0, 0, 0, 0, 0]);
}

/** The orientation in an EXIF block. Undefined if the photo is upright, or the block doesn't say. */
export function orientationOf(exif: Buffer): number | undefined {
  const littleEndian = exif[0] === 0x49;
  const read = (at: number, bytes: number) =>
    at + bytes > exif.length ? 0 : littleEndian ? exif.readUIntLE(at, bytes) : exif.readUIntBE(at, bytes);
  const directory = read(4, 4);
  for (let entry = 0; entry < Math.min(read(directory, 2), exif.length / ENTRY_BYTES); entry++) {
    const at = directory + 2 + entry * ENTRY_BYTES;
    const value = read(at + 8, 2);
    if (read(at, 2) === ORIENTATION_TAG && value > UPRIGHT && value <= 8) return value;
  }
  return undefined;
}
