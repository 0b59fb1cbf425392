// HEIC is an ISO base media file (ISO/IEC 14496-12). Its items are found by offset, so metadata is blanked in place.
import { exifWithOrientation } from './exif';

/** Other top-level boxes are makers' additions, such as a motion photo's video. */
const IMAGE_BOXES = ['ftyp', 'meta', 'mdat', 'moov'];

/** An EXIF item starts with the offset of its TIFF block. */
const BLANK_EXIF = Buffer.concat([Buffer.from('\0\0\0\x06Exif\0\0'), exifWithOrientation()]);

/** Each box's `content` shares the memory of `parent`. */
function* boxesIn(parent: Buffer): Generator<{ type: string; header: Buffer; content: Buffer }> {
  for (let at = 0; at + 8 <= parent.length;) {
    const stated = parent.readUInt32BE(at);
    const headerBytes = stated === 1 ? 16 : 8;
    const size = stated === 1 ? Number(parent.readBigUInt64BE(at + 8)) : stated || parent.length - at;
    if (size < headerBytes) throw new RangeError('A box is shorter than its header.');
    const header = parent.subarray(at, at + headerBytes);
    yield { type: header.toString('latin1', 4, 8), header, content: parent.subarray(at + headerBytes, at + size) };
    at += size;
  }
}

function findBox(parent: Buffer, wanted: string): Buffer {
  for (const { type, content } of boxesIn(parent)) if (type === wanted) return content;
  throw new RangeError(`There is no ${wanted} box.`);
}

/** Reads a box's version and flags, and then its big-endian fields in turn. */
function fieldsOf(box: Buffer) {
  let at = 4;
  function read(bytes: number): number {
    at += bytes;
    return bytes === 8 ? Number(box.readBigUInt64BE(at - 8)) : bytes && box.readUIntBE(at - bytes, bytes);
  }
  return { version: box.readUInt8(0), read, rest: () => box.subarray(at) };
}

/** The types of the metadata items, by id. XMP is a `mime` item. */
function metadataItems(meta: Buffer): Map<number, string> {
  const list = fieldsOf(findBox(meta, 'iinf'));
  list.read(list.version === 0 ? 2 : 4);
  const items = new Map<number, string>();
  for (const { content } of boxesIn(list.rest())) {
    const { version, read, rest } = fieldsOf(content);
    const id = read(version === 3 ? 4 : 2);
    const type = rest().toString('latin1', 2, 6);
    if (type === 'Exif' || type === 'mime') items.set(id, type);
  }
  return items;
}

/** Each run of bytes that holds part of an item. */
function* itemExtents(file: Buffer, meta: Buffer): Generator<{ id: number; isFirst: boolean; bytes: Buffer }> {
  const { version, read } = fieldsOf(findBox(meta, 'iloc'));
  const sizes = read(2);
  const [offsetSize, lengthSize, baseSize] = [sizes >> 12, (sizes >> 8) & 15, (sizes >> 4) & 15];
  const [indexSize, idSize] = [version > 0 ? sizes & 15 : 0, version < 2 ? 2 : 4];
  if (lengthSize === 0) throw new RangeError('The items have no lengths.');
  let inlineData: Buffer | undefined;
  for (let items = read(idSize); items > 0; items--) {
    const id = read(idSize);
    const isInline = version > 0 && (read(2) & 15) === 1;
    const source = isInline ? (inlineData ??= findBox(meta, 'idat')) : file;
    read(2); // The data reference.
    const [base, extents] = [read(baseSize), read(2)];
    for (let extent = 0; extent < extents; extent++) {
      read(indexSize);
      const start = base + read(offsetSize);
      const end = start + (read(lengthSize) || source.length - start);
      if (end > source.length) throw new RangeError('The HEIC is cut short.');
      yield { id, isFirst: extent === 0, bytes: source.subarray(start, end) };
    }
  }
}

/** Blanks the metadata of `heic` in place. Its orientation is a property of the image, and stays. */
export function heicWithoutMetadata(heic: Buffer): Buffer[] {
  const meta = fieldsOf(findBox(heic, 'meta')).rest();
  const items = metadataItems(meta);
  let blanked = 0;
  for (const { id, isFirst, bytes } of itemExtents(heic, meta)) {
    if (!items.has(id)) continue;
    if ((blanked += bytes.length) > heic.length) throw new RangeError('The metadata items overlap.');
    bytes.fill(items.get(id) === 'Exif' ? 0 : ' ');
    if (isFirst && items.get(id) === 'Exif') BLANK_EXIF.copy(bytes);
  }
  for (const { type, header, content } of boxesIn(heic)) {
    if (IMAGE_BOXES.includes(type)) continue;
    header.write('free', 4);
    content.fill(0);
  }
  return [heic];
}
