import { looseKey } from '../common';
import { type ContractBenefit, contractBenefits, type ProductBenefits } from './benefits';

const keyOf = ({ name }: ContractBenefit) => looseKey(name);

const capKinds = ({ caps }: ContractBenefit) => caps.map(({ unit, per }) => `${unit} ${per}`).sort();

/** Ways to tell that a benefit which a revision adds is one that it drops, the surest first. */
const LIKENESSES: ((benefit: ContractBenefit) => unknown)[] = [
  ({ isSystem, limitsAll, caps, description }) => [isSystem, limitsAll, caps, description],
  ({ isSystem, limitsAll, caps }) => [isSystem, limitsAll, caps],
  (benefit) => [benefit.isSystem, benefit.limitsAll, capKinds(benefit)],
];

/** Pairs of an old name's key and its new name. A benefit that gives `formerNames`, even none, is taken at its word. */
function renamesBetween(before: ContractBenefit[], after: ContractBenefit[]): Map<string, string> {
  const renames = new Map(
    after.flatMap(({ name, formerNames = [] }) => formerNames.map((old) => [looseKey(old), name])),
  );
  const dropped = before.filter((old) => !after.map(keyOf).includes(keyOf(old)));
  const added = new Set(after.filter((benefit) => !benefit.formerNames && !before.map(keyOf).includes(keyOf(benefit))));
  for (const likeness of LIKENESSES) {
    for (const old of dropped.filter((benefit) => !renames.has(keyOf(benefit)))) {
      const match = [...added].find((benefit) => JSON.stringify(likeness(benefit)) === JSON.stringify(likeness(old)));
      if (!match) continue;
      renames.set(keyOf(old), match.name);
      added.delete(match);
    }
  }
  for (const benefit of after) renames.delete(keyOf(benefit));
  return renames;
}

/** Follows a benefit's name through a product's revisions, oldest first, to its name in the last. */
export function benefitRenamer(revisions: ProductBenefits[]): (name: string) => string {
  const lists = revisions.map((product) => contractBenefits({ product, benefits: [] }));
  const steps = lists.map((list, at) => renamesBetween(lists[at - 1] ?? [], list));
  return (name) => steps.reduce((current, renames) => renames.get(looseKey(current)) ?? current, name);
}
