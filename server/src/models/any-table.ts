import type { Kysely } from 'kysely';

import type { Db } from './tables';

export type AnyRow = Record<string, unknown>;

/** For work that treats every table alike, whichever tables there are. */
export const untyped = (db: Db) => db as unknown as Kysely<Record<string, AnyRow>>;
