import { randomUUID } from 'node:crypto';

import type { User, UserChanges } from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { found, invalid, Problem } from '../../core/problems';
import type { Db } from '../../models/tables';

type Units = Pick<UserChanges, 'distanceUnit' | 'pressureUnit'>;

export async function createUser(
  ctx: Context,
  account: { name: string; email: string; passwordHash: string; signUpChallenge?: string },
  { distanceUnit = 'mi', pressureUnit = 'psi' }: Units = {},
): Promise<string> {
  const created = await ctx.db
    .insertInto('users')
    .values({
      ...account,
      id: randomUUID(),
      authSubject: randomUUID(),
      distanceUnit,
      pressureUnit,
      assetCount: 0,
      createdAt: ctx.now().toISOString(),
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created) throw invalid([{ field: 'email', message: 'This email already has an account. Sign in instead.' }]);
  return created.id;
}

export async function getUser({ db }: Context, userId: string): Promise<User> {
  return found(
    await db
      .selectFrom('users')
      .select(['id', 'authSubject', 'name', 'email', 'distanceUnit', 'pressureUnit', 'createdAt'])
      .where('id', '=', userId)
      .executeTakeFirst(),
    'account',
  );
}

export const findByEmail = ({ db }: Context, email: string) =>
  db
    .selectFrom('users')
    .select(['id', 'passwordHash', 'suspendedSince', 'signUpChallenge'])
    .where('email', '=', email)
    .executeTakeFirst();

/** Locks the account's row until the transaction ends. It is an update, because SQLite has no `for update`. */
export async function lockUser(trx: Db, userId: string) {
  const unchanged = trx.updateTable('users').set((eb) => ({ quotaMb: eb.ref('quotaMb') }));
  return found(
    await unchanged.where('id', '=', userId).returning(['quotaMb', 'suspendedSince']).executeTakeFirst(),
    'account',
  );
}

export function accountSuspended({ settings: { administratorName, administratorPhone } }: Context): Problem {
  const contact = `${administratorName ?? 'your contract administrator'}${administratorPhone ? ` at ${administratorPhone}` : ''}`;
  return new Problem(403, 'account_suspended', `This account is suspended. Contact ${contact}.`);
}

export async function updateUser(ctx: Context, userId: string, changes: UserChanges): Promise<User> {
  if (Object.keys(changes).length > 0)
    await ctx.db.updateTable('users').set(changes).where('id', '=', userId).execute();
  return getUser(ctx, userId);
}
