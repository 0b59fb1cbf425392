import { type Asset, twinSuffixes, type TwinSuffixes } from '@warranty-garage/domain';

/** "2021 Ford F-150", plus a suffix if another asset has the same description. */
export const describeAsset = ({ year, make, model }: Pick<Asset, 'year' | 'make' | 'model'>, suffix?: string): string =>
  `${year} ${make} ${model}${suffix ? ` · ${suffix}` : ''}`;

const suffixCache = new WeakMap<Asset[], TwinSuffixes>();

/** Computed once for each version of the garage, however many screens ask. */
export function suffixesOf(garage: Asset[]): TwinSuffixes {
  const suffixes = suffixCache.get(garage) ?? twinSuffixes(garage);
  suffixCache.set(garage, suffixes);
  return suffixes;
}

/** The nickname, plus a suffix if another asset has the same one. */
export const uniqueName = ({ id, nickname }: Asset, garage: Asset[]): string =>
  [nickname, suffixesOf(garage).name.get(id)].filter(Boolean).join(' ');
