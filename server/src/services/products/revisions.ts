import type { Product, ProductInput } from '@warranty-garage/domain';

import type { ProductRow } from '../../models/contracts';
import type { Db } from '../../models/tables';

export const toProduct = ({ id, code, revision, terms }: ProductRow): Product => ({
  id,
  code,
  revision,
  ...(JSON.parse(terms) as ProductInput),
});

/** The newest revision of every product. */
export function selectNewest(db: Db) {
  return db.selectFrom('products').where('revision', '=', (eb) =>
    eb
      .selectFrom('products as any')
      .select(({ fn }) => fn.max('any.revision').as('newest'))
      .whereRef('any.code', '=', 'products.code'),
  );
}

export async function newestProducts(db: Db, codes: string[]): Promise<Map<string, Pick<ProductRow, 'id' | 'name'>>> {
  if (codes.length === 0) return new Map();
  const rows = await selectNewest(db).select(['id', 'code', 'name']).where('code', 'in', codes).execute();
  return new Map(rows.map((row) => [row.code, row]));
}

export async function productsById(db: Db, ids: (string | null)[]): Promise<Map<string, Product>> {
  const wanted = [...new Set(ids)].filter((id) => id !== null);
  if (wanted.length === 0) return new Map();
  const rows = await db.selectFrom('products').selectAll().where('id', 'in', wanted).execute();
  return new Map(rows.map((row) => [row.id, toProduct(row)]));
}
