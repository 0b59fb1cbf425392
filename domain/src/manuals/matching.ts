import { makeKey } from './makes';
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

/** Forgives spelling and a trailing trim, and never crosses models or years. */
export function matchManuals<Entry extends Listed>(
  asset: NamedAsset & { year: number },
  catalog: Entry[],
): ManualMatches<Entry> {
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

  return {
    matches: ofYear.filter((entry) => keyOf(entry) === matchedKey),
    nearMisses: [
      ...otherYears.map((entry) => ({ ...entry, differs: 'year' as const })),
      ...otherModels.map((entry) => ({ ...entry, differs: 'model' as const })),
    ],
  };
}
