import { setImmediate } from 'node:timers/promises';

import { type ContractListing, looseKey } from '@warranty-garage/domain';
import { searchKey } from '@warranty-garage/domain/contracts/name-keys';
import { CONTRACT_STATUSES, contractKey, requiredText, storable } from '@warranty-garage/domain/schemas';
import * as z from 'zod';

import type { Context } from '../../core/context';
import { isSqlite } from '../../core/database';
import type { ContractRow } from '../../models/contracts';
import type { Db } from '../../models/tables';
import { changedSince, type FeedQuery } from '../admin/change-feed';
import { pageLimitSchema } from '../admin/paging';
import { publishedFields } from './plan';

const MAX_WORDS = 8;
/** Fewer characters end too many VINs to be meant. */
const SHORTEST_VIN_END = 4;
/** SQLite holds up the server while it scans, so it scans this many contracts at a time. */
const SQLITE_SLICE = 50_000;

const wordsOf = (q = '') => q.split(/[\s,]+/).filter((word) => looseKey(word) !== '');

export const contractFilterSchema = z.object({
  q: z
    .string()
    .trim()
    .max(200)
    .check(storable)
    .refine((q) => q === '' || wordsOf(q).length > 0, 'Search for letters or digits.')
    .refine((q) => wordsOf(q).length <= MAX_WORDS, `Use at most ${MAX_WORDS} words.`)
    .optional()
    .describe('Each word must start a buyer’s or co-buyer’s last name, end the VIN, or be part of the number.'),
  status: z.enum(CONTRACT_STATUSES).optional(),
});

export const contractPageSchema = contractFilterSchema.extend({
  after: requiredText(64).optional().describe('The last contract number of the previous page.'),
  limit: pageLimitSchema,
});

export type ContractFilter = z.infer<typeof contractFilterSchema>;

const toListing = (row: ContractRow): ContractListing => ({
  id: row.id,
  contractNumber: row.contractNumber,
  ...publishedFields(row),
  syncedAt: row.updatedAt,
});

const selectKeysAfter = (db: Db, key: string) =>
  db.selectFrom('contracts').select('numberKey').where('numberKey', '>', key).orderBy('numberKey');

/** Keys hold only letters and digits, so a pattern needs no escaping. */
function selectMatches(db: Db, { q, status }: ContractFilter, after: string) {
  let query = selectKeysAfter(db, after);
  for (const word of wordsOf(q).map(looseKey)) {
    query = query.where((eb) =>
      eb.or([
        eb('nameKeys', 'like', `% ${searchKey(word)}%`),
        eb('matchKey', 'like', `%${word}%`),
        ...(word.length >= SHORTEST_VIN_END ? [eb('vin', 'like', `%${word.toUpperCase()}`)] : []),
      ]),
    );
  }
  return status ? query.where('status', '=', status) : query;
}

async function matchingKeys(db: Db, filter: ContractFilter, after: string, limit: number): Promise<string[]> {
  const isSliced = !!filter.q && isSqlite(db);
  const end = isSliced && (await selectKeysAfter(db, after).offset(SQLITE_SLICE).limit(1).executeTakeFirst());
  const matches = selectMatches(db, filter, after).limit(limit);
  const rows = await (end ? matches.where('numberKey', '<=', end.numberKey) : matches).execute();
  const keys = rows.map(({ numberKey }) => numberKey);
  if (!end || keys.length === limit) return keys;
  await setImmediate();
  return [...keys, ...(await matchingKeys(db, filter, end.numberKey, limit - keys.length))];
}

/** One page, in the order of the numbers. */
export async function findContracts(
  { db }: Context,
  { after = '', limit, ...filter }: z.infer<typeof contractPageSchema>,
): Promise<ContractListing[]> {
  const keys = await matchingKeys(db, filter, contractKey(after), limit);
  if (keys.length === 0) return [];
  const page = db.selectFrom('contracts').selectAll().where('numberKey', 'in', keys).orderBy('numberKey');
  return (await page.execute()).map(toListing);
}

export const changedContracts = (ctx: Context, query: FeedQuery) =>
  changedSince(ctx, 'contracts', query, async (trx, ids) =>
    (await trx.selectFrom('contracts').selectAll().where('id', 'in', ids).execute()).map(toListing),
  );
