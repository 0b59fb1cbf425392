import { type ContractInput, type FieldError, looseKey } from '@warranty-garage/domain';

import type { Db } from '../../models/tables';
import { type AuditEntry, auditTrail } from '../admin/audit';
import type { ContractPlan } from './plan';

type Field = keyof ContractInput;
type Change = Pick<Extract<ContractPlan, { changed: ContractInput }>, 'changed' | 'was'>;

/** The `details` of a `contract.changed` audit entry: the new values, and the old ones. */
export type ChangeDetails = ContractInput & { was?: ContractInput; byHand?: true };

export interface StaleRowOptions {
  /** Lets a file put a cancelled contract back in force. */
  revive?: boolean;
  /** Lets a file undo a later change. */
  overwrite?: boolean;
}

const comparable = (value: unknown) => (typeof value === 'string' ? looseKey(value) : JSON.stringify(value));

/** The latest change to a field, if the file would bring back a replaced value or override one set by hand. */
function undoneEntry(field: Field, { changed, was }: Change, trail: AuditEntry[]): AuditEntry | undefined {
  const oldValue = ({ details }: AuditEntry) => (details as ChangeDetails).was?.[field];
  const entries = trail.filter((entry) => oldValue(entry) !== undefined);
  const value = comparable(changed[field]);
  const wasReplaced =
    value !== comparable(was[field]) && entries.some((entry) => comparable(oldValue(entry)) === value);
  // A status moves on whoever set it last: a file may cancel what staff made active.
  const isSetByHand = field !== 'status' && entries.at(-1)?.details.byHand;
  return wasReplaced || isSetByHand ? entries.at(-1) : undefined;
}

function staleFields(change: Change, trail: AuditEntry[], { revive }: StaleRowOptions): FieldError[] {
  return (Object.keys(change.changed) as Field[]).flatMap((field): FieldError[] => {
    if (field === 'status' && change.was.status === 'cancelled') {
      const revival = `The contract is cancelled, and this would make it ${change.changed.status} again.`;
      return revive ? [] : [{ field, message: `${revival} If that is meant, give --revive.` }];
    }
    // It comes and goes with the status, which has its own rule.
    if (field === 'cancelDate' && change.changed.status) return [];
    const entry = undoneEntry(field, change, trail);
    if (!entry) return [];
    const undoing = `This would undo a change that ${entry.actor} made on ${entry.at.slice(0, 10)}.`;
    return [{ field, message: `${undoing} If that is meant, give --overwrite.` }];
  });
}

/** Turns each planned change into a refusal if it looks like a row of an old file. */
export async function refuseStaleRows(
  db: Db,
  plans: ContractPlan[],
  options: StaleRowOptions,
): Promise<ContractPlan[]> {
  const numbers = plans.flatMap((plan) => (plan.result === 'changed' ? plan.row.contractNumber : []));
  const entries = options.overwrite ? [] : await auditTrail(db, 'contract', numbers);
  return plans.map((plan) => {
    if (plan.result !== 'changed') return plan;
    const trail = entries.filter(({ target }) => target === plan.row.contractNumber);
    const errors = staleFields(plan, trail, options);
    return errors.length > 0 ? { result: 'refused', errors } : plan;
  });
}
