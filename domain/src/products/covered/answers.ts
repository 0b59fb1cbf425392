import type { Day } from '../../common';
import type { Contract } from '../../contracts/schemas';
import { contractStanding, type ContractStanding } from '../../contracts/standing';
import { type BenefitBalance, benefitBalances } from '../benefits';
import { conceptsOf, holdsAll, thingsIn } from './concepts';
import { excludes, findMatches, isNear, type Match, narrows } from './matches';
import { isRoadsideHelp } from './parts';
import { type Question, readQuestion } from './question';
import type { Span } from './readings';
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
  /** The words of the term that matched, unless it did as a whole. */
  span: Span | null;
  /** It is about help at the roadside, which may have a phone of its own. */
  atRoadside: boolean;
  /** The benefit that the term is, and any whose caps bear on it. */
  benefits: BenefitBalance[];
  /** The next nearest terms. An exclusion that narrows the answer comes first. */
  related: Term[];
  /** How near the term is; higher is nearer. */
  score: number;
};

type Circumstances = Pick<Answer, 'standing' | 'benefits'> & { narrowed: boolean };

const MAX_RELATED = 3;

function benefitsOf({ term, reading, concepts }: Match, balances: BenefitBalance[]): BenefitBalance[] {
  const named = reading ? [...reading.things, ...reading.under] : thingsIn(concepts);
  const withSystem = [...named, ...conceptsOf(term.system ?? '')];
  return balances.filter((benefit) => {
    const things = thingsIn(conceptsOf(benefit.name));
    if (benefit.name === term.text) return true;
    return benefit.caps.length > 0 && (benefit.limitsAll || holdsAll(withSystem, things) || holdsAll(things, named));
  });
}

function withoutMatch({ product }: Contract, question: Question): Finding {
  if (!product) return { verdict: 'no_terms', term: null };
  // "Everything else" can't tell a part from a scratch, nor which system a part belongs to, so it never says covered.
  const general = product.scope === 'all_but_excluded' && question.things.length > 0;
  return general ? { verdict: 'suggestion', doubt: 'general', term: null } : { verdict: 'not_listed', term: null };
}

function doubtAbout({ fit }: Match, { standing, benefits, narrowed }: Circumstances): Doubt | null {
  if (fit === 'heading') return 'partly';
  if (fit === 'loose') return 'loose';
  if (standing.reason.kind !== 'running') return standing.reason.kind === 'waiting' ? 'waiting' : 'not_in_force';
  if (benefits.some(({ usedUp }) => usedUp)) return 'used_up';
  if (fit === 'conditional') return 'condition';
  return narrowed ? 'exception' : null;
}

function judge(match: Match, circumstances: Circumstances): Finding {
  const { term, fit } = match;
  if (term.list === 'excluded') {
    if (fit === 'exact') return { verdict: 'excluded', term };
    return { verdict: 'suggestion', doubt: fit === 'conditional' ? 'condition' : 'loose', term };
  }
  const doubt = doubtAbout(match, circumstances);
  return doubt ? { verdict: 'suggestion', doubt, term } : { verdict: 'covered', term };
}

const addsTo = (lead: Term, other: Term) =>
  other.text !== lead.text && other.system !== lead.text && other.parts.length === 0;

function answer(question: Question, contract: Contract, odometerKm: number | null, today: Day): Answer {
  const standing = contractStanding(contract, odometerKm, today);
  const candidates = findMatches(question, indexesOf(contract), contract.product?.kind === 'service_contract');
  const matches = candidates.filter(({ score }) => score > 0);
  const [best] = matches;
  const atRoadside = [question.things, ...question.leads].some(isRoadsideHelp);
  const about = { contract, standing, atRoadside, span: best?.reading?.span ?? null, score: best?.score ?? 0 };
  if (!best) return { ...withoutMatch(contract, question), ...about, benefits: [], related: [] };

  const benefits = excludes(best) ? [] : benefitsOf(best, benefitBalances(contract, today));
  const exceptions =
    excludes(best) || best.fit === 'loose' ? [] : candidates.filter((other) => narrows(question, other, best));
  const others = isNear(best) ? matches.filter(isNear) : matches;
  const related = [...new Set([...exceptions, ...others].map(({ term }) => term))]
    .filter((term) => addsTo(best.term, term))
    .slice(0, MAX_RELATED);
  return { ...judge(best, { standing, benefits, narrowed: exceptions.length > 0 }), ...about, benefits, related };
}

const isActive = ({ standing }: Answer) => standing.status === 'active';

/** What pays comes first, then what may pay, then what names the thing at all, and last what says nothing of it. */
const USEFULNESS: ((answer: Answer) => boolean)[] = [
  ({ verdict }) => verdict === 'covered',
  (one) => isActive(one) && isNear(one) && one.term?.list !== 'excluded' && 'doubt' in one && one.doubt !== 'loose',
  (one) => isActive(one) && isNear(one),
  isNear,
  (one) => isActive(one) && one.verdict !== 'not_listed',
  ({ verdict }) => verdict !== 'not_listed',
  (one) => isActive(one) && one.contract.product?.kind === 'service_contract',
  isActive,
  () => true,
];

const rank = (answer: Answer) => USEFULNESS.findIndex((holds) => holds(answer));

/**
 * "Is it covered?" across an asset's contracts, the most useful answer first.
 * Only an exact term on a running contract, with no exclusion in the way and something left, is `covered`.
 */
export function isItCovered(phrase: string, contracts: Contract[], odometerKm: number | null, today: Day): Answer[] {
  const question = readQuestion(phrase, contracts.flatMap(indexesOf));
  return contracts
    .map((contract) => answer(question, contract, odometerKm, today))
    .sort((a, b) => rank(a) - rank(b) || b.score - a.score);
}

/** Builds the indexes ahead of the first question. */
export const prepareTerms = (contracts: Contract[]): void => contracts.forEach(indexesOf);
