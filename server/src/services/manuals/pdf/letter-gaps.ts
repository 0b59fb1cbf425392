const MOST_FRAGMENTS = 14;
const SHORTEST_WORD = 4;
const LONE_LETTER = /(?:^| )[b-zB-HJ-Z](?: |$)/;

/** Wide letter spacing comes out as spaces, as in "P ress" or "C A U T I O N". The rest of the document has the word. */
export function closeLetterGaps(pages: string[]): string[] {
  const counts = new Map<string, number>();
  for (const page of pages)
    for (const word of page.toLowerCase().match(/[a-z]+/g) ?? []) counts.set(word, (counts.get(word) ?? 0) + 1);
  const uses = (word: string) => counts.get(word.toLowerCase().replace(/[.,:]$/, '')) ?? 0;

  function isOneWord(fragments: string[]): boolean {
    const word = fragments.join('');
    if (word.length < SHORTEST_WORD || uses(word) < 2 || !LONE_LETTER.test(fragments.join(' '))) return false;
    // "H and L" is not "Hand L".
    return fragments.every((fragment) => fragment.length <= 2 || uses(fragment) < 2 * uses(word));
  }

  function repair(line: string): string {
    const fragments = line.split(' ');
    const words: string[] = [];
    for (let at = 0, count = 1; at < fragments.length; at += count) {
      count = Math.min(MOST_FRAGMENTS, fragments.length - at);
      while (count > 1 && !isOneWord(fragments.slice(at, at + count))) count--;
      words.push(fragments.slice(at, at + count).join(''));
    }
    return words.join(' ');
  }

  return pages.map((page) => page.replace(/.+/g, (line) => (LONE_LETTER.test(line) ? repair(line) : line)));
}
