import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadBucketCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
  S3ServiceException,
} from '@aws-sdk/client-s3';

import { unavailable } from '../../core/outages';
import type { Settings } from '../../core/settings';
import { type FileStore, MissingFile } from './file-store';

const CONNECT_TIMEOUT_MS = 3000;
const REPLY_TIMEOUT_MS = 8000;
/** An upload's timeout assumes this speed. */
const SLOWEST_BYTES_PER_MS = 500;
/** A download holds its socket for as long as the phone takes. */
const MAX_SOCKETS = 1000;

function unreachable(cause: unknown): never {
  throw unavailable('file_store_unavailable', 'file store', cause);
}

function connect({ endpoint, region, credentials }: NonNullable<Settings['s3']>) {
  const agent = { keepAlive: true, maxSockets: MAX_SOCKETS };
  return new S3Client({
    endpoint,
    region,
    credentials,
    forcePathStyle: endpoint !== undefined,
    maxAttempts: 2,
    // Not every compatible store takes AWS's newer checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECT_TIMEOUT_MS,
      requestTimeout: REPLY_TIMEOUT_MS,
      throwOnRequestTimeout: true,
      httpAgent: agent,
      httpsAgent: agent,
    },
  });
}

/** A refusal means a wrong setting. A store that is only unreachable must not keep the server from starting. */
async function checkBucket(client: S3Client, Bucket: string): Promise<void> {
  await client.send(new HeadBucketCommand({ Bucket })).catch((error: unknown) => {
    const status = error instanceof S3ServiceException ? error.$metadata.httpStatusCode : undefined;
    if (!status || status >= 500) return;
    const suspects =
      status === 404 ? 'S3_BUCKET and S3_ENDPOINT' : 'S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY and S3_REGION';
    throw new Error(`The file store answered ${status} for the bucket ${Bucket}. Check ${suspects}.`);
  });
}

/** Any S3-compatible store. It needs each file's length first, so a stream is buffered in `spoolFolder`. */
export async function s3Store(settings: NonNullable<Settings['s3']>, spoolFolder: string): Promise<FileStore> {
  await mkdir(spoolFolder, { recursive: true });
  const client = connect(settings);
  const Bucket = settings.bucket;
  await checkBucket(client, Bucket);

  async function send(Key: string, Body: Readable | Uint8Array, ContentLength: number) {
    const requestTimeout = REPLY_TIMEOUT_MS + Math.ceil(ContentLength / SLOWEST_BYTES_PER_MS);
    await client
      .send(new PutObjectCommand({ Bucket, Key, Body, ContentLength }), { requestTimeout })
      .catch(unreachable);
  }

  return {
    async put(storageId, content) {
      if (content instanceof Uint8Array) return send(storageId, content, content.length);
      const spool = path.join(spoolFolder, randomUUID());
      let body: Readable | undefined;
      try {
        await writeFile(spool, content, { mode: 0o600 });
        const { size } = await stat(spool);
        await send(storageId, (body = createReadStream(spool)), size);
      } finally {
        body?.destroy();
        await rm(spool, { force: true });
      }
    },
    async read(Key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      const { Body } = await client.send(new GetObjectCommand({ Bucket, Key, Range })).catch((error: unknown) => {
        if (error instanceof NoSuchKey) throw new MissingFile(Key);
        return unreachable(error);
      });
      return Body as Readable;
    },
    async remove(Key) {
      await client.send(new DeleteObjectCommand({ Bucket, Key })).catch(unreachable);
    },
    async *list() {
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket })) {
        yield* Contents.flatMap(({ Key }) => Key ?? []);
      }
    },
  };
}
