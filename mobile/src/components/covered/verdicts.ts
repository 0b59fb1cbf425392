import type { Answer } from '@warranty-garage/domain/products/covered/answers';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { t } from '@/i18n';
import { reasonText } from '@/lib/contract-text';
import type { Format } from '@/lib/format';

const words = t.products.ask;

export function verdictLook(answer: Answer): { label: string; tone: Tone; icon: IconName } {
  if (answer.verdict === 'covered') return { label: words.verdicts.covered, tone: 'good', icon: 'good' };
  if (answer.verdict === 'excluded') return { label: words.verdicts.excluded, tone: 'bad', icon: 'excluded' };
  if (answer.verdict !== 'suggestion') return { label: words.verdicts[answer.verdict], tone: 'neutral', icon: 'info' };
  const label = answer.term?.list === 'excluded' ? words.maybeExcluded : words.doubts[answer.doubt];
  return { label, tone: 'warning', icon: 'unknown' };
}

/** What stands between the term and a paid claim. */
export function cautionsFor(answer: Answer, format: Format): string[] {
  const { contract, standing, benefits } = answer;
  const advice: Partial<Record<string, string>> = words.advice;
  const { maxOdometerKm } = contract;
  const mayBePastLimit = answer.verdict === 'covered' && maxOdometerKm !== null && standing.kmLeft === null;
  return [
    (answer.verdict === 'suggestion' && advice[answer.doubt]) || [],
    standing.reason.kind === 'running' ? [] : reasonText(contract, standing, format),
    benefits.filter(({ usedUp }) => usedUp).map(({ name }) => words.usedUp(name)),
    mayBePastLimit ? words.distanceUnknown(format.distance(maxOdometerKm)) : [],
  ].flat();
}
