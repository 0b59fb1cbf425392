import { randomUUID } from 'node:crypto';

import type { Product, ProductHeading, ProductInput } from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { conflict, found } from '../../core/problems';
import type { Db } from '../../models/tables';
import { recordAudit } from '../admin/audit';
import { selectNewest, toProduct } from './revisions';

const newestRow = (db: Db, code: string) => selectNewest(db).selectAll().where('code', '=', code).executeTakeFirst();

export function listProducts({ db }: Context): Promise<ProductHeading[]> {
  return selectNewest(db).select(['code', 'name', 'kind', 'revision', 'publishedAt']).orderBy('code').execute();
}

export async function getProduct({ db }: Context, code: string): Promise<Product> {
  return toProduct(found(await newestRow(db, code), 'product'));
}

/** Adds a revision, unless the terms are the newest one's. Contracts already sold keep theirs. */
export function publishProduct(ctx: Context, actor: string, code: string, input: ProductInput) {
  return ctx.db.transaction().execute(async (trx) => {
    const newest = await newestRow(trx, code);
    const terms = JSON.stringify(input);
    if (newest?.terms === terms) return { created: false, product: toProduct(newest) };

    const revision = (newest?.revision ?? 0) + 1;
    const { name, kind } = input;
    const row = { id: randomUUID(), code, revision, name, kind, terms, publishedAt: ctx.now().toISOString() };
    const added = await trx
      .insertInto('products')
      .values(row)
      .onConflict((taken) => taken.columns(['code', 'revision']).doNothing())
      .executeTakeFirst();
    if (!added.numInsertedOrUpdatedRows) {
      throw conflict(
        'product_changed_meanwhile',
        'Someone else has just revised this product. Check it and try again.',
      );
    }
    await recordAudit(trx, ctx.now(), { actor, action: 'product.published', target: code, details: { revision } });
    return { created: !newest, product: toProduct(row) };
  });
}
