import { randomUUID } from 'node:crypto';

import type { Db } from '../../models/tables';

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

/** Call it in the transaction that makes the change. */
export async function recordAudit(trx: Db, at: Date, ...events: AuditEvent[]): Promise<void> {
  if (events.length === 0) return;
  const rows = events.map(({ details = {}, ...event }) => ({
    ...event,
    id: randomUUID(),
    at: at.toISOString(),
    details: JSON.stringify(details),
  }));
  await trx.insertInto('auditEvents').values(rows).execute();
}
