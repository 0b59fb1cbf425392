import { PARTS } from '../../parts/catalog';
import { addTo } from '../../parts/names';
import type { ProductInput } from '../schemas';
import type { CoverageTable, Quote } from '../table';
import { type Finding, quoteOf } from './findings';
import { locatePlacements, placementRulings } from './placements';
import { findRules } from './rules';
import { toRulings } from './rulings';
import { readFindings } from './sections';

/** Raise it in a release that changes the catalog or this folder. A server then resolves every stored product again. */
export const RESOLVER_VERSION = 1;

/** Works out what a product's wording says of each part and rule. It depends on nothing but the wording. */
export function resolveProduct(product: ProductInput): CoverageTable {
  const placements = locatePlacements(product);
  const settled = new Map<string, Quote[]>();
  for (const quote of placements.flatMap(({ quotes }) => quotes)) addTo(settled, quote[0], quote);
  const isSettled = ({ path, start, end, state }: Finding) =>
    settled
      .get(path)
      ?.some(([, from, to]) => (state === 'unplaced' ? from < end && start < to : from <= start && end <= to));

  const findings = readFindings(product).filter((finding) => !isSettled(finding));
  return {
    lastPartId: PARTS.length,
    rulings: [...placementRulings(placements), ...toRulings(findings, product.scope === 'all_but_excluded')],
    rules: findRules(product),
    unplaced: findings.filter(({ state, causes }) => state === 'unplaced' && causes.length === 0).map(quoteOf),
  };
}
