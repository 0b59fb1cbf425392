import type { BenefitUse } from '@warranty-garage/domain';

// A benefit's use as staff write it, in an option or a spreadsheet's cell.

export const BENEFIT_USE_HINT = 'Write it like "Towing=85", "Rental car=120/3days" or "Tire replacement=380/2tires".';

const COUNT = /^(\d{1,9}) ?(d|days?|visits?|tires?)$/i;
const COUNT_FIELDS = ['days', 'visits', 'tires'] as const;

/** Null unless it follows `BENEFIT_USE_HINT`. `readAmount` throws for a bad amount. */
export function parseBenefitUse(typed: string, readAmount: (text: string) => number): BenefitUse | null {
  const [benefit, figures = '', ...rest] = typed.split('=').map((part) => part.trim());
  if (!benefit || rest.length > 0) return null;
  const parts = figures.split('/').flatMap((part) => part.trim() || []);
  const given = parts.map((part) => {
    const [, count, unit] = COUNT.exec(part) ?? [];
    const field = COUNT_FIELDS.find((name) => unit && name.startsWith(unit.toLowerCase()));
    return field ? ([field, Number(count)] as const) : (['amount', readAmount(part)] as const);
  });
  if (new Map(given).size < given.length) return null;
  return { benefit, amount: 0, days: 0, visits: 1, ...Object.fromEntries(given) };
}

export function formatBenefitUse({ benefit, amount, days, visits, tires }: BenefitUse): string {
  const counts = [
    days ? `${days}days` : [],
    visits === 1 ? [] : `${visits}visits`,
    tires === undefined ? [] : `${tires}tires`,
  ];
  return `${benefit}=${[amount.toFixed(2), ...counts.flat()].join('/')}`;
}
