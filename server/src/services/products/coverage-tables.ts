import { setImmediate as yieldToRequests } from 'node:timers/promises';

import { type CoverageTable, HOUR_MS, type ProductInput } from '@warranty-garage/domain';
import { resolveProduct, RESOLVER_VERSION } from '@warranty-garage/domain/products/resolve/resolve-product';

import type { Sweep } from '../../core/outbox';
import { workerPool } from '../../core/workers';

/** About twice a real contract. Longer wording is worth starting a thread for. */
const LONG_WORDING = 30_000;

async function resolve(terms: ProductInput): Promise<CoverageTable> {
  if (JSON.stringify(terms).length < LONG_WORDING) return resolveProduct(terms);
  const pool = workerPool<ProductInput, CoverageTable>('resolve-product');
  return pool.run(terms).finally(() => pool.destroy());
}

export const withTable = async (terms: ProductInput) => ({ ...terms, table: await resolve(terms) });

export const tableColumns = async (terms: ProductInput) => ({
  coverageTable: JSON.stringify(await resolve(terms)),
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
      const columns = await tableColumns(JSON.parse(row.terms) as ProductInput);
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
