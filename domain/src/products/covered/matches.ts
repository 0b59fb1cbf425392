import { type Concept, DAMAGED, FAILED, holdsAll, REPAIRED, REPLACED, SYMPTOMS, thingsIn } from './concepts';
import {
  comesInSets,
  isGeneric,
  isKnownPart,
  isLimit,
  isPlace,
  isSystem,
  keepsItsMeaning,
  systemsNamedIn,
  systemsOf,
} from './parts';
import type { Question } from './question';
import type { Reading } from './readings';
import type { IndexedTerm, TermIndex } from './terms';

export interface Match extends IndexedTerm {
  /** `exact` names just what was asked, `conditional` does so under a condition, and `heading` lists some of its parts. */
  fit: 'exact' | 'conditional' | 'heading' | 'loose';
  /** The nearest thing that the term names. There is none when the term fits as a whole. */
  reading?: Reading;
  /** Higher is nearer. */
  score: number;
}

type Fit = Pick<Match, 'fit' | 'reading' | 'score'>;

const SCORES = { exact: 100, conditional: 90, heading: 85, named: 80, within: 60, holds: 45, lead: 40, overlap: 20 };

export const excludes = ({ term }: IndexedTerm): boolean => term.list === 'excluded';

const isFirmExclusion = (indexed: IndexedTerm) => excludes(indexed) && !indexed.read().conditional;

/** Of two terms as near, an exclusion leads, unless it holds only in some cases. */
const precedence = (indexed: IndexedTerm) => (isFirmExclusion(indexed) ? 2 : Number(!excludes(indexed)));

const only = (concepts: Concept[], wanted: Concept, other: Concept) =>
  concepts.includes(wanted) && !concepts.includes(other);

const MISHAPS = [FAILED, DAMAGED, ...SYMPTOMS];

/** "Water leaks" says nothing of water that doesn't leak. */
const mishapsAsked = (asked: Concept[], named: Concept[]) =>
  MISHAPS.every((mishap) => !named.includes(mishap) || asked.includes(mishap));

/** A repair is not a replacement, and "broken" or "damaged" fits only a term or a product that is about that. */
function sameEvent(asked: Concept[], named: Concept[], takenForGranted: Concept[]): boolean {
  if (only(named, REPAIRED, REPLACED) && asked.includes(REPLACED)) return false;
  if (only(named, REPLACED, REPAIRED) && asked.includes(REPAIRED)) return false;
  return mishapsAsked(asked, named) && mishapsAsked([...named, ...takenForGranted], asked);
}

/** "Fuel pump" names the heading "Fuel delivery", but "air filter" doesn't name "Air conditioning". */
function namesHeading(things: Concept[], heading: Concept[]): boolean {
  if (holdsAll(things, heading)) return true;
  if (heading.some(isGeneric)) return false;
  const limits = heading.filter(isLimit);
  if (limits.length === 1 && !holdsAll(things, limits)) return false;
  return systemsNamedIn(heading).some(
    (name) => holdsAll(things, name) && (limits.length > 0 || heading[0] === name[0]),
  );
}

/** The same things, give or take what goes without saying: "A/C compressor" is "Compressor". */
function sameThings({ things }: Question, reading: Reading, { systemThings, concepts }: IndexedTerm): boolean {
  const [first, ...others] = reading.things;
  // Only a power window has a motor.
  if (!holdsAll(things, first === 'power' && others.length > 1 ? others : reading.things)) return false;
  const known = [...reading.things, ...reading.under, ...systemThings, ...systemsOf(reading.things).flat()];
  const anyPlace = comesInSets(reading.things) && ![...concepts, ...systemThings].some(isPlace);
  const extra = things.filter((thing) => !reading.things.includes(thing) && !(anyPlace && isPlace(thing)));
  // Half of a system's name is another word: an air compressor is no A/C compressor.
  const splitsName = systemsNamedIn(known).some((name) => extra.includes(name[0] ?? '') && !holdsAll(things, name));
  return !splitsName && extra.every((thing) => known.includes(thing));
}

