import type { Asset } from '../../assets/schemas';
import { type Day, looseKey } from '../../common';
import type { Contract } from '../../contracts/schemas';
import { contractStanding, type ContractStanding, outdatedContractOdometer } from '../../contracts/standing';
import { type OutdatedOdometer, outdatedOdometer } from '../../limits';
import type { Part } from '../../parts/catalog';
import { findMentions } from '../../parts/names';
import { tokenize } from '../../parts/tokens';
import { type RatedCoverage, rateCoverages } from '../../warranty/badge';
import { type BenefitBalance, benefitBalances } from '../benefits';
import { quotedBenefit, quotedSystem } from '../clauses';
import type { Product } from '../schemas';
import type { Quote } from '../table';
import { addOnForCause, answeringAddOn, underAddOn } from './add-ons';
import { factoryUsuallyCovers } from './factory';
import { SPECIALTIES } from './kinds';
import { indexOf, lookUp, type Outcome, type ResolvedProduct, type TermsVerdict } from './look-up';
import { type Question, readQuestion } from './question';

/** What the terms say, unless the contract's state says otherwise. */
export type Verdict = TermsVerdict | 'not_in_force' | 'waiting' | 'used_up' | 'check_odometer' | 'no_terms';

export interface ContractAnswer extends Omit<Outcome, 'verdict'> {
  payer: 'contract';
  verdict: Verdict;
  /** Where an add-on answers, that is its `product`. */
  contract: Contract;
  standing: ContractStanding;
  outdated: OutdatedOdometer | null;
  /** The benefit that answers, and any whose caps bear on the answer. */
  benefits: BenefitBalance[];
}

export interface FactoryAnswer {
  payer: 'factory';
  verdict: 'usually_covered' | 'mixed';
  coverage: RatedCoverage;
  outdated: OutdatedOdometer | null;
}

export type Answer = ContractAnswer | FactoryAnswer;

export interface AssetAnswer {
  question: Question;
  /** Who pays first, then the rest. Empty with no contract and no factory cover for it. */
  answers: Answer[];
  /** For a symptom or several parts: who pays first for each. */
  parts: { part: Part; answer: Answer | undefined }[];
}

type Covered = Pick<Asset, 'type' | 'coverages' | 'inServiceDate' | 'reading'>;

const PAYS = ['covered', 'not_excluded'];
const MAY_PAY = ['check_odometer', 'event', 'conditional', 'benefit', 'rule'];

/** Who leads: what pays, what may pay, the factory, what would pay later, what refuses, and last what has ended. */
const ORDER = [
  PAYS,
  MAY_PAY,
  ['usually_covered'],
  ['waiting', 'used_up'],
  ['unclear', 'mixed', 'no_terms'],
  ['excluded', 'not_listed', 'unknown'],
  ['not_in_force'],
];

/** Whether a claim is worth making on this verdict. */
export const mayPay = (verdict: Answer['verdict']): boolean =>
  verdict !== 'rule' && [...PAYS, ...MAY_PAY, 'usually_covered', 'unclear'].includes(verdict);

const resolved = (product: Product | null) => (product?.table ? (product as ResolvedProduct) : null);

function isAbout(benefit: string, { parts }: Question): boolean {
  const named = findMentions(tokenize(benefit)).flatMap(({ entry }) => entry.parts);
  return parts.length > 0 && parts.every((part) => named.includes(part));
}

function termsOutcome(contract: Contract, question: Question): Omit<Outcome, 'verdict'> & { verdict: Verdict } {
  const product = resolved(contract.product);
  const outcome = product ? lookUp(product, question) : { verdict: 'no_terms' as const };
  // The contract's own fields answer these, whatever its product says.
  const isOnContract = question.topic === 'term' || (question.topic === 'deductible' && contract.deductible !== null);
  if (isOnContract) return { ...outcome, verdict: 'rule' };
  const isSilent = ['no_terms', 'not_listed', 'unknown'].includes(outcome.verdict) && question.kind === 'parts';
  return isSilent && contract.benefits.some((name) => isAbout(name, question)) ? { verdict: 'benefit' } : outcome;
}

function stateVerdict({ verdict, standing, outdated, benefits }: ContractAnswer): Verdict {
  const state = standing.reason.kind;
  if (state !== 'running' && state !== 'waiting') return 'not_in_force';
  if (!mayPay(verdict) || verdict === 'unclear') return verdict;
  if (state === 'waiting') return 'waiting';
  if (benefits.some(({ usedUp }) => usedUp)) return 'used_up';
  return outdated && (outdated.probablyPassed || outdated.estimatedKm === null) ? 'check_odometer' : verdict;
}

function benefitsFor(
  question: Question,
  contract: Contract,
  { quote, addOn }: { quote?: Quote; addOn?: Product },
  today: Day,
): BenefitBalance[] {
  const product = addOn ?? contract.product;
  const system = product && quote && quotedSystem(product, quote);
  const quoted = looseKey((system ?? (product && quote && quotedBenefit(product, quote)))?.name ?? '');
  // A part that one system lists is under that system's cap, and no other's.
  return benefitBalances(contract, today).filter(
    ({ name, limitsAll, isSystem }) =>
      limitsAll ||
      name === addOn?.name ||
      looseKey(name) === quoted ||
      (!(isSystem && system) && isAbout(name, question)),
  );
}

