import { type Part, PARTS } from '../../parts/catalog';
import { causesIn, coreWords, findMentions, headOf, type Mention, nameIndex, nameOfWords } from '../../parts/names';
import { correctSpelling } from '../../parts/spelling';
import { AMBIGUOUS_WORDS, oppositeOf, positionsIn, type Token, tokenize, wordsOf } from '../../parts/tokens';
import { type Conjunct, conjunctsOf, LONGEST_NAME, meaningInList, type Surroundings } from './conjuncts';
import { type Context, fitsGearbox } from './context';
import { isMajorUnit, type Meaning, type Side, wholeSystem } from './meaning';
import type { Span } from './sentences';

/** One item of a list in a contract, with what it means. */
export interface Phrase extends Meaning, Omit<Conjunct, 'tokens'> {
  /** `blank` has only words such as "any damage". */
  state: 'placed' | 'unplaced' | 'blank';
  /** With parts, they narrow them, as in "worn tires". Without, they are what it names. */
  causes: Part[];
  /** Parts that an unplaced phrase names with words unknown, as in "portable generators". */
  mentioned: Part[];
  position?: string;
  /** Words that the next phrase may borrow. */
  lends: string[];
}

export const NO_MEANING = { precision: 'named' as const, parts: [], near: [], mentioned: [], words: [], lends: [] };

/** How far a shared last word reaches, as in "oil, fuel and air filters". */
const LOOKAHEAD = 4;
const SHORTEST_CORRECTED = 9;

/** Parts of the same kind as an unknown name that share its system or one of its words, or all if no word is known. */
function guessesFor(words: string[], { systems }: Context): Part[] {
  const { byHead, vocabulary } = nameIndex();
  const [head, others] = [headOf(words), coreWords(words).slice(0, -1)];
  const isUnknown = systems.length === 0 && !others.some((word) => vocabulary.has(word));
  return (byHead.get(head) ?? [])
    .filter(({ entry }) => entry.kind === 'part')
    .flatMap((name) => {
      const sharesWord = others.some((word) => name.words.includes(word));
      return name.entry.parts.filter(({ system }) => isUnknown || sharesWord || systems.includes(system));
    });
}

function unplaced(tokens: Token[], mentions: Mention[], context: Context, side: Side) {
  const words = wordsOf(tokens);
  const isName = coreWords(words).length <= LONGEST_NAME;
  const things = mentions.filter(
    ({ entry }) => entry.kind !== 'cause' && (side === 'covered' || !isMajorUnit(entry.parts)),
  );
  const last = isName ? things.find((mention) => headOf(mention.words) === headOf(words)) : undefined;
  const isExact = last?.entry.kind === 'part' && !AMBIGUOUS_WORDS.has(last.words.join(' '));
  // "Alternator bracket" is no alternator. In prose, or before an unknown word, any name may be the subject.
  const others = isName && nameIndex().byHead.has(headOf(words)) ? [] : things;
  const subjects = others.filter(({ entry }) => side === 'covered' || entry.kind !== 'system');
  return {
    mentioned: isExact ? last.entry.parts : [],
    near: [
      ...(isName ? guessesFor(words, context) : []),
      ...[...subjects, last ?? []].flat().flatMap(({ entry }) => entry.parts),
    ],
  };
}

function readPhrase(text: string, conjunct: Conjunct, surroundings: Surroundings & { previous?: Phrase }): Phrase {
  const { context, side, previous } = surroundings;
  const { tokens, ...place } = conjunct;
  const written = text.slice(place.start, place.end);
  const words = wordsOf(tokens);
  const joinedTo = conjunct.joined ? previous : undefined;

  function placed(meaning: Meaning, causes: Part[] = []): Phrase {
    const extra = words.filter((word) => !meaning.words.includes(word));
    const position = extra.some(oppositeOf)
      ? positionsIn(words).find((word) => extra.includes(word))
      : joinedTo?.position;
    const isHeadings = (word: string) => context.words.includes(word) && !words.includes(word);
    // "Gear box" under "Steering" is no transmission, and doesn't make the next part one.
    const isRenamed = meaning.words.some(isHeadings) && nameOfWords(words)?.entry.kind === 'system';
    const lends = isRenamed
      ? []
      : [...new Set(coreWords([...meaning.words, ...words]))].filter((word) => !isHeadings(word));
    const overrides = extra.includes('front') || extra.includes('rear');
    const state = 'placed';
    return {
      ...place,
      ...meaning,
      state,
      causes,
      lends,
      mentioned: [],
      position: overrides ? position : (context.position ?? position),
    };
  }

  const whole = meaningInList(conjunct, surroundings);
  if (whole) return placed(whole, joinedTo?.parts.length ? joinedTo.causes : []);

  const mentions = findMentions(tokens);
  const causes = causesIn(mentions);
  const ofCauses = new Set(mentions.flatMap((mention) => (mention.entry.kind === 'cause' ? mention.tokens : [])));
  const rest = tokens.filter((token) => !ofCauses.has(token));
  const nothing = { ...place, ...NO_MEANING, causes };
  if (coreWords(wordsOf(rest)).length > 0) {
    const retry = causes.length > 0 || tokens.length > LONGEST_NAME ? rest : tokenize(correctSpelling(`${written} `));
    const meaning = meaningInList({ ...conjunct, tokens: retry }, surroundings);
    // A short word is one slip away from too many others.
    const isSure = causes.length > 0 || (meaning?.parts.length === 1 && written.length >= SHORTEST_CORRECTED);
    return meaning && isSure
      ? placed(meaning, causes)
      : { ...nothing, ...unplaced(tokens, mentions, context, side), words, state: 'unplaced' };
  }
  if (causes.length > 0) return { ...nothing, words: coreWords(words), state: 'placed' };
  const isWithin = (part: Part) => context.systems.includes(part.system) && fitsGearbox(part, context.gearbox);
  const isEverything = side === 'covered' && /^all\b(?!.*(covered|above|following|related))/i.test(written);
  const parts = isEverything ? (context.owners ?? PARTS.filter(isWithin)) : [];
  return parts.length > 0 ? placed(wholeSystem(parts, [], [], side)) : { ...nothing, state: 'blank' };
}

/** Reads the list that a span of `text` holds. */
export function readPhrases(text: string, span: Span, context: Context, side: Side): Phrase[] {
  const conjuncts = conjunctsOf(text, span, context, side);
  let previous: Phrase | undefined;
  return conjuncts.map((conjunct, at) => {
    const later = conjuncts.slice(at + 1, at + 1 + LOOKAHEAD);
    return (previous = readPhrase(text, conjunct, { context, side, previous, later }));
  });
}
