/** Where the command reads and writes. Tests pass their own. */
export interface Terminal {
  env: Record<string, string | undefined>;
  stdout: NodeJS.WritableStream & { isTTY?: boolean };
  stderr: NodeJS.WritableStream & { isTTY?: boolean };
  exitCode?: number | string | null;
}

export type Cell = string | number | boolean | null | undefined;

/** Control characters and direction overrides, with which an owner's text could rewrite the clerk's screen. */
const UNSAFE = /(?!\n)[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

/** The escapes are JSON's, so that JSON keeps its meaning. */
export const printable = (text: string): string =>
  text
    .replace(/\r\n/g, '\n')
    .replace(UNSAFE, (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`);

/** A row is as tall as its cell with the most lines. */
function linesOf(row: Cell[]): string[][] {
  const cells = row.map((cell) => printable(String(cell ?? '')).split('\n'));
  const length = Math.max(...cells.map((lines) => lines.length));
  return Array.from({ length }, (_, at) => cells.map((lines) => lines[at] ?? ''));
}

function layOut(rows: Cell[][]): string {
  const lines = rows.flatMap(linesOf);
  const widths: number[] = [];
  for (const line of lines) line.forEach((text, at) => (widths[at] = Math.max(widths[at] ?? 0, text.length)));
  const padded = (line: string[]) => line.map((text, at) => text.padEnd(widths[at] ?? 0)).join('  ');
  return lines.map((line) => padded(line).trimEnd()).join('\n');
}

/** `columns` maps each heading to its cell. */
export function table<Row>(rows: Row[], columns: Record<string, (row: Row) => Cell>, whenEmpty = 'None.'): string {
  if (rows.length === 0) return whenEmpty;
  const headings = Object.keys(columns).map((heading) => heading.toUpperCase());
  return layOut([headings, ...rows.map((row) => Object.values(columns).map((cell) => cell(row)))]);
}

/** One record, a label and a value on each line. Empty values are left out. */
export const record = (fields: Record<string, Cell>): string =>
  layOut(Object.entries(fields).filter(([, value]) => (value ?? '') !== ''));
