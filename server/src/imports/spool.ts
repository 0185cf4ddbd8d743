import Sqlite from 'better-sqlite3';
import {FaultyFile} from './faults';
import type {Row} from './readRows';

const MAX_GROUP_ROWS = 20_000;
const RUN_ROWS = 500;

/** A file's rows that share one account, or one ID, in the order of their lines. */
export interface Group<Item = Row> {
  key: string;
  rows: [Item, ...Item[]];
}

/** Holds a file's rows on disk, and gives them back by group, whatever order they came in. */
export function openSpool(groupBy: string) {
  // With no name, SQLite makes a temporary file that even a kill does not leave behind.
  const db = new Sqlite('');
  db.exec(`pragma journal_mode = off; pragma cache_size = -16000;
    create table runs (key text, line integer, rows text, primary key (key, line)) without rowid;
    begin`);
  const insert = db.prepare('insert into runs values (?, ?, ?)');
  const select = db.prepare<[], [string, string]>('select key, rows from runs order by 1, line');
  const lookUp = db.prepare('select 1 from runs where key = ?');
  let fields: string[] | undefined;
  let run: {key: string; line: number; values: unknown[]} | undefined;

  function flush() {
    if (run) {
      insert.run(run.key, run.line, JSON.stringify(run.values));
      run = undefined;
    }
  }

  function unpack(packed: string, rows: Row[]) {
    const values: unknown[] = JSON.parse(packed);
    for (let at = 0; at < values.length;) {
      const row = {} as Row;
      for (const field of fields!) {
        row[field] = values[at++];
      }
      if (rows.push(row) > MAX_GROUP_ROWS) {
        const message = `One account has over ${MAX_GROUP_ROWS} rows. Split the file by date.`;
        throw new FaultyFile([{line: row.line, column: null, message}]);
      }
    }
  }

  return {
    add(row: Row) {
      const key = row[groupBy] as string;
      fields ??= Object.keys(row).filter(field => field !== groupBy);
      if (run?.key !== key || run.values.length >= RUN_ROWS * fields.length) {
        flush();
      }
      run ??= {key, line: row.line, values: []};
      for (const field of fields) {
        run.values.push(row[field]);
      }
    },

    /** Whole groups, about `rowCount` rows at a time. */
    *batches(rowCount: number, groupCount = rowCount): Generator<Group[]> {
      flush();
      let batch: Group[] = [];
      let held = 0;
      for (const [key, packed] of select.raw().iterate()) {
        const last = batch.at(-1);
        if (last?.key !== key) {
          held += last?.rows.length ?? 0;
          if (held >= rowCount || batch.length === groupCount) {
            yield batch;
            [batch, held] = [[], 0];
          }
          batch.push({key, rows: [] as unknown as Group['rows']});
        }
        unpack(packed, batch.at(-1)!.rows);
      }
      if (batch.length > 0) {
        yield batch;
      }
    },

    has: (key: string) => Boolean(lookUp.get(key)),
    close: () => db.close(),
  };
}
