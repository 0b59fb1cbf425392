import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import type { Context } from '../src/core/context';
import { MARKER_PREFIX } from '../src/services/shared-files';
import type { Client } from './client';

/** The place named in the tags of the located photos. */
export const PLACE = 'Secret driveway';

/** Enough of a PDF to be known by its content, padded to the size. */
export const samplePdf = (sizeBytes = 1024) => Buffer.alloc(sizeBytes, ' ').fill('%PDF-1.4\n%%EOF\n', 0, 15);

const picture = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: '#4488cc' } });

export const samplePhoto = (width = 64, height = 48) => picture(width, height).jpeg().toBuffer();

/** Tagged with where it was taken and, in JPEG and PNG, as lying on its side. */
export const locatedPhoto = (format: 'jpeg' | 'png' | 'heic', width = 64, height = 48) =>
  format === 'heic'
    ? readFile(new URL('files/located.heic', import.meta.url))
    : picture(width, height)
        .withMetadata({ orientation: 6 })
        .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
        .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${PLACE}</x:xmpmeta>`)
        .toFormat(format)
        .toBuffer();

interface DocumentParts {
  title?: string;
  category?: string;
  /** A small PDF unless there is a `url`. */
  file?: Uint8Array | null;
  url?: string;
}

export function documentForm({
  title = 'Registration',
  category = 'registration',
  url,
  file = url ? null : samplePdf(),
}: DocumentParts = {}) {
  const form = new FormData();
  form.set('title', title);
  form.set('category', category);
  if (url) form.set('url', url);
  // The name and stated type are wrong on purpose: only the content counts.
  if (file) form.set('file', new Blob([new Uint8Array(file)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

export const uploadDocument = (
  owner: Client,
  assetId: string,
  parts?: DocumentParts,
  headers?: Record<string, string>,
) => owner.post(`/assets/${assetId}/documents`, documentForm(parts), headers);

export async function storedFileIds({ files }: Pick<Context, 'files'>) {
  const ids: string[] = [];
  for await (const id of files.list()) if (!id.startsWith(MARKER_PREFIX)) ids.push(id);
  return ids;
}