/** Whether the words around a name leave no doubt that it is the one asked about. An exclusion needs less. */
function isBeyondDoubt({ things }: Question, reading: Reading, indexed: IndexedTerm): boolean {
  const unnamed = [indexed.systemThings, reading.under].filter(
    (over) => over.length > 0 && !namesHeading(things, over),
  );
  if (!excludes(indexed))
    return reading.role === 'named' && unnamed.every((over) => keepsItsMeaning(reading.things, over));
  const ofOneSystem = reading.things.every(isGeneric) && systemsNamedIn(unnamed.flat()).length > 0;
  return reading.role !== 'mentioned' && !ofOneSystem;
}

/** A name that the question holds whole, as "worn brake pads" holds "Brake pads". Its last thing says what it is about. */
function holdsScore({ things, concepts }: Question, reading: Reading, indexed: IndexedTerm): number {
  const named = reading.things;
  if (!holdsAll(things, named) || !mishapsAsked(concepts, reading.concepts)) return 0;
  const over = [...indexed.systemThings, ...reading.under];
  const ofOtherSystem = systemsNamedIn(over).length > 0 && !over.some((thing) => things.includes(thing));
  const aboutTheSame = named.at(-1) === things.at(-1);
  if (!aboutTheSame && (named.every(isLimit) || named.every(isGeneric))) return 0;
  if (ofOtherSystem && named.every(isGeneric) && !isKnownPart(named)) return excludes(indexed) ? SCORES.overlap : 0;
  return (
    SCORES.holds + (10 * named.length) / things.length + (aboutTheSame ? 4 : 0) + (isFirmExclusion(indexed) ? 5 : 0)
  );
}

/** Another of the same kind, perhaps under another name: a "12V battery" may be the excluded "low-voltage battery". */
function kinScore(things: Concept[], named: Concept[], indexed: IndexedTerm): number {
  const kind = things.slice(-1);
  if (named.at(-1) !== kind[0] || isKnownPart(things)) return 0;
  if (isKnownPart(kind)) return SCORES.holds;
  return !isKnownPart(named) && (excludes(indexed) || !isGeneric(kind[0])) ? SCORES.overlap : 0;
}

function looseScore(question: Question, reading: Reading, indexed: IndexedTerm): number {
  const { leads } = question;
  const things = question.things.filter((thing) => !isPlace(thing) || reading.things.includes(thing));
  const own = things.filter((thing) => reading.things.includes(thing)).length;
  const share = own / reading.things.length;
  const isWithin = own > 0 && holdsAll([...reading.things, ...reading.under, ...indexed.systemThings], things);
  const lead = leads.findIndex(
    (name) => holdsAll(reading.things, name) && (!isSystem(name) || isSystem(reading.things)),
  );
  return Math.max(
    isWithin ? SCORES.within + 10 * share : 0,
    holdsScore(question, reading, indexed),
    lead >= 0 ? SCORES.lead - 3 * lead : 0,
    own >= 2 ? SCORES.overlap + own + share : 0,
    own > 0 ? kinScore(things, reading.things, indexed) : 0,
  );
}

/** The clause as a whole: "nail in my tire" meets the condition of "Nail in a tire" by repeating it. */
function wholeFit({ things, concepts }: Question, indexed: IndexedTerm, granted: Concept[]): Fit {
  const { readings, conditional, inDoubt } = indexed.read();
  const spansItems = holdsAll(indexed.concepts, things) && !readings.some((one) => holdsAll(one.things, things));
  const isPhrase = conditional || concepts.includes('and') || concepts.includes('or');
  if (!spansItems || !isPhrase) return { fit: 'loose', score: 0 };
  const isSame = holdsAll(things, thingsIn(indexed.concepts)) && sameEvent(concepts, indexed.concepts, granted);
  return isSame && !inDoubt ? { fit: 'exact', score: SCORES.exact } : { fit: 'loose', score: SCORES.within };
}

