import { hasClass, type Part } from '../../parts/catalog';
import { coreWords } from '../../parts/names';
import { tokenize, wordsOf } from '../../parts/tokens';
import type { Quote } from '../table';
import type { Side } from './meaning';
import type { Phrase } from './phrases';

/** A phrase, with what its sentence says of it. */
export interface Finding extends Phrase {
  path: string;
  side: Side;
  condition?: Quote;
  /** Its condition decides whether it holds. Otherwise the condition is only shown, as a money limit is. */
  conditional?: boolean;
  /** It gives way to any other clause: "hoses, unless listed". */
  yields?: boolean;
}

export const quoteOf = ({ path, start, end }: Finding): Quote => [path, start, end];

export const OPTION =
  /\b(optional|options?\b(?! of)|surcharge|add-?on (cover|pack|plan)|upgrade|(additional|extra) (cost|charge|premium|fee)|(if|when|where) (purchased|selected|chosen|checked|paid))/i;

/** A limit of age or distance: "under 100,000 miles", "the first 3 months". */
export const AGE_LIMIT =
  /\b(under|over|than|up to|first|until|after|within|at|exceed\w*) (\w+ ){0,2}\(?\d[\d,k]*\)? ?(year|month|day|mile|km|kilomet)/i;

const MONEY_LIMIT = /^(up to|limited to|max\w*)\D{0,25}[$£€][\d,.]+( (per|a|each|in) [\w ]{1,25})?$/i;
const LISTED_ELSEWHERE =
  /^(unless|except|not|other than|if not)\b.{0,50}\b(listed|stated|specified|described|mentioned|named|noted|outlined|provided|covered (above|under|in|by))/i;
const INTERNAL_DAMAGE =
  /(damage|caused|result|fail).{0,80}(internal|within|lubricated|covered (part|comp|item)|above|listed)/is;
const WITH_REPAIR =
  /conjunction|connection with|part of|covered (repair|breakdown|claim|failure)|\b(during|required|necessary|needed)\b/i;
const FACTORY_FITTED = /(factory|manufacturer|oem).{0,12}(install|fitted|equip|only)/i;

const BOILERPLATE = new Set(
  `if when in event they it fail due to occur sudden unexpected unforeseen against from that which subject term condition
  during period result as defect material workmanship suffer use under caused by is are has have and , /`.split(/\s+/),
);

/** "When they fail" and "subject to the terms" are true of all cover, and so are no condition. */
export const isBoilerplate = (condition: string): boolean =>
  !/^(manual|mechanical)$|covered|above|factory|manufacturer|only|during (an? )?re/i.test(condition) &&
  !INTERNAL_DAMAGE.test(condition) &&
  coreWords(wordsOf(tokenize(condition))).every((word) => BOILERPLATE.has(word));

/** Whether a condition that opens a list is on one of its findings. An internal part is always damaged from inside. */
export const bearsOn = (condition: string, finding: Finding): boolean =>
  !INTERNAL_DAMAGE.test(condition) || WITH_REPAIR.test(condition) || !areAll(finding, 'internal');

/** In a longer list, a condition of a known kind is taken to be on the parts that it suits. */
const SHORT_LIST = 4;

/** The last item of a list, with those that "and", "or" or "/" join to it. */
export function lastItem(findings: Finding[]): Finding[] {
  let from = findings.length - 1;
  const areSystems = () => findings.slice(from - 1, from + 1).every(({ precision }) => precision === 'system');
  while (from > 0 && (findings[from]?.joined || (from < findings.length - 1 && areSystems()))) from -= 1;
  return findings.slice(Math.max(0, from));
}

export const hasParts = ({ parts }: Finding): boolean => parts.length > 0;

export const partsOf = (findings: Finding[]): Part[] => findings.flatMap(({ parts }) => parts);

export const isCauseOnly = (finding: Finding): boolean => !hasParts(finding) && finding.causes.length > 0;

/** Its parts, other than those `kept`, become ones that it only may mean. */
export function demote(finding: Finding, kept: Part[] = []): void {
  Object.assign(finding, { parts: kept, near: [...finding.parts, ...finding.near] });
}

export const areAll = (finding: Finding, ...classes: string[]) =>
  hasParts(finding) && finding.parts.every((part) => hasClass(part, ...classes));

interface Reach {
  /** The list that the condition follows, and everything before it in the sentence. */
  list: Finding[];
  sentence: Finding[];
  /** `aside` is in brackets. `whole` follows a comma or "are covered", and so speaks of the whole list. */
  placement: 'aside' | 'whole' | 'bare';
}

/** The findings that a condition on cover is about. */
export function reachOf(condition: string, { list, sentence, placement }: Reach): Finding[] {
  const isWhole = placement === 'whole' || list.length <= SHORT_LIST;
  if (INTERNAL_DAMAGE.test(condition) && !WITH_REPAIR.test(condition)) {
    const suited = sentence.filter((finding) => areAll(finding, 'housing'));
    const near = (isWhole ? list : lastItem(list)).filter((finding) => !areAll(finding, 'internal'));
    return suited.length + near.length > 0 ? [...suited, ...near] : list;
  }
  if (placement === 'whole') return list;
  const suited = list.filter((finding) => areAll(finding, 'seal', 'gasket', 'fluid', 'filter'));
  if (WITH_REPAIR.test(condition) && (suited.length > 0 || !isWhole)) {
    return [...suited, ...(suited.some((finding) => finding === list.at(-1)) ? [] : lastItem(list))];
  }
  return placement === 'aside' || FACTORY_FITTED.test(condition) ? lastItem(list) : list;
}

/** Attaches a condition, whose words are `text`, to a finding on either side. */
export function attachCondition(finding: Finding, text: string, condition: Quote): void {
  if (!finding.conditional) finding.condition = condition;
  // Such a condition is about the very parts that are listed by name elsewhere.
  const reachesNames = areAll(finding, 'housing') ? INTERNAL_DAMAGE : finding.side === 'excluded' && AGE_LIMIT;
  if (finding.precision === 'class' && reachesNames && reachesNames.test(text)) finding.precision = 'named';
  const isException = /^(unless|except)/i.test(text);
  const comesWithRepair = isException && WITH_REPAIR.test(text);
  if (finding.side === 'covered') {
    finding.conditional ||= !MONEY_LIMIT.test(text);
    // "The transfer case, if damaged by an internal part" is its housing.
    const housings = finding.parts.filter((part) => hasClass(part, 'housing'));
    if (finding.precision === 'system' && housings.length > 0 && INTERNAL_DAMAGE.test(text)) {
      Object.assign(finding, {
        precision: 'class',
        parts: housings,
        near: finding.parts.filter((part) => hasClass(part, 'internal')),
      });
    }
  } else if ((isException && OPTION.test(text)) || (comesWithRepair && areAll(finding, 'service'))) {
    Object.assign(finding, { side: 'covered', conditional: true, yields: true });
  } else if (LISTED_ELSEWHERE.test(text) || comesWithRepair) {
    finding.yields = true;
  } else finding.conditional = true;
}
