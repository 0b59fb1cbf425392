import { looseKey } from '@warranty-garage/domain';
import type { Answer, Doubt } from '@warranty-garage/domain/products/covered/answers';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { t } from '@/i18n';
import { reasonText } from '@/lib/contract-text';
import type { Format } from '@/lib/format';

const words = t.products.ask;

/** A longer term is a sentence, and no use as a search. */
const LONGEST_NAME = 30;

/** A phrase in the term's own words, which gets a definite answer where the owner's got a guess. */
export function sharperPhrase({ term, span }: Answer, asked: string): string | null {
  const text = term?.text.slice(...(span ?? [])) ?? '';
  if (!term || text.length > LONGEST_NAME) return null;
  if (looseKey(text) !== looseKey(asked)) return looseKey(`${term.system} ${text}`) === looseKey(asked) ? null : text;
  return term.system && `${term.system} ${text}`;
}

export function verdictStyle(answer: Answer): { label: string; tone: Tone; icon: IconName } {
  if (answer.verdict === 'covered') return { label: words.verdicts.covered, tone: 'good', icon: 'good' };
  if (answer.verdict === 'excluded') return { label: words.verdicts.excluded, tone: 'bad', icon: 'excluded' };
  if (answer.verdict !== 'suggestion') return { label: words.verdicts[answer.verdict], tone: 'neutral', icon: 'info' };
  const label = answer.term?.list === 'excluded' ? words.maybeExcluded : words.doubts[answer.doubt];
  return { label, tone: 'warning', icon: 'unknown' };
}

/** What to do about an answer that isn't definite. */
export function adviceFor(answer: Answer): string | undefined {
  if (answer.verdict !== 'suggestion') return undefined;
  const advice: Partial<Record<Doubt, string>> = words.advice;
  return answer.term?.list === 'excluded' && answer.doubt === 'condition'
    ? words.advice.excluded
    : advice[answer.doubt];
}

/** What stands between the term and a paid claim. */
export function cautionsFor({ contract, standing, benefits, term, verdict }: Answer, format: Format): string[] {
  if (term?.list === 'excluded') return [];
  const { maxOdometerKm, startOdometerKm, product } = contract;
  const mayBePastLimit =
    verdict === 'covered' && maxOdometerKm !== null && standing.limits.some(({ left }) => left === null);
  const uncheckedKm = verdict === 'covered' && startOdometerKm === null && product?.waitingPeriod?.distanceKm;
  return [
    standing.reason.kind === 'running' ? [] : reasonText(contract, standing, format),
    benefits.filter(({ usedUp }) => usedUp).map(({ name }) => words.usedUp(name)),
    mayBePastLimit ? words.distanceUnknown(format.distance(maxOdometerKm)) : [],
    uncheckedKm ? words.waitUnknown(format.distance(uncheckedKm), format.day(contract.startDate)) : [],
  ].flat();
}
