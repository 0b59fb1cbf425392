import { systemsOf } from '../../parts/catalog';
import { headOf } from '../../parts/names';
import { positionsIn } from '../../parts/tokens';
import type { Clause } from '../clauses';
import { contextOf, contextOfSystems } from './context';
import { demote, type Finding, hasParts, isCauseOnly, lastItem, OPTION, partsOf } from './findings';
import { readExamples, readExceptions } from './lists';
import { readPrepositional } from './prepositions';
import { qualify } from './qualifiers';
import { isQualifier, readRuns, type Run } from './runs';
import { type Scope, SentenceReader } from './sentence-reader';
import { type Sentence, type Span, splitSentences } from './sentences';

const ABBREVIATION = /^(?!N\/A)[A-Z\d./&-]{2,8}s?$/;

function readAside(reader: SentenceReader, aside: Span): void {
  const words = reader.words(aside).trim();
  const hosts = lastItem(reader.list);
  const side = hosts[0]?.side ?? reader.scope.side;
  if (ABBREVIATION.test(words)) return;
  const [position] = /^\w+$/.test(words) ? positionsIn([words.toLowerCase()]) : [];
  if (position) return hosts.forEach((host) => (host.position = position));
  const isCondition =
    /^(if|when|unless|provided|only)\b|\bonly\W*$|^(n\/a|manual|mechanical)$/i.test(words) || OPTION.test(words);
  if (isCondition) return qualify(reader, aside, false, 'aside');

  const named = hosts.filter(({ precision }) => precision !== 'class');
  const systems = side === 'covered' && named.some(hasParts) ? systemsOf(partsOf(named)) : reader.context.systems;
  const { nouns } = contextOf(reader.words(hosts.at(-1) ?? aside));
  const context = {
    ...reader.context,
    ...contextOfSystems(
      systems,
      hosts.flatMap(({ lends }) => lends),
    ),
    nouns,
  };
  const { text, sentences } = splitSentences(reader.clause.text, aside);
  // Brackets within brackets are not read.
  const found = sentences.flatMap(
    (sentence) => readStatement(reader.clause, text, { ...sentence, asides: [] }, { side, context }, hosts).findings,
  );
  if (side === 'covered' && /^(not (covered|included)|excluded)$/i.test(words)) {
    hosts.forEach((host) => (host.side = 'excluded'));
  }
  for (const finding of found.filter((each) => each.side !== side && isCauseOnly(each))) finding.parts = partsOf(hosts);
  const isUnknown = found.some(({ state }) => state === 'unplaced') && !found.some(hasParts);
  // "Coolant reservoir (catch tank)" gives another name, and no condition.
  const isOtherName = hosts.some((host) => headOf(host.words) === headOf(found.at(-1)?.words ?? []));
  if (isUnknown && !isOtherName && side === 'covered' && hosts.some(hasParts)) return reader.condition(hosts, aside);
  // "Sunroof (motor and switch)"
  const isPieceOf = (host: Finding) => (each: Finding) =>
    each.side === 'covered' && hasParts(each) && each.parts.every((part) => host.parts.includes(part));
  for (const host of named.filter(({ precision, parts }) => precision === 'named' && parts.length > 1)) {
    if (side === 'covered' && found.length > 0 && found.every(isPieceOf(host)) && !/^incl/i.test(words)) demote(host);
  }
  // "Water pump (housing)"
  if (found.length === 1 && found[0]?.pieceOf && !/^(incl|and|with|plus)/i.test(words))
    named.slice(-1).forEach((host) => demote(host));
  // "Manifolds (intake, exhaust)" covers no exhaust system, but "Brakes (ABS, calipers, cylinders)" covers the ABS.
  const listsSystems = found.length > 2 && hosts.some(({ precision }) => precision === 'system');
  reader.findings.push(...found.filter((each) => each.precision !== 'system' || each.side !== side || listsSystems));
}

/** What follows "are covered", "not covered:" or "does not cover". */
function readAfterVerb(reader: SentenceReader, run: Run): void {
  const rest = reader.text.slice(run.textStart, run.end);
  const leads = run.link === 'refuse' || reader.text.charAt(run.textStart - 1) === ':' || !reader.list.some(hasParts);
  if (
    leads &&
    rest.trim() === '' &&
    run.end === reader.sentence.end &&
    !reader.list.some(({ state }) => state !== 'blank')
  ) {
    reader.scope.side = run.side;
  }
  if (/\w/.test(rest) && (leads || /^\s*(,|and\b|but\b)/i.test(rest))) {
    reader.list = [];
    reader.add(reader.phrases(run), run);
  } else if (run.link === 'affirm' && /\w/.test(rest.replace(/\b(as well|too|in full|only)\b/gi, ''))) {
    reader.condition(reader.list, run);
  } else reader.add([], run);
}

function readRun(reader: SentenceReader, run: Run, previous?: Run): void {
  if (isQualifier(run)) return qualify(reader, run, run.link === 'condition' && previous?.link === 'affirm');
  switch (run.link) {
    case 'colon':
    case 'including':
      return readExamples(reader, run);
    case 'except':
      return readExceptions(reader, run);
    case 'within':
    case 'preposition':
      return readPrepositional(reader, run);
    case 'affirm':
    case 'deny':
    case 'refuse':
      return readAfterVerb(reader, run);
    default:
      if (run.link !== 'start') reader.list = [];
      reader.add(reader.phrases(run), run);
  }
}

/** Reads a sentence, and updates `scope` for the next one. For an aside, `hosts` is the item that it follows. */
export function readStatement(
  clause: Clause,
  text: string,
  sentence: Sentence,
  scope: Scope,
  hosts: Finding[] = [],
): SentenceReader {
  const reader = new SentenceReader(clause, text, sentence, scope, readAside);
  reader.list = [...hosts];
  readRuns(text, sentence, scope.side).forEach((run, at, runs) => readRun(reader, run, runs[at - 1]));
  return reader;
}
