import type { Asset } from '../assets/schemas';
import { foldText } from '../common';
import { makeKey } from './makes';
import { isAlsoSoldWithEngine, namesAnotherModel, withoutLastTrim } from './trims';

export type NamedAsset = Pick<Asset, 'type' | 'make' | 'model' | 'fuel'>;

/** By make, what the VIN decoder or the maker writes and others leave out: "GLC-Class" is "GLC". */
const OPTIONAL_WORDS = new Map([
  ['mercedesbenz', /class\b/],
  ['polestar', /^ps/],
  ['tesla', /\bmodel/],
  ['toyota', /\(phev\)/],
]);

/** By make, how the badge of one engine names its model: a "330i" is a 3 Series, and a "C 300" a C-Class. */
const BADGES = new Map<string, [RegExp, string]>([
  ['bmw', [/^m?([1-8])\d\d[cl]?x?[id]$/, '$1series']],
  ['lexus', [/^([a-z]{2})\d{3}t?$/, '$1']],
  ['mercedesbenz', [/^([a-z]{1,3})\d{3}$/, '$1']],
]);

/** What follows the name of a model that is also sold with an engine alone. A VIN gives it only as the fuel. */
const POWERTRAIN_KEYS: Partial<Record<NonNullable<Asset['fuel']>, string[]>> = {
  hybrid: ['hybrid'],
  phev: ['pluginhybrid', 'phev', 'prime', '4xe', 'hybrid'],
  bev: ['electric', 'ev', 'lightning', 'recharge'],
};

/** A model's words, less the make that people repeat before it: "Mazda3" and "Mazda 3" are both "3". */
function modelWords(make: string, model: string): string[] {
  const brand = makeKey(make);
  const name = foldText(model).replaceAll('+', ' plus');
  const words = name.replace(OPTIONAL_WORDS.get(brand) ?? '', ' ').match(/\d\.\d\p{L}*|[\p{L}\p{N}]+/gu) ?? [];
  const [first = '', ...rest] = words;
  if (rest.length > 0 && makeKey(first) === brand) return rest;
  const number = first.startsWith(brand) ? first.slice(brand.length) : '';
  return /^\d+$/.test(number) ? [number, ...rest] : words;
}

/** The same for every spelling of a model: "F-150" and "f150" give one key. */
export const modelKey = (make: string, model: string): string => modelWords(make, model).join('');

/** A car's own key, then those with each trailing trim dropped. */
function keysWithoutTrim(make: string, words: string[]): string[] {
  if (words.length > 1 && words.at(-1) === 'hybrid') {
    return keysWithoutTrim(make, words.slice(0, -1)).map((key) => `${key}hybrid`);
  }
  const badge = BADGES.get(makeKey(make));
  const keys: string[] = [];
  for (let kept: string[] | null = words; kept; kept = withoutLastTrim(kept)) {
    const [key, dropped] = [kept.join(''), words.slice(kept.length)];
    keys.push(...[key, badge ? key.replace(...badge) : key].filter((each) => !namesAnotherModel(each, dropped)));
  }
  return [...new Set(keys)];
}

/** The keys that an asset answers to, closest first. Only cars have trims: an F 650 GS is no F 650. */
export function modelKeysOf({ type, make, model, fuel }: NamedAsset): string[] {
  if (type !== 'vehicle') return [modelKey(make, model)];
  const keys = keysWithoutTrim(make, modelWords(make, model));
  const powertrains = (fuel && POWERTRAIN_KEYS[fuel]) ?? [];
  const plainKeys = fuel === 'bev' ? keys.filter((key) => !isAlsoSoldWithEngine(key)) : keys;
  return [...powertrains.flatMap((powertrain) => keys.map((key) => key + powertrain)), ...plainKeys];
}

/** The key of every model that matches the asset, or is related to it, starts with one of these. */
export const modelKeyStarts = (asset: NamedAsset): string[] => [
  ...modelWords(asset.make, asset.model).slice(0, 1),
  ...modelKeysOf(asset),
];

/** Whether one name is the other with more words after it, as "Corolla Cross" is to "Corolla". */
export function areRelatedModels(make: string, one: string, other: string): boolean {
  const extend = (longer: string, shorter: string) => {
    const words = modelWords(make, longer);
    const key = modelKey(make, shorter);
    return words.some((_, index) => words.slice(0, index + 1).join('') === key);
  };
  return extend(one, other) || extend(other, one);
}
