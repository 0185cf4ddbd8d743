import {CompiledQuery} from 'kysely';
import {groupBy} from '../collections';
import type {Tx} from './database';
import type {Tables} from './tables';

const MAX_ROWS_A_STATEMENT = 512;

type Value = string | number | null;

/** A power of two, so that a few prepared statements serve every count. */
const statementSize = (rowsLeft: number, most: number) =>
  Math.min(most, 2 ** Math.floor(Math.log2(rowsLeft)));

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
    const count = statementSize((values.length - at) / columns.length, MAX_ROWS_A_STATEMENT);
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
  const values: Value[] = [];
  for (const row of rows) {
    for (const column of columns) {
      values.push(row[column] as Value);
    }
  }
  return writeValues(tx, 'insert', table, columns, values);
}

const MAX_ROWS_AN_UPDATE = 32;

/** These rows all have the same columns. */
async function updateAlike(tx: Tx, table: string, rows: Record<string, Value>[]): Promise<void> {
  const columns = Object.keys(rows[0]!).filter(column => column !== 'id');
  for (let at = 0; at < rows.length;) {
    const count = statementSize(rows.length - at, MAX_ROWS_AN_UPDATE);
    const some = rows.slice(at, (at += count));
    const values: unknown[] = [];
    const settings = columns.map(column => {
      some.forEach(row => values.push(row.id, row[column]));
      return `\`${column}\` = case id${' when ? then ?'.repeat(count)} end`;
    });
    some.forEach(row => values.push(row.id));
    const text = `update ${table} set ${settings} where id in (${some.map(() => '?')})`;
    await tx.executeQuery(CompiledQuery.raw(text, values));
  }
}

/** Sets the columns that each row has, by its ID, in few round trips. */
export async function updateRows<Table extends keyof Tables>(
  tx: Tx,
  table: Table,
  rows: (Partial<Tables[Table]> & {id: string})[],
): Promise<void> {
  for (const alike of groupBy(rows, row => Object.keys(row).join()).values()) {
    await updateAlike(tx, table, alike as unknown as Record<string, Value>[]);
  }
}
