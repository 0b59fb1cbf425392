import type { Compilable } from 'kysely';

import type { Db } from '../models/tables';
import { type Context, perContext } from './context';

/**
 * A query for a hot route, compiled once: building its SQL costs more than SQLite takes to run it.
 * `build` must use the named parameters only as bound values. The query runs outside any transaction.
 */
export function prepared<const Name extends string, Row>(
  names: Name[],
  build: (db: Db, parameters: Record<Name, string>) => Compilable<Row>,
) {
  const placeholders = Object.fromEntries(names.map((name) => [name, `\0${name}`])) as Record<Name, string>;
  const compiled = perContext(({ db }) => {
    const query = build(db, placeholders).compile();
    const slots = query.parameters.map((bound) => names.find((name) => placeholders[name] === bound));
    const unbound = names.find((name) => !slots.includes(name));
    if (unbound) throw new Error(`A prepared query does not bind its parameter "${unbound}".`);
    return { query, slots };
  });
  return async (ctx: Context, values: Record<Name, string>): Promise<Row[]> => {
    const { query, slots } = compiled(ctx);
    const parameters = slots.map((name, at) => (name === undefined ? query.parameters[at] : values[name]));
    return (await ctx.db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
