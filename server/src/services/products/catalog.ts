import { randomUUID } from 'node:crypto';

import type { ProductHeading, ProductInput } from '@warranty-garage/domain';
import { placementErrors } from '@warranty-garage/domain/products/resolve/placements';
import { contactDetails, contradictedCover } from '@warranty-garage/domain/products/tiers';

import type { Context } from '../../core/context';
import { conflict, found, refuseIfAny } from '../../core/problems';
import type { ProductRow } from '../../models/contracts';
import type { Db } from '../../models/tables';
import { recordAudit } from '../admin/audit';
import { type Amendment, contactAmendments } from './contact-details';
import { tableColumns, withTable } from './coverage-tables';
import { newestRow, selectNewest, toProduct } from './revisions';
import { termsToPublish } from './tiers';

export function listProducts({ db }: Context): Promise<ProductHeading[]> {
  const columns = ['code', 'name', 'kind', 'revision', 'basedOn', 'publishedAt'] as const;
  return selectNewest(db).select(columns).orderBy('code').execute();
}

export const getProduct = async ({ db }: Context, code: string) =>
  toProduct(found(await newestRow(db, code), 'product'));

/** The newest terms as they were published: a tier's without its base's. */
export async function getProductFile({ db }: Context, code: string): Promise<ProductInput> {
  const { ownTerms, terms } = found(await newestRow(db, code), 'product');
  return JSON.parse(ownTerms ?? terms) as ProductInput;
}

const NOT_WORDING = { placements: undefined, phones: undefined, bookingUrl: undefined, claimSteps: undefined };

const wordingOf = (terms: string) => JSON.stringify({ ...(JSON.parse(terms) as ProductInput), ...NOT_WORDING });

const changedMeanwhile = () =>
  conflict('product_changed_meanwhile', 'Someone else has just revised this product. Check it and try again.');

const amend = (trx: Db, { id, edition, ...columns }: Amendment) =>
  trx
    .updateTable('products')
    .set({ ...columns, edition: edition + 1 })
    .where('id', '=', id)
    .where('edition', '=', edition)
    .returningAll()
    .executeTakeFirstOrThrow(changedMeanwhile);

const addRevision = (trx: Db, row: Omit<ProductRow, 'id' | 'edition'>) =>
  trx
    .insertInto('products')
    .values({ ...row, id: randomUUID(), edition: 1 })
    .onConflict((taken) => taken.columns(['code', 'revision']).doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(changedMeanwhile);

/**
 * Adds a revision if the wording is new; contracts already sold keep theirs.
 * New placements amend the newest revision, and new contact details amend every one.
 */
export async function publishProduct(ctx: Context, actor: string, code: string, input: ProductInput) {
  const { name, kind, basedOn = null } = input;
  const { own, terms } = await termsToPublish(ctx.db, code, input);
  refuseIfAny(placementErrors({ ...terms, placements: own.placements }));
  if (basedOn) refuseIfAny(contradictedCover(await withTable(own), await withTable(terms)));
  const ownTerms = basedOn && JSON.stringify(own);
  const columns = { terms: JSON.stringify(terms), basedOn, ownTerms, ...(await tableColumns(terms)) };
  const amendments = await contactAmendments(ctx.db, code, contactDetails(terms));

  return ctx.db.transaction().execute(async (trx) => {
    const newest = await newestRow(trx, code);
    const isUnchanged = newest?.terms === columns.terms && newest.ownTerms === ownTerms && amendments.length === 0;
    if (isUnchanged) return { created: false, product: toProduct(newest) };

    const heading = { code, revision: (newest?.revision ?? 0) + 1, name, kind, publishedAt: ctx.now().toISOString() };
    const row =
      newest && wordingOf(newest.terms) === wordingOf(columns.terms)
        ? await amend(trx, { id: newest.id, edition: newest.edition, ...columns })
        : await addRevision(trx, { ...heading, ...columns });
    for (const amendment of amendments.filter(({ id }) => id !== row.id)) await amend(trx, amendment);
    const details = { revision: row.revision };
    await recordAudit(trx, ctx.now(), { actor, action: 'product.published', target: code, details });
    return { created: !newest, product: toProduct(row) };
  });
}