function matchTerm(question: Question, indexed: IndexedTerm, coversFailures: boolean): Match {
  const { readings, conditional, inDoubt } = indexed.read();
  const granted = excludes(indexed) ? MISHAPS : coversFailures ? [FAILED, ...SYMPTOMS] : [];
  const fitOf = (reading: Reading): Fit => {
    if (!sameThings(question, reading, indexed)) {
      return { fit: 'loose', reading, score: looseScore(question, reading, indexed) };
    }
    if (reading.role === 'heading') return { fit: 'heading', reading, score: SCORES.heading };
    if (!isBeyondDoubt(question, reading, indexed) || !sameEvent(question.concepts, reading.concepts, granted)) {
      return { fit: 'loose', reading, score: SCORES.named };
    }
    const fit = conditional || inDoubt ? 'conditional' : 'exact';
    return { fit, reading, score: SCORES[fit] };
  };
  const best = readings.map(fitOf).reduce((a, b) => (b.score > a.score ? b : a), wholeFit(question, indexed, granted));
  const isHeading = indexed.term.parts.length > 0;
  const fit = isHeading ? 'heading' : question.guessed ? 'loose' : best.fit;
  const { term, concepts, systemThings, read } = indexed;
  const score = Math.min(best.score, isHeading ? SCORES.heading : Infinity);
  return { term, concepts, systemThings, read, reading: best.reading, fit, score };
}

/**
 * Whether another term may take back some of a listed one. "Aftermarket radios" does of "Radio", and "Brake pads" of
 * "Brakes". "Radio knobs" doesn't.
 */
export function narrows({ things, concepts }: Question, other: Match, listed: Match): boolean {
  const { readings, conditional, inDoubt } = other.read();
  const subject = listed.reading?.things ?? things;
  const isOfKind = (named: Concept[]) => named.at(-1) === subject.at(-1) && holdsAll(things, named);
  if (!excludes(other)) {
    const isAbout = ({ role, things: named }: Reading) => role !== 'mentioned' && isOfKind(named);
    if (other.term.list === 'benefit') return other !== listed && other.fit === 'conditional';
    return other !== listed && other.score > 0 && (conditional || inDoubt) && readings.some(isAbout);
  }
  if (SYMPTOMS.some((symptom) => concepts.includes(symptom) && other.concepts.includes(symptom))) return true;
  if ((conditional || isSystem(subject)) && holdsAll(other.concepts, subject)) return true;
  const inSameLine = other.term.text === listed.term.text;
  return readings.some(({ things: named, role }) => {
    if (isSystem(subject)) return inSameLine || systemsOf(named).some((name) => holdsAll(name, subject));
    if (isSystem(named)) return role === 'named' && holdsAll([...things, ...systemsOf(subject).flat()], named);
    const isNarrower = named.at(-1) === subject.at(-1) && (inSameLine || holdsAll(named, subject));
    return isNarrower || isOfKind(named.filter((thing) => !isLimit(thing)));
  });
}

/** Every term that shares a word with a question, nearest first, and every exclusion if it asks about a whole system. */
export function findMatches(question: Question, indexes: TermIndex[], coversFailures: boolean): Match[] {
  const { things, concepts, leads } = question;
  const sought = [...things, ...concepts.filter((concept) => SYMPTOMS.includes(concept)), ...leads.flat()];
  const candidates = indexes.flatMap(({ byConcept, exclusions }) => [
    ...sought.flatMap((concept) => byConcept.get(concept) ?? []),
    ...(isSystem(things) ? exclusions : []),
  ]);
  return [...new Set(candidates)]
    .map((indexed) => matchTerm(question, indexed, coversFailures))
    .sort((a, b) => b.score - a.score || precedence(b) - precedence(a));
}

/** A match that has every thing that was asked about, as against one of them or a lead. */
export const isNear = ({ score }: Pick<Match, 'score'>): boolean => score >= SCORES.within;
