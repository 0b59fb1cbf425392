import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';

import { detectFile } from 'chardet';
import { CsvError, parse } from 'csv-parse';
import iconv from 'iconv-lite';

import { type RawRow, type ReadOptions, type Source, TableError } from './source';

const SEPARATORS = [',', ';', '\t', '|'];
const ENCODING_SAMPLE_BYTES = 1024 * 1024;
const MAX_ROW_CHARACTERS = 128_000;
/** The detector also names these for some Western lists of names, which would turn Muñoz into Muńoz. */
const DOUBTFUL_ENCODINGS = ['ISO-8859-2', 'windows-1250'];

async function* rowsOf(file: string, encoding: string, separator: string): AsyncGenerator<RawRow> {
  // A parser that throws discards the rows it has read, so its first complaint waits its turn among them.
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

export async function textSources(file: string, options: ReadOptions): Promise<Source[]> {
  const encoding = options.encoding ?? (await detectFile(file, { sampleSize: ENCODING_SAMPLE_BYTES })) ?? 'unknown';
  if (!iconv.encodingExists(encoding)) {
    throw new TableError(`The text’s encoding (${encoding}) can’t be read. Save the file as CSV UTF-8 or XLSX.`);
  }
  if (!options.encoding && DOUBTFUL_ENCODINGS.includes(encoding)) {
    throw new TableError(
      'The accented letters could be Western or Central European. Give --encoding windows-1252 or windows-1250.',
    );
  }
  return SEPARATORS.map((separator) => ({ separator, rows: () => rowsOf(file, encoding, separator) }));
}
