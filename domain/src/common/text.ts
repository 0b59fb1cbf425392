/** Lower case without accents or ligatures, for comparing what people type. */
export const foldText = (text: string): string => text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();

/** Letters and digits alone, folded: "F-150" and "f 150" give the same key. */
export const looseKey = (text: string): string => foldText(text).replace(/[^\p{L}\p{N}]/gu, '');

/** A flag, or a code point with the selectors, skin tones, tags and joined parts that make one emoji of it. */
const CHARACTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[\s\S](?:\uFE0F|\u20E3|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D.){0,8}/gu;

/** Length as people count it: an emoji is one character, and space at either end is none. */
export const characterCount = (text: string): number => text.trim().match(CHARACTER)?.length ?? 0;
