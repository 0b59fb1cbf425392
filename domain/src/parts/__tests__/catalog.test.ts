import { expect, it } from 'vitest';

import { readQuestion } from '../../products/covered/question';
import { isCause, PARTS } from '../catalog';
import { headOf, nameIndex } from '../names';

it('numbers its parts from 1 with no gaps, as stored tables need', () => {
  expect(PARTS.map(({ id }) => id).sort((a, b) => a - b)).toEqual(PARTS.map((_, at) => at + 1));
  expect(PARTS.filter((part) => !isCause(part)).length).toBeGreaterThanOrEqual(800);
});

it('gives no name to two parts', () => {
  const owners = new Map();
  const shared = [...nameIndex().byHead.values()].flat().flatMap(({ entry, words }) => {
    if (entry.kind !== 'part' && entry.kind !== 'cause') return [];
    const key = `${headOf(words)}: ${words.toSorted().join(' ')}`;
    owners.set(key, owners.get(key) ?? entry);
    return owners.get(key) === entry ? [] : key;
  });
  expect(shared).toEqual([]);
});

it('finds each part by its own name, as a tap on a likely part asks for it', () => {
  const lost = PARTS.filter((part) => !isCause(part)).filter((part) => {
    const { kind, parts } = readQuestion(part.name);
    return kind !== 'parts' || parts.length !== 1 || parts[0] !== part;
  });
  expect(lost.map(({ name }) => name)).toEqual([]);
});
