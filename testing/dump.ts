import {sql} from 'kysely';
import {insertRows} from '../server/src/platform/db/bulkWrites';
import type {Database} from '../server/src/platform/db/database';

/** Copies every row, as an operator's own dump would. Returns the way to put the copy back. */
export async function takeDump(db: Database) {
  const dump = await db.write(async tx => {
    const tables = new Map<string, object[]>();
    for (const {name} of await tx.introspection.getTables()) {
      tables.set(name, (await sql<object>`select * from ${sql.table(name)}`.execute(tx)).rows);
    }
    return tables;
  });
  return (target: Database) =>
    target.write(async tx => {
      for (const [name, rows] of dump) {
        await sql`delete from ${sql.table(name)}`.execute(tx);
        await insertRows(tx, name as 'migrations', rows as {name: string}[]);
      }
    });
}
