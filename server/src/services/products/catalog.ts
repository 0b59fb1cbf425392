import { randomUUID } from 'node:crypto';

import type { Product, ProductHeading, ProductInput } from '@warranty-garage/domain';
import { placementErrors } from '@warranty-garage/domain/products/resolve/placements';

import type { Context } from '../../core/context';
import { conflict, found, refuseIfAny } from '../../core/problems';
import type { Db } from '../../models/tables';
import { recordAudit } from '../admin/audit';
import { tableColumns } from './coverage-tables';
import { selectNewest, toProduct } from './revisions';

const newestRow = (db: Db, code: string) => selectNewest(db).selectAll().where('code', '=', code).executeTakeFirst();

export function listProducts({ db }: Context): Promise<ProductHeading[]> {
  return selectNewest(db).select(['code', 'name', 'kind', 'revision', 'publishedAt']).orderBy('code').execute();
}

export async function getProduct({ db }: Context, code: string): Promise<Product> {
  return toProduct(found(await newestRow(db, code), 'product'));
}

const wordingOf = (terms: ProductInput) => JSON.stringify({ ...terms, placements: undefined });

/** Adds a revision if the wording is new; contracts already sold keep theirs. New placements amend the newest. */
export async function publishProduct(ctx: Context, actor: string, code: string, input: ProductInput) {
  refuseIfAny(placementErrors(input));
  const columns = { terms: JSON.stringify(input), ...(await tableColumns(input)) };
  return ctx.db.transaction().execute(async (trx) => {
    const newest = await newestRow(trx, code);
    if (newest?.terms === columns.terms) return { created: false, product: toProduct(newest) };

    const isAmendment = newest && wordingOf(JSON.parse(newest.terms) as ProductInput) === wordingOf(input);
    const { name, kind } = input;
    const heading = { code, revision: (newest?.revision ?? 0) + 1, name, kind, publishedAt: ctx.now().toISOString() };
    const write = isAmendment
      ? trx
          .updateTable('products')
          .set((eb) => ({ ...columns, edition: eb('edition', '+', 1) }))
          .where('id', '=', newest.id)
          .where('terms', '=', newest.terms)
          .returningAll()
      : trx
          .insertInto('products')
          .values({ id: randomUUID(), ...heading, ...columns, edition: 1 })
          .onConflict((taken) => taken.columns(['code', 'revision']).doNothing())
          .returningAll();
    const row = await write.executeTakeFirst();
    if (!row) {
      throw conflict(
        'product_changed_meanwhile',
        'Someone else has just revised this product. Check it and try again.',
      );
    }
    const details = { revision: row.revision };
    await recordAudit(trx, ctx.now(), { actor, action: 'product.published', target: code, details });
    return { created: !newest, product: toProduct(row) };
  });
}
