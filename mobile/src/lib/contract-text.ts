import {
  type Contract,
  type ContractNotice,
  type ContractStanding,
  isRepairClaim,
  type Limit,
  limitOfKind,
  localDay,
  type Waiting,
} from '@warranty-garage/domain';

import { t } from '@/i18n';

import type { Format } from './format';
import { amountsLeft, limitText } from './limit-text';

function waitingText({ daysLeft, untilKm, kmLeft }: Waiting, format: Format): string {
  const days = daysLeft === null ? null : t.contracts.days(daysLeft);
  if (untilKm !== null && kmLeft === null) return t.contracts.reason.waitingUntil(days, format.distance(untilKm));
  const distance = untilKm === null || kmLeft === null ? null : format.distanceBetween(untilKm - kmLeft, untilKm);
  return t.contracts.reason.waiting([days, distance].filter((part) => part !== null));
}

/** A contract's status with its reason, such as "Expired: passed 100,000 mi". */
export function reasonText(contract: Contract, { reason }: ContractStanding, format: Format): string {
  const words = t.contracts.reason;
  const end = format.day(contract.endDate);
  switch (reason.kind) {
    case 'running':
      return contract.maxOdometerKm === null || !showsMileage(contract)
        ? words.running(end)
        : words.runningWithLimit(end, format.distance(contract.maxOdometerKm));
    case 'waiting':
      return waitingText(reason, format);
    case 'not_started':
      return words.notStarted(format.day(contract.startDate));
    case 'past_end_date':
      return words.pastEndDate(end);
    case 'past_limit':
      return words.pastLimit(limitText(reason.limit, format).end);
    case 'ended_early':
      return words.endedEarly;
    case 'cancelled':
      return contract.cancelDate ? words.cancelledOn(format.day(contract.cancelDate)) : words.cancelled;
    case 'pending':
      return words.pending;
  }
}

export const noticeText = ({ reason, at }: ContractNotice, format: Format): string =>
  t.contracts.notices[reason].title(format.day(localDay(new Date(at))));

/** A product that doesn't go by mileage shows a distance limit only once it is close or passed. */
export const shownLimits = (contract: Contract, limits: Limit[]): Limit[] =>
  limits.filter(
    ({ kind, endingSoon, reached }) => kind !== 'distance' || showsMileage(contract) || endingSoon || reached,
  );

/** What is left of a running contract's nearest limit. */
export function leftText(contract: Contract, { limits }: ContractStanding, format: Format): string {
  if (limitOfKind(limits, 'time')?.left === 0) return t.contracts.headline.lastDay;
  const [nearest = ''] = amountsLeft(shownLimits(contract, limits), format);
  return t.contracts.headline.left(nearest);
}

export const hasEnded = ({ status }: ContractStanding): boolean => status === 'expired' || status === 'cancelled';

/** Mileage has no bearing on a product that pays after a total loss. */
export const showsMileage = ({ product }: Contract): boolean => isRepairClaim(product?.kind ?? null);

export function deductibleText({ deductible, currency, product }: Contract, format: Format): string {
  const words = t.contracts.deductible;
  if (deductible === null) return words.unknown;
  if (deductible === 0) return words.none;
  const amount = format.money(deductible, currency);
  return product?.deductibleRule ? words.per(amount, words.rule[product.deductibleRule.per]) : amount;
}

export const isWaivedAtSeller = ({ deductible, product }: Contract): boolean =>
  !!deductible && !!product?.deductibleRule?.waivedAtSeller;

export const deductibleLine = (contract: Contract, format: Format): string =>
  contract.deductible === 0
    ? t.contracts.deductible.noneLine
    : t.contracts.deductible.line(deductibleText(contract, format));
