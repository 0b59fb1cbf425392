import SearchableMap from 'minisearch/SearchableMap';

import { stemOf } from '../search/words';
import { nameIndex, nameOfWords } from './names';
import { symptomCues } from './symptoms';
import { lazy, MODIFIERS, tokenize } from './tokens';

const SHORTEST_WORD = 5;
const SHORTEST_FOR_TWO_EDITS = 9;

/** Everyday words that are one slip away from a part's. */
const EVERYDAY =
  /^(house|matter|month|money|claim|quote|owner|happen|issue|while|where|which|there|think|thing|would|could|should|through|though|thought|brought|bought|really|batter|string|strange|rather|charge|change|course|person|cause|because|condition|condensation|complain|concern|continue|convert|transfer|reason|season|winter|parent|please|plane|place|spent|spend|still|stall|short|since|first|start|state|stated|sport|board|heard|heart|break|bring|being|point|price|prior|print|receipt|receive|record|compression|pretty|mechanic|dealer|customer|technician|estimate|inspector|adjuster|cancel|general|center|count|county|country|travel|partner|sister|father|mother|brother|future|fully|hour|limit|close|clear|clean|crash|local|valid|value)$/;

const knownWords = lazy(() => {
  const words = [...nameIndex().vocabulary, ...MODIFIERS, ...symptomCues().flatMap((cue) => cue.words)];
  return SearchableMap.from(
    [...words, 'conditioning', 'turbocharger'].map((word) => [word, true] as [string, boolean]),
  );
});

const sorted = (word: string) => [...word].sort().join('');
const ending = (word: string) => /(ed|ing|ly)$/.exec(word)?.[0];

function isLikelySlip(typed: string, word: string, edits: number): boolean {
  // "Started" is a word of its own, and no misspelling of "starter".
  if (typed[0] !== word[0] || (ending(typed) && ending(typed) !== ending(word))) return false;
  if (edits === 1) return typed.length > SHORTEST_WORD || typed.length !== word.length;
  return (typed.length >= SHORTEST_FOR_TWO_EDITS && !typed.endsWith('ed')) || sorted(typed) === sorted(word);
}

function correction(typed: string, isLast: boolean): string | undefined {
  const known = knownWords();
  if (typed.length < SHORTEST_WORD || known.has(typed) || EVERYDAY.test(typed) || /\d/.test(typed)) return undefined;
  const completions = isLast ? [...known.atPrefix(typed).keys()] : [];
  const completion = completions.find((word) => (nameOfWords([word])?.entry.kind ?? 'cause') !== 'cause');
  if (completion) return completion;
  const stem = stemOf(typed);
  if (symptomCues().some(({ stems }) => stems.some((slot) => slot.includes(stem)))) return undefined;
  const [slip] = [...known.fuzzyGet(typed, 2)]
    .filter(([word, [, edits]]) => isLikelySlip(typed, word, edits))
    .sort(([, [, a]], [, [, b]]) => a - b);
  return slip?.[0];
}

/** The text with misspelled catalog words mended, and its last word completed while it is being typed. */
export function correctSpelling(text: string): string {
  return tokenize(text).reduceRight((mended, { word, start, end }) => {
    const better = correction(word, end === text.length);
    return better ? mended.slice(0, start) + better + mended.slice(end) : mended;
  }, text);
}
