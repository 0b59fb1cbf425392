import type { AssetType } from '../../assets/traits';
import { type Entry, hasClass, isMechanical, MAX_MAIN_PARTS, type Part } from '../../parts/catalog';
import { causesIn, coreWords, familyOf, findMentions, type Mention, nameOfWords } from '../../parts/names';
import { correctSpelling } from '../../parts/spelling';
import { findSymptom } from '../../parts/symptoms';
import { positionsIn, type Token, tokenize, wordsOf } from '../../parts/tokens';
import { type Topic, TOPIC_PATTERNS } from '../topics';
import { hasUnreadWords } from './unread-words';

interface Subject {
  /** `guess` has the nearest parts to a name that the catalog lacks. */
  kind: 'parts' | 'symptom' | 'guess' | 'rule' | 'unknown';
  /** What was understood, in the catalog's words. */
  name: string;
  parts: Part[];
  topic?: Topic;
}

export interface Question extends Subject {
  causes: Part[];
  positions: string[];
  words: string[];
  /** It may be about more than its parts' breakdown, as "turbo timer" and "timing belt is due" are. */
  hasUnreadWords: boolean;
}

export const MAX_QUESTION_LENGTH = 300;

const CYLINDER_NUMBER = /(?<!(master|slave|wheel|lock) )\bcyl(inder)? ?#?\d\d?\b/gi;

const RV_SYSTEMS =
  'water heater, plumbing, propane, furnace, roof ac, appliance, generator, slide-out, leveling, coach';

/** Systems that only some types of asset have. */
const OWN_SYSTEMS: Partial<Record<AssetType, string[]>> = {
  motorcycle: ['motorcycle'],
  boat: ['lower unit', 'marine drive', 'boat', 'plumbing', 'appliance', 'generator'],
  rv: RV_SYSTEMS.split(', '),
};

const fitsAsset = ({ system }: Part, type: AssetType) =>
  OWN_SYSTEMS[type]?.includes(system) || !Object.values(OWN_SYSTEMS).flat().includes(system);

/** A question that opens like this is about a rule even if it names a part. */
const RULE_OPENING =
  /\b(who pays|(can|must|should) (i|my|the)|(do|does|will) (i|the \w+|my \w+) (need|have)|how (do|long|soon|often|many)|what (if|happens)|will you (use|put))\b/;

function findTopic(text: string, mentions: Mention[]): Topic | undefined {
  const asked = text.toLowerCase().replace(/’/g, "'");
  const parts = mentions.flatMap(({ entry }) => (entry.kind === 'part' ? entry.parts : []));
  const isOwnSubject = (part: Part) => part.system === 'roadside' || (isMechanical(part) && !RULE_OPENING.test(asked));
  // "Transfer case" and "insurance deductible" are names.
  const isInName = (start: number, end: number) =>
    mentions.some(({ tokens }) => (tokens[0]?.start ?? 0) <= start && end <= (tokens.at(-1)?.end ?? 0));
  const topic = TOPIC_PATTERNS.find(([, patterns]) => {
    const match = patterns.asked.exec(asked);
    return match && !isInName(match.index, match.index + match[0].length);
  })?.[0];
  return parts.some(isOwnSubject) ? undefined : topic;
}

function subjectOf(entries: Entry[], kind: Subject['kind'] = 'parts'): Subject {
  const name = [...new Set(entries.map((entry) => entry.name))].join(', ');
  return { kind, name, parts: [...new Set(entries.flatMap(({ main }) => main))] };
}

const isPartNoun = (word: string) => word !== 'cover' && familyOf(word).length > 1;

/** "Alternator bracket" and "wiring to the alternator" are no alternator, and a generator's pump is not the engine's. */
function unknownCompound(mention: Mention, tokens: Token[], mentions: Mention[]): Subject | undefined {
  const [first, last] = [mention.tokens[0], mention.tokens.at(-1)];
  if (!first || !last) return undefined;
  const at = tokens.indexOf(first);
  const isObject = mention.entry.kind === 'part' && ['to', 'for', 'on'].includes(tokens[at - 1]?.word ?? '');
  for (const head of [!last.plural && tokens[tokens.indexOf(last) + 1], isObject && tokens[at - 2]]) {
    const named = mentions.find((other) => head && other.tokens.includes(head));
    const isThing =
      ['part', 'class'].includes(named?.entry.kind ?? '') &&
      named?.entry.parts.some((one) => !hasClass(one, 'service'));
    if (!head || coreWords(named?.words ?? [head.word]).length !== 1 || !(isThing || isPartNoun(head.word))) continue;
    const kinds = named?.entry.parts ?? familyOf(head.word);
    const related = kinds.filter(({ system }) => mention.entry.parts.some((part) => part.system === system));
    const parts = related.length > 0 ? related : (named?.entry.main ?? kinds);
    return { kind: 'guess', name: '', parts: parts.slice(0, MAX_MAIN_PARTS) };
  }
  const owner = mentions.find(({ entry }) => entry.separate)?.entry;
  const isForeign = owner && !mention.entry.separate && !mention.entry.parts.some((part) => owner.parts.includes(part));
  return isForeign ? subjectOf([owner], 'guess') : undefined;
}

