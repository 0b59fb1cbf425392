import Table from 'cli-table3';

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

const BORDERS = ['top', 'bottom', 'left', 'right', 'mid'].flatMap((side) =>
  ['', '-mid', '-left', '-right'].map((corner) => [side + corner, '']),
);

function layOut(rows: Cell[][]): string {
  const grid = new Table({
    chars: { ...Object.fromEntries(BORDERS), middle: '  ' },
    style: { head: [], border: [], 'padding-left': 0, 'padding-right': 0 },
  });
  grid.push(...rows.map((row) => row.map((cell) => printable(String(cell ?? '')))));
  return grid.toString().replace(/ +$/gm, '');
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
