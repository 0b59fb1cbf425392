import { exifWithOrientation, orientationOf } from './exif';

const MARKER = { firstRestart: 0xd0, startOfImage: 0xd8, endOfImage: 0xd9, startOfScan: 0xda, app0: 0xe0, app1: 0xe1 };
const EXIF_PREFIX = 'Exif\0\0';

/** The application segments that affect how the photo looks. */
const DISPLAY_SEGMENTS = /^(JFIF\0|ICC_PROFILE\0|Adobe)/;

/** Skips compressed data, in which 0xff is followed by a zero, by padding or by a restart marker. */
function nextMarker(jpeg: Buffer, from: number): number {
  for (let at = jpeg.indexOf(0xff, from); at >= 0; at = jpeg.indexOf(0xff, at + 1)) {
    const marker = jpeg[at + 1] ?? 0;
    if (marker > 1 && marker < 0xff && (marker < MARKER.firstRestart || marker > MARKER.startOfImage)) return at;
  }
  throw new RangeError('The JPEG is cut short.');
}

function exifSegment(orientation: number): Buffer {
  const content = Buffer.concat([Buffer.from(EXIF_PREFIX), exifWithOrientation(orientation)]);
  return Buffer.concat([Buffer.from([0xff, MARKER.app1, 0, content.length + 2]), content]);
}

/** The parts of a JPEG to keep. What follows its end, such as a preview or a video with a location of its own, goes. */
export function* jpegWithoutMetadata(jpeg: Buffer): Generator<Buffer> {
  let keptFrom = 0;
  let hasImage = false;
  let at = nextMarker(jpeg, 2);
  while (jpeg[at + 1] !== MARKER.endOfImage) {
    const marker = jpeg.readUInt8(at + 1);
    const end = at + 2 + jpeg.readUInt16BE(at + 2);
    const next = nextMarker(jpeg, end);
    const label = jpeg.toString('latin1', at + 4, at + 16);
    hasImage ||= marker === MARKER.startOfScan;
    if (marker >= MARKER.app0 && !DISPLAY_SEGMENTS.test(label)) {
      yield jpeg.subarray(keptFrom, at);
      keptFrom = next;
      const orientation =
        label.startsWith(EXIF_PREFIX) && orientationOf(jpeg.subarray(at + 4 + EXIF_PREFIX.length, end));
      if (orientation) yield exifSegment(orientation);
    }
    at = next;
  }
  if (!hasImage) throw new RangeError('The JPEG has no image.');
  yield jpeg.subarray(keptFrom, at + 2);
}
