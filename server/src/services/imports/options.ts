import { DISTANCE_UNITS } from '@warranty-garage/domain';
import * as z from 'zod';

export const MAX_IMPORT_BYTES = 500 * 1024 * 1024;
export const TOO_LARGE = 'The file is over 500 MB. Split it.';

export const DATE_ORDERS = ['mdy', 'dmy', 'ymd'] as const;
export const DECIMAL_MARKS = ['point', 'comma'] as const;
export const MILEAGE_KINDS = ['absolute', 'added'] as const;

const flag = z.stringbool().default(false);
const listOf = (typed: string) => typed.split(',').map((item) => item.trim());

const repeatable = z.union([z.string().transform((one) => [one]), z.array(z.string())]);

const columnsSchema = repeatable
  .pipe(z.array(z.string().regex(/^[^=]+=.+$/s, 'Write it as name=heading.')))
  .transform((pairs) => Object.fromEntries(pairs.map((pair) => pair.split(/=(.+)/s, 2))) as Record<string, string>);

/** Query parameters or form fields. Strict, since a misspelled `dryRun` would otherwise write. */
export const importOptionsSchema = z.strictObject({
  dryRun: flag.describe('Check and count, and write nothing.'),
  skipBadRows: flag.describe('Write the good rows even if others are bad.'),
  revive: flag.describe('Let the file put cancelled contracts back in force.'),
  overwrite: flag.describe('Let the file undo later changes.'),
  overLimit: flag.describe('Let the file take claims past their caps.'),
  dateOrder: z.enum(DATE_ORDERS).optional(),
  decimal: z.enum(DECIMAL_MARKS).optional(),
  distanceUnit: z.enum(DISTANCE_UNITS).optional().describe('For distances whose heading and cell name no unit.'),
  mileage: z.enum(MILEAGE_KINDS).optional().describe('For a limit whose heading doesn’t say how it counts.'),
  encoding: z.string().max(40).optional(),
  sheet: z.string().max(200).optional(),
  headings: z.string().transform(listOf).optional().describe('For a file with no header row, with commas between.'),
  column: columnsSchema.optional().describe('`name=heading`, for a heading that is not recognized. May be repeated.'),
  ignore: repeatable.optional().describe('The heading of a column that is not to be read. May be repeated.'),
});

export type ImportOptions = z.infer<typeof importOptionsSchema>;
export type DateOrder = (typeof DATE_ORDERS)[number];
export type ImportKind = 'contracts' | 'claims';
