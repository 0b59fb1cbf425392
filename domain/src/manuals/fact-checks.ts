import type { FactRule } from './fact-rules';
import type { QuickFact } from './text';

export type Excerpt = Omit<QuickFact, 'kind'>;

/** A variant that fewer pages name is mentioned only in passing. */
const PAGES_FOR_VARIANT = 6;

const textOf = ({ section, lines }: Excerpt) => [section, ...lines].join('\n');
/** A rule's pattern may start at a figure's last digit. This one takes the whole number. */
const wholeFigures = ({ figure }: FactRule) => new RegExp(`[\\d.,]{0,8}(?:${figure.source})`, `${figure.flags}g`);
const numbersIn = (text: string): string[] => text.match(/\d+(?:[.,]\d+| ?W\W{0,3}\d\d)?/g) ?? [];
const digitsOf = (number: string) => number.replace(/\D/g, '');

/** A table with a column for each engine may say the same in several of them. */
export function withoutRepeats(excerpts: Excerpt[]): Excerpt[] {
  const seen = new Set<string>();
  return excerpts.filter((excerpt) => !seen.has(textOf(excerpt)) && seen.add(textOf(excerpt)));
}

/** Quotations that differ only in their figures don't say which of them is the owner's. */
export const areToldApart = (excerpts: Excerpt[], rule: FactRule): boolean =>
  new Set(excerpts.map((excerpt) => textOf(excerpt).replace(wholeFigures(rule), ''))).size === excerpts.length;

/** Each of the `nearby` lines that states this fact must have its figures quoted: it may be another engine's. */
export function hasEveryFigure(excerpts: Excerpt[], nearby: string[], rule: FactRule): boolean {
  const quoted = new Set(excerpts.map(textOf).flatMap(numbersIn).map(digitsOf));
  return nearby
    .filter((line) => rule.label.test(line) && !rule.other.test(line))
    .flatMap((line) => line.match(wholeFigures(rule)) ?? [])
    .flatMap(numbersIn)
    .every((number) => quoted.has(digitsOf(number)));
}

/** A manual for gasoline and diesel engines must not show only the one's fuel. */
export function hasEveryVariant(excerpts: Excerpt[], pages: string[], { variants = [] }: FactRule): boolean {
  const quoted = excerpts.map(textOf).join('\n');
  return variants.every(
    (variant) => variant.test(quoted) || pages.filter((page) => variant.test(page)).length < PAGES_FOR_VARIANT,
  );
}
