import { setImmediate } from 'node:timers/promises';

import { makeKey } from '@warranty-garage/domain/manuals/makes';
import type { FactoryTerm } from '@warranty-garage/domain/warranty/factory-terms';

import type { Context } from '../../core/context';
import { defer, type Job } from '../../core/outbox';
import { recordAudit } from '../admin/audit';
import { syncTypicalCoverages } from './prefill';
import { type MakeTerms, termsOfMake } from './terms-table';

/** The rest are left to another job, so that a shutdown needn't wait for them all. */
const ASSETS_PER_JOB = 200;

/** Carries a change of terms to the assets that follow them. Owners' edits stay. */
export const refreshPrefilled: Job<{ makeKey: string; afterId?: string }> = {
  kind: 'refresh_prefilled',
  async run(ctx, changed) {
    const following = ctx.db
      .selectFrom('assets')
      .innerJoin('warrantyChoices', 'warrantyChoices.assetId', 'assets.id')
      .where('typicalTerms', '=', 1);
    const page = await following
      .select(['id', 'make'])
      .where('id', '>', changed.afterId ?? '')
      .orderBy('id')
      .limit(ASSETS_PER_JOB)
      .execute();
    for (const { id, make } of page) {
      // SQLite answers without leaving the event loop, so requests would otherwise wait for the whole make.
      await setImmediate();
      if (makeKey(make) !== changed.makeKey) continue;
      // Read afresh: its owner may have edited or deleted it while the others were refreshed.
      const asset = await following.selectAll('assets').where('id', '=', id).executeTakeFirst();
      if (asset) await ctx.db.transaction().execute((trx) => syncTypicalCoverages(ctx, trx, asset));
    }
    const afterId = page[ASSETS_PER_JOB - 1]?.id;
    if (afterId) await defer(ctx.db, refreshPrefilled, { ...changed, afterId }, ctx.now());
  },
};

/** Null brings back the bundled terms. An empty list turns prefilling off for the make. */
export async function replaceTerms(
  ctx: Context,
  actor: string,
  make: string,
  terms: FactoryTerm[] | null,
): Promise<MakeTerms> {
  const key = { makeKey: makeKey(make) };
  await ctx.db.transaction().execute(async (trx) => {
    if (terms === null) await trx.deleteFrom('factoryTerms').where('makeKey', '=', key.makeKey).execute();
    else {
      const row = { ...key, terms: JSON.stringify(terms) };
      await trx
        .insertInto('factoryTerms')
        .values(row)
        .onConflict((clash) => clash.column('makeKey').doUpdateSet(row))
        .execute();
    }
    const action = terms === null ? 'factory_terms.restored' : 'factory_terms.replaced';
    await recordAudit(trx, ctx.now(), { actor, action, target: make, details: { terms } });
    await defer(trx, refreshPrefilled, key, ctx.now());
  });
  ctx.wakeOutbox();
  return termsOfMake(ctx.db, make);
}
