import type { OutdatedOdometer, RatedCoverage } from '@warranty-garage/domain';
import { type Answer, type ContractAnswer, mayPay } from '@warranty-garage/domain/products/covered/answers';
import { SPECIALTIES } from '@warranty-garage/domain/products/covered/kinds';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { t } from '@/i18n';
import { reasonText } from '@/lib/contract-text';
import type { Format } from '@/lib/format';
import { amountsLeft } from '@/lib/limit-text';

const words = t.products.ask;

const STYLES: Record<Answer['verdict'], [Tone, IconName]> = {
  covered: ['good', 'good'],
  not_excluded: ['good', 'good'],
  usually_covered: ['accent', 'coverage'],
  benefit: ['accent', 'benefit'],
  rule: ['accent', 'contract'],
  conditional: ['warning', 'warning'],
  event: ['warning', 'warning'],
  check_odometer: ['warning', 'odometer'],
  unclear: ['warning', 'unknown'],
  mixed: ['warning', 'unknown'],
  waiting: ['warning', 'waiting'],
  used_up: ['warning', 'excluded'],
  excluded: ['bad', 'excluded'],
  not_listed: ['neutral', 'excluded'],
  not_in_force: ['neutral', 'time'],
  unknown: ['neutral', 'info'],
  no_terms: ['neutral', 'info'],
};

function verdictLabel(answer: Answer): string {
  if (answer.verdict !== 'event') return words.verdicts[answer.verdict];
  const event = SPECIALTIES[answer.contract.product?.kind ?? 'other']?.event;
  return event ? words.events[event] : words.verdicts.conditional;
}

export function verdictStyle(answer: Answer): { label: string; tone: Tone; icon: IconName } {
  const [tone, icon] = STYLES[answer.verdict];
  return { label: verdictLabel(answer), tone, icon };
}

export const payerName = (answer: Answer): string =>
  answer.payer === 'factory' ? words.factory.title : answer.contract.productName;

export const factoryLeftText = (
  { limits }: RatedCoverage,
  outdated: OutdatedOdometer | null,
  format: Format,
): string => (outdated?.probablyPassed ? t.limits.outdated.headline : words.factory.left(amountsLeft(limits, format)));

/** What a verdict means, where its quote doesn't say. */
export function adviceFor({ verdict, contract: { product } }: ContractAnswer): string | null | undefined {
  if (verdict === 'event') return product?.summary;
  if (verdict === 'no_terms' && product) return words.needsRefresh;
  if (verdict === 'not_listed' && product?.scope !== 'listed') return product?.summary;
  const advice: Partial<Record<typeof verdict, string>> = words.advice;
  return advice[verdict];
}

/** What stands between the terms and a paid claim. */
export function cautionsFor({ contract, standing, benefits, verdict }: ContractAnswer, format: Format): string[] {
  const { maxOdometerKm, startOdometerKm, product } = contract;
  const mayBePastLimit = mayPay(verdict) && maxOdometerKm !== null && standing.limits.some(({ left }) => left === null);
  const uncheckedKm = mayPay(verdict) && startOdometerKm === null && product?.waitingPeriod?.distanceKm;
  return [
    standing.reason.kind === 'running' || verdict === 'excluded' ? [] : reasonText(contract, standing, format),
    benefits.filter(({ usedUp }) => usedUp).map(({ name }) => words.usedUp(name)),
    mayBePastLimit ? words.distanceUnknown(format.distance(maxOdometerKm)) : [],
    uncheckedKm ? words.waitUnknown(format.distance(uncheckedKm), format.day(contract.startDate)) : [],
  ].flat();
}
