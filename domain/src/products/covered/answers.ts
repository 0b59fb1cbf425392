import type { Day } from '../../common';
import type { Contract } from '../../contracts/schemas';
import { contractStanding, type ContractStanding } from '../../contracts/standing';
import { type BenefitBalance, benefitBalances } from '../benefits';
import { conceptsOf, holdsAll, thingsIn } from './concepts';
import { findMatches, isNear, type Match, narrows } from './matches';
import { type Question, readQuestion } from './question';
import { indexesOf, type Term } from './terms';

export type { Term };

/** Why a term that may apply is only a suggestion. */
export type Doubt = 'loose' | 'partly' | 'condition' | 'exception' | 'general' | 'not_in_force' | 'waiting' | 'used_up';

type Finding =
  | { verdict: 'covered' | 'excluded'; term: Term }
  | { verdict: 'suggestion'; doubt: Doubt; term: Term | null }
  | { verdict: 'not_listed' | 'no_terms'; term: null };

export type Answer = Finding & {
  contract: Contract;
  standing: ContractStanding;
  /** The benefit that the term is, and any whose caps bear on it. */
  benefits: BenefitBalance[];
  /** The next nearest terms. An exclusion that narrows the answer comes first. */
  related: Term[];
  /** How near the term is; higher is nearer. */
  score: number;
};

type Circumstances = Pick<Answer, 'standing' | 'benefits'> & { narrowed: boolean };

const MAX_RELATED = 3;

function benefitsOf(term: Term, balances: BenefitBalance[]): BenefitBalance[] {
  const named = thingsIn(conceptsOf(term.text));
  return balances.filter((benefit) => {
    const things = thingsIn(conceptsOf(benefit.name));
    if (benefit.name === term.text) return true;
    return benefit.caps.length > 0 && (benefit.limitsAll || holdsAll(named, things) || holdsAll(things, named));
  });
}

function withoutMatch({ product }: Contract, question: Question): Finding {
  if (!product) return { verdict: 'no_terms', term: null };
  // "Everything else" can't tell a part from a scratch, nor which system a part belongs to, so it never says covered.
  const general = product.scope === 'all_but_excluded' && question.things.length > 0;
  return general ? { verdict: 'suggestion', doubt: 'general', term: null } : { verdict: 'not_listed', term: null };
}

function doubtAbout({ term, fit }: Match, { standing, benefits, narrowed }: Circumstances): Doubt | null {
  if (term.parts.length > 0) return 'partly';
  if (fit === 'loose') return 'loose';
  if (standing.reason.kind !== 'running') return standing.reason.kind === 'waiting' ? 'waiting' : 'not_in_force';
  if (benefits.some(({ usedUp }) => usedUp)) return 'used_up';
  if (fit === 'conditional') return 'condition';
  return narrowed ? 'exception' : null;
}

function judge(match: Match, circumstances: Circumstances): Finding {
  const { term, fit } = match;
  if (term.list === 'excluded') {
    return fit === 'exact' ? { verdict: 'excluded', term } : { verdict: 'suggestion', doubt: 'loose', term };
  }
  const doubt = doubtAbout(match, circumstances);
  return doubt ? { verdict: 'suggestion', doubt, term } : { verdict: 'covered', term };
}

/** A line of its own says more than a system's heading of the same name. */
const bestOf = (matches: Match[]) =>
  matches.find(({ fit, term }) => fit === 'exact' && term.parts.length === 0) ?? matches[0];

const addsTo = (lead: Term, other: Term) =>
  other.text !== lead.text && other.system !== lead.text && other.parts.length === 0;

function answer(question: Question, contract: Contract, odometerKm: number | null, today: Day): Answer {
  const standing = contractStanding(contract, odometerKm, today);
  const matches = findMatches(question, indexesOf(contract), contract.product?.kind === 'service_contract');
  const best = bestOf(matches);
  if (!best) return { ...withoutMatch(contract, question), contract, standing, benefits: [], related: [], score: 0 };

  const benefits = best.term.list === 'excluded' ? [] : benefitsOf(best.term, benefitBalances(contract, today));
  const exceptions = matches.filter((match) => narrows(question, match, best));
  const others = isNear(question, best) ? matches.filter((match) => isNear(question, match)) : matches;
  const related = [...new Set([...exceptions, ...others])]
    .map(({ term }) => term)
    .filter((term) => addsTo(best.term, term))
    .slice(0, MAX_RELATED);
  const finding = judge(best, { standing, benefits, narrowed: exceptions.length > 0 });
  return { ...finding, contract, standing, benefits, related, score: best.score };
}

const rank = ({ verdict, standing }: Answer) => (verdict === 'covered' ? 2 : Number(standing.status === 'active'));

/**
 * "Is it covered?" across an asset's contracts, the most useful answer first.
 * Only an exact term on a running contract, with no exclusion in the way and something left, is `covered`.
 */
export function isItCovered(phrase: string, contracts: Contract[], odometerKm: number | null, today: Day): Answer[] {
  const question = readQuestion(phrase, contracts.flatMap(indexesOf));
  return contracts
    .map((contract) => answer(question, contract, odometerKm, today))
    .sort((a, b) => rank(b) - rank(a) || b.score - a.score);
}

/** Builds the indexes ahead of the first question. */
export const prepareTerms = (contracts: Contract[]): void => contracts.forEach(indexesOf);
