import type { AssetType, DecodedVin, Fuel } from '@warranty-garage/domain';
import { hasValidCheckDigit } from '@warranty-garage/domain/schemas';
import type { Database } from 'better-sqlite3';

/** The tenth character names a model year, and repeats every 30 years from 1980. */
const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';
const FIRST_CODED_YEAR = 1980;
const SECOND_CYCLE_YEAR = FIRST_CODED_YEAR + YEAR_CODES.length;

const MAKER_QUERY = 'select class, make from makers where code = ?';

const MATCHES_QUERY = `
  select scheme, pattern, fact, value, make from schemes join patterns using (scheme)
  where code = ? and ? between firstYear and lastYear and ? glob pattern`;

const FIT_QUERY = 'select count(*) from otherPatterns where scheme = ? and ? glob pattern';

interface Maker {
  class: string | null;
  /** Null when the maker has several. */
  make: string | null;
}

interface Match {
  scheme: number;
  pattern: string;
  fact: 'model' | 'fuel' | 'secondFuel';
  value: string;
  make: string | null;
}

/** Trailers, buses and bare chassis are left out: any of them may or may not be an RV. */
const ASSET_TYPE_BY_CLASS: Record<string, AssetType> = {
  'Passenger Car': 'vehicle',
  'Multipurpose Passenger Vehicle (MPV)': 'vehicle',
  Truck: 'vehicle',
  Motorcycle: 'motorcycle',
};

const FUEL_BY_NAME: Record<string, Fuel> = { Gasoline: 'gasoline', Diesel: 'diesel', Electric: 'bev' };

/** Only a few models' names say that they plug in. */
const PLUG_IN_TAG = ' (PHEV)';

/** The value that all agree on, if there is one. */
function agreed<Value>(values: Value[]): Value | null {
  return new Set(values).size === 1 ? (values[0] ?? null) : null;
}

const fixedPlaces = ({ pattern }: Match) => pattern.match(/\[.*?]|\w/g)?.length ?? 0;

/** The patterns for one fact that pin down the most characters. */
function closest(matches: Match[], fact: Match['fact']): Match[] {
  const ofFact = matches.filter((match) => match.fact === fact);
  const most = Math.max(...ofFact.map(fixedPlaces));
  return ofFact.filter((match) => fixedPlaces(match) === most);
}

const valueOf = (matches: Match[], fact: Match['fact']) => agreed(closest(matches, fact).map(({ value }) => value));

function fuelOf(matches: Match[]): Fuel | null {
  const [first, second] = (['fuel', 'secondFuel'] as const).map((fact) => FUEL_BY_NAME[valueOf(matches, fact) ?? '']);
  const isMixed = first && second && (first === 'bev') !== (second === 'bev');
  return isMixed ? 'hybrid' : (first ?? null);
}

/** Small makers share a code that ends in 9, and are told apart further on. */
const makerCode = (vin: string) => vin.slice(0, 3) + (vin.charAt(2) === '9' ? vin.slice(11, 14) : '');

/** What patterns are matched against: the rest of the VIN, with a bar in place of the check digit. */
const descriptor = (vin: string) => `${vin.slice(3, 8)}|${vin.slice(9)}`;

function possibleYears(vin: string, latestYear: number): number[] {
  const offset = YEAR_CODES.indexOf(vin.charAt(9));
  const years = offset < 0 ? [] : [FIRST_CODED_YEAR + offset, SECOND_CYCLE_YEAR + offset];
  return years.filter((year) => year <= latestYear);
}

/** On a US car or light truck, the seventh character is a digit before 2010 and a letter since (49 CFR 565.15). */
const fitsSeventhCharacter = (vin: string, year: number) => /\d/.test(vin.charAt(6)) === year < SECOND_CYCLE_YEAR;

/**
 * Reads a VIN as each model year that it could mean, and keeps only what the likely readings agree on.
 * The data's package has a decoder too, but it judges a pattern that names a factory by the factory alone,
 * and so takes a Ram for a Dakota.
 */
export function vinDecoder(data: Database) {
  const selectMaker = data.prepare<[string], Maker>(MAKER_QUERY);
  const selectMatches = data.prepare<[string, number, string], Match>(MATCHES_QUERY);
  const countFitting = data.prepare<[number, string], number>(FIT_QUERY).pluck();

  /** Where two models' patterns tie, drops the schemes whose other patterns fit the VIN less well. */
  function breakTie(vin: string, matches: Match[]): Match[] {
    if (valueOf(matches, 'model') !== null) return matches;
    const fits = new Map(
      closest(matches, 'model').map(({ scheme }) => [scheme, countFitting.get(scheme, descriptor(vin)) ?? 0]),
    );
    const best = Math.max(...fits.values());
    return matches.filter(({ scheme }) => (fits.get(scheme) ?? best) === best);
  }

  function readAsYear(vin: string, year: number) {
    const matches = breakTie(vin, selectMatches.all(makerCode(vin), year, descriptor(vin)));
    const makes = closest(matches, 'model').map(({ make }) => make);
    const listedAs = valueOf(matches, 'model');
    const model = listedAs?.replace(PLUG_IN_TAG, '') ?? null;
    const fuel = listedAs?.endsWith(PLUG_IN_TAG) ? 'phev' : fuelOf(matches);
    return { year, isListed: makes.length > 0, make: agreed(makes), model, fuel };
  }

  return (vin: string, latestYear: number): DecodedVin => {
    const maker = selectMaker.get(makerCode(vin));
    const type = ASSET_TYPE_BY_CLASS[maker?.class ?? ''] ?? null;
    const isChecked = hasValidCheckDigit(vin);
    const all = possibleYears(vin, latestYear).map((year) => readAsYear(vin, year));
    const listed = all.filter(({ isListed }) => isListed);

    const isUsCar = type === 'vehicle' && isChecked;
    const byRule = (listed.length > 0 ? listed : all).filter(({ year }) => isUsCar && fitsSeventhCharacter(vin, year));
    const likely = byRule.length > 0 ? byRule : listed;

    return {
      vin,
      year: agreed(likely.map(({ year }) => year)),
      make: agreed(likely.map(({ make }) => make)) ?? maker?.make ?? null,
      model: agreed(likely.map(({ model }) => model)),
      type,
      fuel: agreed(likely.map(({ fuel }) => fuel)),
      usMarket: isChecked && listed.length > 0,
    };
  };
}
