/** Raise it when reading a PDF gives a better result. Servers then read theirs again, and phones fetch the new text. */
export const TEXT_VERSION = 2;

/** Pages count from the PDF's first, which is 1. Depth counts from 0. */
export interface OutlineEntry {
  title: string;
  page: number;
  depth: number;
}

export interface ManualHeading {
  page: number;
  /** Which of the page's paragraphs it is, from 0. */
  paragraph: number;
  depth: number;
}

export interface PageRange {
  from: number;
  to: number;
}

/** A positional inverted index, laid out so that parsing its JSON is all the loading that it needs. */
export interface StoredIndex {
  /** An app uses only the format that it would build itself. */
  format: number;
  /** Sorted. */
  terms: string[];
  /** For each term, its packed positions in the manual's sequence of words. */
  postings: string[];
  /** The words as written, sorted, for completing and correcting what is typed. */
  words: string[];
  /** A passage is the part of one section that is on one page. Each list has a number for each passage. */
  passages: {
    /** The position of its first word. One more number ends the last passage. */
    start: number[];
    /** How many of its words are its heading. None if its section began on an earlier page. */
    headingLength: number[];
    /** The passage with the heading that it comes under, or -1. */
    parent: number[];
    page: number[];
    paragraph: number[];
  };
  /** The entries of the contents and index pages, whose words follow the passages', and the page that each names. */
  pointers: { start: number[]; page: number[] };
}

export const FACT_KINDS = [
  'tire_pressure',
  'oil_grade',
  'oil_capacity',
  'fuel',
  'wheel_nut_torque',
  'towing_limit',
  'key_battery',
] as const;

export type FactKind = (typeof FACT_KINDS)[number];

/** The manual's own words on one everyday figure. */
export interface QuickFact {
  kind: FactKind;
  page: number;
  section: string | null;
  /** Paragraphs and table rows, as the page's text has them. */
  lines: string[];
}

/** What the server read from a PDF. A text of version 1 has only `pages` and `outline`. */
export interface ManualText {
  /** Each page's text, with a line break between paragraphs. */
  pages: string[];
  /** The PDF's own contents in page order, or else its main headings. */
  outline: OutlineEntry[];
  headings?: ManualHeading[];
  /** The number printed on each page. */
  printedPages?: (string | null)[];
  facts?: QuickFact[];
  index?: StoredIndex;
}
