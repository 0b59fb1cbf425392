import { contractKey } from '@warranty-garage/domain/schemas';
import { sql } from 'kysely';

import type { Context } from '../../core/context';
import type { Db } from '../../models/tables';
import type { ContractChange } from '../contracts/plan';
import { publishContracts, type PublishOutcome } from '../contracts/publish';
import type { ImportOptions } from './options';
import type { Outcome, Writer } from './writer';

const BATCH_SIZE = { alone: 250, shared: 16 };

/** The lengths of the stored numbers that start with a zero. */
async function paddedLengths(db: Db): Promise<number[]> {
  const rows = await db
    .selectFrom('contracts')
    .select(sql<number>`length("numberKey")`.as('length'))
    .distinct()
    .where('numberKey', '>=', '0')
    .where('numberKey', '<', '1')
    .execute();
  return rows.map(({ length }) => length);
}

/** Maps each new number to a stored one that differs only by the leading zeros which spreadsheets drop. */
async function paddedTwins(db: Db, numbers: string[], lengths: number[]): Promise<Map<string, string>> {
  const paddings = (number: string) => lengths.filter((n) => n > number.length).map((n) => number.padStart(n, '0'));
  const suspects = numbers.filter((number) => /^[1-9]\d*$/.test(number) && paddings(number).length > 0);
  if (suspects.length === 0) return new Map();
  const keys = suspects.flatMap((number) => [number, ...paddings(number)]);
  const rows = await db.selectFrom('contracts').select('numberKey').where('numberKey', 'in', keys).execute();
  const stored = new Set(rows.map(({ numberKey }) => numberKey));
  const twins = [...stored].map((key) => [key.replace(/^0+/, ''), key] as const);
  return new Map(twins.filter(([bare]) => !stored.has(bare)));
}

function lostZeros(contractNumber: string, twin: string): Outcome {
  const message = `This looks like ${twin} without its leading zeros. Export the column as text, or publish it singly.`;
  return { result: 'refused', errors: [{ field: 'contractNumber', value: contractNumber, message }] };
}

function explained(outcome: PublishOutcome, change: ContractChange): Outcome {
  if (outcome.result !== 'refused') return outcome;
  const errors = outcome.errors.map(({ field, message }) => {
    const value = change[field as keyof ContractChange];
    return {
      field,
      value: field.endsWith('Km') && value ? `${value} km` : value,
      message: field === 'status' ? `${message} If that is meant, give --revive.` : message,
    };
  });
  return { result: 'refused', errors };
}

export async function contractWriter(
  ctx: Context,
  actor: string,
  { revive }: ImportOptions,
): Promise<Writer<ContractChange>> {
  const lengths = await paddedLengths(ctx.db);
  return {
    batchSize: BATCH_SIZE,
    async apply(changes, dryRun) {
      const twins = await paddedTwins(
        ctx.db,
        changes.map(({ contractNumber }) => contractKey(contractNumber)),
        lengths,
      );
      const sound = changes.filter(({ contractNumber }) => !twins.has(contractNumber));
      const outcomes = (await publishContracts(ctx, sound, { actor, dryRun, revive })).values();
      return changes.map((change) => {
        const twin = twins.get(change.contractNumber);
        return twin
          ? lostZeros(change.contractNumber, twin)
          : explained(outcomes.next().value as PublishOutcome, change);
      });
    },
  };
}
