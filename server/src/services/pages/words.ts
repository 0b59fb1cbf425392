import { placedWords } from '@warranty-garage/domain/search/words';

import type { Box, Character } from './pdfium';

export interface Word extends Box {
  /** Empty for the second half of a hyphenated word. */
  text: string;
  /** Written up or down the page, as on a thumb tab. */
  isSideways: boolean;
}

const MAX_WORD_LENGTH = 60;

function wordOf(text: string, characters: Character[]): Word {
  const edge = (side: keyof Box, pick: typeof Math.min) => pick(...characters.map((character) => character[side]));
  const spread = (side: keyof Box) => edge(side, Math.max) - edge(side, Math.min);
  return {
    text,
    left: edge('left', Math.min),
    top: edge('top', Math.min),
    right: edge('right', Math.max),
    bottom: edge('bottom', Math.max),
    isSideways: spread('top') > spread('left'),
  };
}

/** Splits as search does, so that each word that it marks has a box. */
export function toWords(characters: Character[]): Word[] {
  const text = characters.map((character) => (character.isSoftHyphen ? '\u00ad' : character.text)).join('');
  return placedWords(text).flatMap(({ written, start, end }) => {
    if (written.length > MAX_WORD_LENGTH) return [];
    const split = written.includes('\u00ad') ? start + written.indexOf('\u00ad') + 1 : end;
    const first = wordOf(written.replaceAll('\u00ad', ''), characters.slice(start, split));
    return split < end ? [first, wordOf('', characters.slice(split, end))] : first;
  });
}
