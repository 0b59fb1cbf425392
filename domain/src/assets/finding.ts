import { looseKey } from '../common';
import type { Asset } from './schemas';

type Named = Pick<Asset, 'id' | 'nickname' | 'year' | 'make' | 'model' | 'vin' | 'hullNumber'>;

const SHORTEST_TAIL = 6;

const identifierOf = (asset: Named) => asset.vin ?? asset.hullNumber;

/** Every word must be in the nickname, year, make, model or VIN. Case, accents and punctuation don't count. */
export function searchAssets<Each extends Named>(assets: Each[], query: string): Each[] {
  const words = query.split(/\s+/).map(looseKey).filter(Boolean);
  if (words.length === 0) return assets;
  return assets.filter((asset) => {
    const fields = [asset.nickname, String(asset.year), asset.make, asset.model, identifierOf(asset) ?? ''];
    const text = fields.map(looseKey).join(' ');
    return words.every((word) => text.includes(word));
  });
}

/** Recently used assets first, latest on top; the rest keep their order. */
export function recentFirst<Each extends { id: string }>(assets: Each[], recentIds: string[]): Each[] {
  const places = new Map(recentIds.map((id, place) => [id, place]));
  const placeOf = ({ id }: Each) => places.get(id) ?? recentIds.length;
  return [...assets].sort((a, b) => placeOf(a) - placeOf(b));
}

function shortestDistinctTail(identifiers: string[]): number {
  const distinct = (length: number) => new Set(identifiers.map((each) => each.slice(-length))).size;
  const all = new Set(identifiers).size;
  let length = SHORTEST_TAIL;
  while (distinct(length) < all) length += 1;
  return length;
}

/** For assets that share a year, make and model with another: the end of the VIN that tells them apart, by asset id. */
export function twinTails(assets: Named[]): Map<string, string> {
  const families = new Map<string, [id: string, identifier: string][]>();
  for (const asset of assets) {
    const key = looseKey(`${asset.year}${asset.make}${asset.model}`);
    const family = families.get(key) ?? [];
    family.push([asset.id, identifierOf(asset) ?? '']);
    families.set(key, family);
  }

  const tails = new Map<string, string>();
  for (const family of families.values()) {
    if (family.length < 2) continue;
    const length = shortestDistinctTail(family.map(([, identifier]) => identifier));
    for (const [id, identifier] of family) if (identifier) tails.set(id, identifier.slice(-length));
  }
  return tails;
}

/** For an asset that shares its nickname with another: its year if that tells them apart, or else the end of its VIN. */
export function namesakeMark(asset: Named, assets: Named[]): string | undefined {
  const nickname = asset.nickname.toLowerCase();
  const others = assets.filter((other) => other.id !== asset.id && other.nickname.toLowerCase() === nickname);
  if (others.length === 0) return undefined;
  if (others.every(({ year }) => year !== asset.year)) return `(${asset.year})`;
  const length = shortestDistinctTail([asset, ...others].map((each) => identifierOf(each) ?? ''));
  const tail = identifierOf(asset)?.slice(-length);
  return tail && `…${tail}`;
}
