import { type Concept, conceptsOf, FAILED, holdsAll, isOneOfAKind, REPAIRED, REPLACED, thingsIn } from './concepts';
import { GENERIC_PARTS } from './lexicon';
import type { Question } from './question';
import { hasCondition } from './readings';
import type { IndexedTerm, TermIndex } from './terms';

export interface Match extends IndexedTerm {
  /** `exact` names just what was asked, and `conditional` does so under a condition. */
  fit: 'exact' | 'conditional' | 'loose';
  /** What a fitting term is about: the bearing, in "Wheel bearings". */
  subject?: Concept;
  /** Higher is nearer. */
  score: number;
}

const GENERIC = new Set(conceptsOf(GENERIC_PARTS));
const SCORES = { exact: 100, conditional: 90, named: 80, within: 50, holds: 45, lead: 40, overlap: 20 };

const only = (concepts: Concept[], wanted: Concept, other: Concept) =>
  concepts.includes(wanted) && !concepts.includes(other);

/** A repair is not a replacement, and "broken" fits only a term or a product that is about failures. */
function sameEvent(asked: Concept[], named: Concept[], failureFits: boolean): boolean {
  if (only(named, REPAIRED, REPLACED) && asked.includes(REPLACED)) return false;
  if (only(named, REPLACED, REPAIRED) && asked.includes(REPAIRED)) return false;
  return named.includes(FAILED) ? asked.includes(FAILED) : failureFits || !asked.includes(FAILED);
}

/** "Battery" under "Hybrid system" is not any battery, so such a name counts only with its system's. */
const needsSystem = (named: Concept[]) =>
  !isOneOfAKind(named) && (named.length === 1 || named.every((thing) => GENERIC.has(thing)));

/** The same things, give or take the system's name: "A/C compressor" is "Compressor" under "Air conditioning". */
function sameThings({ things }: Question, named: Concept[], { systemConcepts }: IndexedTerm): boolean {
  const vague =
    systemConcepts.length > 0 && needsSystem(named) && !systemConcepts.some((name) => things.includes(name));
  return !vague && holdsAll(things, named) && holdsAll([...named, ...systemConcepts], things);
}

/** A term that the question holds whole, as "worn brake pads" holds "Brake pads". Its last thing says what it is about. */
function holdsScore({ things }: Question, named: Concept[], indexed: IndexedTerm): number {
  if (!holdsAll(things, named)) return 0;
  const aboutTheSame = named.at(-1) === things.at(-1);
  const otherSystem = indexed.term.system !== null && named.every((thing) => GENERIC.has(thing));
  if (otherSystem && !indexed.systemConcepts.some((concept) => things.includes(concept))) return 0;
  const caution = indexed.term.list === 'excluded' ? 4 : 0;
  return SCORES.holds + (10 * named.length) / things.length + (aboutTheSame ? 3 : 0) + caution;
}

function looseScore(question: Question, indexed: IndexedTerm): number {
  const { things, leads } = question;
  const named = indexed.readings().map(({ concepts }) => thingsIn(concepts));
  if (named.some((reading) => sameThings(question, reading, indexed))) return SCORES.named;
  const shared = things.filter((thing) => indexed.concepts.includes(thing)).length;
  const share = shared / thingsIn(indexed.concepts).length;
  const heading = indexed.term.parts.length > 0 ? 2 : 0;
  const lead = leads.findIndex((concepts) => holdsAll(indexed.concepts, concepts));
  return Math.max(
    shared > 0 && shared === things.length ? SCORES.within + 10 + 10 * share : 0,
    ...named.map((reading) => holdsScore(question, reading, indexed)),
    lead >= 0 ? SCORES.lead - 3 * lead + heading : 0,
    shared >= 2 ? SCORES.overlap + shared + share : 0,
  );
}

function matchTerm(question: Question, indexed: IndexedTerm, coversFailures: boolean): Match {
  const excludes = indexed.term.list === 'excluded';
  // An exclusion gets the benefit of the doubt where it spells out a whole name, as "brake pads and spark plugs" does.
  const fitting = (question.guessed ? [] : indexed.readings())
    .filter(({ certain, borrows, concepts }) => certain || (excludes && borrows && concepts.length > 1))
    .filter(({ concepts }) => sameThings(question, thingsIn(concepts), indexed))
    .filter(({ concepts }) => sameEvent(question.concepts, concepts, coversFailures || excludes));
  const reading = fitting.find(({ conditional }) => !conditional) ?? fitting[0];
  if (!reading) return { ...indexed, fit: 'loose', score: looseScore(question, indexed) };
  const fit = reading.conditional ? 'conditional' : 'exact';
  return { ...indexed, fit, score: SCORES[fit], subject: thingsIn(reading.concepts).at(-1) };
}

/** Whether an exclusion may take back some of a listed term: "Aftermarket radios" does of "Radio", "Radio knobs" doesn't. */
export function narrows({ things }: Question, exclusion: Match, { subject }: Match): boolean {
  if (exclusion.term.list !== 'excluded') return false;
  if (hasCondition(exclusion.term.text) && holdsAll(exclusion.concepts, things)) return true;
  return exclusion
    .readings()
    .map(({ concepts }) => thingsIn(concepts))
    .some((named) => named.at(-1) === subject && (holdsAll(things, named) || holdsAll(named, things)));
}

/** The terms that bear on a question, nearest first. Of two as near, the exclusion leads. */
export function findMatches(question: Question, indexes: TermIndex[], coversFailures: boolean): Match[] {
  const sought = [...question.things, ...question.leads.flat()];
  const candidates = new Set(indexes.flatMap(({ byConcept }) => sought.flatMap((thing) => byConcept.get(thing) ?? [])));
  const excludes = ({ term }: Match) => Number(term.list === 'excluded');
  return [...candidates]
    .map((indexed) => matchTerm(question, indexed, coversFailures))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score || excludes(b) - excludes(a));
}

/** A match that has every thing that was asked about, as against one of them or a lead. */
export const isNear = ({ things }: Question, { concepts }: Match): boolean => holdsAll(concepts, things);
