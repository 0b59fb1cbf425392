import type { ProductInput } from './schemas';
import type { Quote } from './table';

/** One text of a product, and its path there, such as `systems.2.parts.0`. */
export interface Clause {
  path: string;
  text: string;
}

export const clausesAt = (path: string, texts: string[]): Clause[] =>
  texts.map((text, at) => ({ path: `${path}.${at}`, text }));

/** Every text of a product that an answer may quote. */
export function clausesOf(product: ProductInput): Clause[] {
  const optional = (path: string, text: string | null) => (text === null ? [] : [{ path, text }]);
  return [
    ...clausesAt('duties', product.duties ?? []),
    ...clausesAt('claimSteps', product.claimSteps),
    ...clausesAt('covered', product.covered),
    ...product.systems.flatMap(({ name, parts }, at) => [
      { path: `systems.${at}.name`, text: name },
      ...clausesAt(`systems.${at}.parts`, parts),
    ]),
    ...product.benefits.flatMap(({ name, description }, at) => [
      { path: `benefits.${at}.name`, text: name },
      ...optional(`benefits.${at}.description`, description),
    ]),
    ...clausesAt('excluded', product.excluded),
    ...(['summary', 'transfer', 'cancellation'] as const).flatMap((field) => optional(field, product[field])),
  ];
}

/** The whole clause that a quote is from. It follows any path, so a field newer than this app can be quoted too. */
export function clauseText(product: ProductInput, [path]: Quote): string {
  const text = path
    .split('.')
    .reduce<unknown>((value, key) => (value as Record<string, unknown> | null)?.[key], product);
  return typeof text === 'string' ? text : '';
}

export const quotedWords = (product: ProductInput, quote: Quote): string =>
  clauseText(product, quote).slice(quote[1], quote[2]);

/** The benefit that a quote is from, if any. */
export function quotedBenefit({ benefits }: ProductInput, [path]: Quote) {
  const [field, at] = path.split('.');
  return field === 'benefits' ? benefits[Number(at)] : undefined;
}

/** The system that a quote is from, if any. */
export function quotedSystem({ systems }: ProductInput, [path]: Quote) {
  const [field, at] = path.split('.');
  return field === 'systems' ? systems[Number(at)] : undefined;
}
