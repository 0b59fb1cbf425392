import type { QuickFact } from './text';

const MAX_EXCERPTS = 3;
const MAX_CHARACTERS = 400;

/** The excerpts of one fact that show before "more". None is cut, and the first shows whatever its length. */
export function factPreview(excerpts: QuickFact[]): QuickFact[] {
  let length = 0;
  return excerpts.slice(0, MAX_EXCERPTS).filter(({ lines }, at) => {
    length += lines.join('').length;
    return at === 0 || length <= MAX_CHARACTERS;
  });
}
