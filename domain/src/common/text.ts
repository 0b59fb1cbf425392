/** Lower case without accents or ligatures, for comparing what people type. */
export const foldText = (text: string): string => text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();

/** Letters and digits alone, folded: "F-150" and "f 150" give the same key. */
export const looseKey = (text: string): string => foldText(text).replace(/[^\p{L}\p{N}]/gu, '');
