import { sql } from 'kysely';
import * as z from 'zod';

import type { Context } from '../../core/context';
import { isSqlite } from '../../core/database';
import type { Db } from '../../models/tables';
import { pageLimitSchema } from './paging';

// A timestamp or sequence taken by a writer can commit after a later one, and a cursor would pass it. So writers only
// set `changeSeq` to null, and readers number the committed changes, one reader at a time.

type FeedTable = 'contracts' | 'claims';

export const feedQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d{1,15}_[\w.-]{1,64}$/, 'Give the `cursor` of the last item that you handled.')
    .optional()
    .describe('The `cursor` of the last item that you handled. Without it, the list starts with every record.'),
  limit: pageLimitSchema,
});

export const cursorShape = { cursor: z.string().describe('Pass it as `since` to get what changed after this item.') };

export type FeedQuery = z.infer<typeof feedQuerySchema>;

async function numberChanges(trx: Db, table: FeedTable, now: number, limit: number): Promise<void> {
  const pending = trx.selectFrom(table).select('id').where('changeSeq', 'is', null).orderBy('changeSeq').orderBy('id');
  if (!(await pending.limit(1).executeTakeFirst())) return;
  // The counter keeps up with the clock, so it passes every earlier cursor even after a restore.
  const { last } = await trx
    .updateTable('changeCounter')
    .set({ last: sql`case when "last" < ${now} then ${now} else "last" + 1 end` })
    .returning('last')
    .executeTakeFirstOrThrow();
  const unlocked = isSqlite(trx) ? pending : pending.forNoKeyUpdate().skipLocked();
  await trx.updateTable(table).set({ changeSeq: last }).where('id', 'in', unlocked.limit(limit)).execute();
}

/** The records that changed after a cursor, as they are now. `load` fetches them by id, in any order. */
export function changedSince<Item extends { id: string }>(
  ctx: Context,
  table: FeedTable,
  { since = '0_', limit }: FeedQuery,
  load: (trx: Db, ids: string[]) => Promise<Item[]>,
): Promise<(Item & { cursor: string })[]> {
  const [seq, lastId = ''] = since.split('_');
  return ctx.db.transaction().execute(async (trx) => {
    await numberChanges(trx, table, ctx.now().getTime(), limit);
    const page = await trx
      .selectFrom(table)
      .select(['id', 'changeSeq'])
      .where(sql<boolean>`("changeSeq", id) > (${Number(seq)}, ${lastId})`)
      .where('changeSeq', 'is not', null)
      .orderBy('changeSeq')
      .orderBy('id')
      .limit(limit)
      .execute();
    if (page.length === 0) return [];
    const ids = page.map(({ id }) => id);
    const items = new Map((await load(trx, ids)).map((item) => [item.id, item]));
    return page.map(({ id, changeSeq }) => ({ ...(items.get(id) as Item), cursor: `${changeSeq}_${id}` }));
  });
}
