import { type Day, daysBetween, roundToMetre } from '../common';

/** What each kind of limit is measured on. A new kind starts here, and the compiler lists the tables that lack it. */
export interface LimitScales {
  time: Day;
  /** The odometer, in km. */
  distance: number;
}

export type LimitKind = keyof LimitScales;

export const EXPIRING_DAYS = 60;
export const EXPIRING_KM = 1600;

interface LimitRule<Value> {
  between: (from: Value, to: Value) => number;
  endingSoonAt: number;
}

const RULES: { [Kind in LimitKind]: LimitRule<LimitScales[Kind]> } = {
  time: { between: daysBetween, endingSoonAt: EXPIRING_DAYS },
  distance: { between: (from, to) => roundToMetre(to - from), endingSoonAt: EXPIRING_KM },
};

const LIMIT_KINDS = Object.keys(RULES) as LimitKind[];

interface Span<Value> {
  start: Value;
  end: Value;
  /** Null without a reading. */
  current: Value | null;
  /** `end` was stored rounded down to a whole number. */
  roundedDown?: boolean;
}

/** What a coverage or contract runs for. Null where it has no such limit. */
export type LimitSpans = { [Kind in LimitKind]: Span<LimitScales[Kind]> | null };

interface Usage {
  /** In days or km. Null without a reading. */
  left: number | null;
  /** From 0 to 1. Null without a reading. */
  used: number | null;
  reached: boolean;
  /** Close, and not yet reached. */
  endingSoon: boolean;
}

export type Limit<Kinds extends LimitKind = LimitKind> = {
  [Kind in Kinds]: { kind: Kind } & Span<LimitScales[Kind]> & Usage;
}[Kinds];

/** A factory coverage ends at its limit (`exclusive`). A contract is good through it (`inclusive`). */
type Boundary = 'exclusive' | 'inclusive';

const UNKNOWN: Usage = { left: null, used: null, reached: false, endingSoon: false };

function usage<Value>({ start, end, current }: Span<Value>, rule: LimitRule<Value>, boundary: Boundary): Usage {
  if (current === null) return UNKNOWN;
  const left = rule.between(current, end);
  const whole = rule.between(start, end);
  const used = whole > 0 ? Math.min(1, Math.max(0, 1 - left / whole)) : 1;
  const reached = boundary === 'inclusive' ? left < 0 : left <= 0;
  return { left, used, reached, endingSoon: !reached && left <= rule.endingSoonAt };
}

/** The limits of one coverage or contract, time first. The first one reached ends it. */
export function measureLimits(spans: LimitSpans, boundary: Boundary): Limit[] {
  function measure<Kind extends LimitKind>(kind: Kind): Limit<Kind>[] {
    const span: Span<LimitScales[Kind]> | null = spans[kind];
    return span ? [{ kind, ...span, ...usage(span, RULES[kind], boundary) }] : [];
  }
  return LIMIT_KINDS.flatMap((kind) => measure(kind));
}

export const limitOfKind = <Kind extends LimitKind>(limits: Limit[], kind: Kind) =>
  limits.find((limit): limit is Extract<Limit, { kind: Kind }> => limit.kind === kind);

const urgency = ({ used, endingSoon, reached }: Limit) => (used ?? 0) + Number(endingSoon || reached);

/** The limits that have a reading: those that are close, then the most used. */
export const nearestFirst = (limits: Limit[]): Limit[] =>
  limits.filter(({ left }) => left !== null).sort((a, b) => urgency(b) - urgency(a));

/** Days until the first limit is reached, if each is used up as fast as it has been. For ordering, not for showing. */
export function estimatedDaysLeft(limits: Limit[]): number {
  const time = limitOfKind(limits, 'time');
  if (!time?.current || time.left === null) return Number.MAX_SAFE_INTEGER;
  const elapsed = daysBetween(time.start, time.current);
  const estimates = limits.flatMap(({ used }) => (used && elapsed > 0 ? Math.round(elapsed / used) - elapsed : []));
  return Math.min(time.left, ...estimates);
}
