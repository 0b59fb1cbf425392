import wordData from '../../parts/data/words.json';
import { coreWords, type Mention, nameIndex } from '../../parts/names';
import { MODIFIERS, type Token, wordSet } from '../../parts/tokens';

/** Words that may follow a name without changing it: "alternator is shot". */
const FOLLOWERS = [...wordSet(wordData.followers), ...MODIFIERS];
/** Words that make a one-word name another part: "transmission thermostat". */
const OWNERS = wordSet(wordData.owners);
/** Words that tell of upkeep, outside damage or another machine: "due", "hit", "trailer". */
const NOT_BREAKDOWN = wordSet(wordData.notBreakdown);

/** These show the word before them to be a verb: "gave out", "appears to". */
const PARTICLE = /^ (out|up|off|down|to|go|be|an?)\b/i;

function isFollower({ word, end }: Token, text: string): boolean {
  const isBeingTyped = end === text.length && !nameIndex().vocabulary.has(word);
  return (
    /\d|^..?$|(ed|ing|ly)$/.test(word) ||
    FOLLOWERS.some((follower) => (isBeingTyped ? follower.startsWith(word) : follower === word))
  );
}

/** Whether a question has words that may make it about something other than the named parts' breakdown. */
export function hasUnreadWords(text: string, tokens: Token[], mentions: Mention[], understood: string): boolean {
  const kindOf = (token: Token) => mentions.find((mention) => mention.tokens.includes(token))?.entry.kind;
  const isInName = (token: Token) => (kindOf(token) ?? 'cause') !== 'cause';
  const adjoin = (left: Token, right: Token) => text.slice(left.end, right.start).trim() === '';

  const extendsName = ({ entry, words, tokens: own }: Mention) => {
    const [first, last] = [own[0], own.at(-1)];
    if (!first || !last || entry.kind === 'cause') return false;
    const [before, after] = [tokens[tokens.indexOf(first) - 1], tokens[tokens.indexOf(last) + 1]];
    if (before && coreWords(words).length === 1 && adjoin(before, first) && OWNERS.has(before.word)) return true;
    if (last.word === 'service' && !words.includes(last.word)) return true;
    const mayContinue = after && !kindOf(after) && !last.plural && words.includes(last.word) && adjoin(last, after);
    if (!mayContinue) return false;
    if (after.word !== 'and') return !isFollower(after, text) && !PARTICLE.test(text.slice(after.end));
    // "Water pump and gizmo"
    const [other, ...rest] = tokens.slice(tokens.indexOf(after) + 1);
    if (!other || rest.length > 0 || understood.toLowerCase().includes(other.word)) return false;
    return !kindOf(other) && !isFollower(other, text);
  };
  const tellsOfOtherWork = (token: Token, at: number) =>
    !isInName(token) && NOT_BREAKDOWN.has(token.word) && !(token.word === 'due' && tokens[at + 1]?.word === 'to');

  return mentions.some(extendsName) || tokens.some(tellsOfOtherWork);
}
