import { setImmediate as yieldToRequests } from 'node:timers/promises';

import { contractKey, contractNumberSchema } from '@warranty-garage/domain/schemas';
import { sql } from 'kysely';
import * as z from 'zod';

import type { Context } from '../../core/context';
import { found, invalid, refuseIfAny } from '../../core/problems';
import type { ProductRow } from '../../models/contracts';
import type { Db } from '../../models/tables';
import { recordAudit } from '../admin/audit';
import { addOnsOf } from './add-ons';
import { lockContracts } from './records';

const BATCH_SIZE = 250;
const MAX_NAMED = 1000;

export const revisionMoveSchema = z
  .object({
    contractNumbers: z.array(contractNumberSchema).max(MAX_NAMED).default([]),
    all: z.boolean().default(false).describe('Every contract with this product or add-on, but for cancelled ones.'),
    fromRevision: z.int().min(1).optional().describe('Only the contracts that have this revision.'),
    dryRun: z.boolean().default(false),
  })
  .refine(({ contractNumbers, all }) => all !== contractNumbers.length > 0, 'Either name the contracts or give `all`.');

export const revisionMoveResultSchema = z.object({ revision: z.int(), moved: z.int(), dryRun: z.boolean() });

export type RevisionMove = z.infer<typeof revisionMoveSchema>;
export type RevisionMoveResult = z.infer<typeof revisionMoveResultSchema>;

type Revision = Pick<ProductRow, 'id' | 'code' | 'revision' | 'name'>;

const hasRevision = ({ id }: Revision) => sql<boolean>`("productId" = ${id} or "addOns" like ${`%"${id}"%`})`;

async function refuseOtherContracts(db: Db, code: string, numbers: string[]): Promise<void> {
  const rows = await db
    .selectFrom('contracts')
    .selectAll()
    .where('numberKey', 'in', numbers.map(contractKey))
    .execute();
  const sold = new Set(rows.flatMap((row) => (row.productCode === code || addOnsOf(row)[code] ? row.numberKey : [])));
  refuseIfAny(
    numbers
      .filter((number) => !sold.has(contractKey(number)))
      .map((number) => ({ field: 'contractNumbers', message: `No contract ${number} has the product ${code}.` })),
  );
}

function moveBatch(ctx: Context, actor: string, ids: string[], from: Revision, to: Revision): Promise<number> {
  const label = ({ code, revision }: Revision) => ({ terms: `${code} revision ${revision}` });
  return ctx.db.transaction().execute(async (trx) => {
    await lockContracts(trx, ids);
    const moved = await trx
      .updateTable('contracts')
      .set({
        // A name that staff gave the contract itself stays.
        productName: sql`case when "productId" = ${from.id} and "productName" = ${from.name}
          then ${to.name} else "productName" end`,
        productId: sql`replace("productId", ${from.id}, ${to.id})`,
        addOns: sql`replace("addOns", ${from.id}, ${to.id})`,
        version: sql`version + 1`,
        updatedAt: ctx.now().toISOString(),
        changeSeq: null,
      })
      .where('id', 'in', ids)
      .where(hasRevision(from))
      .returning('contractNumber')
      .execute();
    const event = { actor, action: 'contract.revised', details: { ...label(to), was: label(from) } };
    await recordAudit(trx, ctx.now(), ...moved.map(({ contractNumber }) => ({ ...event, target: contractNumber })));
    return moved.length;
  });
}

/** Gives contracts a product's newest terms. It works in batches, so running it again finishes an interrupted move. */
export async function moveToNewestRevision(
  ctx: Context,
  actor: string,
  code: string,
  { contractNumbers, all, fromRevision, dryRun }: RevisionMove,
): Promise<RevisionMoveResult> {
  const revisions = ctx.db.selectFrom('products').select(['id', 'code', 'revision', 'name']).where('code', '=', code);
  const [first, ...earlier] = await revisions.orderBy('revision', 'desc').execute();
  const newest = found(first, 'product');
  if (fromRevision && fromRevision >= newest.revision) {
    throw invalid([{ field: 'fromRevision', message: `Give a revision before the newest, ${newest.revision}.` }]);
  }
  if (!all) await refuseOtherContracts(ctx.db, code, contractNumbers);

  const contracts = ctx.db
    .selectFrom('contracts')
    .select('id')
    .where((eb) => (all ? eb('status', '!=', 'cancelled') : eb('numberKey', 'in', contractNumbers.map(contractKey))));
  let moved = 0;
  for (const from of earlier.filter(({ revision }) => revision === (fromRevision ?? revision))) {
    const ids = (await contracts.where(hasRevision(from)).execute()).map(({ id }) => id);
    for (let at = 0; at < ids.length; at += BATCH_SIZE) {
      const batch = ids.slice(at, at + BATCH_SIZE);
      moved += dryRun ? batch.length : await moveBatch(ctx, actor, batch, from, newest);
      await yieldToRequests();
    }
  }
  return { revision: newest.revision, moved, dryRun };
}
