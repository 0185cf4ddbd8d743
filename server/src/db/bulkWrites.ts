import {CompiledQuery} from 'kysely';
import type {Tx} from './database';
import type {Tables} from './tables';

const MAX_ROWS_A_STATEMENT = 512;

type Value = string | number | null;

/** `values` holds each row's columns in turn. The query builder would cost more than the write. */
async function writeValues(
  tx: Tx,
  verb: 'insert' | 'replace',
  table: string,
  columns: string[],
  values: Value[],
): Promise<void> {
  const names = columns.map(column => `\`${column}\``);
  const row = `(${columns.map(() => '?').join(',')})`;
  for (let at = 0; at < values.length;) {
    // Powers of two, so that a few prepared statements serve every count.
    const left = (values.length - at) / columns.length;
    const count = Math.min(MAX_ROWS_A_STATEMENT, 2 ** Math.floor(Math.log2(left)));
    const text = `${verb} into ${table} (${names}) values ${`${row},`.repeat(count - 1)}${row}`;
    await tx.executeQuery(
      CompiledQuery.raw(text, values.slice(at, (at += count * columns.length))),
    );
  }
}

/** Inserts or overwrites whole rows of a table that has one unique key. */
export const replaceRows = <Table extends keyof Tables>(
  tx: Tx,
  table: Table,
  columns: (keyof Tables[Table] & string)[],
  values: Value[],
) => writeValues(tx, 'replace', table, columns, values);

/** Inserts any number of rows, which all have the first one's columns. */
export function insertRows<Table extends keyof Tables>(
  tx: Tx,
  table: Table,
  rows: Tables[Table][],
) {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Tables[Table] & string)[];
  const values = rows.flatMap(row => columns.map(column => row[column] as Value));
  return writeValues(tx, 'insert', table, columns, values);
}
