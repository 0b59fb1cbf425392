import type { Compilable } from 'kysely';

import type { Db } from '../models/tables';
import { type Context, perContext } from './context';

/**
 * A query for a hot route. Building its SQL costs more than SQLite takes to run it, so that is done once.
 * `build` must use its arguments only as bound values. The query runs outside any transaction.
 */
export function prepared<Values extends string[], Row>(build: (db: Db, ...values: Values) => Compilable<Row>) {
  const markers = Array.from({ length: build.length - 1 }, (_, at) => `\0${at}`);
  const compiled = perContext(({ db }) => build(db, ...(markers as Values)).compile());
  return async (ctx: Context, ...values: Values): Promise<Row[]> => {
    const query = compiled(ctx);
    const parameters = query.parameters.map((bound) => values[markers.indexOf(bound as string)] ?? bound);
    return (await ctx.db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
