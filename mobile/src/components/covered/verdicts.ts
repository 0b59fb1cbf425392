import { looseKey } from '@warranty-garage/domain';
import type { Answer, Term } from '@warranty-garage/domain/products/covered/answers';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { t } from '@/i18n';
import { reasonText } from '@/lib/contract-text';
import type { Format } from '@/lib/format';

const words = t.products.ask;

/** A longer term is a sentence, and no use as a search. */
const LONGEST_NAME = 30;

/** A phrase in the term's own words, which gets a definite answer where the owner's got a guess. */
export function sharperPhrase({ text, system }: Term, asked: string): string | null {
  if (text.length > LONGEST_NAME) return null;
  if (looseKey(text) !== looseKey(asked)) return text;
  return system && `${system} ${text}`;
}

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
