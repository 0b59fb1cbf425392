import { hasClass, isCause, isMechanical, type Part } from '../../parts/catalog';
import { addTo, coreWords, findMentions } from '../../parts/names';
import { oppositeOf, tokenize, wordsOf } from '../../parts/tokens';
import { quotedBenefit, quotedSystem, quotedWords } from '../clauses';
import type { ProductInput } from '../schemas';
import type { CoverageTable, Quote, Ruling } from '../table';
import { SPECIALTIES } from './kinds';
import type { Question } from './question';

/** What a product's terms say, whatever the state of the contract. */
export type TermsVerdict =
  | Ruling['verdict']
  | 'not_excluded'
  | 'not_listed'
  /** Help such as a rental car, which comes on its own terms. */
  | 'benefit'
  /** Paid only after the event that the product is for. */
  | 'event'
  /** A symptom, or several parts with different verdicts. */
  | 'mixed'
  | 'rule'
  | 'unknown';

export interface Outcome {
  verdict: TermsVerdict;
  quote?: Quote;
  condition?: Quote;
}

export type ResolvedProduct = ProductInput & { table: CoverageTable };

const ONLY_FACTORY_FITTED = /^((only|if|when) )*(factory|manufacturer|oem)[ -]?(installed|fitted|equipped)?( only)?$/i;

const VARIANTS = [
  [
    ['metal', 'steel'],
    ['plastic', 'rubber'],
  ],
  [['hydraulic'], ['electric', 'electronic']],
  [
    ['manual', 'mechanical'],
    ['electric', 'electrical', 'electronic', 'power', 'motorized', 'eps'],
  ],
  [['gas'], ['diesel']],
  [['solid'], ['dual', 'dmf']],
  [['driver'], ['passenger']],
];

const NOT_A_VARIANT = ['failure', 'breakdown', 'fault', 'problem', 'part', 'component'];

const indexes = new WeakMap<CoverageTable, ReturnType<typeof buildIndex>>();

function buildIndex(product: ResolvedProduct) {
  const rulings = new Map<number, Ruling[]>();
  for (const ruling of product.table.rulings) for (const id of ruling.parts) addTo(rulings, id, ruling);
  const unplaced = product.table.unplaced.map((quote) => ({
    quote,
    words: coreWords(wordsOf(tokenize(quotedWords(product, quote)))),
  }));
  return { rulings, unplaced };
}

export function indexOf(product: ResolvedProduct) {
  const index = indexes.get(product.table) ?? buildIndex(product);
  indexes.set(product.table, index);
  return index;
}

function rulingFor(product: ResolvedProduct, part: Part, { causes, positions }: Question): Outcome | undefined {
  const rulings = (indexOf(product).rulings.get(part.id) ?? []).filter(
    (ruling) => ruling.causes?.some((id) => causes.some((cause) => cause.id === id)) ?? true,
  );
  const at = (asked: string[]) => rulings.find(({ position }) => !asked.some((one) => oppositeOf(one) === position));
  const ruling = at(positions);
  if (!ruling?.position || positions.includes(ruling.position) || !hasClass(part, 'paired')) return ruling;
  // Only the front ones are listed, and the question doesn't say which.
  const isSameAtOtherEnd = at([oppositeOf(ruling.position) ?? ''])?.verdict === ruling.verdict;
  return isSameAtOtherEnd ? ruling : { ...ruling, verdict: 'unclear' };
}

function whenSilent({ scope, kind, table }: ResolvedProduct, part: Part): TermsVerdict {
  if (part.id > table.lastPartId || ['roadside', 'charges'].includes(part.system)) return 'unknown';
  if (isCause(part)) return SPECIALTIES[kind]?.event && SPECIALTIES[kind].isAbout(part) ? 'covered' : 'unknown';
  if (scope === 'listed' || hasClass(part, 'service')) return 'not_listed';
  return isMechanical(part) ? 'not_excluded' : 'unclear';
}

/** A leak or a crack is how most parts fail, and only an internal part bends without being hit. */
function bearsOn(cause: Part, part: Part): boolean {
  if (hasClass(cause, 'force')) return !hasClass(part, 'internal');
  return !hasClass(cause, 'state') || hasClass(part, 'seal', 'gasket', 'housing', 'wear');
}

/** A covered part is still not paid for if the question gives a cause that the product excludes. */
function withCauses(product: ResolvedProduct, outcome: Outcome, part: Part, question: Question): Outcome {
  const causes = question.causes.filter((cause) => cause !== part && bearsOn(cause, part));
  const rulings = causes.map((cause) => ({ cause, ruling: rulingFor(product, cause, question) }));
  // Whether a "worn" or "overheated" part also broke down is for an adjuster to say, unless it is made to wear.
  const isArguable = (cause: Part) => hasClass(cause, 'arguable', 'state') && !hasClass(part, 'wear');
  const refusal = rulings.find(({ cause, ruling }) => ruling?.verdict === 'excluded' && !isArguable(cause));
  if (outcome.verdict === 'excluded') return outcome;
  // A road-hazard benefit stands beside an exclusion of road hazards.
  if (outcome.verdict === 'conditional' && outcome.quote && quotedBenefit(product, outcome.quote)) return outcome;
  if (refusal?.ruling) return refusal.ruling;
  if (outcome.verdict !== 'covered' && outcome.verdict !== 'not_excluded') return outcome;

  const doubt = rulings.find(({ ruling }) => ruling && ruling.verdict !== 'covered')?.ruling;
  if (doubt) return { verdict: 'conditional', quote: outcome.quote ?? doubt.quote, condition: doubt.quote };
  const isFailure = (cause: Part) => hasClass(cause, 'state') && !hasClass(cause, 'force') && isArguable(cause);
  const isNoBreakdown = rulings.some(({ cause, ruling }) => !ruling && !isFailure(cause));
  return isNoBreakdown && product.kind === 'service_contract' ? { verdict: 'unknown' } : outcome;
}

