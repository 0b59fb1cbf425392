import { type Context, perContext } from '../../core/context';
import { Problem } from '../../core/problems';
import type { UploadedFile } from '../../core/upload';
import { workerPool } from '../../core/workers';
import stripMetadata, { type PhotoFile } from '../../workers/photo-metadata';

/** A smaller photo takes less time than starting a thread. */
const THREAD_FROM_BYTES = 512 * 1024;

/** One photo at a time, which bounds the memory however many arrive together. */
const thread = perContext((ctx) => {
  const pool = workerPool<PhotoFile, number | null>('photo-metadata');
  ctx.onClose(() => pool.destroy());
  return pool;
});

/** Rewrites an uploaded photo without its location or other metadata. Returns its new size. */
export async function removeLocation(ctx: Context, file: UploadedFile, type: PhotoFile['type']): Promise<number> {
  const photo = { path: file.path, type };
  const size = await (file.sizeBytes < THREAD_FROM_BYTES ? stripMetadata(photo) : thread(ctx).run(photo));
  if (size === null) throw new Problem(422, 'unreadable_photo', 'This photo is damaged. Take it again.');
  return size;
}
