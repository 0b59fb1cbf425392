import { hasClass, isMechanical, type Part, systemsOf } from '../../parts/catalog';
import { coreWords, familyOf, matchName, type Name } from '../../parts/names';
import { AMBIGUOUS_WORDS, GENERIC_WORDS } from '../../parts/tokens';
import { type Context, contextOfSystems, fitsGearbox, gearboxIn, isSeparate } from './context';

export type Side = 'covered' | 'excluded';

/** The parts that some words of a contract stand for. */
export interface Meaning {
  /** A part's own name outranks its class, which outranks its system. */
  precision: 'named' | 'class' | 'system';
  parts: Part[];
  /** Parts that the words may or may not mean. */
  near: Part[];
  /** The full name that the words were read as. */
  words: string[];
  /** The part that the words name only a piece of. */
  pieceOf?: Part[];
}

/** Parts that "Engine" alone doesn't promise. */
const PERIPHERAL = ['seal', 'gasket', 'hose', 'line', 'belt', 'rubber', 'fastener', 'wiring'];

/** Bare nouns that exclude every such part. "Covers" or "panels" would not mean the engine's. */
const EXCLUDED_AS_A_KIND = [
  'sensor',
  'switch',
  'solenoid',
  'module',
  'relay',
  'actuator',
  'cable',
  'linkage',
  'pulley',
];

/** What a "manual sunroof" lacks. */
const ELECTRIC_PART = / (motor|actuator|module|switch)$/;

/** Systems with a thermostat, radiator or water pump of their own. */
const SELF_COOLED = ['transmission', 'turbo', 'hybrid'];

/** A class across many systems, as "seals" are under no heading. */
export const isSpread = ({ precision, parts }: Meaning): boolean =>
  precision === 'class' && systemsOf(parts).length > 3;

/** An engine, transmission or axle. Exclusions speak of these often, and hardly ever exclude one whole. */
export const isMajorUnit = (parts: Part[]): boolean => parts.filter((part) => hasClass(part, 'internal')).length > 4;

export function wholeSystem(parts: Part[], near: Part[], words: string[], side: Side): Meaning {
  if (side === 'excluded') return { precision: 'system', parts, near, words };
  const isCore = (part: Part) => isMechanical(part) && !hasClass(part, ...PERIPHERAL);
  const others = parts.filter((part) => !isCore(part) && !hasClass(part, 'maintenance'));
  return { precision: 'system', parts: parts.filter(isCore), near: [...others, ...near], words };
}

function withinContext(parts: Part[], near: Part[], words: string[], { systems, gearbox }: Context): Meaning {
  const isWithin = (part: Part) =>
    (systems.length === 0 || systems.includes(part.system)) && fitsGearbox(part, gearbox);
  return { precision: 'class', parts: parts.filter(isWithin), near: near.filter(isWithin), words };
}

/** Of entries with one name, cover takes the narrowest and an exclusion the widest: "battery" excludes them all. */
function choose(names: Name[], context: Context, side: Side): Name | undefined {
  const things = names.filter(({ entry }) => entry.kind !== 'cause');
  const system = things.find(({ entry }) => entry.kind === 'system');
  const narrower = things.filter(({ entry }) => entry.kind !== 'system');
  const chosen = side === 'excluded' ? narrower.at(-1) : narrower[0];
  return !chosen || (chosen.entry.kind === 'class' && context.systems.length === 0) ? (system ?? chosen) : chosen;
}

/** A generator's "starter" is not the engine's, nor a transmission's "discs" the brakes'. */
function belongsElsewhere({ entry, words }: Name, context: Context): boolean {
  const { systems } = context;
  if (systems.length === 0 || entry.parts.some(({ system }) => systems.includes(system))) return false;
  if (entry.systems.includes('cooling') && systems.every((system) => SELF_COOLED.includes(system))) return true;
  return isSeparate(context) || (words.length === 1 && words.some((word) => AMBIGUOUS_WORDS.has(word)));
}

/** Under "Steering and suspension", "shocks" are the suspension's, and borrow nothing to become a steering damper. */
function namesOf(words: string[], { systems, words: borrowable }: Context): Name[] {
  const isWithin = ({ entry }: Name) =>
    entry.kind === 'part' && entry.parts.some(({ system }) => systems.includes(system));
  const plain = systems.length > 1 ? matchName(words) : [];
  return plain.some(isWithin) ? plain : matchName(words, borrowable);
}

/** The parts that a name, as `written`, promises as cover. A sunroof's glass and a headlight's bulb don't come with it. */
function promisedBy({ entry, words }: Name, written: string[]): Part[] {
  const modifiers = written.filter((word) => !words.includes(word)).join(' ');
  const isManual =
    entry.kind === 'assembly' && /manual|mechanical/.test(modifiers) && !/power|electr|part|component/.test(modifiers);
  const parts = entry.parts.filter(({ name }) => !isManual || !ELECTRIC_PART.test(name));
  const lasting = parts.filter((part) => !hasClass(part, 'glass', 'bulb'));
  return lasting.length > 0 ? lasting : parts;
}

