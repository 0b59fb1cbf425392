import type { Readable } from 'node:stream';

/** Inclusive, as in an HTTP range. */
export interface ByteRange {
  start: number;
  end: number;
}

export class MissingFile extends Error {
  constructor(storageId: string) {
    super(`The file store has no ${storageId}.`);
  }
}

/** Files are written once under a random id, and never changed. */
export interface FileStore {
  /** Resolves once the bytes are durable, and leaves nothing behind if it fails. Commit the row after it. */
  put(storageId: string, content: Readable | Uint8Array): Promise<void>;
  /** Rejects with `MissingFile` if there is none. */
  read(storageId: string, range?: ByteRange): Promise<Readable>;
  /** Succeeds if the file is already gone. */
  remove(storageId: string): Promise<void>;
  list(): AsyncIterable<string>;
}
