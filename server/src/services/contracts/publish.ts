import type { FieldError } from '@warranty-garage/domain';
import { contractKey } from '@warranty-garage/domain/schemas';

import type { Context } from '../../core/context';
import { conflict, Problem } from '../../core/problems';
import type { ContractRow } from '../../models/contracts';
import type { Db } from '../../models/tables';
import { recordAudit } from '../admin/audit';
import { newestProducts } from '../products/revisions';
import { type ContractChange, type ContractPlan, planContract } from './plan';
import { refuseStaleRows, type StaleRowOptions } from './stale-rows';

const ATTEMPTS = 5;
const RACED = 'contract_changed_meanwhile';

export interface PublishOptions extends StaleRowOptions {
  /** The admin key's name, for the audit trail. */
  actor: string;
  /** Reports what would happen, and writes nothing. */
  dryRun?: boolean;
  /** Staff named this one contract. Unlike a file's row, the change may undo any earlier one. */
  byHand?: true;
}

export type PublishOutcome =
  { result: 'created' | 'changed' | 'unchanged'; linkSuspended: boolean } | { result: 'refused'; errors: FieldError[] };

type Write = Extract<ContractPlan, { row: ContractRow }>;

const PUBLISHED_COLUMNS = [
  'lastName',
  'coBuyerLastName',
  'nameKeys',
  'heldSince',
  'vin',
  'productName',
  'productCode',
  'productId',
  'addOns',
  'status',
  'cancelDate',
  'startDate',
  'endDate',
  'startOdometerKm',
  'maxOdometerKm',
  'deductibleMinor',
  'currency',
  'benefits',
  'sellingDealer',
  'retailPriceMinor',
  'lienholder',
  'version',
  'updatedAt',
  'changeSeq',
] as const;

async function planBatch(db: Db, changes: ContractChange[], now: string, fromFile: boolean): Promise<ContractPlan[]> {
  const keys = changes.map(({ contractNumber }) => contractKey(contractNumber));
  const rows = await db.selectFrom('contracts').selectAll().where('numberKey', 'in', keys).execute();
  const stored = new Map(rows.map((row) => [row.numberKey, row]));
  const codes = changes.flatMap(({ productCode, addOnCodes = [] }) => addOnCodes.concat(productCode ?? []));
  const products = await newestProducts(db, [...new Set(codes)]);
  return changes.map((change) =>
    planContract(change, { stored: stored.get(contractKey(change.contractNumber)), products, now, fromFile }),
  );
}

async function writeRows(trx: Db, rows: ContractRow[]): Promise<void> {
  // One order for every writer, so that two batches can't deadlock on PostgreSQL.
  const ordered = rows.toSorted((a, b) => (a.numberKey < b.numberKey ? -1 : 1));
  const written = await trx
    .insertInto('contracts')
    .values(ordered)
    .onConflict((taken) =>
      taken
        .column('numberKey')
        .doUpdateSet((eb) => Object.fromEntries(PUBLISHED_COLUMNS.map((name) => [name, eb.ref(`excluded.${name}`)])))
        .where((eb) => eb('contracts.version', '=', eb('excluded.version', '-', 1))),
    )
    .executeTakeFirst();
  if (written.numInsertedOrUpdatedRows !== BigInt(rows.length)) {
    throw conflict(RACED, 'Someone else is changing the same contract. Try again.');
  }
}

/** A new name suspends a link, as does a VIN that isn't the linked asset's own. Returns the ids of those contracts. */
async function suspendLinks(db: Db, writes: Write[], now: string, dryRun: boolean): Promise<Set<string>> {
  const suspects = new Map(
    writes.filter(({ renamed, was }) => renamed || 'vin' in was).map((write) => [write.row.id, write]),
  );
  if (suspects.size === 0) return new Set();
  const links = await db
    .selectFrom('contractLinks')
    .innerJoin('assets', 'assets.id', 'contractLinks.assetId')
    .select(['contractId', 'vin', 'hullNumber'])
    .where('contractId', 'in', [...suspects.keys()])
    .execute();
  const ids = links.flatMap(({ contractId, vin, hullNumber }) => {
    const { renamed, row } = suspects.get(contractId) as Write;
    return !renamed && row.vin !== null && [vin, hullNumber].includes(row.vin) ? [] : contractId;
  });
  if (!dryRun && ids.length > 0) {
    const active = db.updateTable('contractLinks').where('contractId', 'in', ids).where('suspendedAt', 'is', null);
    await active.set({ suspendedAt: now }).execute();
  }
  return new Set(ids);
}

/** `publishContracts`, inside the caller's transaction. */
export async function publishWithin(
  trx: Db,
  at: Date,
  changes: ContractChange[],
  { actor, dryRun = false, byHand, ...staleRowOptions }: PublishOptions,
): Promise<PublishOutcome[]> {
  const now = at.toISOString();
  const planned = await planBatch(trx, changes, now, !byHand);
  const plans = byHand ? planned : await refuseStaleRows(trx, planned, staleRowOptions);
  const writes = plans.filter((plan) => 'row' in plan);
  if (!dryRun && writes.length > 0) {
    await writeRows(
      trx,
      writes.map(({ row }) => row),
    );
  }
  const suspended = await suspendLinks(trx, writes, now, dryRun);
  if (!dryRun) {
    const events = writes.map(({ result, row, changed, was }) => ({
      actor,
      action: `contract.${result}`,
      target: row.contractNumber,
      details:
        result === 'created' ? {} : { ...changed, was, byHand, ...(suspended.has(row.id) && { linkSuspended: true }) },
    }));
    await recordAudit(trx, at, ...events);
  }
  return plans.map((plan) =>
    plan.result === 'refused'
      ? plan
      : { result: plan.result, linkSuspended: 'row' in plan && suspended.has(plan.row.id) },
  );
}

/**
 * Creates or changes contracts with distinct numbers, in one transaction.
 * Give it at most 500, which keeps within both databases' limits on bound values.
 * The outcomes are in the order of the changes. A refused change is left out, and the others are written.
 */
export async function publishContracts(
  ctx: Context,
  changes: ContractChange[],
  options: PublishOptions,
): Promise<PublishOutcome[]> {
  if (changes.length === 0) return [];
  for (let attempt = 1; ; attempt++) {
    try {
      return await ctx.db.transaction().execute((trx) => publishWithin(trx, ctx.now(), changes, options));
    } catch (error) {
      if (attempt === ATTEMPTS || !(error instanceof Problem && error.code === RACED)) throw error;
    }
  }
}
