import { type Concept, conceptsOf, isOneOfAKind, thingsIn } from './concepts';
import { CONDITION } from './lexicon';

/** One thing that a term names. */
export interface Reading {
  concepts: Concept[];
  /** There is no doubt about how the term's list divides. */
  certain: boolean;
  /** In doubt only because it may share a word with the rest of its list. */
  borrows?: boolean;
  /** The term goes on to set a condition. */
  conditional?: boolean;
}

const AMOUNT = /[\s,:(-]*\bup to\s*\p{Sc}.*$/iu;
const EXAMPLES = /:|\b(?:such as|including|includes|like)\b/i;
const CONJUNCTION = /\b(?:and|or)\b|&|\/(?=\p{L}{2})/iu;
const SEPARATOR = new RegExp(`[,;]|${CONJUNCTION.source}`, 'iu');

/**
 * Words in a list may be shared: "engine and transmission mounts" names no engine, and "brake lines and hoses" no
 * radiator hose. An item that could be borrowing is certain only together with the word that it would borrow.
 */
function listReadings(list: string): Reading[] {
  const items = list
    .split(SEPARATOR)
    .map(conceptsOf)
    .filter((item) => item.length > 0);
  const first = items[0] ?? [];
  const last = items.at(-1) ?? [];
  const mayShare = CONJUNCTION.test(list);
  const sharedEnd = mayShare && last.length > 1 ? last.slice(-1) : [];
  const sharedStart = mayShare && first.length > 1 ? first.slice(0, 1) : [];
  return items.flatMap((item) => {
    const end = item === last ? [] : sharedEnd;
    const start = item.length === 1 && !isOneOfAKind(item) ? sharedStart : [];
    const borrowed = [...start, ...item, ...(start.length > 0 ? [] : end)];
    if (borrowed.length === item.length) return [{ concepts: item, certain: true }];
    return [
      { concepts: item, certain: false, borrows: true },
      { concepts: [...new Set(borrowed)], certain: true },
    ];
  });
}

/** The things that one of the administrator's terms names. `concepts` are those of its whole text. */
export function readingsOf(term: string, concepts: Concept[]): Reading[] {
  const isOneName = ![AMOUNT, EXAMPLES, SEPARATOR, CONDITION].some((mark) => mark.test(term));
  if (isOneName) return [{ concepts, certain: true }];

  const text = term.replace(AMOUNT, '');
  const whole = { concepts: conceptsOf(text), certain: true };
  const condition = CONDITION.exec(text);

  const subjects = text.slice(0, condition?.index).split(EXAMPLES).flatMap(listReadings);
  const circumstances = condition ? listReadings(text.slice(condition.index + condition[0].length)) : [];
  const readings = [
    whole,
    ...subjects.map((subject) => ({ ...subject, conditional: condition !== null })),
    ...circumstances.map(({ concepts }) => ({ concepts, certain: false })),
  ];
  return readings.filter(({ concepts }) => thingsIn(concepts).length > 0);
}

export const hasCondition = (term: string): boolean => CONDITION.test(term.replace(AMOUNT, ''));
