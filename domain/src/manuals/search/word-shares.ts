import type { Matches, OpenIndex } from './matches';
import type { Query } from './query';

const STRONG_MATCH = 0.6;
/** Added to each word's count of passages, so that one stray use doesn't make it the rarest. */
const SMOOTHING = 4;
const RARITY_POWER = 0.7;
/** A word that no heading or index entry has is less likely to be the subject. */
const UNTITLED_SHARE = 0.7;

export const sum = (numbers: number[]): number => numbers.reduce((total, number) => total + number, 0);

/** Each typed word's share of the question, by its emphasis and by how few passages have it in any wording. */
export function wordShares({ emphasis }: Query, manuals: { index: OpenIndex; found: Matches }[]): number[] {
  const counts = emphasis.map(() => 0);
  const inTitles = new Set<number>();
  for (const { index, found } of manuals) {
    const { start, headingLength } = index.passages;
    const lastCounted = emphasis.map(() => -1);
    found.passages.forEach((matches, passage) => {
      const bodyStart = (start[passage] ?? 0) + (headingLength[passage] ?? 0);
      for (const { wording, weight, from } of matches) {
        if (weight < STRONG_MATCH) continue;
        for (const word of wording.covers) {
          if (from < bodyStart) inTitles.add(word);
          if (lastCounted[word] === passage) continue;
          counts[word] = (counts[word] ?? 0) + 1;
          lastCounted[word] = passage;
        }
      }
    });
    for (const { wording, weight } of [...found.pointers.values()].flat())
      if (weight >= STRONG_MATCH) wording.covers.forEach((word) => inTitles.add(word));
  }

  const passageCount = sum(manuals.map(({ index }) => index.passages.page.length));
  const weights = emphasis.map((weight, word) => {
    const rarity = Math.log(1 + passageCount / ((counts[word] ?? 0) + SMOOTHING * manuals.length)) ** RARITY_POWER;
    return weight * rarity * (inTitles.has(word) ? 1 : UNTITLED_SHARE);
  });
  return weights.map((weight) => weight / (sum(weights) || 1));
}
