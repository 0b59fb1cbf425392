import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { detect } from 'chardet';
import { CsvError, parse } from 'csv-parse';
import { detectDelimiter } from 'hucre/csv';
import iconv from 'iconv-lite';

import { SEARCHED_ROWS, withMostMatches } from './header-row';
import { headingMatcher, type Layout } from './headings';
import { type RawRow, type ReadOptions, type Source, TableError } from './source';

const SAMPLE_BYTES = 1024 * 1024;
const MAX_ROW_CHARACTERS = 128_000;
/** Any other encoding must be given as an option: a few accented names are too little to detect it. */
const USUAL_ENCODINGS = /^(?:ASCII|UTF-.+|ISO-8859-1|windows-1252)$/;

async function* rowsOf(file: string, encoding: string, separator: string): AsyncGenerator<RawRow> {
  // A parser that throws discards its buffered rows, so its first error is passed on in order with them.
  const parser = parse({
    delimiter: separator,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: separator !== '\t',
    max_record_size: MAX_ROW_CHARACTERS,
    skip_records_with_error: true,
  });
  parser.once('skip', (error) => parser.push(error));
  pipeline(createReadStream(file), iconv.decodeStream(encoding), parser, () => {});
  let line = 0;
  for await (const cells of parser as AsyncIterable<string[] | CsvError>) {
    line += 1;
    if (cells instanceof CsvError) {
      throw new TableError(
        `Row ${line} opens a quotation mark that is never closed, or is over ${MAX_ROW_CHARACTERS} characters long.`,
      );
    }
    yield { line, cells };
  }
}

export async function textSource<Field extends string>(
  file: string,
  layout: Layout<Field>,
  options: ReadOptions,
): Promise<Source> {
  const sample = await buffer(createReadStream(file, { end: SAMPLE_BYTES - 1 }));
  const encoding = options.encoding ?? detect(sample) ?? '';
  if (!options.encoding && !USUAL_ENCODINGS.test(encoding)) {
    throw new TableError(
      `The encoding is unclear. Give --encoding windows-1252 if the file is from a US or Western European office, or else try ${encoding}.`,
    );
  }
  if (!iconv.encodingExists(encoding)) {
    throw new TableError(`The text’s encoding (${encoding}) can’t be read. Save the file as CSV UTF-8 or XLSX.`);
  }
  // The header line shows the separator best: titles and values hold commas of their own.
  const { match } = headingMatcher(layout, options);
  const lines = iconv
    .decode(sample, encoding)
    .trimStart()
    .split(/[\r\n]+/, SEARCHED_ROWS);
  const header = withMostMatches(lines.map((line) => ({ line, matches: match(line.split(/[,;\t|]/)) })));
  const separator = detectDelimiter(header?.line.replaceAll('"', '') ?? '');
  return { separator, rows: () => rowsOf(file, encoding, separator) };
}
