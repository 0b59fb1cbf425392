import { randomBytes } from 'node:crypto';

import sharp from 'sharp';

import { PLACE } from './documents';

const TAGS = { IFD0: { ImageDescription: PLACE } };

/** Photos that are costly to decode or to hold, and how many of each arrive at once. */
export const PHOTO_BURSTS = [
  {
    name: 'four progressive JPEGs of 108 MP',
    count: 4,
    make: () =>
      sharp({ create: { width: 12_000, height: 9000, channels: 3, background: '#48c' } })
        .withExif(TAGS)
        .jpeg({ progressive: true })
        .toBuffer(),
  },
  {
    name: '40 JPEGs of 19 MB',
    count: 40,
    make: () =>
      sharp(randomBytes(3600 * 2700 * 3), { raw: { width: 3600, height: 2700, channels: 3 } })
        .withExif(TAGS)
        .jpeg({ quality: 100, optimiseCoding: false })
        .toBuffer(),
  },
];
