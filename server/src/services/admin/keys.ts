import { randomBytes } from 'node:crypto';

import * as z from 'zod';

import type { Context } from '../../core/context';
import { isSqlite } from '../../core/database';
import { conflict, found, Problem } from '../../core/problems';
import { hashToken, newToken } from '../../core/tokens';
import type { Db } from '../../models/tables';
import { recordAudit } from './audit';

export const keyNameSchema = z
  .string()
  .toLowerCase()
  .regex(/^[\p{L}\p{N}][\p{L}\p{N}.@_-]{0,63}$/u, 'Use up to 64 letters, digits, dots, dashes or @, without spaces.');

export const adminKeySchema = z.object({
  name: z.string(),
  createdAt: z.string(),
  revokedAt: z.string().nullable(),
  disabledAt: z.string().nullable().describe('Set by a restore, until the key is confirmed.'),
});
export const newAdminKeySchema = z.object({ name: z.string(), key: z.string() });

export type AdminKey = z.infer<typeof adminKeySchema>;
export type NewAdminKey = z.infer<typeof newAdminKeySchema>;

/** The audit trail's actor for keys that the server made itself. */
const SERVER = '(server)';

/** The prefix keeps a key from starting with a dash, and makes a leaked one easy to search for. */
const newKey = () => `wga_${newToken()}`;

const keysIn = (db: Db) => db.selectFrom('adminKeys').select(['name', 'createdAt', 'revokedAt', 'disabledAt']);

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
      .set({ revokedAt: ctx.now().toISOString(), disabledAt: null })
      .where('name', '=', name)
      .where('revokedAt', 'is', null)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0n) await recordAudit(trx, ctx.now(), { actor, action: 'key.revoked', target: name });
    return found(await keysIn(trx).where('name', '=', name).executeTakeFirst(), 'key');
  });
}

/** A backup doesn't know which keys were revoked after it. */
export async function disableRestoredKeys(trx: Db, now: Date): Promise<void> {
  const keys = await trx
    .updateTable('adminKeys')
    .set({ disabledAt: now.toISOString() })
    .where('revokedAt', 'is', null)
    .returning('name')
    .execute();
  await recordAudit(trx, now, ...keys.map(({ name }) => ({ actor: SERVER, action: 'key.disabled', target: name })));
}

export function confirmAdminKey(ctx: Context, actor: string, name: string): Promise<AdminKey> {
  return ctx.db.transaction().execute(async (trx) => {
    const key = found(await keysIn(trx).where('name', '=', name).executeTakeFirst(), 'key');
    if (key.revokedAt) throw conflict('key_revoked', `The key for ${name} was revoked. Create a new one.`);
    await trx.updateTable('adminKeys').set({ disabledAt: null }).where('name', '=', name).execute();
    if (key.disabledAt) await recordAudit(trx, ctx.now(), { actor, action: 'key.confirmed', target: name });
    return { ...key, disabledAt: null };
  });
}

const findUnrevoked = ({ db }: Context, key: string) =>
  keysIn(db).where('keyHash', '=', hashToken(key)).where('revokedAt', 'is', null).executeTakeFirst();

/** Undefined for an unknown or revoked key. Throws for one that is waiting to be confirmed. */
export async function findAdminKey(ctx: Context, key: string): Promise<AdminKey | undefined> {
  const stored = await findUnrevoked(ctx, key);
  if (!stored?.disabledAt) return stored;
  const detail = `This key is off since a restore. Ask the operator to run "admin keys confirm ${stored.name}".`;
  throw new Problem(401, 'unauthenticated', detail);
}

/** Returns a working key for a data folder: `existing` if it still works, else a new one. Revokes the folder's others. */
export async function ensureLocalKey(ctx: Context, folderId: string, existing = ''): Promise<string> {
  const stored = await findUnrevoked(ctx, existing);
  const works = stored?.disabledAt === null;
  const name = works ? stored.name : `local-${randomBytes(3).toString('hex')}`;
  const key = works ? existing : await createAdminKey(ctx, name);
  await ctx.db.updateTable('adminKeys').set({ folderId }).where('name', '=', name).execute();

  const others = keysIn(ctx.db)
    .where('folderId', 'is not', null)
    .where('revokedAt', 'is', null)
    .where('name', '!=', name);
  // SQLite has one folder. On PostgreSQL, other servers keep their keys unless a restore has turned those off.
  const lost = isSqlite(ctx.db)
    ? others
    : others.where((eb) => eb('folderId', '=', folderId).or('disabledAt', 'is not', null));
  for (const other of await lost.execute()) await revokeAdminKey(ctx, SERVER, other.name);
  return key;
}
