import { instantSchema, requiredText } from '@warranty-garage/domain/schemas';
import { sql, type SqlBool, type Updateable } from 'kysely';
import * as z from 'zod';

import type { Context } from '../../core/context';
import { found } from '../../core/problems';
import type { Db, Tables } from '../../models/tables';
import { recordAudit } from '../admin/audit';
import { deleteAccount } from './deletion';
import { revokeCredentials } from './sessions';

export const accountSchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  createdAt: instantSchema,
  suspendedSince: instantSchema.nullable(),
  assetCount: z.number(),
  storedBytes: z.number(),
  quotaMb: z.number(),
});

export const accountQuerySchema = z.object({
  q: requiredText(254).optional().describe('Part of a name or email. Without it, the accounts that store the most.'),
  limit: z.coerce.number().int().min(1).max(1000).default(50),
});

export type Account = z.infer<typeof accountSchema>;

const selectAccounts = (db: Db) =>
  db
    .selectFrom('users')
    .select(['id', 'name', 'email', 'createdAt', 'suspendedSince', 'assetCount', 'quotaMb'])
    .select((eb) =>
      eb
        .selectFrom('documents')
        .select(({ fn }) => fn.sum('sizeBytes').as('sum'))
        .whereRef('documents.userId', '=', 'users.id')
        .as('storedBytes'),
    );

async function readAccounts({ settings }: Context, query: ReturnType<typeof selectAccounts>): Promise<Account[]> {
  return (await query.execute()).map((row) => ({
    ...row,
    storedBytes: Number(row.storedBytes),
    quotaMb: row.quotaMb ?? settings.storageQuotaMb,
  }));
}

export async function searchAccounts(ctx: Context, { q, limit }: z.infer<typeof accountQuerySchema>) {
  const accounts = selectAccounts(ctx.db).limit(limit);
  if (q !== undefined) {
    const pattern = `%${q.replace(/[%_!]/g, '!$&')}%`;
    const matches = sql<SqlBool>`lower(name || ' ' || email) like lower(${pattern}) escape '!'`;
    return (await readAccounts(ctx, accounts.where(matches))).sort((a, b) => a.email.localeCompare(b.email));
  }
  const largest = ctx.db
    .selectFrom('documents')
    .select('userId')
    .where('sizeBytes', '>', 0)
    .groupBy('userId')
    .having('userId', 'is not', null)
    .orderBy(({ fn }) => fn.sum('sizeBytes'), 'desc')
    .limit(limit);
  return readAccounts(ctx, accounts.where('id', 'in', largest).orderBy('storedBytes', 'desc'));
}

export async function getAccount(ctx: Context, idOrEmail: string): Promise<Account> {
  const column = idOrEmail.includes('@') ? 'email' : 'id';
  const [account] = await readAccounts(ctx, selectAccounts(ctx.db).where(column, '=', idOrEmail.toLowerCase()));
  return found(account, 'account');
}

/** The audit trail names the account by id, since it outlives the account. */
async function changeAccount(
  ctx: Context,
  { actor, action }: { actor: string; action: string },
  idOrEmail: string,
  changes: Pick<Updateable<Tables['users']>, 'quotaMb' | 'suspendedSince'>,
): Promise<Account> {
  const { id } = await getAccount(ctx, idOrEmail);
  await ctx.db.transaction().execute(async (trx) => {
    await trx.updateTable('users').set(changes).where('id', '=', id).execute();
    if (changes.suspendedSince) await revokeCredentials(trx, id);
    await recordAudit(trx, ctx.now(), { actor, action, target: id, details: changes });
  });
  return getAccount(ctx, id);
}

/** Null returns the account to the default quota. */
export const setQuota = (ctx: Context, actor: string, idOrEmail: string, quotaMb: number | null) =>
  changeAccount(ctx, { actor, action: 'account.quota_set' }, idOrEmail, { quotaMb });

export const suspendAccount = (ctx: Context, actor: string, idOrEmail: string) =>
  changeAccount(ctx, { actor, action: 'account.suspended' }, idOrEmail, { suspendedSince: ctx.now().toISOString() });

export const resumeAccount = (ctx: Context, actor: string, idOrEmail: string) =>
  changeAccount(ctx, { actor, action: 'account.resumed' }, idOrEmail, { suspendedSince: null });

export async function deleteAccountAsStaff(ctx: Context, actor: string, idOrEmail: string): Promise<Account> {
  const account = await getAccount(ctx, idOrEmail);
  await deleteAccount(ctx, account.id, (trx) =>
    recordAudit(trx, ctx.now(), { actor, action: 'account.deleted', target: account.id }),
  );
  return account;
}
