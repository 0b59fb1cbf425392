import * as z from 'zod';

import type { Context } from '../../core/context';
import { conflict, found } from '../../core/problems';
import { hashToken, newToken } from '../../core/tokens';
import type { Db } from '../../models/tables';
import { recordAudit } from './audit';

export const keyNameSchema = z
  .string()
  .toLowerCase()
  .regex(/^[\p{L}\p{N}][\p{L}\p{N}.@_-]{0,63}$/u, 'Use up to 64 letters, digits, dots, dashes or @, without spaces.');

export const adminKeySchema = z.object({ name: z.string(), createdAt: z.string(), revokedAt: z.string().nullable() });
export const newAdminKeySchema = z.object({ name: z.string(), key: z.string() });

export type AdminKey = z.infer<typeof adminKeySchema>;
export type NewAdminKey = z.infer<typeof newAdminKeySchema>;

/** Stands in the audit trail for keys that the server made itself. */
const SERVER = '(server)';

/** The prefix keeps a key from starting with a dash, and makes a leaked one easy to search for. */
const newKey = () => `wga_${newToken()}`;

const keysIn = (db: Db) => db.selectFrom('adminKeys').select(['name', 'createdAt', 'revokedAt']);

/** Returns the key itself, which is stored only as a hash. A name is never reused, so the audit trail stays clear. */
export function createAdminKey(ctx: Context, name: string, key = newKey(), actor = SERVER): Promise<string> {
  return ctx.db.transaction().execute(async (trx) => {
    const { numInsertedOrUpdatedRows } = await trx
      .insertInto('adminKeys')
      .values({ name, keyHash: hashToken(key), createdAt: ctx.now().toISOString(), revokedAt: null })
      .onConflict((clash) => clash.column('name').doNothing())
      .executeTakeFirstOrThrow();
    if (!numInsertedOrUpdatedRows) throw conflict('name_taken', `There is, or was, a key named ${name}.`);
    await recordAudit(trx, ctx.now(), { actor, action: 'key.created', target: name });
    return key;
  });
}

export const issueAdminKey = async (ctx: Context, actor: string, name: string): Promise<NewAdminKey> => ({
  name,
  key: await createAdminKey(ctx, name, newKey(), actor),
});

export const listAdminKeys = (ctx: Context): Promise<AdminKey[]> => keysIn(ctx.db).orderBy('name').execute();

export function revokeAdminKey(ctx: Context, actor: string, name: string): Promise<AdminKey> {
  return ctx.db.transaction().execute(async (trx) => {
    const { numUpdatedRows } = await trx
      .updateTable('adminKeys')
      .set({ revokedAt: ctx.now().toISOString() })
      .where('name', '=', name)
      .where('revokedAt', 'is', null)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0n) await recordAudit(trx, ctx.now(), { actor, action: 'key.revoked', target: name });
    return found(await keysIn(trx).where('name', '=', name).executeTakeFirst(), 'key');
  });
}

export function findAdminKey(ctx: Context, key: string) {
  return ctx.db
    .selectFrom('adminKeys')
    .select('name')
    .where('keyHash', '=', hashToken(key))
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
}