/** "Mechanical failure" and "electrical parts" name no variant of a part. */
const has = (words: string[]) => (variant: string[]) =>
  words.some((word, at) => variant.includes(word) && !NOT_A_VARIANT.includes(words[at + 1] ?? ''));

/** The wording or its heading lists one kind of a part, such as "metal fuel lines", and the question names another. */
function asksOtherVariant(product: ResolvedProduct, quote: Quote, { words }: Question): boolean {
  const texts = [quotedWords(product, quote), quotedSystem(product, quote)?.name ?? ''];
  const wordings = texts.map((text) => wordsOf(tokenize(text))).filter(({ length }) => length > 1);
  return VARIANTS.some((kinds) => {
    const listed = wordings.find((wording) => kinds.some(has(wording)));
    return listed && !kinds.filter(has(words)).every(has(listed));
  });
}

/** What a product's table says of one part. */
function lookUpPart(product: ResolvedProduct, part: Part, question: Question): Outcome {
  const ruled = rulingFor(product, part, question) ?? { verdict: whenSilent(product, part) };
  const saysFactory = question.words.some((word) => ['factory', 'original', 'stock'].includes(word));
  const isMet = saysFactory && ruled.condition && ONLY_FACTORY_FITTED.test(quotedWords(product, ruled.condition));
  const outcome = withCauses(product, isMet ? { ...ruled, verdict: 'covered' } : ruled, part, question);
  const { verdict, quote, condition } = outcome;
  const as = (changed: TermsVerdict) => ({ verdict: changed, quote, condition });
  if (!['covered', 'conditional', 'not_excluded'].includes(verdict)) return as(verdict);

  const specialty = SPECIALTIES[product.kind];
  if (specialty?.isAbout(part)) return as(specialty.event ? 'event' : verdict);
  if (part.system === 'roadside' && quote && quotedBenefit(product, quote)) return as('benefit');
  if (hasClass(part, 'service', 'maintenance')) return as(verdict);
  // A maintenance or appearance plan that names a part doesn't pay for its breakdown.
  if (specialty || verdict === 'conditional') return as('conditional');
  return as(question.hasUnreadWords || (quote && asksOtherVariant(product, quote, question)) ? 'unclear' : verdict);
}

/** A phrase of the wording that the catalog lacks, and that the question repeats. */
function echoedPhrase(product: ResolvedProduct, { words }: Question): Quote | undefined {
  const isEchoed = (phrase: string[]) => phrase.length > 0 && phrase.every((word) => words.includes(word));
  const isWhole = (phrase: string[]) => phrase.length > 1 || coreWords(words).length === 1;
  return indexOf(product).unplaced.find((phrase) => isEchoed(phrase.words) && isWhole(phrase.words))?.quote;
}

/** Verdicts that amount to the same answer, the one to show first. */
const AGREEING: TermsVerdict[][] = [
  ['not_excluded', 'covered'],
  ['excluded', 'not_listed'],
];

function combine(outcomes: Outcome[], { kind }: Question): Outcome {
  const [first] = outcomes;
  if (!first) return { verdict: 'unknown' };
  const areAll = (...verdicts: TermsVerdict[]) => outcomes.every(({ verdict }) => verdicts.includes(verdict));
  if (kind === 'guess') return areAll('excluded') && outcomes.length > 1 ? first : { verdict: 'unknown' };
  if (kind === 'symptom') return { verdict: 'mixed' };
  if (areAll(first.verdict)) return first;
  const agreed = AGREEING.find((verdicts) => areAll(...verdicts));
  return outcomes.find(({ verdict }) => verdict === agreed?.[0]) ?? { verdict: 'mixed' };
}

/** The benefit that a question names, as "what's the limit on the engine" names "Engine repairs". */
function namedBenefit({ benefits }: ResolvedProduct, { words }: Question): Quote | undefined {
  const at = benefits.findIndex(({ name }) =>
    findMentions(tokenize(name)).some((mention) => coreWords(mention.words).every((word) => words.includes(word))),
  );
  return benefits[at] && [`benefits.${at}.name`, 0, benefits[at].name.length];
}

/** What a product's table says of a whole question. */
export function lookUp(product: ResolvedProduct, question: Question): Outcome {
  const cap = question.topic === 'limit' ? namedBenefit(product, question) : undefined;
  const rule = cap ?? (question.topic && product.table.rules[question.topic]);
  if (question.topic) return rule ? { verdict: 'rule', quote: rule } : { verdict: 'unknown' };
  const outcomes = question.parts.map((part) => lookUpPart(product, part, question));
  const outcome = combine(outcomes, question);
  const isOpen = ['not_listed', 'not_excluded', 'unknown'].includes(outcome.verdict);
  const quote = isOpen ? echoedPhrase(product, question) : undefined;
  return quote ? { verdict: 'unclear', quote } : outcome;
}
