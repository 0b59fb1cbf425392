import { type ClaimUpdate, contractBenefits, type FieldError, type LedgerEntry } from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { found, Problem } from '../../core/problems';
import type { Db } from '../../models/tables';
import { type AuditEntry, auditTrail } from '../admin/audit';
import { type DeskClaim, deskClaims, selectDeskClaims } from '../claims-desk/search';
import { formatBenefitUse } from '../claims/benefit-text';
import { claimNumberOf } from '../claims/external-numbers';
import { type ContractLedger, lockLedgers, readLedgers } from '../claims/ledger';
import { claimKey } from '../claims/records';
import { OVER_LIMIT, planUpdate } from '../claims/update-plan';
import { updateClaimWithin } from '../claims/updates';
import type { ClaimRowChange } from './checking/claim-rows';
import { changesIn, errorsOf, isSameContract, undoneFields } from './claim-diff';
import type { ImportOptions } from './options';
import type { Outcome, Writer } from './writer';

const BATCH_SIZE = { alone: 50, shared: 3 };

function refused({ claimNumber, contractNumber, update }: ClaimRowChange, ...errors: FieldError[]): Outcome {
  const values: Record<string, unknown> = { claimNumber, contractNumber, ...update };
  values.benefits = update.benefits?.map(formatBenefitUse).join('; ');
  return { result: 'refused', errors: errors.map((error) => ({ ...error, value: values[error.field] })) };
}

/** A row that would change its claim. */
interface PendingRow {
  row: ClaimRowChange;
  claim: DeskClaim;
  changes: ClaimUpdate;
}

function rowErrors({ code, message, extras: { errors } }: Problem): FieldError[] {
  if (code === OVER_LIMIT) return [{ field: 'claimNumber', message }];
  return (
    errors?.map((error) => ({ ...error, field: error.field.replace(/\..*/, '') })) ?? [{ field: 'status', message }]
  );
}

const withEntries = (entries: LedgerEntry[], changed: LedgerEntry[]): LedgerEntry[] => [
  ...new Map([...entries, ...changed].map((entry) => [entry.claimId, entry])).values(),
];

const numbersOf = ({ claimNumber, externalNumber }: DeskClaim) => [
  claimNumber,
  externalNumber && claimKey(externalNumber),
];

export function claimWriter(
  ctx: Context,
  actor: string,
  { overwrite, overLimit }: ImportOptions,
): Writer<ClaimRowChange> {
  /** For each external number, the `claimNumber` of the first row that used it. */
  const firstUses = new Map<string, string>();

  /** By contract id, what the rows so far would add to a capped ledger. The comparing pass writes nothing. */
  const unwritten = new Map<string, LedgerEntry[]>();

  /** Two rows may name one claim by its two numbers, or give one external number to two claims. */
  async function numberError(trx: Db, row: ClaimRowChange, claim: DeskClaim, changes: ClaimUpdate) {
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

  async function compare(
    trx: Db,
    row: ClaimRowChange,
    claim: DeskClaim | undefined,
    trail: AuditEntry[],
  ): Promise<Outcome | PendingRow> {
    if (!claim) return refused(row, { field: 'claimNumber', message: 'No claim has this number.' });
    if (row.contractNumber && !isSameContract(claim.contractNumber, row.contractNumber)) {
      return refused(row, { field: 'contractNumber', message: `This claim is on contract ${claim.contractNumber}.` });
    }
    const changes = changesIn(row.update, claim);
    const clash = await numberError(trx, row, claim, changes);
    if (clash) return refused(row, clash);
    if (Object.keys(changes).length === 0) return { result: 'unchanged' };
    const errors = [...errorsOf(changes, claim, row), ...(overwrite ? [] : undoneFields(changes, claim, row, trail))];
    return errors.length > 0 ? refused(row, ...errors) : { row, claim, changes };
  }

  async function apply(
    trx: Db,
    { row, claim, changes }: PendingRow,
    ledger: ContractLedger,
    dryRun: boolean,
  ): Promise<Outcome> {
    const update = { ...changes, expectedStatus: claim.status, overLimit: overLimit || undefined };
    const now = ctx.now();
    const earlier = dryRun ? (unwritten.get(claim.contractId) ?? []) : [];
    ledger.entries = withEntries(ledger.entries, earlier);
    try {
      const { entry } = dryRun
        ? planUpdate(claim, update, ledger, now)
        : await updateClaimWithin(trx, { now, actor, ledger }, claim.claimNumber, update);
      if (entry) ledger.entries = withEntries(ledger.entries, [entry]);
      const isCapped = contractBenefits(ledger.terms).some(({ caps }) => caps.length > 0);
      if (entry && dryRun && isCapped) unwritten.set(claim.contractId, [...earlier, entry]);
      return { result: 'changed' };
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      return refused(row, ...rowErrors(error));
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
        const compared: (Outcome | PendingRow)[] = [];
        for (const row of rows) {
          const claim = claims.find((each) => numbersOf(each).includes(row.claimNumber));
          compared.push(await compare(trx, row, claim, trail));
        }

        const contractIds = compared.flatMap((each) => ('claim' in each ? each.claim.contractId : []));
        const ledgers = await (dryRun ? readLedgers : lockLedgers)(trx, contractIds);
        const outcomes: Outcome[] = [];
        for (const each of compared) {
          const isPending = 'claim' in each;
          outcomes.push(
            isPending ? await apply(trx, each, found(ledgers.get(each.claim.contractId), 'contract'), dryRun) : each,
          );
        }
        return outcomes;
      }),
  };
}
