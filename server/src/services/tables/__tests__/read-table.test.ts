import { readFile } from 'node:fs/promises';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { writeXlsx } from 'hucre/xlsx';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';

import { scratchFiles } from '../../../../test/admin-command';
import { readTable } from '../read-table';
import { MAX_WORKBOOK_MB } from '../workbook-sources';

const LAYOUT = { columns: { number: ['part_number', 'part'], name: ['name', 'title'] }, required: ['number'] } as const;

async function rowsOf(content: string | Uint8Array, options = {}) {
  const table = await readTable((await scratchFiles({ content }))('content'), LAYOUT, options);
  const rows = [];
  for await (const { line, cells, problem, skipped } of table.rows())
    if (!skipped) rows.push(problem ?? { line, ...cells });
  return rows;
}

const sheet = (name: string, ...rows: any[][]) => ({ name, rows: [['Part', 'Name'], ...rows] });

describe('readTable', () => {
  it('numbers rows as a spreadsheet does, past titles, totals and repeated headings', async () => {
    const file = 'sep=;\nStock, March\n\nPart #;Name\n="007";"Two\nlines"\n-----;\nPart #;Name\n8;Total\nSubtotal: 2;';
    expect(await rowsOf(file)).toEqual([
      { line: 5, number: '007', name: 'Two\nlines' },
      { line: 8, number: '8', name: 'Total' },
    ]);
  });

  it('flags rows whose cells have shifted, and stops at an open quotation mark', async () => {
    expect(await rowsOf('part,name\n1,Smith, Jr.\n2\n')).toEqual([
      expect.stringContaining('more cells'),
      expect.stringContaining('fewer cells'),
    ]);
    await expect(rowsOf('part,name\n1,a\n2,"b\n3,c\n')).rejects.toThrow('Row 3 opens a quotation mark');
  });

  it('names the option for headings that are unknown, doubled or absent', async () => {
    await expect(rowsOf('Ref,Name\n1,a')).rejects.toThrow('--column part_number=HEADING');
    expect(await rowsOf('Ref,Part\n1,a', { columns: { part_number: 'ref' } })).toEqual([{ line: 2, number: '1' }]);
    await expect(rowsOf('Part,Part No\n1,2', { columns: { cost: 'Part' } })).rejects.toThrow('not "cost"');
    await expect(rowsOf('Part,Part No\n1,2')).rejects.toThrow('could each be part_number');
    expect(await rowsOf('1|x|a\n', { headings: ['part', '', 'name'] })).toEqual([{ line: 1, number: '1', name: 'a' }]);
  });

  it('uses the encoding that staff name', async () => {
    const file = iconv.encode('part,name\n1,Ibáñez', 'macintosh');
    expect(await rowsOf(file, { encoding: 'macintosh' })).toMatchObject([{ name: 'Ibáñez' }]);
    await expect(rowsOf(file, { encoding: 'runes' })).rejects.toThrow('runes');
  });

  it('asks for the encoding where Western and Central European letters could be mixed up', async () => {
    const file = iconv.encode('part,name\n1,Muñoz\n2,Kowalski\n3,Nowak\n4,Wisniewski\n5,Przybylski', 'windows-1252');
    await expect(rowsOf(file)).rejects.toThrow('--encoding windows-1252');
  });

  it.for([
    [41207, '"VSC-"0000000', 'VSC-0041207'],
    [41207, '"VSC_"0000000', 'VSC_0041207'],
    [41207, '"E1-2005-"#', 'E1-2005-41207'],
    [100, '_("$"* #,##0.00_);_("$"* \\(#,##0.00\\);_("$"* "-"??_);_(@_)', '$100'],
    [41207, '000\\-0000', '004-1207'],
    [24310, 'General" km"', '24310 km'],
    [1500, '[$€-407]\\ #,##0.00', '€ 1500'],
    [99.5, '#,##0\\ [$CAD]', '99.500000 CAD'],
    [1234.5, '#,##0', 1234.5],
  ] as const)('keeps what the format says of %d shown as %s, and does not round', async ([value, numFmt, name]) => {
    const cells = new Map([['1,1', { value, style: { numFmt } }]]);
    expect(await rowsOf(await writeXlsx({ sheets: [{ ...sheet('A', [1, value]), cells }] }))).toMatchObject([{ name }]);
  });

  it('asks which sheet is meant, and passes over hidden ones', async () => {
    const file = await writeXlsx({ sheets: [sheet('May', [1, 'a']), sheet('June', [2, 'b'])] });
    await expect(rowsOf(file)).rejects.toThrow('May, June. Choose with --sheet');
    expect(await rowsOf(file, { sheet: 'june' })).toEqual([{ line: 2, number: 2, name: 'b' }]);
    const hidden = await writeXlsx({ sheets: [{ ...sheet('Old', [1, 'a']), hidden: true }, sheet('New', [2, 'b'])] });
    expect(await rowsOf(hidden)).toMatchObject([{ number: 2 }]);
  });

  it('reads a workbook that has a chart sheet, and a formatted empty cell in its last column', async () => {
    const file = await readFile(new URL('../../../../test/files/far-cell-and-chart.xlsx', import.meta.url));
    expect(await rowsOf(file)).toHaveLength(2000);
  });

  it.for(['shared', 'inline'] as const)('reads a %s text whose end alone is formatted', async (stringMode) => {
    const parts = unzipSync(await writeXlsx({ sheets: [sheet('A', [1, 'MIXED'])], stringMode }));
    const mixed = '<t xml:space="preserve">Muñoz </t><r><rPr><b/></rPr><t>Ruiz</t></r>';
    for (const [name, part] of Object.entries(parts))
      parts[name] = strToU8(strFromU8(part).replace('<t>MIXED</t>', mixed));
    expect(await rowsOf(zipSync(parts))).toMatchObject([{ name: 'Muñoz Ruiz' }]);
  });

  it('finds the separator below long titles, and beside values full of commas', async () => {
    const file = `${'Stock, by bin, in March\n'.repeat(20)}Part\tName\n1\tnuts, bolts, and pins`;
    expect(await rowsOf(file)).toEqual([{ line: 22, number: '1', name: 'nuts, bolts, and pins' }]);
  });

  it('does not take a formula without a saved result for an empty cell', async () => {
    const file = await writeXlsx({
      sheets: [{ ...sheet('A', [1, null]), cells: new Map([['1,1', { formula: 'A2*2' }]]) }],
    });
    expect(await rowsOf(file)).toMatchObject([{ name: '#NOT CALCULATED!' }]);
  });

  it('refuses a workbook that is cut short, or unpacks past the limit', async () => {
    const whole = await writeXlsx({ sheets: [sheet('A', [1, 'a'])] });
    await expect(rowsOf(whole.slice(0, -40))).rejects.toThrow('damaged');
    const rows = Array.from({ length: MAX_WORKBOOK_MB * 35 }, (_, n) => [n, 'x'.repeat(31_000)]);
    const large = await writeXlsx({ sheets: [sheet('A', ...rows)], stringMode: 'inline' });
    await expect(rowsOf(large)).rejects.toMatchObject({ tooLarge: true });
  });
});
