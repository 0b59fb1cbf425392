import { HOW_OFTEN } from '../amounts';
import { termsOf } from './terms';

/** A part that every manual has, and that names many subjects from one angle. */
export interface SectionKind {
  /** Phrases, one of which its heading has. */
  headings: string[][];
  /** What a question from that angle says. */
  question: RegExp;
}

/** Lights that aren't on the dashboard. */
const LAMPS =
  'fog|head|tail|dome|map|reading|interior|inside|cabin|courtesy|ambient|mood|reverse|reversing|backup|hazard|running|daytime|parking|side|plate|cargo|bed|trunk|boot|puddle|trailer|stop|traffic|at|at red|auto|automatic';

const KINDS: [headings: string, question: RegExp][] = [
  [
    'warning light, indicator, control light, telltale, tell tale, message, symbol',
    new RegExp(
      `^(?!.*\\b(?:bulbs?|dim|(?:${LAMPS}) (?:light|lamp)s?)\\b).*\\w (?:light|lamp|symbol|icon|message|indicator)s?\\b`,
    ),
  ],
  [
    'troubleshooting, trouble shooting, malfunction, fault, failure, not, emergency operation, emergency opening, emergency closing, emergency unlocking, emergency release, manual release, frequently asked',
    /\b(?:(?:wo|ca|do|does|did|is|are)n['’]?t|not|cannot|stuck|jammed|broken|stopped|fail\w*|fault\w*|malfunction\w*|trouble\w*)\b/,
  ],
  [
    'specifications, technical data, technical information, engine data, capacities, dimensions, weights, performance, lubricants',
    /\bhow (?:much|many|big|wide|tall|heavy|long is)\b|\b(?:size|capacity|type|grade|spec\w*|torque|weigh\w*|dimensions|top speed|horsepower|clearance)\b|\b(?:what|which) (?:kind|engine oil|oil|coolant|spark|\w+ fluid)\b/,
  ],
  ['schedule, maintenance plan, service plan, periodic, maintenance chart, service interval', HOW_OFTEN],
  ['cleaning, care, washing', /\b(?:clean\w*|wash(?:ing|ed)?|stains?|spill\w*|wax\w*|polish\w*|rust\w*|dirty?|care)\b/],
  ['bulb', /\b(?:bulbs?|burn(?:ed|t))\b|lights? (?:is )?out\b|\b(?:chang|replac)\w+ .*(?:light|lamp)/],
  ['fuse', /\bfuse/],
  ['voice', /\b(?:voice|speak|speech|talk|say|siri|alexa)\b/],
  ['trailer', /\b(?:trailer|caravan|camper|tow\w*|hitch|tongue|pull|haul)\b/],
];

export const SECTION_KINDS: SectionKind[] = KINDS.map(([headings, question]) => ({
  headings: headings.split(', ').map(termsOf),
  question,
}));

const QUALIFIERS = termsOf(
  'monitoring limitations precautions certification videos glossary definitions grading rear adaptive',
);

/** The words that make a heading a special case which the question doesn't ask about. */
export const unaskedQualifiers = (isAsked: (term: string) => boolean): string[] =>
  [...QUALIFIERS, ...(isAsked('rear') ? ['front'] : [])].filter((term) => !isAsked(term));
