import { makeKey, withOtherMakes } from './makes';
import { areRelatedModels, modelKey, modelKeysOf, type NamedAsset } from './models';

/** Makers seldom change a model much within this many years. */
export const NEAR_YEARS = 2;

interface Listed {
  make: string;
  model: string;
  yearFrom: number;
  yearTo: number;
}

export interface ManualMatches<Entry> {
  matches: Entry[];
  /** Closest first. They may be wrong for the asset, so they are always shown apart. */
  nearMisses: (Entry & { differs: 'year' | 'model' })[];
}

type DatedAsset = NamedAsset & { year: number };

function matchOneName<Entry extends Listed>(asset: DatedAsset, catalog: Entry[]) {
  const { make, model, year } = asset;
  const wantedMake = makeKey(make);
  const ofMake = catalog.filter((entry) => makeKey(entry.make) === wantedMake);
  const keyOf = (entry: Entry) => modelKey(entry.make, entry.model);
  const yearsOff = ({ yearFrom, yearTo }: Entry) => Math.max(yearFrom - year, year - yearTo, 0);
  const ofYear = ofMake.filter((entry) => yearsOff(entry) === 0);

  // Where the catalog lists the longer name too, it is a model of its own and not a trim.
  const keys = modelKeysOf(asset);
  const matchedKey = keys.find((key) => ofYear.some((entry) => keyOf(entry) === key));

  const otherYears = ofMake
    .filter((entry) => keys.includes(keyOf(entry)) && yearsOff(entry) > 0 && yearsOff(entry) <= NEAR_YEARS)
    .sort((one, other) => yearsOff(one) - yearsOff(other));
  const otherModels = ofYear.filter(
    (entry) =>
      keyOf(entry) !== matchedKey && [model, ...keys].some((name) => areRelatedModels(make, name, entry.model)),
  );

  return { matches: ofYear.filter((entry) => keyOf(entry) === matchedKey), otherYears, otherModels };
}

/** Forgives spelling and a trailing trim, and never crosses models or years. */
export function matchManuals<Entry extends Listed>(asset: DatedAsset, catalog: Entry[]): ManualMatches<Entry> {
  const byName = withOtherMakes(asset).map((named) => matchOneName(named, catalog));
  const seen = new Set<Entry>();
  const collect = (list: keyof (typeof byName)[number]) =>
    byName.flatMap((found) => found[list]).filter((entry) => !seen.has(entry) && seen.add(entry));
  return {
    matches: collect('matches'),
    nearMisses: [
      ...collect('otherYears').map((entry) => ({ ...entry, differs: 'year' as const })),
      ...collect('otherModels').map((entry) => ({ ...entry, differs: 'model' as const })),
    ],
  };
}
