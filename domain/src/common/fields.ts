import * as z from 'zod';

import { fromMinorUnits, toMinorUnits } from './money';
import { roundToMetre } from './units';

export const MAX_ODOMETER_KM = 9_999_999;
/** Keeps hundredths inside a 32-bit database integer. */
const MAX_AMOUNT = 10_000_000;

/** PostgreSQL refuses NUL in text, and no owner types it. */
export const storable = z.refine<string>((text) => !text.includes('\0'), 'Remove the unreadable character.');

/** Required text, trimmed. `missing` is the message for an empty field. */
export const requiredText = (max: number, missing = 'Fill this in.') =>
  z.string(missing).trim().min(1, missing).max(max, `Use at most ${max} characters.`).check(storable);

/** Makes a field optional: absent, null and blank all become null. */
export const optional = <Schema extends z.ZodType>(schema: Schema) =>
  z
    .preprocess((value) => (typeof value === 'string' && value.trim() === '' ? null : value), schema.nullable())
    .default(null as never);

export const idSchema = z.string().regex(/^[\w-]{1,64}$/, 'This is not an id.');

export const daySchema = z.iso
  .date('Enter a real date, as YYYY-MM-DD.')
  .refine((day) => day >= '1900-01-01' && day <= '2199-12-31', 'Enter a date between 1900 and 2199.');

export const instantSchema = z.iso.datetime({ offset: true });

export const odometerKmSchema = z
  .number('Enter the odometer as a number.')
  .min(0, 'The odometer can’t be negative.')
  .max(MAX_ODOMETER_KM, 'That is more than an odometer can show.')
  .overwrite(roundToMetre);

export const amountSchema = z
  .number('Enter the amount as a number.')
  .min(0, 'The amount can’t be negative.')
  .max(MAX_AMOUNT, 'That amount is too large.')
  .refine((amount) => fromMinorUnits(toMinorUnits(amount)) === amount, 'Use at most two decimal places.');

const NOT_A_LINK = 'Enter a link that starts with http://, https:// or www.';
/** `www.example.com` or `example.com/page`, but not a file name such as `manual.pdf`. */
const LINK_WITHOUT_SCHEME = /^(www\.[\w-]+\.|[\w-]+(\.[\w-]+)*\.[a-z]{2,}\/)/i;

export const webLinkSchema = z
  .string(NOT_A_LINK)
  .trim()
  .overwrite((link) => (LINK_WITHOUT_SCHEME.test(link) ? `https://${link}` : link))
  .check(z.url({ protocol: /^https?$/, error: NOT_A_LINK }))
  .max(2000, 'Use at most 2000 characters.')
  .check(storable);
