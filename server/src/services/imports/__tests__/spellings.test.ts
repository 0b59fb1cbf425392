import { toKm } from '@warranty-garage/domain';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { writeXlsx } from 'hucre/xlsx';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';

import { scratchFiles } from '../../../../test/admin-command';
import { HEADER } from '../../../../test/imports';
import check from '../../../workers/import-check';
import { dateReader } from '../cells/dates';
import { numberReader } from '../cells/numbers';
import { importOptionsSchema } from '../options';
import { newProgressCounter } from '../progress';
import { spooledBatches } from '../spool';

const inUtc = (locale: string, options: object) => (date: Date) =>
  date.toLocaleDateString(locale, { timeZone: 'UTC', ...options });
const padded = { day: '2-digit', month: '2-digit', year: 'numeric' };
const iso = (date: Date) => date.toISOString().slice(0, 10);

const DATE_STYLES: { write: (date: Date) => string; dateOrder?: string }[] = [
  { write: iso },
  { write: (date) => date.toISOString() },
  { write: (date) => iso(date).replaceAll('-', ''), dateOrder: 'ymd' },
  { write: (date) => String(date.getTime() / 86_400_000 + 25_569) },
  { write: inUtc('en-US', {}), dateOrder: 'mdy' },
  { write: inUtc('en-US', { dateStyle: 'short' }), dateOrder: 'mdy' },
  { write: (date) => date.toLocaleString('en-US', { timeZone: 'UTC' }), dateOrder: 'mdy' },
  { write: inUtc('en-GB', padded), dateOrder: 'dmy' },
  { write: inUtc('de-DE', { dateStyle: 'short' }), dateOrder: 'dmy' },
  { write: inUtc('en-US', { dateStyle: 'full' }) },
  { write: (date) => inUtc('en-GB', { day: '2-digit', month: 'short', year: '2-digit' })(date).replaceAll(' ', '-') },
];

const NUMBER_STYLES = [
  ['en-US', 'point'],
  ['de-DE', 'comma'],
  ['fr-FR', 'comma'],
  ['de-CH', 'point'],
] as const;

const day = fc.integer({ min: 0, max: 3000 }).map((days) => new Date(Date.UTC(2020, 0, 1 + days)));

const contracts = fc.array(
  fc.record({
    name: fc.constantFrom('Ibáñez', 'O’Neil', 'Müller', 'Côté', 'de la Cruz', 'Smith, Jr.', 'Sum', 'Ng'),
    product: fc.constantFrom('Tire; Wheel', 'GAP, 125%', 'Wheels to 22"', 'Key | Fob', 'Powertrain'),
    start: day,
    miles: fc.integer({ min: 0, max: 200_000 }),
    cents: fc.oneof(fc.constant(100_000), fc.integer({ min: 0, max: 300_000 })),
  }),
  { minLength: 1, maxLength: 5 },
);

const savings = fc.record({
  dates: fc.constantFrom(...DATE_STYLES),
  numbers: fc.constantFrom(...NUMBER_STYLES),
  useGrouping: fc.boolean(),
  decimals: fc.constantFrom(0, 2),
  delimiter: fc.constantFrom(',', ';', '\t', '|'),
  record_delimiter: fc.constantFrom('\n', '\r\n', '\r'),
  quoted: fc.boolean(),
  encoding: fc.constantFrom('utf8', 'utf16le', 'utf16be', 'windows-1252', 'xlsx'),
  addBOM: fc.boolean(),
  titled: fc.boolean(),
  totals: fc.boolean(),
  heading: fc.constantFrom(
    (name: string) => name,
    (name: string) => name.toUpperCase().replaceAll('_', ' '),
  ),
});

const endOf = (start: Date) => new Date(start.getTime() + 1500 * 86_400_000);

async function save(register: any[], how: any): Promise<Uint8Array> {
  const { useGrouping, encoding } = how;
  const number = (value: number, minimumFractionDigits: number) =>
    value.toLocaleString(how.numbers[0], { useGrouping, minimumFractionDigits }).replaceAll('\u202f', '\u00a0');
  const rows = [
    ...(how.titled ? [['Sales, by month'], []] : []),
    HEADER.split(',').map(how.heading),
    ...register.map(({ name, product, start, miles, cents }, n) => [
      `00${n}`,
      name,
      '',
      product,
      'Active',
      how.dates.write(start).replaceAll('\u202f', ' '),
      how.dates.write(endOf(start)).replaceAll('\u202f', ' '),
      number(miles, 0),
      '',
      number(cents / 100, how.decimals),
      'USD',
    ]),
    ...(how.totals ? [[], ['Grand Total', '', '', '', '', '', '', '', '', '1.5']] : []),
  ] as string[][];
  if (encoding === 'xlsx') return writeXlsx({ sheets: [{ name: 'Sales', rows }] });
  const { delimiter, record_delimiter, quoted } = how;
  return iconv.encode(stringify(rows, { delimiter, record_delimiter, quoted }), encoding, {
    addBOM: how.addBOM || encoding.startsWith('utf16'),
  });
}

