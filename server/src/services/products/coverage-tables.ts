import { setImmediate as yieldToRequests } from 'node:timers/promises';

import { type CoverageTable, HOUR_MS, type ProductInput } from '@warranty-garage/domain';
import { resolveProduct, RESOLVER_VERSION } from '@warranty-garage/domain/products/resolve/resolve-product';

import type { Sweep } from '../../core/outbox';
import { Problem } from '../../core/problems';
import { workerPool } from '../../core/workers';

/** Longer wording would hold up other requests, and is resolved in a thread. */
const LONG_WORDING = 8000;

/** A real contract takes under a second. */
const TIME_LIMIT_MS = 20_000;

async function resolve(terms: ProductInput, limitMs = TIME_LIMIT_MS): Promise<CoverageTable> {
  if (JSON.stringify(terms).length < LONG_WORDING) return resolveProduct(terms);
  const pool = workerPool<ProductInput, CoverageTable>('resolve-product');
  const signal = AbortSignal.timeout(limitMs);
  try {
    return await pool.run(terms, { signal });
  } catch (error) {
    if (!signal.aborted) throw error;
    throw new Problem(
      413,
      'wording_too_long',
      'This wording takes too long to read. Split or shorten its longest terms.',
    );
  } finally {
    await pool.destroy();
  }
}

export const withTable = async (terms: ProductInput) => ({ ...terms, table: await resolve(terms) });

export const tableColumns = async (terms: ProductInput, limitMs?: number) => ({
  coverageTable: JSON.stringify(await resolve(terms, limitMs)),
  resolverVersion: RESOLVER_VERSION,
});

/** After an upgrade, resolves each revision that an earlier release published or resolved. */
export const resolveOutdatedProducts: Sweep = {
  name: 'resolve_products',
  everyMs: HOUR_MS,
  async run({ db }) {
    const outdated = db.selectFrom('products').where('resolverVersion', '<', RESOLVER_VERSION);
    for (const { id } of await outdated.select('id').execute()) {
      const row = await outdated.select(['terms', 'edition']).where('id', '=', id).executeTakeFirst();
      if (!row) continue;
      // Wording that is already published can't be refused.
      const columns = await tableColumns(JSON.parse(row.terms) as ProductInput, HOUR_MS);
      await db
        .updateTable('products')
        .set({ ...columns, edition: row.edition + 1 })
        .where('id', '=', id)
        .where('edition', '=', row.edition)
        .execute();
      await yieldToRequests();
    }
  },
};