/** The meaning of words that are a name in the catalog. */
export function namedMeaning(words: string[], context: Context, side: Side): Meaning | null {
  const names = namesOf(words, context);
  const name = choose(names, context, side);
  if (!name) return null;
  const { kind, parts, near } = name.entry;
  if (kind === 'system') {
    const gearbox = gearboxIn(words) ?? context.gearbox;
    return wholeSystem(
      parts.filter((part) => fitsGearbox(part, gearbox)),
      near,
      name.words,
      side,
    );
  }
  if (words.includes('internal') && parts.every((part) => hasClass(part, 'seal', 'gasket'))) return null;
  if (context.owners && name.words.includes('internal'))
    return { precision: 'named', parts: context.owners, near: [], words };
  if (kind === 'class') return withinContext(parts, near, name.words, context);
  if (belongsElsewhere(name, context)) return null;
  if (name.isPiece && side === 'covered' && !context.owners) {
    return { precision: 'named', parts: [], near: [...near, ...parts], words: name.words, pieceOf: parts };
  }
  // "Bearings" under "Transmission and transfer case" are those of both.
  const isInOtherSystem = ({ system }: Part) => context.systems.includes(system) && !systemsOf(parts).includes(system);
  const twins = names.flatMap(({ entry }) =>
    kind === 'part' && entry.kind === kind ? entry.parts.filter(isInOtherSystem) : [],
  );
  const meant = side === 'covered' ? promisedBy(name, words) : parts;
  const others = parts.filter((part) => !meant.includes(part));
  return {
    precision: 'named',
    parts: [...new Set([...meant, ...twins])],
    near: [...near, ...others],
    words: name.words,
  };
}

/** "Bearings" or "internal parts", which mean something only within a system. */
function kindWithin(words: string[], context: Context, side: Side): Meaning | null {
  const [noun, ...more] = coreWords(words);
  const isInternal = words.includes('internal');
  if (noun === undefined) return isInternal ? namedMeaning(['internal'], { ...context, words: [] }, side) : null;
  const isUnqualified = words.every((word) => word === noun || GENERIC_WORDS.has(word) || word.startsWith('electr'));
  const standsAlone = side === 'excluded' && EXCLUDED_AS_A_KIND.includes(noun) && isUnqualified;
  if (more.length > 0 || (context.systems.length === 0 && !standsAlone)) return null;
  const family = familyOf(noun).filter((part) => !isInternal || hasClass(part, 'internal'));
  const meaning = withinContext(family, [], words, context);
  return meaning.parts.length > 0 ? meaning : null;
}

/** "Engine seals": a system's name, and a kind of part within it. */
function systemAndKind(words: string[], side: Side): Meaning | null {
  const core = coreWords(words);
  for (const length of [2, 1]) {
    const system = matchName(core.slice(0, length)).find(({ entry }) => entry.kind === 'system');
    const rest = words.filter((word) => !system?.words.includes(word));
    if (!system || rest.length === 0) continue;
    const context = contextOfSystems(system.entry.systems);
    const named = namedMeaning(rest, context, side);
    const isWithin = named?.parts.some((part) => system.entry.parts.includes(part));
    return isWithin ? named : kindWithin(rest, context, side);
  }
  return null;
}

const plainMeaning = (words: string[], context: Context, side: Side) =>
  namedMeaning(words, context, side) ?? kindWithin(words, context, side) ?? systemAndKind(words, side);

export function meaningOf(words: string[], context: Context, side: Side): Meaning | null {
  const plain = plainMeaning(words, context, side);
  const { nouns } = context;
  const isOfKind = (part: Part) => nouns.some((noun) => familyOf(noun).includes(part) || hasClass(part, noun));
  if (nouns.length === 0 || coreWords(words).length === 0) return plain;
  // Under "Switches", "power windows" are the windows' switches.
  const ofKind = plain?.parts.filter((part) => isOfKind(part) || hasClass(part, 'rubber')) ?? [];
  if (plain && plain.precision !== 'system' && ofKind.length > 0) return { ...plain, parts: ofKind };
  const [first, ...others] = nouns.flatMap((noun) => plainMeaning([...words, noun], context, side) ?? []);
  if (first) return { ...first, parts: [first, ...others].flatMap(({ parts }) => parts) };
  // Any part may have a seal or a sensor that the catalog lacks.
  const mayBeLacking = side === 'covered' || nouns.some((noun) => PERIPHERAL.includes(noun));
  return plain?.precision === 'system' || mayBeLacking ? null : plain;
}
