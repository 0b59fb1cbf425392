import {
  type ClaimRecord,
  type ClaimUpdate,
  claimUpdateErrors,
  type FieldError,
  stepsOfMove,
} from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { Problem } from '../../core/problems';
import type { Db } from '../../models/tables';
import { selectClaims, toClaimRecords } from '../claims/records';
import { updateClaimWithin } from '../claims/updates';
import { fitsCurrency } from './cells/units';
import type { ClaimChange } from './checking/claim-rows';
import type { Outcome, Writer } from './writer';

const BATCH_SIZE = { alone: 50, shared: 3 };

/** What a row says that the claim doesn't yet. A row from before the claim's last move has nothing to add. */
function newsIn(update: ClaimUpdate, claim: ClaimRecord): ClaimUpdate {
  const { status, note, approvedAmount, paidAmount, authorizationNumber } = update;
  if (status !== claim.status && claim.events.some((event) => event.status === status)) return {};
  const isMove = !!status && status !== claim.status;
  // An office's spreadsheet holds 0 where there is no amount yet.
  const isNew = (amount: unknown, stored: number | null, step: string) =>
    amount !== stored && (amount !== 0 || stored !== null || status === step);
  const wasSaid = claim.events.some((event) => event.note === note) && !(isMove && status === 'denied');
  // An export that went through a spreadsheet has lost its leading zeros.
  const knownAs = [claim.authorizationNumber, claim.authorizationNumber?.replace(/^0+/, '')];
  const news = Object.entries({
    status: isMove ? status : undefined,
    note: wasSaid ? undefined : note,
    approvedAmount: isNew(approvedAmount, claim.approvedAmount, 'approved') ? approvedAmount : undefined,
    paidAmount: isNew(paidAmount, claim.paidAmount, 'paid') ? paidAmount : undefined,
    authorizationNumber: knownAs.includes(authorizationNumber) ? undefined : authorizationNumber,
  });
  return Object.fromEntries(news.filter(([, value]) => value !== undefined));
}

function errorsOf(news: ClaimUpdate, claim: ClaimRecord, currencies: string[]): FieldError[] {
  if (news.status && !stepsOfMove(claim.status, news.status)) {
    return [{ field: 'status', message: `The claim is ${claim.status}, so it can’t move to ${news.status}.` }];
  }
  if (!currencies.every((mark) => fitsCurrency(mark, claim.currency))) {
    return [{ field: 'claimNumber', message: `This claim’s amounts are in ${claim.currency}.` }];
  }
  return claimUpdateErrors(claim, news);
}

function refused({ claimNumber, update }: ClaimChange, errors: FieldError[]): Outcome {
  const values: Record<string, unknown> = { claimNumber, ...update };
  return { result: 'refused', errors: errors.map((error) => ({ ...error, value: values[error.field] })) };
}

export function claimWriter(ctx: Context, actor: string): Writer<ClaimChange> {
  async function applyOne(
    trx: Db,
    change: ClaimChange,
    claim: ClaimRecord | undefined,
    dryRun: boolean,
  ): Promise<Outcome> {
    if (!claim) return refused(change, [{ field: 'claimNumber', message: 'No claim has this number.' }]);
    const news = newsIn(change.update, claim);
    if (Object.keys(news).length === 0) return { result: 'unchanged' };
    const errors = errorsOf(news, claim, change.currencies);
    if (errors.length > 0) return refused(change, errors);
    try {
      if (!dryRun)
        await updateClaimWithin(trx, ctx.now(), actor, claim.claimNumber, { ...news, expectedStatus: claim.status });
      return { result: 'changed' };
    } catch (error) {
      // A clerk changed the claim since it was read.
      if (!(error instanceof Problem)) throw error;
      return refused(change, [{ field: 'status', message: error.message }]);
    }
  }

  return {
    batchSize: BATCH_SIZE,
    apply: (changes, dryRun) =>
      ctx.db.transaction().execute(async (trx) => {
        const numbers = changes.map(({ claimNumber }) => claimNumber);
        const claims = await toClaimRecords(trx, await selectClaims(trx).where('claimNumber', 'in', numbers).execute());
        const outcomes: Outcome[] = [];
        for (const change of changes) {
          const claim = claims.find(({ claimNumber }) => claimNumber === change.claimNumber);
          outcomes.push(await applyOne(trx, change, claim, dryRun));
        }
        return outcomes;
      }),
  };
}
