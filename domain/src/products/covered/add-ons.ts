import type { Contract } from '../../contracts/schemas';
import { findMentions } from '../../parts/names';
import { tokenize } from '../../parts/tokens';
import { quotedBenefit, quotedWords } from '../clauses';
import type { Product } from '../schemas';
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
