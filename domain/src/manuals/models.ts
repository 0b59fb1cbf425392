import { foldText, looseKey } from '../common';
import { makeKey } from './makes';

/** Equipment levels, drives and bodies, which share their model's manual. Any other word may name another model. */
const TRIM_WORDS = new Set(
  `l s ce dx ex exl lx si le se xle xse sr sr5 trd sel ses sl sv sle slt ls lt ltz rs rst ss lz z71 xl xlt stx gl gls gt
  gs sx sxt es base sport touring limited platinum premium premier preferred luxury elite titanium signature select
  ultimate lariat raptor king ranch denali laredo latitude overland summit trailhawk rubicon sahara laramie tradesman
  big horn high country wilderness nightshade adventure off road pro plus edition special long standard extended range
  performance plaid dual motor awd fwd rwd 2wd 4wd 4x2 4x4 quattro xdrive 4matic 4motion turbo v6 v8 sedan coupe crew
  cab supercrew supercab`.split(/\s+/),
);

/** Models of their own, whose names read as another model and a trim. */
const SEPARATE_MODELS = new Set(
  [
    ...['Bronco', 'Discovery', 'Montero', 'Outlander', 'Pajero', 'Range Rover', 'Rogue', 'Santa Fe'].map(
      (model) => `${model} Sport`,
    ),
    ...['Cruze', 'Impala', 'Malibu', 'Tiguan'].map((model) => `${model} Limited`),
    ...['Elantra GT', 'Elantra Touring', 'Grand Cherokee L', 'Rogue Select', 'Santa Fe XL', 'Yukon XL'],
    ...['Sportster S', 'Wagoneer L', 'Wagoneer S', 'Model S', 'AMG GT', 'Prius Plus'],
  ].map(looseKey),
);

const ENGINE_SIZE = /\s\d\.\d\s?[lti]?\b/g;

/** A model's words, less the make that people repeat before it: "Mazda3" and "Mazda 3" are both "3". */
function modelWords(make: string, model: string): string[] {
  const words =
    foldText(model)
      .replace(ENGINE_SIZE, ' ')
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  const [first = '', ...rest] = words;
  const brand = makeKey(make);
  if (rest.length > 0 && makeKey(first) === brand) return rest;
  const number = first.startsWith(brand) ? first.slice(brand.length) : '';
  return /^\d+$/.test(number) ? [number, ...rest] : words;
}

/** The same for every spelling of a model: "F-150" and "f150" give one key. */
export const modelKey = (make: string, model: string): string => modelWords(make, model).join('');

/** The keys that a model answers to, longest first: its own, then with each trailing trim word dropped. */
export function modelKeysWithoutTrim(make: string, model: string): string[] {
  const words = modelWords(make, model);
  const keys = [words.join('')];
  while (words.length > 1 && !SEPARATE_MODELS.has(words.join('')) && TRIM_WORDS.has(words.pop() ?? '')) {
    keys.push(words.join(''));
  }
  return keys;
}

/** Whether one name is the other with more words after it, as "Corolla Cross" is to "Corolla". */
export function areRelatedModels(make: string, one: string, other: string): boolean {
  const extend = (longer: string, shorter: string) => {
    const words = modelWords(make, longer);
    const key = modelKey(make, shorter);
    return words.some((_, index) => words.slice(0, index + 1).join('') === key);
  };
  return extend(one, other) || extend(other, one);
}
