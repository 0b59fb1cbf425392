import { looseKey } from '../common';

/** Equipment levels, drives and cabs, which share their model's manual. Any other word may name another model. */
const TRIM_WORDS = new Set(
  `l s t ce dx ex exl lx si le se xle xse sr sr5 trd sel ses sl sv sle slt ls lt 1lt 2lt 3lt ltz rs rst ss lz z71 wt at4
  xl xlt stx gl gls gt gs sx sxt es rt rtl hse t5 t6 b5 base sport touring limited unlimited platinum premium premier
  preferred luxury elite titanium signature select ultimate lariat raptor tremor badlands wildtrak denali elevation
  laredo latitude altitude overland summit trailhawk rubicon sahara willys laramie longhorn rebel tradesman wilderness
  onyx nightshade adventure trailsport calligraphy avenir essence reserve prestige momentum inscription technology
  advance pro plus edition special performance plaid awd fwd rwd 2wd 4wd 4x2 4x4 quattro xdrive 4matic 4motion turbo
  ecoboost hemi v6 v8 sedan supercrew supercab crewmax`.split(/\s+/),
);

/** Their words mean nothing alone: "Grand Touring" is a trim, and "Elantra N" is no "N Line". */
const TWO_WORD_TRIMS = new Set(
  `King Ranch, Big Horn, Big Bend, Outer Banks, High Country, Trail Boss, Off-Road, Grand Touring, Long Range,
  Standard Range, Extended Range, Dual Motor, Crew Cab, Double Cab, Quad Cab, Regular Cab, Extended Cab, Super Duty,
  N Line, R-Line, X-Line, GT-Line, F Sport, A-Spec, SH-AWD, PRO-4X, R/T`
    .split(',')
    .map(looseKey),
);

/** An engine, as in "2.5i" and "xDrive40i". */
const ENGINE = /^(\d\.\d[a-z]?|[sx]drive\d\di)$/;

/** Models of their own, whose names read as another model and a trim. */
const SEPARATE_MODELS = new Set(
  Object.entries({
    Sport: 'Bronco, Discovery, Explorer, Montero, Outlander, Pajero, Range Rover, Rogue, Santa Fe, Sidekick',
    Limited: 'Acadia, Cruze, Impala, Malibu, Sierra, Sierra 1500, Silverado, Silverado 1500, Tiguan, Traverse',
    L: '500, A8, Grand Cherokee, Grand Wagoneer, Navigator, Wagoneer',
    XL: 'Santa Fe, Yukon',
    GT: '3 Series, 5 Series, 6 Series, AMG, Elantra, e-tron',
    RS: 'Focus, TT',
    S: 'Wagoneer',
    LT: 'Mark',
    Plus: 'Prius',
    Select: 'Rogue',
    Touring: 'Elantra',
  }).flatMap(([word, models]) => models.split(',').map((model) => looseKey(model + word))),
);

/** Sold both with an engine and as an electric model, which has a manual of its own. */
const ALSO_WITH_ENGINE = new Set(
  `500, B, Blazer, Charger, Clarity, Cooper, Countryman, Equinox, Escalade, F-150, Fit, Focus, Fortwo, G, G80, Golf, GV70,
  Hardtop, Ioniq, Kona, Macan, Niro, ProMaster, RAV4, Sierra, Silverado, Soul, Spark, Sprinter, Transit, XC40`
    .split(',')
    .map(looseKey),
);

export const isAlsoSoldWithEngine = (key: string): boolean => ALSO_WITH_ENGINE.has(key);

/** A model's words without the trim that ends them, or null if none does. */
export function withoutLastTrim(words: string[]): string[] | null {
  const last = words.at(-1) ?? '';
  if (words.length > 2 && TWO_WORD_TRIMS.has(words.slice(-2).join(''))) return words.slice(0, -2);
  return words.length > 1 && (TRIM_WORDS.has(last) || ENGINE.test(last)) ? words.slice(0, -1) : null;
}

/** Whether any of the words after a model makes it another, as the last does in "Yukon Denali XL". */
export const namesAnotherModel = (key: string, words: string[]): boolean =>
  words.some((word) => SEPARATE_MODELS.has(key + word));
