const GROUPED = /^([1-9]\d{0,2}([,.\s'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/u;
const UNGROUPED = /^(\d+)(?:[.,](\d+))?$/;

/**
 * Reads a distance or count as people type it: `48,210`, `48.210,5` or `48 210`.
 * One separator before exactly three digits groups thousands, since no odometer shows three decimals.
 * Anything else gives null, never zero.
 */
export function parseTypedNumber(text: string): number | null {
  const typed = text.trim();
  const grouped = GROUPED.exec(typed);
  const [whole, fraction] = grouped ? [grouped[1], grouped[3]] : (UNGROUPED.exec(typed)?.slice(1) ?? []);
  return whole === undefined ? null : Number(`${whole.replace(/\D/g, '')}.${fraction ?? '0'}`);
}
