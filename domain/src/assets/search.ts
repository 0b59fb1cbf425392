import { foldText, looseKey } from '../common';
import type { Asset } from './schemas';

type Searchable = Pick<Asset, 'nickname' | 'year' | 'make' | 'model' | 'vin' | 'hullNumber'>;

/** "F-150" gives "f150", "f" and "150". */
function wordsOf(text: string): string[] {
  const parts = foldText(text).match(/\p{L}+|\p{N}+/gu) ?? [];
  return [...text.split(/\s+/).map(looseKey), ...parts];
}

function buildIndex({ nickname, year, make, model, vin, hullNumber }: Searchable) {
  return {
    name: looseKey(nickname),
    nameWords: wordsOf(nickname),
    otherWords: wordsOf(`${year} ${make} ${model}`),
    text: [nickname, String(year), make, model, vin ?? hullNumber ?? ''].map(looseKey).join(' '),
  };
}

type SearchIndex = ReturnType<typeof buildIndex>;

const indexes = new WeakMap<Searchable, SearchIndex>();

function indexOf(asset: Searchable): SearchIndex {
  const index = indexes.get(asset) ?? buildIndex(asset);
  indexes.set(asset, index);
  return index;
}

function wordScore({ nameWords, otherWords }: SearchIndex, word: string): number {
  if (nameWords.includes(word)) return 3;
  if (nameWords.some((each) => each.startsWith(word))) return 2;
  return otherWords.includes(word) ? 1 : 0;
}

const score = (index: SearchIndex, words: string[]) =>
  index.name === words.join('') ? Number.MAX_VALUE : words.reduce((sum, word) => sum + wordScore(index, word), 0);

/**
 * Every word must be in the nickname, year, make, model or VIN. Case, accents and punctuation don't count.
 * The exact nickname comes first, then whole words before parts of words. Equal matches keep their order.
 */
export function searchAssets<Each extends Searchable>(assets: Each[], query: string): Each[] {
  const words = query.split(/\s+/).map(looseKey).filter(Boolean);
  if (words.length === 0) return assets;
  return assets
    .filter((asset) => words.every((word) => indexOf(asset).text.includes(word)))
    .map((asset) => ({ asset, score: score(indexOf(asset), words) }))
    .sort((a, b) => b.score - a.score)
    .map(({ asset }) => asset);
}

/** Recently used assets first, latest on top; the rest keep their order. */
export function recentFirst<Each extends { id: string }>(assets: Each[], recentIds: string[]): Each[] {
  const places = new Map(recentIds.map((id, place) => [id, place]));
  const placeOf = ({ id }: Each) => places.get(id) ?? recentIds.length;
  return [...assets].sort((a, b) => placeOf(a) - placeOf(b));
}
