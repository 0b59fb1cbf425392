import { randomUUID } from 'node:crypto';

import type { Context } from '../core/context';
import { Problem } from '../core/problems';
import { filesFolder, type Stores } from '../core/stores';
import { diskPath } from '../providers/files/disk-store';
import { type FileStore, MissingFile } from '../providers/files/file-store';
import { getDeploymentValue, setDeploymentValue } from './deployment';

/** The id prefix of the empty marker file that ties a store to one database. */
export const MARKER_PREFIX = 'marker-';

const SAMPLED_FILES = 10;

async function holds(files: FileStore, storageId: string): Promise<boolean> {
  try {
    (await files.read(storageId)).destroy();
    return true;
  } catch (error) {
    if (error instanceof MissingFile) return false;
    throw error;
  }
}

/** The first server marks its store, unless the database has documents and the store holds none of them. */
async function isDatabasesStore({ db, files }: Stores): Promise<boolean> {
  const marker = await getDeploymentValue(db, 'fileStoreMarker');
  if (marker) return holds(files, marker);

  const documents = db.selectFrom('documents').select('storageId').where('storageId', 'is not', null);
  const sample = await documents.limit(SAMPLED_FILES).$narrowType<{ storageId: string }>().execute();
  const held = await Promise.all(sample.map(({ storageId }) => holds(files, storageId)));
  if (held.length > 0 && !held.includes(true)) return false;

  const created = MARKER_PREFIX + randomUUID();
  await files.put(created, new Uint8Array());
  await setDeploymentValue(db, 'fileStoreMarker', created);
  return true;
}

/** Servers on one PostgreSQL must share one file store. Pass the store itself, so that the marker is never swept. */
export async function refuseSeparateFileStore({ db, settings, log }: Context, files: FileStore): Promise<void> {
  if (!settings.databaseUrl) return;
  try {
    if (await isDatabasesStore({ db, files })) return;
  } catch (err) {
    if (!(err instanceof Problem)) throw err;
    return log.warn({ err }, 'could not check that the file store is this database’s');
  }
  const marker = await getDeploymentValue(db, 'fileStoreMarker');
  const lines = [
    `This database’s files are not in ${settings.s3 ? `the bucket ${settings.s3.bucket}` : filesFolder(settings)}.`,
    'Servers on one database must share their files: give them all the same S3_BUCKET, or the same DATA_DIR.',
    marker &&
      `If the files are lost for good, create the empty file ${settings.s3 ? marker : diskPath(filesFolder(settings), marker)}.`,
  ];
  throw new Error(lines.filter(Boolean).join('\n'));
}
