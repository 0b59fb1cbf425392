import { randomUUID } from 'node:crypto';

import type { Db } from '../src/models/tables';
import { lockChoices } from '../src/services/warranty/choices';

/** Copies an asset as cars that follow the typical terms, and have no coverages yet. */
export const copyPrefilled = (db: Db, assetId: string, copies: number) =>
  db.transaction().execute(async (trx) => {
    const asset = await trx.selectFrom('assets').selectAll().where('id', '=', assetId).executeTakeFirstOrThrow();
    for (const id of Array.from({ length: copies }, () => randomUUID())) {
      await trx
        .insertInto('assets')
        .values({ ...asset, id })
        .execute();
      await lockChoices(trx, id, { typicalTerms: 1 });
    }
  });