describe('the same contracts, saved in any way', () => {
  it('are read exactly, or refused with an option that then settles it', async () => {
    const pathOf = await scratchFiles();
    let run = 0;
    await fc.assert(
      fc.asyncProperty(contracts, savings, async (register, how) => {
        const file = (await scratchFiles({ register: await save(register, how) }))('register');
        const read = async (given: object) => {
          const spool = pathOf(`spool-${run++}`);
          const result: any = await check({
            kind: 'contracts',
            file,
            spool,
            options: importOptionsSchema.parse(given),
            today: '2027-01-06',
            counter: newProgressCounter(),
          });
          if (result.unreadable) return { needsOption: true, errors: [{ message: result.unreadable }] };
          return {
            ...result,
            changes: [...spooledBatches(spool, () => 10)].flat().map(({ json }) => JSON.parse(json)),
          };
        };
        const unaided = await read({});
        for (const { message } of unaided.errors) expect(message).toMatch(/--date-order|--decimal|--encoding/);
        const { changes } = unaided.needsOption
          ? await read({ dateOrder: how.dates.dateOrder, decimal: how.numbers[1], encoding: how.encoding })
          : unaided;
        expect(changes).toMatchObject(
          register.map(({ name, product, start, miles, cents }, n) => ({
            contractNumber: `00${n}`,
            lastName: name,
            productName: product,
            startDate: iso(start),
            endDate: iso(endOf(start)),
            startOdometerKm: toKm(miles, 'mi'),
            deductible: cents / 100,
          })),
        );
      }),
      { numRuns: 120 },
    );
  });
});

describe('single cells', () => {
  const refusal = (read: () => unknown) => {
    try {
      return read();
    } catch (unreadable: any) {
      return unreadable.needsOption ? 'ask' : 'bad';
    }
  };

  it.each([
    [['3/7/2025', '3/17/2025'], '2025-03-07'],
    [['3/7/2025', '17/3/2025'], '2025-07-03'],
    [['3/7/2025', '3/17/2025', '17/3/2025'], 'ask'],
    [['3/7/2025', '17.3.2025'], 'ask'],
    [['5/5/2025'], '2025-05-05'],
    [['17/03/25'], 'ask'],
    [['15/03/26', '31/04/30'], 'ask'],
    [['31/04/30'], 'ask'],
    [['2/30/2025'], 'bad'],
    [['2025-03-17T23:30:00Z'], 'bad'],
    [['2025-03-17T23:30:00-05:00'], '2025-03-17'],
    [['March 2025'], 'bad'],
    [['March 7'], 'bad'],
    [['March 7-9, 2025'], 'bad'],
    [['3/7-2025'], 'bad'],
    [['3/17/2025 or later'], 'bad'],
    [['5 years later'], 'bad'],
    [['in 36 months'], 'bad'],
    [['Mon 3/17/2025 4:05 p.m.'], '2025-03-17'],
    [['2025-03-17 00:00:00 UTC'], '2025-03-17'],
    [['07MAR55'], '2055-03-07'],
    [['0000-00-00'], null],
  ])('reads the first of the dates %j as %s', (column, expected) => {
    const dates = dateReader(undefined);
    column.forEach(dates.observe);
    expect(refusal(() => dates.read(column[0]!))).toBe(expected);
  });

  it.each([
    [['24.310'], '1,50', 24_310],
    [['24.310'], '1.50', 'ask'],
    [['24.310', '1234.5'], '', 24.31],
    [['24,310'], '', 'ask'],
    [['125.00-'], '', -125],
    [['($125.00)'], '', -125],
    [['100,-'], '', 100],
    [['$.50'], '', 0.5],
    [['$ -'], '', 0],
    [['1e+05'], '', 100_000],
    [['1,23,456'], '', 123_456],
    [['12,34,5'], '', 'bad'],
    [['10%'], '', 'bad'],
  ])('reads the first of the numbers %j, beside a column with %j, as %s', (column, elsewhere, expected) => {
    const numbers = numberReader(undefined, ';');
    for (const cell of column) numbers.observe('own', cell);
    numbers.observe('other', elsewhere);
    expect(refusal(() => numbers.read('own', column[0]!).value)).toBe(expected);
  });
});
