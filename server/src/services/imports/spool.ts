import Sqlite from 'better-sqlite3';

// Checked rows wait in a scratch database of their own. It finds duplicates in flat memory, and gives the rows back
// in the order of their keys, so that a batch touches few pages of the real database's indexes.

export interface SpooledRow {
  line: number;
  /** The change, as JSON. Null for a bad row, which differs from every good one: nobody knows what it meant. */
  json: string | null;
}

export function spoolWriter(file: string) {
  const db = new Sqlite(file);
  db.exec(`pragma journal_mode = off; pragma synchronous = off;
    create table rows (key text not null unique, line integer not null, json text, withdrawn integer not null default 0);
    begin`);
  const insert = db.prepare('insert into rows (key, line, json) values (?, ?, ?) on conflict do nothing');
  const select = db.prepare<[string], SpooledRow>('select line, json from rows where key = ?');
  const withdraw = db.prepare('update rows set withdrawn = 1 where key = ? and json is not null and not withdrawn');
  return {
    /** Returns the earlier row with this key, if there is one, and keeps only that. */
    add: (key: string, { line, json }: SpooledRow) =>
      insert.run(key, line, json).changes ? undefined : select.get(key),
    /** True if this took a good row out. */
    withdraw: (key: string) => withdraw.run(key).changes > 0,
    close: () => void db.exec('commit').close(),
  };
}

/** The good rows. */
export function* spooledBatches(file: string, size: () => number): Generator<{ line: number; json: string }[]> {
  const db = new Sqlite(file, { readonly: true });
  try {
    const page = db.prepare<[string, number], { key: string; line: number; json: string }>(
      'select key, line, json from rows where key > ? and json is not null and not withdrawn order by key limit ?',
    );
    for (let rows = page.all('', size()); rows.length > 0; rows = page.all(rows.at(-1)?.key ?? '', size())) yield rows;
  } finally {
    db.close();
  }
}
