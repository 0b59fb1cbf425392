import type { StoredIndex } from '../text';
import { lowerBound, unpackPositions } from './postings';
import type { Wording } from './query';
import { emphasisOf } from './terms';
import { packedPositions } from './vocabulary';

/** One place where a manual has a wording. */
export interface Match {
  wording: Wording;
  /** The positions of its first and last words. */
  from: number;
  to: number;
  weight: number;
}

/** The share of its weight that a phrase has with its words apart or in another order. */
const SLOPPY_SHARE = 0.7;
/** The same, within a compound that names something else. */
const COMPOUND_SHARE = 0.55;
/** How far apart the two words of "switching the lane keeping system off" may be. */
const LONGEST_OBJECT = 6;

export interface OpenIndex extends StoredIndex {
  positionsOf: (term: string) => number[];
}

/** A term's positions are unpacked when it is first searched for. */
export function openIndex(stored: StoredIndex): OpenIndex {
  const unpacked = new Map<string, number[]>();
  function positionsOf(term: string): number[] {
    const positions = unpacked.get(term) ?? unpackPositions(packedPositions(stored, term));
    unpacked.set(term, positions);
    return positions;
  }
  return { ...stored, positionsOf };
}

/** The first of the sorted positions in a range, if there is one. */
export function positionWithin(positions: number[], from: number, to: number): number | undefined {
  const position = positions[lowerBound(positions, from)];
  return position !== undefined && position <= to ? position : undefined;
}

const isInAny = (lists: number[][], position: number) =>
  lists.some((list) => positionWithin(list, position, position) !== undefined);

/** Those of the sorted positions that have one of the others within reach. */
function positionsNear(positions: number[], others: number[], reach: number): number[] {
  let next = 0;
  return positions.filter((position) => {
    while (next < others.length && (others[next] ?? 0) < position - reach) next++;
    return next < others.length && (others[next] ?? 0) <= position + reach;
  });
}

function findWording(index: OpenIndex, wording: Wording): Match[] {
  const { terms, weight } = wording;
  if (terms.some((term) => !packedPositions(index, term))) return [];
  const lists = terms.map(index.positionsOf);
  const rarest = lists.reduce((one, other) => (other.length < one.length ? other : one));
  if (terms.length === 1) return rarest.map((from) => ({ wording, from, to: from, weight }));

  const offset = lists.indexOf(rarest);
  const allowsSlop = terms.every((term) => emphasisOf(term) > 0);
  const isPhrasalVerb = /^(?:turn|switch|shut) (?:on|off)$/.test(terms.join(' '));
  const matches: Match[] = [];
  const reach = isPhrasalVerb ? LONGEST_OBJECT : terms.length;
  const anchors = lists.reduce((kept, list) => (list === rarest ? kept : positionsNear(kept, list, reach)), rarest);
  for (const anchor of anchors) {
    const from = anchor - offset;
    if (lists.every((list, at) => positionWithin(list, from + at, from + at) !== undefined)) {
      matches.push({ wording, from, to: from + terms.length - 1, weight });
    } else if (isPhrasalVerb) {
      const [verbs = [], particles = []] = lists;
      const verb = offset === 0 ? anchor : positionWithin(verbs, anchor - LONGEST_OBJECT, anchor);
      const particle = offset === 0 ? positionWithin(particles, anchor, anchor + LONGEST_OBJECT) : anchor;
      if (verb !== undefined && particle !== undefined) matches.push({ wording, from: verb, to: particle, weight });
    } else if (allowsSlop) {
      const near = lists.map((list) => positionWithin(list, anchor - terms.length, anchor + terms.length) ?? Infinity);
      const [first, last] = [Math.min(...near), Math.max(...near)];
      if (last - first <= terms.length) matches.push({ wording, from: first, to: last, weight: weight * SLOPPY_SHARE });
    }
  }
  return matches;
}

/** The matches of a query in one manual, by the number of the passage or pointer that has them. */
export function findMatches(index: OpenIndex, wordings: Wording[]) {
  const found = { passages: new Map<number, Match[]>(), pointers: new Map<number, Match[]>() };
  const firstPointer = index.pointers.start[0] ?? Infinity;
  for (const wording of wordings) {
    let group: Match[] = [];
    let [groupStart, groupEnd] = [0, 0];
    const before = wording.unwanted?.before.map(index.positionsOf) ?? [];
    const after = wording.unwanted?.after.map(index.positionsOf) ?? [];
    findWording(index, wording).forEach((match) => {
      if (isInAny(before, match.from - 1) || isInAny(after, match.to + 1)) match.weight *= COMPOUND_SHARE;
      if (match.from >= groupEnd || match.from < groupStart) {
        const isInPassage = match.from < firstPointer;
        const { start } = isInPassage ? index.passages : index.pointers;
        const groups = isInPassage ? found.passages : found.pointers;
        const number = lowerBound(start, match.from + 1) - 1;
        groupStart = start[number] ?? 0;
        groupEnd = start[number + 1] ?? 0;
        group = groups.get(number) ?? [];
        if (group.length === 0) groups.set(number, group);
      }
      group.push(match);
    });
  }
  return found;
}

export type Matches = ReturnType<typeof findMatches>;
