import { instantSchema, requiredText } from '@warranty-garage/domain/schemas';
import { v7 as uuidv7 } from 'uuid';
import * as z from 'zod';

import type { Context } from '../../core/context';
import type { Db, Tables } from '../../models/tables';

export interface AuditEvent {
  /** The admin key's name. */
  actor: string;
  /** Such as `contract.published`. */
  action: string;
  /** The contract number, claim number, product code or the like. */
  target: string;
  /** What changed. */
  details?: Record<string, unknown>;
}

export const auditEntrySchema = z.object({
  id: z.string(),
  at: instantSchema,
  actor: z.string(),
  action: z.string(),
  target: z.string(),
  details: z.record(z.string(), z.unknown()),
});

export const auditQuerySchema = z.object({
  target: requiredText(200).optional().describe('A contract number, claim number, product code or key name.'),
  actor: requiredText(64).optional().describe('A key’s name.'),
  before: requiredText(64).optional().describe('The `id` of the last entry of the previous page.'),
  limit: z.coerce.number().int().min(1).max(1000).default(50),
});

export type AuditEntry = z.infer<typeof auditEntrySchema>;

/** Call it in the transaction that makes the change. */
export async function recordAudit(trx: Db, at: Date, ...events: AuditEvent[]): Promise<void> {
  if (events.length === 0) return;
  const time = at.toISOString();
  const rows = events.map(({ actor, action, target, details = {} }) => ({
    id: uuidv7(),
    at: time,
    actor,
    action,
    target,
    details: JSON.stringify(details),
  }));
  await trx.insertInto('auditEvents').values(rows).execute();
}

/** The actor of what an owner does. No key can have this name, and it doesn't say which owner. */
export const OWNER_ACTOR = '(owner)';

const selectEntries = (db: Db) => db.selectFrom('auditEvents').select(auditEntrySchema.keyof().options);

const toEntry = (row: Tables['auditEvents']): AuditEntry => ({
  ...row,
  details: JSON.parse(row.details) as AuditEntry['details'],
});

/** The entries about some contracts or claims, by their numbers. Each one's are oldest first. */
export async function auditTrail(db: Db, subject: 'contract' | 'claim', numbers: string[]): Promise<AuditEntry[]> {
  if (numbers.length === 0) return [];
  const query = selectEntries(db).where('target', 'in', numbers).where('action', 'like', `${subject}.%`);
  return (await query.orderBy('target').orderBy('id').execute()).map(toEntry);
}

/** Newest first. */
export async function listAudit(
  { db }: Context,
  { target, actor, before, limit }: z.infer<typeof auditQuerySchema>,
): Promise<AuditEntry[]> {
  let query = selectEntries(db).orderBy('id', 'desc').limit(limit);
  if (target) {
    const key = target.toUpperCase();
    const claims = await db.selectFrom('claims').select('claimNumber').where('externalKey', '=', key).execute();
    query = query.where('target', 'in', [target, key, ...claims.map(({ claimNumber }) => claimNumber)]);
  }
  if (actor) query = query.where('actor', '=', actor.toLowerCase());
  if (before) query = query.where('id', '<', before);
  return (await query.execute()).map(toEntry);
}
