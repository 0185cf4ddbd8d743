import Sqlite from 'better-sqlite3';
import {FaultyFile} from './faults';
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
function tooManyRows(key: string, line: number) {
  const message = `The file has over ${MAX_GROUP_ROWS} rows for ${key}. Split it by date.`;
  return new FaultyFile([{line, column: null, message}]);
}

/** Holds rows on disk, and gives them back by group, whatever order or file they came in. */
export function openSpool<Each extends Source>() {
  // With no name, SQLite makes a temporary file that even a kill does not leave behind.
  const db = new Sqlite('');
  db.exec(`pragma journal_mode = off; pragma cache_size = -16000;
    create table runs (key text, source integer, line integer, size integer, rows text,
      primary key (key, source, line)) without rowid;
    begin`);
  const insert = db.prepare('insert into runs values (?, ?, ?, ?, ?)');
  const select = db.prepare<[], [string, number, string]>(
    'select key, source, rows from runs order by key, source, line',
  );
  const lookUp = db.prepare('select 1 from runs where key = ?');
  const sources: {source: Each; fields: string[]; blank: Row}[] = [];
  const ids = new Map<Each, number>();
  let run: {key: string; id: number; line: number; size: number; values: unknown[]} | undefined;

  function flush() {
    if (run) {
      insert.run(run.key, run.id, run.line, run.size, JSON.stringify(run.values));
      run = undefined;
    }
  }

  function unpack(packed: string, {fields, blank}: (typeof sources)[number], {key, rows}: Group) {
    const values: unknown[] = JSON.parse(packed);
    for (let at = 0; at < values.length;) {
      const row = {...blank};
      for (const field of fields) {
        row[field] = values[at++];
      }
      if (rows.push(row) > MAX_GROUP_ROWS) {
        throw tooManyRows(key, row.line);
      }
    }
  }

  const shareOfBatch = ({batchRows, batchGroups = batchRows}: Each, {rows}: Group) =>
    rows.length && Math.max(rows.length / batchRows, 1 / batchGroups);

  return {
    add(source: Each, row: Row) {
      if (!ids.has(source)) {
        ids.set(source, sources.length);
        const fields = Object.keys(row).filter(field => field !== source.groupBy);
        const blank = Object.fromEntries(fields.map(field => [field, null])) as unknown as Row;
        sources.push({source, fields, blank});
      }
      const id = ids.get(source)!;
      const {fields} = sources[id]!;
      const key = row[source.groupBy] as string;
      if (run?.key !== key || run.id !== id || run.size === RUN_ROWS) {
        flush();
      }
      run ??= {key, id, line: row.line, size: 0, values: []};
      run.size += 1;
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
        const {source} = sources[id]!;
        const groups = batch.get(source) ?? [];
        if (groups.at(-1)?.key !== key) {
          groups.push({key, rows: [] as unknown as Group['rows']});
          batch.set(source, groups);
        }
        const group = groups.at(-1)!;
        fullness -= shareOfBatch(source, group);
        unpack(packed, sources[id]!, group);
        fullness += shareOfBatch(source, group);
      }
      if (batch.size > 0) {
        yield batch;
      }
    },

    /** The faults that `batches` would throw only once it came to them. */
    oversized(): [Each, FaultyFile][] {
      flush();
      return db
        .prepare<[number], {key: string; source: number; line: number}>(
          'select key, source, max(line) line from runs group by key, source having sum(size) > ?',
        )
        .all(MAX_GROUP_ROWS)
        .map(({key, source, line}) => [sources[source]!.source, tooManyRows(key, line)]);
    },

    has: (key: string) => Boolean(lookUp.get(key)),
    close: () => db.close(),
  };
}

export type Spool<Each extends Source> = ReturnType<typeof openSpool<Each>>;
