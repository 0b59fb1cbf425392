import { type ClaimRecord, DAY_MS, isFromOwner } from '@warranty-garage/domain';
import {
  CLAIM_PARTIES,
  CLAIM_STATUSES,
  claimRecordSchema,
  contractKey,
  requiredText,
} from '@warranty-garage/domain/schemas';
import { sql } from 'kysely';
import * as z from 'zod';

import type { Context } from '../../core/context';
import { found } from '../../core/problems';
import type { Db } from '../../models/tables';
import { changedSince, type FeedQuery } from '../admin/change-feed';
import { pageLimitSchema } from '../admin/paging';
import { hasNumber, selectClaims, toClaimRecords } from '../claims/records';

const daysSchema = z.coerce.number().int().min(0).max(36_500).optional();

export const claimFilterSchema = z.object({
  status: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(z.enum(CLAIM_STATUSES)))
    .optional()
    .describe('One status, or several with commas between.'),
  olderThanDays: daysSchema.describe('Submitted at least this many days ago.'),
  newerThanDays: daysSchema.describe('Submitted less than this many days ago.'),
  contractNumber: requiredText(64).optional(),
  waitingOn: z.enum(CLAIM_PARTIES).optional().describe('`staff`: the open claims that don’t wait on the owner.'),
});

export const claimPageSchema = claimFilterSchema.extend({
  after: requiredText(64).optional().describe('The last claim number of the previous page.'),
  limit: pageLimitSchema,
});

export const deskClaimSchema = claimRecordSchema.extend({
  externalNumber: z.string().nullable().describe('Its number in another claims system.'),
  lastName: z.string().describe('The contract’s holder when the claim was made.'),
  vin: z.string().nullable(),
  ageDays: z.int().describe('Whole days since it was submitted.'),
});

export type ClaimFilter = z.infer<typeof claimFilterSchema>;
export type DeskClaim = z.infer<typeof deskClaimSchema>;

/** Rises with each change by staff, which tells an import that an export is out of date. */
export const exportVersion = ({ events }: ClaimRecord): number => events.filter((event) => !isFromOwner(event)).length;

export const selectDeskClaims = (db: Db) => selectClaims(db).select('contracts.vin');

type DeskQuery = ReturnType<typeof selectDeskClaims>;

export async function deskClaims(ctx: Pick<Context, 'db' | 'now'>, query: DeskQuery): Promise<DeskClaim[]> {
  const rows = await query.execute();
  const now = ctx.now().getTime();
  return (await toClaimRecords(ctx.db, rows)).map((record, at) => ({
    ...record,
    externalNumber: rows[at]?.externalNumber ?? null,
    lastName: rows[at]?.holderName ?? '',
    vin: rows[at]?.vin ?? null,
    ageDays: Math.floor((now - Date.parse(record.submittedAt)) / DAY_MS),
  }));
}

/**
 * One page, oldest first. `wholeList` is for a caller that reads every page: it hides the status index,
 * with which the database would sort all the matching claims again for each page.
 */
export async function findClaims(ctx: Context, page: z.infer<typeof claimPageSchema>, { wholeList = false } = {}) {
  const { status, olderThanDays, newerThanDays, contractNumber, waitingOn, after, limit } = page;
  const ago = (days: number) => new Date(ctx.now().getTime() - days * DAY_MS).toISOString();
  let query = selectDeskClaims(ctx.db).orderBy('submittedAt').orderBy('claimNumber').limit(limit);
  if (status) query = query.where(wholeList ? sql`claims.status || ''` : 'claims.status', 'in', status);
  if (olderThanDays !== undefined) query = query.where('submittedAt', '<=', ago(olderThanDays));
  if (newerThanDays !== undefined) query = query.where('submittedAt', '>', ago(newerThanDays));
  if (contractNumber) query = query.where('contracts.numberKey', '=', contractKey(contractNumber));
  if (waitingOn) {
    query = query.where('claims.status', '!=', 'closed').where('waitingOnOwner', '=', waitingOn === 'owner' ? 1 : 0);
  }
  if (after) {
    const named = ctx.db.selectFrom('claims').select(['submittedAt', 'claimNumber']).where(hasNumber(after));
    const { submittedAt, claimNumber } = found(await named.executeTakeFirst(), 'claim');
    query = query.where(sql<boolean>`("submittedAt", "claimNumber") > (${submittedAt}, ${claimNumber})`);
  }
  return deskClaims(ctx, query);
}

export const changedClaims = (ctx: Context, query: FeedQuery) =>
  changedSince(ctx, 'claims', query, (trx, ids) =>
    deskClaims({ db: trx, now: ctx.now }, selectDeskClaims(trx).where('claims.id', 'in', ids)),
  );
