import type { AssetDocument, Claim, Reading } from '@warranty-garage/domain';

import type { Api } from '@/services/api/http';
import type { QueuedFile } from './records';

/** One account's records. Each is written whole under its own id, so two browser tabs never overwrite a list. */
export interface RecordStorage {
  readAll(): Promise<string[]>;
  read(id: string): Promise<string | null>;
  /** Resolves once the record would survive the app being killed. */
  write(id: string, json: string): Promise<void>;
  remove(id: string): Promise<void>;
  /** Keeps other tabs from changing a record between a read and a write. */
  lock?<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Reports writes by another tab. Returns the way to stop. */
  watch?(onChange: () => void): () => void;
}

/** One account's files, in a place that the system doesn't empty. */
export interface FileStorage {
  keep(id: string, uri: string): Promise<void>;
  /** The file as `FormData` takes it on this platform, or null if it is gone. */
  formPart(file: QueuedFile): Promise<Blob | null>;
  /** Succeeds if the file is already gone. */
  remove(id: string): Promise<void>;
  list(): Promise<string[]>;
}

/** `files` are the phone's copies of what was uploaded. */
export type Acknowledgement =
  | { kind: 'claim'; claim: Claim; files: QueuedFile[] }
  | { kind: 'document'; document: AssetDocument; files: QueuedFile[] }
  | { kind: 'odometer'; reading: Reading };

/** Runs before the item and its files leave the queue, so that it is never missing from a list. */
export type OnAcknowledged = (acknowledgement: Acknowledgement) => Promise<void> | void;

/** All that the queue knows of the device, so that it also runs under Node. */
export interface QueuePorts {
  records: RecordStorage;
  files: FileStorage;
  post: Api['post'];
  isOnline(): boolean;
  now(): number;
  /** Returns the way to cancel. */
  setTimer(run: () => void, ms: number): () => void;
  random(): number;
  newId(): string;
}