/** The deductible of the benefit that answers, where it has its own. */
export const benefitDeductible = ({ benefits }: ContractAnswer): number | undefined =>
  benefits.find(({ deductible, limitsAll }) => deductible !== undefined && !limitsAll)?.deductible ??
  benefits.find(({ deductible }) => deductible !== undefined)?.deductible;

function contractAnswer(question: Question, sold: Contract, asset: Covered, today: Day): ContractAnswer {
  const forCause = addOnForCause(sold, question);
  const addOn = forCause?.addOn ?? answeringAddOn(sold, question);
  const contract = addOn ? underAddOn(sold, addOn) : sold;
  const outcome = forCause ? { verdict: 'unclear' as const, quote: forCause.quote } : termsOutcome(contract, question);
  const standing = contractStanding(contract, asset.reading?.odometerKm ?? null, today);
  const benefits = mayPay(outcome.verdict) ? benefitsFor(question, sold, { ...outcome, addOn }, today) : [];
  const outdated = outdatedContractOdometer(asset, standing, today);
  const answer: ContractAnswer = { payer: 'contract', ...outcome, contract, standing, outdated, benefits };
  return { ...answer, verdict: stateVerdict(answer) };
}

export const runningCoverages = (asset: Covered, today: Day): RatedCoverage[] =>
  rateCoverages(asset, today).filter(({ status }) => status === 'active' || status === 'expiring');

function factoryAnswer({ parts, causes, kind }: Question, asset: Covered, today: Day): FactoryAnswer[] {
  const covers = (coverage: RatedCoverage) => (part: Part) => factoryUsuallyCovers(coverage.kind, part, causes);
  return runningCoverages(asset, today)
    .filter((coverage) => kind === 'parts' && parts.every(covers(coverage)))
    .map((coverage): FactoryAnswer => {
      const outdated = outdatedOdometer(asset, coverage.limits, today);
      return { payer: 'factory', verdict: 'usually_covered', coverage, outdated };
    })
    .sort((a, b) => Number(a.outdated?.probablyPassed ?? 0) - Number(b.outdated?.probablyPassed ?? 0))
    .slice(0, 1);
}

/** 0 for a product made for these parts, 1 for a general one, and 2 for one made for something else. */
function distance(answer: Answer, { parts }: Question): number {
  const kind = answer.payer === 'contract' && answer.contract.product?.kind;
  const specialty = kind ? SPECIALTIES[kind] : undefined;
  if (!specialty) return 1;
  return parts.some(specialty.isAbout) ? 0 : 2;
}

const tier = ({ verdict }: Answer) => ORDER.findIndex((verdicts) => verdicts.includes(verdict));
const place = ({ verdict }: Answer) => ORDER.flat().indexOf(verdict);
const isWaiting = (answer: Answer) => answer.payer === 'contract' && answer.standing.reason.kind === 'waiting';

function answersTo(question: Question, contracts: Contract[], asset: Covered, today: Day): Answer[] {
  return [
    ...contracts.map((contract) => contractAnswer(question, contract, asset, today)),
    ...factoryAnswer(question, asset, today),
  ].sort(
    (a, b) =>
      tier(a) - tier(b) ||
      distance(a, question) - distance(b, question) ||
      place(a) - place(b) ||
      Number(isWaiting(a)) - Number(isWaiting(b)),
  );
}

const payerOf = (answer: Answer) => (answer.payer === 'contract' ? answer.contract : null);

/** "Is it covered?" for one asset, across its contracts and its factory warranty. */
export function isItCovered(typed: string, contracts: Contract[], asset: Covered, today: Day): AssetAnswer {
  const question = readQuestion(typed, asset.type);
  const answers = answersTo(question, contracts, asset, today);
  if (question.kind === 'parts' && question.parts.length === 1) return { question, answers, parts: [] };

  const parts = question.parts.map((part) => {
    const [answer] = answersTo({ ...question, kind: 'parts', parts: [part] }, contracts, asset, today);
    return { part, answer };
  });
  const [first] = answers;
  if (question.kind === 'guess' || (first && mayPay(first.verdict))) return { question, answers, parts };

  // No one pays for them all, so whoever may pay for the likeliest part leads.
  const paying = parts.flatMap(({ answer }) => (answer && mayPay(answer.verdict) ? answer : []));
  const likeliest = paying.find((answer) => tier(answer) <= 1) ?? paying[0];
  if (!likeliest) return { question, answers, parts };
  const lead = answers.find((answer) => payerOf(answer) === payerOf(likeliest)) ?? { ...likeliest, verdict: 'mixed' };
  return { question, answers: [lead, ...answers.filter((answer) => answer !== lead)], parts };
}

/** Builds the indexes ahead of the first keystroke. */
export function prepareAnswers(contracts: Contract[]): void {
  readQuestion('warm up the spelling');
  const products = contracts.flatMap(({ product, addOns = [] }) => [product, ...addOns]);
  products.flatMap((product) => resolved(product) ?? []).forEach(indexOf);
}
