import { looseKey } from '../common';
import { groupBy } from '../common/group-by';
import type { Asset } from './schemas';

type Named = Pick<Asset, 'id' | 'nickname' | 'year' | 'make' | 'model' | 'vin' | 'hullNumber'>;

/** Null if the nickname was left blank, in which case the model is stored in its place. */
export const typedNickname = ({ nickname, model }: Pick<Asset, 'nickname' | 'model'>): string | null =>
  nickname === model ? null : nickname;

const SHORTEST_TAIL = 6;

const identifierOf = (asset: Named) => asset.vin ?? asset.hullNumber ?? '';

/** The groups of two or more assets that share a key. */
const duplicates = (assets: Named[], keyOf: (asset: Named) => string) =>
  [...groupBy(assets, keyOf).values()].filter((group) => group.length > 1);

/** Gives the shortest end of a VIN or hull number that tells this group's numbers apart: "…A00002". */
function tailFormatter(group: Named[]): (asset: Named) => string {
  const identifiers = [...new Set(group.map(identifierOf))];
  const distinct = (length: number) => new Set(identifiers.map((each) => each.slice(-length))).size;
  let length = SHORTEST_TAIL;
  while (distinct(length) < identifiers.length) length += 1;
  return (asset) => `…${identifierOf(asset).slice(-length)}`;
}

export interface TwinSuffixes {
  /** By asset id, what follows a nickname that another asset shares. */
  name: Map<string, string>;
  /** By asset id, what follows a year, make and model that another asset shares. */
  description: Map<string, string>;
}

/** Suffixes for assets with the same name: the year, else the end of the VIN, else a number in the given order. */
export function twinSuffixes(assets: Named[]): TwinSuffixes {
  const suffixes: TwinSuffixes = { name: new Map(), description: new Map() };

  for (const group of duplicates(assets, ({ year, make, model }) => looseKey(`${year}${make}${model}`))) {
    const tailOf = tailFormatter(group);
    for (const asset of group.filter(identifierOf)) suffixes.description.set(asset.id, tailOf(asset));
  }

  for (const group of duplicates(assets, ({ nickname }) => nickname.toLowerCase())) {
    const tailOf = tailFormatter(group);
    const sharingYear = new Set(duplicates(group, ({ year }) => String(year)).flat());
    const sharingIdentifier = new Set(duplicates(group, identifierOf).flat());
    for (const [index, asset] of group.entries()) {
      if (!sharingYear.has(asset)) suffixes.name.set(asset.id, `(${asset.year})`);
      else if (identifierOf(asset) && !sharingIdentifier.has(asset)) suffixes.name.set(asset.id, tailOf(asset));
      else for (const kind of [suffixes.name, suffixes.description]) kind.set(asset.id, `#${index + 1}`);
    }
  }
  return suffixes;
}
