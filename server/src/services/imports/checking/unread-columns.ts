import { isDismissed, type Layout, wordsOf } from '../../tables/headings';
import type { Table, TableRow } from '../../tables/read-table';
import { TableError } from '../../tables/source';
import type { ImportOptions } from '../options';

/** A contract term that must not be dropped just because its column's heading was not recognized. */
export interface EssentialTerm<Field extends string> {
  name: string;
  /** The fields that give it. The first is the one to suggest. */
  fields: [Field, ...Field[]];
  /** Whether a file with these columns has no need of the term. */
  unless?: (columns: Table<Field>['columns']) => boolean;
  /** Tested on a heading's words, in lower case with spaces between. */
  heading: RegExp;
  isTypical: (cell: string) => boolean;
}

/** Columns that may hold round numbers for other reasons. */
const OTHER_SUBJECTS =
  /\b(?:cost|price|premium|fees?|tax|amount|amt|total|refund|commission|profit|markup|reserve|remit|payment|msrp|value|loan|financed|year|zip|postal|phone|number|no|id|code)\b/;

const ZERO = /^\D*0[0.,]*\D*$/;

function suspectsIn<Field extends string>(table: Table<Field>, terms: EssentialTerm<Field>[], options: ImportOptions) {
  return table.ignored.flatMap((heading, index) =>
    terms.flatMap((term) => {
      const words = wordsOf(heading).join(' ');
      const isNamed = term.heading.test(words);
      const isMissing = !term.fields.some((field) => table.columns[field]);
      if (isDismissed(heading, options) || !(isNamed || (isMissing && !OTHER_SUBJECTS.test(words)))) return [];
      return { heading, index, term, headingSuffices: isNamed && isMissing, votes: 0 };
    }),
  );
}

/**
 * Finds the unread columns that could hold a term which rows lack. If no column gives the term, a fitting heading or
 * mostly typical values are enough. If one does and has empty cells, it takes both.
 */
export function unreadColumnCheck<Field extends string>(
  table: Table<Field>,
  { layout, essentials }: { layout: Layout<Field>; essentials: EssentialTerm<Field>[] },
  options: ImportOptions,
) {
  const needed = essentials.filter((term) => !term.unless?.(table.columns));
  const suspects = suspectsIn(table, needed, options);

  function observe({ cells, ignored }: TableRow<Field>): void {
    const has = (field: Field) => (cells[field] ?? '') !== '';
    for (const suspect of suspects) {
      const { term, index, headingSuffices } = suspect;
      const cell = String(ignored[index] ?? '');
      if (cell === '' || term.fields.some(has)) continue;
      if (headingSuffices || term.isTypical(cell)) suspect.votes += 1;
      else if (!ZERO.test(cell)) suspect.votes -= 1;
    }
  }

  function refuseIfAny(): void {
    const doubts = suspects
      .filter(({ votes }) => votes > 0)
      .map(({ heading, term }) => {
        const mapping = `--column "${layout.columns[term.fields[0]][0]}=${heading}"`;
        return `"${heading}" is not read, but could be ${term.name}. Read it with ${mapping}, or give --ignore "${heading}".`;
      });
    if (doubts.length > 0) throw new TableError(`Nothing was written. ${doubts.join(' ')}`);
  }

  return { observe, refuseIfAny };
}
