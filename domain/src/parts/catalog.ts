// The parts catalog. It is large: import it only from code that the app loads after launch.
import groupData from './data/groups.json';
import partData from './data/parts.json';

/** A part, a service, or (in the system `cause`) a cause of damage. */
export interface Part {
  /** Stored in coverage tables. A new part takes the next number, and no number is ever reused. */
  id: number;
  name: string;
  /** Shop short forms and contract spellings. "Engine ring" also stands for "rings" under the heading "Engine". */
  otherNames: string[];
  system: string;
  classes: string[];
}

/** Whatever has a name: one part or cause, or a group of parts. */
export interface Entry {
  kind: 'part' | 'cause' | 'assembly' | 'class' | 'system';
  name: string;
  otherNames: string[];
  /** Those of `otherNames` that name only a piece. An owner finds the part by one, but a contract promises less. */
  pieces?: string[];
  parts: Part[];
  /** The systems that it stands for as a heading. */
  systems: string[];
  /** The parts that an owner most likely means by it. */
  main: Part[];
  /** Parts that a contract may or may not mean by it, as "shock absorbers" may mean struts. */
  near: Part[];
  /** Its parts share names with the vehicle's own, as a generator's starter does. */
  separate: boolean;
}

type Lists<Field extends string> = { name: string } & Partial<Record<Field | 'aka' | 'classes' | 'near', string>>;
type PartRow = Lists<'pieces'> & { id: number };
type GroupRow = Lists<'systems' | 'parts' | 'main'> & { separate?: boolean };

export const MAX_MAIN_PARTS = 6;

export const splitList = (list = ''): string[] => (list ? list.split(', ') : []);

const rows = Object.entries<PartRow[]>(partData.systems).flatMap(([system, parts]) =>
  parts.map(({ id, name, aka, pieces, classes, near }) => ({
    part: { id, name, otherNames: [...splitList(aka), ...splitList(pieces)], system, classes: splitList(classes) },
    pieces: splitList(pieces),
    near,
  })),
);

export const PARTS: Part[] = rows.map(({ part }) => part);

const byName = new Map(PARTS.map((part) => [part.name, part]));

/** Parts by their exact names, as the data files list them. */
export const partsNamed = (list?: string): Part[] =>
  splitList(list).map((name) => {
    const part = byName.get(name);
    if (!part) throw new Error(`The catalog has no part named "${name}".`);
    return part;
  });

export const hasClass = (part: Part, ...classes: string[]): boolean =>
  classes.some((name) => part.classes.includes(name));

export const systemsOf = (parts: Part[]): string[] => [...new Set(parts.map(({ system }) => system))];

export const isCause = (part: Part): boolean => part.system === 'cause';

/** It can break down, as opposed to wearing out, being used up, or being bodywork or a service. */
export const isMechanical = (part: Part): boolean =>
  !isCause(part) && !hasClass(part, 'nonmechanical', 'service', 'maintenance', 'fluid', 'wear');

function toGroup(kind: Entry['kind'], row: GroupRow): Entry {
  const [systems, classes] = [splitList(row.systems), splitList(row.classes)];
  const members = PARTS.filter((part) => systems.includes(part.system) || hasClass(part, ...classes));
  const parts = [...members, ...partsNamed(row.parts)];
  const main = row.main ? partsNamed(row.main) : parts.slice(0, MAX_MAIN_PARTS);
  const { name, separate = false } = row;
  return {
    kind,
    name,
    otherNames: splitList(row.aka),
    parts,
    systems: row.systems ? systems : systemsOf(parts),
    main,
    near: partsNamed(row.near),
    separate,
  };
}

/** Narrowest kind first. */
export const ENTRIES: Entry[] = [
  ...rows.map(({ part, pieces, near }): Entry => {
    const { name, otherNames } = part;
    const kind = isCause(part) ? 'cause' : 'part';
    return {
      kind,
      name,
      otherNames,
      pieces,
      parts: [part],
      systems: [part.system],
      main: [part],
      near: partsNamed(near),
      separate: false,
    };
  }),
  ...(['assembly', 'class', 'system'] as const).flatMap((kind) => groupData[kind].map((row) => toGroup(kind, row))),
];
