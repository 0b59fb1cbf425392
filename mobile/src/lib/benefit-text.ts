import type { BenefitCap } from '@warranty-garage/domain';

import { t } from '@/i18n';

import type { Format } from './format';

/** A figure in a cap's unit, such as "$350" or "2 tires". */
export function quantityText(unit: BenefitCap['unit'], value: number, currency: string, format: Format): string {
  if (unit === 'money') return format.money(value, currency);
  return unit === 'days' ? t.contracts.days(value) : t.products.benefits[unit](value);
}

/** For a benefit whose deductible replaces the contract's. */
export const ownDeductibleLine = (amount: number, currency: string, format: Format): string =>
  amount === 0 ? t.contracts.deductible.noneLine : t.contracts.deductible.line(format.money(amount, currency));
