import { hasClass, isMechanical, systemsOf } from '../../parts/catalog';
import { coreWords, familyOf, headOf } from '../../parts/names';
import { AMBIGUOUS_WORDS, GENERIC_WORDS, type Token, tokenize, wordsOf } from '../../parts/tokens';
import { type Context, contextOfSystems } from './context';
import { isSpread, type Meaning, meaningOf, namedMeaning, type Side } from './meaning';
import type { Span } from './sentences';

/** The words between two of ",", "and", "or" and "/". */
export interface Conjunct extends Span {
  tokens: Token[];
  /** It follows "and", "or" or "/" with no comma. */
  joined: boolean;
}

/** The meaning of the conjunct before, and the words that it can lend. */
type Lender = Meaning & { lends: string[] };

/** Where a conjunct stands. */
export interface Surroundings {
  context: Context;
  side: Side;
  previous?: Lender;
  later: Conjunct[];
}

/** A longer phrase is prose, and not a name. */
export const LONGEST_NAME = 6;

const WORK_ON_A_PART = ['testing', 'test', 'check', 'inspection', 'cleaning', 'adjustment'];

/** "Upper" in "upper and lower arms" belongs to the next conjunct. */
const leadsOn = (words: string[]) =>
  words.length > 0 &&
  coreWords(words).length === 0 &&
  !words.some((word) => ['internal', 'electrical', 'part', 'component'].includes(word));

/** Names run together where a comma was lost: "end links ball joints". */
function splitRunOn(conjunct: Conjunct, context: Context, side: Side): Conjunct[] {
  const { tokens } = conjunct;
  const isNamed = (some: Token[]) => meaningOf(wordsOf(some), context, side)?.precision === 'named';
  if (tokens.length > 2 * LONGEST_NAME || meaningOf(wordsOf(tokens), context, side)) return [conjunct];
  for (const [at, token] of tokens.entries()) {
    const [left, right] = [tokens.slice(0, at), tokens.slice(at)];
    const last = left.at(-1);
    // "Rear window washer pump" covers no window, so cover needs a plural to mark the lost comma.
    const mayEnd = last?.plural || (side === 'excluded' && Math.min(at, right.length) > 1);
    if (!last || !mayEnd || !isNamed(left) || !isNamed(right)) continue;
    return [
      { ...conjunct, tokens: left, end: last.end },
      { ...conjunct, tokens: right, start: token.start, joined: false },
    ];
  }
  return [conjunct];
}

export function conjunctsOf(text: string, { start, end }: Span, context: Context, side: Side): Conjunct[] {
  const conjuncts: Conjunct[] = [];
  let open: Conjunct = { tokens: [], start, end, joined: false };
  for (const token of tokenize(text.slice(start, end), start)) {
    if (![',', '/', 'and'].includes(token.word)) {
      if (open.tokens.length === 0) {
        open.start += text.slice(open.start, token.end).search(/[\p{L}\d]|$/u);
        conjuncts.push(open);
      }
      open.tokens.push(token);
      open.end = token.end;
    } else if (token.word === ',' || !leadsOn(wordsOf(open.tokens.slice(-LONGEST_NAME)))) {
      const joined = token.word !== ',' && (open.tokens.length > 0 || open.joined);
      open = { tokens: [], start: token.end, end, joined };
    }
  }
  return conjuncts.flatMap((conjunct) => splitRunOn(conjunct, context, side));
}

/** Borrowed words cover nothing outside the heading and the lender: a gearbox's "brake bands, servos" are no brakes. */
function isInPlace({ parts }: Meaning, lender: Meaning | null, { context, side }: Surroundings): boolean {
  const systems = [...context.systems, ...systemsOf(lender?.parts ?? [])];
  return side === 'excluded' || context.systems.length === 0 || parts.every(({ system }) => systems.includes(system));
}

/** "Intake" in "intake and exhaust manifolds" takes its last word from a later conjunct. */
function withSharedHead(own: Meaning | null, { tokens }: Conjunct, surroundings: Surroundings) {
  const { context, side, later } = surroundings;
  const words = wordsOf(tokens);
  const at = later.findIndex((other) => other.tokens.filter(({ word }) => !GENERIC_WORDS.has(word)).length > 1);
  const next = later[at];
  const isComplete = tokens.at(-1)?.plural || GENERIC_WORDS.has(words.at(-1) ?? '');
  if (!next || (own && (isComplete || wordsOf(next.tokens).includes(headOf(words))))) return null;
  const nextWords = wordsOf(next.tokens);
  const wider = { ...context, words: [...context.words, ...nextWords] };
  const shared = meaningOf([...words, headOf(nextWords)], wider, side);
  if (!shared || shared.precision === 'system') return null;

  const between = later.slice(0, at + 1);
  const isPlural = next.tokens.at(-1)?.plural;
  if (!own)
    return at === 0 || isPlural || isInPlace(shared, meaningOf(nextWords, context, side), surroundings) ? shared : null;
  if (own.precision === 'system') return isPlural || between.some(({ joined }) => joined) ? shared : null;
  const isJoined = between.every(({ joined }) => joined);
  const isPieceOfOwn =
    own.precision === 'named' && own.parts.length > 1 && shared.parts.every((part) => own.parts.includes(part));
  const isBodywork = own.parts.every((part) => hasClass(part, 'nonmechanical') || part.system === 'lighting');
  // "Window, seat and mirror motors". An exclusion's commas more often end an item: "trim, door panels".
  if ((isPieceOfOwn || isBodywork) && (isJoined || (isPlural && side === 'covered'))) return shared;
  // "Radiator and heater hoses" are two hoses, but "crankshaft and main bearings" are a shaft and its bearings.
  const isPair = at === 0 && isJoined && isPlural && meaningOf(nextWords, context, side)?.parts[0] !== shared.parts[0];
  if (!isPair) return null;
  const areInternal = [...own.parts, ...shared.parts].every((part) => hasClass(part, 'internal'));
  return areInternal ? { ...shared, near: [...shared.near, ...own.parts] } : shared;
}

