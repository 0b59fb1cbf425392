import { setImmediate as yieldToRequests } from 'node:timers/promises';

import { HOUR_MS, type ProductInput } from '@warranty-garage/domain';
import { resolveProduct, RESOLVER_VERSION } from '@warranty-garage/domain/products/resolve/resolve-product';

import type { Sweep } from '../../core/outbox';

export const tableColumns = (terms: ProductInput) => ({
  coverageTable: JSON.stringify(resolveProduct(terms)),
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
      await db
        .updateTable('products')
        .set({ ...tableColumns(JSON.parse(row.terms) as ProductInput), edition: row.edition + 1 })
        .where('id', '=', id)
        .where('edition', '=', row.edition)
        .execute();
      await yieldToRequests();
    }
  },
};
