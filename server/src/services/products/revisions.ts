import type { CoverageTable, Product, ProductInput } from '@warranty-garage/domain';
import { resolveProduct } from '@warranty-garage/domain/products/resolve/resolve-product';

import type { ProductRow } from '../../models/contracts';
import type { Db } from '../../models/tables';

export function toProduct({ id, code, revision, edition, terms, coverageTable }: ProductRow): Product {
  const input = JSON.parse(terms) as ProductInput;
  // A revision from 0.1.0 has no stored table until the first sweep after the upgrade reaches it.
  const table = coverageTable === null ? resolveProduct(input) : (JSON.parse(coverageTable) as CoverageTable);
  return { id, code, revision, edition, ...input, table };
}

/** The newest revision of every product. */
export function selectNewest(db: Db) {
  return db.selectFrom('products').where('revision', '=', (eb) =>
    eb
      .selectFrom('products as any')
      .select(({ fn }) => fn.max('any.revision').as('newest'))
      .whereRef('any.code', '=', 'products.code'),
  );
}

export const newestRow = (db: Db, code: string) =>
  selectNewest(db).selectAll().where('code', '=', code).executeTakeFirst();

export async function newestProducts(db: Db, codes: string[]): Promise<Map<string, Pick<ProductRow, 'id' | 'name'>>> {
  if (codes.length === 0) return new Map();
  const rows = await selectNewest(db).select(['id', 'code', 'name']).where('code', 'in', codes).execute();
  return new Map(rows.map((row) => [row.code, row]));
}

function selectByIds(db: Db, ids: (string | null)[]) {
  const wanted = [...new Set(ids)].filter((id) => id !== null);
  return wanted.length === 0 ? null : db.selectFrom('products').where('id', 'in', wanted);
}

export async function productsById(db: Db, ids: (string | null)[]): Promise<Map<string, Product>> {
  const rows = await selectByIds(db, ids)?.selectAll().execute();
  return new Map(rows?.map((row) => [row.id, toProduct(row)]));
}

export async function editionsById(db: Db, ids: (string | null)[]) {
  const rows = await selectByIds(db, ids)?.select(['id', 'edition']).execute();
  return new Map(rows?.map((row) => [row.id, row]));
}
