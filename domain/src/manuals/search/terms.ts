import { placedWords, plainWord, stemOf } from '../../search/words';

const wordSet = (words: string) => new Set(words.trim().split(/\s+/));

/** Neither indexed nor searched for, so that "battery is discharged" is the phrase "battery discharged". */
const STOP_WORDS = wordSet(`
  a about also am an and any are as at be been being but by can could did do does for from had has have her his how
  hows i if im into is it its ive may me might must my of or our please shall should so some than that thats the
  their them then there theres these they this those to was we were what whats when where wheres which who why will
  with would you your`);

/** Forms that a stemmer can't join, and words that it would wrongly join with others. */
const IRREGULAR = new Map(
  Object.entries({
    not: 'arent cannot cant couldnt didnt doesnt dont isnt unable wont wouldnt',
    light: 'lamp lamps lit',
    child: 'children childs childrens',
    freez: 'froze frozen',
    blow: 'blew blown',
    wear: 'worn',
    lose: 'lost loss',
    stuck: 'sticks sticking',
    units: 'units',
    damping: 'damping',
    broken: 'broke',
    drive: 'driven drove',
    foot: 'feet',
    gas: 'gas gases',
    fuel: 'fuelling fuelled',
    refuel: 'refuelling refuelled',
    defrost: 'defroster defrosters',
    defog: 'defogger defoggers',
    demist: 'demister demisters',
    generator: 'generator generators',
    alternator: 'alternator alternators',
    indicator: 'indicator indicators',
    positive: 'positive',
    limiter: 'limiter',
    adapter: 'adapter adapters adaptor adaptors',
    antilock: 'antilock',
    abs: 'abs',
    gps: 'gps',
    eps: 'eps',
    sos: 'sos',
    one: 'one',
  }).flatMap(([term, words]) => words.split(' ').map((word) => [word, term] as const)),
);

/** What a plain word is indexed and searched as. A stop word gives ''. Changing this needs a new `INDEX_FORMAT`. */
export function termOf(word: string): string {
  if (STOP_WORDS.has(word)) return '';
  return IRREGULAR.get(word) ?? stemOf(word.replace(/(...[lmnrt])is(e[drs]?|ing|ation)$/, '$1iz$2'));
}

export const termsOf = (phrase: string): string[] => phrase.split(' ').map(termOf);

export interface Token {
  /** Without case or accents, in US spelling. */
  word: string;
  term: string;
  start: number;
  end: number;
}

/** Gives a function that splits text into tokens, stop words left out. It analyzes each written word only once. */
export function createTokenizer(): (text: string) => Token[] {
  const analyzed = new Map<string, { word: string; term: string }>();
  function analyze(written: string) {
    const word = plainWord(written);
    const analysis = { word, term: termOf(word) };
    analyzed.set(written, analysis);
    return analysis;
  }
  return (text) => {
    const tokens: Token[] = [];
    for (const { written, start, end } of placedWords(text.replace(/\ba\/c\b/gi, 'a\u00adc'))) {
      const { word, term } = analyzed.get(written) ?? analyze(written);
      if (term) tokens.push({ word, term, start, end });
    }
    return tokens;
  };
}

const termSet = (words: string) => new Set([...wordSet(words)].map(termOf));

/** They count within a phrase, as in "break in" and "car seat", and not alone. */
const FILLERS = termSet(`
  on off in out up down over back all just still again really very too even ever much many more own way thing stuff
  something anything someone anymore actually supposed ok okay mean means need get got getting gets go goes going
  went gone feel seem like always sometimes now come comes came coming put putting take takes took make makes made making let want know tell say says said
  try trying find found give happen happens keep keeps kept car vehicle truck bike suv right wrong kind sort best good bad
  possible able help yourself myself while during after before every often weird strange random suddenly
  enough few little bit lot lots quite almost already properly correctly exactly constantly randomly funny odd annoying
  anyone everything somewhere because since until whether else away mine us he she him`);

/** They narrow a subject, and are no subject themselves. */
const MODIFIERS = termSet(`
  not no use work turn switch set check look see show read start stop open close run drive move add new old long far
  big small high low fast slow type size number time first left stay hold without under inside outside behind around
  between safe allowed problem issue correct proper recommended normal location locate fix system motorcycle boat
  automatic automatically itself change replace adjust remove install button only red green blue amber yellow orange
  highway town city morning overnight today quick quickly easy easily near closer further farther better worse less leave
  press push pressed pass feature function option control mode enable activate deactivate disable prevent avoid`);

export const MODIFIER_EMPHASIS = 0.65;

/** How much a typed word counts by its kind, so that a rare filler never outweighs the subject. */
export function emphasisOf(term: string): number {
  if (FILLERS.has(term) || /^[a-z]$/.test(term)) return 0;
  return MODIFIERS.has(term) ? MODIFIER_EMPHASIS : 1;
}
