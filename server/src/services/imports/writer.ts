import type { FieldError } from '@warranty-garage/domain';

export type Outcome =
  | { result: 'created' | 'changed' | 'unchanged'; linkSuspended?: boolean }
  | { result: 'refused'; errors: (FieldError & { value: unknown })[] };

/** Writes checked rows to the database. */
export interface Writer<Change> {
  /** SQLite blocks every other request during a batch, so batches shrink while the server is busy. */
  batchSize: { alone: number; shared: number };
  /** One transaction. The outcomes are in the order of the changes. */
  apply: (changes: Change[], dryRun: boolean) => Promise<Outcome[]>;
}
