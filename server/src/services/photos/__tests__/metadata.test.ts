import fc from 'fast-check';
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { locatedPhoto, PLACE } from '../../../../test/documents';
import { withoutMetadata } from '../../../workers/photo-metadata';

const FORMATS = ['jpeg', 'png', 'heic'] as const;

const pixelsOf = (photo) => sharp(photo).autoOrient().raw().toBuffer();

const noise = () =>
  sharp({ create: { width: 90, height: 60, channels: 3, background: '#000', noise: { type: 'gaussian' } } });

it.each([
  ['jpeg', {}],
  ['jpeg', { progressive: true }],
  ['png', { palette: true }],
] as const)('keeps every pixel, the colors and each orientation of a %s with %o', async (format, options) => {
  for (let orientation = 1; orientation <= 8; orientation++) {
    const tagged = noise()
      .withMetadata({ orientation, icc: 'p3' })
      .withExifMerge({ IFD0: { ImageDescription: PLACE } });
    const photo = await tagged.toFormat(format, options).toBuffer();
    const stripped = withoutMetadata(photo, `image/${format}`)!;
    expect([photo.includes(PLACE), stripped.includes(PLACE)]).toEqual([true, false]);
    expect(stripped.length).toBeLessThan(photo.length);
    expect((await pixelsOf(stripped)).equals(await pixelsOf(photo))).toBe(true);
  }
});

it.each(FORMATS)('removes what a phone appends to a %s, such as a motion photo’s video', async (format) => {
  const video = Buffer.from(`\0\0\0${String.fromCharCode(8 + PLACE.length)}mpvd${PLACE}`);
  const stripped = withoutMetadata(Buffer.concat([await locatedPhoto(format), video]), `image/${format}`)!;
  expect([stripped.includes(PLACE), (await sharp(stripped).metadata()).width > 0]).toEqual([false, true]);
});

it('takes a HEIC that states 200 megapixels', async () => {
  const photo = await locatedPhoto('heic');
  const size = photo.indexOf('ispe') + 8;
  photo.writeUInt32BE(16_320, size);
  photo.writeUInt32BE(12_240, size + 4);
  expect(withoutMetadata(photo, 'image/heic')!.includes(PLACE)).toBe(false);
});

it.each(FORMATS)('refuses a %s that is cut short, and never fails on a corrupt one', async (format) => {
  const photo = await locatedPhoto(format);
  const offset = fc.nat(photo.length - 1);
  fc.assert(
    fc.property(offset, fc.array(fc.tuple(offset, fc.nat(255))), (length, changes) => {
      expect(withoutMetadata(Buffer.from(photo.subarray(0, length)), `image/${format}`)).toBeNull();
      const corrupt = Buffer.from(photo);
      for (const [at, byte] of changes) corrupt[at] = byte;
      expect(withoutMetadata(corrupt, `image/${format}`)?.length ?? 0).toBeLessThanOrEqual(photo.length);
    }),
  );
});
