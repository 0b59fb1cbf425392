import type { Balance } from '@warranty-garage/domain';

import { table } from './frame';
import { money } from './frame/values';

/** Empty for a contract without caps. */
export function balanceTable({ balances, currency }: { balances: Balance[]; currency: string }): string {
  const figure = ({ unit }: Balance, value: number) =>
    unit === 'money' ? money(value, currency) : `${value} ${value === 1 ? unit.slice(0, -1) : unit}`;
  return table(
    balances,
    {
      benefit: (cap) => cap.benefit,
      limit: (cap) => `${figure(cap, cap.limit)} per ${cap.per}`,
      left: (cap) => (cap.per === 'claim' ? null : figure(cap, cap.left)),
      resets: (cap) => cap.renewsOn,
    },
    '',
  );
}
