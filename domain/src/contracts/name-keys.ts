import { looseKey } from '../common';

/** Letters that have no accent to strip, as people type them without the key. */
const PLAIN_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };

export const searchKey = (text: string): string =>
  looseKey(text).replace(/[^a-z\d]/gu, (letter) => PLAIN_LETTERS[letter] ?? letter);

/** Each name and each of its words, after a space, so that a search matches their starts: " vanderberg van der berg". */
export function nameKeys(...names: (string | null)[]): string {
  const keys = names.flatMap((name) => (name ? [name, ...name.split(/[^\p{L}\p{M}\p{N}]+/u)] : [])).map(searchKey);
  return [...new Set(['', ...keys])].join(' ');
}
