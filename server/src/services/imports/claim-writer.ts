import type { ClaimUpdate, FieldError } from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { Problem } from '../../core/problems';
import type { Db } from '../../models/tables';
import { type AuditEntry, auditTrail } from '../admin/audit';
import { type DeskClaim, deskClaims, selectDeskClaims } from '../claims-desk/search';
import { claimNumberOf } from '../claims/external-numbers';
import { claimKey } from '../claims/records';
import { updateClaimWithin } from '../claims/updates';
import type { ClaimChange } from './checking/claim-rows';
import { changesIn, errorsOf, isSameContract, undoneFields } from './claim-diff';
import type { ImportOptions } from './options';
import type { Outcome, Writer } from './writer';

const BATCH_SIZE = { alone: 50, shared: 3 };

function refused({ claimNumber, contractNumber, update }: ClaimChange, ...errors: FieldError[]): Outcome {
  const values: Record<string, unknown> = { claimNumber, contractNumber, ...update };
  return { result: 'refused', errors: errors.map((error) => ({ ...error, value: values[error.field] })) };
}

const numbersOf = ({ claimNumber, externalNumber }: DeskClaim) => [
  claimNumber,
  externalNumber && claimKey(externalNumber),
];

export function claimWriter(ctx: Context, actor: string, { overwrite }: ImportOptions): Writer<ClaimChange> {
  /** For each external number, the `claimNumber` of the first row that used it. */
  const firstUses = new Map<string, string>();

  /** Two rows may name one claim by its two numbers, or give one external number to two claims. */
  async function numberError(trx: Db, row: ClaimChange, claim: DeskClaim, changes: ClaimUpdate) {
    const external = changes.externalNumber ?? claim.externalNumber;
    if (!external) return undefined;
    const holder = changes.externalNumber && (await claimNumberOf(trx, external));
    if (holder && holder !== claim.claimNumber) {
      return { field: 'externalNumber', message: `${holder} already has this number.` };
    }
    const first = firstUses.get(claimKey(external)) ?? row.claimNumber;
    firstUses.set(claimKey(external), first);
    if (first === row.claimNumber) return undefined;
    return { field: 'claimNumber', message: `The row for ${first} is about ${external} too. Keep one of the two.` };
  }

  async function applyOne(
    trx: Db,
    row: ClaimChange,
    claim: DeskClaim,
    trail: AuditEntry[],
    dryRun: boolean,
  ): Promise<Outcome> {
    if (row.contractNumber && !isSameContract(claim.contractNumber, row.contractNumber)) {
      return refused(row, { field: 'contractNumber', message: `This claim is on contract ${claim.contractNumber}.` });
    }
    const changes = changesIn(row.update, claim);
    const clash = await numberError(trx, row, claim, changes);
    if (clash) return refused(row, clash);
    if (Object.keys(changes).length === 0) return { result: 'unchanged' };
    const errors = [...errorsOf(changes, claim, row), ...(overwrite ? [] : undoneFields(changes, claim, row, trail))];
    if (errors.length > 0) return refused(row, ...errors);
    try {
      if (!dryRun)
        await updateClaimWithin(trx, ctx.now(), actor, claim.claimNumber, { ...changes, expectedStatus: claim.status });
      return { result: 'changed' };
    } catch (error) {
      // A clerk changed the claim since it was read.
      if (!(error instanceof Problem)) throw error;
      return refused(row, { field: 'status', message: error.message });
    }
  }

  return {
    batchSize: BATCH_SIZE,
    apply: (rows, dryRun) =>
      ctx.db.transaction().execute(async (trx) => {
        const named = rows.map(({ claimNumber }) => claimNumber);
        const query = selectDeskClaims(trx).where((eb) =>
          eb('claimNumber', 'in', named).or('externalKey', 'in', named),
        );
        const claims = await deskClaims({ db: trx, now: ctx.now }, query);
        const ourNumbers = claims.map(({ claimNumber }) => claimNumber);
        const trail = await auditTrail(trx, 'claim', ourNumbers);
        const outcomes: Outcome[] = [];
        for (const row of rows) {
          const claim = claims.find((each) => numbersOf(each).includes(row.claimNumber));
          if (claim) outcomes.push(await applyOne(trx, row, claim, trail, dryRun));
          else outcomes.push(refused(row, { field: 'claimNumber', message: 'No claim has this number.' }));
        }
        return outcomes;
      }),
  };
}