/** "Drums" in "brake rotors and drums" takes its first words from the conjunct before. */
function withSharedModifier(words: string[], previous: Lender, surroundings: Surroundings) {
  const { lends } = previous;
  return [lends, lends.slice(0, -1), ...lends.map((word) => [word])]
    .flatMap((prefix) => namedMeaning([...prefix, ...words], surroundings.context, surroundings.side) ?? [])
    .find((meaning) => {
      const borrows = meaning.words.some((word) => lends.includes(word) && !words.includes(word));
      return borrows && meaning.precision === 'named' && isInPlace(meaning, previous, surroundings);
    });
}

/** "Gaskets" in "transmission seals and gaskets" promise only the transmission's. */
function withinPrevious(own: Meaning | null, { joined }: Conjunct, { previous, side }: Surroundings) {
  const systems = systemsOf(previous?.parts ?? []);
  if (!own || !previous || !joined || side === 'excluded' || !isSpread(own) || isSpread(previous)) return own;
  if (systems.length === 0) return own;
  return {
    ...own,
    parts: own.parts.filter(({ system }) => systems.includes(system)),
    near: [...own.near, ...own.parts],
  };
}

/** A conjunct's meaning, with any words that it shares with its neighbors. */
export function meaningInList(conjunct: Conjunct, surroundings: Surroundings): Meaning | null {
  const { context, side, previous } = surroundings;
  const words = wordsOf(conjunct.tokens);
  const core = coreWords(words);
  // "Water pump housing and all internal parts" is the whole pump.
  if (core.length === 0 && words.includes('internal') && conjunct.joined && previous?.pieceOf) {
    return { precision: 'named', parts: previous.pieceOf, near: meaningOf(words, context, side)?.parts ?? [], words };
  }
  // "Transfer case and all internal parts"
  const owner =
    conjunct.joined && (previous?.precision === 'system' || context.systems.length === 0) && previous?.parts[0];
  if (core.length === 0 && owner)
    return meaningOf(words, { ...contextOfSystems([owner.system]), gearbox: context.gearbox }, side);
  const own = meaningOf(words, context, side);
  if (core.length === 0 || core.length > LONGEST_NAME) return own;

  // "Alternator and starter testing"
  const next = surroundings.later[0];
  const nextWords = wordsOf(next?.joined && !conjunct.tokens.at(-1)?.plural ? next.tokens : []);
  if (nextWords.length > 1 && WORK_ON_A_PART.includes(headOf(nextWords)) && own?.parts.some(isMechanical)) return null;

  const named = namedMeaning(words, context, side);
  const isBare = core.length === 1;
  const isVague =
    !named || (named.precision === 'class' ? side === 'covered' : isBare && AMBIGUOUS_WORDS.has(headOf(core)));
  const mayInherit =
    previous &&
    context.nouns.length === 0 &&
    (conjunct.joined || ((isVague || isBare) && previous.precision !== 'system'));
  const inherited = mayInherit ? withSharedModifier(words, previous, surroundings) : null;
  // After a comma, "linkage" in "sway bar, linkage" may be the bar's or the system's.
  if (inherited && named && !isVague && !conjunct.joined) {
    return named.precision === 'named'
      ? { ...inherited, parts: [...new Set([...inherited.parts, ...named.parts])] }
      : named;
  }
  const meaning = withSharedHead(inherited ?? own, conjunct, surroundings) ?? inherited;
  if (meaning || named || !isBare || context.nouns.length > 0) {
    return meaning ?? withinPrevious(own, conjunct, surroundings);
  }

  // "Spindles and supports" are the spindles' own supports, and not every support in the system.
  const followsPart = conjunct.joined && previous?.precision === 'named' && previous.words.length > 0;
  const isBounded = side === 'excluded' || context.systems.length > 0;
  if (followsPart && isBounded && familyOf(headOf(core)).length > 0) {
    return { precision: 'class', parts: [], near: side === 'covered' ? (own?.parts ?? []) : [], words };
  }
  return conjunct.tokens.some(({ plural }) => plural) ? own : null;
}
