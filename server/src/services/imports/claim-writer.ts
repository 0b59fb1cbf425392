import type { ClaimRecord, FieldError } from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { Problem } from '../../core/problems';
import type { Db } from '../../models/tables';
import { selectClaims, toClaimRecords } from '../claims/records';
import { updateClaimWithin } from '../claims/updates';
import type { ClaimChange } from './checking/claim-rows';
import { errorsOf, changesIn } from './claim-diff';
import type { Outcome, Writer } from './writer';

const BATCH_SIZE = { alone: 50, shared: 3 };

function refused({ claimNumber, contractNumber, update }: ClaimChange, errors: FieldError[]): Outcome {
  const values: Record<string, unknown> = { claimNumber, contractNumber, ...update };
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
    const changes = changesIn(change.update, claim);
    if (Object.keys(changes).length === 0) return { result: 'unchanged' };
    const errors = errorsOf(changes, claim, change);
    if (errors.length > 0) return refused(change, errors);
    try {
      if (!dryRun)
        await updateClaimWithin(trx, ctx.now(), actor, claim.claimNumber, { ...changes, expectedStatus: claim.status });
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
