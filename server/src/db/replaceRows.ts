import {CompiledQuery} from 'kysely';
import type {Tx} from './database';
import type {Tables} from './tables';

const MAX_ROWS_A_STATEMENT = 512;

/**
 * Inserts or overwrites whole rows of a table that has one unique key. `values` holds each
 * row's columns in turn. It skips the query builder, which costs more than the insert itself.
 */
export async function replaceRows<Table extends keyof Tables>(
  tx: Tx,
  table: Table,
  columns: (keyof Tables[Table] & string)[],
  values: (string | number | null)[],
): Promise<void> {
  const row = `(${columns.map(() => '?').join(',')})`;
  for (let at = 0; at < values.length;) {
    // Powers of two, so that a few prepared statements serve every count.
    const left = (values.length - at) / columns.length;
    const count = Math.min(MAX_ROWS_A_STATEMENT, 2 ** Math.floor(Math.log2(left)));
    const text = `replace into ${table} (${columns}) values ${`${row},`.repeat(count - 1)}${row}`;
    await tx.executeQuery(
      CompiledQuery.raw(text, values.slice(at, (at += count * columns.length))),
    );
  }
}
