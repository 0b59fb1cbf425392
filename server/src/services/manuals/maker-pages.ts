import type { MakerPage } from '@warranty-garage/domain/manuals/catalog';
import { makeKey } from '@warranty-garage/domain/manuals/makes';

import type { Context } from '../../core/context';
import type { Db } from '../../models/tables';
import { recordAudit } from '../admin/audit';
import urlByMake from './maker-pages.json' with { type: 'json' };

const BUNDLED = new Map(
  Object.entries(urlByMake).map(([make, url]): [string, MakerPage] => [
    makeKey(make),
    { make, url, source: 'bundled' },
  ]),
);

/** The bundled pages with the operator's corrections on top, by make key. */
async function pagesInUse(db: Db): Promise<Map<string, MakerPage>> {
  const pages = new Map(BUNDLED);
  for (const { makeKey: key, make, url } of await db.selectFrom('makerPages').selectAll().execute()) {
    pages.set(key, { make, url, source: 'operator' });
  }
  return pages;
}

export const listMakerPages = async (db: Db): Promise<MakerPage[]> =>
  [...(await pagesInUse(db)).values()].sort((one, other) => one.make.localeCompare(other.make, 'en'));

export async function makerPageOf(db: Db, make: string): Promise<{ make: string; url: string } | null> {
  const page = (await pagesInUse(db)).get(makeKey(make));
  return page?.url ? { make: page.make, url: page.url } : null;
}

/** A null `url` hides the make's page. */
export async function setMakerPage(ctx: Context, actor: string, typedMake: string, url: string | null) {
  const key = makeKey(typedMake);
  const make = BUNDLED.get(key)?.make ?? typedMake;
  await ctx.db.transaction().execute(async (trx) => {
    await trx
      .insertInto('makerPages')
      .values({ makeKey: key, make, url })
      .onConflict((clash) => clash.column('makeKey').doUpdateSet({ make, url }))
      .execute();
    await recordAudit(trx, ctx.now(), { actor, action: 'maker_page.set', target: make, details: { url } });
  });
  return { make, url, source: 'operator' as const };
}

export async function restoreMakerPage(ctx: Context, actor: string, make: string): Promise<void> {
  await ctx.db.transaction().execute(async (trx) => {
    await trx.deleteFrom('makerPages').where('makeKey', '=', makeKey(make)).execute();
    await recordAudit(trx, ctx.now(), { actor, action: 'maker_page.restored', target: make });
  });
}
