import { conceptsOf, holdsAll } from './concepts';

/** A stretch of a term that says one thing of everything that it names. */
export interface Clause {
  /** The term with all else blanked out, so that a place in the clause is the same place in the term. */
  text: string;
  /** It takes back what the rest of the term gives, or spares what the rest excludes. */
  isException: boolean;
  /** Something outside its own words may limit it. */
  inDoubt: boolean;
}

const anyOf = (words: string) =>
  `(?<![\\w-])(?:${words
    .trim()
    .split(/\s*,\s*/)
    .join('|')})(?![\\w-])`;

const STRICT = `if, when, whenever, where, while, only, unless, until, provided, providing, subject, limited, after,
  before, during, following, once, requir\\w+, must, optional, option, surcharge, extra, except\\w*, exclu\\w+, never,
  not, no, nor, neither, but, \\w+n['’]t, cannot`;

/** A list of names has none of these, so any of them starts words that a person has to read. */
const PROSE = `caused, damaged, due, from, with, without, within, under, over, above, below, beyond, outside, through,
  up to, older, less, more, than, that, which, for, on, in, by, at, per, as, used, is, are, be, may, will, shall, can,
  you, your, we, see, appl(?:y|ies), save, minus, barring, omit\\w*, separately, \\w*available, \\w*eligible, void,
  declined, none, n/a, days?, months?, years?, miles?, km`;

export const CONDITION = new RegExp(`[([*†‡]|\\bnon-|-only\\b|${anyOf(`${STRICT}, ${PROSE}`)}`, 'i');
const STRICT_CONDITION = new RegExp(anyOf(`${STRICT}, covered`), 'i');

const EXCEPT =
  anyOf(`excluding, except for, except, other than, apart from, aside from, but not(?! limited), but no, not including,
  with the exception of`);
const DENIES = anyOf(`excludes?, (?:does|do|will) not (?:include|cover), no coverage (?:is provided )?for,
  (?:not covered|not included|excluded|exclusions)(?=:)`);
const DENIED = anyOf('(?:(?:is|are) )?(?:not covered|not included|excluded), (?:is|are) not');

/** In brackets, an exception ends with them. Anywhere else it runs to the end of its sentence. */
const opensWith = (words: string) => [
  new RegExp(`(\\(\\s*(?:${words}):?)([^)]*)\\)?`, 'gi'),
  new RegExp(`((?:${words}):?)((?:[^.]|\\.(?=\\S))*)`, 'gi'),
];
const EXCEPTIONS_TO_EXCLUSION = opensWith(EXCEPT);
const EXCEPTIONS_TO_COVER = [
  ...opensWith(`${EXCEPT}|${DENIES}`),
  new RegExp(`(^|[(;]|(?<=\\. )|\\bbut\\b)((?:(?!\\bbut\\b)[^.;()])+?)${DENIED}\\s*(?:\\)|(?=[.;]|$))`, 'gi'),
];

const AMOUNT = /\(?\bup to\s*\p{Sc}[\d,.]*\d(?: (?:per|a|an|each) \w+)?\)?/giu;
const SAYS_NOTHING = /\bthe following\b(?=[^.;]*:)|\bstationary (?:and|or) moving\b|\b24[- ]hour\b/gi;
const SAYS_COVERED = new RegExp(anyOf('(?:is|are) (?:also )?(?:covered|included)'), 'gi');
const SAYS_EXCLUDED = new RegExp(`${DENIES}|${DENIED}`, 'gi');
/** What follows is a list of causes, each excluded in its own right. */
const CAUSED_BY = /^(?:any )?(?:damage|failure|loss|breakdown)s? (?:caused by|(?:resulting )?from|due to)/i;
/** "; refrigerant only with a repair" sets its condition for refrigerant alone. */
const OWN_CONDITION = /(;)([\w -]+? (?:only (?:when|if|in|with)|when|if) [^.;]*)/gi;
const ABOUT_OTHERS = /^(?:note|only|(?:all (?:of )?)?(?:the (?:above|following|foregoing)|these))\b/i;
const SECOND_SENTENCE = /[.!]\s+[^\s.]/;

const blank = (text: string) => ' '.repeat(text.length);

/** Blanks a bracket that only repeats its term, as in "Engine control module (ECM)". */
const withoutEchoes = (text: string) =>
  text.replace(/\([A-Z/]+\)/g, (bracket, at: number) =>
    holdsAll(conceptsOf(text.slice(0, at)), conceptsOf(bracket)) ? blank(bracket) : bracket,
  );

/** "Pumps, except electric, fans" may have gone back to what is covered, and "Radio, knobs not included" never left it. */
const mayOverreach = (exception: string, opening: string, at: number) =>
  at === 0 && opening === '' ? /[,:–—]| - /.test(exception) : /;|,(?!.*\b(?:and|or)\b)/.test(exception);

/** Takes a term apart into what it says in the main, and what it then takes back or sets apart. */
export function clausesOf(term: string, excludes: boolean): Clause[] {
  let rest = withoutEchoes(term).replace(AMOUNT, blank).replace(SAYS_NOTHING, blank);
  rest = excludes ? rest.replace(CAUSED_BY, blank).replace(SAYS_EXCLUDED, blank) : rest.replace(SAYS_COVERED, blank);
  const apart: Clause[] = [];
  const setApart = (pattern: RegExp, isException: boolean) => {
    rest = rest.replace(pattern, (whole, opening: string, words: string, at: number) => {
      const hasSubject = conceptsOf(words.slice(0, CONDITION.exec(words)?.index)).length > 0;
      if (!hasSubject) return whole;
      const text = ' '.repeat(at + opening.length) + words;
      apart.push({ text, isException, inDoubt: isException && mayOverreach(words, opening, at) });
      return blank(whole);
    });
  };
  if (CONDITION.test(rest)) {
    for (const pattern of excludes ? EXCEPTIONS_TO_EXCLUSION : EXCEPTIONS_TO_COVER) setApart(pattern, true);
    setApart(OWN_CONDITION, false);
  }
  return [{ text: rest, isException: false, inDoubt: !excludes && SECOND_SENTENCE.test(rest) }, ...apart];
}

/** Whether a benefit's description limits when it pays, as against describing it. */
export const setsCondition = (description: string): boolean => STRICT_CONDITION.test(description);

/** Whether a line is a note on its neighbors: "The above only if the surcharge was paid". */
export const limitsItsList = (term: string): boolean => ABOUT_OTHERS.test(term) && setsCondition(term);
