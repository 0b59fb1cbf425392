import { open, stat, writeFile } from 'node:fs/promises';

import contentDisposition from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';

import type { Context } from '../core/context';
import { FILE_SIZE_HEADER } from '../core/file-size-header';
import { Problem } from '../core/problems';
import { withTempFile } from '../core/upload';
import type { ByteRange } from '../providers/files/file-store';
import type { StoredFile } from '../services/stored-files';

const UNSATISFIABLE = -1;

/** As HTTP allows, several ranges, a malformed one or one for an older file all get the whole file. */
function requestedRange({ headers }: FastifyRequest, size: number, etag: string) {
  if (!headers.range || (headers['if-range'] ?? etag) !== etag) return undefined;
  const ranges = parseRange(size, headers.range, { combine: true });
  if (ranges === UNSATISFIABLE) return UNSATISFIABLE;
  return Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1 ? (ranges[0] as ByteRange) : undefined;
}

/** Streams a file, or the range of it that was asked for. Check the caller's right to it first. */
export async function sendStoredFile(ctx: Context, reply: FastifyReply, file: StoredFile): Promise<FastifyReply> {
  const { storageId, mimeType, sizeBytes, fileName } = file;
  const etag = `"${storageId}"`;
  const range = requestedRange(reply.request, sizeBytes, etag);
  if (range === UNSATISFIABLE) {
    void reply.header('content-range', `bytes */${sizeBytes}`);
    throw new Problem(416, 'range_not_satisfiable', 'That range is outside the file.');
  }

  const content = await ctx.files.read(storageId, range);
  if (range) void reply.status(206).header('content-range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
  // Some clients read a Latin-1 name as UTF-8, so every name outside ASCII goes in `filename*`.
  const fallback = fileName.replace(/[^ -~]/g, '_');
  return reply
    .headers({
      'accept-ranges': 'bytes',
      'cache-control': 'private, no-store',
      'content-disposition': contentDisposition(fileName, { type: 'inline', fallback }),
      'content-length': range ? range.end - range.start + 1 : sizeBytes,
      'content-type': mimeType,
      'x-content-type-options': 'nosniff',
      [FILE_SIZE_HEADER]: sizeBytes,
      etag,
    })
    .send(content);
}

/** Writes an export to disk before sending it, so that the reply states its size and a client can detect a cut. */
export async function sendCsv(
  ctx: Context,
  reply: FastifyReply,
  fileName: string,
  csv: AsyncIterable<string>,
): Promise<FastifyReply> {
  async function* whileClientWaits() {
    for await (const chunk of csv) {
      if (reply.raw.destroyed) throw new Problem(400, 'bad_request', 'The client closed the connection.');
      yield chunk;
    }
  }
  // The open handle keeps the file readable after it is removed.
  const { size, handle } = await withTempFile(ctx.settings, async (file) => {
    await writeFile(file, whileClientWaits(), { mode: 0o600 });
    return { size: (await stat(file)).size, handle: await open(file) };
  });
  return reply
    .headers({
      // Compression would drop Content-Length, which is what ordinary HTTP clients check.
      'cache-control': 'no-store, no-transform',
      'content-disposition': contentDisposition(fileName),
      'content-length': size,
      'content-type': 'text/csv; charset=utf-8',
      [FILE_SIZE_HEADER]: size,
    })
    .send(handle.createReadStream());
}
