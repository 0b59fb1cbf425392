import { openAsBlob } from 'node:fs';
import { open } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';

import type { ProblemBody } from '@warranty-garage/domain';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';

import { FILE_SIZE_HEADER } from '../../../core/file-size-header';
import type { Access } from '../../../services/admin/access-file';
import { connectionLost, Failure, kindOfStatus } from './failure';

type Fields = Record<string, string | number | boolean | undefined>;

/** A path under `/api/admin` whose values are escaped: route`/claims/${number}`. */
export const route = (parts: TemplateStringsArray, ...values: string[]): string =>
  String.raw(parts, ...values.map(encodeURIComponent));

/** A multipart body: the fields, then the file as the part `file`, read from disk as it is sent. */
export async function fileForm(file: string, fields: Fields = {}): Promise<FormData> {
  // openAsBlob hides why a file can't be read.
  const handle = await open(file);
  const stats = await handle.stat().finally(() => handle.close());
  if (!stats.isFile()) throw new Failure('usage', `${file} is not a file.`);
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value !== undefined) form.append(name, String(value));
  form.append('file', await openAsBlob(file), path.basename(file));
  return form;
}

/** A file's bytes as they arrive. Iterating throws unless they all do. */
export type Download = AsyncGenerator<Buffer>;

export type AdminClient = ReturnType<typeof adminClient>;

/** Calls the admin API. A refusal throws a `Failure` that carries the server's reason. */
export function adminClient({ url, key }: Access) {
  const notOurs = (status: number) =>
    new Failure('server', `${url} answered ${status}, but not as a Warranty Garage server does.`);

  async function send(request: AxiosRequestConfig): Promise<AxiosResponse<Readable>> {
    // Loaded here, so that `serve` doesn't carry it.
    const { default: axios } = await import('axios');
    const response = await axios<Readable>({
      ...request,
      baseURL: `${url}/api/admin`,
      headers: { authorization: `Bearer ${key}`, ...request.headers },
      responseType: 'stream',
      validateStatus: null,
      proxy: false,
      // To follow a redirect, axios would hold the whole upload in memory.
      maxRedirects: 0,
    }).catch(({ code, message }: NodeJS.ErrnoException) => {
      throw new Failure('server', `Could not reach ${url} (${code ?? message}). Is the server running?`);
    });
    const { status, headers, data } = response;
    if (status < 300) return response;
    const body = await text(data);
    if (!String(headers['content-type']).includes('problem+json')) throw notOurs(status);
    const problem = JSON.parse(body) as ProblemBody;
    throw new Failure(kindOfStatus(status), problem.detail, problem);
  }

  async function json<Reply>(request: AxiosRequestConfig): Promise<Reply> {
    const { status, data } = await send(request);
    const body = await text(data);
    try {
      return JSON.parse(status === 204 ? 'null' : body) as Reply;
    } catch {
      throw notOurs(status);
    }
  }

  async function* download(path: string, params?: Fields): Download {
    const { status, headers, data } = await send({ url: path, params });
    let received = 0;
    try {
      for await (const chunk of data as AsyncIterable<Buffer>) {
        received += chunk.length;
        yield chunk;
      }
    } catch {
      throw connectionLost();
    }
    if (headers[FILE_SIZE_HEADER] === undefined) throw notOurs(status);
    if (received !== Number(headers[FILE_SIZE_HEADER])) throw connectionLost();
  }

  const withBody =
    (method: string) =>
    <Reply>(path: string, data: object = {}, params?: Fields) =>
      json<Reply>({ method, url: path, data, params });

  return {
    get: <Reply>(path: string, params?: Fields) => json<Reply>({ url: path, params }),
    /** The body is JSON, or a `fileForm`. */
    post: withBody('POST'),
    put: withBody('PUT'),
    patch: withBody('PATCH'),
    delete: <Reply>(path: string) => json<Reply>({ method: 'DELETE', url: path }),
    download,
    /** For a reply that marks its own end. Use `download` for a file. */
    stream: async (request: AxiosRequestConfig) => (await send(request)).data,
  };
}
