import type { Kysely } from 'kysely';

import type { AccountTables } from './accounts';
import type { AdminTables } from './admin';
import type { AssetTables } from './assets';
import type { ClaimTables } from './claims';
import type { ContractTables } from './contracts';
import type { DocumentTables } from './documents';
import type { ManualTables } from './manuals';
import type { PlatformTables } from './platform';
import type { ReadingTables } from './readings';
import type { WarrantyTables } from './warranty';

/**
 * One set of tables for SQLite and PostgreSQL, so columns keep to what both do:
 * ISO text for days and instants, integer minor units for money, 0 or 1 for booleans, and text for JSON.
 */
export type Tables = PlatformTables &
  AccountTables &
  AdminTables &
  AssetTables &
  ReadingTables &
  WarrantyTables &
  DocumentTables &
  ContractTables &
  ClaimTables &
  ManualTables;

/** The database or a transaction. SQLite has one connection, so inside a transaction use only the transaction. */
export type Db = Kysely<Tables>;
