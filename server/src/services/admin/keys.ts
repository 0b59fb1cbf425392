import type { Context } from '../../core/context';
import { hashToken, newToken } from '../../core/tokens';

/** Returns the key itself, which is stored only as a hash. */
export async function createAdminKey(ctx: Context, name: string, key = newToken()): Promise<string> {
  await ctx.db
    .insertInto('adminKeys')
    .values({ name, keyHash: hashToken(key), createdAt: ctx.now().toISOString(), revokedAt: null })
    .execute();
  return key;
}

export function findAdminKey(ctx: Context, key: string) {
  return ctx.db
    .selectFrom('adminKeys')
    .select('name')
    .where('keyHash', '=', hashToken(key))
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
}
