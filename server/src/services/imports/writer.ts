import type { FieldError } from '@warranty-garage/domain';

export type Outcome =
  | { result: 'created' | 'changed' | 'unchanged'; linkSuspended?: boolean }
  | { result: 'refused'; errors: (FieldError & { value: unknown })[] };

/** Brings checked rows to the database. */
export interface Writer<Change> {
  /** SQLite holds up every other request while it works on a batch, so batches shrink while others are asking. */
  batchSize: { alone: number; shared: number };
  /** One transaction. The outcomes are in the order of the changes. */
  apply: (changes: Change[], dryRun: boolean) => Promise<Outcome[]>;
}
