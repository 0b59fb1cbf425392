import { PARTS } from '../../parts/catalog';
import { usSpelling } from '../../search/spellings';
import { THESAURUS } from '../thesaurus';
import { createTokenizer, termOf } from './terms';

/** Terms with a space between them. */
type Phrase = string;

export interface Synonyms {
  /** Which of the typed words the phrases stand for. */
  covers: number[];
  /** Other names for them. */
  phrases: string[][];
  /** The other names of what they lead to. */
  indirect: string[][];
  /** Whether the typed words were apart, or in another order than the table's. */
  isLoose: boolean;
}

/** How many other words may stand within a typed phrase, as in "reset oil change light". */
const MAX_INSERTED_WORDS = 2;

function parseThesaurus() {
  // The table is in plain lower-case words, which spares it the tokenizer.
  const terms = new Map([...new Set(THESAURUS.match(/\w+/g))].map((word) => [word, termOf(usSpelling(word))]));
  const toPhrases = (list: string): Phrase[] =>
    list
      .replace(/\w+ ?/g, (word) => terms.get(word.trim())?.concat(' ').trimStart() ?? '')
      .trim()
      .split(/ ?, /)
      .filter(Boolean);
  const append = <Item>(map: Map<string, Item[]>, key: string, item: Item) =>
    map.get(key)?.push(item) ?? map.set(key, [item]);

  const equivalents = new Map<Phrase, Phrase[][]>();
  const mappings = new Map<Phrase, string[]>();
  for (const line of THESAURUS.split('\n')) {
    const [from = '', to] = line.split('=>');
    const phrases = line.startsWith('#') ? [] : toPhrases(from);
    for (const phrase of phrases) {
      if (to) append(mappings, phrase, to);
      else append(equivalents, phrase, phrases);
    }
  }
  const byFirstTerm = new Map<string, string[][]>();
  for (const phrase of new Set([...equivalents.keys(), ...mappings.keys()])) {
    const words = phrase.split(' ');
    append(byFirstTerm, words[0] ?? '', words);
  }

  function expand(phrase: Phrase): Pick<Synonyms, 'phrases' | 'indirect'> {
    const namesOf = (each: Phrase) => equivalents.get(each)?.flat() ?? [];
    const mapped = (mappings.get(phrase) ?? []).flatMap(toPhrases);
    const split = (phrases: Phrase[]) => phrases.map((each) => each.split(' '));
    return { phrases: split([phrase, ...namesOf(phrase), ...mapped]), indirect: split(mapped.flatMap(namesOf)) };
  }
  return { byFirstTerm, expand, terms: new Set(terms.values()) };
}

let parsed: ReturnType<typeof parseThesaurus> | undefined;
const thesaurus = () => (parsed ??= parseThesaurus());

export const isInThesaurus = (term: string): boolean => thesaurus().terms.has(term);

/** Where the typed words have the rest of a phrase whose first word is at `first`, each as near as can be. */
function locate(phrase: string[], first: number, readings: Set<string>[]): number[] | null {
  const places = [first];
  for (const term of phrase.slice(1)) {
    const last = places.at(-1) ?? first;
    const free = readings.flatMap((reading, at) => (reading.has(term) && !places.includes(at) ? at : []));
    const place = free.find((at) => at > last) ?? free.at(-1);
    if (place === undefined) return null;
    places.push(place);
  }
  return places;
}

/** The table's phrases for each typed word or phrase. "Gas cap" finds "fuel cap", since "gas" finds "fuel". */
export function findSynonyms(typed: string[]): Synonyms[] {
  const { byFirstTerm, expand } = thesaurus();
  const readings = typed.map(
    (term) => new Set(expand(term).phrases.flatMap((phrase) => (phrase.length === 1 ? phrase : []))),
  );
  return readings.flatMap((reading, first) =>
    [...reading]
      .flatMap((term) => byFirstTerm.get(term) ?? [])
      .flatMap((phrase) => {
        const covers = phrase.length > 1 || phrase[0] === typed[first] ? locate(phrase, first, readings) : null;
        if (!covers) return [];
        const inserted = Math.max(...covers) - Math.min(...covers) + 1 - covers.length;
        const isInOrder = covers.every((place, at) => place > (covers[at - 1] ?? -1));
        if (inserted > (isInOrder ? MAX_INSERTED_WORDS : covers.length - 2)) return [];
        return { covers, ...expand(phrase.join(' ')), isLoose: inserted > 0 || !isInOrder };
      }),
  );
}

/** The parts catalog's other names for a part that the question names. They may be near ones, so they count as loose. */
export function findPartNames(question: string, typed: string[]): Synonyms[] {
  const lowered = question.toLowerCase();
  const tokenize = createTokenizer();
  const termsOf = (name: string) => tokenize(name).map(({ term }) => term);
  return PARTS.flatMap(({ name, otherNames }) => {
    const written = lowered.includes(name) ? name : otherNames.find((other) => lowered.includes(other));
    const terms = written ? termsOf(written) : [];
    const first = typed.findIndex((_, at) => terms.every((term, step) => typed[at + step] === term));
    if (terms.length === 0 || first < 0) return [];
    // "Door handle" is only one kind of "handle".
    const isNarrower = (phrase: string[]) =>
      phrase.length > terms.length && terms.every((term) => phrase.includes(term));
    return {
      covers: terms.map((_, step) => first + step),
      phrases: [name, ...otherNames].map(termsOf).filter((phrase) => phrase.length > 0 && !isNarrower(phrase)),
      indirect: [],
      isLoose: true,
    };
  });
}
