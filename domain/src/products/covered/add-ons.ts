import type { Contract } from '../../contracts/schemas';
import type { Part } from '../../parts/catalog';
import { causesIn, findMentions } from '../../parts/names';
import { tokenize } from '../../parts/tokens';
import { quotedBenefit, quotedWords } from '../clauses';
import type { Product } from '../schemas';
import type { Quote } from '../table';
import { SPECIALTIES } from './kinds';
import { lookUp, type Outcome, type ResolvedProduct, type TermsVerdict } from './look-up';
import type { Question } from './question';

type ProductOutcome = Outcome & { product: Product };

/** The verdicts with which an add-on may answer, best first. */
const OFFERS: TermsVerdict[] = ['covered', 'not_excluded', 'benefit', 'event', 'conditional', 'rule', 'unclear'];

const rank = ({ verdict }: Outcome) => (OFFERS.includes(verdict) ? OFFERS.indexOf(verdict) : OFFERS.length);

function namesThePart({ product, quote }: ProductOutcome, { parts }: Question): boolean {
  const mentions = quote ? findMentions(tokenize(quotedWords(product, quote))) : [];
  return mentions.some(
    ({ entry }) => !['system', 'class'].includes(entry.kind) && parts.some((part) => entry.parts.includes(part)),
  );
}

function improvesOn(base: ProductOutcome, addOn: ProductOutcome, question: Question): boolean {
  if (base.verdict === 'rule') return !!addOn.quote && !!quotedBenefit(addOn.product, addOn.quote);
  // A suspension package doesn't cover the shock absorbers that its service contract excludes by name.
  const isExcluded = base.verdict === 'excluded' && base.product.kind === addOn.product.kind;
  if (isExcluded && namesThePart(base, question)) return namesThePart(addOn, question);
  return rank(addOn) <= rank(base);
}

/** The add-on that answers a question at least as well as the contract's own product, if one does. */
export function answeringAddOn({ product, addOns = [] }: Contract, question: Question): Product | undefined {
  const outcomeOf = (each: Product | null): ProductOutcome[] =>
    each?.table ? [{ ...lookUp(each as ResolvedProduct, question), product: each }] : [];
  const offers = addOns.flatMap(outcomeOf).filter(({ verdict }) => OFFERS.includes(verdict));
  const [base] = offers.length > 0 ? outcomeOf(product) : [];
  return offers.sort((a, b) => rank(a) - rank(b)).find((offer) => !base || improvesOn(base, offer, question))?.product;
}

/** The causes that an add-on is for, by its name or its covered terms, each with the words that say so. */
function causesAllowedBy({ name, kind, table }: Product): Map<number, Quote> {
  if (SPECIALTIES[kind]) return new Map();
  const inName = causesIn(findMentions(tokenize(name))).map(({ id }): [number, Quote] => [
    id,
    ['name', 0, name.length],
  ]);
  const covering = table?.rulings.filter(({ verdict }) => verdict === 'covered' || verdict === 'conditional') ?? [];
  return new Map([
    ...inName,
    ...covering.flatMap(({ parts, quote }) => parts.map((id): [number, Quote] => [id, quote])),
  ]);
}

/**
 * The add-on for the one cause that excludes an otherwise covered part, as a lift-kit option is for modifications.
 * A cause in the catalog is wider than such an option, so the answer is to call, and never "covered".
 */
export function addOnForCause({ product, addOns = [] }: Contract, question: Question) {
  if (!product?.table || question.causes.length === 0) return undefined;
  const verdictWith = (causes: Part[]) => lookUp(product as ResolvedProduct, { ...question, causes }).verdict;
  return addOns.flatMap((addOn) => {
    const allowed = causesAllowedBy(addOn);
    const quote = question.causes.map(({ id }) => allowed.get(id)).find(Boolean);
    if (!quote || verdictWith(question.causes) !== 'excluded') return [];
    return OFFERS.includes(verdictWith(question.causes.filter(({ id }) => !allowed.has(id)))) ? { addOn, quote } : [];
  })[0];
}

/** The contract with an add-on as its product. The main product supplies the rules and phones that the add-on lacks. */
export function underAddOn(contract: Contract, addOn: Product): Contract {
  const { product, productName } = contract;
  return {
    ...contract,
    productName: `${productName} + ${addOn.name}`,
    product: {
      ...addOn,
      waitingPeriod: addOn.waitingPeriod ?? product?.waitingPeriod ?? null,
      deductibleRule: addOn.deductibleRule ?? product?.deductibleRule ?? null,
      phones: [...addOn.phones, ...(product?.phones ?? [])],
    },
  };
}
