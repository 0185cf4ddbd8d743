import Sqlite from 'better-sqlite3';
import {refuseFile} from './faults';
import type {Row} from './rowReader';

const MAX_GROUP_ROWS = 20_000;
const RUN_ROWS = 500;

/** A file's rows that share one account, or one ID, in the order of their lines. */
export interface Group<Item = Row> {
  key: string;
  rows: [Item, ...Item[]];
}

/** A stream of rows that all have the same fields. */
interface Source {
  groupBy: string;
  batchRows: number;
  batchGroups?: number;
}

/** A group is held in memory whole, and written in one transaction. */
export function requireFewRows(key: string, count: number, line: number): void {
  if (count > MAX_GROUP_ROWS) {
    refuseFile(line, `The file has over ${MAX_GROUP_ROWS} rows for ${key}. Split it by date.`);
  }
}

/** Holds rows on disk, and gives them back by group, whatever order or file they came in. */
export function openSpool<Each extends Source>() {
  // With no name, SQLite makes a temporary file that even a kill does not leave behind.
  const db = new Sqlite('');
  db.exec(`pragma journal_mode = off; pragma cache_size = -16000;
    create table runs (key text, source integer, line integer, rows text,
      primary key (key, source, line)) without rowid;
    begin`);
  const insert = db.prepare('insert into runs values (?, ?, ?, ?)');
  const select = db.prepare<[], [string, number, string]>(
    'select key, source, rows from runs order by key, source, line',
  );
  const lookUp = db.prepare('select 1 from runs where key = ?');
  const sources: {source: Each; fields: string[]}[] = [];
  const ids = new Map<Each, number>();
  let run: {key: string; id: number; line: number; values: unknown[]} | undefined;

  function flush() {
    if (run) {
      insert.run(run.key, run.id, run.line, JSON.stringify(run.values));
      run = undefined;
    }
  }

  function unpack(packed: string, fields: string[], {key, rows}: Group) {
    const values: unknown[] = JSON.parse(packed);
    for (let at = 0; at < values.length;) {
      const row = {} as Row;
      for (const field of fields) {
        row[field] = values[at++];
      }
      requireFewRows(key, rows.push(row), row.line);
    }
  }

  const shareOfBatch = ({batchRows, batchGroups = batchRows}: Each, {rows}: Group) =>
    rows.length && Math.max(rows.length / batchRows, 1 / batchGroups);

  return {
    add(source: Each, row: Row) {
      if (!ids.has(source)) {
        ids.set(source, sources.length);
        sources.push({source, fields: Object.keys(row).filter(field => field !== source.groupBy)});
      }
      const id = ids.get(source)!;
      const {fields} = sources[id]!;
      const key = row[source.groupBy] as string;
      if (run?.key !== key || run.id !== id || run.values.length >= RUN_ROWS * fields.length) {
        flush();
      }
      run ??= {key, id, line: row.line, values: []};
      for (const field of fields) {
        run.values.push(row[field]);
      }
    },

    /** Each batch has all that every source holds for its keys. */
    *batches(): Generator<Map<Each, Group[]>> {
      flush();
      let batch = new Map<Each, Group[]>();
      let fullness = 0;
      let lastKey: string | undefined;
      for (const [key, id, packed] of select.raw().iterate()) {
        if (key !== lastKey && fullness >= 1) {
          yield batch;
          [batch, fullness] = [new Map(), 0];
        }
        lastKey = key;
        const {source, fields} = sources[id]!;
        const groups = batch.get(source) ?? [];
        if (groups.at(-1)?.key !== key) {
          groups.push({key, rows: [] as unknown as Group['rows']});
          batch.set(source, groups);
        }
        const group = groups.at(-1)!;
        fullness -= shareOfBatch(source, group);
        unpack(packed, fields, group);
        fullness += shareOfBatch(source, group);
      }
      if (batch.size > 0) {
        yield batch;
      }
    },

    has: (key: string) => Boolean(lookUp.get(key)),
    close: () => db.close(),
  };
}

export type Spool<Each extends Source> = ReturnType<typeof openSpool<Each>>;
