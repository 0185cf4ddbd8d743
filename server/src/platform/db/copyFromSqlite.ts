import type Sqlite from 'better-sqlite3';
import {sql} from 'kysely';
import type {Tx} from './database';

/** Well under the smallest packet limit that MySQL and MariaDB come with. */
const CHARACTERS_A_STATEMENT = 200_000;

function* inBatches(rows: Iterable<object>) {
  let batch: object[] = [];
  let characters = 0;
  for (const row of rows) {
    batch.push(row);
    characters += JSON.stringify(row).length;
    if (characters > CHARACTERS_A_STATEMENT) {
      yield batch;
      [batch, characters] = [[], 0];
    }
  }
  yield* batch.length > 0 ? [batch] : [];
}

/** Replaces every table's rows with those of a SQLite database that has the same migrations. */
export async function copyFromSqlite(source: Sqlite.Database, tx: Tx): Promise<void> {
  const tables = source.prepare<[], string>("select name from sqlite_schema where type = 'table'");
  for (const table of tables.pluck().all()) {
    await sql`delete from ${sql.id(table)}`.execute(tx);
    const rows = source.prepare<[], object>(`select * from "${table}"`).iterate();
    for (const batch of inBatches(rows)) {
      // The query builder cannot check a name that is read at run time.
      await tx
        .insertInto(table as 'migrations')
        .values(batch as {name: string}[])
        .execute();
    }
  }
}
