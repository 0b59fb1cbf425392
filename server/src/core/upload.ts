import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';

import type { Context } from './context';
import { knownFields } from './known-fields';
import { paced } from './paced';
import { invalid, Problem } from './problems';
import type { Settings } from './settings';

const MAX_FIELDS = 50;
const MAX_FIELD_BYTES = 16 * 1024;
const BYTES_PER_MB = 1024 * 1024;

export interface UploadedFile {
  /** A temporary file, removed when the callback ends. */
  path: string;
  /** As the sender named it. */
  name: string;
  sizeBytes: number;
  /** Of the bytes as they arrived, in hex. */
  sha256: string;
}

export interface Upload {
  /** Unchecked: parse them with a schema. */
  fields: Record<string, unknown>;
  /** Null if the request had no file. */
  file: UploadedFile | null;
}

/** Holds uploads while they arrive. A sweep removes what a killed server left there. */
export const incomingFolder = ({ dataDir }: Settings) => path.join(dataDir, 'incoming');

/** Gives `use` an unused path in the incoming folder, and removes the file afterwards. */
export async function withTempFile<Result>(
  settings: Settings,
  use: (file: string) => Promise<Result>,
): Promise<Result> {
  await mkdir(incomingFolder(settings), { recursive: true });
  const file = path.join(incomingFolder(settings), randomUUID());
  return use(file).finally(() => rm(file, { force: true }));
}

async function save(part: MultipartFile, target: string, maxBytes: number): Promise<UploadedFile> {
  const output = createWriteStream(target, { mode: 0o600 });
  const hash = createHash('sha256');
  async function* hashed(chunks: AsyncIterable<Buffer>) {
    for await (const chunk of chunks) {
      hash.update(chunk);
      yield chunk;
    }
  }
  await pipeline(part.file, paced, hashed, output);
  if (part.file.truncated) {
    throw new Problem(413, 'too_large', `That file is too large. The limit is ${maxBytes / BYTES_PER_MB} MB.`);
  }
  return { path: target, name: part.filename, sizeBytes: output.bytesWritten, sha256: hash.digest('hex') };
}

async function receive(request: FastifyRequest, target: string, maxBytes: number): Promise<Upload> {
  const upload: Upload = { fields: {}, file: null };
  const limits = { files: 1, fileSize: maxBytes, fields: MAX_FIELDS, fieldSize: MAX_FIELD_BYTES };
  for await (const part of request.parts({ limits })) {
    if (part.type === 'file') upload.file = await save(part, target, maxBytes);
    else if (part.valueTruncated) throw invalid([{ field: part.fieldname, message: 'This is too long.' }]);
    else upload.fields[part.fieldname] = part.value;
  }
  return upload;
}

/** The parser reports a damaged form with plain errors. Ours, and the disk's, stay as they are. */
function explain(error: Error & { syscall?: string; statusCode?: number }): never {
  if (error instanceof Problem || error.syscall || error.statusCode === 413) throw error;
  throw new Problem(400, 'bad_request', 'The upload is incomplete or not a valid form. Send it again.');
}

/**
 * Streams a multipart request's one file to disk, and hands it over with the other fields, whatever their order.
 * A JSON body counts as fields without a file. Give the route no `body` schema, and an admin route `config.form`.
 */
export async function withUpload<Result>(
  ctx: Context,
  request: FastifyRequest,
  maxBytes: number,
  use: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  if (!request.isMultipart()) return use({ fields: { ...(request.body as object) }, file: null });
  return withTempFile(ctx.settings, async (target) => {
    try {
      const { fields, file } = await receive(request, target, maxBytes).catch(explain);
      return await use({ fields: request.routeOptions.config.form ? knownFields(request, fields) : fields, file });
    } finally {
      // The unread rest of a refused upload would hold up the next request on its connection.
      request.raw.unpipe().resume();
    }
  });
}

export function requiredFile({ file }: Upload): UploadedFile {
  if (!file) throw invalid([{ field: 'file', message: 'Attach a file.' }]);
  return file;
}
