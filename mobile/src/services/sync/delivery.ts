import { type AssetDocument, type Claim, PHOTOS_MISSING, type Reading } from '@warranty-garage/domain';

import type { Acknowledgement } from './ports';
import { FILE_LOST, type QueuedFile, type QueueItem, type RecordOf } from './records';
import { type Line, post, type PostRequest, Refused } from './request';

/** One try at sending one item. */
interface Attempt extends Line {
  onProgress(fraction: number): void;
  /** Saves which photos the server has. Rejects if the item has left the queue meanwhile. */
  saveFiles(files: QueuedFile[]): Promise<void>;
}

/** Photos that are still missing after this many uploads are missing for another reason than the server's sweep. */
const PHOTO_ROUNDS = 3;

const FILE_FAULTS = [FILE_LOST, 'too_large', 'unsupported_type', 'unreadable_photo'];

interface Upload extends Pick<PostRequest, 'key' | 'onProgress'> {
  assetId: string;
  fields: Record<string, string | null>;
  file: QueuedFile | undefined;
}

async function upload(attempt: Attempt, { assetId, fields, file, ...request }: Upload): Promise<AssetDocument> {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value !== null) body.append(name, value);
  if (file) {
    const part = await attempt.ports.files.formPart(file);
    if (part === null) throw new Refused({ code: FILE_LOST, detail: '', errors: [] });
    body.append('file', part);
  }
  return post<AssetDocument>(attempt, 'uploadedAt', { ...request, path: `/assets/${assetId}/documents`, body });
}

async function uploadPhotos(attempt: Attempt, assetId: string, photos: QueuedFile[]): Promise<QueuedFile[]> {
  const files = [...photos];
  for (const [at, file] of photos.entries()) {
    if (file.uploadedAs !== null) continue;
    const { id } = await upload(attempt, {
      assetId,
      fields: { title: file.name, category: 'claim_photo' },
      file,
      // An edited claim may be for another asset by now, and that is another request.
      key: `${file.id}/${assetId}`,
      onProgress: (fraction) => attempt.onProgress((at + fraction) / photos.length),
    }).catch((error: unknown) => {
      const isItsFault = error instanceof Refused && FILE_FAULTS.includes(error.refusal.code);
      throw isItsFault ? new Refused({ ...error.refusal, photoId: file.id }) : error;
    });
    files[at] = { ...file, uploadedAs: id };
    await attempt.saveFiles([...files]);
  }
  return files;
}

/** Uploads the photos, then sends what names them. Those that the server swept while the item waited go again. */
async function sendWithPhotos(
  attempt: Attempt,
  item: RecordOf<'claim' | 'claim_photos' | 'claim_message'>,
  path: string,
  fields: object,
  key = item.id,
): Promise<Acknowledgement> {
  let { files } = item;
  for (let round = 1; ; round++) {
    files = await uploadPhotos(attempt, item.assetId, files);
    const body = { ...fields, photoIds: files.map(({ uploadedAs }) => uploadedAs) };
    try {
      return { kind: 'claim', claim: await post<Claim>(attempt, 'claimNumber', { path, body, key }), files };
    } catch (error) {
      if (!(error instanceof Refused && error.refusal.code === PHOTOS_MISSING) || round === PHOTO_ROUNDS) throw error;
      const missing = new Set(error.refusal.errors.map(({ field }) => field));
      files = files.map((file, at) => (missing.has(`photoIds.${at}`) ? { ...file, uploadedAs: null } : file));
      await attempt.saveFiles(files);
    }
  }
}

/** Every request is safe to repeat, so an attempt may be cut short at any point and begun again. */
export async function deliver(attempt: Attempt, item: QueueItem): Promise<Acknowledgement> {
  const { id: key, assetId } = item;
  switch (item.kind) {
    case 'claim':
      return sendWithPhotos(attempt, item, `/contracts/${item.contractId}/claims`, item.report);
    case 'claim_photos': {
      const { claimId, documentIds, eventsSeen } = item;
      return sendWithPhotos(attempt, item, `/claims/${claimId}/photos`, { documentIds, eventsSeen });
    }
    case 'claim_message': {
      const { claimId, text, documents, asksReview, eventsSeen } = item;
      const fields = { text, documentIds: documents.map(({ id }) => id), asksReview, eventsSeen };
      // A message that carries a claim's late edit has that claim's id, which is a used key.
      return sendWithPhotos(attempt, item, `/claims/${claimId}/messages`, fields, `${key}/message`);
    }
    case 'document': {
      const { title, category, url, serviceDate = null, odometerKm } = item;
      const fields = { title, category, url, serviceDate, odometerKm: odometerKm?.toString() ?? null };
      const request = { assetId, fields, file: item.files[0], key, onProgress: attempt.onProgress };
      return { kind: 'document', document: await upload(attempt, request), files: item.files };
    }
    case 'odometer': {
      // Both times are the phone's, so the server can tell how long ago it was typed even if that clock is wrong.
      const body = {
        odometerKm: item.odometerKm,
        typedAt: item.savedAt,
        sentAt: new Date(attempt.ports.now()).toISOString(),
      };
      const reading = await post<Reading>(attempt, 'assetId', { path: `/assets/${assetId}/odometer`, body, key });
      return { kind: 'odometer', reading };
    }
  }
}
