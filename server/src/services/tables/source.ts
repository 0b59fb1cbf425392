/** A number comes only from a workbook, where it has no spelling to interpret. A workbook's date is `YYYY-MM-DD`. */
export type Cell = string | number;

export interface RawRow {
  /** As a spreadsheet numbers it, from 1. */
  line: number;
  /** A workbook's row has holes where it has no cell. */
  cells: Cell[];
}

/** A workbook's sheet, or a text file. */
export interface Source {
  sheet?: string;
  separator?: string;
  /** Starts again from the top on each call. */
  rows(): AsyncIterable<RawRow> | Iterable<RawRow>;
}

export interface ReadOptions {
  /** Such as `windows-1252`. Without it the encoding is detected. */
  encoding?: string;
  sheet?: string;
  /** The headings of a file that has none, in order. */
  headings?: string[];
  /** For headings that are not recognized: the heading of each field. */
  columns?: Record<string, string>;
  /** The headings of columns that are not to be read. */
  ignore?: string[];
}

/** The file as a whole can't be read. The message tells staff what to do. */
export class TableError extends Error {
  constructor(
    message: string,
    readonly tooLarge = false,
  ) {
    super(message);
  }
}
