import { plainWord } from '../search/words';
import { ENTRIES, splitList } from './catalog';
import wordData from './data/words.json';

/** A word in the catalog's own spelling, or one of the separators "," and "/", with its place in the text. */
export interface Token {
  word: string;
  start: number;
  end: number;
  plural: boolean;
}

const WRITTEN =
  /[A-Za-z\d\u00ad\u00c0-\u024f\ufb00-\ufb06]+(?:['’][A-Za-z]+)?(?:\(e?s\))?|([,/&+])|([;:?!—]|\s[-–]\s)/g;
const LONGEST_SYNONYM = 5;
const SHORTEST_COMPOUND = 6;

export const wordSet = (list: string) => new Set(list.split(' '));

/** Words that change the meaning of no name: "assembly", "left", "repair". */
export const GENERIC_WORDS = wordSet(wordData.generic);
/** Those, and words that change no part's name but may narrow a system's: "electronic", "diesel". */
export const MODIFIERS = wordSet(`${wordData.generic} ${wordData.modifiers}`);
/** Words that name one part alone and another under a heading: "rotor", "damper". */
export const AMBIGUOUS_WORDS = wordSet(wordData.ambiguous);

const OPPOSITES = new Map([
  ['front', 'rear'],
  ['rear', 'front'],
  ['upper', 'lower'],
  ['lower', 'upper'],
  ['inner', 'outer'],
  ['outer', 'inner'],
]);

export const oppositeOf = (position: string): string | undefined => OPPOSITES.get(position);

/** The positions among `words`, leaving out a pair such as "front and rear". */
export const positionsIn = (words: string[]): string[] =>
  words.filter((word) => OPPOSITES.has(word) && !words.some((other) => other === oppositeOf(word)));

function singular(word: string): string {
  if (word.length <= 3 || !word.endsWith('s') || /[siu]s$/.test(word)) return word;
  if (/..ies$/.test(word)) return `${word.slice(0, -3)}y`;
  return word.slice(0, /(ss|sh|ch|x)es$/.test(word) ? -2 : -1);
}

function split(text: string, offset = 0): Token[] {
  const tokens: Token[] = [];
  for (let match = WRITTEN.exec(text); match; match = WRITTEN.exec(text)) {
    const plain = match[2] ? ',' : (match[1] ?? plainWord(match[0]));
    const word = singular(plain);
    tokens.push({ word, start: offset + match.index, end: offset + WRITTEN.lastIndex, plural: word !== plain });
  }
  return tokens;
}

/** "Crank-shaft" and "air bag" become the one word that the catalog has. "I drive" is no iDrive. */
function joinCompounds(tokens: Token[], compounds: Set<string>): Token[] {
  const joined: Token[] = [];
  for (const token of tokens) {
    const last = joined.at(-1);
    if (last && !last.plural && last.word !== 'i' && compounds.has(last.word + token.word)) {
      joined[joined.length - 1] = { ...token, word: last.word + token.word, start: last.start };
    } else joined.push(token);
  }
  return joined;
}

export const wordsOf = (tokens: Token[]): string[] => tokens.map(({ word }) => word);

/** Builds a value at its first use, so that importing the catalog costs no indexing. */
export function lazy<Value>(build: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= build());
}

const spellings = lazy(() => {
  const pairs = Object.entries(wordData.synonyms).flatMap(([ours, others]) =>
    splitList(others).map((other) => ({ ours, other })),
  );
  const written = [
    ...ENTRIES.flatMap(({ name, otherNames }) => [name, ...otherNames]),
    ...pairs.map(({ other }) => other),
    wordData.compounds,
  ];
  const distinct = new Set(written.join(' ').split(' '));
  const compounds = new Set(
    wordsOf(split([...distinct].join(' '))).filter(({ length }) => length >= SHORTEST_COMPOUND),
  );
  const keyOf = (text: string) => wordsOf(joinCompounds(split(text), compounds)).join(' ');
  const synonyms = new Map(pairs.map(({ ours, other }) => [keyOf(other), wordsOf(split(ours))]));
  const firstWords = new Set([...synonyms.keys()].map((key) => key.split(' ')[0]));
  return { compounds, synonyms, firstWords };
});

function synonymAt(tokens: Token[], at: number) {
  const { synonyms, firstWords } = spellings();
  if (!firstWords.has(tokens[at]?.word)) return null;
  for (const written = tokens.slice(at, at + LONGEST_SYNONYM); written.length > 0; written.pop()) {
    const words = synonyms.get(wordsOf(written).join(' '));
    if (words) return { words, written };
  }
  return null;
}

/** Singular US spellings, with short forms written out and words such as "the" left out. */
export function tokenize(text: string, offset = 0): Token[] {
  const tokens = joinCompounds(split(text, offset), spellings().compounds);
  const result: Token[] = [];
  let next = 0;
  tokens.forEach((token, at) => {
    if (at < next) return;
    const synonym = synonymAt(tokens, at);
    if (!synonym) return void result.push(token);
    next = at + synonym.written.length;
    const { end, plural } = tokens[next - 1] ?? token;
    for (const word of synonym.words) result.push({ word, start: token.start, end, plural });
  });
  return result;
}
