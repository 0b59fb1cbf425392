import { Directory, File, Paths } from 'expo-file-system';

import { apiUrl } from '@/services/api/address';
import { ApiError } from '@/services/api/errors';
import { checkConnection } from '@/services/connection';
import { currentToken } from '@/services/session/session';

export interface Download {
  /** An API route. */
  path: string;
  /** A Wi-Fi sign-in portal answers with its own page, which this tells from the file. */
  sizeBytes: number;
  signal: AbortSignal;
  onBytes: (received: number) => void;
}

/** One account's downloads, by name. A file is there whole or not at all. */
export interface FileCacheStorage {
  names(): Promise<string[]>;
  download(name: string, download: Download): Promise<void>;
  copyFrom(name: string, uri: string): Promise<void>;
  writeText(name: string, text: string): Promise<void>;
  writeBase64(name: string, base64: string, mimeType: string): Promise<void>;
  readText(name: string): Promise<string>;
  uri(name: string): Promise<string>;
  remove(name: string): Promise<void>;
}

/** In the documents folder, since the system may empty the cache. */
export function fileCacheStorage(accountId: string): FileCacheStorage {
  const folder = new Directory(Paths.document, 'kept', accountId);
  const unfinished = new Directory(Paths.cache, 'downloading');
  let started = 0;

  async function put(name: string, fill: (draft: File) => Promise<void> | void): Promise<void> {
    for (const needed of [folder, unfinished]) needed.create({ intermediates: true, idempotent: true });
    const draftName = `${started++}.${name}`;
    try {
      const draft = new File(unfinished, draftName);
      await fill(draft);
      await draft.move(new File(folder, name), { overwrite: true });
    } finally {
      // Moving changes where `draft` points, so this looks afresh.
      const left = new File(unfinished, draftName);
      if (left.exists) left.delete();
    }
  }

  return {
    names: async () => (folder.exists ? folder.list().map(({ name }) => name) : []),
    download: (name, { path, sizeBytes, signal, onBytes }) =>
      put(name, async (draft) => {
        await File.downloadFileAsync(apiUrl + path, draft, {
          headers: { Authorization: `Bearer ${currentToken()}` },
          idempotent: true,
          signal,
          onProgress: ({ bytesWritten }) => onBytes(bytesWritten),
        }).catch(async (error: unknown) => {
          throw signal.aborted || (await checkConnection()) ? error : new ApiError(0);
        });
        if (draft.size !== sizeBytes) throw new Error('The download is not the file that was asked for.');
      }),
    copyFrom: (name, uri) => put(name, (draft) => new File(uri).copy(draft, { overwrite: true })),
    writeText: (name, text) => put(name, (draft) => draft.write(text)),
    writeBase64: (name, base64) => put(name, (draft) => draft.write(base64, { encoding: 'base64' })),
    readText: (name) => new File(folder, name).text(),
    uri: async (name) => new File(folder, name).uri,
    async remove(name) {
      const file = new File(folder, name);
      if (file.exists) file.delete();
    },
  };
}
