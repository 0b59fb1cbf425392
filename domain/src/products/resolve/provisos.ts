import { hasClass, type Part } from '../../parts/catalog';
import { familyOf, findMentions, headOf } from '../../parts/names';
import { tokenize, wordsOf } from '../../parts/tokens';
import { clausesOf } from '../clauses';
import type { ProductInput } from '../schemas';
import { AGE_LIMIT, type Finding } from './findings';
import { isMajorUnit } from './meaning';
import { splitSentences, trimmed } from './sentences';

const LISTING = /^(covered|systems)\./;
/** Fields that list no cover, and may still put a condition on it. */
const PROSE = /^(summary|claimSteps|duties)/;

const LONGEST_SUBJECT = 5;
/** Names of parts in their everyday sense. */
const NOT_A_PART = /\b(?<!transfer )cases?\b|\b(our|claims?|phone|help|roadside) lines?\b|\bcomputer\b/gi;

const DEMAND = new RegExp(
  [
    String.raw`\b(must|should|ha(s|ve) to|needs?|requires?)\b`,
    String.raw`(?<=\bcover(age)? ((for|on|of) [\w ]{1,30} )?)(ends|stops|ceases|expires|lapses)\b`,
    String.raw`(?<=\b(the|this) \w+ )is (only )?covered (only|if|provided)\b`,
  ].join('|'),
  'i',
);
const RESTRICTION =
  /\b(only (if|when|with|after|on|for|up to|until|once)|(covered|paid) (only|if)|provid(ed|ing) (that|you|it|the)|[as][so] long as|unless|proof|not covered|(is|are) excluded)\b/i;

/** The parts that a sentence's subject may mean. "The pump" is any pump. */
function partsMeant(subject: string): Part[] {
  const tokens = tokenize(subject);
  const named = findMentions(tokens).flatMap(({ entries }) => entries.flatMap(({ parts }) => parts));
  return named.length > 0 ? named : familyOf(headOf(wordsOf(tokens).filter((word) => word !== 'cover')));
}

/** "The belt must…" among covered terms. A condition that follows a list is read with that list. */
function demandedOf(sentence: string): Part[] {
  const before = sentence.slice(0, Math.max(0, sentence.search(DEMAND)));
  const subject = before.split(/[,;:(]/).at(-1) ?? '';
  return tokenize(subject).length <= LONGEST_SUBJECT ? partsMeant(subject) : [];
}

function restrictedIn(written: string): Part[] {
  const sentence = written.replace(NOT_A_PART, '');
  const marker = DEMAND.exec(sentence) ?? RESTRICTION.exec(sentence);
  if (!marker && !AGE_LIMIT.test(sentence)) return [];
  const subject = partsMeant(sentence.slice(0, marker?.index ?? 0));
  if (subject.length > 0) return subject;
  // "You must stop the engine and call for a tow" is no condition on either.
  return findMentions(tokenize(sentence))
    .flatMap(({ entries }) => entries.flatMap(({ parts }) => (isMajorUnit(parts) ? [] : parts)))
    .filter((part) => !hasClass(part, 'service'));
}

/** A conditional copy of each listing, for those of its parts that a separate sentence puts a condition on. */
export function readProvisos(product: ProductInput, listings: Finding[]): Finding[] {
  const plain = listings.filter(({ side, conditional }) => side === 'covered' && !conditional);
  return clausesOf(product).flatMap(({ path, text }) => {
    if (!LISTING.test(path) && !PROSE.test(path)) return [];
    // A sentence under one system is about that system only.
    const section = /^systems\.\d+\./.exec(path)?.[0] ?? '';
    return splitSentences(text, { start: 0, end: text.length }).sentences.flatMap((sentence) => {
      const { start, end } = trimmed(text, sentence);
      const meant = new Set((LISTING.test(path) ? demandedOf : restrictedIn)(text.slice(start, end)));
      if (meant.size === 0) return [];
      return plain.flatMap((finding): Finding[] => {
        const parts = finding.path.startsWith(section) ? finding.parts.filter((part) => meant.has(part)) : [];
        return parts.length > 0 ? [{ ...finding, parts, conditional: true, condition: [path, start, end] }] : [];
      });
    });
  });
}
