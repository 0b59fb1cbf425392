import { instantSchema, requiredText } from '@warranty-garage/domain/schemas';
import * as z from 'zod';

import type { Context } from '../../core/context';
import type { Db } from '../../models/tables';
import { orderedId } from '../ordered-id';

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
    id: orderedId(at),
    at: time,
    actor,
    action,
    target,
    details: JSON.stringify(details),
  }));
  await trx.insertInto('auditEvents').values(rows).execute();
}

/** Newest first. */
export async function listAudit(
  { db }: Context,
  { target, actor, before, limit }: z.infer<typeof auditQuerySchema>,
): Promise<AuditEntry[]> {
  let query = db.selectFrom('auditEvents').select(auditEntrySchema.keyof().options).orderBy('id', 'desc').limit(limit);
  if (target) query = query.where('target', 'in', [target, target.toUpperCase()]);
  if (actor) query = query.where('actor', '=', actor.toLowerCase());
  if (before) query = query.where('id', '<', before);
  return (await query.execute()).map((row) => ({ ...row, details: JSON.parse(row.details) as AuditEntry['details'] }));
}
