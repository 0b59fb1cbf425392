import { hasClass, type Part, systemsOf } from '../../parts/catalog';
import { findMentions } from '../../parts/names';
import { tokenize } from '../../parts/tokens';
import type { Benefit } from '../benefit-schemas';
import { type Clause, clausesAt, quotedWords } from '../clauses';
import type { ProductInput } from '../schemas';
import type { Quote } from '../table';
import { contextOf, NO_CONTEXT } from './context';
import { AGE_LIMIT, areAll, demote, type Finding, hasParts, OPTION, partsOf } from './findings';
import { isMajorUnit, isSpread, type Side } from './meaning';
import { NO_MEANING } from './phrases';
import { readProvisos } from './provisos';
import type { Scope } from './sentence-reader';
import { splitSentences, trimmed, withoutNoise } from './sentences';
import { readStatement } from './statement';

/** A sentence that names no part, and puts a condition on the others. */
const REFERS_BACK = /^\W*(the above|these|they|all of the above|covered only|only (if|when)|applies only)\b/i;

/** One that puts a condition on the sentence before it. */
const PROVISO =
  /^\W*(it|they|this|these|the (part|unit|item|component)s?) (must|should|(ha(s|ve)|needs?) to)\b|\b(proof|provid(ed|ing) (that|there|you|it|the)|[as][so] long as)\b|(?<!(parts|labou?r|listed|components|items|breakdown|failure)) only\W*$/i;

