import { TRACKED_FIELDS } from '@warranty-garage/domain/claims/fields';
import { instantSchema } from '@warranty-garage/domain/schemas';
import * as z from 'zod';

import type { Context } from '../../core/context';
import type { ClaimRow } from '../../models/claims';
import type { ContractRow } from '../../models/contracts';
import type { Db } from '../../models/tables';
import { type AuditEntry, auditTrail, OWNER_ACTOR } from '../admin/audit';
import { publishedFields } from './plan';
import { contractByNumber } from './records';
import type { ChangeDetails } from './stale-rows';

export const historyEntrySchema = z.object({
  at: instantSchema,
  actor: z.string().describe(`An admin key’s name, or \`${OWNER_ACTOR}\`.`),
  event: z
    .string()
    .describe(
      '`sold`, `changed`, `revised`, `cancelled`, `transferred`, `linked`, `unlinked`, `released`, `confirmed`, ' +
        '`copy_attached`, `claim_updated`, or `claim_` and the status that a claim reached.',
    ),
  claimNumber: z.string().nullable(),
  changes: z.array(z.object({ field: z.string(), from: z.unknown(), to: z.unknown() })),
  note: z.string().nullable(),
});

export type HistoryEntry = z.infer<typeof historyEntrySchema>;

type Values = Record<string, unknown>;

const CLAIM_FIELDS = [...TRACKED_FIELDS, 'externalNumber', 'benefits', 'overLimit', 'privateNote'];

const changesBetween = (before: Values, after: Values, fields = Object.keys(after)): HistoryEntry['changes'] =>
  fields
    .map((field) => ({ field, from: before[field] ?? null, to: after[field] ?? null }))
    .filter(({ from, to }) => JSON.stringify(from) !== JSON.stringify(to));

function contractEntries(contract: ContractRow, trail: AuditEntry[]): HistoryEntry[] {
  const oldValues = ({ details }: AuditEntry): Values => (details as ChangeDetails).was ?? {};
  // The terms at the sale are today's, with every change undone.
  const asSold = trail.reduceRight<Values>((terms, entry) => ({ ...terms, ...oldValues(entry) }), {
    ...publishedFields(contract),
    cancelDate: null,
  });
  return trail.map((entry) => {
    const { at, actor, action, details } = entry;
    const note = details.linkSuspended ? 'The link was suspended.' : null;
    const common = { at, actor, claimNumber: null, note };
    if (action === 'contract.created') return { ...common, event: 'sold', changes: changesBetween({}, asSold) };
    const event = details.status === 'cancelled' ? 'cancelled' : action.replace('contract.', '');
    return { ...common, event, changes: changesBetween(oldValues(entry), details, Object.keys(oldValues(entry))) };
  });
}

/** Version 0.1.0 kept no record of linking, so a link from then is known only by its own row. */
async function unrecordedLink(db: Db, contractId: string, trail: AuditEntry[]): Promise<HistoryEntry[]> {
  if (trail.some(({ action }) => action === 'contract.linked')) return [];
  const links = await db.selectFrom('contractLinks').select('linkedAt').where('contractId', '=', contractId).execute();
  const linked = { actor: OWNER_ACTOR, event: 'linked', claimNumber: null, changes: [], note: null };
  return links.map(({ linkedAt }) => ({ at: linkedAt, ...linked }));
}

function claimEntries(claim: ClaimRow, trails: AuditEntry[]): HistoryEntry[] {
  const { claimNumber, holderName, followUpOf } = claim;
  const trail = trails.filter(({ target }) => target === claimNumber);
  const entered = trail.find(({ action }) => action === 'claim.entered');
  const lossDate = trail.find(({ details }) => details.formerLossDate)?.details.formerLossDate ?? claim.lossDate;
  const known: Values = { lastName: holderName, lossDate, followUpOf, externalNumber: entered?.details.externalNumber };
  const submission = { at: claim.submittedAt, actor: entered?.actor ?? OWNER_ACTOR, event: 'claim_submitted' };
  const entries: HistoryEntry[] = [{ ...submission, claimNumber, changes: changesBetween({}, known), note: null }];
  for (const { at, actor, details } of trail.filter((entry) => entry !== entered)) {
    const { status, note } = details as { status?: string | null; note?: string | null };
    const given = CLAIM_FIELDS.filter((field) => (details[field] ?? null) !== null);
    const changes = changesBetween(known, details, given);
    entries.push({ at, actor, event: `claim_${status ?? 'updated'}`, claimNumber, changes, note: note || null });
    for (const { field, to } of changes) known[field] = to;
  }
  return entries;
}

/** Everything that happened to a contract and its claims, oldest first. */
export async function contractHistory({ db }: Context, contractNumber: string): Promise<HistoryEntry[]> {
  const contract = await contractByNumber(db, contractNumber);
  const trail = await auditTrail(db, 'contract', [contract.contractNumber]);
  const claims = await db.selectFrom('claims').selectAll().where('contractId', '=', contract.id).execute();
  const claimNumbers = claims.map(({ claimNumber }) => claimNumber);
  const claimTrails = await auditTrail(db, 'claim', claimNumbers);
  return [
    ...contractEntries(contract, trail),
    ...(await unrecordedLink(db, contract.id, trail)),
    ...claims.flatMap((claim) => claimEntries(claim, claimTrails)),
  ].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}
