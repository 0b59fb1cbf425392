import { makeKey } from '@warranty-garage/domain/manuals/makes';
import { type FactoryTerm } from '@warranty-garage/domain/warranty/factory-terms';

import type { Db } from '../../models/tables';
import bundledByMake from './factory-terms.json' with { type: 'json' };

const BUNDLED = new Map(Object.entries(bundledByMake).map(([make, terms]) => [makeKey(make), terms as FactoryTerm[]]));

export interface MakeTerms {
  source: 'bundled' | 'operator';
  terms: FactoryTerm[];
}

/** The operator's rows for a make replace all of its bundled ones. */
export async function termsOfMake(db: Db, make: string): Promise<MakeTerms> {
  const replaced = await db
    .selectFrom('factoryTerms')
    .select('terms')
    .where('makeKey', '=', makeKey(make))
    .executeTakeFirst();
  if (replaced) return { source: 'operator', terms: JSON.parse(replaced.terms) as FactoryTerm[] };
  return { source: 'bundled', terms: BUNDLED.get(makeKey(make)) ?? [] };
}
