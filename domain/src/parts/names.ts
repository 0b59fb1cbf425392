import { ENTRIES, type Entry, hasClass, isCause, type Part, PARTS } from './catalog';
import { GENERIC_WORDS, lazy, MODIFIERS, type Token, tokenize, wordsOf } from './tokens';

/** One of an entry's names. Word order doesn't count, apart from which word is the head noun. */
export interface Name {
  entry: Entry;
  words: string[];
  isPiece?: boolean;
}

/** A name found in running text. `tokens` include the modifiers around it. */
export interface Mention extends Name {
  tokens: Token[];
  /** Every entry with that name, narrowest first. */
  entries: Entry[];
}

const LONGEST_MENTION = 8;
/** Words that may stand before any part of a system, besides its own name: "engine fan clutch". */
const WIDER_SYSTEMS: Record<string, string[] | undefined> = {
  turbo: ['engine'],
  cooling: ['engine'],
  fuel: ['engine'],
  ignition: ['engine'],
  'engine management': ['engine'],
  emission: ['engine', 'exhaust'],
  clutch: ['transmission'],
  differential: ['axle'],
  abs: ['brake'],
  ac: ['hvac'],
  heater: ['hvac', 'ac'],
};
const WEIGHT = { word: 10, context: 5, modifier: 4 };

export const coreWords = (words: string[]): string[] => words.filter((word) => !MODIFIERS.has(word));

/** The noun that says what a thing is: "pump" in "water pump assembly". */
export function headOf(words: string[]): string {
  const last = words.at(-1) ?? '';
  if (!MODIFIERS.has(last)) return last;
  return coreWords(words).at(-1) ?? words.filter((word) => !GENERIC_WORDS.has(word)).at(-1) ?? last;
}

export function addTo<Key, Value>(map: Map<Key, Value[]>, key: Key, value: Value): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}

export const nameIndex = lazy(() => {
  const byHead = new Map<string, Name[]>();
  const vocabulary = new Set<string>();
  const vocabularies = new Map<Entry, Set<string>>();
  for (const entry of ENTRIES) {
    const own = new Set<string>();
    for (const name of [entry.name, ...entry.otherNames]) {
      const words = wordsOf(tokenize(name));
      addTo(byHead, headOf(words), { entry, words, isPiece: entry.pieces?.includes(name) });
      words.forEach((word) => own.add(word));
    }
    own.forEach((word) => vocabulary.add(word));
    vocabularies.set(entry, own);
  }
  const families = new Map<string, Part[]>();
  for (const part of PARTS.filter((each) => !isCause(each) && !hasClass(each, 'service'))) {
    addTo(families, headOf(wordsOf(tokenize(part.name))), part);
  }
  return { byHead, vocabularies, families, vocabulary };
});

/** The parts that are a kind of `noun`, such as every pump. */
export const familyOf = (noun: string): Part[] => nameIndex().families.get(noun) ?? [];

/** The name made of just these words, in any order. */
export const nameOfWords = (words: string[]): Name | undefined =>
  [headOf(words), ...words]
    .flatMap((head) => nameIndex().byHead.get(head) ?? [])
    .find(
      (name) => name.words.every((word) => words.includes(word)) && words.every((word) => name.words.includes(word)),
    );

/** Whether an extra word leaves a name meaning the same thing. */
function isHarmless(word: string, entry: Entry): boolean {
  if (entry.kind === 'system') return GENERIC_WORDS.has(word);
  if (MODIFIERS.has(word)) return true;
  if (entry.kind !== 'part') return false;
  const isItsSystem = entry.parts.some(({ system }) => system === word || WIDER_SYSTEMS[system]?.includes(word));
  return isItsSystem || !!nameIndex().vocabularies.get(entry)?.has(word);
}

/**
 * The names that best account for all of `words`, narrowest entry first. A name may take missing words from
 * `context`, and then outranks one that doesn't: "oil pump" in the context "transmission" is the transmission's.
 */
export function matchName(words: string[], context: string[] = []): Name[] {
  let best: Name[] = [];
  let bestScore = 0;
  for (const name of nameIndex().byHead.get(headOf(words)) ?? []) {
    if (!name.words.every((word) => words.includes(word) || context.includes(word))) continue;
    const extra = words.filter((word) => !name.words.includes(word));
    if (!extra.every((word) => isHarmless(word, name.entry))) continue;
    const usesContext = name.words.some((word) => !words.includes(word));
    const used = words.filter((word) => name.words.includes(word));
    const score = used.reduce(
      (sum, word) => sum + (MODIFIERS.has(word) ? WEIGHT.modifier : WEIGHT.word),
      usesContext ? WEIGHT.context : 0,
    );
    if (score > bestScore) [best, bestScore] = [[], score];
    if (score === bestScore) best.push(name);
  }
  return best;
}

/** A mention's tokens without the modifiers around it. */
export const namedTokens = ({ tokens, words }: Mention): Token[] => tokens.filter(({ word }) => words.includes(word));

/** The names in running text, in its order. Where two overlap, the longer stands. */
export function findMentions(tokens: Token[]): Mention[] {
  const { vocabulary } = nameIndex();
  const candidates = tokens.flatMap((_, start) => {
    const found: Mention[] = [];
    const window: Token[] = [];
    for (const token of tokens.slice(start, start + LONGEST_MENTION)) {
      if (!vocabulary.has(token.word) && !MODIFIERS.has(token.word)) break;
      window.push(token);
      const names = matchName(wordsOf(window));
      if (names[0]) found.push({ ...names[0], tokens: [...window], entries: names.map(({ entry }) => entry) });
    }
    return found;
  });
  const size = (mention: Mention) => coreWords(wordsOf(mention.tokens)).length + mention.words.length;
  const taken = new Set<Token>();
  return candidates
    .sort((a, b) => size(b) - size(a) || b.tokens.length - a.tokens.length)
    .filter((mention) => {
      if (mention.tokens.some((token) => taken.has(token))) return false;
      mention.tokens.forEach((token) => taken.add(token));
      return true;
    })
    .sort((a, b) => (a.tokens[0]?.start ?? 0) - (b.tokens[0]?.start ?? 0));
}

export const causesIn = (mentions: Mention[]): Part[] =>
  mentions.flatMap(({ entry }) => (entry.kind === 'cause' ? entry.parts : []));