/** The names that "and" or "or" joins to another name or to a part's noun. */
function listedIn(tokens: Token[], mentions: Mention[]): Mention[] {
  const mentionOf = (token?: Token) => mentions.find((mention) => token && mention.tokens.includes(token));
  return tokens.flatMap(({ word }, at) => {
    const sides = [tokens[at - 1], tokens[at + 1]];
    const joinsNames = word === 'and' && sides.every((side) => side && (mentionOf(side) ?? isPartNoun(side.word)));
    return joinsNames ? sides.flatMap((side) => mentionOf(side) ?? []) : [];
  });
}

function findSubject(tokens: Token[], all: Mention[], type: AssetType): Subject {
  const words = wordsOf(tokens);
  const mentions = all.filter(({ entry }) => entry.kind !== 'cause');
  const causes = all.filter(
    ({ entry }) => entry.kind === 'cause' && !entry.parts.some((one) => hasClass(one, 'state')),
  );
  const nouns = wordsOf(tokens.filter((token) => !all.some((mention) => mention.tokens.includes(token)))).filter(
    isPartNoun,
  );

  const wantsPart = words.includes('replacement') && mentions.length > 0;
  const blamesCause = causes.length > 0 && words.some((word) => ['damage', 'caused', 'due'].includes(word));
  const symptom = wantsPart || blamesCause ? undefined : findSymptom(tokens, mentions);
  const named = mentions.filter(
    ({ words: own }) => !symptom || !coreWords(own).every((word) => symptom.words.includes(word)),
  );
  // Fluids and places such as the hood say where a fault shows, unless nothing else is named.
  const isSpecific = ({ kind, parts }: Entry) =>
    kind === 'part' && parts.every((part) => !hasClass(part, 'place', 'fluid') && fitsAsset(part, type));

  // "The motor for the sunroof" is one name in pieces, and a boat's "water pump" has a name of its own.
  const pieces = [...named.flatMap((mention) => mention.words), ...nouns];
  const whole = [[type], wantsPart && ['replacement'], named.length + nouns.length > 1 && []]
    .map((extra) => (extra ? nameOfWords([...pieces, ...extra])?.entry : undefined))
    .find((entry) => pieces.length > 0 && entry && isSpecific(entry));
  const specific = named.filter(({ entry }) => isSpecific(entry));
  const entries = specific.map(({ entry }) => entry);
  const listed = listedIn(tokens, named).map(({ entry }) => entry);
  if (whole && listed.length === 0)
    return subjectOf(type === 'rv' && entries.length === 1 ? [whole, ...entries] : [whole]);
  // "Water pump and gasket"
  if (whole && entries.length > 0 && !entries.includes(whole)) return subjectOf([...entries.slice(0, 1), whole]);

  const candidates = specific.length > 0 || symptom ? specific : named;
  const compound = candidates.flatMap((mention) => unknownCompound(mention, tokens, named) ?? [])[0];
  if (compound) return compound;
  if (entries.length > 0 || (listed.length > 0 && !symptom)) return subjectOf([...entries, ...listed]);

  const groups = named.map(({ entry }) => entry).filter(({ kind }) => kind !== 'part');
  // One word such as "noise" says less than the name beside it.
  if (symptom?.words.length === 1 && groups.length > 0 && groups.every(({ name }) => name !== 'Lights')) {
    return subjectOf(groups, 'symptom');
  }
  if (symptom) return { kind: 'symptom', name: symptom.name, parts: symptom.parts };
  const narrower = named.filter(({ entry }) => entry.kind !== 'system');
  const chosen = [narrower, named, causes].find(({ length }) => length > 0);
  if (chosen) return subjectOf(chosen.map(({ entry }) => entry));
  const parts = familyOf(nouns.at(-1) ?? '').filter((part) => fitsAsset(part, type));
  return { kind: parts.length > 0 ? 'guess' : 'unknown', name: '', parts: parts.slice(0, MAX_MAIN_PARTS) };
}

function scan(text: string) {
  const tokens = tokenize(text);
  return { text, tokens, mentions: findMentions(tokens) };
}

/** Finds the parts, symptom or rule in what an owner or a shop typed. */
export function readQuestion(typed: string, type: AssetType = 'vehicle'): Question {
  const written = typed.slice(0, MAX_QUESTION_LENGTH).replace(CYLINDER_NUMBER, '').trim();
  const [asWritten, corrected] = [scan(written), scan(correctSpelling(written))];
  // Beside a part that is spelled right, an unknown word is more likely plain English than a second part.
  const addsName = corrected.mentions.length > asWritten.mentions.length;
  const { text, tokens, mentions } =
    addsName && asWritten.mentions.some(({ entry }) => entry.kind === 'part') ? asWritten : corrected;
  const topic = findTopic(written, asWritten.mentions);
  const subject: Subject = topic ? { kind: 'rule', name: '', parts: [], topic } : findSubject(tokens, mentions, type);
  const words = wordsOf(tokens);
  // "Overheating" is the symptom itself, and not the cause of its likely parts' failure. A frozen screen isn't cold.
  const isFault = subject.kind === 'symptom' || subject.parts.some(({ system }) => ['audio', 'brake'].includes(system));
  const causes = causesIn(mentions).filter((cause) => !isFault || !hasClass(cause, 'arguable'));
  return {
    ...subject,
    causes,
    positions: positionsIn(words),
    words,
    hasUnreadWords: hasUnreadWords(text, tokens, mentions, subject.name),
  };
}
