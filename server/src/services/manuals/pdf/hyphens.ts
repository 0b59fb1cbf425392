/** Stands where a line ended in a hyphen, until `dehyphenate` decides whether the word has one. */
export const SOFT_HYPHEN = '\u00ad';

const SPLIT_WORD = /(?<!\p{L})(\p{L}+)\u00ad(\p{L}+)/gu;
const WHOLE_WORD = /[\p{L}\u00ad]+(?:-\p{L}+)?/gu;

/** Nothing on its line tells "igni-tion" from "anti-lock", so the rest of the document decides. */
export function dehyphenate(pages: string[]): string[] {
  const used = new Set<string>();
  for (const page of pages) for (const word of page.toLowerCase().match(WHOLE_WORD) ?? []) used.add(word);
  const isUsed = (word: string) => used.has(word.toLowerCase());

  function join(_split: string, start: string, end: string): string {
    const hasHyphen = !isUsed(start + end) && (isUsed(`${start}-${end}`) || (isUsed(start) && isUsed(end)));
    return hasHyphen ? `${start}-${end}` : start + end;
  }

  return pages.map((page) => page.replace(SPLIT_WORD, join).replaceAll(SOFT_HYPHEN, ''));
}
