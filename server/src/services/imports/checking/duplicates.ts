import { hash } from 'node:crypto';

export type Sighting = { kind: 'first' | 'repeat' } | { kind: 'conflict'; firstLine: number; firstWasGood: boolean };

/** A bad row differs from every good one, since nobody knows what it meant. */
const BAD_ROW = -1;

/** 48 bits, which a JavaScript number holds exactly. */
const fingerprintOf = (content: string) => parseInt(hash('sha1', content).slice(0, 12), 16);

/** Finds rows that name the same record. It keeps two numbers a record, not the rows. */
export function duplicateFinder() {
  const places = new Map<string, number>();
  const lines: number[] = [];
  const fingerprints: number[] = [];
  return (key: string, line: number, content: string, isGood: boolean): Sighting => {
    const place = places.get(key);
    const fingerprint = isGood ? fingerprintOf(content) : BAD_ROW;
    if (place === undefined) {
      places.set(key, lines.push(line) - 1);
      fingerprints.push(fingerprint);
      return { kind: 'first' };
    }
    if (fingerprints[place] === fingerprint) return { kind: 'repeat' };
    return { kind: 'conflict', firstLine: lines[place] ?? 0, firstWasGood: fingerprints[place] !== BAD_ROW };
  };
}
