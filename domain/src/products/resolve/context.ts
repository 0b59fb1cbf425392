import { ENTRIES, hasClass, type Part } from '../../parts/catalog';
import { coreWords, familyOf, findMentions } from '../../parts/names';
import { MODIFIERS, positionsIn, tokenize, wordsOf } from '../../parts/tokens';

type Gearbox = 'manual' | 'automatic';

/** What a heading says of the bare words under it. */
export interface Context {
  /** Words that a name may borrow: "pump" under "Steering" is the steering pump. */
  words: string[];
  /** They narrow a class: "seals" under "Engine" are the engine's. */
  systems: string[];
  position?: string;
  /** The one type of transmission that the heading names. */
  gearbox?: Gearbox;
  /** Under a heading such as "Gaskets", "oil pan" is the oil pan's gasket. */
  nouns: string[];
  /** Under a heading such as "Water pump", "internal parts" are that part. */
  owners?: Part[];
}

export const NO_CONTEXT: Context = { words: [], systems: [], nouns: [] };

const SEPARATE_SYSTEMS = new Set(ENTRIES.filter(({ separate }) => separate).map(({ parts }) => parts[0]?.system));

const MAX_HEADING_LENGTH = 160;

/** A noun with fewer parts than this is one part's name, as "radiator" is. */
export const SMALLEST_FAMILY = 4;

export const isSeparate = ({ systems }: Context): boolean =>
  systems.length > 0 && systems.every((system) => SEPARATE_SYSTEMS.has(system));

export function gearboxIn(words: string[]): Gearbox | undefined {
  const isManual = words.includes('manual') || words.includes('standard');
  const isAutomatic = words.includes('automatic') || words.includes('auto');
  if (isManual === isAutomatic) return undefined;
  return isManual ? 'manual' : 'automatic';
}

export const fitsGearbox = (part: Part, gearbox?: Gearbox): boolean =>
  !gearbox || !hasClass(part, gearbox === 'manual' ? 'automatic' : 'manual');

export function contextOfSystems(systems: string[], words: string[] = []): Context {
  return {
    words: [
      ...words,
      ...systems.flatMap((system) => (system === 'electrical' ? system : coreWords(wordsOf(tokenize(system))))),
    ],
    systems,
    nouns: [],
  };
}

/** The nouns of a heading that names only kinds of part: "Seals and gaskets", "Engine sensors". */
function nounsOf(heading: string): string[] {
  const conjuncts = heading
    .replace(/\(.*/s, '')
    .split(/,|&|\/|\band\b/i)
    .filter((text) => text.trim());
  const heads = conjuncts.flatMap((text) =>
    tokenize(text)
      .filter(({ word }) => !MODIFIERS.has(word))
      .slice(-1),
  );
  const areKinds = heads.every(({ word, plural }) => plural && familyOf(word).length >= SMALLEST_FAMILY);
  return areKinds && heads.length === conjuncts.length ? wordsOf(heads) : [];
}

/** A heading that names no system, such as "Front", keeps those of the one above it. */
export function contextOf(text: string, above = NO_CONTEXT): Context {
  const heading = text.slice(0, MAX_HEADING_LENGTH);
  const tokens = tokenize(heading);
  const named = findMentions(tokens)
    .map((mention) => ({ words: mention.words, entry: mention.entries.at(-1) ?? mention.entry }))
    .filter(({ entry }) => entry.kind !== 'class' && entry.kind !== 'cause');
  const parts = named.flatMap(({ entry }) => entry.parts);
  const words = named.flatMap((name) => (name.entry.kind === 'system' ? [] : coreWords(name.words)));
  const isOfParts = named.length > 0 && named.every(({ entry }) => entry.kind === 'part');
  // "4WD:" under "Axles" is still about the axles.
  const kept = tokens.some(({ word }) => word === '4wd') ? above.systems : [];
  const systems = [...new Set([...named.flatMap(({ entry }) => entry.systems), ...kept])];
  return {
    ...(named.length > 0 ? contextOfSystems(systems, words) : above),
    position: positionsIn(wordsOf(tokens))[0] ?? above.position,
    gearbox: gearboxIn(wordsOf(tokens)) ?? above.gearbox,
    nouns: isOfParts ? [] : nounsOf(heading),
    owners: isOfParts && !parts.some((part) => hasClass(part, 'housing')) ? parts : undefined,
  };
}
