import { type FieldError, looseKey } from '../common';
import { clauseText, quotedWords } from './clauses';
import type { ResolvedProduct } from './covered/look-up';
import type { ProductInput } from './schemas';

type System = ProductInput['systems'][number];

/** How to reach the administrator. These are not sold terms, so every revision of a product has the newest. */
export type ContactDetails = Partial<Pick<ProductInput, 'phones' | 'bookingUrl' | 'claimSteps'>>;

/** Those that a product gives. An empty list gives nothing, so that it replaces no other. */
export const contactDetails = ({ phones, bookingUrl, claimSteps }: ProductInput): ContactDetails => ({
  ...(phones.length > 0 && { phones }),
  ...((phones.length > 0 || !!bookingUrl) && { bookingUrl }),
  ...(claimSteps.length > 0 && { claimSteps }),
});

const keyOf = (item: string | { name: string }) => looseKey(typeof item === 'string' ? item : item.name);

/** The base's items and then the tier's. Two with one name are merged, in the base's place. */
function mergeByName<Item extends string | { name: string }>(
  inherited: Item[],
  own: Item[],
  merge = (_inherited: Item, item: Item) => item,
): Item[] {
  const merged = [...inherited];
  const places = new Map(inherited.map((item, at) => [keyOf(item), at]));
  for (const item of own) {
    const at = places.get(keyOf(item));
    if (at === undefined) merged.push(item);
    else merged[at] = merge(merged[at] as Item, item);
  }
  return merged;
}

/** A tier's system with only a name is covered whole, and one with only caps keeps the base's parts. */
function mergeSystems(inherited: System, own: System): System {
  const caps = own.caps ?? inherited.caps;
  if (own.parts.length === 0) return { ...own, caps, parts: own.caps ? inherited.parts : [] };
  return { ...own, caps, parts: mergeByName(inherited.parts.length > 0 ? inherited.parts : [own.name], own.parts) };
}

/** A tier's whole terms: its base's, less those that it drops, with its own added. */
export function buildTier(base: ProductInput, tier: ProductInput): ProductInput {
  const dropped = new Set(tier.drops?.map(keyOf));
  const kept = <Item extends string | { name: string }>(items: Item[]) =>
    items.filter((item) => !dropped.has(keyOf(item)));
  const both = [...(tier.placements ?? []), ...(base.placements ?? [])];
  const placements = [...new Map(both.map((placement) => [JSON.stringify(placement), placement])).values()];
  return {
    ...tier,
    summary: tier.summary ?? base.summary,
    scope: tier.scope === 'listed' ? base.scope : tier.scope,
    covered: mergeByName(kept(base.covered), tier.covered),
    systems: mergeByName(kept(base.systems), tier.systems, mergeSystems),
    excluded: mergeByName(kept(base.excluded), tier.excluded),
    benefits: mergeByName(kept(base.benefits), tier.benefits),
    duties: (base.duties ?? tier.duties) && mergeByName(kept(base.duties ?? []), tier.duties ?? []),
    waitingPeriod: tier.waitingPeriod ?? base.waitingPeriod,
    deductibleRule: tier.deductibleRule ?? base.deductibleRule,
    transfer: tier.transfer ?? base.transfer,
    transferRule: tier.transferRule ?? base.transferRule,
    cancellation: tier.cancellation ?? base.cancellation,
    refundRule: tier.refundRule ?? base.refundRule,
    ...contactDetails(base),
    ...contactDetails(tier),
    placements: placements.length > 0 ? placements : undefined,
  };
}

export function unknownDrops(base: ProductInput, { drops = [] }: ProductInput): FieldError[] {
  const { covered, systems, excluded, benefits, duties = [] } = base;
  const known = new Set([covered, systems, excluded, benefits, duties].flat().map(keyOf));
  const message = 'The base product has no term, system or benefit with this whole text or name.';
  return drops.flatMap((text, at) => (known.has(keyOf(text)) ? [] : { field: `drops.${at}`, message }));
}

/** The tier's own cover that an inherited exclusion would cancel entirely. */
export function contradictedCover(tier: ResolvedProduct, whole: ResolvedProduct): FieldError[] {
  const ownExclusions = new Set(tier.excluded);
  const inherited = whole.table.rulings.filter(
    ({ verdict, causes, position, quote }) =>
      verdict === 'excluded' &&
      !causes &&
      !position &&
      quote[0].startsWith('excluded.') &&
      !ownExclusions.has(clauseText(whole, quote)),
  );
  const exclusionOf = new Map(inherited.flatMap(({ parts, quote }) => parts.map((id) => [id, quote])));
  return tier.table.rulings.flatMap(({ verdict, parts, quote }) => {
    const [exclusion] = parts.map((id) => exclusionOf.get(id));
    if (verdict !== 'covered' || !exclusion || !parts.every((id) => exclusionOf.has(id))) return [];
    const message =
      `This covers “${quotedWords(tier, quote)}”, but the base product excludes “${quotedWords(whole, exclusion)}”. ` +
      'List that exclusion in `drops`, and whatever of it still holds in `excluded`.';
    return { field: quote[0], message };
  });
}
