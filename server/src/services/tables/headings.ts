import { foldText, looseKey } from '@warranty-garage/domain';

import { type Cell, type ReadOptions, TableError } from './source';

export interface Layout<Field extends string> {
  /** The headings of each field. The first is its standard name. Case, punctuation and `SAME_WORDS` don't matter. */
  columns: Record<Field, readonly [string, ...string[]]>;
  /** The header row is the one that has these. */
  required: readonly NoInfer<Field>[];
}

export interface Column {
  index: number;
  /** As the file spells it. */
  heading: string;
}

/** Each word on the right counts as the one on the left. A heading's unit is read apart from its name. */
const SAME_WORDS = {
  '': 'the of in at',
  number: 'no nr num nbr',
  date: 'dt',
  amount: 'amt',
  start: 'starting begin beginning',
  end: 'ending expiration expiry expire expires exp',
  max: 'maximum',
  distance: 'odometer odo mileage mi mile miles km kms kilometers kilometres',
};

const STANDARD_WORD = new Map(
  Object.entries(SAME_WORDS).flatMap(([standard, words]) => words.split(' ').map((word) => [word, standard] as const)),
);

export const wordsOf = (heading: string): string[] =>
  foldText(heading.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2').replace(/[#№]/g, ' number ')).match(/[\p{L}\p{N}]+/gu) ?? [];

function nameKey(heading: string): string {
  const words = wordsOf(heading).map((word) => STANDARD_WORD.get(word) ?? word);
  return [...new Set(words)].join('');
}

/** A note in brackets that gives a unit, currency or date pattern. Any other note may change the meaning. */
const UNIT_NOTE =
  /[([]\s*(?:in )?(?:mi|miles|kms?|usd|cad|aud|mxn|eur|gbp|chf|cents|\p{Sc}|[dmy/.-]{6,10}|optional|required)\s*[)\]]/giu;

function spellings<Field extends string>({ columns }: Layout<Field>): Map<string, Field> {
  const entries = Object.entries<readonly string[]>(columns) as [Field, string[]][];
  return new Map(entries.flatMap(([field, names]) => names.map((name) => [nameKey(name), field] as const)));
}

const headingKey = (heading: string) => looseKey(heading) || heading;

export const isDismissed = (heading: string, { ignore = [] }: Pick<ReadOptions, 'ignore'>): boolean =>
  ignore.some((dismissed) => headingKey(dismissed) === headingKey(heading));

/** `named` is what staff gave with `--column`, by standard name. */
function namedFields<Field extends string>(layout: Layout<Field>, named: Record<string, string>): Map<string, Field> {
  const known = spellings(layout);
  return new Map(
    Object.entries(named).map(([name, heading]) => {
      const field = known.get(nameKey(name));
      if (field) return [headingKey(heading), field];
      const names = Object.values<readonly string[]>(layout.columns).map(([standard]) => standard);
      throw new TableError(`--column can name ${names.join(', ')}; not "${name}".`);
    }),
  );
}

export type Matches<Field> = Map<Field, Column[]>;

/** Returns a function that finds the fields whose headings a row holds. */
export function headingMatcher<Field extends string>(layout: Layout<Field>, options: ReadOptions) {
  const known = spellings(layout);
  const chosen = namedFields(layout, options.columns ?? {});
  const settled = new Set(chosen.values());

  function fieldOf(heading: string): Field | undefined {
    const recognized = known.get(nameKey(heading)) ?? known.get(nameKey(heading.replace(UNIT_NOTE, '')));
    return chosen.get(headingKey(heading)) ?? (recognized && settled.has(recognized) ? undefined : recognized);
  }

  function match(cells: Cell[]): Matches<Field> {
    const matches: Matches<Field> = new Map();
    cells.forEach((cell, index) => {
      const heading = String(cell).trim();
      const field = heading && !isDismissed(heading, options) ? fieldOf(heading) : undefined;
      if (field) matches.set(field, [...(matches.get(field) ?? []), { index, heading }]);
    });
    return matches;
  }

  return { match, needed: [...new Set([...layout.required, ...settled])] };
}

/** One column for each field. Of two that could be meant, only the standard name is taken without asking. */
export function resolveColumns<Field extends string>(layout: Layout<Field>, matches: Matches<Field>) {
  const columns: Partial<Record<Field, Column>> = {};
  for (const [field, found] of matches) {
    const [name] = layout.columns[field];
    const best = found.length === 1 ? found : found.filter(({ heading }) => looseKey(heading) === looseKey(name));
    if (best.length !== 1) {
      const headings = found.map(({ heading }) => `"${heading}"`).join(' and ');
      throw new TableError(`${headings} could each be ${name}. Remove one, or choose with --column ${name}=HEADING.`);
    }
    columns[field] = best[0];
  }
  return columns;
}