/** A heading such as "Not covered:", with no part in it. */
const EXCLUDING_HEADING =
  /^\W*((the following|these|items|parts|components|what|what['’]s|is|are) )*(not covered|excluded|exclusions)( items| parts| components)?\W*$/i;

/** A sum for a whole system, in a sentence or in brackets of its own. */
const SYSTEM_LIMIT = /(?<=^|\. |\(|[-–] )(max|limit|up to)[^.$£€]{0,40}[$£€]\d[\d,]*( (per|a|each) \w+)?/i;

const TIER = /\b(bronze|silver|gold|platinum|diamond|titanium|premium|premier|elite|deluxe|ultimate)\b/i;

/** From this many parts, a list spells out what it means by their system. */
const SPELLED_OUT = 2;

function makeConditional(findings: Finding[], condition: Quote): void {
  for (const finding of findings.filter(({ side, conditional }) => side === 'covered' && !conditional)) {
    Object.assign(finding, { condition, conditional: true });
  }
}

/** An exclusion that is about a cause or a circumstance names some things only in passing. */
function withoutIncidental(findings: Finding[], text: string): Finding[] {
  const causes = [...new Set(findings.flatMap((finding) => finding.causes))];
  const isProse = findings.some(({ conditional, state }) => conditional || state === 'unplaced');
  const isMentioned = ({ side, precision, parts }: Finding) =>
    side === 'excluded' && precision === 'system' && isMajorUnit(parts);
  if (causes.length === 0) return isProse ? findings.filter((finding) => !isMentioned(finding)) : findings;
  const gradual = causes.filter((cause) => hasClass(cause, 'arguable'));
  return findings.flatMap((finding) => {
    const { side, parts, precision, start, end } = finding;
    if (side === 'covered' || parts.length === 0 || finding.causes.length > 0) return finding;
    // "Use for hire, rental or towing"
    if (parts.every(isRoadside) && /\bused?\b/i.test(text.slice(0, start))) return [];
    // "Engine, transmission or suspension modifications"
    if (precision === 'system' && !/(s|system|exhaust|equipment)$/i.test(text.slice(start, end))) return [];
    // "Repair of valves or rings to correct oil consumption"
    return parts.every((part) => hasClass(part, 'internal')) ? { ...finding, causes: gradual } : finding;
  });
}

/** `general` is a condition that no part of the clause took, and so is on its whole section. */
function readClause({ path, text: written }: Clause, outer: Scope) {
  const clause = { path, text: withoutNoise(written) };
  const { text, sentences } = splitSentences(clause.text, { start: 0, end: written.length });
  const scope = { ...outer, section: outer.context };
  const all: Finding[] = [];
  let general: Quote | undefined;
  let lastNamed: Finding[] = [];
  for (const sentence of sentences) {
    const words = written.slice(sentence.start, sentence.end);
    const { findings, opening } = readStatement(clause, text, sentence, scope);
    const named = findings.filter(hasParts);
    const { start, end } = trimmed(written, sentence);

    if (opening && /^\s*\(/.test(words) && all.length === 0) general = opening;
    else if (
      named.length === 0 &&
      (OPTION.test(words) ||
        /\b(plans?|tier|level|installed|fitted) only\W*$/i.test(words) ||
        (opening && REFERS_BACK.test(words)))
    ) {
      if (all.some(hasParts)) makeConditional(all, [path, start, end]);
      else general = [path, start, end];
    } else if (named.every(({ causes }) => causes.length > 0) && (PROVISO.test(words) || AGE_LIMIT.test(words))) {
      if (lastNamed.length > 0) makeConditional(lastNamed, [path, start, end]);
      else if (!findings.some(({ near }) => near.length > 0)) general = [path, start, end];
    }
    if (named.length > 0) lastNamed = named;
    // A system's name alone on a line is the heading of the next.
    if (written.charAt(sentence.end) === '\n' && named.length > 0 && named.every((one) => one.precision === 'system')) {
      scope.context = contextOf(words, outer.context);
    }
    all.push(...withoutIncidental(findings, written));
  }
  // Cover that stands among the exclusions is never plain.
  if (outer.side === 'excluded') for (const one of all) one.conditional ||= one.side === 'covered';
  return { findings: all, general };
}

/** Each clause with its scope. One that is only "Not covered:" or "Options:" heads those up to the next heading. */
function withScopes(clauses: Clause[], outer: Scope): [Clause, Scope][] {
  let scope = outer;
  const scoped: [Clause, Scope][] = [];
  for (const { path, text } of clauses) {
    if (EXCLUDING_HEADING.test(text)) scope = { ...outer, side: 'excluded' };
    else if (text.endsWith(':') && OPTION.test(text)) scope = { ...outer, condition: [path, 0, text.length - 1] };
    else {
      if (text.includes(':') && scope.side !== outer.side) scope = outer;
      scoped.push([{ path, text }, scope]);
    }
  }
  return scoped;
}

/** `headed` are the parts that the section's heading names, which its conditions are also on. */
function readSection(clauses: [Clause, Scope][], headed: Finding[] = []): Finding[] {
  const read = clauses.map(([clause, scope]) => readClause(clause, scope));
  const findings = read.flatMap((clause) => clause.findings);
  for (const { general } of read) if (general) makeConditional([...headed, ...findings], general);

  const covers = findings.filter(({ side }) => side === 'covered');
  const listed = new Set(covers.flatMap(({ precision, parts }) => (precision === 'system' ? [] : parts)));
  for (const finding of covers.filter(({ precision, words }) => precision === 'system' && words.length > 0)) {
    if (finding.parts.filter((part) => listed.has(part)).length >= SPELLED_OUT)
      demote(
        finding,
        finding.parts.filter((part) => hasClass(part, 'internal')),
      );
  }
  return findings;
}

const readAlone = (clause: Clause, side: Side) => readSection([[clause, { side, context: NO_CONTEXT }]]);

function readSystem({ name, parts }: ProductInput['systems'][number], at: number): Finding[] {
  const path = `systems.${at}.name`;
  const own = readAlone({ path, text: name }, 'covered');
  const isLimited =
    OPTION.test(name) ||
    AGE_LIMIT.test(name) ||
    /\b(if|when|only)\b/i.test(withoutNoise(name).replace(/parts only/i, ''));
  const condition: Quote | undefined = isLimited ? [path, 0, name.length] : undefined;
  if (condition) makeConditional(own, condition);
  if (parts.length === 0) return own;

  const clauses = clausesAt(`systems.${at}.parts`, parts);
  // A heading such as "Timing belt" is itself what is covered, on the terms below it.
  const headed = own.filter(({ precision, parts: named }) => precision === 'named' && named.length === 1);
  const side = EXCLUDING_HEADING.test(name) ? 'excluded' : 'covered';
  const findings = readSection(withScopes(clauses, { side, context: contextOf(name), condition }), headed);
  const limit = [{ path, text: name }, ...clauses].flatMap((clause) => {
    const match = SYSTEM_LIMIT.exec(clause.text);
    return match ? [[clause.path, match.index, match.index + match[0].length] satisfies Quote] : [];
  })[0];
  for (const finding of findings) if (finding.side === 'covered') finding.condition ??= limit;
  const [first] = clauses;
  if (first && /^\W*(if|when|provid|only|covered (only|if|when))/i.test(first.text))
    makeConditional(headed, [first.path, 0, first.text.length]);
  const isListed = (part: Part) =>
    hasClass(part, 'service') || findings.some((finding) => finding.parts.includes(part));
  return [...headed.filter((finding) => !finding.parts.some(isListed)), ...findings];
}

/**
 * A benefit gives what its name says, and any roadside help that its description lists.
 * One named for a part that is `listed` anyway is only that part's cap.
 */
function readBenefit({ name, description }: Benefit, at: number, listed: Set<Part>): Finding[] {
  const terms: Quote = [`benefits.${at}.description`, 0, description?.length ?? 0];
  const hasCondition = /\b(if|when|only|unless|provided|due to|caused by)\b/i.test(description ?? '');
  const isService = (part: Part) => hasClass(part, 'service', 'maintenance');
  const mentioned = (path: string, text: string, isWanted: (part: Part) => boolean) =>
    findMentions(tokenize(text)).flatMap(({ entry }): Finding[] => {
      const parts = entry.parts.filter((part) => entry.kind !== 'cause' && isWanted(part));
      const isGroup = entry.kind === 'system' || entry.kind === 'class';
      if (isGroup && !parts.every(isRoadside)) return [];
      const conditional = !parts.every(isRoadside) && (hasCondition || !parts.every(isService));
      const condition = conditional && description ? terms : undefined;
      const place = { path, start: 0, end: text.length, joined: false };
      const meaning = {
        ...NO_MEANING,
        parts,
        causes: [],
        precision: isGroup ? ('class' as const) : ('named' as const),
      };
      return [{ ...meaning, ...place, conditional, condition, side: 'covered', state: 'placed' }];
    });
  return [
    ...mentioned(`benefits.${at}.name`, name, (part) => isService(part) || !listed.has(part)),
    ...mentioned(terms[0], description ?? '', isRoadside),
  ];
}

const isRoadside = ({ system }: Part) => system === 'roadside';

/** Everything that a product's wording says of parts and causes. */
export function readFindings(product: ProductInput): Finding[] {
  const listings = [
    ...withScopes(clausesAt('covered', product.covered), { side: 'covered', context: NO_CONTEXT }).flatMap((clause) =>
      readSection([clause]),
    ),
    ...product.systems.flatMap(readSystem),
  ];
  // A service contract pays for fluids and filters only as part of a repair.
  for (const finding of product.kind === 'service_contract' ? listings : []) {
    finding.conditional ||= finding.side === 'covered' && areAll(finding, 'fluid', 'filter');
  }
  const listed = new Set(partsOf(listings));
  const findings = [
    ...listings,
    ...product.benefits.flatMap((benefit, at) =>
      benefit.limitsAll && listed.size > 0 ? [] : readBenefit(benefit, at, listed),
    ),
    ...clausesAt('excluded', product.excluded).flatMap((clause) => readAlone(clause, 'excluded')),
  ];
  // "Gold and Platinum only" is no condition on the product named Gold.
  const tier = TIER.exec(product.name)?.[0].toLowerCase();
  for (const finding of tier ? findings : []) {
    const condition = finding.condition ? quotedWords(product, finding.condition).toLowerCase() : '';
    const isMet = new RegExp(`\\b${tier}\\b[^()]{0,40}only`).test(condition) && !OPTION.test(condition);
    if (isMet && finding.side === 'covered') finding.conditional = false;
  }
  if (product.scope === 'listed' && product.kind === 'service_contract') narrowToCoveredSystems(findings);
  return [...findings, ...readProvisos(product, listings)];
}

/** "Seals and gaskets" under no system are those of the systems that the product covers. */
function narrowToCoveredSystems(findings: Finding[]): void {
  const covers = findings.filter(({ side }) => side === 'covered');
  const systems = systemsOf(covers.flatMap((finding) => (isSpread(finding) ? [] : finding.parts)));
  for (const finding of covers.filter(isSpread)) {
    if (finding.words.includes('internal') && systemsOf(finding.parts).includes('generator')) demote(finding);
    else if (systems.length > 0) finding.parts = finding.parts.filter(({ system }) => systems.includes(system));
  }
}
