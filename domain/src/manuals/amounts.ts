/** How each kind of figure is written. A table may name the unit once, in brackets. */
export const FIGURES = {
  volume:
    /\d ?(?:(?:US|U\.S\.|Imp\.?) ?)?(?:quarts?|qts?|gallons?|gals?|pints?|fl\.? ?oz|ml|ltrs?|lit(?:er|re)s|cu\.? ?ft)\b|\d (?:lit(?:er|re)|l)\b(?! ?(?:[VI]\d|\d-cyl|engine|turbo|diesel|gas|petrol|eco|[TM][SDP]I))|\((?:lit(?:er|re)s|quarts|gallons)\)/i,
  pressure: /\d ?(?:psi|kpa|bar|kgf?\/cm)|\((?:psi|kpa|bar)\)/i,
  torque: /\d ?(?:n[ ·•.-]?m\b|(?:ft|foot)[ ·•./-]{0,2}(?:lb|pound)|lbf?s?[ ·•./-]{0,2}ft|kgf?[ ·•.-]m\b)/i,
  weight: /\d ?(?:lbs?|pounds|kgs?)\b(?![ ·•./-]{0,2}(?:ft|cm|m\b))|\((?:in )?(?:kg|lbs?)\.?\)/i,
  interval:
    /\d(?:00 ?(?:miles|mi|kms?|kilomet(?:er|re)s)|[ -]?(?:months?|years?|hours))\b|\b(?:once a|every) (?:week|month|year|\w+ years)|\bmonthly\b/i,
  speed: /\d ?(?:mph|km\/h|kmph|knots)\b/i,
  length: /\d ?(?:mm|cm|inch(?:es)?|feet|met(?:er|re)s)\b|\d in[.)]|\d in \(|\((?:mm|in)\)/i,
  electrical: /\d ?(?:[VWA]|Ah|kWh?|[Vv]olts?|[Ww]atts?|[Aa]mps?)\b(?!-\d)/,
  viscosity: /\b\d{1,2} ?W ?[/–-]? ?[1-6]\d\b/,
  octane: /\b(?:8[579]|9[0-8])\b.{0,12}\b(?:[Oo]ctane|RON|AKI)|(?:[Oo]ctane|\bRON|\bAKI)\b.{0,40}\b(?:8[579]|9[0-8])\b/,
  brakeFluid: /\bDOT[ -]?[345]\b/,
  coinCell: /\bCR ?\d{4}/,
  tireSize: /\d{2,3}\/\d{2} ?(?:Z?R|-) ?\d{2}/,
} satisfies Record<string, RegExp>;

export type FigureKind = keyof typeof FIGURES;

const LIQUID =
  /\b(?:oil|coolant|anti-?freeze|fluid|fuel|gas|gasoline|petrol|diesel|def|adblue|water|tank|trunk|boot)\b/;
const WHICH = /\b(?:what|which|type|kind|grade|size|spec\w*|recommended)\b/;
export const HOW_OFTEN =
  /\bhow (?:often|many (?:miles|km))\b|\binterval|\bwhen (?:to|do|should|is|does)\b.*\b(?:change|replace|service|rotate|due)/;
const HOW_MUCH = /\b(?:how (?:much|many|big|large|heavy)|capacit\w+|size|amount|quantity|volume|limit|max\w*|rating)\b/;

/** A question asks for a kind of figure if it has every pattern of a row. The first such row counts. */
const QUESTIONS: [FigureKind, ...RegExp[]][] = [
  ['interval', HOW_OFTEN],
  ['torque', /\btorque|\bhow tight|\b(?:ft|foot)[ -]?(?:lbs?|pounds)\b/],
  ['pressure', /\b(?:psi|kpa)\b|\bhow much air\b/],
  ['pressure', /\bpressures?\b/, /^(?!.*\b(?:light|lamp|warning|reset|sensors?|monitor\w*|wash\w*|oil|low|check)\b)/],
  ['volume', /\b(?:quarts?|gallons?|lit(?:er|re)s?)\b/],
  ['weight', HOW_MUCH, /\b(?:tow\w*|trailer|caravan|carry|haul|load|weight|roof|pull|heavy)\b/],
  ['weight', /\b(?:payload|gvwr|gcwr|weighs?|(?:curb|kerb|tongue|nose|gross) weight)\b/],
  ['volume', HOW_MUCH, LIQUID],
  ['viscosity', /\bviscosity|\boil weight|\bweight oil/],
  ['viscosity', WHICH, /\boil\b(?! (?:filter|light|life|pressure|level))/],
  ['octane', /\b(?:octane|premium|unleaded)\b|\bregular (?:gas|fuel)/],
  ['octane', WHICH, /\b(?:gas|gasoline|petrol|fuel)\b(?! (?:cap|door|gauge|light|filter|tank|economy))/],
  ['brakeFluid', WHICH, /\bbrake (?:fluid|oil)\b/],
  ['coinCell', /\b(?:key|fob|remote)\b/, /\bbattery\b/, WHICH],
  ['tireSize', /\b(?:t[iy]res?|wheels?)\b/, /\bsizes?\b/],
  ['speed', /\bhow fast\b|\b(?:top|max\w*|what) speed\b/],
  [
    'length',
    /\bhow (?:deep|wide|tall|thick)\b|\b(?:gap|depth|clearance|slack|free ?play|dimensions|length|width|wheelbase)\b/,
  ],
  ['electrical', /\b(?:watt\w*|amps|amperage|voltage)\b/],
];

export function figureAskedFor(question: string): FigureKind | null {
  const lowered = question.toLowerCase();
  return QUESTIONS.find(([, ...patterns]) => patterns.every((pattern) => pattern.test(lowered)))?.[0] ?? null;
}

/** The index lists each figure under a term that no word can be. */
export const figureTerm = (kind: string): string => `#${kind}`;
